import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useDoubleTapGuard } from '@/lib/use-double-tap-guard';
import { durationsMs } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

const BAR_HEIGHT = 12;

type ProgressViewProps = {
  title: string;
  message: string;
  /** From 0 to 1. */
  fraction: number;
  /** Pass true for a task of one step, whose `fraction` would stand still. */
  isIndeterminate?: boolean;
  onCancel: () => void;
};

/** The whole screen while a cancellable task runs. */
export function ProgressView({
  title,
  message,
  fraction,
  isIndeterminate = false,
  onCancel,
}: ProgressViewProps): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isInert = useDoubleTapGuard();
  return (
    <Screen
      footer={
        <ScreenFooter>
          <Button label="Cancel" variant="secondary" isInert={isInert} onPress={onCancel} />
        </ScreenFooter>
      }
    >
      <EmptyState pose="reading" title={title} message={message}>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(fraction * 100)}
        >
          <Bar
            progress={fraction}
            indeterminate={isIndeterminate && !isMotionReduced}
            animated={!isMotionReduced}
            // The task keeps the JavaScript thread busy, so the animation must not run there.
            useNativeDriver
            animationType="timing"
            animationConfig={{ duration: durationsMs.fast }}
            width={null}
            height={BAR_HEIGHT}
            borderRadius={BAR_HEIGHT / 2}
            borderWidth={0}
            color={colors.primary}
            unfilledColor={colors.border}
          />
        </View>
      </EmptyState>
    </Screen>
  );
}
