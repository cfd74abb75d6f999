import sql from 'sql-template-tag';

import type { SqlReader, Transaction } from '@/types/database';
import type { ReviewItem } from '@/types/review';

export function findReviewItem(reader: SqlReader, questionId: string): Promise<ReviewItem | null> {
  return reader.getFirst(sql`
    SELECT id, questionId, ease, intervalDays, dueAt, lapses, repetitions, state
    FROM ReviewItem WHERE questionId = ${questionId}`);
}

/** An existing item keeps its id, and stays suspended if it is. */
export async function upsertReviewItem(
  transaction: Transaction,
  { id, questionId, ease, intervalDays, dueAt, lapses, repetitions }: Omit<ReviewItem, 'state'>,
): Promise<void> {
  await transaction.run(sql`
    INSERT INTO ReviewItem (id, questionId, ease, intervalDays, dueAt, lapses, repetitions)
    VALUES (${id}, ${questionId}, ${ease}, ${intervalDays}, ${dueAt}, ${lapses}, ${repetitions})
    ON CONFLICT (questionId) DO UPDATE
    SET ease = ${ease}, intervalDays = ${intervalDays}, dueAt = ${dueAt}, lapses = ${lapses},
      repetitions = ${repetitions}`);
}

export async function deleteReviewItem(
  transaction: Transaction,
  questionId: string,
): Promise<void> {
  await transaction.run(sql`DELETE FROM ReviewItem WHERE questionId = ${questionId}`);
}
