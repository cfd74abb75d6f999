import { meanBy } from 'es-toolkit';

import { startsListItem } from '@/features/extraction/cleanup/list-markers';
import {
  areCentered,
  getBounds,
  getFontHeight,
  getTypicalValue,
} from '@/features/extraction/layout/geometry';
import { groupRows, groupStacks, type Row } from '@/features/extraction/layout/group-rows';
import type { Box, TextFragment } from '@/types/extraction';

const MIN_COLUMN_ROW_COUNT = 2;
const MIN_PROSE_LINE_LENGTH = 18;
const MIN_PROSE_WIDTH_SHARE = 0.7;
const MIN_CONTINUED_ROW_SHARE = 0.25;
const MIN_LIST_ROW_SHARE = 0.3;
const MIN_TABLE_ALIGNED_SHARE = 0.6;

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

  const fontHeight = getFontHeight(left);
  const alignedShare = Math.max(
    getCenteredShare(leftRows, rightRows, fontHeight),
    getCenteredShare(rightRows, leftRows, fontHeight),
    getCenteredShare(
      listStackBounds(leftRows),
      [...rightRows, ...listStackBounds(rightRows)],
      fontHeight,
    ),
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
    rows.some(({ text }) => /[.。]/.test(text)) &&
    widthShare >= MIN_PROSE_WIDTH_SHARE &&
    continuedShare >= MIN_CONTINUED_ROW_SHARE
  );
}

function isList(rows: readonly Row[]): boolean {
  return meanBy(rows, ({ text }) => Number(startsListItem(text))) >= MIN_LIST_ROW_SHARE;
}

function listStackBounds(rows: readonly Row[]): Box[] {
  return groupStacks(rows).map(getBounds);
}

function getCenteredShare(
  boxes: readonly Box[],
  otherBoxes: readonly Box[],
  fontHeight: number,
): number {
  return meanBy(boxes, (box) =>
    Number(otherBoxes.some((other) => areCentered(box, other, fontHeight))),
  );
}
