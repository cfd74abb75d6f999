import sql from 'sql-template-tag';

import type { SqlReader, Transaction } from '@/types/database';
import type { SourcePage } from '@/types/source';

export type EditablePage = SourcePage & {
  /** An edit that is stored but not yet applied, because questions point into `text`. */
  draftText: string | null;
  /** Includes flagged questions. */
  questionCount: number;
};

const SELECT_EDITABLE_PAGES = sql`
  SELECT SourcePage.*, PageDraft.text AS draftText,
    (SELECT COUNT(*) FROM Question
      WHERE sourceId = SourcePage.sourceId AND pageIndex = SourcePage.pageIndex) AS questionCount
  FROM SourcePage LEFT JOIN PageDraft ON PageDraft.pageId = SourcePage.id`;

export function listEditablePages(reader: SqlReader, sourceId: string): Promise<EditablePage[]> {
  return reader.getAll(
    sql`${SELECT_EDITABLE_PAGES} WHERE sourceId = ${sourceId} ORDER BY pageIndex`,
  );
}

export function getEditablePage(reader: SqlReader, pageId: string): Promise<EditablePage> {
  return reader.getOne(sql`${SELECT_EDITABLE_PAGES} WHERE SourcePage.id = ${pageId}`);
}

export async function upsertPageDraft(
  transaction: Transaction,
  pageId: string,
  text: string,
): Promise<void> {
  await transaction.run(sql`REPLACE INTO PageDraft (pageId, text) VALUES (${pageId}, ${text})`);
}

export async function deletePageDraft(transaction: Transaction, pageId: string): Promise<void> {
  await transaction.run(sql`DELETE FROM PageDraft WHERE pageId = ${pageId}`);
}

export async function deleteSourceDrafts(
  transaction: Transaction,
  sourceId: string,
): Promise<void> {
  await transaction.run(sql`
    DELETE FROM PageDraft WHERE pageId IN (SELECT id FROM SourcePage WHERE sourceId = ${sourceId})`);
}
