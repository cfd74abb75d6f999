import { assertQuota, assertUnlocked } from '@/features/billing/tier-checks';
import {
  listUnscheduledSessionMisses,
  listUnscheduledSourceMisses,
} from '@/features/quiz/attempt-repository';
import { getSession } from '@/features/quiz/session-repository';
import { recomputeReviewItem } from '@/features/review/review-actions';
import { assignSourcesToSubject, listSources } from '@/features/sources/source-repository';
import { getSubject } from '@/features/subjects/subject-repository';
import type { Transaction } from '@/types/database';
import type { Crypto } from '@/types/services';

/**
 * Saves a quick quiz's sources to a subject and schedules every miss on them. Past a Free limit it
 * throws `TierLimitError`, so that the transaction saves nothing.
 */
export async function saveQuickQuiz(
  transaction: Transaction,
  crypto: Crypto,
  { sourceIds, subjectId }: { sourceIds: readonly string[]; subjectId: string },
): Promise<void> {
  assertUnlocked(await getSubject(transaction, subjectId));
  await assertQuota(transaction, 'sources', sourceIds.length);
  await assignSourcesToSubject(transaction, sourceIds, subjectId);
  await addReviewItems(
    transaction,
    crypto,
    await listUnscheduledSourceMisses(transaction, sourceIds),
  );
}

/** Schedules the misses of a session that did not fit the Free limit when they were answered. */
export async function saveRemainingMisses(
  transaction: Transaction,
  crypto: Crypto,
  sessionId: string,
): Promise<void> {
  const { sourceIds } = await getSession(transaction, sessionId);
  for (const source of await listSources(transaction, sourceIds)) assertUnlocked(source);
  await addReviewItems(
    transaction,
    crypto,
    await listUnscheduledSessionMisses(transaction, sessionId),
  );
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
