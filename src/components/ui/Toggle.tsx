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
        'w-[52px] items-start rounded-full border-2',
        isChecked ? 'border-primary bg-primary' : 'border-muted-foreground bg-muted',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View
          className={clsx(
            'rounded-full',
            isChecked ? 'h-7 w-7 bg-white' : 'm-1 h-5 w-5 bg-muted-foreground',
          )}
        />
      </Animated.View>
    </View>
  );
}
