import { findMainVerbIndex } from '@/features/generation/language/main-verb';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { isPastTense } from '@/features/generation/language/verb-forms';
import {
  findWordIndex,
  hasTag,
  isComma,
  isOneOf,
  type Word,
} from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';

const MAX_UNTRIMMED_LENGTH = 20;
const MIN_TRIMMED_PREDICATE_LENGTH = 6;
const AFTERTHOUGHT_OPENERS = createWordSet(`
  after although because but especially including often particularly so such thereby though usually where
  which while who with
`);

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
  if (/^[-–—]$/.test(word?.text ?? ''))
    return words.filter(({ text }) => text === word?.text).length === 1;
  if (startsSecondAction(words, index)) return true;
  if (!isComma(word) || !nextWord || words.some((entry) => entry.text === 'only')) return false;
  if (isOneOf(nextWord, AFTERTHOUGHT_OPENERS)) return true;

  const startsParticiple =
    nextWord.text.endsWith('ing') && hasTag(wordAfterNext, 'DET', 'PRON', 'ADP');
  return startsParticiple && words.findIndex(isComma) === index;
}

/** True at the "and" of "… and then sailed home", or at the comma before it. */
function startsSecondAction(words: readonly Word[], index: number): boolean {
  const conjunctionIndex = isComma(words[index]) ? index + 1 : index;
  if (!hasTag(words[conjunctionIndex], 'CCONJ') || hasTag(words[index - 1], 'VERB', 'ADJ'))
    return false;

  const verb = words.slice(conjunctionIndex + 1).find((word) => word.tag !== 'ADV');
  return verb?.tag === 'VERB' && isPastTense(verb);
}
