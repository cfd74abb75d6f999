import type { ReactNode } from 'react';

import { Callout } from '@/components/ui/Callout';
import { FREE_LIMITS } from '@/features/billing/tier-rules';

export function SourceLimitNotice(): ReactNode {
  return (
    <Callout
      icon="zap"
      message={`You’ve used your ${FREE_LIMITS.sources} saved sources on Free, so this import runs as a quick quiz.`}
    />
  );
}
