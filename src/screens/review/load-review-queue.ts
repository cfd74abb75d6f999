import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';

import {
  countReviewItemsDueBy,
  countSuspendedReviewItems,
  type DueReviewItem,
  findNextDueAt,
  listDueReviewItems,
} from '@/features/review/review-queue-repository';
import type { StorageServices } from '@/types/services';

/** The list starts with this many items, and grows by as many when its end comes near. */
export const QUEUE_PAGE_SIZE = 100;

type ReviewQueue = {
  now: number;
  dueCount: number;
  dueItems: DueReviewItem[];
  suspendedCount: number;
  nextDueAt: number | null;
  /** Items that fall due tomorrow. */
  tomorrowCount: number;
  /** Items due within seven calendar days, including those due now. */
  weekCount: number;
};

export async function loadReviewQueue(
  { database, clock }: StorageServices,
  maxItemCount: number,
): Promise<ReviewQueue> {
  const now = clock.getNow();

  function countDueByDay(dayOffset: number): Promise<number> {
    return countReviewItemsDueBy(database, endOfDay(addDays(now, dayOffset)).getTime());
  }

  return {
    now,
    dueCount: await countReviewItemsDueBy(database, now),
    dueItems: await listDueReviewItems(database, now, maxItemCount),
    suspendedCount: await countSuspendedReviewItems(database),
    nextDueAt: await findNextDueAt(database, now),
    tomorrowCount: (await countDueByDay(1)) - (await countDueByDay(0)),
    weekCount: await countDueByDay(6),
  };
}
