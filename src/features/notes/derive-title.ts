import { parseBlocks } from '@/features/notes/parse-blocks';
import { FORMULA_PLACEHOLDER } from '@/features/notes/strip-markup';
import { truncateText } from '@/features/notes/truncate-text';

export const MAX_TITLE_LENGTH = 60;
const SEARCH_LENGTH = 3000;
/** A heading further down names a section, not the notes. */
const LEADING_BLOCK_COUNT = 3;
const FALLBACK_TITLE = 'Untitled notes';

/** Returns the first heading of `text`, or else its first words. */
export function deriveTitle(text: string): string {
  const blocks = parseBlocks(text.trimStart().slice(0, SEARCH_LENGTH))
    .filter((block) => block.sentences.some((sentence) => hasWord(sentence.text)))
    .slice(0, LEADING_BLOCK_COUNT);
  const titleBlock = blocks.find((block) => block.kind === 'heading') ?? blocks[0];
  const title = titleBlock?.sentences.find((sentence) => hasWord(sentence.text))?.text;
  if (title === undefined) return FALLBACK_TITLE;

  const plainTitle = title.replaceAll(FORMULA_PLACEHOLDER, '…').replace(/[.:。]$/, '');
  return truncateText(plainTitle, MAX_TITLE_LENGTH);
}

function hasWord(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}
