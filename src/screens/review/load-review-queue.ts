import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';

import {
  countReviewItemsDueBy,
  type DueReviewItem,
  findNextDueAt,
  listDueReviewItems,
} from '@/features/review/review-queue-repository';
import type { StorageServices } from '@/types/services';

type ReviewQueue = {
  now: number;
  dueItems: DueReviewItem[];
  nextDueAt: number | null;
  /** Items that fall due tomorrow. */
  tomorrowCount: number;
  /** Items due within seven calendar days, including those due now. */
  weekCount: number;
};

export async function loadReviewQueue({ database, clock }: StorageServices): Promise<ReviewQueue> {
  const now = clock.getNow();

  function countDueByDay(dayOffset: number): Promise<number> {
    return countReviewItemsDueBy(database, endOfDay(addDays(now, dayOffset)).getTime());
  }

  return {
    now,
    dueItems: await listDueReviewItems(database, now),
    nextDueAt: await findNextDueAt(database, now),
    tomorrowCount: (await countDueByDay(1)) - (await countDueByDay(0)),
    weekCount: await countDueByDay(6),
  };
}
