import type { Sentence } from '@/features/notes/note-structure';
import { readAsSentence } from '@/features/notes/split-sentences';
import { MARKUP_FILLER } from '@/features/notes/strip-markup';

/** Prose has a space after a comma or a semicolon, and a number has digits around it. */
const CSV_FORMATS = [
  { row: /^(?:".*"|[^;]+);(?! |$)/, cell: /(?<=^|;)(?:"((?:[^"]|"")*)"|[^;]*)/g },
  { row: /^(?:".*"|[^,]*[^,\d]),(?! )|^\d+,[A-Z"]/, cell: /(?<=^|,)(?:"((?:[^"]|"")*)"|[^,]*)/g },
];
const ESCAPED_CELL = /^"(.*"".*)"$/;
const MIN_CSV_ROW_COUNT = 3;
const MIN_CSV_ROW_SHARE = 0.8;

/** Spreadsheets and flashcard apps copy their cells with tabs between them. */
export function isTableRow(text: string): boolean {
  return text.startsWith('|') || / \| |^[^|$`[(]+\w\|[^|]/.test(text) || /[^\s:.]\t/.test(text);
}

/** True for the export of a flashcard app: "front,back" or "front;back" on nearly every line. */
export function isCsv(text: string): boolean {
  const lines = text.split('\n').filter((line) => line.trim() !== '');
  const rowCount = lines.filter((line) => CSV_FORMATS.some(({ row }) => row.test(line))).length;
  return rowCount >= Math.max(MIN_CSV_ROW_COUNT, lines.length * MIN_CSV_ROW_SHARE);
}

/** Reads the cells of `row`, which starts at `pageOffset` in its page. */
export function readCells(row: string, pageOffset: number): Sentence[] {
  const separator = ['|', '\t'].find((character) => row.includes(character));
  if (!separator) return readCsvCells(row, pageOffset);

  let cellStart = pageOffset;
  const cells = row.split(separator).map((source) => {
    const cell = readCell(source, ESCAPED_CELL.exec(source)?.[1], cellStart);
    cellStart += source.length + separator.length;
    return cell;
  });
  return cells.slice(row.startsWith('|') ? 1 : 0, row.endsWith('|') ? -1 : undefined);
}

function readCsvCells(row: string, pageOffset: number): Sentence[] {
  const format = CSV_FORMATS.find((candidate) => candidate.row.test(row));
  if (!format) return [readAsSentence(row, pageOffset)];

  return [...row.matchAll(format.cell)].map(({ 0: source, 1: quotedText, index }) =>
    readCell(source, quotedText, pageOffset + index),
  );
}

function readCell(source: string, quotedText: string | undefined, pageOffset: number): Sentence {
  return quotedText === undefined
    ? readAsSentence(source, pageOffset)
    : readAsSentence(quotedText.replaceAll('""', `"${MARKUP_FILLER}`), pageOffset + 1);
}
