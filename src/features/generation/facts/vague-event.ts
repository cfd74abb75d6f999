import { isEventVerb } from '@/features/generation/facts/event-verbs';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import { DISQUALIFYING_PENALTY } from '@/features/generation/facts/self-contained';
import { isCommonWord } from '@/features/generation/language/lexicon';
import {
  countWords,
  isAcronym,
  isTitleCase,
  splitWords,
} from '@/features/generation/language/text';
import { findNearestHeading } from '@/features/generation/outline/build-outline';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import {
  CATEGORIES_BY_NAME_WORD,
  DATED_CATEGORIES,
  isRegnalName,
} from '@/features/generation/terms/name-lists';
import type { Term } from '@/features/generation/terms/term';
import { getHeadNoun } from '@/features/generation/terms/term-classes';
import { isAlwaysCapitalized, type Vocabulary } from '@/features/generation/terms/vocabulary';

/** "Local elections", or the title of a stretch of years, may fit other dates too. */
const BRIEF_EVENT_PENALTY = 2.5;
const MAX_TREND_WORD_COUNT = 6;
const NOT_AN_EVENT = [
  /\b(?:continues|deepens|grows|recovers|remains|struggles|worsens|would)\b/i, // a lasting state
  /\b(?:believed|feared|felt|hoped|wanted|wished)\b/, // an attitude
  /^an? \w+ (?:year|period)$/i,
  / (?:an?|and|by|from|into|of|the|with)$/, // cut off
  /^(?:AD \d|\d+ (?:AD|BCE?|CE)\b|present )/, // the end of a range
  /^(?:It|They|These|This) /, // refers to another line
];
const EVENT_NOUN_OPENING =
  /^(?:Assassination|Battle|Birth|Capture|Conquest|Death|Fall|Founding|Invasion|Siege) of [A-Z]/;
const SUBJECTLESS_OPENING = /^(?:\w+[^e]ed (?:after|an?|at|by|from|his|her|in|the|to)|lost|won) /i;

/** Returns how much a timeline's entry loses for not saying what happened, or to whom. */
export function getEventPenalty(
  event: string,
  { date, node }: { date: Term; node: OutlineNode },
  vocabulary: Vocabulary,
): number {
  if (NOT_AN_EVENT.some((pattern) => pattern.test(event))) return DISQUALIFYING_PENALTY;
  if (SUBJECTLESS_OPENING.test(event) && !isInBiography(node, vocabulary))
    return DISQUALIFYING_PENALTY;
  if (date.kind === 'year' && isRegnalName(event)) return DISQUALIFYING_PENALTY;

  const isSectionTitle = node.children.length > 0 && isTitleCase(event);
  const isTrend = date.text.endsWith('0s') && countWords(event) <= MAX_TREND_WORD_COUNT;
  const isBrief = countWords(event) === 2 && !isTitleCase(event);
  const isGeneric =
    isBrief && splitWords(event).every((word) => isCommonWord(word) && !isEventVerb(word));
  if ((isSectionTitle || isTrend || isGeneric) && !containsName(event, vocabulary))
    return DISQUALIFYING_PENALTY;
  return isSectionTitle || isBrief ? BRIEF_EVENT_PENALTY : 0;
}

export function containsName(event: string, vocabulary: Vocabulary): boolean {
  return splitWords(event).some((word) => isAcronym(word) || isAlwaysCapitalized(vocabulary, word));
}

/** The question's topic then shows whose life it is. */
function isInBiography(node: OutlineNode, vocabulary: Vocabulary): boolean {
  return readLabelTerm(findNearestHeading(node)?.label, vocabulary)?.kind === 'person';
}

/** A verb at the start has no subject, and one after "to" only gives a purpose. */
export function hasEventVerb(event: string): boolean {
  return splitWords(event).some(
    (word, index, words) => index > 0 && words[index - 1] !== 'to' && isEventVerb(word),
  );
}

/** True for "Boston Massacre" and "Death of Nelson at sea". */
export function isNamedEvent(event: string): boolean {
  const category = CATEGORIES_BY_NAME_WORD.get(getHeadNoun(event).toLowerCase()) ?? '';
  return EVENT_NOUN_OPENING.test(event) || (isTitleCase(event) && DATED_CATEGORIES.has(category));
}
