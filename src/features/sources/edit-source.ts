import { applyTierLimits } from '@/features/billing/apply-tier-limits';
import { isEmptyPageText } from '@/features/extraction/page-quality';
import {
  deletePageDraft,
  getEditablePage,
  upsertPageDraft,
} from '@/features/sources/page-draft-repository';
import {
  deletePageRow,
  insertPage,
  listPages,
  updatePageText,
} from '@/features/sources/page-repository';
import { getSource, updateSource } from '@/features/sources/source-repository';
import { updateSourceStatus } from '@/features/sources/update-source-status';
import type { Transaction } from '@/types/database';
import type { StorageServices } from '@/types/services';
import type { SourcePage } from '@/types/source';

export function renameSource(
  { database }: StorageServices,
  { sourceId, title }: { sourceId: string; title: string },
): Promise<void> {
  return database.runTransaction(async (transaction) =>
    updateSource(transaction, { ...(await getSource(transaction, sourceId)), title }),
  );
}

/** Stores typed text. On a page that has questions, it stays a draft until `applyPageDrafts`. */
export function savePageText(
  { database }: StorageServices,
  { pageId, text }: { pageId: string; text: string },
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const page = await getEditablePage(transaction, pageId);
    if (page.questionCount > 0 && text !== page.text) {
      await upsertPageDraft(transaction, pageId, text);
    } else {
      await replacePageText(transaction, page, text);
    }
  });
}

export async function replacePageText(
  transaction: Transaction,
  page: SourcePage,
  text: string,
): Promise<void> {
  await updatePageText(transaction, page.id, text);
  await deletePageDraft(transaction, page.id);
  if (isEmptyPageText(text) !== isEmptyPageText(page.text)) {
    await refreshSource(transaction, page.sourceId);
  }
}

/** Deletes the page and its questions. Its image file stays, so that `restorePage` can undo this. */
export function deletePage({ database }: StorageServices, page: SourcePage): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await deletePageRow(transaction, page.id);
    await refreshSource(transaction, page.sourceId);
    await applyTierLimits(transaction);
  });
}

export function restorePage({ database }: StorageServices, page: SourcePage): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await insertPage(transaction, page);
    await refreshSource(transaction, page.sourceId);
  });
}

/** Gives a source whose file could not be opened a blank page to type into. */
export function ensureEditablePage(
  { database, crypto }: StorageServices,
  sourceId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if ((await listPages(transaction, sourceId)).length > 0) return;
    await insertPage(transaction, {
      id: crypto.createId(),
      sourceId,
      pageIndex: 0,
      text: '',
      imageUri: null,
      ocrConfidence: 1,
    });
    await refreshSource(transaction, sourceId);
  });
}

/** Derives the source's page count and status from its pages. */
async function refreshSource(transaction: Transaction, sourceId: string): Promise<void> {
  const source = await getSource(transaction, sourceId);
  const pages = await listPages(transaction, sourceId);
  const hasText = pages.some((page) => !isEmptyPageText(page.text));
  const errorCode = hasText ? null : (source.errorCode ?? 'NO_TEXT');
  await updateSourceStatus(transaction, { ...source, pageCount: pages.length }, errorCode);
}
