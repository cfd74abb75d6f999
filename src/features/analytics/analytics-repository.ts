import sql, { type Sql } from 'sql-template-tag';

import type { Timeline } from '@/features/analytics/periods';
import type { SqlReader } from '@/types/database';

/** The `periodIndex` of a time before the first period. */
export const PREVIOUS_PERIOD_INDEX = -1;

const MAX_WEAK_SOURCE_COUNT = 5;

export type PeriodTally = { periodIndex: number; attemptCount: number; correctCount: number };

export type WeakSource = { id: string; title: string; accuracy: number };

// A flagged question is a bad one, so its attempts say nothing about the learner.
// CROSS JOIN fixes the join order, so that each source's attempts arrive together and need no sort.
const COUNTED_ATTEMPTS = sql`
  Source
  CROSS JOIN Question ON Question.sourceId = Source.id AND NOT Question.flagged
  CROSS JOIN Attempt ON Attempt.questionId = Question.id`;

/**
 * Builds a binary search for `time` in `periodStarts`. The caller computes those local midnights,
 * so SQLite needs no knowledge of time zones.
 */
function selectPeriodIndex(time: Sql, periodStarts: readonly number[]): Sql {
  function selectBetween(lowIndex: number, highIndex: number): Sql {
    if (lowIndex === highIndex) return sql`${lowIndex}`;
    const middleIndex = Math.floor((lowIndex + highIndex + 1) / 2);
    return sql`IIF(${time} < ${periodStarts[middleIndex]},
      ${selectBetween(lowIndex, middleIndex - 1)}, ${selectBetween(middleIndex, highIndex)})`;
  }
  return selectBetween(PREVIOUS_PERIOD_INDEX, periodStarts.length - 1);
}

export async function findFirstAnsweredAt(reader: SqlReader): Promise<number | null> {
  const attempt = await reader.getFirst<{ answeredAt: number }>(sql`
    SELECT answeredAt FROM Attempt CROSS JOIN QuestionProgress USING (questionId)
    WHERE subjectId IS NOT NULL
    ORDER BY answeredAt LIMIT 1`);
  return attempt?.answeredAt ?? null;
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
