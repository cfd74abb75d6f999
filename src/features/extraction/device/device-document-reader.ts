import { requireOptionalNativeModule } from 'expo';
import { z } from 'zod';

import {
  recognizedPageSchema,
  textLayerSchema,
} from '@/features/extraction/device/document-reader-schemas';
import { EXTRACTION_ERROR_CODES, ExtractionError } from '@/features/extraction/extraction-error';
import { getNativeErrorCode } from '@/lib/native-error';
import type { PdfReader, TextRecognizer } from '@/types/extraction';

type DocumentReaderModule = {
  recognizeText: (imageUri: string) => Promise<unknown>;
  /** Resolves to the page count. */
  openDocument: (documentId: number, fileUri: string) => Promise<unknown>;
  readTextLayer: (documentId: number, pageIndex: number) => Promise<unknown>;
  renderPage: (documentId: number, pageIndex: number, maxPixelSize: number) => Promise<unknown>;
  closeDocument: (documentId: number) => Promise<void>;
};

/** With ids, the late `close` of a cancelled import cannot close the next import's document. */
let lastDocumentId = 0;

export const deviceTextRecognizer: TextRecognizer = {
  recognizeText: (imageUri) =>
    callReader(recognizedPageSchema, (reader) => reader.recognizeText(imageUri)),
};

export const devicePdfReader: PdfReader = {
  async openDocument(fileUri) {
    lastDocumentId += 1;
    const documentId = lastDocumentId;
    const close = (): Promise<void> => getReader().closeDocument(documentId);

    const pageCount = await callReader(z.int(), (reader) =>
      reader.openDocument(documentId, fileUri),
    );
    if (pageCount < 1) {
      await close();
      throw new ExtractionError('DAMAGED_FILE');
    }
    return {
      pageCount,
      readTextLayer: (pageIndex) =>
        callReader(textLayerSchema, (reader) => reader.readTextLayer(documentId, pageIndex)),
      renderPage: (pageIndex, maxPixelSize) =>
        callReader(z.string(), (reader) => reader.renderPage(documentId, pageIndex, maxPixelSize)),
      close,
    };
  },
};

/** Throws where the native module is absent, as in Expo Go. */
function getReader(): DocumentReaderModule {
  const reader = requireOptionalNativeModule<DocumentReaderModule>('DocumentReader');
  if (!reader) throw new ExtractionError('RECOGNITION_UNSUPPORTED');
  return reader;
}

async function callReader<Result>(
  resultSchema: z.ZodType<Result>,
  call: (reader: DocumentReaderModule) => Promise<unknown>,
): Promise<Result> {
  const reader = getReader();
  try {
    return resultSchema.parse(await call(reader));
  } catch (error) {
    // Parsers and decoders report malformed input through many exception types that have no code.
    const code = EXTRACTION_ERROR_CODES.find((known) => known === getNativeErrorCode(error));
    throw new ExtractionError(code ?? 'DAMAGED_FILE', { cause: error });
  }
}
