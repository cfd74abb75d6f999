import type { ReactNode } from 'react';
import { Circle, G, Line } from 'react-native-svg';
import { type DecoratorProps, LineChart } from 'react-native-svg-charts';

import type { AccuracyPoint } from '@/features/analytics/accuracy-report';
import type { AxisLabel } from '@/features/analytics/chart-labels';
import { formatPercent } from '@/lib/format';
import { ChartLabel } from '@/screens/analytics/components/ChartLabel';
import { useTheme } from '@/theme/use-theme';

const HEIGHT = 148;
const INSET = { top: 10, right: 14, bottom: 26, left: 44 };
const ACCURACY_TICKS = [0, 0.5, 1];
/** A longer label, centred on the last period, would be cut off by the chart's edge. */
const MAX_CENTERED_LABEL_LENGTH = 3;

type ChartLine = { key: string; color: string; points: AccuracyPoint[]; isDimmed: boolean };

/** `labels` must include the last period. */
type AccuracyChartProps = { lines: readonly ChartLine[]; labels: readonly AxisLabel[] };

export function AccuracyChart({ lines, labels }: AccuracyChartProps): ReactNode {
  return (
    <LineChart
      style={{ height: HEIGHT }}
      contentInset={INSET}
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
  if (!x || !y || !width) return null;
  return (
    <G>
      {ACCURACY_TICKS.map((tick) => (
        <G key={tick}>
          <Line x1={x(0)} x2={width} y1={y(tick)} y2={y(tick)} stroke={colors.border} />
          <ChartLabel text={formatPercent(tick)} x={x(0) - 9} centerY={y(tick)} anchor="end" />
        </G>
      ))}
      {labels.map((label) => {
        const isAtEdge = label === labels.at(-1) && label.text.length > MAX_CENTERED_LABEL_LENGTH;
        return (
          <ChartLabel
            key={label.index}
            text={label.text}
            x={isAtEdge ? width : x(label.index)}
            centerY={y(0) + 16}
            anchor={isAtEdge ? 'end' : 'middle'}
          />
        );
      })}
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
