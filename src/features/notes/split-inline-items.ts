import type { Line } from '@/features/notes/read-lines';

const ORDINAL_MARKER = /^(\(?)(\d{1,3}|[a-e])([.)]) /i;
/** Two markers on a line may be chance, unless a wide gap precedes the second. */
const MIN_UNSPACED_ITEM_COUNT = 3;
const WIDE_GAP = /(?:\t| {2})$/;

/** Splits a line such as "a) Sloop  b) Ketch" or "1. b 2. c 3. a" into its list items. */
export function splitInlineItems(line: Line): Line[] {
  const items: Line[] = [];
  let rest = line;
  for (let nextItem = findNextItem(rest); nextItem; nextItem = findNextItem(rest)) {
    const length = nextItem.start - nextItem.marker.length - rest.start;
    items.push({ ...rest, content: rest.content.slice(0, length) });
    rest = nextItem;
  }
  items.push(rest);

  const isList =
    items.length >= MIN_UNSPACED_ITEM_COUNT || WIDE_GAP.test(items[0]?.content.slice(-2) ?? '');
  return isList ? items : [line];
}

function findNextItem(line: Line): Line | null {
  const [, opening, ordinal, closing] = ORDINAL_MARKER.exec(line.marker) ?? [];
  if (!ordinal) return null;

  const marker = `${opening}${getNextOrdinal(ordinal)}${closing} `;
  const index = line.content.indexOf(marker);
  if (!/\s/.test(line.content.charAt(index - 1))) return null;

  const contentIndex = index + marker.length;
  return {
    ...line,
    marker,
    content: line.content.slice(contentIndex),
    start: line.start + contentIndex,
  };
}

function getNextOrdinal(ordinal: string): string {
  return /\d/.test(ordinal)
    ? String(Number(ordinal) + 1)
    : String.fromCharCode(ordinal.charCodeAt(0) + 1);
}
