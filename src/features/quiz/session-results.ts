import { keyBy, sumBy } from 'es-toolkit';

import { listQuestions } from '@/features/questions/question-repository';
import {
  listSessionAttempts,
  listUnscheduledSessionMisses,
} from '@/features/quiz/attempt-repository';
import { getSession } from '@/features/quiz/session-repository';
import { listSources } from '@/features/sources/source-repository';
import type { SqlReader } from '@/types/database';
import type { Question } from '@/types/question';
import type { Attempt, QuizSession } from '@/types/quiz';

export type AnsweredQuestion = { question: Question; attempt: Attempt };

export type SessionResults = {
  session: QuizSession;
  durationMs: number;
  /** In the order answered, without flagged questions. */
  answers: AnsweredQuestion[];
  flaggedAnswerCount: number;
  unsavedSourceIds: string[];
  /** Misses that are not in the review loop: their source is unsaved, or the loop was full. */
  unscheduledMissCount: number;
};

export async function getSessionResults(
  reader: SqlReader,
  sessionId: string,
): Promise<SessionResults> {
  const session = await getSession(reader, sessionId);
  const attempts = await listSessionAttempts(reader, sessionId);
  const questionsById = keyBy(
    await listQuestions(reader, session.questionIds),
    (question) => question.id,
  );
  const sources = await listSources(reader, session.sourceIds);
  const unscheduledMisses = await listUnscheduledSessionMisses(reader, sessionId);

  return {
    session,
    durationMs: getDurationMs(session, attempts),
    answers: attempts.flatMap((attempt) => {
      const question = questionsById[attempt.questionId];
      return question && !question.flagged ? [{ question, attempt }] : [];
    }),
    flaggedAnswerCount: attempts.filter(({ questionId }) => questionsById[questionId]?.flagged)
      .length,
    unsavedSourceIds: sources.filter((source) => !source.isSaved).map((source) => source.id),
    unscheduledMissCount: unscheduledMisses.length,
  };
}

/** A timer runs throughout. Without one, only the time spent on each question counts. */
function getDurationMs(
  { startedAt, endedAt, timeLimitSec }: QuizSession,
  attempts: readonly Attempt[],
): number {
  if (timeLimitSec !== null && endedAt !== null) return endedAt - startedAt;
  return sumBy(attempts, (attempt) => attempt.durationMs);
}
