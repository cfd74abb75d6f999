import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { endExpiredExams, listExpiredExamIds } from '@/features/exam/expire-exam';
import { useServices } from '@/lib/use-services';
import { showBackgroundWriteError, useWrite } from '@/lib/use-write';

/** Ends an exam at its deadline whichever screen is open, or else at the next launch. */
export function useExamExpiry(): void {
  const { database, clock } = useServices();
  const { mutate: endExams } = useWrite(endExpiredExams, { onError: showBackgroundWriteError });

  // `useDueTimeRefresh` reloads this query at each deadline.
  const { data: expiredExamIds } = useQuery({
    queryKey: ['expiredExamIds'],
    queryFn: () => listExpiredExamIds(database, clock.getNow()),
  });

  useEffect(() => {
    if (expiredExamIds?.length) endExams();
  }, [endExams, expiredExamIds]);
}
