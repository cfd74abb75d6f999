import { compact, countBy } from 'es-toolkit';

import type { Block } from '@/features/notes/note-structure';

const PAGE_NUMBER = /(?<![:=] ?)\b\d{1,3}(?: ?(?:\/|of) ?\d{1,3})?$/;
const MIN_FOOTER_COUNT = 3;
const MIN_RUNNING_LINE_SHARE = 0.75;

/** Drops a line that recurs with nothing but its closing number changed, "BIO 101 – Slide 4", and a line that always adjoins it. */
export function removePageFooters<Item extends Block>(blocks: readonly Item[]): Item[] {
  const templates = blocks.map(getFooterTemplate);
  const counts = countBy(templates, (template) => template);
  const footerIndexes = templates.flatMap((template, index) =>
    template && (counts[template] ?? 0) >= MIN_FOOTER_COUNT ? index : [],
  );
  if (footerIndexes.length === 0) return [...blocks];

  const neighbors = compact(
    footerIndexes.flatMap((index) => [blocks[index - 1], blocks[index + 1]]),
  );
  const minCount = Math.max(MIN_FOOTER_COUNT, footerIndexes.length * MIN_RUNNING_LINE_SHARE);
  const neighborCounts = new Map(Object.entries(countBy(neighbors, getText)));
  const footers = new Set(footerIndexes);
  return blocks.filter(
    (block, index) => !footers.has(index) && (neighborCounts.get(getText(block)) ?? 0) < minCount,
  );
}

function getText({ sentences }: Pick<Block, 'sentences'>): string {
  return sentences.map((sentence) => sentence.text).join(' ');
}

/** Returns the line with "#" for its closing number, or an empty string when it has none. */
function getFooterTemplate({ kind, sentences }: Block): string {
  if (kind === 'heading' || !/\d$/.test(sentences.at(-1)?.text ?? '')) return '';

  const text = getText({ sentences });
  return PAGE_NUMBER.test(text) ? text.replace(PAGE_NUMBER, '#') : '';
}
