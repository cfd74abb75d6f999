import type { QuestionDraft, QuestionType } from '@/types/question';
import type { PageText } from '@/types/source';

export type GenerationRequest = {
  pages: readonly PageText[];
  count: number;
  types: readonly QuestionType[];
  /** Questions that the source already has. The generator returns only new ones. */
  existingQuestions: readonly QuestionDraft[];
  seed: number;
  signal: AbortSignal;
  onProgress: (progress: GenerationProgress) => void;
};

export type GenerationProgress = {
  /** Completed share of the work, from 0 to 1. */
  fraction: number;
  readyCount: number;
};

export type QuestionGenerator = {
  /** Returns at most `count` grounded questions. Rejects with `CancelledError` once aborted. */
  generateQuestions: (request: GenerationRequest) => Promise<QuestionDraft[]>;
};
