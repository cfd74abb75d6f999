import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_MS = 3500;
const ACTION_VISIBILITY_MS = 7000;

export type ToastOptions = {
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

export function showToast(message: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    text1: message,
    props: options,
    visibilityTime: options.action || options.isError ? ACTION_VISIBILITY_MS : VISIBILITY_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}
