import sql from 'sql-template-tag';

import { recomputeReviewItem } from '@/features/review/review-actions';
import { deleteReviewItem } from '@/features/review/review-repository';
import { selectValues } from '@/lib/database/select-values';
import type { Transaction } from '@/types/database';
import type { Crypto } from '@/types/services';

/**
 * Derives the review items of the questions with `hashes` from their attempts. A question is in
 * review while it has a miss that no device has removed from review.
 */
export async function reconcileReviewItems(
  transaction: Transaction,
  crypto: Crypto,
  hashes: readonly string[],
): Promise<void> {
  const questions = await transaction.getAll<{ questionId: string; isInReview: number }>(sql`
    SELECT id AS questionId, EXISTS (
      SELECT 1 FROM Miss
      WHERE Miss.questionId = SavedQuestion.id
        AND NOT EXISTS (SELECT 1 FROM SyncTombstone WHERE target = 'miss' AND id = Miss.id)
    ) AS isInReview
    FROM SavedQuestion WHERE hash IN ${selectValues(hashes)}`);

  for (const { questionId, isInReview } of questions) {
    if (isInReview) {
      await recomputeReviewItem(transaction, { id: crypto.createId(), questionId });
    } else {
      await deleteReviewItem(transaction, questionId);
    }
  }
}
