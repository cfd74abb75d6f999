import { shortenDescription } from '@/features/generation/facts/clean-text';
import { isEventVerb } from '@/features/generation/facts/event-verbs';
import type { FactPattern } from '@/features/generation/facts/fact';
import { askForDate, containsName } from '@/features/generation/facts/patterns/dated-event';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { isTitleCase, splitWords } from '@/features/generation/language/text';
import { MONTHS } from '@/features/generation/language/word-lists';
import type { OutlineNode } from '@/features/generation/outline/build-outline';
import { createYearTerm } from '@/features/generation/terms/create-term';
import { CATEGORIES_BY_NAME_WORD, DATED_CATEGORIES } from '@/features/generation/terms/name-lists';
import { getHeadNoun } from '@/features/generation/terms/term-classes';

const SCORE = 7.5;
const YEAR_TITLE = /^((?:1\d|20)\d\d)(?::?$|: | [-–—] (?!\d))/;
const MONTH_OPENING = /^([A-Z][a-z]+)\.?(?: \d{1,2}\w{0,2})?(?:[:,]| [-–])? /;
const ASIDE = / \([^()]*\)/g;
const COMMENT = /[;:] |, \w+ing /;
const LATER_OR_EARLIER =
  /\d{4}|\b(?:already|earlier|eventually|had|later|next|since|until|would)\b/;

/** A bullet below a year in a timeline: "1805", then "Nelson defeats the French fleet". */
export const matchEventUnderYear: FactPattern = ({ node, index, text, words }, vocabulary) => {
  const { parent } = node;
  if (!isEventLine(node) || index > 0 || parent?.pageIndex !== node.pageIndex) return [];
  const year = YEAR_TITLE.exec(parent.text)?.[1];
  if (!year || LATER_OR_EARLIER.test(text)) return [];

  const event = shortenDescription(removeMonth(text).replace(ASIDE, '')).split(COMMENT, 1)[0] ?? '';
  const isEvent = hasEventVerb(event) || isNamedEvent(event);
  if (!isEvent || !containsName(event, vocabulary)) return [];
  return [
    {
      ...askForDate(createYearTerm(year, vocabulary), event),
      score: SCORE - getContextPenalty(words),
      relatedSpan: parent.sentences[0],
      quote: `${year}: ${text}`,
    },
  ];
};

function removeMonth(text: string): string {
  const [opening = '', word = ''] = MONTH_OPENING.exec(text) ?? [];
  return MONTHS.has(word.toLowerCase()) ? text.slice(opening.length) : text;
}

/** A verb at the start has no subject, and one after "to" only gives a purpose. */
function hasEventVerb(event: string): boolean {
  return splitWords(event).some(
    (word, index, words) => index > 0 && words[index - 1] !== 'to' && isEventVerb(word),
  );
}

function isEventLine({ kind, sentences }: OutlineNode): boolean {
  return kind === 'listItem' || (kind === 'paragraph' && sentences.length === 1);
}

/** True for "Battle of Trafalgar". */
function isNamedEvent(event: string): boolean {
  return (
    isTitleCase(event) &&
    DATED_CATEGORIES.has(CATEGORIES_BY_NAME_WORD.get(getHeadNoun(event).toLowerCase()) ?? '')
  );
}
