import { Mutex, once } from 'es-toolkit';
import type { PDFDocumentProxy, PDFPageProxy, PDFWorker } from 'pdfjs-dist';

import { ExtractionError } from '@/features/extraction/extraction-error';
import type { PdfDocument, PdfReader, TextLayer } from '@/types/extraction';

import { fetchBlob } from './fetch-blob';
import { encodeJpeg } from './file-worker';
import { getVendorUrl, loadVendorScript } from './vendor-scripts';

/** The share of a font's height that lies above the baseline. */
const ASCENT_SHARE = 0.8;

const getPdfWorker = once(async (): Promise<PDFWorker> => {
  await loadVendorScript('pdf.min.mjs');
  window.pdfjsLib.GlobalWorkerOptions.workerSrc = getVendorUrl('pdf.worker.min.mjs');
  return new window.pdfjsLib.PDFWorker();
});

export const browserPdfReader: PdfReader = {
  openDocument: async (fileUri) => {
    const worker = await getPdfWorker();
    const loadingTask = window.pdfjsLib.getDocument({
      data: await (await fetchBlob(fileUri)).arrayBuffer(),
      worker,
      standardFontDataUrl: getVendorUrl('standard_fonts/'),
      cMapUrl: getVendorUrl('cmaps/'),
      wasmUrl: getVendorUrl('wasm/'),
    });
    const pdf = await loadingTask.promise.catch(async (error: Error) => {
      await loadingTask.destroy();
      const code = error.name === 'PasswordException' ? 'PASSWORD_PROTECTED' : 'DAMAGED_FILE';
      throw new ExtractionError(code, { cause: error });
    });

    return {
      pageCount: pdf.numPages,
      readTextLayer: async (pageIndex) => readTextLayer(await pdf.getPage(pageIndex + 1)),
      renderPage: createPageRenderer(pdf),
      close: () => loadingTask.destroy(),
    };
  },
};

async function readTextLayer(page: PDFPageProxy): Promise<TextLayer> {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent({ disableNormalization: true });
  const fragments = items.flatMap((item) => {
    if (!('str' in item)) return [];
    const [scaleX, skewY, , , left, baseline] = window.pdfjsLib.Util.transform(
      viewport.transform,
      item.transform,
    );
    // Watermarks and margin stamps run diagonally or vertically.
    if (Math.abs(skewY) > Math.abs(scaleX) / 4) return [];
    const { str: text, width, height } = item;
    return [{ text, left, top: baseline - height * ASCENT_SHARE, width, height }];
  });
  return { width: viewport.width, height: viewport.height, fragments };
}

/** Each call also starts on the next page, which is drawn while this one is encoded and saved. */
function createPageRenderer(pdf: PDFDocumentProxy): PdfDocument['renderPage'] {
  // A canvas for each page would leave megabytes to the garbage collector every time.
  const canvas = document.createElement('canvas');
  const canvasMutex = new Mutex();
  let nextPage: { pageIndex: number; maxPixelSize: number; jpeg: Promise<Blob | null> } | undefined;

  async function renderJpeg(pageIndex: number, maxPixelSize: number): Promise<Blob> {
    await canvasMutex.acquire();
    try {
      await drawPage(await pdf.getPage(pageIndex + 1), canvas, maxPixelSize);
      // The encoding is not awaited, so that the next page is drawn meanwhile.
      return encodeJpeg(await createImageBitmap(canvas));
    } finally {
      canvasMutex.release();
    }
  }

  return async (pageIndex, maxPixelSize) => {
    const startedPage = nextPage;
    const isStarted =
      startedPage?.pageIndex === pageIndex && startedPage.maxPixelSize === maxPixelSize;
    const pendingJpeg = isStarted ? startedPage.jpeg : renderJpeg(pageIndex, maxPixelSize);
    // This fails past the last page, and when the document is closed first.
    const nextJpeg = renderJpeg(pageIndex + 1, maxPixelSize).catch(() => null);
    nextPage = { pageIndex: pageIndex + 1, maxPixelSize, jpeg: nextJpeg };

    const jpeg = await pendingJpeg;
    if (!jpeg) throw new ExtractionError('DAMAGED_FILE');
    return URL.createObjectURL(jpeg);
  };
}

async function drawPage(
  page: PDFPageProxy,
  canvas: HTMLCanvasElement,
  maxPixelSize: number,
): Promise<void> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: maxPixelSize / Math.max(width, height) });
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  // The display intent waits for animation frames, which a background tab does not get.
  await page.render({ canvas, viewport, intent: 'print' }).promise;
  page.cleanup();
}
