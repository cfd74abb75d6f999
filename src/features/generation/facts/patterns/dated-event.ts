import { compact } from 'es-toolkit';

import { shortenDescription } from '@/features/generation/facts/clean-text';
import { askForAgent } from '@/features/generation/facts/event-agent';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { readTimelineEntry } from '@/features/generation/facts/timeline-entry';
import { getEventPenalty } from '@/features/generation/facts/vague-event';
import { capitalizeText, countWords, quoteText } from '@/features/generation/language/text';
import { createTerm } from '@/features/generation/terms/create-term';
import {
  listYears,
  listYearSpellings,
  removeOpeningMonth,
} from '@/features/generation/terms/dates';
import type { Term } from '@/features/generation/terms/term';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

const SCORE = 8;
const MIN_EVENT_WORD_COUNT = 2;
const APPROXIMATION = /(?:^| )(?:ca?\.|circa) ?(?!\d+[05]0 BC)\d/;
const FURTHER_EVENTS = /(?<=.{20}) ?; .*/;
const SPACED_RANGE_DASH = /(?<=\d) ?([-–]) ?(?=\d)/;
const YEAR_RANGE = /^(?:AD )?\d{1,4}[-–]\d{1,4}(?![-–\d])/;

/** A line of a timeline: "1066 - Battle of Hastings", "Magna Carta: 1215" or a dated table row. */
export const matchDatedEvent: FactPattern = (sentence, vocabulary) => {
  if (!/\d/.test(sentence.node.kind === 'tableRow' ? sentence.node.text : sentence.text)) return [];

  const entry = readTimelineEntry(sentence);
  const event = shortenDescription(
    removeOpeningMonth(entry?.event ?? '').replace(FURTHER_EVENTS, ''),
  );
  if (!entry || (countWords(event) < MIN_EVENT_WORD_COUNT && !event.includes('-'))) return [];

  const { node } = sentence;
  const dateText = entry.date.replace(SPACED_RANGE_DASH, '$1');
  const [year] = listYears(dateText);
  // Where the entries around it share the year, only the full date tells them apart.
  const isYearShared = [node.previous, node.next].every(
    (entry) => year && entry?.text.includes(year.text),
  );
  const date = createTerm(year && !isYearShared ? year.text : dateText, vocabulary);
  const term: Term = date.kind === 'quantity' ? { ...date, kind: 'year' } : date;
  const source = {
    score: SCORE - getEventPenalty(event, { date: term, node }, vocabulary),
    relatedSpan: node.kind === 'tableRow' ? node.sentences[0] : undefined,
    quote: `${entry.date}: ${event}`,
    // Options a few years from an approximate year would not be wrong.
    ...(APPROXIMATION.test(node.text) && { types: ['short'] as const }),
  };
  return askAboutEvent(term, event, vocabulary).map((match) => ({ ...match, ...source }));
};

/** Asks for the date and, where the event opens with a name, for the person. */
export function askAboutEvent(
  date: Term,
  event: string,
  vocabulary: Vocabulary,
): Omit<FactMatch, 'score'>[] {
  return compact([askForDate(date, event), askForAgent(date, event, vocabulary)]);
}

function askForDate(term: Term, event: string): Omit<FactMatch, 'score'> {
  const quotedEvent = quoteText(capitalizeText(event));
  return {
    term: { ...term, aliases: listYearSpellings(term.text) },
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
