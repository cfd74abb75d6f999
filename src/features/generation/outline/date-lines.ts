import type { OutlineNode } from '@/features/generation/outline/outline-node';
import { isDate } from '@/features/generation/terms/dates';

const MIN_DATE_LINE_COUNT = 3;
const MAX_DATE_LENGTH = 24;
const TIMELINE_TITLE = /\b(?:chronology|dates|history|timeline)\b/i;

/** Links each date on a line of its own to the line below, unless the dates may close their entries. */
export function linkDateLines(nodes: readonly OutlineNode[]): void {
  const dateLines = nodes.filter(isDateLine);
  if (dateLines.length < MIN_DATE_LINE_COUNT || !opensEntries(dateLines)) return;

  for (const dateLine of dateLines) {
    const { next } = dateLine;
    if (next && next.kind !== 'listItem' && !isDateLine(next)) next.dateLine = dateLine;
  }
}

function isDateLine({ text }: OutlineNode): boolean {
  return text.length <= MAX_DATE_LENGTH && isDate(text);
}

/** Blank lines show which text a date belongs to. Without them, only the start of the list does. */
function opensEntries(dateLines: readonly OutlineNode[]): boolean {
  const title = dateLines[0]?.previous;
  const startsList = !title || (TIMELINE_TITLE.test(title.text) && !!dateLines.at(-1)?.next);
  return startsList || dateLines.slice(1).every(opensGroup);
}

function opensGroup({ followsBlankLine, pageIndex, previous, next }: OutlineNode): boolean {
  return (
    (followsBlankLine || previous?.pageIndex !== pageIndex) && !!next && !next.followsBlankLine
  );
}
