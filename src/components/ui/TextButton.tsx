import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text, type TextColor } from '@/components/ui/Text';
import { useTheme } from '@/theme/use-theme';

const LABEL_VARIANTS = { sm: 'captionStrong', md: 'button' } as const;

type TextButtonProps = {
  label: string;
  onPress: () => void;
  color?: TextColor;
  size?: keyof typeof LABEL_VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Ignores presses without a change in appearance. */
  isInert?: boolean;
  className?: string;
};

export function TextButton({
  label,
  onPress,
  color = 'muted-foreground',
  size = 'md',
  icon,
  isBusy = false,
  isInert = false,
  className,
}: TextButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isInert}
      className={clsx(
        'min-h-target min-w-target flex-row items-center justify-center gap-2',
        className,
      )}
      onPress={() => onPress()}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size={size} color={color} />}
      <Text variant={LABEL_VARIANTS[size]} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
