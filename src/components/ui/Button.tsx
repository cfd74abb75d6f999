import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { RaisedPressable, type RaisedSurface } from '@/components/ui/Pressable';
import { Text, type TextColor } from '@/components/ui/Text';
import { useTheme } from '@/theme/use-theme';

const VARIANTS = {
  primary: { surface: 'primary', color: 'primary-foreground' },
  secondary: { surface: 'plain', color: 'foreground' },
  danger: { surface: 'danger', color: 'card' },
} as const satisfies Record<string, { surface: RaisedSurface; color: TextColor }>;

const DISABLED_VARIANT = { surface: 'disabled', color: 'muted-foreground' } as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Ignores presses without a change in appearance. */
  isInert?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  isInert = false,
  className,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { surface, color } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <RaisedPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy || isInert}
      surface={surface}
      className={className}
      faceClassName="flex-row items-center justify-center gap-2 px-2 py-2"
      onPress={() => onPress()}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <Text variant="button" color={color} className="shrink text-center">
        {label}
      </Text>
    </RaisedPressable>
  );
}
