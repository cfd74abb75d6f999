import { deleteAllOrphanedFiles } from '@/features/extraction/delete-orphaned-files';
import { markInterruptedSources } from '@/features/extraction/extraction-repository';
import {
  recoverScanDraft,
  type RecoveryServices,
} from '@/features/extraction/scan/recover-scan-draft';
import { listShotPaths } from '@/features/extraction/scan/scan-draft-store';

/**
 * Fails the extractions that a restart interrupted, restores the scan draft, and starts deleting
 * orphaned files.
 */
export async function recoverImports(services: RecoveryServices): Promise<void> {
  await services.database.runTransaction(markInterruptedSources);
  // A pending shot is a temporary file, so this has to precede the deletion.
  await recoverScanDraft(services);
  // The launch does not wait for the deletion. If it fails, the next launch repeats it.
  void Promise.allSettled([
    deleteAllOrphanedFiles(services, listShotPaths()),
    services.imageStore.deleteTemporaryFiles(),
  ]);
}
