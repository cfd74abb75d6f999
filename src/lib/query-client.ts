import { QueryClient } from '@tanstack/react-query';

/**
 * All data is local, so nothing waits for a network or retries by itself. A result is dropped when
 * its last component unmounts, so a screen never opens with outdated data.
 */
export function createQueryClient(): QueryClient {
  const sharedOptions = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...sharedOptions, refetchOnWindowFocus: false },
      mutations: sharedOptions,
    },
  });
}
