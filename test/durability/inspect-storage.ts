import { difference, isMatch } from 'es-toolkit/compat';
import sql, { raw, type Sql } from 'sql-template-tag';

import { listReferencedPaths } from '@/features/extraction/extraction-repository';
import { listQuestionAttempts } from '@/features/quiz/attempt-repository';
import { computeSchedule } from '@/features/review/scheduler';
import type { SqlReader, SqlValue } from '@/types/database';
import type { ReviewItem } from '@/types/review';
import type { Services } from '@/types/services';

/** Each query returns the rows that have the fault. */
const FAULT_QUERIES: Record<string, Sql> = {
  'corrupt file': sql`SELECT * FROM pragma_integrity_check WHERE integrity_check != 'ok'`,
  'broken foreign key': sql`SELECT * FROM pragma_foreign_key_check`,
  'wrong pageCount': sql`
    SELECT id FROM Source
    WHERE pageCount != (SELECT COUNT(*) FROM SourcePage WHERE sourceId = Source.id)`,
  'wrong source status': sql`
    SELECT id FROM Source
    WHERE status != IIF(errorCode IS NULL, 'ready', 'failed') OR (status = 'ready' AND pageCount = 0)`,
  'span outside its page': sql`
    SELECT Question.id FROM Question JOIN SourcePage USING (sourceId, pageIndex)
    WHERE NOT (0 <= spanStart AND spanStart < spanEnd AND spanEnd <= LENGTH(text))`,
  'span without its answer': sql`
    SELECT Question.id FROM Question JOIN SourcePage USING (sourceId, pageIndex)
    WHERE type != 'tf'
      AND NOT INSTR(LOWER(SUBSTR(text, spanStart + 1, spanEnd - spanStart)), LOWER(answer))`,
  // A score outlives the attempts of deleted questions, so it may exceed the stored ones.
  'wrong score': sql`
    SELECT id FROM QuizSession
    WHERE score NOT BETWEEN (SELECT TOTAL(correct) FROM Attempt WHERE sessionId = QuizSession.id)
      AND questionCount - (SELECT TOTAL(NOT correct) FROM Attempt WHERE sessionId = QuizSession.id)`,
  'review item of an unsaved source': sql`
    SELECT id FROM ReviewItem WHERE questionId NOT IN (SELECT id FROM SavedQuestion)`,
  'merge left open': sql`SELECT id FROM SyncState WHERE isMerging`,
};

/** Returns a description of each broken invariant of the database and the image store. */
export async function listStorageFaults({
  database,
  imageStore,
}: Pick<Services, 'database' | 'imageStore'>) {
  const storedPaths = await imageStore.listPaths();
  const referencedPaths = await listReferencedPaths(database);
  return [
    ...(await listDatabaseFaults(database)),
    ...difference(storedPaths, referencedPaths).map((path) => `orphaned file: ${path}`),
    ...difference(referencedPaths, storedPaths).map((path) => `missing file: ${path}`),
  ];
}

export async function listDatabaseFaults(reader: SqlReader) {
  const faults: string[] = [];
  for (const [fault, query] of Object.entries(FAULT_QUERIES)) {
    for (const row of await reader.getAll(query)) faults.push(`${fault}: ${JSON.stringify(row)}`);
  }
  for (const item of await reader.getAll<ReviewItem>(sql`SELECT * FROM ReviewItem`)) {
    const schedule = computeSchedule(await listQuestionAttempts(reader, item.questionId));
    if (schedule === null || !isMatch(item, schedule)) faults.push(`wrong schedule: ${item.id}`);
  }
  return faults;
}

/** Returns every row of the database by table name. */
export async function readTables(reader: SqlReader) {
  const tables = await reader.getAll<{ name: string }>(
    sql`SELECT name FROM sqlite_schema WHERE type = 'table'`,
  );
  const rowsByTable: Record<string, Record<string, SqlValue>[]> = {};
  for (const { name } of tables) {
    rowsByTable[name] = await reader.getAll(sql`SELECT * FROM ${raw(name)}`);
  }
  return rowsByTable;
}
