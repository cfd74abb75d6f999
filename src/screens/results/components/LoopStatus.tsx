import type { ReactNode } from 'react';

import { Callout } from '@/components/ui/Callout';
import type { SessionResults } from '@/features/quiz/session-results';
import { formatCount } from '@/lib/format';

/** Confirms that a quick quiz was saved, or explains why some misses were not. */
export function LoopStatus({ results }: { results: SessionResults }): ReactNode {
  const { session, unsavedSourceIds, unscheduledMissCount } = results;
  if (unsavedSourceIds.length > 0) return null;

  if (unscheduledMissCount > 0) {
    const misses = formatCount(unscheduledMissCount, 'missed question');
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
