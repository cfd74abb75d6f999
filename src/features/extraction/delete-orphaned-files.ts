import { difference } from 'es-toolkit';

import { listReferencedPaths } from '@/features/extraction/extraction-repository';
import { ignoreCleanupError } from '@/lib/ignore-cleanup-error';
import type { Services } from '@/types/services';

type FileServices = Pick<Services, 'database' | 'imageStore'>;

/** Deletes a source's stored files that no row refers to. Their paths start with `sourceId`. */
export async function deleteOrphanedFiles(services: FileServices, sourceId: string): Promise<void> {
  const paths = await services.imageStore.listPaths();
  await deleteUnreferencedFiles(
    services,
    paths.filter((path) => path.startsWith(sourceId)),
  );
}

/** Deletes every stored file that no row refers to, except `keptPaths`. */
export async function deleteAllOrphanedFiles(
  services: FileServices,
  keptPaths: readonly string[],
): Promise<void> {
  const paths = await services.imageStore.listPaths();
  await deleteUnreferencedFiles(services, difference(paths, keptPaths));
}

async function deleteUnreferencedFiles(
  { database, imageStore }: FileServices,
  paths: readonly string[],
): Promise<void> {
  const orphanedPaths = difference(paths, await listReferencedPaths(database));
  await imageStore.deleteImages(orphanedPaths).catch(ignoreCleanupError);
}
