import { cutWords } from '@/features/generation/facts/cloze';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty, isQualified } from '@/features/generation/facts/self-contained';
import { getStem } from '@/features/generation/language/text';
import { hasTag, isNoun, isOneOf, type Word } from '@/features/generation/language/word';
import { createWordSet, MONTHS } from '@/features/generation/language/word-lists';
import { createTerm } from '@/features/generation/terms/create-term';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

const SCORE = 6;
const WEAK_NUMBER_PENALTY = 2;
const MAX_STATEMENT_LENGTH = 22;
const MAX_NUMBER_COUNT = 2;
const APPROXIMATIONS = createWordSet('about almost approximately around nearly roughly to');
const BOUNDS = createWordSet('above below least most over than under');

/** A sentence that gives a number: "A spider has eight legs", "There are 88 keys on a piano". */
export const matchQuantityStatement: FactPattern = ({ words, clauses }, vocabulary) => {
  if (!words.some((word) => word.tag === 'NUM')) return [];

  return clauses.flatMap((clause) => matchNumbers(clause.words, vocabulary));
};

function matchNumbers(
  words: readonly Word[],

  vocabulary: Vocabulary,
): FactMatch[] {
  const numbers = words.filter((word) => word.tag === 'NUM' && !word.text.endsWith('illion'));
  const listsItsItems = words.some((word) => word.text === ':');
  if (words.length > MAX_STATEMENT_LENGTH || numbers.length > MAX_NUMBER_COUNT || listsItsItems)
    return [];

  return numbers.flatMap((word): FactMatch[] => {
    const index = words.indexOf(word);
    const term = createTerm(word.text, vocabulary);
    const nextWord = words[index + 1];
    const isQuantity =
      term.kind === 'quantity' ||
      (term.kind === 'year' &&
        /^[a-z]+s$/.test(nextWord?.text ?? '') &&
        isNoun(nextWord) &&
        words[index - 1]?.lowercase !== 'in');
    if (!isQuantity || !isExactAmount(words, index)) return [];

    const unit = nextWord && hasTag(nextWord, 'NOUN', 'PROPN', 'NUM') ? getStem(nextWord.text) : '';
    return [
      {
        term: { ...term, kind: 'quantity', category: term.category || unit },
        ...cutWords(words, { start: index, end: index + 1 }),
        specificity: 'unique',
        score:
          SCORE -
          getContextPenalty(words) -
          (isQualified(words) || /\.\d+%/.test(word.text) ? WEAK_NUMBER_PENALTY : 0),
        types:
          isQualified(words) || isOneOf(words[index - 1], APPROXIMATIONS) ? ['mcq'] : undefined,
      },
    ];
  });
}

/** False for "one of", "the two halves", "14 July" and "more than 50". */
function isExactAmount(words: readonly Word[], index: number): boolean {
  const [previousWord, word, nextWord] = [words[index - 1], words[index], words[index + 1]];
  if (
    !previousWord ||
    /^(?:one|0\d*)$/.test(word?.lowercase ?? '') ||
    hasTag(previousWord, 'DET', 'PROPN')
  )
    return false;
  const isOneOfSeveral =
    hasTag(nextWord, 'CCONJ') || (hasTag(previousWord, 'CCONJ') && hasTag(words[index - 2], 'NUM'));
  return (
    !isOneOfSeveral &&
    !isOneOf(previousWord, BOUNDS) &&
    !isOneOf(nextWord, MONTHS) &&
    !isOneOf(previousWord, MONTHS)
  );
}
