import sql, { type Sql } from 'sql-template-tag';

import type { SqlReader, SqlRow, Transaction } from '@/types/database';
import type { QuizSession } from '@/types/quiz';

function mapSessionRow(row: SqlRow<QuizSession>): QuizSession {
  return {
    ...row,
    subjectIds: JSON.parse(row.subjectIds),
    sourceIds: JSON.parse(row.sourceIds),
    questionIds: JSON.parse(row.questionIds),
  };
}

async function querySessions(reader: SqlReader, clauses: Sql): Promise<QuizSession[]> {
  const rows = await reader.getAll<SqlRow<QuizSession>>(sql`SELECT * FROM QuizSession ${clauses}`);
  return rows.map(mapSessionRow);
}

export async function getSession(reader: SqlReader, sessionId: string): Promise<QuizSession> {
  return mapSessionRow(await reader.getOne(sql`SELECT * FROM QuizSession WHERE id = ${sessionId}`));
}

/** Returns the newest first. */
export function listUnfinishedSessions(reader: SqlReader): Promise<QuizSession[]> {
  return querySessions(reader, sql`WHERE endedAt IS NULL ORDER BY startedAt DESC`);
}

/** Returns the newest first. */
export function listSessionsWithUnseenResults(reader: SqlReader): Promise<QuizSession[]> {
  return querySessions(
    reader,
    sql`WHERE id IN (SELECT sessionId FROM UnseenExamResult) ORDER BY startedAt DESC`,
  );
}

export async function findLatestQuickSession(
  reader: SqlReader,
  sourceId: string,
): Promise<QuizSession | null> {
  const row = await reader.getFirst<SqlRow<QuizSession>>(sql`
    SELECT * FROM QuizSession
    WHERE mode = 'quick' AND ${sourceId} IN (SELECT value FROM json_each(sourceIds))
    ORDER BY rowid DESC LIMIT 1`);
  return row && mapSessionRow(row);
}

export async function insertSession(transaction: Transaction, session: QuizSession): Promise<void> {
  await transaction.run(sql`
    INSERT INTO QuizSession (
      id, mode, subjectIds, sourceIds, questionIds, questionCount, score, startedAt, endedAt,
      timeLimitSec
    ) VALUES (
      ${session.id}, ${session.mode}, ${JSON.stringify(session.subjectIds)},
      ${JSON.stringify(session.sourceIds)}, ${JSON.stringify(session.questionIds)},
      ${session.questionCount}, ${session.score}, ${session.startedAt}, ${session.endedAt},
      ${session.timeLimitSec}
    )`);
}

export async function updateSessionQuestions(
  transaction: Transaction,
  { id, questionIds, sourceIds }: QuizSession,
): Promise<void> {
  await transaction.run(sql`
    UPDATE QuizSession
    SET questionIds = ${JSON.stringify(questionIds)}, sourceIds = ${JSON.stringify(sourceIds)}
    WHERE id = ${id}`);
}

/** A recount would lose the points of questions that have been deleted since. */
export async function adjustSessionScore(
  transaction: Transaction,
  sessionId: string | null,
  scoreChange: number,
): Promise<void> {
  await transaction.run(
    sql`UPDATE QuizSession SET score = score + ${scoreChange} WHERE id = ${sessionId}`,
  );
}

/** Ends the session once. Its totals then cover only the questions that have an attempt. */
export async function markSessionEnded(
  transaction: Transaction,
  sessionId: string,
  endedAt: number,
): Promise<void> {
  await transaction.run(sql`
    UPDATE QuizSession
    SET endedAt = ${endedAt}, (questionCount, score) =
      (SELECT COUNT(*), COUNT(*) FILTER (WHERE correct) FROM Attempt WHERE sessionId = ${sessionId})
    WHERE id = ${sessionId} AND endedAt IS NULL`);
}

export async function markResultsUnseen(
  transaction: Transaction,
  sessionId: string,
): Promise<void> {
  await transaction.run(sql`INSERT INTO UnseenExamResult (sessionId) VALUES (${sessionId})`);
}

export async function markResultsSeen(transaction: Transaction, sessionId: string): Promise<void> {
  await transaction.run(sql`DELETE FROM UnseenExamResult WHERE sessionId = ${sessionId}`);
}
