import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { type Tone, TONES } from '@/components/ui/tones';

type ChipProps = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Replaces `label` for screen readers where the icon carries part of the meaning. */
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
};

export function Chip({
  label,
  tone = 'neutral',
  icon,
  accessibilityLabel,
  ...textProps
}: ChipProps): ReactNode {
  const { className, color } = TONES[tone];
  return (
    <View
      className={clsx('max-w-full flex-row items-center gap-1 rounded-chip px-2 py-1', className)}
    >
      {icon && <Icon name={icon} size="xs" color={color} />}
      <Text
        aria-label={accessibilityLabel}
        variant="microStrong"
        color={color}
        className="shrink"
        {...textProps}
      >
        {label}
      </Text>
    </View>
  );
}
