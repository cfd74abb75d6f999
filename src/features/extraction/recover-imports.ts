import { deleteOrphanedFiles } from '@/features/extraction/delete-orphaned-files';
import { markInterruptedSources } from '@/features/extraction/extraction-repository';
import type { Services } from '@/types/services';

/** Fails the extractions that a restart interrupted, and starts deleting orphaned files. */
export async function recoverImports(
  services: Pick<Services, 'database' | 'imageStore'>,
): Promise<void> {
  await services.database.runTransaction(markInterruptedSources);
  // The launch does not wait for the deletion. If it fails, the next launch repeats it.
  void Promise.allSettled([
    deleteOrphanedFiles(services),
    services.imageStore.deleteTemporaryFiles(),
  ]);
}
