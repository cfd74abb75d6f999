import type { Fact } from '@/features/generation/facts/fact';
import { arePeers } from '@/features/generation/facts/fact-relations';
import { getImportance } from '@/features/generation/facts/importance';
import { containsKey, listContentStems } from '@/features/generation/language/text';
import {
  overlapsOnlyAnswer,
  revealsDistinction,
} from '@/features/generation/questions/answer-cues';
import { MAX_BUILDER_BONUS, type Candidate } from '@/features/generation/questions/candidate';
import {
  findDistractors,
  isTrueSibling,
  type Distractor,
} from '@/features/generation/questions/distractors';
import type { FactIndex } from '@/features/generation/questions/fact-index';
import { isCommonTrait } from '@/features/generation/questions/shared-trait';
import {
  createTermQuestion,
  fitsArticle,
  showsNumber,
} from '@/features/generation/questions/term-question';
import type { Term } from '@/features/generation/terms/term';
import { MCQ_OPTION_COUNT } from '@/features/questions/question-format';

const DISTRACTOR_COUNT = MCQ_OPTION_COUNT - 1;
const GOOD_SIMILARITY = 3;
const SCORE_PER_SIMILARITY = 0.3;
const LOOSE_DISTRACTOR_PENALTY = 1;
/** A weak clue among poor options is not worth asking even to fill a round. */
const MIN_RESERVE_DESCRIPTION_SCORE = 5;
/** In a list of facts, unlike predicates make better options than unlike terms. */
const FACT_LIST_RESERVE_PENALTY = 2;
const COMMON_TRAIT_PENALTY = 6;
const MAX_LOOSE_DISTRACTOR_COUNT = 1;
/** Where the notes do not describe the options in turn, another may fit a description too. */
const LONE_DESCRIPTION_PENALTY = 1.5;

/** Shows the clue, and offers four terms. */
export function buildTermChoice(
  fact: Fact,
  index: FactIndex,
): (Candidate & { hasCloseOptions: boolean }) | null {
  const distractors = findDistractors(fact, index, {
    count: DISTRACTOR_COUNT,
    mustAgreeInNumber: showsNumber(fact),
  });
  const wrongTerms = distractors.map(({ term }) => term);
  if (wrongTerms.length < DISTRACTOR_COUNT || revealsDistinction(fact, wrongTerms)) return null;

  // Notes about one thing are full of its kinds and parts, which its clue may fit too.
  const isPervasive =
    fact.term.kind === 'concept' && getImportance(fact.term, index) === 'pervasive';
  const hasCloseOptions =
    distractors.every((distractor) => isTrueSibling(fact, distractor)) &&
    !hasOddOption(fact, wrongTerms);
  if (isPervasive && !hasCloseOptions && !index.isFactList) return null;

  const isLoneDescription =
    fact.specificity === 'descriptive' &&
    !fact.entry &&
    !index.isFactList &&
    !index.subtypeKeys.has(fact.term.key) &&
    fact.term.kind === 'concept';
  const mayFitOthers = index.isFactList && isCommonTrait(fact);
  const isReserve = mayFitOthers || isAnswerOutlier(fact, distractors);
  if (isReserve && !index.isFactList && !canBeReserve(fact, distractors)) return null;

  return {
    fact,
    form: 'termChoice',
    distractors,
    score:
      fact.score +
      rateDistractors(distractors) -
      (mayFitOthers ? COMMON_TRAIT_PENALTY : 0) -
      (isReserve && index.isFactList ? FACT_LIST_RESERVE_PENALTY : 0) -
      (isLoneDescription && !isReserve ? LONE_DESCRIPTION_PENALTY : 0),
    isReserve,
    hasCloseOptions,
    question: createTermQuestion(fact, distractors, index),
  };
}

/** Among options from elsewhere in the notes, only a full clue to a concept still tests something. */
function canBeReserve(fact: Fact, distractors: readonly Distractor[]): boolean {
  const { isRemark, term, specificity, score } = fact;
  if (isRemark) return distractors.every(({ fact: other }) => other && arePeers(fact, other));
  if (specificity !== 'descriptive') return true;
  return term.kind === 'concept' && score >= MIN_RESERVE_DESCRIPTION_SCORE;
}

/** True for "spring tide" with "neap tide", "ebb tide" and "swell". */
function hasOddOption({ termStems }: Fact, wrongTerms: readonly Term[]): boolean {
  return wrongTerms.filter(({ key }) => !key.endsWith(` ${termStems.at(-1)}`)).length === 1;
}

function rateDistractors(distractors: readonly Distractor[]): number {
  const lowestSimilarity = Math.min(...distractors.map(({ similarity }) => similarity));
  const looseCount = distractors.filter(({ kindMatch }) => kindMatch === 'loose').length;
  return (
    Math.min((lowestSimilarity - GOOD_SIMILARITY) * SCORE_PER_SIMILARITY, MAX_BUILDER_BONUS) -
    looseCount * LOOSE_DISTRACTOR_PENALTY
  );
}

/** Tells whether its kind, its grammar, or a word that it has or lacks, singles out the answer. */
function isAnswerOutlier(fact: Fact, distractors: readonly Distractor[]): boolean {
  const terms = distractors.map(({ term }) => term);
  const lacksSharedStem = listContentStems(terms[0]?.text ?? '').some(
    (stem) => !fact.termStems.includes(stem) && terms.every(({ key }) => containsKey(key, stem)),
  );
  const hasOwnArticle = !fact.question && !terms.some((term) => fitsArticle(term, fact.term));
  const hasOwnNumber =
    !fact.isRemark && terms.every(({ isPlural }) => isPlural !== fact.term.isPlural);
  return (
    lacksSharedStem ||
    hasOwnArticle ||
    hasOwnNumber ||
    overlapsOnlyAnswer(fact, terms) ||
    distractors.some(({ kindMatch }) => kindMatch === 'none') ||
    distractors.filter((distractor) => !isTrueSibling(fact, distractor)).length >
      MAX_LOOSE_DISTRACTOR_COUNT
  );
}
