import { lowerFirst } from 'es-toolkit';

import { shortenDescription } from '@/features/generation/facts/clean-text';
import type { FactPattern } from '@/features/generation/facts/fact';
import { askAboutEvent } from '@/features/generation/facts/patterns/dated-event';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { containsName, hasEventVerb, isNamedEvent } from '@/features/generation/facts/vague-event';
import { findVerbLemma } from '@/features/generation/language/lexicon';
import { tagWords } from '@/features/generation/language/tag-words';
import { countWords } from '@/features/generation/language/text';
import { hasTag } from '@/features/generation/language/word';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import { createYearTerm } from '@/features/generation/terms/create-term';
import {
  isDate,
  listYears,
  removeOpeningMonth,
  removeYearBrackets,
  splitOpeningDate,
} from '@/features/generation/terms/dates';

const SCORE = 7.5;
const YEAR_TITLE =
  /^(?:c\. ?)?((?:1\d|20)\d\d|\d{1,4} (?:BCE?|CE|AD)|AD \d{1,4})(?::?$|: | [-–—] (?!\d)| \(\D+\)$)/;
const ASIDE = / \([^()]*\)/g;
const COMMENT = / ?[;:—] |, (?:\w+ing|which) /;
const LATER_OR_EARLIER =
  /\d{4}|\b(?:already|earlier|eventually|had|later|next|since|until|would)\b/;
const NAME = /^(?:(?:[A-Z][^\s,:]*|d[aei]|v[ao]n)(?: |$)){1,4}$/;
const INFLECTED_OPENING = /^([A-Z][a-z]+(?:s|ed)) (?!(?:and|are|by|in|of|were) )/;
const MIN_ENTRY_WORD_COUNT = 3;

/** A line below a year in a timeline: "1805", then "Nelson defeats the French fleet". */
export const matchEventUnderYear: FactPattern = (
  { node, index, text, words, reference },
  vocabulary,
) => {
  if (index > 0 || reference) return [];
  const agent = findAgentLine(node);
  const title = (agent ?? node).dateLine ?? (isEventLine(node) ? node.parent : null);
  const year = title?.pageIndex === node.pageIndex ? readYear(title) : undefined;
  if (!title || !year || LATER_OR_EARLIER.test(text) || followsOtherYear(node, year)) return [];

  const line = agent ? `${agent.text} ${lowerFirst(text)}` : text;
  const undatedLine = removeOpeningMonth(line);
  const event = shortenDescription(undatedLine.replace(ASIDE, '')).split(COMMENT, 1)[0] ?? '';
  // A line with a date of its own needs no verb to show that it is an event.
  const hasOwnDate = undatedLine !== line || (title === node.dateLine && !NAME.test(event));
  const isEvent =
    agent ||
    isNamedEvent(event) ||
    ((hasEventVerb(event) || (hasOwnDate && countWords(event) >= MIN_ENTRY_WORD_COUNT)) &&
      containsName(event, vocabulary));
  if (!isEvent) return [];

  const source = {
    score: SCORE - getContextPenalty(words),
    relatedSpan: title.sentences[0],
    quote: `${year}: ${line}`,
  };
  return askAboutEvent(createYearTerm(year, vocabulary), event, vocabulary).map((match) => ({
    ...match,
    ...source,
  }));
};

/** A full date above a list is more often that of the lesson. */
function readYear(title: OutlineNode): string | undefined {
  const year = YEAR_TITLE.exec(removeYearBrackets(title.text))?.[1];
  const isEntryDate =
    title.next?.dateLine === title && isDate(title.text) && !/\b20\d\d/.test(title.text);
  return year ?? (isEntryDate ? listYears(title.text)[0]?.text : undefined);
}

/** A line after "1803: War resumes" may belong to that year and not to the title's. */
function followsOtherYear({ previous, parent }: OutlineNode, year: string): boolean {
  const opening = previous?.parent === parent ? splitOpeningDate(previous.text) : null;
  return opening !== null && !opening.date.includes(year);
}

/** Returns the name between a date and a line without a subject: "1888", "Nansen", "Crosses Greenland". */
function findAgentLine({ previous, text }: OutlineNode): OutlineNode | null {
  if (!previous?.dateLine || !NAME.test(previous.text) || isNamedEvent(previous.text)) return null;
  const verb = INFLECTED_OPENING.exec(text)?.[1];
  return verb && findVerbLemma(verb) && !hasOwnSubject(text) ? previous : null;
}

/** In "Troops cross the river", the first word only looks like a verb. */
function hasOwnSubject(text: string): boolean {
  return hasTag(tagWords(text)[1], 'VERB', 'AUX');
}

function isEventLine({ kind, sentences }: OutlineNode): boolean {
  return kind === 'listItem' || (kind === 'paragraph' && sentences.length === 1);
}
