import { countBy, uniq } from 'es-toolkit';

import { getBottom, getFontHeight } from '@/features/extraction/layout/geometry';
import { groupRows, type Row } from '@/features/extraction/layout/group-rows';
import type { TextLayer } from '@/types/extraction';

const MARGIN_SHARE = 0.15;
const MAX_MARGIN_ROW_COUNT = 2;
const MIN_BODY_GAP_EM = 0.7;
/** Larger text in the top margin is a title, which consecutive slides can share. */
const MAX_RUNNING_HEIGHT_EM = 1.15;
const MIN_REPEAT_COUNT = 3;

const PAGE_NUMBER = /^[-–— ]*(?:(?:page|slide|p\.) ?)?\d{1,3}(?: ?(?:of|\/) ?\d+)?[-–— ]*$/i;
const ROMAN_PAGE_NUMBER = /^[ivx]{1,5}$/;
const BOOK_HEADER = /^\d{2,3} [^\p{Ll}]{8,}$/u;
const PRINTED_URL = /^https?:\/\//;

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
    ...headerRows.filter((row) => row.height <= MAX_RUNNING_HEIGHT_EM * bodyHeight),
    ...footerRows,
  ];
}

/** Returns the leading rows that a gap separates from the rest. */
function takeDetachedRows(rows: readonly Row[]): Row[] {
  const lastIndex = rows.slice(0, MAX_MARGIN_ROW_COUNT).findLastIndex((row, index) => {
    const nextRow = rows[index + 1];
    if (!nextRow) return true;
    const gap = Math.max(nextRow.top - getBottom(row), row.top - getBottom(nextRow));
    return gap > MIN_BODY_GAP_EM * row.height || PAGE_NUMBER.test(row.text);
  });
  return rows.slice(0, lastIndex + 1);
}

/**
 * A running row repeats its text, or, where it names the current section, starts or ends with a
 * number that counts up with the pages.
 */
function listRepeatKeys({ text, segments }: Row, pageOffset: number): string[] {
  const getCounterKey = (digits: string): string => `#${Number(digits) - pageOffset}`;
  const numberedTextKeys = Array.from(
    text.matchAll(/\d+/g),
    ({ 0: digits, index }) =>
      `text:${text.slice(0, index)}${getCounterKey(digits)}${text.slice(index + digits.length)}`,
  );
  const counterKeys = segments
    .filter((segment) => /^\d+$/.test(segment.text))
    .map((segment) => getCounterKey(segment.text));
  return [`text:${text}`, ...numberedTextKeys, ...counterKeys];
}

/** Recognizes a header or footer on a single page, where nothing repeats. */
function hasPageLabel({ text, segments }: Row): boolean {
  const labels = [PAGE_NUMBER, ROMAN_PAGE_NUMBER, PRINTED_URL];
  const hasLabel = segments.some((segment) => labels.some((label) => label.test(segment.text)));
  return (hasLabel && segments.length <= 2) || BOOK_HEADER.test(text);
}
