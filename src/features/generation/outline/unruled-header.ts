import { findNounLemma, findVerbLemma, isCommonWord } from '@/features/generation/language/lexicon';
import { countWords, isCapitalized, splitWords } from '@/features/generation/language/text';
import { isTableBlock, type Block } from '@/features/notes/note-structure';

const SAMPLE_ROW_COUNT = 4;
const MAX_COLUMN_NAME_WORD_COUNT = 3;

/** Tells whether `blocks[index]` is the header of a table, although no rule underlines it. */
export function isUnruledHeader(blocks: readonly Block[], index: number): boolean {
  const [previous, row] = [blocks[index - 1], blocks[index]];
  if (row?.kind !== 'tableRow' || row.sentences[0]?.text.endsWith('?')) return false;
  if (row.sentences.length <= 2) return false;
  if (previous && isTableBlock(previous)) {
    const opensGroup = !!row.followsBlankLine && blocks[index + 1]?.followsBlankLine === false;
    return (
      opensGroup &&
      row.sentences.every(({ text }, column) => (column === 0 && text === '') || isColumnName(text))
    );
  }

  // A cell that recurs in its own column is data, such as the tag of an exported card.
  const lastCellText = row.sentences.at(-1)?.text;
  return !blocks
    .slice(index + 1, index + 1 + SAMPLE_ROW_COUNT)
    .some(
      ({ kind, sentences }) =>
        kind === 'tableRow' && lastCellText && sentences.at(-1)?.text === lastCellText,
    );
}

/** True for "Origin" and "Built by", but not for a name or a figure. */
function isColumnName(text: string): boolean {
  const [firstWord = ''] = splitWords(text);
  return (
    isCapitalized(text) &&
    countWords(text) <= MAX_COLUMN_NAME_WORD_COUNT &&
    (isCommonWord(firstWord) || !!(findNounLemma(firstWord) ?? findVerbLemma(firstWord))) &&
    !/\d/.test(text)
  );
}
