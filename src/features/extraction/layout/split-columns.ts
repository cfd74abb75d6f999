import { countBy, maxBy, partition, range, sortBy, sumBy } from 'es-toolkit';

import { areTextColumns } from '@/features/extraction/layout/detect-columns';
import { getBottom, getFontHeight, getRight } from '@/features/extraction/layout/geometry';
import type { TextFragment } from '@/types/extraction';

const GUTTER_STEP_EM = 0.2;
const MAX_GUTTER_POSITION_COUNT = 8;
const MIN_SECTION_GAP_RATIO = 2;

/** A horizontal strip of the page with empty space above and below it. */
type Band = { top: number; bottom: number; right: number; segments: TextFragment[] };

/** A vertical line at `x` that no text crosses from band `start` up to, excluding, band `end`. */
type Gutter = { x: number; start: number; end: number };

/** Splits a page into regions of one column each, in reading order. A table stays whole. */
export function splitColumns(segments: readonly TextFragment[]): TextFragment[][] {
  if (segments.length === 0) return [];

  const bands = splitBands(segments);
  const splits = listGutterPositions(segments)
    .flatMap((x) => listGutters(bands, x))
    .map((gutter) => {
      const [left, right] = partition(
        listSegments(bands.slice(gutter.start, gutter.end)),
        (segment) => segment.left < gutter.x,
      );
      return {
        gutter,
        left,
        right,
        score: Math.min(countCharacters(left), countCharacters(right)),
      };
    })
    .filter(({ score }) => score > 0);
  const split = sortBy(splits, [({ score }) => -score]).find(({ left, right }) =>
    areTextColumns(left, right),
  );
  if (!split) return [[...segments]];

  const above = listSegments(bands.slice(0, split.gutter.start));
  const below = listSegments(bands.slice(split.gutter.end));
  return [above, split.left, split.right, below].flatMap(splitColumns);
}

function splitBands(segments: readonly TextFragment[]): Band[] {
  const bands: Band[] = [];
  for (const segment of sortBy(segments, ['top'])) {
    const band = bands.at(-1);
    // The boxes of tightly set lines overlap slightly.
    if (band && segment.top + segment.height / 4 < band.bottom) {
      band.segments.push(segment);
      band.bottom = Math.max(band.bottom, getBottom(segment));
      band.right = Math.max(band.right, getRight(segment));
    } else {
      bands.push({
        top: segment.top,
        bottom: getBottom(segment),
        right: getRight(segment),
        segments: [segment],
      });
    }
  }
  return bands;
}

/** Returns the positions just left of where the most segments start. */
function listGutterPositions(segments: readonly TextFragment[]): number[] {
  const step = GUTTER_STEP_EM * getFontHeight(segments);
  const minRight = Math.min(...segments.map(getRight));
  const positions = segments
    .map(({ left }) => (Math.floor(left / step) - 1) * step)
    .filter((x) => x >= minRight);
  return sortBy(Object.entries(countBy(positions, String)), [([, count]) => -count])
    .slice(0, MAX_GUTTER_POSITION_COUNT)
    .map(([x]) => Number(x));
}

function listGutters(bands: readonly Band[], x: number): Gutter[] {
  const gutters: Gutter[] = [];
  let start = 0;
  bands.forEach((band, index) => {
    if (!band.segments.some((segment) => segment.left < x && getRight(segment) > x)) return;
    if (index > start) gutters.push(trimGutter(bands, { x, start, end: index }));
    start = index + 1;
  });
  return [...gutters, trimGutter(bands, { x, start, end: bands.length })];
}

/**
 * Short lines below the columns, such as the next heading, do not cross the gutter either. The
 * columns end at the widest gap below the right one.
 */
function trimGutter(bands: readonly Band[], gutter: Gutter): Gutter {
  const { x, start, end } = gutter;
  const rightEnd = start + bands.slice(start, end).findLastIndex((band) => band.right > x) + 1;
  if (rightEnd === start || rightEnd === end) return { x, start, end: rightEnd };
  if (end < bands.length) {
    const trimmedEnd = maxBy(range(rightEnd, end + 1), (index) => getGapAbove(bands, index));
    return { x, start, end: trimmedEnd ?? end };
  }

  // With no full-width text below, the left column may simply be the longer one.
  const leftBands = splitBands(
    listSegments(bands.slice(start, rightEnd)).filter(({ left }) => left < x),
  );
  const isSectionBreak = range(1, leftBands.length).every(
    (index) => getGapAbove(leftBands, index) * MIN_SECTION_GAP_RATIO < getGapAbove(bands, rightEnd),
  );
  return isSectionBreak ? { x, start, end: rightEnd } : gutter;
}

function getGapAbove(bands: readonly Band[], index: number): number {
  return Math.max(0, (bands[index]?.top ?? 0) - (bands[index - 1]?.bottom ?? 0));
}

function listSegments(bands: readonly Band[]): TextFragment[] {
  return bands.flatMap((band) => band.segments);
}

function countCharacters(segments: readonly TextFragment[]): number {
  return sumBy(segments, (segment) => segment.text.length);
}
