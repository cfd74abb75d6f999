import { throwCloudError } from '@/features/sync/cloud/cloud-error';
import { runMergeTransaction, type SyncContext } from '@/features/sync/merge/merge-transaction';
import { listChangeKeys, queueMissingChanges } from '@/features/sync/missing-changes-repository';
import { getCursor, replaceCursor } from '@/features/sync/sync-state-repository';
import type { SyncCursor } from '@/types/sync';

type CloudContent = { changeKeys: string[]; cursor: SyncCursor };

/**
 * Queues what this device has and the cloud lacks. The cursor shows the loss until the one
 * transaction commits, so the next run repeats an interrupted call.
 */
export async function requeueLostChanges(context: SyncContext): Promise<void> {
  const cloud = await readCloudContent(context);
  await runMergeTransaction(context, async (transaction) => {
    await queueMissingChanges(transaction, cloud.changeKeys);
    await replaceCursor(transaction, clampCursor(await getCursor(transaction), cloud.cursor));
  });
}

async function readCloudContent({ database, progressSync }: SyncContext): Promise<CloudContent> {
  const keysByPage: string[][] = [];
  let cursor: SyncCursor = {};
  while (true) {
    const page = await progressSync.pull(cursor).catch(throwCloudError);
    keysByPage.push(await listChangeKeys(database, page.changes));
    cursor = page.cursor;
    if (!page.hasMore) return { changeKeys: keysByPage.flat(), cursor };
  }
}

/** Lowers each count of `cursor` to that of `cloudCursor`, and drops the batches that it lacks. */
function clampCursor(cursor: SyncCursor, cloudCursor: SyncCursor): SyncCursor {
  const entries = Object.entries(cursor).flatMap(([batchId, seenCount]) => {
    const cloudCount = cloudCursor[batchId];
    return cloudCount === undefined ? [] : [[batchId, Math.min(seenCount, cloudCount)] as const];
  });
  return Object.fromEntries(entries);
}
