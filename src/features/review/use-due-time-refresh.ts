import { useQuery, useQueryClient } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect } from 'react';

import { listUpcomingDeadlines } from '@/features/exam/expire-exam';
import { findNextDueAt } from '@/features/review/review-queue-repository';
import { refreshQueries } from '@/lib/query-client';
import { useServices } from '@/lib/use-services';

/** Reloads the queries at each due time and exam deadline, at midnight, and when the clock jumps. */
export function useDueTimeRefresh(): void {
  const { database, clock } = useServices();
  const queryClient = useQueryClient();

  const { data: refreshAt, dataUpdatedAt } = useQuery({
    queryKey: ['dueTimeRefresh'],
    queryFn: async () => {
      const now = clock.getNow();
      const midnight = startOfDay(addDays(now, 1)).getTime();
      const nextDueAt = (await findNextDueAt(database, now)) ?? midnight;
      return Math.min(midnight, nextDueAt, ...(await listUpcomingDeadlines(database, now)));
    },
  });

  // `dataUpdatedAt` restarts the timer after a clock jump that leaves `refreshAt` unchanged.
  useEffect(() => {
    if (refreshAt === undefined) return undefined;
    const timeout = setTimeout(() => void refreshQueries(queryClient), refreshAt - clock.getNow());
    return () => clearTimeout(timeout);
  }, [clock, queryClient, refreshAt, dataUpdatedAt]);

  useEffect(() => clock.subscribe(() => void refreshQueries(queryClient)), [clock, queryClient]);
}
