import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { type Tone, TONES } from '@/components/ui/tones';
import { useAnnouncement } from '@/components/ui/use-announcement';

type CalloutProps = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Pass true for the outcome of an action, so that screen readers speak it. */
  isAnnounced?: boolean;
};

/** A message that stays on the screen, unlike a toast. */
export function Callout({
  message,
  tone = 'info',
  icon = 'info',
  isAnnounced = false,
}: CalloutProps): ReactNode {
  const { className, color } = TONES[tone];
  useAnnouncement(isAnnounced ? message : null);
  return (
    <View
      className={clsx('flex-row items-center gap-element rounded-control p-element', className)}
    >
      <Icon name={icon} color={color} />
      <Text variant="caption" color={color} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
