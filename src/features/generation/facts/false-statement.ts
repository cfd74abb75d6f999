import { isHedgedOrNegated } from '@/features/generation/facts/self-contained';
import { getIndefiniteArticle, isIndefiniteArticle } from '@/features/generation/language/articles';
import { findOpposite } from '@/features/generation/language/opposites';
import { hasRelativeClause } from '@/features/generation/language/phrase-form';
import { quoteText } from '@/features/generation/language/text';
import { isGerund } from '@/features/generation/language/verb-forms';
import {
  findWordIndex,
  formatSentence,
  hasTag,
  isComma,
  isOneOf,
  isPluralNoun,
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
/** Before a noun, the opposite of "greater" is as often "less" as "smaller". */
const COMPARISON_LINKS = createWordSet('its than the their');
const POSSESSION_VERB = /^(?:has|have|had|(?:contain|include|consist)(?:s|e?d)?)$/;
/** What has "a positive terminal" or "an inner wall" usually has its opposite too. */
const PAIRED_PART_WORDS = createWordSet(`
  external horizontal inner inside internal maximum minimum negative outer outside positive vertical
`);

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

/** Swaps the only word from `start` on that has an opposite. Returns null where none or several do. */
export function reverseClaim(words: readonly Word[], start: number): FalseStatement | null {
  const [word, ...otherWords] = words.slice(start).filter(({ text }) => findOpposite(text));
  if (!word || otherWords.length > 0) return null;

  const index = words.indexOf(word);
  const nextText = words[index + 1]?.text ?? '';
  // A word inside a further clause, or before a count, does not carry the claim.
  const isSubordinate = hasRelativeClause(words.slice(start, index));
  if (isSubordinate || hasTag(words[index + (nextText === 'than' ? 2 : 1)], 'NUM')) return null;
  if (word.text === 'greater' && !COMPARISON_LINKS.has(nextText)) return null;
  const namesPairedPart = isOneOf(word, PAIRED_PART_WORDS) && nextText !== 'charge';
  if (namesPairedPart && words.slice(start, index).some(({ text }) => POSSESSION_VERB.test(text)))
    return null;

  const opposite =
    word.text === 'more' && isPluralNoun(nextText) ? 'fewer' : (findOpposite(word.text) ?? '');
  const statement = words.map((other, otherIndex) => {
    if (otherIndex === index) return { ...other, text: opposite };
    const isItsArticle = otherIndex === index - 1 && isIndefiniteArticle(other.text);
    return isItsArticle ? { ...other, text: getIndefiniteArticle(opposite) } : other;
  });
  return {
    text: formatSentence(statement),
    change: describeSwap(word.text, opposite),
  };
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
