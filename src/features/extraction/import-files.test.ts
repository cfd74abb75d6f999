import { addSource, addSubject } from '@test/builders';
import { createTestServices } from '@test/create-test-services';
import { buildImageFile, buildPdfFile } from '@test/fakes/fake-files';
import { PDF_PAGE_TEXTS } from '@test/fakes/fake-pdf-reader';
import {
  RECOGNIZED_TEXT,
  slowTextRecognizer,
  unsupportedTextRecognizer,
} from '@test/fakes/fake-text-recognizer';
import { runImport } from '@test/run-import';
import { setTier } from '@test/set-tier';
import { range } from 'es-toolkit';

import { TierLimitError } from '@/features/billing/tier-rules';
import { ExtractionError } from '@/features/extraction/extraction-error';
import { listUnsavedSources } from '@/features/sources/source-repository';
import { CancelledError } from '@/lib/cancellation';
import type { Services } from '@/types/services';

async function createProServices(overrides: Partial<Services> = {}) {
  const services = createTestServices(overrides);
  await setTier(services, 'pro');
  return services;
}

function buildLongPdf(pageCount: number) {
  return buildPdfFile({ pages: range(pageCount).map(() => RECOGNIZED_TEXT) });
}

describe('sources', () => {
  it('stores a PDF under its file name with the text of each page', async () => {
    const sources = await runImport(createTestServices(), [buildPdfFile({ name: 'Week 1.2.pdf' })]);

    expect(sources).toMatchObject([
      {
        title: 'Week 1.2',
        kind: 'pdf',
        status: 'ready',
        pageCount: 2,
        pages: PDF_PAGE_TEXTS.map((text) => ({ text })),
      },
    ]);
  });

  it('replaces the underscores of a file name with spaces', async () => {
    const file = buildPdfFile({ name: 'cell_biology__week_1_.pdf' });

    expect(await runImport(createTestServices(), [file])).toMatchObject([
      { title: 'cell biology week 1' },
    ]);
  });

  it.each([
    [50, 59, 'Atlas (pages 51–60)'],
    [6, 6, 'Atlas (page 7)'],
  ])(
    'titles the page range from index %d to %d "%s"',
    async (firstPageIndex, lastPageIndex, title) => {
      const file = { ...buildLongPdf(60), name: 'Atlas.pdf' };

      const sources = await runImport(createTestServices(), [file], {
        requestPageRange: async () => ({ firstPageIndex, lastPageIndex }),
      });

      expect(sources).toMatchObject([{ title }]);
    },
  );

  it('recognizes only the PDF pages that have no text layer', async () => {
    const file = buildPdfFile({ pages: [PDF_PAGE_TEXTS[0], { confidence: 0.5 }] });

    const [{ pages }] = await runImport(createTestServices(), [file]);

    expect(pages).toMatchObject([
      { text: PDF_PAGE_TEXTS[0], ocrConfidence: 1 },
      { text: RECOGNIZED_TEXT, ocrConfidence: 0.5 },
    ]);
  });

  it('titles a camera shot with its first heading', async () => {
    const shot = buildImageFile({
      name: null,
      kind: 'scan',
      text: `Organelles\n${RECOGNIZED_TEXT}`,
    });

    expect(await runImport(createTestServices(), [shot])).toMatchObject([{ title: 'Organelles' }]);
  });

  it('makes one source of several photos', async () => {
    const sources = await runImport(await createProServices(), [
      buildImageFile(),
      buildImageFile(),
    ]);

    expect(sources).toMatchObject([{ kind: 'photo', pageCount: 2 }]);
  });

  it('reports progress from the first to the last page of each file', async () => {
    const steps: string[] = [];
    const files = [buildPdfFile(), buildLongPdf(1)];

    await runImport(await createProServices(), files, {
      onProgress: ({ fileIndex, completedPageCount, pageCount }) =>
        steps.push(`${fileIndex}: ${completedPageCount}/${pageCount}`),
    });

    expect(steps).toEqual(expect.arrayContaining(['0: 0/2', '0: 2/2', '1: 0/1', '1: 1/1']));
  });

  it('keeps only the page images of a PDF', async () => {
    const services = createTestServices();

    const [{ pages }] = await runImport(services, [buildPdfFile()]);

    expect(await services.imageStore.listPaths()).toEqual(pages.map((page) => page.imageUri));
  });
});

describe('limits', () => {
  it('reads 50 pages without asking for a range', async () => {
    expect(await runImport(createTestServices(), [buildLongPdf(50)])).toMatchObject([
      { pageCount: 50 },
    ]);
  });

  it('keeps the original page numbers of a range', async () => {
    const [{ pages }] = await runImport(createTestServices(), [buildLongPdf(51)], {
      requestPageRange: async () => ({ firstPageIndex: 49, lastPageIndex: 50 }),
    });

    expect(pages.map((page) => page.pageIndex)).toEqual([49, 50]);
  });

  it.each([
    [0, 50],
    [5, 4],
    [55, 60],
  ])(
    'rejects the page range from index %d to %d of 60 pages',
    async (firstPageIndex, lastPageIndex) => {
      const requestPageRange = async () => ({ firstPageIndex, lastPageIndex });

      await expect(
        runImport(createTestServices(), [buildLongPdf(60)], { requestPageRange }),
      ).rejects.toThrow(RangeError);
    },
  );

  it.each([
    ['fileCount', range(21).map(() => buildImageFile())],
    ['fileSize', [buildPdfFile({ byteCount: 200_000_001 })]],
  ])('refuses and discards files over the %s limit', async (limit, files) => {
    const services = await createProServices();

    await expect(runImport(services, files)).rejects.toMatchObject({ violation: { limit } });

    expect(services.filePicker.discardedFiles).toEqual(files);
  });

  it('refuses a batch on Free and keeps its files for after an upgrade', async () => {
    const services = createTestServices();

    await expect(runImport(services, [buildPdfFile(), buildPdfFile()])).rejects.toThrow(
      TierLimitError,
    );

    expect(services.filePicker.discardedFiles).toEqual([]);
  });

  it.each([
    [2, true],
    [3, false],
  ])('with %d saved sources on Free, imports with isSaved %s', async (sourceCount, isSaved) => {
    const services = createTestServices();
    const { id: subjectId } = await addSubject(services);
    await Promise.all(range(sourceCount).map(() => addSource(services, { subjectId })));

    expect(await runImport(services, [buildPdfFile()], { subjectId })).toMatchObject([{ isSaved }]);
  });
});

describe('failures', () => {
  it('keeps the page and image of a photo without text', async () => {
    const sources = await runImport(createTestServices(), [buildImageFile({ text: '' })]);

    expect(sources).toMatchObject([
      { status: 'failed', errorCode: 'NO_TEXT', pages: [{ imageUri: expect.any(String) }] },
    ]);
  });

  it('keeps the page and image of a scan where recognition is unsupported', async () => {
    const services = createTestServices({ textRecognizer: unsupportedTextRecognizer });

    expect(await runImport(services, [buildPdfFile({ pages: [{}] })])).toMatchObject([
      { errorCode: 'RECOGNITION_UNSUPPORTED', pages: [{ imageUri: expect.any(String) }] },
    ]);
  });

  it.each(['PASSWORD_PROTECTED', 'DAMAGED_FILE'] as const)(
    'continues a batch after %s',
    async (errorCode) => {
      const sources = await runImport(await createProServices(), [
        buildPdfFile({ errorCode }),
        buildPdfFile(),
      ]);

      expect(sources).toMatchObject([{ status: 'failed', errorCode }, { status: 'ready' }]);
    },
  );

  it('leaves an empty page for one damaged photo among several', async () => {
    const files = [buildImageFile({ errorCode: 'DAMAGED_FILE' }), buildImageFile()];

    expect(await runImport(await createProServices(), files)).toMatchObject([
      { status: 'ready', pages: [{ text: '', imageUri: null }, { text: RECOGNIZED_TEXT }] },
    ]);
  });

  it.each([0, 2])(
    'fails with DISK_FULL and frees the space after %d saved files',
    async (maxFileCount) => {
      const services = createTestServices();
      const { saveFile, listPaths } = services.imageStore;
      services.imageStore.saveFile = async (fileUri, path) => {
        if ((await listPaths()).length === maxFileCount) throw new ExtractionError('DISK_FULL');
        return saveFile(fileUri, path);
      };

      expect(await runImport(services, [buildPdfFile()])).toMatchObject([
        { errorCode: 'DISK_FULL' },
      ]);
      expect(await listPaths()).toEqual([]);
    },
  );
});

describe('cancellation', () => {
  it.each([
    ['honours the signal', slowTextRecognizer.recognizeText],
    ['never returns', () => new Promise<never>(() => {})],
  ])('leaves no rows or files of a batch when the recognizer %s', async (_name, recognizeText) => {
    const controller = new AbortController();
    const services = await createProServices({
      textRecognizer: {
        recognizeText: (imageUri, signal) => {
          setTimeout(() => controller.abort());
          return recognizeText(imageUri, signal);
        },
      },
    });
    const files = [buildPdfFile(), buildPdfFile({ pages: [{}] }), buildPdfFile()];

    await expect(runImport(services, files, { signal: controller.signal })).rejects.toThrow(
      CancelledError,
    );

    expect(await listUnsavedSources(services.database)).toEqual([]);
    expect(await services.imageStore.listPaths()).toEqual([]);
  });

  it('discards the picked file when the page range is dismissed', async () => {
    const services = createTestServices();
    const files = [buildLongPdf(51)];

    await expect(runImport(services, files)).rejects.toThrow(CancelledError);

    expect(services.filePicker.discardedFiles).toEqual(files);
  });
});
