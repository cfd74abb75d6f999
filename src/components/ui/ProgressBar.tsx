import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/theme/tokens';

const HEIGHTS = { sm: 6, md: 12 };

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  color: string;
  size?: keyof typeof HEIGHTS;
  className?: string;
};

/** Decorative: the caller shows the same value as text. */
export function ProgressBar({
  fraction,
  color,
  size = 'sm',
  className,
}: ProgressBarProps): ReactNode {
  const height = HEIGHTS[size];
  const percent = useDerivedValue(() => withTiming(fraction * 100, { duration: durationsMs.base }));
  const widthStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));

  return (
    <View aria-hidden className={clsx('overflow-hidden rounded-full bg-border', className)}>
      <Animated.View
        style={[{ height, borderRadius: height, backgroundColor: color }, widthStyle]}
      />
    </View>
  );
}
