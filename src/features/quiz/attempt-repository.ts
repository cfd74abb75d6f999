import sql, { type Sql } from 'sql-template-tag';

import { selectValues } from '@/lib/database/select-values';
import type { SqlReader, SqlRow, Transaction } from '@/types/database';
import type { Attempt } from '@/types/quiz';

function mapAttemptRow(row: SqlRow<Attempt>): Attempt {
  return { ...row, correct: row.correct === 1 };
}

async function queryAttempts(reader: SqlReader, clauses: Sql): Promise<Attempt[]> {
  const rows = await reader.getAll<SqlRow<Attempt>>(sql`SELECT * FROM Attempt ${clauses}`);
  return rows.map(mapAttemptRow);
}

export async function getAttempt(reader: SqlReader, attemptId: string): Promise<Attempt> {
  return mapAttemptRow(await reader.getOne(sql`SELECT * FROM Attempt WHERE id = ${attemptId}`));
}

/** Returns the oldest first, in an order that is the same on every device. */
export function listQuestionAttempts(reader: SqlReader, questionId: string): Promise<Attempt[]> {
  return queryAttempts(reader, sql`WHERE questionId = ${questionId} ORDER BY answeredAt, id`);
}

/** Returns the attempts in the order answered. */
export function listSessionAttempts(reader: SqlReader, sessionId: string): Promise<Attempt[]> {
  return queryAttempts(reader, sql`WHERE sessionId = ${sessionId} ORDER BY rowid`);
}

export async function insertAttempt(
  transaction: Transaction,
  { id, sessionId, questionId, response, correct, answeredAt, durationMs, revision }: Attempt,
): Promise<void> {
  await transaction.run(sql`
    INSERT INTO Attempt
      (id, sessionId, questionId, response, correct, answeredAt, durationMs, revision)
    VALUES (${id}, ${sessionId}, ${questionId}, ${response}, ${correct}, ${answeredAt},
      ${durationMs}, ${revision})`);
}

export async function updateAttemptGrade(
  transaction: Transaction,
  { id, correct, revision }: Attempt,
): Promise<void> {
  await transaction.run(
    sql`UPDATE Attempt SET correct = ${correct}, revision = ${revision} WHERE id = ${id}`,
  );
}

/** Returns the ids of unflagged questions that were missed but have no review item. */
async function queryUnscheduledMisses(reader: SqlReader, condition: Sql): Promise<string[]> {
  const rows = await reader.getAll<{ questionId: string }>(sql`
    SELECT DISTINCT questionId FROM Attempt
    JOIN Question ON Question.id = questionId
    LEFT JOIN ReviewItem USING (questionId)
    WHERE ${condition} AND NOT correct AND NOT flagged AND ReviewItem.id IS NULL`);
  return rows.map((row) => row.questionId);
}

export function listUnscheduledSourceMisses(
  reader: SqlReader,
  sourceIds: readonly string[],
): Promise<string[]> {
  return queryUnscheduledMisses(reader, sql`sourceId IN ${selectValues(sourceIds)}`);
}

export function listUnscheduledSessionMisses(
  reader: SqlReader,
  sessionId: string,
): Promise<string[]> {
  return queryUnscheduledMisses(reader, sql`sessionId = ${sessionId}`);
}
