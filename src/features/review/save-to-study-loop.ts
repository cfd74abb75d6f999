import { assertQuota, assertUnlocked } from '@/features/billing/tier-checks';
import {
  listUnscheduledSessionMisses,
  listUnscheduledSourceMisses,
} from '@/features/quiz/attempt-repository';
import { getSession } from '@/features/quiz/session-repository';
import { recomputeReviewItem } from '@/features/review/review-actions';
import { assignSourcesToSubject, listSources } from '@/features/sources/source-repository';
import { writeSubject } from '@/features/subjects/subject-actions';
import type { SubjectForm } from '@/features/subjects/subject-form';
import { getSubject } from '@/features/subjects/subject-repository';
import type { Transaction } from '@/types/database';
import type { Crypto, StorageServices } from '@/types/services';

type QuickQuizAssignment = { sourceIds: readonly string[]; subjectId: string };

/**
 * Saves a quick quiz's sources to a subject and schedules every miss on them. Past a Free limit it
 * throws `TierLimitError` and saves nothing.
 */
export function saveQuickQuiz(
  { database, crypto }: StorageServices,
  assignment: QuickQuizAssignment,
): Promise<void> {
  return database.runTransaction((transaction) => assignQuickQuiz(transaction, crypto, assignment));
}

/** Like `saveQuickQuiz`, but creates the subject in the same transaction and returns its id. */
export function saveQuickQuizToNewSubject(
  { database, clock, crypto }: StorageServices,
  { sourceIds, ...form }: SubjectForm & { sourceIds: readonly string[] },
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const subjectId = crypto.createId();
    await writeSubject(transaction, { id: subjectId, ...form }, clock.getNow());
    await assignQuickQuiz(transaction, crypto, { sourceIds, subjectId });
    return subjectId;
  });
}

/** Schedules the misses of a session that did not fit the Free limit when they were answered. */
export function saveRemainingMisses(
  { database, crypto }: StorageServices,
  sessionId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { sourceIds } = await getSession(transaction, sessionId);
    for (const source of await listSources(transaction, sourceIds)) assertUnlocked(source);
    const questionIds = await listUnscheduledSessionMisses(transaction, sessionId);
    await addReviewItems(transaction, crypto, questionIds);
  });
}

async function assignQuickQuiz(
  transaction: Transaction,
  crypto: Crypto,
  { sourceIds, subjectId }: QuickQuizAssignment,
): Promise<void> {
  assertUnlocked(await getSubject(transaction, subjectId));
  await assertQuota(transaction, 'sources', sourceIds.length);
  await assignSourcesToSubject(transaction, sourceIds, subjectId);
  const questionIds = await listUnscheduledSourceMisses(transaction, sourceIds);
  await addReviewItems(transaction, crypto, questionIds);
}

async function addReviewItems(
  transaction: Transaction,
  crypto: Crypto,
  questionIds: readonly string[],
): Promise<void> {
  await assertQuota(transaction, 'reviewItems', questionIds.length);
  for (const questionId of questionIds) {
    await recomputeReviewItem(transaction, { id: crypto.createId(), questionId });
  }
}
