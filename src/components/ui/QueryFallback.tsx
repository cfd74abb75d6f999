import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';

/** The whole screen while `query` has no data: a skeleton, or an error with a retry. */
export function QueryFallback({ query }: { query: UseQueryResult }): ReactNode {
  return (
    <Screen>{query.isError ? <LoadErrorState onRetry={query.refetch} /> : <Skeleton />}</Screen>
  );
}
