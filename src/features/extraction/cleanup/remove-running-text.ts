import { countBy, sumBy, uniq, zip } from 'es-toolkit';

import {
  getBottom,
  getFontHeight,
  getHorizontalOverlap,
} from '@/features/extraction/layout/geometry';
import { groupRows, type Row } from '@/features/extraction/layout/group-rows';
import type { TextLayer } from '@/types/extraction';

const MARGIN_SHARE = 0.15;
const MAX_MARGIN_ROW_COUNT = 2;
const MIN_BODY_GAP_EM = 0.7;
const MAX_TABLE_GAP_EM = 2;
/** Larger text in the top margin is a title, which consecutive slides can share. */
const MAX_RUNNING_HEIGHT_EM = 1.15;
const MIN_REPEAT_COUNT = 3;
const MIN_SPREAD_GAP_EM = 4;

const PAGE_NUMBER = /^[-–— ]*(?:(?:page|slide|p\.) ?)?\d{1,3}(?: ?(?:of|\/) ?\d+)?[-–— ]*$/i;
const ROMAN_PAGE_NUMBER = /^[ivx]{1,5}$/;
const BOOK_HEADER = /^\d{2,3} [^\p{Ll}]{8,}$/u;
const OUTER_NUMBER = /^\d+(?= )|\d+$/;
/** A number before lowercase words belongs to a heading or a footnote. */
const INLINE_COUNTER = /^\d+(?= \P{Ll}+$)|\d+$/u;
/** The address or the date and time that a browser adds to a printed page. */
const PRINT_STAMP = /^https?:\/\/|^[\d/.-]{6,10},? \d{1,2}:\d\d/;

/** Drops page numbers, and the headers and footers that repeat across `pages`. */
export function removeRunningText(pages: readonly TextLayer[]): TextLayer[] {
  const bodyHeight = getFontHeight(pages.flatMap((page) => page.fragments));
  const margins = pages.map((page, pageOffset) => ({
    page,
    candidates: listMarginRows(page, bodyHeight).map((row) => ({
      row,
      keys: listRepeatKeys(row, pageOffset),
    })),
  }));
  const pageCountsByKey = countBy(
    margins.flatMap(({ candidates }) => uniq(candidates.flatMap(({ keys }) => keys))),
    (key) => key,
  );
  const minRepeatCount = Math.max(2, Math.min(MIN_REPEAT_COUNT, pages.length));
  const isRepeated = (key: string): boolean => (pageCountsByKey[key] ?? 0) >= minRepeatCount;

  return margins.map(({ page, candidates }) => {
    const runningSegments = new Set(
      candidates
        .filter(({ row, keys }) => hasPageLabel(row) || keys.some(isRepeated))
        .flatMap(({ row }) => row.segments),
    );
    return { ...page, fragments: page.fragments.filter((item) => !runningSegments.has(item)) };
  });
}

function listMarginRows({ fragments, height }: TextLayer, bodyHeight: number): Row[] {
  const rows = groupRows(fragments);
  const headerRows = takeDetachedRows(rows).filter((row) => row.top < height * MARGIN_SHARE);
  const footerRows = takeDetachedRows(rows.toReversed()).filter(
    (row) => getBottom(row) > height * (1 - MARGIN_SHARE),
  );
  return [
    ...headerRows.filter(
      (row) => isSpread(row) || row.height <= MAX_RUNNING_HEIGHT_EM * bodyHeight,
    ),
    ...footerRows,
  ];
}

/** Returns the leading rows that a gap separates from the rest. */
function takeDetachedRows(rows: readonly Row[]): Row[] {
  const lastIndex = rows.slice(0, MAX_MARGIN_ROW_COUNT).findLastIndex((row, index) => {
    const nextRow = rows[index + 1];
    if (!nextRow) return index === 0;
    const gap = Math.max(nextRow.top - getBottom(row), row.top - getBottom(nextRow));
    if (gap < MAX_TABLE_GAP_EM * row.height && haveSameCells(row, nextRow)) return false;
    return gap > MIN_BODY_GAP_EM * row.height || PAGE_NUMBER.test(row.text);
  });
  return rows.slice(0, lastIndex + 1);
}

/**
 * A running row repeats its text, or, where it names the current section, starts or ends with a
 * number that counts up with the pages.
 */
function listRepeatKeys(row: Row, pageOffset: number): string[] {
  const { text } = row;
  const getCounterKey = (digits: string): string => `#${Number(digits) - pageOffset}`;
  const numberedTextKeys = Array.from(
    text.matchAll(/\d+/g),
    ({ 0: digits, index }) =>
      `text:${text.slice(0, index)}${getCounterKey(digits)}${text.slice(index + digits.length)}`,
  );
  const counter = (isSpread(row) ? OUTER_NUMBER : INLINE_COUNTER).exec(text);
  const counterKeys = counter ? [getCounterKey(counter[0])] : [];
  return [`text:${text}`, ...numberedTextKeys, ...counterKeys];
}

/** Recognizes a header or footer on a single page, where nothing repeats. */
function hasPageLabel(row: Row): boolean {
  const parts = isSpread(row) ? row.segments : [row];
  return (
    BOOK_HEADER.test(row.text) ||
    parts.some(({ text }) => PAGE_NUMBER.test(text) || ROMAN_PAGE_NUMBER.test(text)) ||
    (isSpread(row) && parts.some(({ text }) => PRINT_STAMP.test(text)))
  );
}

/** Whether the row has parts far apart, as in a title on the left and a number on the right. */
function isSpread({ width, height, segments }: Row): boolean {
  return width - sumBy(segments, (segment) => segment.width) > MIN_SPREAD_GAP_EM * height;
}

/** The last row of a table can look like a footer, but has the cells of the row before it. */
function haveSameCells(row: Row, otherRow: Row): boolean {
  return (
    isSpread(row) &&
    isSpread(otherRow) &&
    row.segments.length === otherRow.segments.length &&
    zip(row.segments, otherRow.segments).every(
      ([cell, otherCell]) =>
        getHorizontalOverlap(cell, otherCell) > 0 &&
        /\p{L}/u.test(cell.text) === /\p{L}/u.test(otherCell.text),
    )
  );
}
