import sql from 'sql-template-tag';

import type { PageRange } from '@/features/extraction/import-limits';
import type { SqlReader, Transaction } from '@/types/database';

/** A PDF that stays in the image store until its pages are read, so that a retry can reread it. */
export type PendingPdf = PageRange & { sourceId: string; path: string };

export function findPendingPdf(reader: SqlReader, sourceId: string): Promise<PendingPdf | null> {
  return reader.getFirst(sql`SELECT * FROM PendingPdf WHERE sourceId = ${sourceId}`);
}

export async function insertPendingPdf(
  transaction: Transaction,
  { sourceId, path, firstPageIndex, lastPageIndex }: PendingPdf,
): Promise<void> {
  await transaction.run(sql`
    INSERT INTO PendingPdf (sourceId, path, firstPageIndex, lastPageIndex)
    VALUES (${sourceId}, ${path}, ${firstPageIndex}, ${lastPageIndex})`);
}

/** Deletes the rows that `stageSource` inserted for the source's unread files. */
export async function deleteStagedRows(transaction: Transaction, sourceId: string): Promise<void> {
  await transaction.run(sql`DELETE FROM PendingPdf WHERE sourceId = ${sourceId}`);
  await transaction.run(sql`DELETE FROM SourcePage WHERE sourceId = ${sourceId}`);
}

export async function markInterruptedSources(transaction: Transaction): Promise<void> {
  await transaction.run(sql`
    UPDATE Source SET status = 'failed', errorCode = 'INTERRUPTED' WHERE status = 'extracting'`);
  // A source whose text was typed in after an interruption no longer needs its PDF.
  await transaction.run(sql`
    DELETE FROM PendingPdf WHERE sourceId IN (SELECT id FROM Source WHERE status = 'ready')`);
}

export async function listReferencedPaths(reader: SqlReader): Promise<string[]> {
  const rows = await reader.getAll<{ path: string }>(sql`SELECT path FROM SourceFile`);
  return rows.map((row) => row.path);
}
