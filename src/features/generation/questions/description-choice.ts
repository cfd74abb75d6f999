import { uniq } from 'es-toolkit';

import { PREDICATE_GROUP } from '@/features/generation/facts/converse';
import { isMainSubject } from '@/features/generation/facts/notes-profile';
import { quoteText } from '@/features/generation/language/text';
import { isInClue } from '@/features/generation/questions/answer-cues';
import { attributeToNotes, mayFitOtherSubject } from '@/features/generation/questions/attribution';
import type { QuestionBuilder } from '@/features/generation/questions/candidate';
import { createChoiceQuestion } from '@/features/generation/questions/choice-question';
import {
  canBeOption,
  findOtherDescriptions,
  getOptionText,
  hasPersonMismatch,
  listOverlappingStems,
  suitsSubject,
  type DescribedFact,
} from '@/features/generation/questions/other-descriptions';
import { findTopic } from '@/features/generation/questions/topic';
import { createPhraseTerm } from '@/features/generation/terms/create-term';
import { MCQ_OPTION_COUNT } from '@/features/questions/question-format';

/** Terms are quicker to read. */
const PENALTY = 0.5;
const PENALTY_PER_UNSUITABLE_OPTION = 0.5;
const PENALTY_PER_PERSON_MISMATCH = 1;
const MAX_LENGTH_RATIO = 1.15;

/** Shows the term, and offers what the notes say of it and of three other terms. */
export const buildDescriptionChoice: QuestionBuilder = (fact, index) => {
  // Whatever its parts do, the main subject can be said to do too.
  if (!canBeOption(fact, index) || isMainSubject(fact, index)) return null;
  const distractors = findOtherDescriptions(fact, index);
  if (distractors.length < MCQ_OPTION_COUNT - 1 || isAnswerOutlier(fact, distractors)) return null;

  const unsuitableCount = distractors.filter((other) => !suitsSubject(fact, other)).length;
  const mismatchCount = distractors.filter((other) => hasPersonMismatch(fact, other)).length;
  const { question } = fact.converse;
  const answer = getOptionText(fact, fact);
  return {
    fact,
    form: 'descriptionChoice',
    score:
      fact.score -
      PENALTY -
      unsuitableCount * PENALTY_PER_UNSUITABLE_OPTION -
      mismatchCount * PENALTY_PER_PERSON_MISMATCH,
    isReserve: unsuitableCount + mismatchCount > 0,
    question: createChoiceQuestion(fact, {
      topic: findTopic(
        { ...fact, clueStems: fact.termStems },
        [fact.term, createPhraseTerm(answer, index.vocabulary)],
        index.vocabulary,
      ),
      prompt: distractors.some(mayFitOtherSubject) ? attributeToNotes(question) : question,
      answer,
      wrongOptions: distractors.map((other) => ({
        option: getOptionText(fact, other),
        explanation: `Your choice describes ${quoteText(other.term.midSentenceText)}.`,
      })),
    }),
  };
};

/** Tells whether only the right option repeats a word of the term, is clearly the longest, or opens unlike all the others. */
function isAnswerOutlier(fact: DescribedFact, distractors: readonly DescribedFact[]): boolean {
  const hasUniqueOverlap = listOverlappingStems(fact, fact).some((stem) =>
    distractors.every((distractor) => !isInClue(stem, distractor)),
  );
  const otherOpenings = uniq(distractors.map(({ clueStems }) => clueStems[0]));
  const isLongest = distractors.every(
    ({ converse }) => fact.converse.text.length > converse.text.length * MAX_LENGTH_RATIO,
  );
  return (
    hasUniqueOverlap ||
    (isLongest && fact.converse.group !== PREDICATE_GROUP) ||
    (otherOpenings.length === 1 && otherOpenings[0] !== fact.clueStems[0])
  );
}
