import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { BackHandler, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Pressable } from '@/components/ui/Pressable';
import { durationsMs, radii, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

const ANIMATION_CONFIG = { duration: durationsMs.base };

type SheetProps = PropsWithChildren<{ onClose: () => void }>;

/** A bottom sheet that opens when it mounts. The parent unmounts it in `onClose`. */
export function Sheet({ onClose, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetModal>(null);

  useEffect(() => sheetRef.current?.present(), []);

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
      // By default the sheet is one accessibility element, which hides its content on iOS.
      accessible={false}
      topInset={insets.top + spacing.section}
      animationConfigs={ANIMATION_CONFIG}
      style={{ marginHorizontal: Math.max(0, (width - sizes.column) / 2) }}
      backgroundStyle={{ backgroundColor: colors.card, borderRadius: radii.card }}
      backdropComponent={SheetBackdrop}
      handleComponent={SheetHandle}
      onDismiss={onClose}
    >
      <BottomSheetScrollView>
        <View
          accessibilityViewIsModal
          className="gap-1 px-screen"
          style={{ paddingBottom: insets.bottom + spacing.card }}
          onAccessibilityEscape={() => sheetRef.current?.dismiss()}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactNode {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessibilityLabel="Dismiss"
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
