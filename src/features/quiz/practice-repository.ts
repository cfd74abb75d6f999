import sql from 'sql-template-tag';

import type { SqlReader } from '@/types/database';

const MAX_PRACTICE_QUESTION_COUNT = 10;

export type PracticeScope = { subjectId: string } | { sourceId: string };

/** Ranks due questions first, then missed, then unseen, then the least recently answered. */
export async function listPracticeQuestionIds(
  reader: SqlReader,
  scope: PracticeScope,
  now: number,
): Promise<string[]> {
  const isInScope =
    'subjectId' in scope ? sql`subjectId = ${scope.subjectId}` : sql`sourceId = ${scope.sourceId}`;
  const isDue = sql`NOT isSuspended AND dueAt <= ${now}`;

  const rows = await reader.getAll<{ questionId: string }>(sql`
    SELECT questionId FROM QuestionProgress LEFT JOIN ReviewItem USING (questionId)
    WHERE ${isInScope} AND NOT isLocked
    ORDER BY
      CASE
        WHEN ${isDue} THEN 1
        WHEN lastCorrect = 0 THEN 2
        WHEN lastAnsweredAt IS NULL THEN 3
        ELSE 4
      END,
      CASE WHEN ${isDue} THEN dueAt ELSE lastAnsweredAt END,
      questionId
    LIMIT ${MAX_PRACTICE_QUESTION_COUNT}`);
  return rows.map((row) => row.questionId);
}
