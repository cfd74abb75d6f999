import { range } from 'es-toolkit';

import { type AccuracyReport, getAccuracyReport } from '@/features/analytics/accuracy-report';
import {
  countDueItemsByDay,
  findFirstAnsweredAt,
  listWeakestSources,
  type WeakSource,
} from '@/features/analytics/analytics-repository';
import {
  buildTimeline,
  getDayStart,
  type Timeline,
  type TimeRange,
} from '@/features/analytics/periods';
import { hasProAccess } from '@/features/billing/tier-checks';
import type { StorageServices } from '@/types/services';

const FORECAST_DAY_COUNT = 14;

type AnalyticsData =
  | { status: 'locked' }
  | { status: 'empty' }
  | {
      status: 'ready';
      now: number;
      timeline: Timeline;
      /** Null if nothing was answered in the time range. */
      report: AccuracyReport | null;
      /** The items due on each day, starting with today. */
      dueCounts: number[];
      weakestSources: WeakSource[];
    };

export async function loadAnalytics(
  { database, clock }: StorageServices,
  timeRange: TimeRange,
): Promise<AnalyticsData> {
  if (!(await hasProAccess(database))) return { status: 'locked' };
  const firstAnsweredAt = await findFirstAnsweredAt(database);
  if (firstAnsweredAt === null) return { status: 'empty' };

  const now = clock.getNow();
  const timeline = buildTimeline(timeRange, firstAnsweredAt, now);
  const dayStarts = range(FORECAST_DAY_COUNT).map((dayOffset) => getDayStart(now, dayOffset));
  return {
    status: 'ready',
    now,
    timeline,
    report: await getAccuracyReport(database, timeline),
    dueCounts: await countDueItemsByDay(database, dayStarts, getDayStart(now, FORECAST_DAY_COUNT)),
    weakestSources: await listWeakestSources(database),
  };
}
