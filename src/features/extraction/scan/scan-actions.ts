import { without } from 'es-toolkit';

import { getFileExtension } from '@/features/extraction/file-extension';
import {
  clearScanDraft,
  findScanDraft,
  listShotPaths,
  type ScanDraft,
  setScanDraft,
} from '@/features/extraction/scan/scan-draft-store';
import { ignoreCleanupError } from '@/lib/ignore-cleanup-error';
import type { CameraResult, PickedFile } from '@/types/extraction';
import type { Services } from '@/types/services';

/** Opens the camera, and records that meanwhile, so that `recoverScanDraft` can claim the shot. */
export async function takeRecoverablePhoto(
  services: Pick<Services, 'crypto' | 'filePicker'>,
  subjectId: string | null,
): Promise<CameraResult> {
  const draft = buildDraft(services, subjectId);
  setScanDraft({ ...draft, isCameraOpen: true });
  try {
    return await services.filePicker.takePhoto();
  } finally {
    setScanDraft(draft);
  }
}

/** Moves `file` from the picker's cache into the image store, as the draft's last page. */
export async function addShot(
  services: Pick<Services, 'crypto' | 'imageStore'>,
  { file, subjectId }: { file: PickedFile; subjectId: string | null },
): Promise<void> {
  const { sourceId } = buildDraft(services, subjectId);
  const path = `${sourceId}-${services.crypto.createId()}${getFileExtension(file.uri)}`;
  await services.imageStore.saveFile(file.uri, path);
  setScanDraft({ sourceId, subjectId, shotPaths: [...listShotPaths(), path], isCameraOpen: false });
}

export async function removeShot(
  { imageStore }: Pick<Services, 'imageStore'>,
  shotPath: string,
): Promise<void> {
  const draft = findScanDraft();
  if (draft === null) return;
  setScanDraft({ ...draft, shotPaths: without(draft.shotPaths, shotPath) });
  await imageStore.deleteImages([shotPath]).catch(ignoreCleanupError);
}

export async function discardScanDraft({
  imageStore,
}: Pick<Services, 'imageStore'>): Promise<void> {
  const shotPaths = listShotPaths();
  clearScanDraft();
  await imageStore.deleteImages(shotPaths).catch(ignoreCleanupError);
}

/** Returns the stored draft, or else an empty one, assigned to `subjectId`. */
function buildDraft({ crypto }: Pick<Services, 'crypto'>, subjectId: string | null): ScanDraft {
  const sourceId = findScanDraft()?.sourceId ?? crypto.createId();
  return { sourceId, subjectId, shotPaths: listShotPaths(), isCameraOpen: false };
}
