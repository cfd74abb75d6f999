import { extendExam } from '@/features/exam/extend-exam';
import { recordAttempt } from '@/features/quiz/answer-actions';
import { getDeadline, isPastDeadline } from '@/features/quiz/session-deadline';
import { getSessionProgress } from '@/features/quiz/session-progress';
import {
  getSession,
  listUnfinishedSessions,
  markResultsUnseen,
  markSessionEnded,
} from '@/features/quiz/session-repository';
import type { SqlReader, Transaction } from '@/types/database';
import type { StorageServices } from '@/types/services';

/** Returns the ids of the exams that are past their deadline but have not been ended. */
export async function listExpiredExamIds(reader: SqlReader, now: number): Promise<string[]> {
  const sessions = await listUnfinishedSessions(reader);
  return sessions.filter((session) => isPastDeadline(session, now)).map((session) => session.id);
}

export async function listUpcomingDeadlines(reader: SqlReader, now: number): Promise<number[]> {
  const sessions = await listUnfinishedSessions(reader);
  return sessions
    .flatMap((session) => getDeadline(session) ?? [])
    .filter((deadline) => deadline > now);
}

/** Ends every expired exam. Home offers their results until the learner opens them. */
export async function recordExamExpiries(
  transaction: Transaction,
  services: StorageServices,
): Promise<void> {
  for (const sessionId of await listExpiredExamIds(transaction, services.clock.getNow())) {
    await endSessionIfExpired(transaction, services, sessionId);
    await markResultsUnseen(transaction, sessionId);
  }
}

export function endExpiredExams(services: StorageServices): Promise<void> {
  return services.database.runTransaction((transaction) =>
    recordExamExpiries(transaction, services),
  );
}

/**
 * Past the deadline, stores every unanswered and undrawn question as a miss and ends the session.
 * All is dated at the deadline, so the outcome does not depend on when the app was next opened.
 */
export async function endSessionIfExpired(
  transaction: Transaction,
  { clock, crypto }: StorageServices,
  sessionId: string,
): Promise<void> {
  const session = await getSession(transaction, sessionId);
  const deadline = getDeadline(session);
  if (session.endedAt !== null || deadline === null || clock.getNow() < deadline) return;

  const fullSession = await extendExam(transaction, session, session.questionCount);
  const { pendingQuestions } = await getSessionProgress(transaction, fullSession);
  for (const question of pendingQuestions) {
    await recordAttempt(transaction, crypto, {
      id: crypto.createId(),
      sessionId,
      questionId: question.id,
      response: '',
      correct: false,
      answeredAt: deadline,
      durationMs: 0,
      revision: 0,
    });
  }
  await markSessionEnded(transaction, sessionId, deadline);
}
