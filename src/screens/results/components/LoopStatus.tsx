import type { ReactNode } from 'react';

import { Callout } from '@/components/ui/Callout';
import { formatCount } from '@/lib/format';
import type { ResultsData } from '@/screens/results/load-results';

/** Confirms that a quick quiz was saved, or explains why some misses were not. */
export function LoopStatus({ results }: { results: ResultsData }): ReactNode {
  const { session, unsavedSourceIds, unscheduledMissCount, hasLockedSource } = results;
  if (unsavedSourceIds.length > 0) return null;

  if (hasLockedSource) {
    return (
      <Callout
        tone="primary"
        icon="lock"
        message="Notes in this round are now locked on Free. Your score is kept, and their reviews are paused."
      />
    );
  }
  if (unscheduledMissCount > 0) {
    const misses = formatCount(unscheduledMissCount, 'missed question');
    // The learner has upgraded since, or has removed these questions from review.
    if (results.canAddMisses) return <Callout message={`You can add ${misses} to Review.`} />;
    return (
      <Callout
        tone="primary"
        icon="lock"
        message={`Your Free study loop had no room for ${misses}.`}
      />
    );
  }
  return (
    session.mode === 'quick' && (
      <Callout
        tone="success"
        icon="check-circle"
        message="Saved to your study loop. Anything you miss comes back in Review."
      />
    )
  );
}
