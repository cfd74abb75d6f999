import type { Fact } from '@/features/generation/facts/fact';
import { isAcronym } from '@/features/generation/language/text';
import { findCategory } from '@/features/generation/terms/categories';
import { isNumericTerm, isProperName, type Term } from '@/features/generation/terms/term';

/** Distractors below this similarity are a different kind of thing from the answer. */
export const MIN_SIBLING_SIMILARITY = -1;

/** A term with a good fact of its own is one that the learner has had to learn. */
const MIN_OWN_FACT_SCORE = 5;
const SUFFIX_LENGTH = 3;
const MIN_LENGTH_RATIO = 0.3;
const NEARBY_SENTENCE_COUNT = 15;
const MAX_PLAUSIBLE_YEAR_GAP = 120;
const MAX_PLAUSIBLE_RATIO = 20;

/** Rates how plausible the term of `candidate` is as a wrong answer to `fact`. */
export function rateSimilarity(fact: Fact, candidate: Fact): number {
  const isSameKind = isNumericTerm(fact.term) === isNumericTerm(candidate.term);
  const kindSimilarity = fact.pool ? (isSameKind ? 2 : -8) : rateKinds(fact.term, candidate.term);
  return kindSimilarity + rateForms(fact.term, candidate.term) + ratePositions(fact, candidate);
}

/** Tells whether two facts are entries of one list, table or section. */
export function areSiblings(first: Fact, second: Fact): boolean {
  const [firstParent, secondParent] = [first.sentence.node.parent, second.sentence.node.parent];
  const areCousins =
    first.relatedSpan !== undefined && firstParent?.parent === secondParent?.parent;
  return first.pattern === second.pattern && (firstParent === secondParent || areCousins);
}

function rateKinds(answer: Term, candidate: Term): number {
  if (answer.kind === 'year' || answer.kind === 'quantity') return rateNumbers(answer, candidate);
  if (answer.category !== null && answer.category === candidate.category)
    return answer.category === 'process' ? 2 : 3.5;
  if (answer.kind !== candidate.kind) return rateKindMismatch(answer, candidate);
  if (answer.kind === 'person') return 3.5;
  if (answer.kind === 'name') return answer.category === candidate.category ? -0.5 : -1.5;
  if (answer.category === null || candidate.category === null) return 0;
  return answer.kind === 'place' || findCategory(answer) ? -2.5 : -1;
}

function rateKindMismatch(first: Term, second: Term): number {
  const isUnclassifiedName = ({ kind, category }: Term): boolean =>
    kind === 'name' && category === null;
  if (isUnclassifiedName(first) || isUnclassifiedName(second)) return -4;
  const involvesPerson = first.kind === 'person' || second.kind === 'person';
  return isProperName(first) && isProperName(second) && !involvesPerson ? -6 : -8;
}

function rateNumbers(answer: Term, candidate: Term): number {
  const [first = 0, second = 0] = [answer, candidate].map(({ text }) =>
    Number(text.replace(/[^\d.]/g, '')),
  );
  if (answer.kind === 'year') return 2 - (8 * Math.abs(first - second)) / MAX_PLAUSIBLE_YEAR_GAP;
  return Math.max(first, second) <= MAX_PLAUSIBLE_RATIO * Math.max(1, Math.min(first, second))
    ? 2
    : -8;
}

function rateForms(answer: Term, candidate: Term): number {
  const lengthRatio =
    Math.min(answer.text.length, candidate.text.length) /
    Math.max(answer.text.length, candidate.text.length);
  return (
    (lengthRatio < MIN_LENGTH_RATIO ? -2 : lengthRatio) +
    (answer.key.slice(-SUFFIX_LENGTH) === candidate.key.slice(-SUFFIX_LENGTH) ? 1.5 : 0) +
    (answer.isPlural === candidate.isPlural ? 0 : -1) +
    ((answer.article === '') === (candidate.article === '') ? 0 : -0.5) +
    (isAcronym(answer.text) === isAcronym(candidate.text) ? 0 : -1.5)
  );
}

/** Terms that the notes treat alike, and close together, are usually of one kind. */
function ratePositions(fact: Fact, candidate: Fact): number {
  const isSameSection = fact.sentence.node.parent === candidate.sentence.node.parent;
  const isSamePattern = fact.pattern === candidate.pattern;
  const isNearby =
    Math.abs(fact.sentence.position - candidate.sentence.position) <= NEARBY_SENTENCE_COUNT;
  return (
    (isSamePattern ? 0.5 : 0) +
    (isSameSection ? 0.5 : 0) +
    (areSiblings(fact, candidate) ? 1 : 0) +
    (isNearby ? 0.5 : 0) +
    (candidate.score >= MIN_OWN_FACT_SCORE ? 0.5 : -1)
  );
}
