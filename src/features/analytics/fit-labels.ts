import { sortBy } from 'es-toolkit';

/** The width of a digit in the body font. SVG text cannot be measured before it is drawn. */
const CHARACTER_WIDTH_EM = 0.625;
const MIN_GAP_EM = 0.2;

export type LabelPosition = { text: string; centerX: number; centerY: number };

export type FittedLabel = {
  text: string;
  x: number;
  centerY: number;
  anchor: 'start' | 'middle' | 'end';
};

type ChartMetrics = { chartWidth: number; fontSize: number };

type LabelBox = FittedLabel & { left: number; right: number };

/** Keeps `labels` within the chart's width, and omits each that would overlap an earlier one. */
export function fitLabels(labels: readonly LabelPosition[], metrics: ChartMetrics): FittedLabel[] {
  const boxes: LabelBox[] = [];
  for (const label of labels) {
    const box = getLabelBox(label, metrics);
    if (!boxes.some((other) => areOverlapping(box, other, metrics.fontSize))) boxes.push(box);
  }
  return sortBy(boxes, ['left']);
}

export function estimateLabelWidth(text: string, fontSize: number): number {
  return text.length * CHARACTER_WIDTH_EM * fontSize;
}

function getLabelBox(
  { text, centerX, centerY }: LabelPosition,
  { chartWidth, fontSize }: ChartMetrics,
): LabelBox {
  const width = estimateLabelWidth(text, fontSize);
  const left = centerX - width / 2;
  const right = centerX + width / 2;
  if (left < 0) return { text, centerY, x: 0, anchor: 'start', left: 0, right: width };
  if (right > chartWidth) {
    return {
      text,
      centerY,
      x: chartWidth,
      anchor: 'end',
      left: chartWidth - width,
      right: chartWidth,
    };
  }
  return { text, centerY, x: centerX, anchor: 'middle', left, right };
}

function areOverlapping(first: LabelBox, second: LabelBox, fontSize: number): boolean {
  const horizontalGap = Math.max(first.left - second.right, second.left - first.right);
  const verticalDistance = Math.abs(first.centerY - second.centerY);
  return horizontalGap < MIN_GAP_EM * fontSize && verticalDistance < fontSize;
}
