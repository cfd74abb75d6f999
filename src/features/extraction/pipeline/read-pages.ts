import { range } from 'es-toolkit';

import { type ExtractionErrorCode, getErrorCode } from '@/features/extraction/extraction-error';
import type { PendingPdf } from '@/features/extraction/extraction-repository';
import type { PageProgress, ProgressOptions } from '@/features/extraction/import-progress';
import {
  type SegmentedPage,
  segmentRecognizedPage,
  segmentTextLayer,
} from '@/features/extraction/layout/segment-page';
import { hasUsableText } from '@/features/extraction/pipeline/text-layer-quality';
import { assertNotCancelled, rejectOnCancel } from '@/lib/cancellation';
import type { ExtractionServices } from '@/types/extraction';
import type { SourcePage } from '@/types/source';

/** About 200 dpi on A4, which recognition needs for small print. */
const RECOGNITION_PIXEL_SIZE = 2400;
const DISPLAY_PIXEL_SIZE = 1600;

const UNREAD_CONTENT: SegmentedPage = { width: 0, height: 0, fragments: [], confidence: 0 };

export type ReaderServices = Omit<ExtractionServices, 'filePicker'>;

/** Only a page's text and boxes stay in memory; its image is on disk before the next page starts. */
type ExtractedPage = Pick<SourcePage, 'pageIndex' | 'imageUri'> & {
  content: SegmentedPage;
  errorCode: ExtractionErrorCode | null;
};

export function readImagePages(
  services: ReaderServices,
  pages: readonly SourcePage[],
  options: ProgressOptions<PageProgress>,
): Promise<ExtractedPage[]> {
  return readEachPage(pages, options, async (page) => {
    if (page.imageUri === null) return;
    page.content = await recognizeImage(services, page.imageUri, options.signal);
  });
}

/** Uses the text layer where a page has one, and recognition where it has none. */
export async function readPdfPages(
  services: ReaderServices,
  { sourceId, path, firstPageIndex, lastPageIndex }: PendingPdf,
  options: ProgressOptions<PageProgress>,
): Promise<ExtractedPage[]> {
  const { imageStore, pdfReader } = services;
  const pages = range(firstPageIndex, lastPageIndex + 1).map((pageIndex) => ({
    pageIndex,
    imageUri: null,
  }));
  const document = await pdfReader.openDocument(await imageStore.resolveUri(path));
  let followsTextPage = false;
  try {
    return await readEachPage(pages, options, async (page) => {
      page.content = segmentTextLayer(await document.readTextLayer(page.pageIndex));
      const isScanned = !hasUsableText(page.content, { followsTextPage });
      followsTextPage = hasUsableText(page.content);
      const pixelSize = isScanned ? RECOGNITION_PIXEL_SIZE : DISPLAY_PIXEL_SIZE;
      const imagePath = `${sourceId}-${page.pageIndex}.jpg`;
      await imageStore.saveFile(await document.renderPage(page.pageIndex, pixelSize), imagePath);
      page.imageUri = imagePath;
      if (isScanned) page.content = await recognizeImage(services, imagePath, options.signal);
    });
  } finally {
    await document.close();
  }
}

/**
 * `fillPage` writes into the page step by step, so a page that fails keeps what it has by then,
 * such as its image. Only a full disk or a cancellation stops the remaining pages.
 */
async function readEachPage(
  pages: readonly Pick<SourcePage, 'pageIndex' | 'imageUri'>[],
  { signal, onProgress }: ProgressOptions<PageProgress>,
  fillPage: (page: ExtractedPage) => Promise<void>,
): Promise<ExtractedPage[]> {
  const extractedPages: ExtractedPage[] = [];
  onProgress({ completedPageCount: 0, pageCount: pages.length });

  for (const { pageIndex, imageUri } of pages) {
    const page: ExtractedPage = { pageIndex, imageUri, content: UNREAD_CONTENT, errorCode: null };
    try {
      await fillPage(page);
    } catch (error) {
      page.errorCode = getErrorCode(error);
      if (page.errorCode === 'DISK_FULL') throw error;
    }
    assertNotCancelled(signal);
    extractedPages.push(page);
    onProgress({ completedPageCount: extractedPages.length, pageCount: pages.length });
  }
  return extractedPages;
}

async function recognizeImage(
  { imageStore, textRecognizer }: ReaderServices,
  imagePath: string,
  signal: AbortSignal,
): Promise<SegmentedPage> {
  const imageUri = await imageStore.resolveUri(imagePath);
  const page = await rejectOnCancel(() => textRecognizer.recognizeText(imageUri, signal), signal);
  return segmentRecognizedPage(page);
}
