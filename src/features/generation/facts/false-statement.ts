import { isHedgedOrNegated } from '@/features/generation/language/negation';
import { quoteText } from '@/features/generation/language/text';
import { isGerund } from '@/features/generation/language/verb-forms';
import {
  findWordIndex,
  isComma,
  isOneOf,
  matchPhrase,
  type Word,
} from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';

/** A statement that the notes contradict, and what the learner is told was changed to make it. */
export type FalseStatement = { text: string; change: string };

/** With one of these, the reversed statement could still be true. */
const QUALIFYING_WORDS = createWordSet('as because but either only or since so until whether');
const CLAIM_ENDINGS = [
  ';',
  'because',
  ', because',
  ', since',
  ', so',
  ', which',
  ', and the',
  ', while',
  ', whereas',
  'while',
  'whereas',
  'and are',
  'and is',
  'and have',
  'and has',
];
const MIN_CLAIM_LENGTH = 3;

export function describeSwap(originalText: string, insertedText: string): string {
  return `It’s ${quoteText(originalText)}, not ${quoteText(insertedText)}.`;
}

/** Tells whether `words` make one firm claim, so that its reversal is false. */
export function isUnqualifiedClaim(words: readonly Word[]): boolean {
  return (
    !isHedgedOrNegated(words) &&
    !words.some((word) => word.tag === 'PUNCT' || isOneOf(word, QUALIFYING_WORDS))
  );
}

/** Drops a reason or a further claim that follows `start`. What precedes it holds alone. */
export function takeMainClaim(words: readonly Word[], start: number): readonly Word[] {
  const end = findWordIndex(words, start + MIN_CLAIM_LENGTH, (word, index) => {
    const nextWord = words[index + 1];
    return (
      matchPhrase(words, index, CLAIM_ENDINGS) !== null ||
      (isComma(word) && nextWord?.tag === 'VERB' && isGerund(nextWord))
    );
  });
  return words.slice(0, end);
}
