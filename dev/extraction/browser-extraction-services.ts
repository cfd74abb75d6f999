import { createFilePicker } from '@/features/extraction/create-file-picker';
import type { ExtractionServices } from '@/types/extraction';

import { browserImageStore } from './browser-image-store';
import { browserPdfReader } from './browser-pdf-reader';
import { browserTextRecognizer } from './browser-text-recognizer';

export const browserExtractionServices: ExtractionServices = {
  imageStore: browserImageStore,
  textRecognizer: browserTextRecognizer,
  pdfReader: browserPdfReader,
  filePicker: createFilePicker((fileUri) => URL.revokeObjectURL(fileUri)),
};
