import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { runSync } from '@/features/sync/run-sync';
import { getLastSequence } from '@/features/sync/sync-queue-repository';
import { isSyncActive } from '@/features/sync/sync-state-repository';
import { isOnline, subscribeToReconnect } from '@/lib/connectivity';
import { refreshQueries } from '@/lib/query-client';
import { useServices } from '@/lib/use-services';
import { showBackgroundWriteError } from '@/lib/use-write';

const MUTATION_KEY = ['syncRun'];

const requestListeners = new Set<() => void>();

/**
 * While sync is active and `isPaused` is false, runs it: at once, after each queued change, on a
 * return to the foreground, on a reconnection and on `requestSync`.
 */
export function useAutoSync({ isPaused }: { isPaused: boolean }): void {
  const services = useServices();
  const { database, clock } = services;
  const queryClient = useQueryClient();

  // Every write invalidates this query. It is null while sync is not active.
  const { data: lastSequence = null } = useQuery({
    queryKey: ['syncLastSequence'],
    queryFn: async () => ((await isSyncActive(database)) ? getLastSequence(database) : null),
  });

  const { mutate: startRun } = useMutation({
    mutationKey: MUTATION_KEY,
    // Mutations that share a scope run one at a time.
    scope: { id: 'sync' },
    mutationFn: async (signal: AbortSignal) =>
      runSync(services, { isConnected: await isOnline(), signal }),
    onError: showBackgroundWriteError,
    onSettled: () => refreshQueries(queryClient),
  });

  useEffect(() => {
    if (isPaused || lastSequence === null) return undefined;

    const controller = new AbortController();
    const handleTrigger = (): void => startRun(controller.signal);
    const unsubscribers = [
      clock.subscribe(handleTrigger),
      subscribeToReconnect(handleTrigger),
      subscribeToRequests(handleTrigger),
    ];
    handleTrigger();
    return () => {
      controller.abort();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [clock, isPaused, lastSequence, startRun]);
}

export function useIsSyncing(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

export function requestSync(): void {
  requestListeners.forEach((listener) => listener());
}

function subscribeToRequests(listener: () => void): () => void {
  requestListeners.add(listener);
  return () => requestListeners.delete(listener);
}
