import { intersection, without } from 'es-toolkit';

import { isClassification, PREDICATE_GROUP } from '@/features/generation/facts/converse';
import type { Fact } from '@/features/generation/facts/fact';
import { isMostly } from '@/features/generation/language/lexicon';
import { isContentWord, splitWords } from '@/features/generation/language/text';
import {
  createWordSet,
  hasSingularIn,
  NUMBER_WORDS,
} from '@/features/generation/language/word-lists';
import { isRareWord } from '@/features/generation/terms/technical-terms';
import { isProperName, type TermClass } from '@/features/generation/terms/term';

/** What one animal, plant or substance does in these ways, many others do too. */
const COMMON_TRAIT_VERBS = createWordSet(
  'are breathe can contain dissolve eat feed fly grow has have hunt is lay live need react shed swim',
);
const OPEN_POSSESSION = /^ha(?:s|ve) (?:many|no) /;
const MAX_COMMON_TRAIT_WORD_COUNT = 4;
const TRAIT_SHARING_CLASSES: TermClass[] = ['organism', 'substance'];
const UNCOMMON_COUNTS = without(NUMBER_WORDS, 'one', 'two', 'four');

/** True for "Gannets eat fish", which the notes do not deny of any other bird. */
export function isCommonTrait(fact: Fact): boolean {
  const { term, converse } = fact;
  if (converse?.group !== PREDICATE_GROUP || isDistinctive(fact)) return false;

  const [verb = '', ...otherWords] = splitWords(converse.text).filter(
    (word) => !isMostly(word, 'adverb'),
  );
  if (OPEN_POSSESSION.test(converse.text)) return true;
  if (isClassification(fact)) return term.classes.includes('organism');
  return (
    (intersection(term.classes, TRAIT_SHARING_CLASSES).length > 0 ||
      (isProperName(term) && verb === 'has')) &&
    hasSingularIn(COMMON_TRAIT_VERBS, verb) &&
    otherWords.filter(isContentWord).length <= MAX_COMMON_TRAIT_WORD_COUNT &&
    !otherWords.some(isRareWord)
  );
}

/** "Has eight legs" and "is the longest river" are true of few things, unlike "breathes air". */
export function isDistinctive({ specificity, isExclusive, clue }: Fact): boolean {
  return (
    specificity !== 'descriptive' ||
    !!isExclusive ||
    splitWords(clue).some((word) => UNCOMMON_COUNTS.includes(word))
  );
}
