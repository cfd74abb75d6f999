import { sortBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { AccuracyReport } from '@/features/analytics/accuracy-report';
import { describeAccuracyChart, listPeriodLabels } from '@/features/analytics/chart-labels';
import type { Timeline } from '@/features/analytics/periods';
import { formatCount, formatPercent } from '@/lib/format';
import { AccuracyChart } from '@/screens/analytics/components/AccuracyChart';
import { ChartLegend } from '@/screens/analytics/components/ChartLegend';
import { useTheme } from '@/theme/use-theme';

/** More lines than this are unreadable at equal weight, so all but one are dimmed. */
const MAX_EQUAL_LINE_COUNT = 4;

type AccuracyCardProps = { report: AccuracyReport; timeline: Timeline };

export function AccuracyCard({ report, timeline }: AccuracyCardProps): ReactNode {
  const { colors } = useTheme();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);

  const hasManySubjects = report.subjects.length > MAX_EQUAL_LINE_COUNT;
  const overallLine = {
    ...report.overall,
    key: 'all',
    name: 'All subjects',
    color: colors.foreground,
  };
  const subjectLines = report.subjects.map(({ subject, ...series }) => ({
    ...series,
    key: subject.id,
    name: subject.name,
    color: subject.color,
  }));
  const lines = hasManySubjects ? [overallLine, ...subjectLines] : subjectLines;
  const selectedLine =
    lines.find(({ key }) => key === selectedKey) ?? (hasManySubjects ? overallLine : null);
  const chartLines = lines.map((line) => ({
    ...line,
    isDimmed: selectedLine !== null && line !== selectedLine,
  }));
  const { accuracy, change } = selectedLine ?? overallLine;

  return (
    <Card className="gap-1 pb-element">
      <View className="flex-row flex-wrap items-center gap-x-element">
        <Text role="heading" variant="heading" className="grow">
          Accuracy
        </Text>
        {change !== null && change !== 0 && <ChangeChip change={change} timeline={timeline} />}
        <Text variant="title">{formatPercent(accuracy)}</Text>
      </View>
      <View accessible role="img" aria-label={describeAccuracyChart(report)}>
        <AccuracyChart
          lines={sortBy(chartLines, [(line) => (line.isDimmed ? 0 : 1)])}
          labels={listPeriodLabels(timeline)}
        />
      </View>
      {timeline.daysPerPeriod > 1 && (
        <Text variant="micro" color="muted-foreground">
          Each point covers {timeline.daysPerPeriod} days.
        </Text>
      )}
      <ChartLegend
        lines={lines}
        selectedKey={selectedLine?.key ?? null}
        onSelect={setSelectedKey}
      />
    </Card>
  );
}

function ChangeChip({ change, timeline }: { change: number; timeline: Timeline }): ReactNode {
  const isGain = change > 0;
  const label = formatCount(Math.abs(change), 'point');
  const dayCount = timeline.periodStarts.length * timeline.daysPerPeriod;
  return (
    <Chip
      tone={isGain ? 'success' : 'danger'}
      icon={isGain ? 'trending-up' : 'trending-down'}
      label={label}
      accessibilityLabel={`${isGain ? 'Up' : 'Down'} ${label} on the previous ${dayCount} days`}
    />
  );
}
