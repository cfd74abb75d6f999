import { hasTag, isOneOf, type Word } from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';

const HEDGES = createWordSet(`
  can could generally if likely many may might most must often perhaps probably should some sometimes
  such typically unless usually when
`);

const NEGATIONS = createWordSet(`
  aren't can't cannot didn't doesn't don't isn't neither never no nor not rarely seldom wasn't
  weren't won't
`);

const ERROR_ADVERBS = createWordSet('erroneously falsely incorrectly mistakenly wrongly');

/** A statement under a hedge, a condition or a negation can stay true when its term changes. */
export function isHedgedOrNegated(words: readonly Word[]): boolean {
  return (
    isNegated(words) ||
    words.some((word, index) => {
      const isSuperlative = word.lowercase === 'most' && hasTag(words[index - 1], 'DET', 'ADJ');
      return HEDGES.has(word.lowercase) && !isSuperlative && word.text !== 'May';
    })
  );
}

export function isNegated(words: readonly Word[]): boolean {
  return words.some((word) => NEGATIONS.has(word.lowercase));
}

/** Tells whether the words before `index` take its verb back: "is not called", "wrongly termed". */
export function isDeniedAt(words: readonly Word[], index: number): boolean {
  const start = words.slice(0, index).findLastIndex((word) => !hasTag(word, 'ADV', 'PART', 'AUX'));
  const modifiers = words.slice(start + 1, index);
  return isNegated(modifiers) || modifiers.some((word) => isOneOf(word, ERROR_ADVERBS));
}
