import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Mascot } from '@/components/ui/Mascot';
import { Text } from '@/components/ui/Text';
import { ThemeView } from '@/theme/ThemeView';
import { useTheme } from '@/theme/use-theme';

export type ConfirmDialogProps = PropsWithChildren<{
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  confirmVariant?: 'danger' | 'primary';
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  /** Called for both buttons and Android Back. It precedes `onConfirm`. */
  onClose: () => void;
}>;

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  confirmVariant = 'danger',
  isConfirmDisabled,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  if (!isVisible) return null;

  function handleConfirm(): void {
    // The dialog closes first because it would cover the toast of a failed action.
    onClose();
    onConfirm();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <ThemeView>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.scrim }}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={{ marginTop: insets.top, marginBottom: insets.bottom }}
            contentContainerClassName="grow items-center justify-center p-section"
          >
            <View
              className="mt-14 w-full max-w-sm gap-element rounded-card bg-card p-screen"
              onAccessibilityEscape={onClose}
            >
              <View className="-mt-20 items-center">
                <Mascot pose="confused" size={140} />
              </View>
              <Text role="heading" variant="title" numberOfLines={3} className="text-center">
                {title}
              </Text>
              <Text color="muted-foreground" className="text-center">
                {message}
              </Text>
              {children}
              <Button
                label={confirmLabel}
                variant={confirmVariant}
                isDisabled={isConfirmDisabled}
                onPress={handleConfirm}
              />
              <Button label={cancelLabel} variant="secondary" onPress={onClose} />
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </ThemeView>
    </Modal>
  );
}
