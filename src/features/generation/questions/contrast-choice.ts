import { overlapsOnlyAnswer } from '@/features/generation/questions/answer-cues';
import type { QuestionBuilder } from '@/features/generation/questions/candidate';
import { findDistractors } from '@/features/generation/questions/distractors';
import { isContradicted } from '@/features/generation/questions/swap-term';
import { createTermQuestion, showsNumber } from '@/features/generation/questions/term-question';
import { isNumericTerm } from '@/features/generation/terms/term';
import { MCQ_OPTION_COUNT } from '@/features/questions/question-format';

const MAX_DISTRACTOR_COUNT = 2;
const MIN_SIMILARITY = 4;
/** A guess among fewer terms is more often right. */
const PENALTY_PER_MISSING_TERM = 1;

/** Offers a pair or a trio that the notes set apart, where a fourth term would be of another kind. */
export const buildContrastChoice: QuestionBuilder = (fact, index) => {
  // Any other term is a wrong answer to a unique clue, so nothing shows that the notes contrast it.
  if (fact.specificity === 'unique' && !fact.entry) return null;
  if (isNumericTerm(fact.term) || fact.term.kind === 'phrase') return null;

  const distractors = findDistractors(fact, index, {
    count: MAX_DISTRACTOR_COUNT,
    mustAgreeInNumber: showsNumber(fact),
  }).filter(
    (distractor) =>
      distractor.kindMatch === 'close' &&
      distractor.similarity >= MIN_SIMILARITY &&
      isContradicted(fact, distractor, index),
  );
  const terms = distractors.map(({ term }) => term);
  if (terms.length === 0 || overlapsOnlyAnswer(fact, terms)) return null;

  return {
    fact,
    score: fact.score - (MCQ_OPTION_COUNT - 1 - terms.length) * PENALTY_PER_MISSING_TERM,
    isReserve: false,
    question: createTermQuestion(fact, distractors, index),
  };
};
