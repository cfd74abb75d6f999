import sql from 'sql-template-tag';

import type { SqlReader, SqlRow, Transaction } from '@/types/database';
import type { Subject } from '@/types/subject';

function mapSubjectRow(row: SqlRow<Subject>): Subject {
  return { ...row, isLocked: row.isLocked === 1 };
}

export async function listSubjects(reader: SqlReader): Promise<Subject[]> {
  const rows = await reader.getAll<SqlRow<Subject>>(
    sql`SELECT * FROM Subject ORDER BY isLocked, createdAt, rowid`,
  );
  return rows.map(mapSubjectRow);
}

export async function getSubject(reader: SqlReader, subjectId: string): Promise<Subject> {
  return mapSubjectRow(await reader.getOne(sql`SELECT * FROM Subject WHERE id = ${subjectId}`));
}

/** An existing subject keeps its `createdAt`. */
export async function upsertSubject(
  transaction: Transaction,
  { id, name, color, createdAt, updatedAt }: Omit<Subject, 'isLocked'>,
): Promise<void> {
  await transaction.run(sql`
    INSERT INTO Subject (id, name, color, createdAt, updatedAt)
    VALUES (${id}, ${name}, ${color}, ${createdAt}, ${updatedAt})
    ON CONFLICT (id) DO UPDATE SET name = ${name}, color = ${color}, updatedAt = ${updatedAt}`);
}

/** Cascades to the subject's sources, pages, questions, attempts and review items. */
export async function deleteSubjectRow(transaction: Transaction, subjectId: string): Promise<void> {
  await transaction.run(sql`DELETE FROM Subject WHERE id = ${subjectId}`);
}
