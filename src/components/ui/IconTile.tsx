import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { type Tone, TONES } from '@/components/ui/tones';

const SIZE_CLASSES = { md: 'h-11 w-11 rounded-tile', lg: 'h-14 w-14 rounded-control' };

type IconTileProps = { icon: IconName; tone: Tone; size?: keyof typeof SIZE_CLASSES };

export function IconTile({ icon, tone, size = 'md' }: IconTileProps): ReactNode {
  return (
    <View
      className={clsx('items-center justify-center', SIZE_CLASSES[size], TONES[tone].className)}
    >
      <Icon name={icon} size={size} color={TONES[tone].color} />
    </View>
  );
}
