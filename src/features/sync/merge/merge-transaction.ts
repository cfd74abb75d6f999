import sql from 'sql-template-tag';

import { applyTierLimits } from '@/features/billing/apply-tier-limits';
import { getSyncState, isSyncActive } from '@/features/sync/sync-state-repository';
import { CancelledError } from '@/lib/cancellation';
import type { Transaction } from '@/types/database';
import type { Services, StorageServices } from '@/types/services';

export type SyncServices = StorageServices & Pick<Services, 'progressSync'>;

/** The services of one run of sync, and the installation that it started for. */
export type SyncContext = SyncServices & { installationId: string | null };

/**
 * Runs `work` in a transaction whose writes are not queued as local changes. It throws
 * `CancelledError` if sync was switched off or reset, or Pro ended, since the run started.
 */
export function runMergeTransaction(
  { database, installationId }: SyncContext,
  work: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const state = await getSyncState(transaction);
    const isRunValid = state.installationId === installationId && (await isSyncActive(transaction));
    if (!isRunValid) throw new CancelledError();

    await transaction.run(sql`UPDATE SyncState SET isMerging = 1`);
    await work(transaction);
    await applyTierLimits(transaction);
    await transaction.run(sql`UPDATE SyncState SET isMerging = 0`);
  });
}
