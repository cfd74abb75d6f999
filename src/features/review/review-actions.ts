import { applyTierLimits } from '@/features/billing/apply-tier-limits';
import { hasQuota } from '@/features/billing/tier-checks';
import { getQuestion } from '@/features/questions/question-repository';
import { listQuestionAttempts } from '@/features/quiz/attempt-repository';
import {
  deleteReviewItem,
  findReviewItem,
  upsertReviewItem,
} from '@/features/review/review-repository';
import { computeSchedule } from '@/features/review/scheduler';
import { getSource } from '@/features/sources/source-repository';
import type { Transaction } from '@/types/database';
import type { Attempt } from '@/types/quiz';
import type { ReviewItem } from '@/types/review';
import type { Crypto, StorageServices } from '@/types/services';

/** Stores the schedule that the question's attempts give. Without a miss, it deletes the item. */
export async function recomputeReviewItem(
  transaction: Transaction,
  { id, questionId }: Pick<ReviewItem, 'id' | 'questionId'>,
): Promise<void> {
  const schedule = computeSchedule(await listQuestionAttempts(transaction, questionId));
  if (schedule === null) {
    await deleteReviewItem(transaction, questionId);
  } else {
    await upsertReviewItem(transaction, { id, questionId, ...schedule });
  }
}

/**
 * Applies a stored or overridden attempt to the review loop. An existing item always updates. A
 * miss creates one only if its source is saved and the tier has room.
 */
export async function scheduleReview(
  transaction: Transaction,
  crypto: Crypto,
  { questionId, correct }: Attempt,
): Promise<void> {
  const item = await findReviewItem(transaction, questionId);
  if (item !== null) {
    await recomputeReviewItem(transaction, item);
  } else if (!correct && (await canAddReviewItem(transaction, questionId))) {
    await recomputeReviewItem(transaction, { id: crypto.createId(), questionId });
  }
}

async function canAddReviewItem(transaction: Transaction, questionId: string): Promise<boolean> {
  const { sourceId } = await getQuestion(transaction, questionId);
  const source = await getSource(transaction, sourceId);
  return source.isSaved && !source.isLocked && hasQuota(transaction, 'reviewItems', 1);
}

export function removeFromReview({ database }: StorageServices, questionId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await deleteReviewItem(transaction, questionId);
    await applyTierLimits(transaction);
  });
}
