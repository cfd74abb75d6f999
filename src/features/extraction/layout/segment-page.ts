import { sumBy } from 'es-toolkit';

import { repairMisreadBullet } from '@/features/extraction/cleanup/list-markers';
import { normalizeCharacters } from '@/features/extraction/cleanup/normalize-characters';
import { mergeFragments } from '@/features/extraction/layout/merge-fragments';
import { straightenPage } from '@/features/extraction/layout/straighten-page';
import type { RecognizedLine, RecognizedPage, TextLayer } from '@/types/extraction';

const MIN_WORDLESS_LINE_CONFIDENCE = 0.5;

/** A page whose `fragments` are segments (see `mergeFragments`). */
export type SegmentedPage = TextLayer & { confidence: number };

export function segmentTextLayer({ fragments, ...size }: TextLayer): SegmentedPage {
  const visibleFragments = fragments
    .map((fragment) => ({ ...fragment, text: normalizeCharacters(fragment.text) }))
    .filter(({ text, height }) => text !== '' && height > 0);
  return { ...size, fragments: mergeFragments(visibleFragments), confidence: 1 };
}

export function segmentRecognizedPage(page: RecognizedPage): SegmentedPage {
  const lines = page.lines
    .filter((line) => !isNoise(line))
    .map((line) => ({ ...line, text: repairMisreadBullet(line.text) }));
  const characterCount = sumBy(lines, ({ text }) => text.length);
  const confidence =
    sumBy(lines, (line) => line.confidence * line.text.length) / Math.max(characterCount, 1);
  return { ...segmentTextLayer(straightenPage({ ...page, lines })), confidence };
}

/** Page edges, shadows and drawings are recognized as a few uncertain characters. */
function isNoise({ text, confidence }: RecognizedLine): boolean {
  return confidence < MIN_WORDLESS_LINE_CONFIDENCE && !/[\p{L}\p{N}]{4}/u.test(text);
}
