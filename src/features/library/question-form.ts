import { isEqual, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import {
  CLOZE_GAP,
  MCQ_OPTION_COUNT,
  TRUE_FALSE_OPTIONS,
} from '@/features/questions/question-format';
import { getAnswerKey } from '@/features/quiz/grade-short-answer';
import { singleLineSchema } from '@/lib/single-line-schema';
import type { Question, QuestionType } from '@/types/question';

export const MAX_ACCEPTED_ANSWER_COUNT = 10;

const MAX_PROMPT_LENGTH = 500;
const MAX_ANSWER_LENGTH = 300;
const TYPED_GAP = /(?<!\w)_{3,}(?!\w)/g;

function createTextSchema(emptyMessage: string, maxLength: number): z.ZodString {
  return singleLineSchema
    .overwrite((text) => text.replace(TYPED_GAP, CLOZE_GAP))
    .min(1, emptyMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
}

const fieldsSchema = z.object({
  prompt: createTextSchema('Write the question.', MAX_PROMPT_LENGTH),
  /** The options, or for a short answer every accepted answer. */
  choices: z
    .array(z.object({ text: createTextSchema('Fill in this answer.', MAX_ANSWER_LENGTH) }))
    .max(MAX_ACCEPTED_ANSWER_COUNT),
  /** The index of the answer in `choices`. */
  answerIndex: z.int().nonnegative(),
});

export type QuestionForm = z.infer<typeof fieldsSchema>;

export function createQuestionFormSchema(type: QuestionType): typeof fieldsSchema {
  return fieldsSchema
    .refine((form) => form.answerIndex < form.choices.length, 'answerIndex is outside choices')
    .refine((form) => hasValidChoices(form, type), `choices do not fit type ${type}`)
    .superRefine(({ choices }, context) => {
      const keys = choices.map(({ text }) => getChoiceKey(text));
      for (const [index, key] of keys.entries()) {
        if (key === '' || keys.indexOf(key) === index) continue;
        context.addIssue({
          code: 'custom',
          path: ['choices', index, 'text'],
          message:
            type === 'mcq'
              ? 'Make this different from the other options.'
              : 'That’s already accepted.',
        });
      }
    });
}

export function createQuestionForm(question: Question): QuestionForm {
  const { type, prompt, options, answer, acceptedAnswers } = question;
  const texts = type === 'short' ? uniqBy([answer, ...acceptedAnswers], getChoiceKey) : options;
  return { prompt, choices: texts.map((text) => ({ text })), answerIndex: texts.indexOf(answer) };
}

function hasValidChoices({ choices }: QuestionForm, type: QuestionType): boolean {
  const texts = choices.map(({ text }) => text);
  if (type === 'tf') return isEqual(texts, TRUE_FALSE_OPTIONS);
  return type === 'short' || texts.length === MCQ_OPTION_COUNT;
}

/** An answer of punctuation alone, such as ";", has an empty answer key and is graded as typed. */
function getChoiceKey(text: string): string {
  return getAnswerKey(text) || text;
}
