import { useIsFocused } from '@react-navigation/native';
import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { createCancellableDatabase } from '@/lib/database/cancellable-database';
import { useServices } from '@/lib/use-services';
import type { Services } from '@/types/services';

/**
 * Reads data for a screen. A covered screen keeps its last result and reloads when it regains
 * focus, so a write reruns only the queries of the visible screen.
 */
export function useScreenQuery<Data>(
  queryKey: QueryKey,
  loadData: (services: Services) => Promise<Data>,
  options?: Pick<
    UseQueryOptions<Data>,
    'placeholderData' | 'refetchInterval' | 'structuralSharing'
  >,
): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({
    queryKey,
    // A superseded load stops at its next query, since it would delay the load that replaces it.
    queryFn: ({ signal }) =>
      loadData({ ...services, database: createCancellableDatabase(services.database, signal) }),
    enabled: useIsFocused(),
    ...options,
  });
}
