import { CloudError, throwCloudError } from '@/features/sync/cloud/cloud-error';
import { SignedOutError } from '@/features/sync/cloud/signed-out-error';
import { matchProgress } from '@/features/sync/merge/match-progress';
import { mergeChanges } from '@/features/sync/merge/merge-changes';
import {
  runMergeTransaction,
  type SyncContext,
  type SyncServices,
} from '@/features/sync/merge/merge-transaction';
import { reconcileReviewItems } from '@/features/sync/merge/reconcile-review-items';
import { requeueLostChanges } from '@/features/sync/requeue-lost-changes';
import { findUnpushedBatch, markBatchPushed } from '@/features/sync/sync-queue-repository';
import {
  advanceCursor,
  getCursor,
  getSyncState,
  isSyncActive,
  updateSyncOutcome,
} from '@/features/sync/sync-state-repository';
import { CancelledError } from '@/lib/cancellation';
import type { PullResult, SyncErrorCode } from '@/types/sync';

type SyncOptions = {
  /** iCloud accepts writes while offline, so its responses do not show the connection's state. */
  isConnected: boolean;
  /** Stops the search of sources for missing questions. The next run continues it. */
  signal: AbortSignal;
};

/**
 * Pushes, pulls and matches once, and stores the outcome in `SyncState`. It does nothing unless
 * sync is active. Each step can be repeated, so a run may fail or be interrupted anywhere. Runs on one
 * database must not overlap.
 */
export async function runSync(
  services: SyncServices,
  { isConnected, signal }: SyncOptions,
): Promise<void> {
  const { installationId } = await getSyncState(services.database);
  if (!(await isSyncActive(services.database))) return;
  const context = { ...services, installationId };

  try {
    const errorCode = isConnected ? await exchangeChanges(context) : 'UNREACHABLE';
    await runMergeTransaction(context, (transaction) =>
      updateSyncOutcome(transaction, errorCode, services.clock.getNow()),
    );
    // Matching needs no network: notes imported offline still get the progress pulled earlier.
    await matchProgress(context, signal);
  } catch (error) {
    if (!(error instanceof CancelledError)) throw error;
  }
}

async function exchangeChanges(context: SyncContext): Promise<SyncErrorCode | null> {
  try {
    await pushChanges(context);
    const { errorCode, hasLostChanges } = await pullChanges(context);
    if (hasLostChanges) {
      await requeueLostChanges(context);
      await pushChanges(context);
    }
    return errorCode;
  } catch (error) {
    if (!(error instanceof CloudError)) throw error;
    return error.cause instanceof SignedOutError ? 'SIGNED_OUT' : 'UNREACHABLE';
  }
}

async function pushChanges(context: SyncContext): Promise<void> {
  while (true) {
    const batch = await context.database.runTransaction(findUnpushedBatch);
    if (batch === null) return;
    await context.progressSync
      .push({ id: batch.id, changes: batch.changes })
      .catch(throwCloudError);

    const answeredHashes = batch.unpushedChanges
      .filter((change) => change.type === 'attempt')
      .map(({ questionHash }) => questionHash);
    await runMergeTransaction(context, async (transaction) => {
      await markBatchPushed(transaction, batch);
      // The other devices derive review items from these attempts, so this one has to agree.
      await reconcileReviewItems(transaction, context.crypto, answeredHashes);
    });
  }
}

/** Returns the last page, whose `errorCode` and `hasLostChanges` cover the whole directory. */
async function pullChanges(context: SyncContext): Promise<PullResult> {
  while (true) {
    const cursor = await getCursor(context.database);
    const page = await context.progressSync.pull(cursor).catch(throwCloudError);
    await runMergeTransaction(context, async (transaction) => {
      await mergeChanges(transaction, context.crypto, page.changes);
      await advanceCursor(transaction, page.cursor);
    });
    if (!page.hasMore) return page;
  }
}
