import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { countQuotaUsage, hasProAccess } from '@/features/billing/tier-checks';
import { FREE_LIMITS, type Quota } from '@/features/billing/tier-rules';
import { useScreenQuery } from '@/lib/use-screen-query';

/** Shows a Free learner how much of a limit is used. It renders nothing on Pro. */
export function QuotaChip({ quota }: { quota: Quota }): ReactNode {
  const { data: usedCount = null } = useScreenQuery(['quotaUsage', quota], async ({ database }) =>
    (await hasProAccess(database)) ? null : countQuotaUsage(database, quota),
  );
  if (usedCount === null) return null;

  const limit = FREE_LIMITS[quota];
  return (
    <Chip
      tone={usedCount < limit ? 'neutral' : 'primary'}
      label={`${usedCount} of ${limit} on Free`}
      // It shares a header of fixed height with the title.
      maxFontSizeMultiplier={1.4}
    />
  );
}
