import { sumBy } from 'es-toolkit';

import type { SourceAttempts } from '@/features/analytics/analytics-repository';
import type { Timeline } from '@/features/analytics/periods';
import type { Subject } from '@/types/subject';

export type AccuracyPoint = { periodIndex: number; accuracy: number };

type AccuracySeries = {
  /** One point for each period that has attempts. */
  points: AccuracyPoint[];
  /** The share of correct attempts on the whole timeline, from 0 to 1. */
  accuracy: number;
  /** Percentage points gained on the preceding range, or null if that has no attempts. */
  change: number | null;
};

export type AccuracyReport = {
  overall: AccuracySeries;
  subjects: (AccuracySeries & { subject: Subject })[];
};

type Tally = { correctCount: number; attemptCount: number };

// Bucket 0 holds the attempts before `previousStart`.
const PREVIOUS_BUCKET = 1;
const FIRST_PERIOD_BUCKET = 2;

/** Returns the boundaries by which `buildAccuracyReport` expects the attempts to be bucketed. */
export function listBucketBoundaries({ previousStart, periodStarts }: Timeline): number[] {
  return [previousStart, ...periodStarts];
}

/** Leaves out subjects without attempts on `timeline`, and returns null if that is all of them. */
export function buildAccuracyReport(
  subjects: readonly Subject[],
  sources: readonly SourceAttempts[],
  timeline: Timeline,
): AccuracyReport | null {
  const overall = buildSeries(sources, timeline);
  const subjectSeries = subjects.flatMap((subject) => {
    const subjectSources = sources.filter((source) => source.subjectId === subject.id);
    const series = buildSeries(subjectSources, timeline);
    return series ? [{ ...series, subject }] : [];
  });
  return overall && { overall, subjects: subjectSeries };
}

function buildSeries(
  sources: readonly SourceAttempts[],
  timeline: Timeline,
): AccuracySeries | null {
  const correctCounts = countBuckets(sources.map((source) => source.correctBuckets));
  const missCounts = countBuckets(sources.map((source) => source.missedBuckets));

  function getTally(bucket: number): Tally {
    const correctCount = correctCounts[bucket] ?? 0;
    return { correctCount, attemptCount: correctCount + (missCounts[bucket] ?? 0) };
  }

  const tallies = timeline.periodStarts
    .map((_start, periodIndex) => ({ periodIndex, ...getTally(FIRST_PERIOD_BUCKET + periodIndex) }))
    .filter((tally) => tally.attemptCount > 0);
  if (tallies.length === 0) return null;

  const accuracy = computeAccuracy(tallies);
  const previousTally = getTally(PREVIOUS_BUCKET);
  return {
    points: tallies.map((tally) => ({
      periodIndex: tally.periodIndex,
      accuracy: computeAccuracy([tally]),
    })),
    accuracy,
    change:
      previousTally.attemptCount === 0
        ? null
        : Math.round((accuracy - computeAccuracy([previousTally])) * 100),
  };
}

/** Returns a sparse array of counts, indexed by bucket. */
function countBuckets(bucketLists: readonly number[][]): number[] {
  const counts: number[] = [];
  for (const buckets of bucketLists) {
    for (const bucket of buckets) counts[bucket] = (counts[bucket] ?? 0) + 1;
  }
  return counts;
}

function computeAccuracy(tallies: readonly Tally[]): number {
  return (
    sumBy(tallies, (tally) => tally.correctCount) / sumBy(tallies, (tally) => tally.attemptCount)
  );
}
