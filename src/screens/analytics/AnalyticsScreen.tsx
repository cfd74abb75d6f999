import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Mascot } from '@/components/ui/Mascot';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { TimeRange } from '@/features/analytics/periods';
import { useScreenQuery } from '@/lib/use-screen-query';
import { AccuracyCard } from '@/screens/analytics/components/AccuracyCard';
import { AnalyticsOffer } from '@/screens/analytics/components/AnalyticsOffer';
import { DueForecastCard } from '@/screens/analytics/components/DueForecastCard';
import { WeakestSourcesCard } from '@/screens/analytics/components/WeakestSourcesCard';
import { loadAnalytics } from '@/screens/analytics/load-analytics';

const RANGE_SEGMENTS = [
  { value: '7d', label: '7d', accessibilityLabel: '7 days' },
  { value: '30d', label: '30d', accessibilityLabel: '30 days' },
  { value: 'all', label: 'All', accessibilityLabel: 'All time' },
] as const;
const RANGE_CONTROL_WIDTH = 140;

export function AnalyticsScreen(): ReactNode {
  const navigation = useNavigation();
  const [timeRange, setTimeRange] = useState<TimeRange>('7d');
  const query = useScreenQuery(
    ['analytics', timeRange],
    (services) => loadAnalytics(services, timeRange),
    { placeholderData: keepPreviousData },
  );
  const hasCharts = query.data?.status === 'ready';

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        hasCharts && (
          <View style={{ width: RANGE_CONTROL_WIDTH }}>
            <SegmentedControl
              accessibilityLabel="Time range"
              segments={RANGE_SEGMENTS}
              value={timeRange}
              onChange={setTimeRange}
            />
          </View>
        ),
    });
  }, [navigation, hasCharts, timeRange]);

  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.status === 'locked') return <AnalyticsOffer />;
  if (query.data.status === 'empty') {
    return (
      <Screen>
        <EmptyState
          pose="reading"
          title="No answers yet."
          message="Take a quiz in one of your subjects, and your progress will show up here."
        >
          <Button
            label="Go to your subjects"
            onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const { report, timeline, dueCounts, weakestSources, now } = query.data;
  return (
    <Screen>
      {report ? <AccuracyCard report={report} timeline={timeline} /> : <EmptyRangeCard />}
      <DueForecastCard dueCounts={dueCounts} now={now} />
      <WeakestSourcesCard sources={weakestSources} />
    </Screen>
  );
}

function EmptyRangeCard(): ReactNode {
  return (
    <Card>
      <Text role="heading" variant="heading">
        Accuracy
      </Text>
      <ListRow
        leading={<Mascot pose="sleeping" size={88} />}
        title="No answers lately."
        subtitle="Choose a longer range, or take a quiz to pick up where you left off."
      />
    </Card>
  );
}
