import { buildImageFile, buildPdfFile } from '@test/fakes/fake-files';

import type { CameraResult, PickedFile } from '@/types/extraction';

/** Like a real picker, it can return several files although `allowsMultiple` is false. */
export function createFakeFilePicker({
  images = [buildImageFile()],
  pdfs = [buildPdfFile()],
  cameraShot = buildImageFile({ name: null, kind: 'scan' }),
  isCameraDenied = false,
} = {}) {
  const picker = {
    discardedFiles: [] as PickedFile[],
    hasOpenedSettings: false,
    takePhoto: async (): Promise<CameraResult> =>
      isCameraDenied ? { status: 'denied' } : { status: 'captured', file: cameraShot },
    pickImages: async () => images,
    pickPdfs: async () => pdfs,
    discardFiles: async (files: readonly PickedFile[]) => {
      picker.discardedFiles.push(...files);
    },
    openSystemSettings: async () => {
      picker.hasOpenedSettings = true;
    },
  };
  return picker;
}
