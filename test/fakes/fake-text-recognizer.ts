import { decodeFakeUri, layOutText } from '@test/fakes/fake-files';

import { ExtractionError } from '@/features/extraction/extraction-error';
import { CancelledError } from '@/lib/cancellation';
import type { RecognizedPage, TextRecognizer } from '@/types/extraction';

export const RECOGNIZED_TEXT = 'Mitochondria make most of the ATP in a cell.';

/** Returns the text given to `buildImageFile`, or else `RECOGNIZED_TEXT`. */
export const fixedTextRecognizer: TextRecognizer = {
  recognizeText: async (imageUri): Promise<RecognizedPage> => {
    const { text = RECOGNIZED_TEXT, confidence = 0.95, errorCode } = decodeFakeUri(imageUri);
    if (errorCode) throw new ExtractionError(errorCode);

    const { fragments, ...size } = layOutText(text);
    return {
      ...size,
      lines: fragments.map(({ text, left, top, width, height }) => ({
        text,
        confidence,
        corners: [
          { x: left, y: top },
          { x: left + width, y: top },
          { x: left + width, y: top + height },
          { x: left, y: top + height },
        ],
      })),
    };
  },
};

export const unsupportedTextRecognizer: TextRecognizer = {
  recognizeText: () => Promise.reject(new ExtractionError('RECOGNITION_UNSUPPORTED')),
};

/** Stays pending until it is cancelled. */
export const slowTextRecognizer: TextRecognizer = {
  recognizeText: (_imageUri, signal) =>
    new Promise((_resolve, reject) => {
      signal.addEventListener('abort', () => reject(new CancelledError()));
    }),
};
