import { compact, uniq } from 'es-toolkit';

import { assertUnlocked } from '@/features/billing/tier-checks';
import { listQuestions } from '@/features/questions/question-repository';
import { listPracticeQuestionIds, type PracticeScope } from '@/features/quiz/practice-repository';
import {
  insertSession,
  listUnfinishedSessions,
  markSessionEnded,
} from '@/features/quiz/session-repository';
import { listDueReviewItems } from '@/features/review/review-queue-repository';
import { getSource, listSources } from '@/features/sources/source-repository';
import { getSubject } from '@/features/subjects/subject-repository';
import type { Transaction } from '@/types/database';
import type { QuizSession } from '@/types/quiz';
import type { StorageServices } from '@/types/services';

/** A longer queue is reviewed in several rounds. */
export const MAX_REVIEW_QUESTION_COUNT = 30;

type Round = {
  questionIds: string[];
  /** Defaults to the sources of the questions. */
  sourceIds?: string[];
  isReview?: boolean;
};

/** Stores a session and returns its id. A round that draws on an unsaved source is a quick quiz. */
export async function createSession(
  transaction: Transaction,
  { clock, crypto }: Omit<StorageServices, 'database'>,
  { questionIds, sourceIds, isReview = false }: Round,
): Promise<string> {
  const questions = await listQuestions(transaction, questionIds);
  const sources = await listSources(
    transaction,
    sourceIds ?? questions.map((question) => question.sourceId),
  );
  sources.forEach(assertUnlocked);
  const savedMode = isReview ? 'review' : 'practice';
  const mode = sources.every((source) => source.isSaved) ? savedMode : 'quick';
  await endSupersededSessions(transaction, { mode, questionIds }, clock.getNow());

  const id = crypto.createId();
  await insertSession(transaction, {
    id,
    mode,
    subjectIds: uniq(compact(sources.map((source) => source.subjectId))),
    sourceIds: sources.map((source) => source.id),
    questionIds,
    questionCount: questionIds.length,
    score: 0,
    startedAt: clock.getNow(),
    endedAt: null,
    timeLimitSec: null,
  });
  return id;
}

/** Ends the unfinished rounds that a new one repeats, so that Home does not list them all. */
async function endSupersededSessions(
  transaction: Transaction,
  { mode, questionIds }: Pick<QuizSession, 'mode' | 'questionIds'>,
  now: number,
): Promise<void> {
  for (const session of await listUnfinishedSessions(transaction)) {
    const isSuperseded =
      session.mode === mode && session.questionIds.some((id) => questionIds.includes(id));
    if (isSuperseded) await markSessionEnded(transaction, session.id, now);
  }
}

export function startRound(services: StorageServices, round: Round): Promise<string> {
  return services.database.runTransaction((transaction) =>
    createSession(transaction, services, round),
  );
}

/** Returns the session's id, or null if `scope` has no question to practise. */
export function startPractice(
  services: StorageServices,
  scope: PracticeScope,
): Promise<string | null> {
  return services.database.runTransaction(async (transaction) => {
    assertUnlocked(
      'subjectId' in scope
        ? await getSubject(transaction, scope.subjectId)
        : await getSource(transaction, scope.sourceId),
    );
    const questionIds = await listPracticeQuestionIds(transaction, scope, services.clock.getNow());
    return questionIds.length === 0 ? null : createSession(transaction, services, { questionIds });
  });
}

export function startReview(services: StorageServices): Promise<string> {
  return services.database.runTransaction(async (transaction) => {
    const dueItems = await listDueReviewItems(
      transaction,
      services.clock.getNow(),
      MAX_REVIEW_QUESTION_COUNT,
    );
    const questionIds = dueItems.map((item) => item.questionId);
    return createSession(transaction, services, { questionIds, isReview: true });
  });
}
