import { isSyncActive } from '@/features/sync/sync-state-repository';
import { useScreenQuery } from '@/lib/use-screen-query';

export function useSyncActive(): boolean {
  return useScreenQuery(['syncActive'], ({ database }) => isSyncActive(database)).data ?? false;
}
