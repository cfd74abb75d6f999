import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';

type FilterChipProps = {
  label: string;
  /** A button opens a menu; a checkbox switches its filter on and off. */
  role: 'button' | 'checkbox';
  isActive: boolean;
  accessibilityLabel?: string;
  onPress: () => void;
};

export function FilterChip({
  label,
  role,
  isActive,
  accessibilityLabel = label,
  onPress,
}: FilterChipProps): ReactNode {
  const color = isActive ? 'primary-text' : 'muted-foreground';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'checkbox' ? isActive : undefined}
      className="min-h-target justify-center"
      onPress={onPress}
    >
      <View
        className={clsx(
          'flex-row items-center gap-0.5 rounded-full border px-2.5 py-1.5',
          isActive ? 'border-primary bg-primary-soft' : 'border-border bg-card',
        )}
      >
        {role === 'checkbox' && isActive && <Icon name="check" size="sm" color={color} />}
        <Text
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="max-w-40"
        >
          {label}
        </Text>
        {role === 'button' && <Icon name="chevron-down" size="sm" color={color} />}
      </View>
    </Pressable>
  );
}
