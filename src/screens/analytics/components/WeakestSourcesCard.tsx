import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { PillButton } from '@/components/ui/PillButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { WeakSource } from '@/features/analytics/weakest-sources';
import { useStartPractice } from '@/features/quiz/use-start-practice';
import { formatPercent } from '@/lib/format';
import { useTheme } from '@/theme/use-theme';

const LOW_ACCURACY_THRESHOLD = 0.7;

export function WeakestSourcesCard({ sources }: { sources: readonly WeakSource[] }): ReactNode {
  const { colors } = useTheme();
  const practice = useStartPractice();

  function startPractice(sourceId: string): void {
    if (!practice.isPending) practice.mutate({ sourceId });
  }

  return (
    <Card className="gap-2">
      <Text role="heading" variant="heading">
        Weakest sources
      </Text>
      {sources.length === 0 && (
        <Text color="muted-foreground">None so far. You’ve got every answer right.</Text>
      )}
      {sources.map(({ id, title, accuracy }) => (
        <View key={id} className="flex-row items-center gap-element">
          <View
            accessible
            role="group"
            aria-label={`${title}: ${formatPercent(accuracy)} correct`}
            className="flex-1"
          >
            <Text variant="captionStrong" numberOfLines={2}>
              {title}
            </Text>
            <View className="flex-row items-center gap-1">
              <ProgressBar
                fraction={accuracy}
                color={accuracy < LOW_ACCURACY_THRESHOLD ? colors.danger : colors.primary}
                className="flex-1"
              />
              <Text variant="micro" color="muted-foreground" className="min-w-8 text-right">
                {formatPercent(accuracy)}
              </Text>
            </View>
          </View>
          <PillButton
            label="Practice"
            accessibilityLabel={`Practice: ${title}`}
            onPress={() => startPractice(id)}
          />
        </View>
      ))}
    </Card>
  );
}
