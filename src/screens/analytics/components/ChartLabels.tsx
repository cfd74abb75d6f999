import type { ReactNode } from 'react';
import { Text as SvgText } from 'react-native-svg';

import { fitLabels, type FittedLabel, type LabelPosition } from '@/features/analytics/fit-labels';
import { useChartFontSize } from '@/screens/analytics/use-chart-font-size';
import { fontFamilies } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

/** The height of a label, descenders included. */
export const LABEL_HEIGHT_EM = 1.25;

type ChartLabelsProps = { labels: readonly LabelPosition[]; chartWidth: number };

/** Draws those of `labels` that fit. Of two that would overlap, the earlier one is drawn. */
export function ChartLabels({ labels, chartWidth }: ChartLabelsProps): ReactNode {
  const fontSize = useChartFontSize();
  return fitLabels(labels, { chartWidth, fontSize }).map((label, index) => (
    <ChartLabel key={index} {...label} />
  ));
}

export function ChartLabel({ text, x, centerY, anchor }: FittedLabel): ReactNode {
  const { colors } = useTheme();
  const fontSize = useChartFontSize();
  const baselineY = centerY + fontSize / 3;
  return (
    <SvgText
      x={x}
      y={baselineY}
      textAnchor={anchor}
      fill={colors['muted-foreground']}
      fontFamily={fontFamilies.body}
      fontSize={fontSize}
    >
      {text}
    </SvgText>
  );
}
