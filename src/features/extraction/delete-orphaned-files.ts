import { difference } from 'es-toolkit';

import { listReferencedPaths } from '@/features/extraction/extraction-repository';
import { ignoreCleanupError } from '@/lib/ignore-cleanup-error';
import type { Services } from '@/types/services';

/** Deletes stored files that no row refers to. Each path starts with the id of its source. */
export async function deleteOrphanedFiles(
  { database, imageStore }: Pick<Services, 'database' | 'imageStore'>,
  pathPrefix = '',
): Promise<void> {
  const paths = (await imageStore.listPaths()).filter((path) => path.startsWith(pathPrefix));
  const orphanedPaths = difference(paths, await listReferencedPaths(database));
  await imageStore.deleteImages(orphanedPaths).catch(ignoreCleanupError);
}
