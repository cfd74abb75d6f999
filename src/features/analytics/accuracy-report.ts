import { groupBy, partition, sumBy } from 'es-toolkit';

import {
  listPeriodTallies,
  type PeriodTally,
  PREVIOUS_PERIOD_INDEX,
} from '@/features/analytics/analytics-repository';
import type { Timeline } from '@/features/analytics/periods';
import { listSubjects } from '@/features/subjects/subject-repository';
import type { SqlReader } from '@/types/database';
import type { Subject } from '@/types/subject';

export type AccuracyPoint = { periodIndex: number; accuracy: number };

export type AccuracySeries = {
  /** One point for each period that has attempts. */
  points: AccuracyPoint[];
  /** The share of correct attempts on the whole timeline, from 0 to 1. */
  accuracy: number;
  /** Percentage points gained on the preceding stretch, or null if that has no attempts. */
  change: number | null;
};

export type SubjectSeries = AccuracySeries & { subject: Subject };

export type AccuracyReport = { overall: AccuracySeries; subjects: SubjectSeries[] };

/** Leaves out subjects without attempts on `timeline`, and returns null if that is all of them. */
export async function getAccuracyReport(
  reader: SqlReader,
  timeline: Timeline,
): Promise<AccuracyReport | null> {
  const subjects: SubjectSeries[] = [];
  const allTallies: PeriodTally[] = [];
  for (const subject of await listSubjects(reader)) {
    const tallies = await listPeriodTallies(reader, subject.id, timeline);
    const series = buildSeries(tallies);
    if (series) subjects.push({ ...series, subject });
    allTallies.push(...tallies);
  }

  const overall = buildSeries(allTallies);
  return overall && { overall, subjects };
}

function buildSeries(tallies: readonly PeriodTally[]): AccuracySeries | null {
  const [previousTallies, currentTallies] = partition(
    tallies,
    (tally) => tally.periodIndex === PREVIOUS_PERIOD_INDEX,
  );
  if (currentTallies.length === 0) return null;

  // Integer keys enumerate in ascending order.
  const talliesByPeriod = Object.entries(groupBy(currentTallies, (tally) => tally.periodIndex));
  const accuracy = computeAccuracy(currentTallies);
  return {
    points: talliesByPeriod.map(([periodIndex, periodTallies]) => ({
      periodIndex: Number(periodIndex),
      accuracy: computeAccuracy(periodTallies),
    })),
    accuracy,
    change:
      previousTallies.length === 0
        ? null
        : Math.round((accuracy - computeAccuracy(previousTallies)) * 100),
  };
}

function computeAccuracy(tallies: readonly PeriodTally[]): number {
  return (
    sumBy(tallies, (tally) => tally.correctCount) / sumBy(tallies, (tally) => tally.attemptCount)
  );
}
