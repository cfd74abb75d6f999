import type { Sentence } from '@/features/notes/note-structure';
import { readAsSentence } from '@/features/notes/split-sentences';
import { MARKUP_FILLER } from '@/features/notes/strip-markup';

/** Prose has a space after a comma, and a number has digits around it. */
const CSV_ROW = /^(?:".*"|[^,]*[^,\d]),(?! )|^\d+,[A-Z"]/;
const CSV_CELL = /(?<=^|,)(?:"((?:[^"]|"")*)"|[^,]*)/g;
const MIN_CSV_ROW_COUNT = 3;
const MIN_CSV_ROW_SHARE = 0.8;

/** Spreadsheets and flashcard apps copy their cells with tabs between them. */
export function isTableRow(text: string): boolean {
  return text.startsWith('|') || text.includes(' | ') || /[^\s:.]\t/.test(text);
}

/** True for the export of a flashcard app: "front,back" on nearly every line. */
export function isCommaSeparated(text: string): boolean {
  const lines = text.split('\n').filter((line) => line.trim() !== '');
  const rowCount = lines.filter((line) => CSV_ROW.test(line)).length;
  return rowCount >= Math.max(MIN_CSV_ROW_COUNT, lines.length * MIN_CSV_ROW_SHARE);
}

/** Reads the cells of `row`, which starts at `pageOffset` in its page. */
export function readCells(row: string, pageOffset: number): Sentence[] {
  const separator = ['|', '\t'].find((character) => row.includes(character));
  if (!separator) return readCsvCells(row, pageOffset);

  let cellStart = pageOffset;
  const cells = row.split(separator).map((source) => {
    const cell = readAsSentence(source, cellStart);
    cellStart += source.length + separator.length;
    return cell;
  });
  return cells.slice(row.startsWith('|') ? 1 : 0, row.endsWith('|') ? -1 : undefined);
}

function readCsvCells(row: string, pageOffset: number): Sentence[] {
  return [...row.matchAll(CSV_CELL)].map(({ 0: source, 1: quotedText, index }) =>
    quotedText === undefined
      ? readAsSentence(source, pageOffset + index)
      : readAsSentence(quotedText.replaceAll('""', `"${MARKUP_FILLER}`), pageOffset + index + 1),
  );
}
