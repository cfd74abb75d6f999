import { intersection } from 'es-toolkit';

import { showToast } from '@/components/ui/show-toast';
import { addShot } from '@/features/extraction/scan/scan-actions';
import {
  clearScanDraft,
  findScanDraft,
  setScanDraft,
  useScanDraftStore,
} from '@/features/extraction/scan/scan-draft-store';
import { listSources } from '@/features/sources/source-repository';
import type { Services } from '@/types/services';

export type RecoveryServices = Pick<Services, 'crypto' | 'database' | 'filePicker' | 'imageStore'>;

const INTERRUPTED_CAMERA_MESSAGE =
  'Dogear closed while the camera was open. If you took a photo, scan that page again.';

/** Loads the stored draft, and adds the shot that the camera returned while the app was stopped. */
export async function recoverScanDraft(services: RecoveryServices): Promise<void> {
  await useScanDraftStore.persist.rehydrate();
  const draft = findScanDraft();
  if (draft === null) return;

  // No transaction covers the draft, so it can outlive its submission or the deletion of a file.
  const [submittedSource] = await listSources(services.database, [draft.sourceId]);
  if (submittedSource) {
    clearScanDraft();
    return;
  }
  const shotPaths = intersection(draft.shotPaths, await services.imageStore.listPaths());
  setScanDraft({ ...draft, shotPaths, isCameraOpen: false });

  if (draft.isCameraOpen) await addPendingShot(services, draft.subjectId);
}

async function addPendingShot(services: RecoveryServices, subjectId: string | null): Promise<void> {
  try {
    const file = await services.filePicker.claimPendingPhoto();
    // The picker also returns null for a shot that was lost with the app's process.
    if (file === null) showToast(INTERRUPTED_CAMERA_MESSAGE, { isError: true });
    else await addShot(services, { file, subjectId });
  } catch {
    // A rejection would stop the launch at the error screen.
    showToast('Your last photo couldn’t be kept. Scan that page again.', { isError: true });
  }
}
