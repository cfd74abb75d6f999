import { createFilePicker } from '@/features/extraction/device/create-file-picker';
import {
  devicePdfReader,
  deviceTextRecognizer,
} from '@/features/extraction/device/device-document-reader';
import {
  deleteDeviceFile,
  deviceImageStore,
} from '@/features/extraction/device/device-image-store';
import type { ExtractionServices } from '@/types/extraction';

export const deviceExtractionServices: ExtractionServices = {
  imageStore: deviceImageStore,
  textRecognizer: deviceTextRecognizer,
  pdfReader: devicePdfReader,
  filePicker: createFilePicker(deleteDeviceFile),
};
