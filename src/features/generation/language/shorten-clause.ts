import { readNounPhrase } from '@/features/generation/language/noun-phrase';
import { isTitleCase } from '@/features/generation/language/text';
import { canBeVerb, isGerund, isPastTense } from '@/features/generation/language/verb-forms';
import {
  findWordIndex,
  hasTag,
  isComma,
  isNoun,
  isOneOf,
  joinWords,
  matchPhrase,
  type Word,
} from '@/features/generation/language/word';
import { createWordSet, RELATIVE_WORDS } from '@/features/generation/language/word-lists';

const MAX_UNTRIMMED_LENGTH = 20;
const MAX_CLAUSE_LENGTH = 30;
const MIN_DETAILED_PREDICATE_LENGTH = 12;
const MIN_TRIMMED_PREDICATE_LENGTH = 6;
/** The shortest object that is enough alone: "the Golden Hind". */
const MIN_NAMED_OBJECT_LENGTH = 3;
const AFTERTHOUGHT_OPENERS = createWordSet(`
  after because especially including often particularly so such thereby usually where whether
  which while who with
`);

const AFTERTHOUGHT_PHRASES = [
  'as well as',
  'for example',
  'in order to',
  'rather than',
  'regardless of',
];
const DASHES = createWordSet('- – —');
/** A clause with one of these needs its second half. */
const UNFINISHED_MARKERS = createWordSet('between both either if not');

/** Cuts a long clause before an afterthought such as ", which …" or ", making it …". */
export function trimTrailingClause(predicate: readonly Word[], precedingWordCount: number): Word[] {
  if (precedingWordCount + predicate.length <= MAX_UNTRIMMED_LENGTH) return [...predicate];

  const afterthoughtIndex = findWordIndex(predicate, getMinLength(predicate), (_, index) =>
    startsAfterthought(predicate, index),
  );
  const maxLength = MAX_CLAUSE_LENGTH - precedingWordCount;
  const end =
    afterthoughtIndex > maxLength ? findLastDetailIndex(predicate, maxLength) : afterthoughtIndex;
  // After "that", the rest may hold the verb that completes the claim.
  const keptWords = predicate.slice(0, end);
  const claimIndex = keptWords.findLastIndex((word) => word.text === 'that');
  const isClaimComplete =
    !hasTag(keptWords[claimIndex + 1], 'SCONJ') &&
    keptWords
      .slice(claimIndex + 1)
      .some((word, index) => (index === 0 ? canBeVerb(word) : hasTag(word, 'VERB', 'AUX')));
  return claimIndex < 0 || isClaimComplete ? keptWords : [...predicate];
}

function getMinLength(predicate: readonly Word[]): number {
  const object = predicate.slice(0, readNounPhrase(predicate, 0)?.end ?? 0);
  const isNamed = object.length >= MIN_NAMED_OBJECT_LENGTH && isTitleCase(joinWords(object));
  return Math.min(isNamed ? object.length : Infinity, MIN_TRIMMED_PREDICATE_LENGTH);
}

/** Returns where the last detail within `maxLength` starts: "… or …", "… leading to …". */
function findLastDetailIndex(predicate: readonly Word[], maxLength: number): number {
  const detailIndex = predicate.slice(0, Math.max(0, maxLength)).findLastIndex((word, index) => {
    const startsDetail =
      word.text === 'because' ||
      (word.tag === 'CCONJ' && hasTag(predicate[index + 1], 'DET', 'PUNCT', 'ADV')) ||
      (word.tag === 'VERB' && isGerund(word));
    return startsDetail && isNoun(predicate[index - 1]);
  });
  const isUnfinished = predicate
    .slice(0, detailIndex)
    .some(({ text }) => UNFINISHED_MARKERS.has(text));
  return detailIndex >= MIN_DETAILED_PREDICATE_LENGTH && !isUnfinished
    ? detailIndex
    : predicate.length;
}

function startsAfterthought(words: readonly Word[], index: number): boolean {
  const [word, nextWord, wordAfterNext] = words.slice(index, index + 3);
  if (isOneOf(word, DASHES)) return words.filter(({ text }) => text === word?.text).length === 1;
  if (startsSecondAction(words, index)) return true;
  if (!isComma(word) || !nextWord || words.some((entry) => entry.text === 'only')) return false;
  // In "not a hull, but a raft" and "a hull, but whose …", the second half is the point.
  if (nextWord.text === 'but')
    return (
      !isOneOf(wordAfterNext, RELATIVE_WORDS) &&
      !words.slice(0, index).some(({ text }) => text === 'not')
    );
  if (nextWord.text === 'such' && resumesAfterAside(words.slice(index + 1))) return false;
  if (
    isOneOf(nextWord, AFTERTHOUGHT_OPENERS) ||
    matchPhrase(words, index + 1, AFTERTHOUGHT_PHRASES) !== null
  )
    return true;

  const startsParticiple =
    nextWord.text.endsWith('ing') && hasTag(wordAfterNext, 'DET', 'PRON', 'ADP', 'ADV');
  return startsParticiple && words.findIndex(isComma) === index;
}

/** True for "such as a gale, to pass", whose last words complete the clause before the aside. */
function resumesAfterAside(aside: readonly Word[]): boolean {
  const words = aside.filter((word) => word.tag !== 'ADV');
  return words.some(
    (word, index) =>
      isComma(words[index - 1]) && hasTag(word, 'VERB', 'AUX', 'PART') && !isGerund(word),
  );
}

/** True at the "and" of "… and then sailed home", or at the comma before it. */
function startsSecondAction(words: readonly Word[], index: number): boolean {
  const conjunctionIndex = isComma(words[index]) ? index + 1 : index;
  if (!hasTag(words[conjunctionIndex], 'CCONJ') || hasTag(words[index - 1], 'VERB', 'ADJ', 'PUNCT'))
    return false;

  // In "marked by fog and reduced visibility", the past form is an adjective.
  const precedesBareNoun = hasTag(words[index + 2], 'ADJ', 'NOUN');
  if (precedesBareNoun && words.slice(0, index).some(({ text }) => text === 'by')) return false;

  const verb = words.slice(conjunctionIndex + 1).find((word) => word.tag !== 'ADV');
  return verb?.tag === 'VERB' && isPastTense(verb);
}
