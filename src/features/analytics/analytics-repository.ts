import sql, { raw, type Sql } from 'sql-template-tag';

import type { SqlReader, SqlRow } from '@/types/database';

/**
 * The attempts on one saved source, each reduced to the bucket of its time. Given ascending
 * boundaries, a time's bucket is the number of boundaries that it has reached.
 */
export type SourceAttempts = {
  sourceId: string;
  subjectId: string;
  title: string;
  correctBuckets: number[];
  missedBuckets: number[];
};

/** Builds a binary search. The caller computes local midnights, so SQLite needs no time zone. */
function selectBucket(time: Sql, boundaries: readonly number[]): Sql {
  function selectBetween(lowBucket: number, highBucket: number): Sql {
    if (lowBucket === highBucket) return raw(String(lowBucket));
    const middleBucket = Math.floor((lowBucket + highBucket) / 2);
    return sql`IIF(${time} < ${boundaries[middleBucket]},
      ${selectBetween(lowBucket, middleBucket)}, ${selectBetween(middleBucket + 1, highBucket)})`;
  }
  return selectBetween(0, boundaries.length);
}

/** Like every figure of Analytics, it ignores unsaved sources and flagged questions. */
export async function findFirstAnsweredAt(reader: SqlReader): Promise<number | null> {
  const attempt = await reader.getFirst<{ answeredAt: number }>(sql`
    SELECT answeredAt FROM Attempt CROSS JOIN QuestionProgress USING (questionId)
    WHERE subjectId IS NOT NULL
    ORDER BY answeredAt LIMIT 1`);
  return attempt?.answeredAt ?? null;
}

export async function listSourceAttempts(
  reader: SqlReader,
  boundaries: readonly number[],
): Promise<SourceAttempts[]> {
  const bucket = selectBucket(sql`answeredAt`, boundaries);
  // CROSS JOIN fixes the join order, so that each source's attempts arrive together. Grouping by
  // bucket as well would sort every attempt, which takes longer than reading them.
  const rows = await reader.getAll<SqlRow<SourceAttempts>>(sql`
    SELECT sourceId, subjectId, title,
      json_group_array(${bucket}) FILTER (WHERE correct) AS correctBuckets,
      json_group_array(${bucket}) FILTER (WHERE NOT correct) AS missedBuckets
    FROM Source
    CROSS JOIN Question ON Question.sourceId = Source.id
    CROSS JOIN Attempt ON Attempt.questionId = Question.id
    WHERE isSaved AND NOT flagged
    GROUP BY Source.id`);
  return rows.map((row) => ({
    ...row,
    correctBuckets: JSON.parse(row.correctBuckets),
    missedBuckets: JSON.parse(row.missedBuckets),
  }));
}

/** Counts the items that fall due before each of `dayEnds`. The first day includes overdue ones. */
export async function countDueItemsByDay(
  reader: SqlReader,
  dayEnds: readonly number[],
): Promise<number[]> {
  const rows = await reader.getAll<{ dayIndex: number; itemCount: number }>(sql`
    SELECT ${selectBucket(sql`dueAt`, dayEnds)} AS dayIndex, COUNT(*) AS itemCount
    FROM ActiveReviewItem GROUP BY dayIndex`);
  return dayEnds.map((_end, index) => rows.find((row) => row.dayIndex === index)?.itemCount ?? 0);
}
