import { keyBy } from 'es-toolkit';

import { listQuestions } from '@/features/questions/question-repository';
import { listSessionAttempts } from '@/features/quiz/attempt-repository';
import { getSession, markSessionEnded } from '@/features/quiz/session-repository';
import { createRandomSource, deriveSeed, shuffleItems } from '@/lib/random';
import type { SqlReader } from '@/types/database';
import type { Question } from '@/types/question';
import type { QuizSession } from '@/types/quiz';
import type { StorageServices } from '@/types/services';

export type SessionProgress = {
  answeredCount: number;
  /** Excludes unanswered questions that were flagged or deleted after the session started. */
  totalCount: number;
  nextQuestion: Question | undefined;
};

export type QuizStep = Omit<SessionProgress, 'nextQuestion'> & {
  session: QuizSession;
  /** Its `options` are in this round's order. */
  question: Question;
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

  return {
    answeredCount: attempts.length,
    totalCount: attempts.length + pendingQuestions.length,
    nextQuestion: pendingQuestions[0],
  };
}

/** Returns the session's next unanswered question, or ends the session and returns null. */
export function advanceSession(
  { database, clock }: StorageServices,
  sessionId: string,
): Promise<QuizStep | null> {
  return database.runTransaction(async (transaction) => {
    const session = await getSession(transaction, sessionId);
    const { nextQuestion, ...counts } = await getSessionProgress(transaction, session);
    if (nextQuestion === undefined) {
      await markSessionEnded(transaction, sessionId, clock.getNow());
      return null;
    }
    return { session, question: shuffleOptions(nextQuestion, sessionId), ...counts };
  });
}

/** Ends a session before its last question. The unanswered questions do not count. */
export function endSession(
  { database, clock }: StorageServices,
  sessionId: string,
): Promise<QuizSession> {
  return database.runTransaction(async (transaction) => {
    await markSessionEnded(transaction, sessionId, clock.getNow());
    return getSession(transaction, sessionId);
  });
}

function shuffleOptions(question: Question, sessionId: string): Question {
  if (question.type !== 'mcq') return question;
  const random = createRandomSource(deriveSeed(sessionId + question.id));
  return { ...question, options: shuffleItems(question.options, random) };
}
