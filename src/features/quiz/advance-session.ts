import { extendExam } from '@/features/exam/extend-exam';
import { recordAttempt } from '@/features/quiz/answer-actions';
import { getDeadline } from '@/features/quiz/session-deadline';
import { getSessionProgress } from '@/features/quiz/session-progress';
import { getSession, markSessionEnded } from '@/features/quiz/session-repository';
import { createRandomSource, deriveSeed, shuffleItems } from '@/lib/random';
import type { Transaction } from '@/types/database';
import type { Question } from '@/types/question';
import type { QuizSession } from '@/types/quiz';
import type { StorageServices } from '@/types/services';

export type QuizStep = {
  session: QuizSession;
  /** Its `options` are in this round's order. */
  question: Question;
  answeredCount: number;
  totalCount: number;
};

/** Returns the session's next unanswered question, or ends the session and returns null. */
export function advanceSession(
  services: StorageServices,
  sessionId: string,
): Promise<QuizStep | null> {
  return services.database.runTransaction(async (transaction) => {
    await endSessionIfExpired(transaction, services, sessionId);
    let session = await getSession(transaction, sessionId);
    if (session.endedAt !== null) return null;

    let progress = await getSessionProgress(transaction, session);
    if (progress.pendingQuestions.length === 0 && progress.undrawnCount > 0) {
      session = await extendExam(transaction, session, 1);
      progress = await getSessionProgress(transaction, session);
    }

    const { answeredCount, totalCount, pendingQuestions } = progress;
    const [question] = pendingQuestions;
    if (question === undefined) {
      await markSessionEnded(transaction, sessionId, services.clock.getNow());
      return null;
    }
    return { session, question: shuffleOptions(question, sessionId), answeredCount, totalCount };
  });
}

/** Ends a session early. Its unanswered questions do not count, unless its deadline has passed. */
export function endSession(services: StorageServices, sessionId: string): Promise<QuizSession> {
  return services.database.runTransaction(async (transaction) => {
    await endSessionIfExpired(transaction, services, sessionId);
    await markSessionEnded(transaction, sessionId, services.clock.getNow());
    return getSession(transaction, sessionId);
  });
}

/**
 * Past the deadline, stores every unanswered and undrawn question as a miss and ends the session.
 * All is dated at the deadline, so the outcome does not depend on when the app was next opened.
 */
async function endSessionIfExpired(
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

function shuffleOptions(question: Question, sessionId: string): Question {
  if (question.type !== 'mcq') return question;
  const random = createRandomSource(deriveSeed(sessionId + question.id));
  return { ...question, options: shuffleItems(question.options, random) };
}
