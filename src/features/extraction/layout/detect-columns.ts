import { meanBy } from 'es-toolkit';

import { startsListItem } from '@/features/extraction/cleanup/list-markers';
import { getBounds, getCenterY, getTypicalValue } from '@/features/extraction/layout/geometry';
import { groupRows, type Row } from '@/features/extraction/layout/group-rows';
import type { TextFragment } from '@/types/extraction';

const MIN_COLUMN_ROW_COUNT = 2;
const MIN_PROSE_LINE_LENGTH = 18;
const MIN_PROSE_WIDTH_SHARE = 0.7;
const MIN_CONTINUED_ROW_SHARE = 0.25;
const MIN_LIST_ROW_SHARE = 0.3;
const MIN_TABLE_ALIGNED_SHARE = 0.6;
const MAX_ALIGNMENT_OFFSET_EM = 0.3;

/** Tells columns, which are read one after the other, from a table, which is read across. */
export function areTextColumns(
  left: readonly TextFragment[],
  right: readonly TextFragment[],
): boolean {
  const leftRows = groupRows(left);
  const rightRows = groupRows(right);
  if (Math.min(leftRows.length, rightRows.length) < MIN_COLUMN_ROW_COUNT) return false;
  if (isList(leftRows) && isList(rightRows)) return true;
  if (isProse(left, leftRows) && hasLongLines(right)) return true;

  const alignedShare = Math.max(
    getAlignedShare(leftRows, rightRows),
    getAlignedShare(rightRows, leftRows),
  );
  return alignedShare < MIN_TABLE_ALIGNED_SHARE && (hasLongLines(left) || hasLongLines(right));
}

function hasLongLines(segments: readonly TextFragment[]): boolean {
  return getTypicalValue(segments, ({ text }) => text.length) >= MIN_PROSE_LINE_LENGTH;
}

/** Prose fills its column, and its sentences run on from one line to the next. */
function isProse(segments: readonly TextFragment[], rows: readonly Row[]): boolean {
  const widthShare = getTypicalValue(segments, ({ width }) => width) / getBounds(segments).width;
  const continuedShare = meanBy(rows, ({ text }) => Number(/^[\p{Ll}\p{Lo}]/u.test(text)));
  return (
    hasLongLines(segments) &&
    widthShare >= MIN_PROSE_WIDTH_SHARE &&
    continuedShare >= MIN_CONTINUED_ROW_SHARE
  );
}

function isList(rows: readonly Row[]): boolean {
  return meanBy(rows, ({ text }) => Number(startsListItem(text))) >= MIN_LIST_ROW_SHARE;
}

function getAlignedShare(rows: readonly Row[], otherRows: readonly Row[]): number {
  return meanBy(rows, (row) => Number(otherRows.some((otherRow) => areAligned(row, otherRow))));
}

function areAligned(first: Row, second: Row): boolean {
  return Math.abs(getCenterY(first) - getCenterY(second)) < MAX_ALIGNMENT_OFFSET_EM * first.height;
}
