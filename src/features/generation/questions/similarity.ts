import type { Fact } from '@/features/generation/facts/fact';
import { arePeers, areSiblings } from '@/features/generation/facts/fact-relations';
import { getLengthRatio, isAcronym } from '@/features/generation/language/text';
import { findCategory } from '@/features/generation/terms/categories';
import { listYears } from '@/features/generation/terms/dates';
import { NAME_CATEGORY_NAMES } from '@/features/generation/terms/name-lists';
import { areSisterTerms } from '@/features/generation/terms/sister-groups';
import { haveSameCategory, isNumericTerm, type Term } from '@/features/generation/terms/term';
import { haveDifferentClasses, haveSharedClass } from '@/features/generation/terms/term-classes';
import { areLexicalSiblings } from '@/features/generation/terms/term-relations';

/** Distractors below this similarity are a different kind of thing from the answer. */
export const MIN_SIBLING_SIMILARITY = 0;

/** What each relation between two terms adds to their similarity. A total of 4 is a good match. */
const WEIGHTS = {
  sameCategory: 3.5,
  sameBroadKind: 2,
  unclassifiedNames: -0.5,
  otherGenus: -1,
  otherNameCategory: -1.5,
  otherCategory: -2.5,
  possiblyOtherKind: -4,
  placeAndName: -6,
  otherKind: -8,

  lexicalSiblings: 3,
  sharedClass: 1.5,
  otherClass: -1.5,
  adjectiveAndNoun: -3,

  bothCued: 2,
  sameEnding: 1.5,
  otherArticleUse: -0.5,
  otherNumber: -1,
  oneIsAcronym: -1.5,
  unlikeLength: -2,

  peers: 3,
  siblings: 1,
  otherList: -2,
  samePattern: 0.5,
  sameSection: 0.5,
  nearby: 0.5,
  hasOwnFact: 0.5,
  onlyMentioned: -1,
};

const MIN_OWN_FACT_SCORE = 5;
const ENDING_LENGTH = 3;
const MIN_LENGTH_RATIO = 0.3;
const NEARBY_SENTENCE_COUNT = 15;
const YEARS_PER_POINT = 15;
const MAX_YEAR_DISTANCE = 100;
const MAX_QUANTITY_RATIO = 20;

/** Rates how plausible `term`, a form of the term of `candidate`, is as a wrong answer to `fact`. */
export function rateSimilarity(fact: Fact, candidate: Fact, term: Term): number {
  const rateKind = fact.pool ? ratePooledKinds : rateKinds;
  // A word of the answer in the clue is no hint when the clue has a word of this term too.
  const areBothCued = [fact, candidate].every(({ termStems }) =>
    termStems.some((stem) => fact.clueStems.includes(stem)),
  );
  return (
    rateKind(fact.term, term) +
    rateClasses(fact.term, term) +
    rateForms(fact.term, term) +
    ratePositions(fact, candidate) +
    (areBothCued ? WEIGHTS.bothCued : 0)
  );
}

function rateClasses(answer: Term, candidate: Term): number {
  if (haveSharedClass(answer, candidate))
    return areLexicalSiblings(answer, candidate) ? WEIGHTS.lexicalSiblings : WEIGHTS.sharedClass;
  if (!haveDifferentClasses(answer, candidate)) return 0;

  const hasAdjective = [answer, candidate].some(({ classes }) => classes.includes('adjective'));
  return hasAdjective ? WEIGHTS.adjectiveAndNoun : WEIGHTS.otherClass;
}

function ratePooledKinds(answer: Term, candidate: Term): number {
  return isNumericTerm(answer) === isNumericTerm(candidate)
    ? WEIGHTS.sameBroadKind
    : WEIGHTS.otherKind;
}

function rateKinds(answer: Term, candidate: Term): number {
  if (answer.kind === 'year' || answer.kind === 'quantity') return rateNumbers(answer, candidate);
  if (answer.kind === 'date' && exceedsMaxYearDistance(answer, candidate)) return WEIGHTS.otherKind;
  if (areSisterTerms(answer, candidate)) return WEIGHTS.sameCategory;
  if (haveSameCategory(answer, candidate)) {
    return answer.category === 'process' ? WEIGHTS.sameBroadKind : WEIGHTS.sameCategory;
  }
  if (answer.kind !== candidate.kind) return rateKindMismatch([answer, candidate]);
  if (answer.kind === 'person') return WEIGHTS.sameCategory;
  if (answer.kind === 'name') {
    return answer.category === candidate.category
      ? WEIGHTS.unclassifiedNames
      : WEIGHTS.otherNameCategory;
  }
  if (answer.category === null) return 0;
  if (candidate.category === null) return findCategory(answer.text) ? WEIGHTS.otherGenus : 0;
  return answer.kind === 'place' || findCategory(answer.text)
    ? WEIGHTS.otherCategory
    : WEIGHTS.otherGenus;
}

function rateKindMismatch(terms: readonly Term[]): number {
  if (terms.every(isProductName)) return WEIGHTS.unclassifiedNames;

  // An unclassified name may be anything, except a person where it takes an article.
  const hasPerson = terms.some(({ kind }) => kind === 'person');
  const mayBeOfEitherKind = ({ kind, category, article }: Term): boolean =>
    kind === 'name' && !category && !(article && hasPerson);
  if (terms.some(mayBeOfEitherKind)) return WEIGHTS.possiblyOtherKind;
  return terms.every(({ kind }) => kind === 'name' || kind === 'place')
    ? WEIGHTS.placeAndName
    : WEIGHTS.otherKind;
}

/** A product is a name in a sentence and a concept in a label, whose capitals prove nothing. */
function isProductName({ kind, category, midSentenceText }: Term): boolean {
  if (kind === 'concept') return /[A-Z]/.test(midSentenceText);
  return kind === 'name' && !NAME_CATEGORY_NAMES.includes(category ?? '');
}

function rateNumbers(answer: Term, candidate: Term): number {
  const values = [answer, candidate].map(({ text }) => Number(text.replace(/[^\d.]/g, '')));
  const [smaller, larger] = [Math.min(...values), Math.max(...values)];
  if (answer.kind === 'year') return WEIGHTS.sameBroadKind - (larger - smaller) / YEARS_PER_POINT;
  return larger <= MAX_QUANTITY_RATIO * Math.max(1, smaller)
    ? WEIGHTS.sameBroadKind
    : WEIGHTS.otherKind;
}

/** A date from another century is wrong on sight. */
function exceedsMaxYearDistance(first: Term, second: Term): boolean {
  const getYear = ({ text }: Term): number => parseInt(listYears(text)[0]?.text ?? '', 10);
  return Math.abs(getYear(first) - getYear(second)) > MAX_YEAR_DISTANCE;
}

function rateForms(answer: Term, candidate: Term): number {
  const lengthRatio = getLengthRatio(answer.text, candidate.text);
  const hasSameEnding = answer.key.slice(-ENDING_LENGTH) === candidate.key.slice(-ENDING_LENGTH);
  return (
    (lengthRatio < MIN_LENGTH_RATIO ? WEIGHTS.unlikeLength : lengthRatio) +
    (hasSameEnding ? WEIGHTS.sameEnding : 0) +
    (answer.isPlural === candidate.isPlural ? 0 : WEIGHTS.otherNumber) +
    ((answer.article === '') === (candidate.article === '') ? 0 : WEIGHTS.otherArticleUse) +
    (isAcronym(answer.text) === isAcronym(candidate.text) ? 0 : WEIGHTS.oneIsAcronym)
  );
}

/** Terms that the notes treat alike, and close together, are usually of one kind. */
function ratePositions(fact: Fact, candidate: Fact): number {
  const distance = Math.abs(fact.sentence.position - candidate.sentence.position);
  return (
    rateRelation(fact, candidate) +
    (fact.pattern === candidate.pattern ? WEIGHTS.samePattern : 0) +
    (fact.sentence.node.parent === candidate.sentence.node.parent ? WEIGHTS.sameSection : 0) +
    (distance <= NEARBY_SENTENCE_COUNT ? WEIGHTS.nearby : 0) +
    (candidate.score >= MIN_OWN_FACT_SCORE ? WEIGHTS.hasOwnFact : WEIGHTS.onlyMentioned)
  );
}

function rateRelation(fact: Fact, candidate: Fact): number {
  if (arePeers(fact, candidate))
    return fact.entry?.kind === 'heading' ? WEIGHTS.siblings : WEIGHTS.peers;
  if (areSiblings(fact, candidate)) return WEIGHTS.siblings;
  return candidate.isRemark ? WEIGHTS.otherList : 0;
}
