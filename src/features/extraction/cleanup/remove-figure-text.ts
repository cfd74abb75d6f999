import type { TextBlock } from '@/features/extraction/layout/read-blocks';

const MIN_AXIS_LABEL_COUNT = 3;
const ALPHANUMERIC = /[\p{L}\p{N}]/u;
const SHORT_NUMBERS = /^(?:[-−]?\d{1,3}(?:\.\d+)?%?(?: |$))+$/;

/** Drops what drawings leave in the text: lone symbols, and runs of numbers from a chart's axes. */
export function removeFigureText(blocks: readonly TextBlock[]): TextBlock[] {
  const texts = blocks.map((block) => (block.kind === 'tableRow' ? null : block.lines.join(' ')));
  const axisIndexes = new Set<number>();
  let runIndexes: number[] = [];
  texts.forEach((text, index) => {
    runIndexes = text !== null && SHORT_NUMBERS.test(text) ? [...runIndexes, index] : [];
    if (runIndexes.length < MIN_AXIS_LABEL_COUNT) return;
    for (const runIndex of runIndexes) axisIndexes.add(runIndex);
  });
  return blocks.filter(
    (block, index) =>
      block.kind === 'tableRow' ||
      (!axisIndexes.has(index) && ALPHANUMERIC.test(texts[index] ?? '')),
  );
}
