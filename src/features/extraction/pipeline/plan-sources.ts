import { partition } from 'es-toolkit';

import { type ExtractionErrorCode, getErrorCode } from '@/features/extraction/extraction-error';
import { isValidPageRange, type PageRange } from '@/features/extraction/import-limits';
import { appendPageRange, getFileTitle } from '@/features/extraction/pipeline/source-title';
import { MAX_PAGE_COUNT } from '@/features/notes/note-limits';
import { assertNotCancelled, CancelledError, rejectOnCancel } from '@/lib/cancellation';
import type { PdfReader, PickedFile } from '@/types/extraction';
import type { Services } from '@/types/services';
import type { Source } from '@/types/source';

export type PageRangeRequest = { title: string; pageCount: number };

export type PlanInput = {
  files: readonly PickedFile[];
  signal: AbortSignal;
  /** Called for each PDF over the page limit. Resolving to null cancels the import. */
  requestPageRange: (request: PageRangeRequest) => Promise<PageRange | null>;
};

type PlannedContent =
  | { type: 'images'; files: PickedFile[] }
  | { type: 'storedImages'; paths: string[] }
  | { type: 'pdf'; file: PickedFile; pageRange: PageRange }
  | { type: 'unreadable'; errorCode: ExtractionErrorCode };

export type SourcePlan = Pick<Source, 'id' | 'title' | 'kind'> & { content: PlannedContent };

/**
 * Each PDF becomes a source, and all images together become one. Page ranges are requested here,
 * before any reading, so that a long batch then runs unattended.
 */
export async function planSources(
  { crypto, pdfReader }: Pick<Services, 'crypto' | 'pdfReader'>,
  input: PlanInput,
): Promise<SourcePlan[]> {
  const [pdfs, images] = partition(input.files, (file) => file.kind === 'pdf');
  const plans: SourcePlan[] = [];
  if (images[0]) {
    plans.push({
      id: crypto.createId(),
      kind: images[0].kind,
      title: getFileTitle(images[0].name),
      content: { type: 'images', files: images },
    });
  }
  for (const file of pdfs) {
    assertNotCancelled(input.signal);
    const { title, content } = await planPdf(pdfReader, file, input);
    plans.push({ id: crypto.createId(), kind: 'pdf', title, content });
  }
  return plans;
}

async function planPdf(
  pdfReader: PdfReader,
  file: PickedFile,
  { signal, requestPageRange }: PlanInput,
): Promise<Pick<SourcePlan, 'title' | 'content'>> {
  const title = getFileTitle(file.name);
  let pageCount: number;
  try {
    const document = await pdfReader.openDocument(file.uri);
    pageCount = document.pageCount;
    await document.close();
  } catch (error) {
    return { title, content: { type: 'unreadable', errorCode: getErrorCode(error) } };
  }
  if (pageCount <= MAX_PAGE_COUNT) {
    const fullRange = { firstPageIndex: 0, lastPageIndex: pageCount - 1 };
    return { title, content: { type: 'pdf', file, pageRange: fullRange } };
  }

  const pageRange = await rejectOnCancel(() => requestPageRange({ title, pageCount }), signal);
  if (pageRange === null) throw new CancelledError();
  if (!isValidPageRange(pageRange, pageCount)) {
    throw new RangeError(
      `pageRange ${JSON.stringify(pageRange)} is invalid for pageCount ${pageCount}`,
    );
  }
  return { title: appendPageRange(title, pageRange), content: { type: 'pdf', file, pageRange } };
}
