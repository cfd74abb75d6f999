import { Platform } from 'react-native';

import { createFilePicker } from '@/features/extraction/create-file-picker';
import { deviceExtractionServices } from '@/features/extraction/device-extraction-services';
import type { ExtractionServices } from '@/types/extraction';

import { browserImageStore } from './browser-image-store';
import { browserPdfReader } from './browser-pdf-reader';
import { browserTextRecognizer } from './browser-text-recognizer';

const browserExtractionServices: ExtractionServices = {
  imageStore: browserImageStore,
  textRecognizer: browserTextRecognizer,
  pdfReader: browserPdfReader,
  filePicker: createFilePicker((fileUri) => URL.revokeObjectURL(fileUri)),
};

export const devExtractionServices =
  Platform.OS === 'web' ? browserExtractionServices : deviceExtractionServices;
