import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import { hasProAccess } from '@/features/billing/tier-checks';
import { countUnmatchedQuestions } from '@/features/sync/merge/unmatched-repository';
import { getSyncState } from '@/features/sync/sync-state-repository';
import { useIsSyncing } from '@/features/sync/use-auto-sync';
import { useServices } from '@/lib/use-services';
import type { SyncState } from '@/types/sync';

export type SyncSummary = SyncState & { isPro: boolean; unmatchedCount: number; now: number };

/** Returns undefined while it loads. */
export function useSyncSummary(): SyncSummary | undefined {
  const { database, clock } = useServices();
  const isSyncing = useIsSyncing();
  const { data: summary } = useQuery({
    queryKey: ['syncSummary'],
    queryFn: async (): Promise<SyncSummary> => ({
      ...(await getSyncState(database)),
      isPro: await hasProAccess(database),
      unmatchedCount: await countUnmatchedQuestions(database),
      now: clock.getNow(),
    }),
    enabled: useIsFocused(),
    // Keeps "2 min ago" current.
    refetchInterval: millisecondsInMinute,
  });
  return summary && isSyncing ? { ...summary, status: 'syncing' } : summary;
}
