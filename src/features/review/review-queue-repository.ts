import sql from 'sql-template-tag';

import type { SqlReader } from '@/types/database';
import type { ReviewItem } from '@/types/review';

export type DueReviewItem = Pick<ReviewItem, 'questionId' | 'dueAt' | 'lapses'> & {
  prompt: string;
  subjectName: string;
  subjectColor: string;
};

/** Returns up to `maxCount` items due at `now`, the longest overdue first. */
export function listDueReviewItems(
  reader: SqlReader,
  now: number,
  maxCount: number,
): Promise<DueReviewItem[]> {
  return reader.getAll(sql`
    SELECT questionId, dueAt, lapses, Question.prompt,
      Subject.name AS subjectName, Subject.color AS subjectColor
    FROM ActiveReviewItem
    JOIN Question ON Question.id = questionId
    JOIN Source ON Source.id = Question.sourceId
    JOIN Subject ON Subject.id = Source.subjectId
    WHERE dueAt <= ${now}
    ORDER BY dueAt LIMIT ${maxCount}`);
}

export async function countReviewItemsDueBy(reader: SqlReader, time: number): Promise<number> {
  const { itemCount } = await reader.getOne<{ itemCount: number }>(
    sql`SELECT COUNT(*) AS itemCount FROM ActiveReviewItem WHERE dueAt <= ${time}`,
  );
  return itemCount;
}

/** Returns the first due time after `now`, or null if there is none. */
export async function findNextDueAt(reader: SqlReader, now: number): Promise<number | null> {
  const item = await reader.getFirst<{ dueAt: number }>(
    sql`SELECT dueAt FROM ActiveReviewItem WHERE dueAt > ${now} ORDER BY dueAt LIMIT 1`,
  );
  return item?.dueAt ?? null;
}

/** Counts the items that an upgrade would bring back. */
export async function countSuspendedReviewItems(reader: SqlReader): Promise<number> {
  const { itemCount } = await reader.getOne<{ itemCount: number }>(sql`
    SELECT COUNT(*) AS itemCount FROM ReviewItem JOIN Question ON Question.id = questionId
    WHERE isSuspended = 1 AND NOT flagged`);
  return itemCount;
}
