import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Pressable } from '@/components/ui/Pressable';
import { registerOpenSheet } from '@/components/ui/SheetProvider';
import { Text } from '@/components/ui/Text';
import { useWindowLayout } from '@/components/ui/use-window-layout';
import { durationsMs, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

const ANIMATION_CONFIG = { duration: durationsMs.base };

type SheetProps = PropsWithChildren<{ title?: string; onClose: () => void }>;

/** A bottom sheet that opens when it mounts. The parent unmounts it in `onClose`. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { columnMargin } = useWindowLayout();
  const sheetRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
    return registerOpenSheet();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      // By default a screen reader sees the sheet as one slider, which hides its content on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + spacing.section}
      animationConfigs={ANIMATION_CONFIG}
      style={{ marginHorizontal: columnMargin }}
      backgroundComponent={SheetBackground}
      backdropComponent={SheetBackdrop}
      handleComponent={SheetHandle}
      onDismiss={onClose}
    >
      <BottomSheetScrollView>
        <View
          className="gap-1 px-screen"
          style={{ paddingBottom: insets.bottom + spacing.card }}
          onAccessibilityEscape={() => sheetRef.current?.dismiss()}
        >
          {title !== undefined && (
            <Text role="heading" variant="title" className="mt-1">
              {title}
            </Text>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View className="pointer-events-none rounded-t-card bg-card" style={style} />;
}

function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactNode {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessibilityLabel="Dismiss"
      accessibilityHint="Closes the sheet"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: colors.scrim }]}
    />
  );
}

function SheetHandle(): ReactNode {
  const { close } = useBottomSheet();
  return (
    <Pressable
      aria-label="Close sheet"
      className="h-6 items-center pt-element"
      hitSlop={10}
      onPress={() => close()}
    >
      <View className="h-1.5 w-10 rounded-full bg-border" />
    </Pressable>
  );
}
