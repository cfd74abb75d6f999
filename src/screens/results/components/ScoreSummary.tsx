import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Mascot } from '@/components/ui/Mascot';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { StatCard } from '@/components/ui/StatCard';
import { Text } from '@/components/ui/Text';
import { useWindowLayout } from '@/components/ui/use-window-layout';
import type { SessionResults } from '@/features/quiz/session-results';
import { formatDuration } from '@/lib/format';
import { getHeadline, MIN_GOOD_ACCURACY } from '@/screens/results/score-bands';
import { useTheme } from '@/theme/use-theme';

export function ScoreSummary({ results }: { results: SessionResults }): ReactNode {
  const { colors } = useTheme();
  const { isShort } = useWindowLayout();
  const { score, questionCount } = results.session;
  const accuracy = score / questionCount;
  const isGoodScore = accuracy >= MIN_GOOD_ACCURACY;

  return (
    <>
      <View className="flex-row items-center justify-center gap-1 pt-2">
        <Mascot pose={isGoodScore ? 'celebrating' : 'reading'} size={isShort ? 108 : 150} />
        <ProgressRing
          size={isShort ? 'md' : 'lg'}
          fraction={accuracy}
          caption="correct"
          color={isGoodScore ? colors.success : colors.primary}
        />
      </View>
      <Text role="heading" variant="display" className="text-center">
        {getHeadline(accuracy)}
      </Text>
      <StatCard
        stats={[
          { label: 'Score', value: `${score} / ${questionCount}` },
          { label: 'Time', value: formatDuration(results.durationMs) },
          { label: 'Missed', value: questionCount - score },
        ]}
      />
    </>
  );
}
