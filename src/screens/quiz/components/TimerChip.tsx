import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { millisecondsInMinute } from 'date-fns/constants';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useRemainingTime } from '@/features/quiz/use-remaining-time';
import { formatCount, formatDuration } from '@/lib/format';

const LAST_MINUTE_WARNING = 'Less than a minute left';

type TimerChipProps = { deadline: number; onExpire: () => void };

export function TimerChip({ deadline, onExpire }: TimerChipProps): ReactNode {
  const isFocused = useIsFocused();
  const remainingMs = useRemainingTime(deadline);
  const isExpired = remainingMs === 0;
  const isLastMinute = remainingMs <= millisecondsInMinute;
  const { className, color } = isLastMinute ? TONES.danger : TONES.info;
  // Whole minutes, since a screen reader repeats the focused label each time that it changes.
  const spokenTime = `${formatCount(Math.ceil(remainingMs / millisecondsInMinute), 'minute')} left`;

  const warning = isExpired ? 'Time is up' : LAST_MINUTE_WARNING;
  useAnnouncement(isLastMinute ? warning : null);

  useEffect(() => {
    if (isExpired && isFocused) onExpire();
  }, [isExpired, isFocused, onExpire]);

  return (
    <View
      accessible
      role="timer"
      aria-label={isLastMinute ? LAST_MINUTE_WARNING : spokenTime}
      className={clsx('flex-row items-center gap-1 rounded-chip px-2.5 py-1', className)}
    >
      <Icon name={isLastMinute ? 'alert-circle' : 'clock'} size="sm" color={color} />
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.4}>
        {formatDuration(remainingMs)}
      </Text>
    </View>
  );
}
