import { buildImageFile, buildPdfFile } from '@test/fakes/fake-files';

import type { CameraResult, PickedFile } from '@/types/extraction';

const CAMERA_SHOT = buildImageFile({ name: null, kind: 'scan' });

/** Like a real picker, it can return several files although `allowsMultiple` is false. */
export function createFakeFilePicker({
  images = [buildImageFile()],
  pdfs = [buildPdfFile()],
  isCameraDenied = false,
} = {}) {
  const discardedFiles: PickedFile[] = [];
  const picker = {
    discardedFiles,
    hasOpenedSettings: false,
    takePhoto: async (): Promise<CameraResult> =>
      isCameraDenied ? { status: 'denied' } : { status: 'captured', file: CAMERA_SHOT },
    claimPendingPhoto: async (): Promise<PickedFile | null> => null,
    pickImages: async () => images,
    pickPdfs: async () => pdfs,
    discardFiles: async (files: readonly PickedFile[]) => {
      discardedFiles.push(...files);
    },
    openSystemSettings: async () => {
      picker.hasOpenedSettings = true;
    },
  };
  return picker;
}
