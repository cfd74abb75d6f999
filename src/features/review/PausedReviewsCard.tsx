import type { ReactNode } from 'react';

import { UnlockCard } from '@/features/billing/UnlockCard';
import { formatCount } from '@/lib/format';

/** Accounts for the review items that a downgrade has suspended, if there are any. */
export function PausedReviewsCard({ suspendedCount }: { suspendedCount: number }): ReactNode {
  if (suspendedCount === 0) return null;
  return <UnlockCard title={`${formatCount(suspendedCount, 'review')} paused on Free`} />;
}
