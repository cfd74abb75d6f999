import { sortBy, sumBy } from 'es-toolkit';

import { isListMarker, repairMisreadBullets } from '@/features/extraction/cleanup/list-markers';
import {
  normalizeCharacters,
  removeReferenceMarks,
} from '@/features/extraction/cleanup/normalize-characters';
import { flattenFractions } from '@/features/extraction/layout/flatten-fractions';
import { mergeFragments } from '@/features/extraction/layout/merge-fragments';
import { straightenPage } from '@/features/extraction/layout/straighten-page';
import type { RecognizedLine, RecognizedPage, TextLayer } from '@/types/extraction';

const MIN_WORDLESS_LINE_CONFIDENCE = 0.5;
const WEAK_LINE_SHARE = 1 / 3;
/** The border of a box or table is recognized as a vertical bar. */
const RULED_EDGE = /^\| | \|$/g;

/** A page whose `fragments` are segments (see `mergeFragments`). */
export type SegmentedPage = TextLayer & { confidence: number };

export function segmentTextLayer({ fragments, ...size }: TextLayer): SegmentedPage {
  const visibleFragments = fragments
    .map((fragment) => ({ ...fragment, text: normalizeCharacters(fragment.text) }))
    .filter(({ text, height }) => text !== '' && height > 0);
  const segments = mergeFragments(visibleFragments).map((segment) => ({
    ...segment,
    text: removeReferenceMarks(segment.text),
  }));
  return { ...size, fragments: flattenFractions(repairMisreadBullets(segments)), confidence: 1 };
}

export function segmentRecognizedPage(page: RecognizedPage): SegmentedPage {
  const lines = page.lines
    .map((line) => ({ ...line, text: line.text.replace(RULED_EDGE, '') }))
    .filter((line) => !isNoise(line));
  return {
    ...segmentTextLayer(straightenPage({ ...page, lines })),
    confidence: getPageConfidence(lines),
  };
}

/** Page edges, shadows and drawings are recognized as a few uncertain characters. */
function isNoise({ text, confidence }: RecognizedLine): boolean {
  if (isListMarker(text) || /[\p{L}\p{N}]{4}/u.test(text)) return false;
  return confidence < MIN_WORDLESS_LINE_CONFIDENCE || !/[\p{L}\p{N}=→]/u.test(text);
}

/** The mean of the least certain lines, so that clear text does not hide a blurred corner. */
function getPageConfidence(lines: readonly RecognizedLine[]): number {
  const weakLines = sortBy(lines, ['confidence']).slice(
    0,
    Math.ceil(lines.length * WEAK_LINE_SHARE),
  );
  const characterCount = sumBy(weakLines, ({ text }) => text.length);
  return (
    sumBy(weakLines, (line) => line.confidence * line.text.length) / Math.max(characterCount, 1)
  );
}
