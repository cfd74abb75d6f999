import { intersection, sortBy } from 'es-toolkit';

import { isClassification, PREDICATE_GROUP } from '@/features/generation/facts/converse';
import type { Converse, Fact } from '@/features/generation/facts/fact';
import { arePeers } from '@/features/generation/facts/fact-relations';
import { isPersonalSubject } from '@/features/generation/facts/subject-kind';
import { hasOppositeStem } from '@/features/generation/language/opposites';
import { capitalizeText, countWords, getLengthRatio } from '@/features/generation/language/text';
import { isInClue, revealsOwnAnswer } from '@/features/generation/questions/answer-cues';
import { couldBeCorrect } from '@/features/generation/questions/could-be-correct';
import {
  findEntry,
  listNearbyEntries,
  type FactIndex,
} from '@/features/generation/questions/fact-index';
import { getSpellingPenalty } from '@/features/generation/questions/misspelling';
import { isCommonTrait, isDistinctive } from '@/features/generation/questions/shared-trait';
import { rateSimilarity } from '@/features/generation/questions/similarity';
import { areOverlappingTerms } from '@/features/generation/terms/overlapping-terms';
import { isProperName } from '@/features/generation/terms/term';
import { haveDifferentClasses, haveSharedClass } from '@/features/generation/terms/term-classes';
import { MCQ_OPTION_COUNT } from '@/features/questions/question-format';

export type DescribedFact = Fact & { converse: Converse };

/** A rough line spoils every question that offers it, so an option must be fit to ask itself. */
const MIN_OPTION_SCORE = 6.5;
const MIN_OPTION_WORD_COUNT = 4;
const MAX_OPTION_WORD_COUNT = 24;
const MIN_LENGTH_RATIO = 0.4;
const ROUGH_MARK = /[;/]|\d[.,]\d|\)$/;
const LENGTH_WEIGHT = 4;
const OVERLAP_WEIGHT = 3;
const UNSUITABLE_PENALTY = 5;
const PERSON_MISMATCH_PENALTY = 8;
const MAX_CHECKED_COUNT = 14;
/** A learner spots a word of this length in a compound, as "current" in "countercurrent". */
const MIN_COMPOUND_PART_LENGTH = 7;

export function canBeOption(fact: Fact, index: FactIndex): fact is DescribedFact {
  // In prose, what is said of one term too often holds for another.
  if (fact.converse?.group === PREDICATE_GROUP) return index.isFactList && fact.score > 0;
  if (!fact.converse || fact.score < MIN_OPTION_SCORE) return false;
  const wordCount = countWords(fact.converse.text);
  return (
    wordCount >= MIN_OPTION_WORD_COUNT &&
    wordCount <= MAX_OPTION_WORD_COUNT &&
    !ROUGH_MARK.test(fact.converse.text) &&
    !revealsOwnAnswer(fact, index) &&
    getSpellingPenalty(fact.converse.text, index.vocabulary) === 0
  );
}

/** Returns up to three descriptions of other terms, like that of `fact` but untrue of its term. */
export function findOtherDescriptions(fact: DescribedFact, index: FactIndex): DescribedFact[] {
  const isInSameGroup = (other: Fact): other is DescribedFact =>
    other.converse?.group === fact.converse.group && other.score > 0;
  const candidates = listNearbyEntries(index, fact).flatMap(
    ({ facts }) => facts.filter(isInSameGroup).find((other) => isComparable(fact, other)) ?? [],
  );
  const rankedCandidates = sortBy(
    candidates.map((other) => ({ other, rating: rateOption(fact, other) })),
    [({ rating }) => -rating],
  );

  const descriptions: DescribedFact[] = [];
  for (const { other } of rankedCandidates.slice(0, MAX_CHECKED_COUNT)) {
    if (canBeOption(other, index) && !couldDescribeBoth(fact, other, index))
      descriptions.push(other);
    if (descriptions.length === MCQ_OPTION_COUNT - 1) break;
  }
  return descriptions;
}

/** Returns the description of `other`, worded to follow the term of `fact`. */
export function getOptionText(fact: DescribedFact, other: DescribedFact): string {
  const { text, textForOtherNumber = text } = other.converse;
  return capitalizeText(needsOtherNumber(fact, other) ? textForOtherNumber : text);
}

function needsOtherNumber({ converse, term }: DescribedFact, other: Fact): boolean {
  return converse.group === PREDICATE_GROUP && term.isPlural !== other.term.isPlural;
}

function isComparable(fact: DescribedFact, other: DescribedFact): boolean {
  if (fact.converse.group === PREDICATE_GROUP) {
    const canFollowTerm = !needsOtherNumber(fact, other) || !!other.converse.textForOtherNumber;
    return canFollowTerm && !mayShareProperties(fact, other);
  }
  // A remark means little outside its own list.
  const isInContext = !fact.isRemark || isProperName(fact.term) || arePeers(fact, other);
  return isInContext && getLengthRatio(fact.converse.text, other.converse.text) >= MIN_LENGTH_RATIO;
}

/** What one animal or country has, another may have too, but none is both "a reptile" and "a mammal". */
function mayShareProperties(first: DescribedFact, second: DescribedFact): boolean {
  const areExclusive =
    [first, second].every(isClassification) ||
    hasOppositeStem(first.clueStems, second.clueStems) ||
    isDistinctive(second);
  const areSimilarPlaces =
    first.term.kind === 'place' && first.term.category === second.term.category;
  return (
    !areExclusive &&
    (areSimilarPlaces || (haveSharedClass(first.term, second.term) && isCommonTrait(second)))
  );
}

/** Tells whether what is said of `other` could be said of the term of `fact` without sounding absurd. */
export function suitsSubject(fact: DescribedFact, other: DescribedFact): boolean {
  if (fact.converse.group !== PREDICATE_GROUP) return true;

  return (
    fact.converse.isPast === other.converse.isPast &&
    fact.term.kind === other.term.kind &&
    (fact.term.kind === 'concept'
      ? !haveDifferentClasses(fact.term, other.term)
      : fact.term.kind === 'person' || fact.term.category === other.term.category)
  );
}

/** Tells whether only one of the two subjects is a person, so that the other's predicate is absurd. */
export function hasPersonMismatch(fact: DescribedFact, other: DescribedFact): boolean {
  return (
    fact.converse.group === PREDICATE_GROUP &&
    isPersonalSubject(fact.term) !== isPersonalSubject(other.term) &&
    !haveSharedClass(fact.term, other.term)
  );
}

function rateOption(fact: DescribedFact, other: DescribedFact): number {
  const overlapCount = intersection(
    listOverlappingStems(fact, fact),
    listOverlappingStems(fact, other),
  ).length;
  return (
    rateSimilarity(fact, other, other.term) +
    getLengthRatio(fact.converse.text, other.converse.text) * LENGTH_WEIGHT +
    overlapCount * OVERLAP_WEIGHT -
    (hasPersonMismatch(fact, other) ? PERSON_MISMATCH_PENALTY : 0) -
    (suitsSubject(fact, other) ? 0 : UNSUITABLE_PENALTY) -
    (fact.converse.isPast === other.converse.isPast ? 0 : UNSUITABLE_PENALTY)
  );
}

function couldDescribeBoth(fact: DescribedFact, other: DescribedFact, index: FactIndex): boolean {
  const fitsClue = (clueFact: Fact, { term }: Fact): boolean => {
    const entry = findEntry(index, clueFact, term.key);
    return entry !== undefined && couldBeCorrect(clueFact, entry, index);
  };
  return (
    areOverlappingTerms(fact.term, other.term) || fitsClue(other, fact) || fitsClue(fact, other)
  );
}

/** Lists the stems of the term of `fact` that the description of `other` repeats. */
export function listOverlappingStems({ termStems }: Fact, other: Fact): string[] {
  const longStems = other.clueStems.filter((stem) => stem.length >= MIN_COMPOUND_PART_LENGTH);
  return termStems.filter(
    (stem) => isInClue(stem, other) || longStems.some((part) => stem.endsWith(part)),
  );
}
