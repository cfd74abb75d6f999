import { sum } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Rect } from 'react-native-svg';
import { BarChart, type DecoratorProps } from 'react-native-svg-charts';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { describeDueChart, formatForecastDay } from '@/features/analytics/chart-labels';
import { formatNumber } from '@/lib/format';
import { ChartLabel } from '@/screens/analytics/components/ChartLabel';
import { useTheme } from '@/theme/use-theme';

const HEIGHT = 120;
const INSET = { top: 18, bottom: 22 };
const MIN_BAR_HEIGHT = 2;
const BAR_RADIUS = 5;
const DIGIT_WIDTH = 7.5;
const MIN_LABEL_GAP = 2.5;

type DueForecastProps = { dueCounts: readonly number[]; now: number };

export function DueForecastCard({ dueCounts, now }: DueForecastProps): ReactNode {
  return (
    <Card className="gap-1 pb-element">
      <View className="flex-row items-center gap-element">
        <Text role="heading" variant="heading" className="flex-1">
          Due in the next {dueCounts.length} days
        </Text>
        <Text variant="label" color="muted-foreground">
          {formatNumber(sum(dueCounts))}
        </Text>
      </View>
      <View accessible role="img" aria-label={describeDueChart(dueCounts, now)}>
        {/* BarChart's own bars have square corners, so it supplies the scales and Bars draws. */}
        <BarChart
          style={{ height: HEIGHT }}
          contentInset={INSET}
          data={dueCounts}
          svg={{ fill: 'none' }}
          spacingInner={0.25}
          spacingOuter={0}
          yAccessor={({ item }) => item}
          yMin={0}
          yMax={Math.max(1, ...dueCounts)}
        >
          <Bars dueCounts={dueCounts} />
          <DayAxis dayCount={dueCounts.length} now={now} />
        </BarChart>
      </View>
    </Card>
  );
}

function Bars({
  x,
  y,
  bandwidth,
  dueCounts,
}: DecoratorProps & Pick<DueForecastProps, 'dueCounts'>): ReactNode {
  const { colors } = useTheme();
  if (!x || !y || !bandwidth) return null;
  // Where neighbouring counts would overlap, only every second or third bar shows its count.
  const maxLabelWidth = getLabelWidth(Math.max(...dueCounts.slice(1)));
  const labelInterval = Math.ceil((maxLabelWidth + MIN_LABEL_GAP) / (x(1) - x(0)));

  return dueCounts.map((count, dayOffset) => {
    const height = y(0) - y(count) + MIN_BAR_HEIGHT;
    const top = y(0) - height;
    return (
      <G key={dayOffset}>
        <Rect
          x={x(dayOffset)}
          y={top}
          width={bandwidth}
          height={height}
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={dayOffset === 0 ? colors.primary : colors['chart-bar']}
        />
        {count > 0 && dayOffset % labelInterval === 0 && (
          <ChartLabel
            text={String(count)}
            x={Math.max(getLabelWidth(count) / 2, x(dayOffset) + bandwidth / 2)}
            centerY={top - 8}
          />
        )}
      </G>
    );
  });
}

function DayAxis({
  x,
  y,
  width,
  bandwidth,
  dayCount,
  now,
}: DecoratorProps & { dayCount: number; now: number }): ReactNode {
  if (!x || !y || !width || !bandwidth) return null;
  const middleOffset = Math.floor(dayCount / 2);
  const centerY = y(0) + 13;
  return (
    <G>
      <ChartLabel text={formatForecastDay(0, now)} x={0} centerY={centerY} anchor="start" />
      <ChartLabel
        text={formatForecastDay(middleOffset, now)}
        x={x(middleOffset) + bandwidth / 2}
        centerY={centerY}
      />
      <ChartLabel
        text={formatForecastDay(dayCount - 1, now)}
        x={width}
        centerY={centerY}
        anchor="end"
      />
    </G>
  );
}

function getLabelWidth(count: number): number {
  return String(count).length * DIGIT_WIDTH;
}
