import { Platform } from 'react-native';

import { deviceExtractionServices } from '@/features/extraction/device/device-extraction-services';
import type { ExtractionServices } from '@/types/extraction';

import { browserFilePicker } from './browser-file-picker';
import { browserImageStore } from './browser-image-store';
import { browserPdfReader } from './browser-pdf-reader';
import { browserTextRecognizer } from './browser-text-recognizer';

const browserExtractionServices: ExtractionServices = {
  imageStore: browserImageStore,
  textRecognizer: browserTextRecognizer,
  pdfReader: browserPdfReader,
  filePicker: browserFilePicker,
};

export const devExtractionServices =
  Platform.OS === 'web' ? browserExtractionServices : deviceExtractionServices;
