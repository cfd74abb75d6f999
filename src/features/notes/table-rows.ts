import type { Sentence } from '@/features/notes/note-structure';
import { readAsSentence } from '@/features/notes/split-sentences';
import { MARKUP_FILLER } from '@/features/notes/strip-markup';

/** Prose has a space after a comma or a semicolon, and a number has digits around it. */
const CSV_FORMATS = [
  { row: /^(?:".*"|[^;]+);(?! |$)/, cell: /(?<=^|;)(?:"((?:[^"]|"")*)"|[^;]*)/g },
  { row: /^(?:".*"|[^,]*[^,\d]),(?! )|^\d+,[A-Z"]/, cell: /(?<=^|,)(?:"((?:[^"]|"")*)"|[^,]*)/g },
];
const ESCAPED_CELL = /^"(.*"".*)"$/;
const ESCAPED_PIPE_OR_WIKI_LINK = /\\\||\[\[[^\]]{1,200}\]\]/g;
const MIN_CSV_ROW_COUNT = 3;
const MIN_CSV_ROW_SHARE = 0.8;

/** Spreadsheets and flashcard apps copy their cells with tabs between them. */
export function isTableRow(line: string): boolean {
  const text = maskInnerPipes(line);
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
  const maskedRow = maskInnerPipes(row);
  const separator = ['|', '\t'].find((character) => maskedRow.includes(character));
  if (!separator) return readCsvCells(row, pageOffset);

  let cellStart = 0;
  const cells = maskedRow.split(separator).map(({ length }) => {
    const source = row.slice(cellStart, cellStart + length);
    const cell = readCell(source, ESCAPED_CELL.exec(source)?.[1], pageOffset + cellStart);
    cellStart += length + separator.length;
    return cell;
  });
  return cells.slice(row.startsWith('|') ? 1 : 0, row.endsWith('|') ? -1 : undefined);
}

/** An escaped pipe, or one in "[[page|label]]", separates no cells. The length does not change. */
function maskInnerPipes(row: string): string {
  return row.replace(ESCAPED_PIPE_OR_WIKI_LINK, (match) => match.replaceAll('|', MARKUP_FILLER));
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
