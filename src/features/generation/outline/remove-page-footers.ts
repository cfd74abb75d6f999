import { countBy } from 'es-toolkit';

import type { Block } from '@/features/notes/note-structure';

const PAGE_NUMBER = /(?<![:=] ?)\b\d{1,3}(?: ?(?:\/|of) ?\d{1,3})?$/;
const MIN_FOOTER_COUNT = 3;

/** Drops a line that recurs with nothing but its closing number changed: "BIO 101 – Slide 4". */
export function removePageFooters<Item extends Block>(blocks: readonly Item[]): Item[] {
  const templates = blocks.map(getFooterTemplate);
  const counts = countBy(templates, (template) => template);
  return blocks.filter((_, index) => {
    const template = templates[index];
    return !template || (counts[template] ?? 0) < MIN_FOOTER_COUNT;
  });
}

/** Returns the line with "#" for its closing number, or an empty string when it has none. */
function getFooterTemplate({ kind, sentences }: Block): string {
  if (kind === 'heading' || !/\d$/.test(sentences.at(-1)?.text ?? '')) return '';

  const text = sentences.map((sentence) => sentence.text).join(' ');
  return PAGE_NUMBER.test(text) ? text.replace(PAGE_NUMBER, '#') : '';
}
