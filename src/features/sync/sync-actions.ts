import { assertProAccess } from '@/features/billing/tier-checks';
import { queueExistingProgress } from '@/features/sync/sync-queue-repository';
import {
  getSyncState,
  updateInstallationId,
  updateSyncEnabled,
} from '@/features/sync/sync-state-repository';
import type { Services } from '@/types/services';

export async function enableSync({
  database,
  crypto,
}: Pick<Services, 'database' | 'crypto'>): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await assertProAccess(transaction, 'sync');
    await updateSyncEnabled(transaction, true);

    const { installationId } = await getSyncState(transaction);
    if (installationId !== null) return;
    await updateInstallationId(transaction, crypto.createId());
    await queueExistingProgress(transaction);
  });
}

export function disableSync({ database }: Pick<Services, 'database'>): Promise<void> {
  return database.runTransaction((transaction) => updateSyncEnabled(transaction, false));
}
