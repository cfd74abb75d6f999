import { shortenDescription } from '@/features/generation/facts/clean-text';
import { isEventVerb } from '@/features/generation/facts/event-verbs';
import type { FactPattern } from '@/features/generation/facts/fact';
import { askForDate } from '@/features/generation/facts/patterns/dated-event';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { containsName } from '@/features/generation/facts/vague-event';
import { isTitleCase, splitWords } from '@/features/generation/language/text';
import type { OutlineNode } from '@/features/generation/outline/build-outline';
import { createYearTerm } from '@/features/generation/terms/create-term';
import { removeOpeningMonth, removeYearBrackets } from '@/features/generation/terms/dates';
import { CATEGORIES_BY_NAME_WORD, DATED_CATEGORIES } from '@/features/generation/terms/name-lists';
import { getHeadNoun } from '@/features/generation/terms/term-classes';

const SCORE = 7.5;
const YEAR_TITLE = /^((?:1\d|20)\d\d|\d{1,4} (?:BCE?|CE|AD))(?::?$|: | [-–—] (?!\d))/;
const EVENT_NOUN_OPENING =
  /^(?:Assassination|Battle|Birth|Capture|Conquest|Death|Fall|Founding|Invasion|Siege) of [A-Z]/;
const ASIDE = / \([^()]*\)/g;
const COMMENT = / ?[;:—] |, \w+ing /;
const LATER_OR_EARLIER =
  /\d{4}|\b(?:already|earlier|eventually|had|later|next|since|until|would)\b/;

/** A bullet below a year in a timeline: "1805", then "Nelson defeats the French fleet". */
export const matchEventUnderYear: FactPattern = ({ node, index, text, words }, vocabulary) => {
  const { parent } = node;
  if (!isEventLine(node) || index > 0 || parent?.pageIndex !== node.pageIndex) return [];
  const year = YEAR_TITLE.exec(removeYearBrackets(parent.text))?.[1];
  if (!year || LATER_OR_EARLIER.test(text)) return [];

  const event =
    shortenDescription(removeOpeningMonth(text).replace(ASIDE, '')).split(COMMENT, 1)[0] ?? '';
  const isEvent = isNamedEvent(event) || (hasEventVerb(event) && containsName(event, vocabulary));
  if (!isEvent) return [];
  return [
    {
      ...askForDate(createYearTerm(year, vocabulary), event),
      score: SCORE - getContextPenalty(words),
      relatedSpan: parent.sentences[0],
      quote: `${year}: ${text}`,
    },
  ];
};

/** A verb at the start has no subject, and one after "to" only gives a purpose. */
function hasEventVerb(event: string): boolean {
  return splitWords(event).some(
    (word, index, words) => index > 0 && words[index - 1] !== 'to' && isEventVerb(word),
  );
}

function isEventLine({ kind, sentences }: OutlineNode): boolean {
  return kind === 'listItem' || (kind === 'paragraph' && sentences.length === 1);
}

/** True for "Boston Massacre" and "Death of Nelson at sea". */
function isNamedEvent(event: string): boolean {
  const category = CATEGORIES_BY_NAME_WORD.get(getHeadNoun(event).toLowerCase()) ?? '';
  return EVENT_NOUN_OPENING.test(event) || (isTitleCase(event) && DATED_CATEGORIES.has(category));
}
