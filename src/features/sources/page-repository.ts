import sql from 'sql-template-tag';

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
  const rows = await reader.getAll<{ imageUri: string }>(sql`
    SELECT imageUri FROM SourcePage
    WHERE sourceId IN ${selectValues(sourceIds)} AND imageUri IS NOT NULL`);
  return rows.map((row) => row.imageUri);
}

export async function insertPage(
  transaction: Transaction,
  { id, sourceId, pageIndex, text, imageUri, ocrConfidence }: SourcePage,
): Promise<void> {
  await transaction.run(sql`
    INSERT INTO SourcePage (id, sourceId, pageIndex, text, imageUri, ocrConfidence)
    VALUES (${id}, ${sourceId}, ${pageIndex}, ${text}, ${imageUri}, ${ocrConfidence})`);
}
