import { sortBy } from 'es-toolkit';

import type { SourceAttempts } from '@/features/analytics/analytics-repository';

const MAX_WEAK_SOURCE_COUNT = 5;

export type WeakSource = { id: string; title: string; accuracy: number };

/** Returns the sources that have a miss, by their accuracy over all time, the lowest first. */
export function selectWeakestSources(sources: readonly SourceAttempts[]): WeakSource[] {
  const weakSources = sources
    .filter((source) => source.missedBuckets.length > 0)
    .map(({ sourceId, title, correctBuckets, missedBuckets }) => ({
      id: sourceId,
      title,
      accuracy: correctBuckets.length / (correctBuckets.length + missedBuckets.length),
    }));
  return sortBy(weakSources, ['accuracy']).slice(0, MAX_WEAK_SOURCE_COUNT);
}
