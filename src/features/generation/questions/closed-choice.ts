import { capitalizeText } from '@/features/generation/language/text';
import { overlapsOnlyAnswer } from '@/features/generation/questions/answer-cues';
import type { QuestionBuilder } from '@/features/generation/questions/candidate';
import { createChoiceQuestion } from '@/features/generation/questions/choice-question';
import { findTopic } from '@/features/generation/questions/topic';
import { explainTerm } from '@/features/generation/questions/wording';
import { createPhraseTerm } from '@/features/generation/terms/create-term';
import { isBothOption } from '@/features/questions/collective-options';

/** Offers the outcomes that the fact's claim lists. */
export const buildClosedChoice: QuestionBuilder = (fact, { vocabulary }) => {
  const choice = fact.claim?.choice;
  if (!choice) return null;
  const otherTerms = choice.counterparts?.map(({ term }) => term);
  if (otherTerms && overlapsOnlyAnswer(fact, otherTerms)) return null;

  return {
    fact,
    form: 'closedChoice',
    score: fact.score,
    isReserve: false,
    question: createChoiceQuestion(fact, {
      topic: findTopic(fact, [createPhraseTerm(choice.answer, vocabulary)], vocabulary),
      prompt: choice.prompt,
      answer: capitalizeText(choice.answer),
      wrongOptions: choice.wrongOptions.map((option) => {
        const counterpart = choice.counterparts?.find(
          ({ term }) => term.text === option || isBothOption(option),
        );
        return {
          option: capitalizeText(option),
          explanation: counterpart
            ? explainTerm(counterpart.term.midSentenceText, counterpart.text)
            : null,
        };
      }),
    }),
  };
};
