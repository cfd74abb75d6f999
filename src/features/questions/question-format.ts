import type { QuestionType } from '@/types/question';

export const QUESTION_TYPES = ['mcq', 'tf', 'short'] as const satisfies readonly QuestionType[];

export const QUESTION_TYPE_LABELS: Record<QuestionType, string> = {
  mcq: 'Multiple choice',
  tf: 'True or false',
  short: 'Short answer',
};

export const CLOZE_GAP = '_____';

export const MCQ_OPTION_COUNT = 4;

export const TRUE_FALSE_OPTIONS = ['True', 'False'] as const;

/** Returns `prompt` for a screen reader, which would skip or spell out the gap's underscores. */
export function formatSpokenPrompt(prompt: string): string {
  return prompt.replaceAll(CLOZE_GAP, 'blank');
}
