import { keyBy } from 'es-toolkit';

import { listQuestions } from '@/features/questions/question-repository';
import { listSessionAttempts } from '@/features/quiz/attempt-repository';
import type { SqlReader } from '@/types/database';
import type { Question } from '@/types/question';
import type { QuizSession } from '@/types/quiz';

export type SessionProgress = {
  answeredCount: number;
  /** The questions that an exam has yet to draw. Other modes choose all theirs at the start. */
  undrawnCount: number;
  /** Excludes unanswered questions that were flagged or deleted after they were chosen. */
  totalCount: number;
  /** Chosen but unanswered, in the order to ask. */
  pendingQuestions: Question[];
};

export async function getSessionProgress(
  reader: SqlReader,
  session: QuizSession,
): Promise<SessionProgress> {
  const attempts = await listSessionAttempts(reader, session.id);
  const answeredIds = new Set(attempts.map((attempt) => attempt.questionId));
  const unansweredIds = session.questionIds.filter((id) => !answeredIds.has(id));
  const questionsById = keyBy(
    await listQuestions(reader, unansweredIds),
    (question) => question.id,
  );
  const pendingQuestions = unansweredIds
    .flatMap((id) => questionsById[id] ?? [])
    .filter((question) => !question.flagged);
  const undrawnCount = session.questionCount - session.questionIds.length;

  return {
    answeredCount: attempts.length,
    undrawnCount,
    totalCount: attempts.length + pendingQuestions.length + undrawnCount,
    pendingQuestions,
  };
}
