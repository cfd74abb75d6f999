import type { ReactNode } from 'react';
import { Text as SvgText, type TextAnchor } from 'react-native-svg';

import { fontFamilies, typeScale } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

type ChartLabelProps = { text: string; x: number; centerY: number; anchor?: TextAnchor };

const { fontSize } = typeScale.micro;

export function ChartLabel({ text, x, centerY, anchor = 'middle' }: ChartLabelProps): ReactNode {
  const { colors } = useTheme();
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
