import type { NoteSentence } from '@/features/generation/analyze-notes';
import { hasEventVerb, isNamedEvent } from '@/features/generation/facts/vague-event';
import { isCapitalized, trimFinalPunctuation } from '@/features/generation/language/text';
import { listAdjacentNodes } from '@/features/generation/outline/build-outline';
import { isOrganizingLabel, splitLabel } from '@/features/generation/outline/labels';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import {
  isDate,
  isYear,
  removeYearBrackets,
  splitOpeningDate,
} from '@/features/generation/terms/dates';

type TimelineEntry = { date: string; event: string };

const LEADING_YEAR =
  /^(\d{1,4} (?:BCE?|CE|AD)(?= [A-Z])|(?:1\d|20)\d\d(?= (?!BC|CE|AD)[A-Z])|\d{3,4}(?= ?(?:год|г\.|年|년)))(?: ?\p{Ll}+\.?|年|년)?[ ,，:–—-]+(.+)/u;
const EARLY_YEAR = /^(\d{2,3})(?: ?[-–—:] | (?=[A-Z][a-z]))(\D.+)/;
const RANGE_LINK = /^(?:and|or|to|until) /;
const CLOSING_PREPOSITION = / (?:in|on)$/;
const DATE_LABEL = /^(?:date|when|year)$/i;
const NUMBER_LABEL = /\b(?:code|count|default|id|number|port|size|total|value)\b/i;
/** A number that is paired with "12 volts" is another measurement, not a year. */
const MEASUREMENT = /^\d[\d.,]* ?[^\s\d]*$/;
/** In "Open from 1851 - 1936", the dash joins a range, not an event and its date. */
const RANGE_START = /\b\d{4}$/;
const SPACED_RANGE = /^(\d{3,4}) ([-–]) (\d{2,4})(?=$| ?:| [-–—] | [A-Z])/;
const NON_YEAR_NUMBER = /^(?:[<>] ?)?(?:\d\d?|\d+[.,]\d+|[3-9]\d{3}|\d{5,})$/;
/** The full stop of "Before Indep. 1905: …" ends no sentence, and the year is only a bound. */
const ABBREVIATED_BOUND = /^(?:after|before|since|until) \w+\.$/i;
const MAX_SEARCHED_NEIGHBOR_COUNT = 12;

/** Reads "1066 - Battle of Hastings", "Magna Carta: 1215" or a dated table row. */
export function readTimelineEntry({ node, index, text: line }: NoteSentence): TimelineEntry | null {
  if (node.kind === 'tableRow') return index === 1 ? readTableEntry(node) : null;
  if (ABBREVIATED_BOUND.test(node.sentences[index - 1]?.text ?? '')) return null;

  const text = removeRangeSpaces(removeYearBrackets(line));
  const parts = splitLabel(text);
  if (parts && DATE_LABEL.test(parts.label) && node.parent?.label) {
    return orderEntry(node.parent.label, parts.description);
  }
  const labelledEntry = parts && orderEntry(parts.label, trimFinalPunctuation(parts.description));
  if (labelledEntry) return labelledEntry;

  const [, date, event] = LEADING_YEAR.exec(text) ?? [];
  if (date && event) return { date, event };
  return readOpeningDate(text, node);
}

function readTableEntry(row: OutlineNode): TimelineEntry | null {
  const [first = '', second = ''] = row.sentences.map(({ text }) => removeYearBrackets(text));
  if (isYear(second) && [row.previous, row.next].some(hasNumberInSecondCell)) return null;

  const entry = orderEntry(first, second) ?? readOpeningDate(`${first} - ${second}`, row);
  return entry && [entry.date, entry.event].includes(second) ? entry : null;
}

/** In a column with "49" or "2.5", "1000" is no year either. */
function hasNumberInSecondCell(node: OutlineNode | null): boolean {
  return node?.kind === 'tableRow' && NON_YEAR_NUMBER.test(node.sentences[1]?.text ?? '');
}

/** "1887 - 95 Canal built" opens with a range, but "1918 - 14 Points" does not. */
function removeRangeSpaces(text: string): string {
  return text.replace(SPACED_RANGE, (range, start: string, dash: string, end: string) =>
    end.length > 2 || end > start.slice(-2) ? start + dash + end : range,
  );
}

function orderEntry(first: string, second: string): TimelineEntry | null {
  if (isDate(first)) return MEASUREMENT.test(second) ? null : { date: first, event: second };
  const namesEvent =
    !isOrganizingLabel(first) &&
    ![NUMBER_LABEL, MEASUREMENT, RANGE_START].some((pattern) => pattern.test(first));
  return isDate(second) && namesEvent
    ? { date: second, event: first.replace(CLOSING_PREPOSITION, '') }
    : null;
}

/** Alone, "1500 men sailed" is a count and "404 - Not found" a code. Among dated lines, they open with a year. */
function readOpeningDate(text: string, node: OutlineNode): TimelineEntry | null {
  const opening = splitOpeningDate(text);
  if (opening) {
    const { date, rest } = opening;
    const isEvent =
      (isYear(date) || isCapitalized(rest)) && /^["“\p{L}]/u.test(rest) && !RANGE_LINK.test(rest);
    return isEvent && [node.previous, node.next].some(opensWithDate) ? { date, event: rest } : null;
  }

  const [, date, event] = EARLY_YEAR.exec(text) ?? [];
  return date && event && listNeighbors(node).some(isEarlyEvent) ? { date, event } : null;
}

function opensWithDate(node: OutlineNode | null): boolean {
  return splitOpeningDate(node?.text ?? '') !== null;
}

/** True for an event of antiquity or the Middle Ages, beside which a year may have few digits. */
function isEarlyEvent({ text }: OutlineNode): boolean {
  const opening = splitOpeningDate(text);
  if (!opening) return false;
  return (
    /BC|CE|AD/.test(opening.date) ||
    (/\b1[0-4]\d\d/.test(opening.date) &&
      (isNamedEvent(opening.rest) || hasEventVerb(opening.rest)))
  );
}

function listNeighbors(node: OutlineNode): OutlineNode[] {
  return (['previous', 'next'] as const).flatMap((direction) =>
    listAdjacentNodes(node, direction, MAX_SEARCHED_NEIGHBOR_COUNT),
  );
}
