import sql, { join, type Sql } from 'sql-template-tag';

import type { Timeline } from '@/features/analytics/periods';
import type { SqlReader } from '@/types/database';

/** The `periodIndex` of a time before the first period. */
export const PREVIOUS_PERIOD_INDEX = -1;

const MAX_WEAK_SOURCE_COUNT = 5;

export type PeriodTally = { periodIndex: number; attemptCount: number; correctCount: number };

export type WeakSource = { id: string; title: string; accuracy: number };

/** A flagged question is a bad one, so its attempts say nothing about the learner. */
const COUNTED_ATTEMPTS = sql`
  Source
  JOIN Question ON Question.sourceId = Source.id AND NOT Question.flagged
  JOIN Attempt ON Attempt.questionId = Question.id`;

/** The caller computes local midnights, so SQLite needs no knowledge of time zones. */
function selectPeriodIndex(time: Sql, periodStarts: readonly number[]): Sql {
  const branches = periodStarts.map((start, index) => sql`WHEN ${time} >= ${start} THEN ${index}`);
  return sql`CASE ${join(branches.toReversed(), ' ')} ELSE ${PREVIOUS_PERIOD_INDEX} END`;
}

export async function findFirstAnsweredAt(reader: SqlReader): Promise<number | null> {
  const { answeredAt } = await reader.getOne<{ answeredAt: number | null }>(sql`
    SELECT MIN((SELECT MIN(answeredAt) FROM Attempt WHERE questionId = Question.id)) AS answeredAt
    FROM Source JOIN Question ON Question.sourceId = Source.id
    WHERE Source.isSaved AND NOT Question.flagged`);
  return answeredAt;
}

/** Returns a tally for each period in which the subject has attempts, the oldest first. */
export function listPeriodTallies(
  reader: SqlReader,
  subjectId: string,
  { periodStarts, previousStart }: Timeline,
): Promise<PeriodTally[]> {
  return reader.getAll(sql`
    SELECT ${selectPeriodIndex(sql`answeredAt`, periodStarts)} AS periodIndex,
      COUNT(*) AS attemptCount, SUM(correct) AS correctCount
    FROM ${COUNTED_ATTEMPTS}
    WHERE Source.subjectId = ${subjectId} AND answeredAt >= ${previousStart}
    GROUP BY periodIndex ORDER BY periodIndex`);
}

/** Returns the saved sources that have a miss, by their accuracy over all time, the lowest first. */
export function listWeakestSources(reader: SqlReader): Promise<WeakSource[]> {
  return reader.getAll(sql`
    SELECT Source.id, Source.title, AVG(correct) AS accuracy
    FROM ${COUNTED_ATTEMPTS}
    WHERE Source.isSaved
    GROUP BY Source.id HAVING accuracy < 1
    ORDER BY accuracy, COUNT(*) DESC
    LIMIT ${MAX_WEAK_SOURCE_COUNT}`);
}

/** Counts the items due before `end` for each of `dayStarts`. The first day includes overdue ones. */
export async function countDueItemsByDay(
  reader: SqlReader,
  dayStarts: readonly number[],
  end: number,
): Promise<number[]> {
  const rows = await reader.getAll<{ dayIndex: number; itemCount: number }>(sql`
    SELECT MAX(0, ${selectPeriodIndex(sql`dueAt`, dayStarts)}) AS dayIndex, COUNT(*) AS itemCount
    FROM ActiveReviewItem WHERE dueAt < ${end}
    GROUP BY dayIndex`);
  return dayStarts.map(
    (_start, index) => rows.find((row) => row.dayIndex === index)?.itemCount ?? 0,
  );
}
