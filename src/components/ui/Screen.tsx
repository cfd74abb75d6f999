import { HeaderHeightContext, HeaderShownContext } from '@react-navigation/elements';
import { clamp } from 'es-toolkit';
import {
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
  use,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/components/ui/use-bottom-inset';
import { spacing } from '@/theme/tokens';

type BodyProps = PropsWithChildren<{
  /** A `ScreenFooter`, pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** A view of scrollable content that is scrolled into view when the footer changes height. */
  anchorRef?: RefObject<View | null>;
}>;

type ScreenProps = BodyProps & {
  /** Pinned above the content, on a route without the navigator's header. */
  header?: ReactNode;
  /** Pass false if the content scrolls by itself, as a list or a text editor does. */
  isScrollable?: boolean;
  /** A new key remounts the content and scrolls it to the top. */
  contentKey?: string;
};

/** The root of every screen. It owns the safe area, the keyboard and the centred column. */
export function Screen({
  header,
  isScrollable = true,
  contentKey,
  ...bodyProps
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const hasNavigatorHeader = use(HeaderShownContext);
  const Body = isScrollable ? ScrollingBody : FixedBody;
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: hasNavigatorHeader ? 0 : insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {header && <View className="w-full max-w-column self-center px-screen pt-2">{header}</View>}
      <Body key={contentKey} {...bodyProps} />
    </View>
  );
}

function ScrollingBody({ footer, anchorRef, children }: BodyProps): ReactNode {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();

  function scrollToAnchor(viewportHeight: number): void {
    if (contentRef.current === null) return;
    anchorRef?.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const overflow = top + height + spacing.element - viewportHeight;
      scrollRef.current?.scrollTo({ y: clamp(overflow, 0, top), animated: !isMotionReduced });
    });
  }

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.section}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset }}
        onLayout={(event) => scrollToAnchor(event.nativeEvent.layout.height)}
      >
        <View
          ref={contentRef}
          className="w-full max-w-column grow gap-element self-center px-screen pb-card pt-2"
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</View>
      </KeyboardStickyView>
    </>
  );
}

function FixedBody({ footer, children }: BodyProps): ReactNode {
  const bottomInset = useBottomInset();
  const headerHeight = use(HeaderHeightContext) ?? 0;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - bottomInset}
      style={{ flex: 1 }}
    >
      <View
        className="w-full max-w-column flex-1 gap-element self-center px-screen pt-2"
        style={{ paddingBottom: footer ? 0 : bottomInset }}
      >
        {children}
      </View>
      {footer}
    </KeyboardAvoidingView>
  );
}
