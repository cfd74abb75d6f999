import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { SourceScore } from '@/features/exam/exam-repository';
import { MIN_GOOD_ACCURACY } from '@/screens/results/score-bands';
import { useTheme } from '@/theme/use-theme';

const COLLAPSED_ROW_COUNT = 5;

export function SourceScores({ scores }: { scores: readonly SourceScore[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleScores = isExpanded ? scores : scores.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Section title="Score by source">
      <Card className="gap-card">
        {visibleScores.map((sourceScore) => (
          <SourceScoreRow key={sourceScore.sourceId} {...sourceScore} />
        ))}
        {visibleScores.length < scores.length && (
          <TextButton
            size="sm"
            color="primary-text"
            className="-my-2"
            label={`Show all ${scores.length} sources`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </Section>
  );
}

function SourceScoreRow({ title, score, questionCount }: SourceScore): ReactNode {
  const { colors } = useTheme();
  const accuracy = score / questionCount;
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${score} of ${questionCount} correct`}
      className="gap-1.5"
    >
      <View className="flex-row items-center gap-element">
        <Text variant="label" numberOfLines={2} className="flex-1">
          {title}
        </Text>
        <Text variant="captionStrong" color="muted-foreground">
          {score} / {questionCount}
        </Text>
      </View>
      <ProgressBar
        fraction={accuracy}
        color={accuracy >= MIN_GOOD_ACCURACY ? colors.success : colors.primary}
      />
    </View>
  );
}
