import { cutWords } from '@/features/generation/facts/cloze';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { isHedgedOrNegated } from '@/features/generation/language/negation';
import { getStem, isCapitalized } from '@/features/generation/language/text';
import {
  hasTag,
  isNoun,
  isOneOf,
  isPluralNoun,
  joinWords,
  type Word,
} from '@/features/generation/language/word';
import { createWordSet, MONTHS } from '@/features/generation/language/word-lists';
import { createTerm } from '@/features/generation/terms/create-term';
import { isYear } from '@/features/generation/terms/dates';
import type { Term } from '@/features/generation/terms/term';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

const SCORE = 6;
const WEAK_NUMBER_SCORE = 4.2;
const SETTING_PENALTY = 1;
const MAX_CLAUSE_LENGTH = 22;
const MAX_NUMBER_COUNT = 2;
const APPROXIMATIONS = createWordSet('about almost approximately around least nearly roughly to');
const BOUNDS = createWordSet('above below between from most over than under');
/** How many kinds there are matters less than what they are. */
const KIND_NOUN = /^(?:(?:dis)?advantages|benefits|forms|kinds|meanings|reasons|sorts|types|ways)$/;
/** "24 is divisible by" several numbers. */
const MANY_VALUED_WORDS = createWordSet('divisible multiple');
const PRECISE_PERCENTAGE = /\.\d+%/;
const INTEGER = /^\d{1,3}$/;
const PRONOUN_OR_CODE = /^(?:one|1|0\d*)$/i;

/** A sentence that gives a number: "A spider has eight legs", "There are 88 keys on a piano". */
export const matchQuantityStatement: FactPattern = ({ clauses }, vocabulary) =>
  clauses.flatMap((clause) => {
    const words = mergeRanges(clause.words);
    const verbIndex = words.indexOf(clause.verb);
    const numbers = words.filter((word) => word.tag === 'NUM' && !word.text.endsWith('illion'));
    const listsItsItems = words.some((word) => word.text === ':');
    // "Output in 2019 is 175" is a step of a calculation.
    const isDatedFigure =
      isYear(words[verbIndex - 1]?.text ?? '') && words[verbIndex]?.text === 'is';
    if (
      words.length > MAX_CLAUSE_LENGTH ||
      numbers.length > MAX_NUMBER_COUNT ||
      listsItsItems ||
      isDatedFigure ||
      words.some((word) => isOneOf(word, MANY_VALUED_WORDS))
    ) {
      return [];
    }

    return numbers
      .filter((number) => isExactAmount(number, words))
      .flatMap((number): FactMatch[] => {
        const term = readQuantity(number, words, vocabulary);
        const start = words.indexOf(number);
        // The number in "the gap between two waves" or "one of two systems" is no fact.
        const isIncidental =
          !/\d/.test(number.text) &&
          ((start > 0 && start < verbIndex) || words[start - 2]?.text === 'one');
        const labelsSubject = start === verbIndex - 1;
        // "Twenty three" and "12 500" are one number each.
        if (numbers.some((other) => Math.abs(words.indexOf(other) - start) === 1)) return [];
        if (!term || isIncidental || labelsSubject || KIND_NOUN.test(words[start + 1]?.text ?? ''))
          return [];

        const isWeak =
          start === 0 || isHedgedOrNegated(words) || PRECISE_PERCENTAGE.test(number.text);
        return [
          {
            term,
            ...cutWords(words, { start, end: start + 1 }),
            specificity: 'unique',
            score:
              (isWeak ? WEAK_NUMBER_SCORE : SCORE) -
              (start < clause.subject.start ? SETTING_PENALTY : 0) -
              getContextPenalty(words),
            types:
              isWeak || isOneOf(words[start - 1], APPROXIMATIONS) || number.text.includes(' ')
                ? ['mcq']
                : undefined,
          },
        ];
      });
  });

/** Makes one word of "10 to 15". */
function mergeRanges(words: readonly Word[]): readonly Word[] {
  const start = words.findIndex(
    ({ text }, index) =>
      words[index + 1]?.text === 'to' &&
      INTEGER.test(text) &&
      INTEGER.test(words[index + 2]?.text ?? ''),
  );
  const firstNumber = words[start];
  if (!firstNumber) return words;

  const text = joinWords(words.slice(start, start + 3));
  return [
    ...words.slice(0, start),
    { ...firstNumber, text, lowercase: text },
    ...words.slice(start + 3),
  ];
}

function readQuantity(number: Word, words: readonly Word[], vocabulary: Vocabulary): Term | null {
  const index = words.indexOf(number);
  const [previousWord, nextWord] = [words[index - 1], words[index + 1]];
  const term = createTerm(number.text, vocabulary);
  const unit = nextWord && hasTag(nextWord, 'NOUN', 'PROPN', 'NUM') ? nextWord.text : '';
  // "carried 1500 passengers" gives a count, but "in 1500 sailors …" a year.
  const isCount = term.kind === 'year' && isPluralNoun(unit) && previousWord?.lowercase !== 'in';
  if (term.kind !== 'quantity' && !isCount) return null;
  return { ...term, kind: 'quantity', category: term.category || getStem(unit) };
}

/** False for "one of", "the two halves", "14 July", "Seven Seas", "pins 1 and 2" and "more than 50". */
function isExactAmount(number: Word, words: readonly Word[]): boolean {
  const index = words.indexOf(number);
  const [previousWord, nextWord] = [words[index - 1], words[index + 1]];
  const isCountOfOne = number.text === 'one' && previousWord?.text === 'has' && isNoun(nextWord);
  if (isCountOfOne) return true;
  if (!previousWord) return countsSubject(words);
  if (PRONOUN_OR_CODE.test(number.text) || isCapitalized(number.text)) return false;

  const isDate =
    isOneOf(previousWord, MONTHS) ||
    isOneOf(nextWord, MONTHS) ||
    isYear(`${number.text} ${nextWord?.text}`);
  const isOneOfSeveral =
    hasTag(nextWord, 'CCONJ') || (previousWord.tag === 'CCONJ' && hasTag(words[index - 2], 'NUM'));
  return (
    !isDate &&
    !isOneOfSeveral &&
    !hasTag(previousWord, 'DET', 'PROPN') &&
    !isOneOf(previousWord, BOUNDS)
  );
}

/** True for "Eight rowers crew the boat", but not for "Two boats race if …", which is about any two. */
function countsSubject(words: readonly Word[]): boolean {
  const [, noun, verb] = words;
  return isPluralNoun(noun?.text ?? '') && hasTag(verb, 'AUX', 'VERB') && !isHedgedOrNegated(words);
}
