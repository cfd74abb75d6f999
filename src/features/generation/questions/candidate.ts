import type { Fact } from '@/features/generation/facts/fact';
import type { Distractor } from '@/features/generation/questions/distractors';
import type { FactIndex } from '@/features/generation/questions/fact-index';
import type { QuestionDraft } from '@/types/question';

export type QuestionForm =
  | 'termChoice'
  | 'descriptionChoice'
  | 'contrastChoice'
  | 'closedChoice'
  | 'expansionChoice'
  | 'trueStatement'
  | 'falseStatement'
  | 'shortAnswer'
  | 'narrowGap';

/** A question with the fact that it asks. `score` is on the scale of `Fact.score` until the ranking replaces it. */
export type Candidate = {
  question: QuestionDraft;
  fact: Fact;
  form: QuestionForm;
  /** The other terms that the options or a false statement show. */
  distractors?: readonly Distractor[];
  score: number;
  /** The key is right, but the question is easily guessed or open to other answers. */
  isReserve: boolean;
};

/** Returns null when the fact makes no sound question of the builder's type. */
export type QuestionBuilder = (fact: Fact, index: FactIndex) => Candidate | null;

/** The most that a builder adds to a fact's score. */
export const MAX_BUILDER_BONUS = 1;
