import { millisecondsInMinute } from 'date-fns/constants';

import { hasProAccess } from '@/features/billing/tier-checks';
import { countUnmatchedQuestions } from '@/features/sync/merge/unmatched-repository';
import { getSyncState } from '@/features/sync/sync-state-repository';
import { useIsSyncing } from '@/features/sync/use-auto-sync';
import { useScreenQuery } from '@/lib/use-screen-query';
import type { Services } from '@/types/services';
import type { SyncState } from '@/types/sync';

export type SyncSummary = SyncState & { isPro: boolean; unmatchedCount: number; now: number };

/** Returns undefined while it loads. */
export function useSyncSummary(): SyncSummary | undefined {
  const isSyncing = useIsSyncing();
  const { data: summary } = useScreenQuery(['syncSummary'], loadSyncSummary, {
    // Keeps "2 min ago" current.
    refetchInterval: millisecondsInMinute,
  });
  return summary && isSyncing ? { ...summary, status: 'syncing' } : summary;
}

async function loadSyncSummary({ database, clock }: Services): Promise<SyncSummary> {
  return {
    ...(await getSyncState(database)),
    isPro: await hasProAccess(database),
    unmatchedCount: await countUnmatchedQuestions(database),
    now: clock.getNow(),
  };
}
