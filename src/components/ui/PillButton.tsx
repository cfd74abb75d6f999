import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { type Tone, TONES } from '@/components/ui/tones';

type PillButtonProps = {
  label: string;
  onPress: () => void;
  tone?: Tone;
  icon?: IconName;
  /** Distinguishes buttons that share a label, as in a list. */
  accessibilityLabel?: string;
};

export function PillButton({
  label,
  onPress,
  tone = 'primary',
  icon,
  accessibilityLabel = label,
}: PillButtonProps): ReactNode {
  const { className, color } = TONES[tone];
  return (
    <Pressable
      aria-label={accessibilityLabel}
      className="min-h-target justify-center"
      onPress={() => onPress()}
    >
      <View className={clsx('flex-row items-center gap-1 rounded-full px-3 py-2', className)}>
        {icon && <Icon name={icon} size="sm" color={color} />}
        <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
