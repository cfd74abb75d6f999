import {
  getAttempt,
  insertAttempt,
  listSessionAttempts,
  updateAttemptGrade,
} from '@/features/quiz/attempt-repository';
import { type Grade, gradeShortAnswer } from '@/features/quiz/grade-short-answer';
import { isPastDeadline, SessionEndedError } from '@/features/quiz/session-deadline';
import { adjustSessionScore, getSession } from '@/features/quiz/session-repository';
import { scheduleReview } from '@/features/review/review-actions';
import { listPages } from '@/features/sources/page-repository';
import type { SqlReader, Transaction } from '@/types/database';
import type { Question } from '@/types/question';
import type { Attempt } from '@/types/quiz';
import type { Crypto, StorageServices } from '@/types/services';

type Submission = {
  sessionId: string;
  question: Question;
  /** Empty for "I don't know". */
  response: string;
  durationMs: number;
};

export type Verdict = { attempt: Attempt; hasTypo: boolean };

export type GradeOverride = { attemptId: string; correct: boolean };

/**
 * Grades and stores an answer. A repeated submission returns the first attempt unchanged, and a
 * late one rejects with `SessionEndedError`.
 */
export function submitAnswer(
  { database, clock, crypto }: StorageServices,
  { sessionId, question, response, durationMs }: Submission,
): Promise<Verdict> {
  return database.runTransaction(async (transaction) => {
    const attempts = await listSessionAttempts(transaction, sessionId);
    const storedAttempt = attempts.find((attempt) => attempt.questionId === question.id);
    if (storedAttempt) return { attempt: storedAttempt, hasTypo: false };

    const answeredAt = clock.getNow();
    const session = await getSession(transaction, sessionId);
    if (session.endedAt !== null || isPastDeadline(session, answeredAt)) {
      throw new SessionEndedError(sessionId);
    }

    const grade = await gradeResponse(transaction, question, response);
    const attempt: Attempt = {
      id: crypto.createId(),
      sessionId,
      questionId: question.id,
      response,
      correct: grade !== 'incorrect',
      answeredAt,
      durationMs,
      revision: 0,
    };
    await recordAttempt(transaction, crypto, attempt);
    return { attempt, hasTypo: grade === 'typo' };
  });
}

/** Stores `attempt` and applies it to the score and the review loop. */
export async function recordAttempt(
  transaction: Transaction,
  crypto: Crypto,
  attempt: Attempt,
): Promise<void> {
  await insertAttempt(transaction, attempt);
  await adjustSessionScore(transaction, attempt.sessionId, Number(attempt.correct));
  await scheduleReview(transaction, crypto, attempt);
}

export function overrideGrade(
  { database, crypto }: StorageServices,
  { attemptId, correct }: GradeOverride,
): Promise<Attempt> {
  return database.runTransaction(async (transaction) => {
    const storedAttempt = await getAttempt(transaction, attemptId);
    const attempt = { ...storedAttempt, correct, revision: storedAttempt.revision + 1 };
    await updateAttemptGrade(transaction, attempt);
    const scoreChange = Number(correct) - Number(storedAttempt.correct);
    await adjustSessionScore(transaction, attempt.sessionId, scoreChange);
    await scheduleReview(transaction, crypto, attempt);
    return attempt;
  });
}

async function gradeResponse(
  reader: SqlReader,
  question: Question,
  response: string,
): Promise<Grade> {
  if (question.type !== 'short') return response === question.answer ? 'correct' : 'incorrect';

  const pages = await listPages(reader, question.sourceId);
  const sourceText = pages.map((page) => page.text).join('\n');
  return gradeShortAnswer({ response, acceptedAnswers: question.acceptedAnswers, sourceText });
}
