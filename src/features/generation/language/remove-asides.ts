import { findMainVerbIndex } from '@/features/generation/language/main-verb';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { isTitleCase } from '@/features/generation/language/text';
import {
  findWordIndex,
  hasTag,
  isComma,
  isOneOf,
  joinWords,
  matchPhrase,
  type Word,
} from '@/features/generation/language/word';
import { createWordSet, ORDINALS } from '@/features/generation/language/word-lists';

const CONCESSION_OPENERS = [
  'although',
  'though',
  'even though',
  'despite',
  'like',
  'unlike',
  'as with',
  'in addition to',
  'in contrast to',
  'rather than',
];
const CLOSING_COMMENTS = [
  ', although',
  ', though',
  ', even though',
  ', as shown',
  ', see',
  ': in other words',
  ', in other words',
  '— in other words',
];
const TRANSITION =
  /^(?:to \w+ th(?:is|ese|at)|(?:as a result of|because of|in response to|after|following|during) th(?:is|ese)|at the same time|(?:\w+ ){1,3}later)\b[^\d]*$/i;
const MAX_TRANSITION_LENGTH = 7;
const PRONOUNS = createWordSet('it they');
const PLACEHOLDER_OPENERS = createWordSet('another one this');
const ASIDE_MARKS = createWordSet(', —');

/** Drops an opening "Unlike a raft," and a closing ", although …". The rest holds without them. */
export function removeConcessions(words: readonly Word[]): readonly Word[] {
  return removeClosingComment(removeOpeningAside(words));
}

/** Drops the aside between subject and verb in "Bile, which the liver makes, digests fat". */
export function removeInterruption(words: readonly Word[], subjectStart: number): readonly Word[] {
  const openIndex = findWordIndex(words, subjectStart, (word) => ASIDE_MARKS.has(word.text));
  const closeIndex = findWordIndex(
    words,
    openIndex + 1,
    ({ text }) => text === words[openIndex]?.text,
  );
  if (closeIndex >= words.length) return words;

  const subject = words.slice(subjectStart, openIndex);
  const name = readNamingAside(subject, words.slice(openIndex + 1, closeIndex));
  if (name) return [...words.slice(0, subjectStart), ...name, ...words.slice(closeIndex + 1)];
  if (!isNounPhrase(subject)) return words;

  // American style puts the aside's last comma inside its closing quote.
  const predicateStart = closeIndex + (words[closeIndex + 1]?.text === '”' ? 2 : 1);
  const predicate = words
    .slice(predicateStart)
    .map((word, index) => (index === 0 ? { ...word, hasLeadingSpace: true } : word));
  const remainingWords = [...words.slice(0, openIndex), ...predicate];
  const resumesAtVerb = findMainVerbIndex(remainingWords.slice(subjectStart)) === subject.length;
  return resumesAtVerb ? remainingWords : words;
}

/** Drops the aside of "a pipe that lets water—rain or spray—run off the deck". */
export function removeDashedAside(words: readonly Word[]): readonly Word[] {
  const openIndex = findWordIndex(words, 0, ({ text }) => text === '—');
  const closeIndex = findWordIndex(words, openIndex + 1, ({ text }) => text === '—');
  const [nextWord, ...rest] = words.slice(closeIndex + 1);
  if (!nextWord || rest.length === 0) return words;
  return [...words.slice(0, openIndex), { ...nextWord, hasLeadingSpace: true }, ...rest];
}

function removeOpeningAside(words: readonly Word[]): readonly Word[] {
  const hasAside =
    matchPhrase(words, 0, CONCESSION_OPENERS) !== null ||
    opensWithTransition(words) ||
    opensWithApposition(words);
  if (!hasAside) return words;

  const rest = words.slice(findWordIndex(words, 0, isComma) + 1);
  const needsAntecedent = rest.some((word) => PRONOUNS.has(word.text));
  // Where no verb follows it, the first comma continues a list.
  return needsAntecedent || findMainVerbIndex(rest) === null ? words : rest;
}

function removeClosingComment(words: readonly Word[]): readonly Word[] {
  const end = words.findIndex(
    (word, index) => word.tag === 'PUNCT' && matchPhrase(words, index, CLOSING_COMMENTS) !== null,
  );
  const followsVerb = end > 0 && words.slice(0, end).some((word) => hasTag(word, 'VERB', 'AUX'));
  return followsVerb ? words.slice(0, end) : words;
}

/** True for "To prevent this," and "Two years later,", which only link a sentence to the last. */
function opensWithTransition(words: readonly Word[]): boolean {
  const commaIndex = words.slice(0, MAX_TRANSITION_LENGTH + 1).findIndex(isComma);
  return commaIndex > 0 && TRANSITION.test(joinWords(words.slice(0, commaIndex)));
}

/** True for "Another useful knot, the bowline makes a loop". */
function opensWithApposition(words: readonly Word[]): boolean {
  if (words[0]?.lowercase !== 'another') return false;

  const commaIndex = findWordIndex(words, 0, isComma);
  const rest = words.slice(commaIndex + 1);
  return (
    isNounPhrase(words.slice(1, commaIndex)) &&
    isNounPhrase(rest.slice(0, findMainVerbIndex(rest) ?? 0))
  );
}

/** In "Another ship, the Golden Hind, …" and "The ship, called the Golden Hind, …" the name is the subject. */
function readNamingAside(subject: readonly Word[], aside: readonly Word[]): Word[] | null {
  const isPlaceholder =
    isOneOf(subject[0], PLACEHOLDER_OPENERS) ||
    (subject[0]?.lowercase === 'a' && isOneOf(subject[1], ORDINALS));
  const start = isPlaceholder ? 0 : matchPhrase(aside, 0, ['called', 'known as']);
  if (start === null || findMainVerbIndex(subject) !== null) return null;
  const name = aside.slice(start);
  return isNounPhrase(name) && (isPlaceholder || isTitleCase(joinWords(name))) ? name : null;
}
