import { findMainVerbIndex } from '@/features/generation/language/main-verb';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { isCapitalized } from '@/features/generation/language/text';
import { isPastTense } from '@/features/generation/language/verb-forms';
import {
  findWordIndex,
  hasTag,
  isComma,
  isOneOf,
  type Word,
} from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';
import { isPersonNoun } from '@/features/generation/terms/name-lists';

const MAX_UNTRIMMED_LENGTH = 22;
const MIN_TRIMMED_PREDICATE_LENGTH = 6;
const AFTERTHOUGHT_OPENERS = createWordSet(`
  after although because but especially including often particularly so such thereby though where
  which while who with
`);

/** Drops "the Polish chemist" before "Marie Curie", so that the subject is the name alone. */
export function removeOccupation(words: readonly Word[], subjectStart: number): readonly Word[] {
  const phraseEnd = findWordIndex(
    words,
    subjectStart,
    (word) => !hasTag(word, 'DET', 'ADJ', 'NOUN', 'PROPN', 'CCONJ'),
  );
  const occupationIndex = words
    .slice(0, phraseEnd)
    .findLastIndex((word) => !isCapitalized(word.text));
  const isFullName = occupationIndex >= subjectStart && phraseEnd - occupationIndex > 2;
  if (!isFullName || !isPersonNoun(words[occupationIndex]?.text ?? '')) return words;
  return [...words.slice(0, subjectStart), ...words.slice(occupationIndex + 1)];
}

/** Drops the aside between subject and verb in "Bile, which the liver makes, digests fat". */
export function removeInterruption(words: readonly Word[], subjectStart: number): readonly Word[] {
  const openIndex = findWordIndex(words, subjectStart, (word) => ',—'.includes(word.text));
  const closeIndex = findWordIndex(
    words,
    openIndex + 1,
    ({ text }) => text === words[openIndex]?.text,
  );
  if (closeIndex >= words.length) return words;

  const subject = words.slice(subjectStart, openIndex);
  if (!isNounPhrase(subject)) return words;

  const predicate = words
    .slice(closeIndex + 1)
    .map((word, index) => (index === 0 ? { ...word, hasLeadingSpace: true } : word));
  const remainingWords = [...words.slice(0, openIndex), ...predicate];
  const resumesAtVerb = findMainVerbIndex(remainingWords.slice(subjectStart)) === subject.length;
  return resumesAtVerb ? remainingWords : words;
}

/** Cuts a long clause before an afterthought such as ", which …" or ", making it …". */
export function trimTrailingClause(predicate: readonly Word[], precedingWordCount: number): Word[] {
  if (precedingWordCount + predicate.length <= MAX_UNTRIMMED_LENGTH) return [...predicate];

  const end = findWordIndex(predicate, MIN_TRIMMED_PREDICATE_LENGTH, (_, index) =>
    startsAfterthought(predicate, index),
  );
  // After "that", the rest may hold the verb that completes the claim.
  const keptWords = predicate.slice(0, end);
  const claimIndex = keptWords.findLastIndex((word) => word.text === 'that');
  const isClaimComplete = keptWords
    .slice(claimIndex + 1)
    .some((word) => hasTag(word, 'VERB', 'AUX'));
  return claimIndex < 0 || isClaimComplete ? keptWords : [...predicate];
}

function startsAfterthought(words: readonly Word[], index: number): boolean {
  const [word, nextWord, wordAfterNext] = words.slice(index, index + 3);
  if (word?.text === 'but') return nextWord?.text === 'then';
  if (!isComma(word) || !nextWord || words.some((entry) => entry.text === 'only')) return false;
  if (isOneOf(nextWord, AFTERTHOUGHT_OPENERS)) return true;

  const isFirstComma = words.findIndex(isComma) === index;
  const startsSecondAction =
    nextWord.text === 'and' && wordAfterNext !== undefined && isPastTense(wordAfterNext);
  const startsParticiple =
    nextWord.text.endsWith('ing') && hasTag(wordAfterNext, 'DET', 'PRON', 'ADP');
  return isFirstComma && (startsSecondAction || startsParticiple);
}
