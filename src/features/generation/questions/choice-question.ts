import type { Fact } from '@/features/generation/facts/fact';
import { explainFact } from '@/features/generation/questions/wording';
import { arrangeOptions } from '@/features/questions/collective-options';
import { createRandomSource, deriveSeed } from '@/lib/random';
import type { QuestionDraft } from '@/types/question';

/** `explanation` is null for an option that the notes say nothing about. */
export type WrongOption = { option: string; explanation: string | null };

type Choice = {
  topic: string | null;
  prompt: string;
  answer: string;
  wrongOptions: WrongOption[];
};

export function createChoiceQuestion(
  fact: Fact,
  { topic, prompt, answer, wrongOptions }: Choice,
): QuestionDraft {
  const options = [answer, ...wrongOptions.map(({ option }) => option)];
  return {
    ...fact.span,
    type: 'mcq',
    topic,
    prompt,
    options: arrangeOptions(options, createRandomSource(deriveSeed(prompt))),
    answer,
    acceptedAnswers: [answer],
    explanation: explainFact(fact),
    optionExplanations: wrongOptions.flatMap(({ option, explanation }) =>
      explanation ? { option, explanation } : [],
    ),
    generator: 'ruleBased',
  };
}
