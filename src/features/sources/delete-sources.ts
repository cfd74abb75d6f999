import { applyTierLimits } from '@/features/billing/apply-tier-limits';
import { listImagePaths } from '@/features/sources/page-repository';
import { deleteSourceRows } from '@/features/sources/source-repository';
import { ignoreCleanupError } from '@/lib/ignore-cleanup-error';
import type { Services } from '@/types/services';

export async function deleteSources(
  { database, imageStore }: Pick<Services, 'database' | 'imageStore'>,
  sourceIds: readonly string[],
): Promise<void> {
  const imagePaths = await database.runTransaction(async (transaction) => {
    const paths = await listImagePaths(transaction, sourceIds);
    await deleteSourceRows(transaction, sourceIds);
    await applyTierLimits(transaction);
    return paths;
  });
  await imageStore.deleteImages(imagePaths).catch(ignoreCleanupError);
}
