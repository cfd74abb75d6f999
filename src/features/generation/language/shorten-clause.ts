import { canBeVerb, isGerund, isPastTense } from '@/features/generation/language/verb-forms';
import {
  findWordIndex,
  hasTag,
  isComma,
  isNoun,
  isOneOf,
  type Word,
} from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';

const MAX_UNTRIMMED_LENGTH = 20;
const MAX_CLAUSE_LENGTH = 30;
const MIN_DETAILED_PREDICATE_LENGTH = 12;
const MIN_TRIMMED_PREDICATE_LENGTH = 6;
const AFTERTHOUGHT_OPENERS = createWordSet(`
  after because especially including often particularly so such thereby usually where whether
  which while who with
`);

const DASHES = createWordSet('- – —');
/** A clause with one of these needs its second half. */
const UNFINISHED_MARKERS = createWordSet('between both either if not');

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
  const isClaimComplete =
    !hasTag(keptWords[claimIndex + 1], 'SCONJ') &&
    keptWords
      .slice(claimIndex + 1)
      .some((word, index) => (index === 0 ? canBeVerb(word) : hasTag(word, 'VERB', 'AUX')));
  return claimIndex < 0 || isClaimComplete ? keptWords : [...predicate];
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
