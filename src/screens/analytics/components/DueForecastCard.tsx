import { sum } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Rect } from 'react-native-svg';
import { BarChart, type DecoratorProps } from 'react-native-svg-charts';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { describeDueChart, formatForecastDay } from '@/features/analytics/chart-labels';
import { estimateLabelWidth } from '@/features/analytics/fit-labels';
import { formatNumber } from '@/lib/format';
import { ChartLabels, LABEL_HEIGHT_EM } from '@/screens/analytics/components/ChartLabels';
import { useChartFontSize } from '@/screens/analytics/use-chart-font-size';
import { useTheme } from '@/theme/use-theme';

const PLOT_HEIGHT = 80;
const MIN_BAR_HEIGHT = 2;
const BAR_RADIUS = 5;
const COUNT_LABEL_GAP = 2;
const DAY_LABEL_GAP = 7;

type DueForecastProps = { dueCounts: readonly number[]; now: number };

export function DueForecastCard({ dueCounts, now }: DueForecastProps): ReactNode {
  const labelHeight = useChartFontSize() * LABEL_HEIGHT_EM;
  const inset = {
    top: labelHeight + COUNT_LABEL_GAP + MIN_BAR_HEIGHT,
    bottom: DAY_LABEL_GAP + labelHeight,
  };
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
          style={{ height: inset.top + PLOT_HEIGHT + inset.bottom }}
          contentInset={inset}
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
  width,
  bandwidth,
  dueCounts,
}: DecoratorProps & Pick<DueForecastProps, 'dueCounts'>): ReactNode {
  const { colors } = useTheme();
  const fontSize = useChartFontSize();
  if (!x || !y || !width || !bandwidth) return null;

  const bars = dueCounts.map((count, dayOffset) => {
    const top = y(count) - MIN_BAR_HEIGHT;
    return { count, left: x(dayOffset), top, height: y(0) - top };
  });
  const widthBetweenNeighbors = x(2) - x(0) - bandwidth;
  const countLabels = bars.flatMap(({ count, left, top }, dayOffset) => {
    const text = String(count);
    const centerY = top - COUNT_LABEL_GAP - fontSize / 2;
    const overlapsNeighbor =
      estimateLabelWidth(text, fontSize) > widthBetweenNeighbors &&
      [bars[dayOffset - 1], bars[dayOffset + 1]].some((bar) => bar && bar.top < centerY);
    return count === 0 || overlapsNeighbor ? [] : { text, centerX: left + bandwidth / 2, centerY };
  });
  return (
    <G>
      {bars.map(({ left, top, height }, dayOffset) => (
        <Rect
          key={dayOffset}
          x={left}
          y={top}
          width={bandwidth}
          height={height}
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={dayOffset === 0 ? colors.primary : colors['chart-bar']}
        />
      ))}
      <ChartLabels labels={countLabels} chartWidth={width} />
    </G>
  );
}

function DayAxis({
  x,
  y,
  width,
  bandwidth,
  dayCount,
  now,
}: DecoratorProps & { dayCount: number; now: number }): ReactNode {
  const fontSize = useChartFontSize();
  if (!x || !y || !width || !bandwidth) return null;

  // The middle day comes last, so that it is the one omitted if there is no room.
  const labels = [0, dayCount - 1, Math.floor(dayCount / 2)].map((dayOffset) => ({
    text: formatForecastDay(dayOffset, now),
    centerX: x(dayOffset) + bandwidth / 2,
    centerY: y(0) + DAY_LABEL_GAP + fontSize / 2,
  }));
  return <ChartLabels labels={labels} chartWidth={width} />;
}
