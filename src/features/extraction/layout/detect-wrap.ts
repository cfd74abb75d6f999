import { startsListItem } from '@/features/extraction/cleanup/list-markers';
import { getCenterY, getRight } from '@/features/extraction/layout/geometry';
import type { Row } from '@/features/extraction/layout/group-rows';
import { hasFinalPunctuation } from '@/features/notes/line-break';

const DEFAULT_LINE_PITCH_EM = 1.3;
const MIN_LINE_PITCH_EM = 0.8;
const MAX_LINE_PITCH_EM = 2.6;
const MIN_INDENT_EM = 0.6;
const MIN_WRAPPED_LINE_LENGTH = 16;

/** A break inside a sentence needs less evidence from the layout than one before a capital. */
const TOLERANCES = {
  insideSentence: { pitchRatio: 1.5, heightRatio: 1.5, unusedWidthShare: 0.3 },
  beforeCapital: { pitchRatio: 1.15, heightRatio: 1.18, unusedWidthShare: 0.04 },
};

const LOWERCASE_START = /^[(“"‘]?\p{Ll}(?!\p{Lu})/u;
const UNFINISHED_ENDING = /(?:\S[,-]| (?:the|an?|of|and|or|to|in|by|with|for|is|are|as))$/;
const LABEL_START = /^[^\s:.,]+(?: [^\s:.,]+){0,3}(?::| [-–—=]) /;

type ColumnMetrics = { right: number; linePitchEm: number };

export function measureColumn(rows: readonly Row[]): ColumnMetrics {
  const pitchesEm = rows
    .flatMap((row, index) => {
      const nextRow = rows[index + 1];
      return nextRow && continuesSentence(row.text, nextRow.text) ? [getPitchEm(row, nextRow)] : [];
    })
    .filter((pitchEm) => pitchEm >= MIN_LINE_PITCH_EM && pitchEm <= MAX_LINE_PITCH_EM)
    .sort((first, second) => first - second);
  const medianPitchEm = pitchesEm[Math.floor((pitchesEm.length - 1) / 2)];
  return {
    right: Math.max(...rows.map(getRight)),
    linePitchEm: medianPitchEm ?? DEFAULT_LINE_PITCH_EM,
  };
}

/** Whether a sentence runs on from the end of a column or page to the start of the next. */
export function continuesAfterBreak(
  lines: readonly string[],
  nextLines: readonly string[],
): boolean {
  const text = lines.at(-1) ?? '';
  return (
    text.length >= MIN_WRAPPED_LINE_LENGTH &&
    !hasFinalPunctuation(text) &&
    continuesSentence(text, nextLines[0] ?? '')
  );
}

function continuesSentence(text: string, nextText: string): boolean {
  if (startsListItem(nextText)) return false;
  if (UNFINISHED_ENDING.test(text.slice(-8))) return true;
  return LOWERCASE_START.test(nextText) && !LABEL_START.test(nextText);
}

/** Whether `row` ended only for lack of room, so that the first of `nextRows` continues it. */
export function isWrappedRow(row: Row, nextRows: readonly Row[], column: ColumnMetrics): boolean {
  const [nextRow] = nextRows;
  if (!nextRow || startsListItem(nextRow.text)) return false;

  const isInsideSentence = continuesSentence(row.text, nextRow.text);
  if (!isInsideSentence && !isFlowingProse(row, nextRows)) return false;

  const tolerance = isInsideSentence ? TOLERANCES.insideSentence : TOLERANCES.beforeCapital;
  const heightRatio = Math.max(row.height, nextRow.height) / Math.min(row.height, nextRow.height);
  return (
    row.text.length >= MIN_WRAPPED_LINE_LENGTH &&
    heightRatio <= tolerance.heightRatio &&
    getPitchEm(row, nextRow) <= column.linePitchEm * tolerance.pitchRatio &&
    getUnusedWidthShare(row, nextRow, column) <= tolerance.unusedWidthShare &&
    (isInsideSentence || !changesIndent(row, nextRow))
  );
}

/** Notes written one to a line have labels or no full stops, and stay apart even when full. */
function isFlowingProse(row: Row, [nextRow, thirdRow]: readonly Row[]): boolean {
  if (!nextRow) return false;
  if (startsListItem(row.text)) return true;
  if (LABEL_START.test(nextRow.text)) {
    const isOpenSentence = !hasFinalPunctuation(row.text) && !LABEL_START.test(row.text);
    return isOpenSentence && LOWERCASE_START.test(nextRow.text);
  }
  return (
    /\p{Ll}{2}\. \p{Lu}/u.test(row.text) ||
    /[.!?:。]/.test(nextRow.text) ||
    (thirdRow !== undefined && continuesSentence(nextRow.text, thirdRow.text))
  );
}

function changesIndent(row: Row, nextRow: Row): boolean {
  const indentEm = (nextRow.left - row.left) / row.height;
  if (startsListItem(row.text)) return indentEm < MIN_INDENT_EM / 2;
  return hasFinalPunctuation(row.text) && indentEm > MIN_INDENT_EM;
}

/** The share of the column that would stay empty if the next word moved up to `row`. */
function getUnusedWidthShare(row: Row, nextRow: Row, column: ColumnMetrics): number {
  const [nextWord = ''] = nextRow.text.split(' ', 1);
  const nextWordWidth = ((nextWord.length + 1) * nextRow.width) / nextRow.text.length;
  return (column.right - getRight(row) - nextWordWidth) / (column.right - row.left);
}

function getPitchEm(row: Row, nextRow: Row): number {
  return (2 * (getCenterY(nextRow) - getCenterY(row))) / (row.height + nextRow.height);
}
