export type QuizMode = 'quick' | 'practice' | 'review' | 'exam';

export type QuizSession = {
  id: string;
  mode: QuizMode;
  subjectIds: string[];
  /** The sources that the round draws on. Saving or discarding a quick quiz applies to all. */
  sourceIds: string[];
  /** In the order asked. An exam appends each id when it draws the question. */
  questionIds: string[];
  /** Stored with `score`, so that both survive the deletion of the questions. */
  questionCount: number;
  score: number;
  startedAt: number;
  endedAt: number | null;
  timeLimitSec: number | null;
};

export type Attempt = {
  id: string;
  /** Null for an attempt that was synced from another device. */
  sessionId: string | null;
  questionId: string;
  /** Empty for "I don't know", an unanswered exam question or a synced attempt. */
  response: string;
  correct: boolean;
  answeredAt: number;
  durationMs: number;
  /** Starts at 0 and increases with each override of the grade. */
  revision: number;
};
