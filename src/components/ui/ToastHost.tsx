import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from '@/components/ui/Icon';
import type { ToastOptions } from '@/components/ui/show-toast';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { durationsMs, sizes } from '@/theme/tokens';

const TOAST_CONFIG: ToastConfig = { notice: renderNotice };

/** Displays what `showToast` sends, below the header so that Back stays reachable. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : durationsMs.base;
  return (
    <Toast
      config={TOAST_CONFIG}
      // Until the first message, the library mounts an empty toast of this type.
      type="notice"
      topOffset={insets.top + sizes.control}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

function renderNotice({
  text1,
  props,
  isVisible,
  hide,
}: ToastConfigParams<ToastOptions>): ReactNode {
  // The library keeps a hidden toast mounted, where a screen reader could still reach it.
  if (!isVisible) return null;

  const { isError, action } = props;
  return (
    <View className="w-full max-w-column px-screen">
      <View
        className={clsx(
          'min-h-control flex-row items-center gap-element rounded-control px-card',
          isError ? 'bg-danger' : 'bg-foreground',
        )}
      >
        <Icon name={isError ? 'alert-circle' : 'info'} color="card" />
        <Text variant="caption" color="card" className="flex-1 py-element">
          {text1}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            color="card"
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}
