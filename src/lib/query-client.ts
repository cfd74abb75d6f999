import { QueryClient } from '@tanstack/react-query';

// A write that outlives its screen is polled at this interval until it settles.
const MUTATION_GC_TIME_MS = 500;

/**
 * All data is local, so nothing waits for a network or retries by itself. A result is dropped when
 * its last component unmounts, so a screen never opens with outdated data.
 */
export function createQueryClient(): QueryClient {
  const sharedOptions = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...sharedOptions, gcTime: 0, refetchOnWindowFocus: false },
      mutations: { ...sharedOptions, gcTime: MUTATION_GC_TIME_MS },
    },
  });
}

/** Reloads every query that is in use, after stored data or the time has changed. */
export async function refreshQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone would keep the result of a first load that began before the change.
  await queryClient.cancelQueries({ type: 'active' });
  await queryClient.invalidateQueries();
}
