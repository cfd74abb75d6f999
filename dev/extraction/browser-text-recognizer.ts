import { meanBy, sumBy } from 'es-toolkit';
import type { Line, Word, Worker } from 'tesseract.js';

import { ExtractionError } from '@/features/extraction/extraction-error';
import { assertNotCancelled } from '@/lib/cancellation';
import type { RecognizedLine, RecognizedPage, TextRecognizer } from '@/types/extraction';

import { dewarpImage } from './dewarp-image';
import { decodeImage, isBlankImage, prepareImage } from './prepare-image';
import { getVendorUrl, loadVendorScript } from './vendor-scripts';

/** Tesseract reads across table cells, where Vision and ML Kit end a line. */
const MAX_WORD_GAP_EM = 1.8;
const MAX_LEVEL_SLOPE = 0.02;
const MAX_SLOPED_LINE_SHARE = 0.25;

let pendingWorker: Promise<Worker> | undefined;

export const browserTextRecognizer: TextRecognizer = {
  recognizeText: async (imageUri, signal) => {
    const bitmap = await decodeImage(imageUri);
    // The blank pages of a book are not worth the seconds that Tesseract takes to start.
    if (isBlankImage(bitmap)) return { width: bitmap.width, height: bitmap.height, lines: [] };

    pendingWorker ??= createWorker();
    const image = prepareImage(bitmap);
    const worker = await pendingWorker;
    assertNotCancelled(signal);

    const terminateWorker = (): void => {
      pendingWorker = undefined;
      void worker.terminate();
    };
    signal.addEventListener('abort', terminateWorker);
    try {
      const page = await recognizeImage(worker, image);
      if (!isCurved(page)) return page;

      const dewarpedPage = await recognizeImage(worker, dewarpImage(image));
      return scorePage(dewarpedPage) > scorePage(page) ? dewarpedPage : page;
    } finally {
      signal.removeEventListener('abort', terminateWorker);
    }
  },
};

async function createWorker(): Promise<Worker> {
  try {
    await loadVendorScript('tesseract.min.js');
    const { OEM, PSM } = window.Tesseract;
    const worker = await window.Tesseract.createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: getVendorUrl('worker.min.js'),
      corePath: getVendorUrl('tesseract-core-simd-lstm.wasm.js'),
      langPath: getVendorUrl(''),
      cacheMethod: 'none',
    });
    // Without a debug file, Tesseract logs its diagnostics as console errors.
    await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO, debug_file: '/dev/null' });
    return worker;
  } catch (error) {
    throw new ExtractionError('RECOGNITION_UNSUPPORTED', { cause: error });
  }
}

async function recognizeImage(
  worker: Worker,
  { canvas }: CanvasRenderingContext2D,
): Promise<RecognizedPage> {
  const { data } = await worker.recognize(
    canvas.toDataURL(),
    { rotateAuto: true },
    { blocks: true },
  );
  const lines = (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => splitAtGaps(line).map((words) => mapWords(words, line)));
  return { width: canvas.width, height: canvas.height, lines };
}

function isCurved({ lines }: RecognizedPage): boolean {
  const slopedLines = lines.filter(
    ({ corners: [start, end] }) => Math.abs(end.y - start.y) > MAX_LEVEL_SLOPE * (end.x - start.x),
  );
  return slopedLines.length > lines.length * MAX_SLOPED_LINE_SHARE;
}

/** Estimates the number of correct characters. */
function scorePage({ lines }: RecognizedPage): number {
  return sumBy(lines, ({ text, confidence }) => text.length * confidence);
}

function splitAtGaps({ words, rowAttributes }: Line): Word[][] {
  const groups: Word[][] = [];
  words.forEach((word, index) => {
    const gap = word.bbox.x0 - (words[index - 1]?.bbox.x1 ?? -Infinity);
    if (gap > MAX_WORD_GAP_EM * rowAttributes.rowHeight) groups.push([]);
    groups.at(-1)?.push(word);
  });
  return groups;
}

function mapWords(words: readonly Word[], { baseline, rowAttributes }: Line): RecognizedLine {
  const left = Math.min(...words.map((word) => word.bbox.x0));
  const right = Math.max(...words.map((word) => word.bbox.x1));
  const slope = (baseline.y1 - baseline.y0) / Math.max(baseline.x1 - baseline.x0, 1);
  const getBottom = (x: number): number =>
    baseline.y0 + slope * (x - baseline.x0) + Math.abs(rowAttributes.descenders);
  return {
    text: words.map((word) => word.text).join(' '),
    confidence: meanBy(words, (word) => word.confidence) / 100,
    corners: [
      { x: left, y: getBottom(left) - rowAttributes.rowHeight },
      { x: right, y: getBottom(right) - rowAttributes.rowHeight },
      { x: right, y: getBottom(right) },
      { x: left, y: getBottom(left) },
    ],
  };
}
