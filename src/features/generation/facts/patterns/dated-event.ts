import type { NoteSentence } from '@/features/generation/analyze-notes';
import { shortenDescription } from '@/features/generation/facts/clean-text';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { getEventPenalty } from '@/features/generation/facts/vague-event';
import {
  capitalizeText,
  countWords,
  quoteText,
  trimFinalPunctuation,
} from '@/features/generation/language/text';
import { isOrganizingLabel, splitLabel } from '@/features/generation/outline/labels';
import { createTerm } from '@/features/generation/terms/create-term';
import {
  isDate,
  listYears,
  removeOpeningMonth,
  removeYearBrackets,
} from '@/features/generation/terms/dates';
import type { Term } from '@/features/generation/terms/term';

const SCORE = 8;
const MIN_EVENT_WORD_COUNT = 2;
const LEADING_YEAR =
  /^(\d{1,4} (?:BCE?|CE|AD)(?= [A-Z])|(?:1\d|20)\d\d(?= (?!BC|CE|AD)[A-Z])|\d{3,4}(?= ?(?:год|г\.|年|년)))(?: ?\p{Ll}+\.?|年|년)?[ ,，:–—-]+(.+)/u;

/** Alone, "1500 men sailed" is a count; among other such lines it starts with a year. */
const BARE_YEAR = /^((?:1\d|20)\d\d) (?!and |to |or |BC|CE|AD)(\p{L}.*)/u;

const FURTHER_EVENTS = /(?<=.{20}) ?; .*/;
const CLOSING_PREPOSITION = / (?:in|on)$/;
const DATE_LABEL = /^(?:date|when|year)$/i;
const NUMBER_LABEL = /\b(?:code|count|default|id|number|port|size|total|value)\b/i;

/** In "Open from 1851 - 1936", the dash joins a range, not an event and its date. */
const RANGE_START = /\b\d{4}$/;

type Entry = { date: string; event: string };

const YEAR_RANGE = /^\d{3,4}[-–]\d{1,4}(?![-–\d])/;
const SPACED_RANGE = /^(\d{3,4}) ([-–]) (\d{3,4})/;

/** A line of a timeline: "1066 - Battle of Hastings", "Magna Carta: 1215" or a dated table row. */
export const matchDatedEvent: FactPattern = (sentence, vocabulary) => {
  if (!/\d/.test(sentence.node.kind === 'tableRow' ? sentence.node.text : sentence.text)) return [];

  const entry = readEntry(sentence);
  const event = shortenDescription(
    removeOpeningMonth(entry?.event ?? '').replace(FURTHER_EVENTS, ''),
  );
  if (!entry || (countWords(event) < MIN_EVENT_WORD_COUNT && !event.includes('-'))) return [];

  const { node } = sentence;
  const [year] = listYears(entry.date);
  // Where the entries around it share the year, only the full date tells them apart.
  const isYearShared = [node.previous, node.next].every(
    (entry) => year && entry?.text.includes(year.text),
  );
  const date = createTerm(year && !isYearShared ? year.text : entry.date, vocabulary);
  const term: Term = date.kind === 'quantity' ? { ...date, kind: 'year' } : date;
  return [
    {
      ...askForDate(term, event),
      score: SCORE - getEventPenalty(event, { date: term, node }, vocabulary),
      relatedSpan: node.kind === 'tableRow' ? node.sentences[0] : undefined,
      quote: `${entry.date}: ${event}`,
    },
  ];
};

function readEntry({ node, index, text: line }: NoteSentence): Entry | null {
  const text = removeYearBrackets(line);
  if (node.kind === 'tableRow') {
    return index === 1 ? orderEntry(node.sentences[0]?.text ?? '', text) : null;
  }

  const parts = splitLabel(text.replace(SPACED_RANGE, '$1$2$3'));
  if (parts && DATE_LABEL.test(parts.label) && node.parent?.label) {
    return orderEntry(node.parent.label, parts.description);
  }
  const isInTimeline = [node.previous, node.next].some((entry) =>
    BARE_YEAR.test(entry?.text ?? ''),
  );
  const [, date, event] =
    LEADING_YEAR.exec(text) ?? (isInTimeline ? BARE_YEAR.exec(text) : null) ?? [];
  const labelledEntry = parts && orderEntry(parts.label, trimFinalPunctuation(parts.description));
  return labelledEntry ?? (date && event ? { date, event } : null);
}

function orderEntry(first: string, second: string): Entry | null {
  if (isDate(first)) return { date: first, event: second };
  const namesEvent =
    !isOrganizingLabel(first) && !NUMBER_LABEL.test(first) && !RANGE_START.test(first);
  return isDate(second) && namesEvent
    ? { date: second, event: first.replace(CLOSING_PREPOSITION, '') }
    : null;
}

export function askForDate(term: Term, event: string): Omit<FactMatch, 'score'> {
  const quotedEvent = quoteText(capitalizeText(event));
  return {
    term,
    clue: event,
    question: `${quotedEvent} – ${getInterrogative(term)}?`,
    frame: { before: `${quotedEvent} dates to `, after: '.', takesArticle: false },
    specificity: 'unique',
  };
}

function getInterrogative({ kind, text }: Term): string {
  if (kind === 'year') return 'in which year';
  return YEAR_RANGE.test(text) ? 'in which period' : 'when';
}
