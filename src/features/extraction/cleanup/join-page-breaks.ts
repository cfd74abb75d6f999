import { continuesAfterBreak } from '@/features/extraction/layout/detect-wrap';
import type { TextBlock } from '@/features/extraction/layout/read-blocks';

const SENTENCE_END = /[.!?]["”’)]?(?=\s["“(]?\p{Lu}|$)/u;
const CAPTION = /^(?:Figure|Fig\.|Table) \d/;

/**
 * Moves the end of a sentence that a page break splits to the page where it starts, because a
 * question can cite only one page. Changes `pages` in place.
 */
export function joinPageBreaks(pages: TextBlock[][]): void {
  pages.forEach((blocks, pageOffset) => {
    const openBlock = pages[pageOffset - 1]?.findLast((block) => !isCaption(block));
    const nextBlock = blocks.find((block) => !isCaption(block));
    if (!openBlock || openBlock.kind === 'tableRow' || nextBlock?.kind !== 'paragraph') return;
    if (!continuesAfterBreak(openBlock.lines, nextBlock.lines)) return;

    const text = nextBlock.lines.join('\n');
    const sentenceEnd = SENTENCE_END.exec(text);
    if (!sentenceEnd) return;

    const splitOffset = sentenceEnd.index + sentenceEnd[0].length;
    // A page that lost all its text would be marked as empty.
    if (splitOffset === text.length && blocks.length === 1) return;

    openBlock.lines.push(...text.slice(0, splitOffset).split('\n'));
    nextBlock.lines = text.slice(splitOffset).trim().split('\n');
    if (splitOffset === text.length) blocks.splice(blocks.indexOf(nextBlock), 1);
  });
}

function isCaption(block: TextBlock): boolean {
  return block.kind === 'paragraph' && CAPTION.test(block.lines[0] ?? '');
}
