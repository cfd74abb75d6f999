import sql, { bulk } from 'sql-template-tag';

import { selectValues } from '@/lib/database/select-values';
import type { SqlReader, Transaction } from '@/types/database';
import type { SourcePage } from '@/types/source';

export function listPages(reader: SqlReader, sourceId: string): Promise<SourcePage[]> {
  return reader.getAll(
    sql`SELECT * FROM SourcePage WHERE sourceId = ${sourceId} ORDER BY pageIndex`,
  );
}

export function getPage(
  reader: SqlReader,
  { sourceId, pageIndex }: Pick<SourcePage, 'sourceId' | 'pageIndex'>,
): Promise<SourcePage> {
  return reader.getOne(
    sql`SELECT * FROM SourcePage WHERE sourceId = ${sourceId} AND pageIndex = ${pageIndex}`,
  );
}

export async function listImagePaths(
  reader: SqlReader,
  sourceIds: readonly string[],
): Promise<string[]> {
  const rows = await reader.getAll<{ path: string }>(
    sql`SELECT path FROM SourceFile WHERE sourceId IN ${selectValues(sourceIds)}`,
  );
  return rows.map((row) => row.path);
}

export function insertPage(transaction: Transaction, page: SourcePage): Promise<void> {
  return insertPages(transaction, [page]);
}

/** Uses one statement, because each costs several calls into the native module. */
export async function insertPages(
  transaction: Transaction,
  pages: readonly SourcePage[],
): Promise<void> {
  if (pages.length === 0) return;
  const rows = pages.map((page) => [
    page.id,
    page.sourceId,
    page.pageIndex,
    page.text,
    page.imageUri,
    page.ocrConfidence,
  ]);
  await transaction.run(sql`
    INSERT INTO SourcePage (id, sourceId, pageIndex, text, imageUri, ocrConfidence)
    VALUES ${bulk(rows)}`);
}

export async function countCharacters(
  reader: SqlReader,
  sourceIds: readonly string[],
): Promise<number> {
  const { characterCount } = await reader.getOne<{ characterCount: number }>(sql`
    SELECT TOTAL(LENGTH(text)) AS characterCount FROM SourcePage
    WHERE sourceId IN ${selectValues(sourceIds)}`);
  return characterCount;
}

export async function updatePageText(
  transaction: Transaction,
  pageId: string,
  text: string,
): Promise<void> {
  await transaction.run(sql`UPDATE SourcePage SET text = ${text} WHERE id = ${pageId}`);
}

/** Cascades to the page's questions, attempts and review items. */
export async function deletePageRow(transaction: Transaction, pageId: string): Promise<void> {
  await transaction.run(sql`DELETE FROM SourcePage WHERE id = ${pageId}`);
}
