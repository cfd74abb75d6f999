import {
  findNounLemma,
  findVerbLemma,
  hasTrait,
  isCommonWord,
} from '@/features/generation/language/lexicon';
import { countWords, isCapitalized, splitWords } from '@/features/generation/language/text';
import { isFieldName } from '@/features/generation/outline/property-nouns';
import { isTableBlock, type Block } from '@/features/notes/note-structure';

const SAMPLE_ROW_COUNT = 4;
const MAX_COLUMN_NAME_WORD_COUNT = 3;
const MIN_FIELD_NAME_SURPLUS = 2;

/** Tells whether `blocks[index]` is the header of a table, although no rule underlines it. */
export function isUnruledHeader(blocks: readonly Block[], index: number): boolean {
  const [previous, row] = [blocks[index - 1], blocks[index]];
  if (row?.kind !== 'tableRow' || row.sentences[0]?.text.endsWith('?')) return false;
  if (row.sentences.length <= 2) return false;
  if (previous && isTableBlock(previous)) return opensNextTable(row, previous, blocks[index + 1]);

  // A cell that recurs in its own column is data, such as the tag of an exported card.
  const lastCellText = row.sentences.at(-1)?.text;
  return !blocks
    .slice(index + 1, index + 1 + SAMPLE_ROW_COUNT)
    .some(
      ({ kind, sentences }) =>
        kind === 'tableRow' && lastCellText && sentences.at(-1)?.text === lastCellText,
    );
}

function opensNextTable(row: Block, previousRow: Block, nextRow: Block | undefined): boolean {
  const labels = row.sentences.map(({ text }) => text);
  const hasHeaderShape = labels.every(
    (label, column) => (column === 0 && label === '') || isColumnName(label),
  );
  if (!hasHeaderShape || !nextRow || nextRow.followsBlankLine) return false;
  if (row.followsBlankLine) return true;
  if (previousRow.kind === 'tableHeader') return false;
  if (nextRow.kind !== 'tableRow' || nextRow.sentences.length !== labels.length) return false;

  const neighbors = [previousRow, nextRow];
  const fieldNameSurplus = countFieldNames(row) - Math.max(...neighbors.map(countFieldNames));
  return (
    previousRow.sentences.length !== labels.length ||
    fieldNameSurplus >= MIN_FIELD_NAME_SURPLUS ||
    (labels.every(isCommonWord) && !isRowOfNames(row) && neighbors.every(isRowOfNames)) ||
    (fieldNameSurplus > 0 && neighbors.some(hasNumericCell))
  );
}

function countFieldNames({ sentences }: Block): number {
  return sentences.filter(({ text }) => isFieldName(text)).length;
}

function isRowOfNames({ sentences }: Block): boolean {
  return sentences.filter(({ text }) => hasTrait(text, 'capitalized')).length > 1;
}

function hasNumericCell({ sentences }: Block): boolean {
  return sentences.some(({ text }) => /^\d/.test(text));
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
