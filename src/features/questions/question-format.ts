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
