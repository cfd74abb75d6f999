import { endSessionIfExpired } from '@/features/exam/expire-exam';
import { extendExam } from '@/features/exam/extend-exam';
import { arrangeOptions } from '@/features/questions/collective-options';
import { getSessionProgress } from '@/features/quiz/session-progress';
import { getSession, markResultsSeen, markSessionEnded } from '@/features/quiz/session-repository';
import { createRandomSource, deriveSeed } from '@/lib/random';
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
    if (session.endedAt !== null) {
      await markResultsSeen(transaction, sessionId);
      return null;
    }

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
    await markResultsSeen(transaction, sessionId);
    return getSession(transaction, sessionId);
  });
}

function shuffleOptions(question: Question, sessionId: string): Question {
  if (question.type !== 'mcq') return question;
  const random = createRandomSource(deriveSeed(sessionId + question.id));
  return { ...question, options: arrangeOptions(question.options, random) };
}
