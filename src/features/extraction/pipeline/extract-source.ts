import { throttle } from 'es-toolkit';

import { composePageTexts } from '@/features/extraction/cleanup/compose-page-texts';
import { deleteOrphanedFiles } from '@/features/extraction/delete-orphaned-files';
import { getErrorCode } from '@/features/extraction/extraction-error';
import { deleteStagedRows, findPendingPdf } from '@/features/extraction/extraction-repository';
import type { PageProgress, ProgressOptions } from '@/features/extraction/import-progress';
import { isEmptyPageText } from '@/features/extraction/page-quality';
import {
  type ReaderServices,
  readImagePages,
  readPdfPages,
} from '@/features/extraction/pipeline/read-pages';
import { UNNAMED_FILE_TITLE } from '@/features/extraction/pipeline/source-title';
import { deriveTitle } from '@/features/notes/derive-title';
import { insertPages, listPages } from '@/features/sources/page-repository';
import { getSource } from '@/features/sources/source-repository';
import { updateSourceStatus } from '@/features/sources/update-source-status';
import { assertNotCancelled } from '@/lib/cancellation';
import type { StorageServices } from '@/types/services';
import type { SourceErrorCode, SourcePage } from '@/types/source';

/** Redrawing the screen for every page would slow a PDF whose pages take milliseconds. */
const PROGRESS_INTERVAL_MS = 500;

type Extraction = { pages: SourcePage[]; errorCode: SourceErrorCode | null };

/** Reads a staged source's files and leaves it ready or failed. A cancellation changes nothing. */
export async function extractSource(
  services: StorageServices & ReaderServices,
  sourceId: string,
  { signal, onProgress }: ProgressOptions<PageProgress>,
): Promise<void> {
  const options = { signal, onProgress: throttle(onProgress, PROGRESS_INTERVAL_MS, { signal }) };
  try {
    await storeExtraction(services, sourceId, await readSource(services, sourceId, options));
  } catch (error) {
    // On a full disk, deleting the rendered pages makes room to record the failure.
    await deleteOrphanedFiles(services, sourceId);
    assertNotCancelled(signal);
    await storeExtraction(services, sourceId, { pages: [], errorCode: getErrorCode(error) });
  } finally {
    options.onProgress.flush();
  }
  await deleteOrphanedFiles(services, sourceId);
}

async function readSource(
  services: StorageServices & ReaderServices,
  sourceId: string,
  options: ProgressOptions<PageProgress>,
): Promise<Extraction> {
  const { database, crypto } = services;
  const pendingPdf = await findPendingPdf(database, sourceId);
  const extractedPages = pendingPdf
    ? await readPdfPages(services, pendingPdf, options)
    : await readImagePages(services, await listPages(database, sourceId), options);

  const contents = extractedPages.map((page) => page.content);
  const texts = await composePageTexts(contents, options.signal);
  const pages = extractedPages.map(({ pageIndex, imageUri, content, errorCode }, index) => ({
    id: crypto.createId(),
    sourceId,
    pageIndex,
    text: texts[index] ?? '',
    imageUri: errorCode === 'DAMAGED_FILE' ? null : imageUri,
    ocrConfidence: content.confidence,
  }));
  if (!texts.every(isEmptyPageText)) return { pages, errorCode: null };

  const failedPage = extractedPages.find((page) => page.errorCode !== null);
  return { pages, errorCode: failedPage?.errorCode ?? 'NO_TEXT' };
}

function storeExtraction(
  { database }: StorageServices,
  sourceId: string,
  { pages, errorCode }: Extraction,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const source = await getSource(transaction, sourceId);
    const firstText = pages.find((page) => !isEmptyPageText(page.text))?.text;
    const title =
      source.title === UNNAMED_FILE_TITLE && firstText ? deriveTitle(firstText) : source.title;

    await deleteStagedRows(transaction, sourceId);
    await insertPages(transaction, pages);
    await updateSourceStatus(transaction, { ...source, title, pageCount: pages.length }, errorCode);
  });
}
