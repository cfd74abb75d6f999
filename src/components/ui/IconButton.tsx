import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';

const VARIANTS = {
  plain: { className: '', color: 'foreground', size: 'lg' },
  muted: { className: '', color: 'muted-foreground', size: 'md' },
  round: { className: 'rounded-full bg-primary-soft', color: 'primary-text', size: 'lg' },
  tile: { className: 'rounded-tile bg-primary-soft', color: 'primary-text', size: 'md' },
} as const;

type IconButtonProps = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  className?: string;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  isDisabled = false,
  className,
}: IconButtonProps): ReactNode {
  const { className: variantClassName, color, size } = VARIANTS[variant];
  return (
    <Pressable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      className={clsx(
        'h-target w-target items-center justify-center',
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}
      onPress={() => onPress()}
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}
