import { findMainVerbIndex } from '@/features/generation/language/main-verb';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { isGerund, isPastTense } from '@/features/generation/language/verb-forms';
import {
  findWordIndex,
  hasTag,
  isComma,
  isNoun,
  isOneOf,
  matchPhrase,
  type Word,
} from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';

const MAX_UNTRIMMED_LENGTH = 20;
const MAX_CLAUSE_LENGTH = 30;
const MIN_DETAILED_PREDICATE_LENGTH = 12;
const MIN_TRIMMED_PREDICATE_LENGTH = 6;
const AFTERTHOUGHT_OPENERS = createWordSet(`
  after because especially including often particularly so such thereby usually where
  which while who with
`);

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
  ': in other words',
  ', in other words',
  '— in other words',
];

/** Drops an opening "Unlike a raft," and a closing ", although …". The rest holds without them. */
export function removeConcessions(words: readonly Word[]): readonly Word[] {
  const commaIndex =
    matchPhrase(words, 0, CONCESSION_OPENERS) === null ? -1 : words.findIndex(isComma);
  // A pronoun needs its antecedent, and another comma may continue a list.
  const rest = words.slice(commaIndex + 1);
  const canDropOpening =
    commaIndex > 0 &&
    !rest.some((word) => /^(?:it|they)$/.test(word.text)) &&
    findMainVerbIndex(rest) !== null;
  const mainWords = canDropOpening ? rest : words;

  const end = mainWords.findIndex(
    (word, index) =>
      word.tag === 'PUNCT' && matchPhrase(mainWords, index, CLOSING_COMMENTS) !== null,
  );
  const followsVerb =
    end > 0 && mainWords.slice(0, end).some((word) => hasTag(word, 'VERB', 'AUX'));
  return followsVerb ? mainWords.slice(0, end) : mainWords;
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

  const afterthoughtIndex = findWordIndex(predicate, MIN_TRIMMED_PREDICATE_LENGTH, (_, index) =>
    startsAfterthought(predicate, index),
  );
  const maxLength = MAX_CLAUSE_LENGTH - precedingWordCount;
  const end =
    afterthoughtIndex > maxLength ? findLastDetailIndex(predicate, maxLength) : afterthoughtIndex;
  // After "that", the rest may hold the verb that completes the claim.
  const keptWords = predicate.slice(0, end);
  const claimIndex = keptWords.findLastIndex((word) => word.text === 'that');
  const isClaimComplete = keptWords
    .slice(claimIndex + 1)
    .some((word) => hasTag(word, 'VERB', 'AUX'));
  return claimIndex < 0 || isClaimComplete ? keptWords : [...predicate];
}

/** Returns where the last detail within `maxLength` starts: "… or …", "… leading to …". */
function findLastDetailIndex(predicate: readonly Word[], maxLength: number): number {
  const index = predicate.slice(0, Math.max(0, maxLength)).findLastIndex((word, index) => {
    const startsDetail =
      word.text === 'because' ||
      (word.tag === 'CCONJ' && hasTag(predicate[index + 1], 'DET', 'PUNCT', 'ADV')) ||
      (word.tag === 'VERB' && isGerund(word));
    return startsDetail && isNoun(predicate[index - 1]);
  });
  const isOpen = predicate
    .slice(0, index)
    .some(({ text }) => /^(?:both|between|either|not|if)$/.test(text));
  return index >= MIN_DETAILED_PREDICATE_LENGTH && !isOpen ? index : predicate.length;
}

function startsAfterthought(words: readonly Word[], index: number): boolean {
  const [word, nextWord, wordAfterNext] = words.slice(index, index + 3);
  if (/^[-–—]$/.test(word?.text ?? ''))
    return words.filter(({ text }) => text === word?.text).length === 1;
  if (startsSecondAction(words, index)) return true;
  if (!isComma(word) || !nextWord || words.some((entry) => entry.text === 'only')) return false;
  // In "not a hull, but a raft", the second half is the point.
  if (nextWord.text === 'but') return !words.slice(0, index).some(({ text }) => text === 'not');
  if (isOneOf(nextWord, AFTERTHOUGHT_OPENERS)) return true;

  const startsParticiple =
    nextWord.text.endsWith('ing') && hasTag(wordAfterNext, 'DET', 'PRON', 'ADP', 'ADV');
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
