import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/theme/tokens';

const CHECKED_OFFSET = 20;

/** The indicator of a `ToggleRow`, which handles the press. */
export function Toggle({ isChecked }: { isChecked: boolean }): ReactNode {
  const offset = isChecked ? CHECKED_OFFSET : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: durationsMs.fast }) }],
  }));

  return (
    <View
      className={clsx(
        'w-[52px] items-start rounded-full p-0.5',
        isChecked ? 'bg-primary' : 'bg-muted-foreground',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-7 w-7 rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}
