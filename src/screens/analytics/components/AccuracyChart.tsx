import type { ReactNode } from 'react';
import { Circle, G, Line } from 'react-native-svg';
import { type DecoratorProps, LineChart } from 'react-native-svg-charts';

import type { AccuracyPoint } from '@/features/analytics/accuracy-report';
import type { AxisLabel } from '@/features/analytics/chart-labels';
import { formatPercent } from '@/lib/format';
import {
  ChartLabel,
  ChartLabels,
  LABEL_HEIGHT_EM,
} from '@/screens/analytics/components/ChartLabels';
import { useChartFontSize } from '@/screens/analytics/use-chart-font-size';
import { useTheme } from '@/theme/use-theme';

const PLOT_HEIGHT = 112;
const ACCURACY_TICKS = [0, 0.5, 1];
/** The width of "100%", the longest tick label. */
const TICK_LABEL_WIDTH_EM = 3;
/** Leaves room to centre the name of a day on the last period. */
const END_MARGIN_EM = 1.2;
/** The space between the plot and a label, which keeps the markers clear of it. */
const LABEL_GAP_EM = 0.75;

type ChartLine = { key: string; color: string; points: AccuracyPoint[]; isDimmed: boolean };

/** `labels` must include the last period. */
type AccuracyChartProps = { lines: readonly ChartLine[]; labels: readonly AxisLabel[] };

export function AccuracyChart({ lines, labels }: AccuracyChartProps): ReactNode {
  const fontSize = useChartFontSize();
  const inset = {
    top: fontSize,
    right: fontSize * END_MARGIN_EM,
    bottom: fontSize * (LABEL_GAP_EM + LABEL_HEIGHT_EM),
    left: fontSize * (TICK_LABEL_WIDTH_EM + LABEL_GAP_EM),
  };
  return (
    <LineChart
      style={{ height: inset.top + PLOT_HEIGHT + inset.bottom }}
      contentInset={inset}
      data={lines.map(({ points, color, isDimmed }) => ({
        data: points,
        svg: { stroke: color, strokeWidth: isDimmed ? 1.5 : 3, strokeOpacity: isDimmed ? 0.3 : 1 },
      }))}
      svg={{ strokeLinecap: 'round', strokeLinejoin: 'round' }}
      xAccessor={({ item }) => item.periodIndex}
      yAccessor={({ item }) => item.accuracy}
      xMin={0}
      xMax={labels.at(-1)?.index ?? 0}
      yMin={0}
      yMax={1}
    >
      <Axes belowChart labels={labels} />
      {lines.map((line) => !line.isDimmed && <Markers key={line.key} line={line} />)}
    </LineChart>
  );
}

function Axes({
  x,
  y,
  width,
  labels,
}: DecoratorProps & Pick<AccuracyChartProps, 'labels'>): ReactNode {
  const { colors } = useTheme();
  const fontSize = useChartFontSize();
  if (!x || !y || !width) return null;

  const labelGap = fontSize * LABEL_GAP_EM;
  const periodLabels = labels.map(({ index, text }) => ({
    text,
    centerX: x(index),
    centerY: y(0) + labelGap + fontSize / 2,
  }));
  return (
    <G>
      {ACCURACY_TICKS.map((tick) => (
        <G key={tick}>
          <Line x1={x(0)} x2={width} y1={y(tick)} y2={y(tick)} stroke={colors.border} />
          <ChartLabel
            text={formatPercent(tick)}
            x={x(0) - labelGap}
            centerY={y(tick)}
            anchor="end"
          />
        </G>
      ))}
      {/* Reversed, so that the latest period always has its label. */}
      <ChartLabels labels={periodLabels.reverse()} chartWidth={width} />
    </G>
  );
}

/** Marks the periods that have attempts. The line passes over the others. */
function Markers({ x, y, line }: DecoratorProps & { line: ChartLine }): ReactNode {
  const { colors } = useTheme();
  if (!x || !y) return null;
  return line.points.map((point) => {
    const isLatest = point === line.points.at(-1);
    return (
      <Circle
        key={point.periodIndex}
        cx={x(point.periodIndex)}
        cy={y(point.accuracy)}
        r={isLatest ? 5.5 : 2.75}
        fill={line.color}
        stroke={colors.card}
        strokeWidth={isLatest ? 2 : 0}
      />
    );
  });
}
