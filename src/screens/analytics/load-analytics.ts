import { range } from 'es-toolkit';

import {
  type AccuracyReport,
  buildAccuracyReport,
  listBucketBoundaries,
} from '@/features/analytics/accuracy-report';
import {
  countDueItemsByDay,
  findFirstAnsweredAt,
  listSourceAttempts,
} from '@/features/analytics/analytics-repository';
import {
  buildTimeline,
  getDayStart,
  type Timeline,
  type TimeRange,
} from '@/features/analytics/periods';
import { selectWeakestSources, type WeakSource } from '@/features/analytics/weakest-sources';
import { hasProAccess } from '@/features/billing/tier-checks';
import { listSubjects } from '@/features/subjects/subject-repository';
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
  const sources = await listSourceAttempts(database, listBucketBoundaries(timeline));
  const dayEnds = range(FORECAST_DAY_COUNT).map((dayOffset) => getDayStart(now, dayOffset + 1));
  return {
    status: 'ready',
    now,
    timeline,
    report: buildAccuracyReport(await listSubjects(database), sources, timeline),
    dueCounts: await countDueItemsByDay(database, dayEnds),
    weakestSources: selectWeakestSources(sources),
  };
}
