import { isTableBlock, type Block } from '@/features/notes/note-structure';

const SAMPLE_ROW_COUNT = 4;

/** Tells whether `blocks[index]` is the header of a table, although no rule underlines it. */
export function isUnruledHeader(blocks: readonly Block[], index: number): boolean {
  const [previous, row] = [blocks[index - 1], blocks[index]];
  if (row?.kind !== 'tableRow' || row.sentences[0]?.text.endsWith('?')) return false;
  if ((previous && isTableBlock(previous)) || row.sentences.length <= 2) return false;

  // A cell that recurs in its own column is data, such as the tag of an exported card.
  const lastCellText = row.sentences.at(-1)?.text;
  return !blocks
    .slice(index + 1, index + 1 + SAMPLE_ROW_COUNT)
    .some(
      ({ kind, sentences }) =>
        kind === 'tableRow' && lastCellText && sentences.at(-1)?.text === lastCellText,
    );
}
