import sql, { type Sql } from 'sql-template-tag';

import { selectValues } from '@/lib/database/select-values';
import type { SqlReader, SqlRow, Transaction } from '@/types/database';
import type { Source } from '@/types/source';

/** `questionCount` excludes flagged questions. */
export type SourceSummary = Source & { questionCount: number };

export type NewSource = Omit<Source, 'isSaved' | 'isLocked'>;

const SELECT_SOURCES = sql`
  SELECT *,
    (SELECT COUNT(*) FROM Question WHERE sourceId = Source.id AND NOT flagged) AS questionCount
  FROM Source`;

function mapSourceRow(row: SqlRow<SourceSummary>): SourceSummary {
  return { ...row, isSaved: row.isSaved === 1, isLocked: row.isLocked === 1 };
}

async function querySources(reader: SqlReader, clauses: Sql): Promise<SourceSummary[]> {
  const rows = await reader.getAll<SqlRow<SourceSummary>>(sql`${SELECT_SOURCES} ${clauses}`);
  return rows.map(mapSourceRow);
}

export async function getSource(reader: SqlReader, sourceId: string): Promise<SourceSummary> {
  return mapSourceRow(await reader.getOne(sql`${SELECT_SOURCES} WHERE id = ${sourceId}`));
}

/** Returns those of `sourceIds` that still exist, oldest first. */
export function listSources(
  reader: SqlReader,
  sourceIds: readonly string[],
): Promise<SourceSummary[]> {
  return querySources(reader, sql`WHERE id IN ${selectValues(sourceIds)} ORDER BY rowid`);
}

/** Returns the newest first. */
export function listSubjectSources(reader: SqlReader, subjectId: string): Promise<SourceSummary[]> {
  return querySources(
    reader,
    sql`WHERE subjectId = ${subjectId} ORDER BY createdAt DESC, rowid DESC`,
  );
}

/** Returns the newest first. */
export function listSavedSources(reader: SqlReader): Promise<SourceSummary[]> {
  return querySources(reader, sql`WHERE isSaved ORDER BY createdAt DESC, rowid DESC`);
}

export function listUnsavedSources(reader: SqlReader): Promise<SourceSummary[]> {
  return querySources(reader, sql`WHERE subjectId IS NULL ORDER BY rowid`);
}

export async function insertSource(
  transaction: Transaction,
  { id, subjectId, title, kind, pageCount, status, errorCode, createdAt }: NewSource,
): Promise<void> {
  await transaction.run(sql`
    INSERT INTO Source (id, subjectId, title, kind, pageCount, status, errorCode, createdAt)
    VALUES (${id}, ${subjectId}, ${title}, ${kind}, ${pageCount}, ${status}, ${errorCode},
      ${createdAt})`);
}

export async function assignSourcesToSubject(
  transaction: Transaction,
  sourceIds: readonly string[],
  subjectId: string,
): Promise<void> {
  await transaction.run(
    sql`UPDATE Source SET subjectId = ${subjectId} WHERE id IN ${selectValues(sourceIds)}`,
  );
}

/** Cascades to the sources' pages, questions, attempts and review items. */
export async function deleteSourceRows(
  transaction: Transaction,
  sourceIds: readonly string[],
): Promise<void> {
  await transaction.run(sql`DELETE FROM Source WHERE id IN ${selectValues(sourceIds)}`);
}

export async function updateSource(
  transaction: Transaction,
  { id, subjectId, title, pageCount, status, errorCode }: NewSource,
): Promise<void> {
  await transaction.run(sql`
    UPDATE Source
    SET subjectId = ${subjectId}, title = ${title}, pageCount = ${pageCount}, status = ${status},
      errorCode = ${errorCode}
    WHERE id = ${id}`);
}
