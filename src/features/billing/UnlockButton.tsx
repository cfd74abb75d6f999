import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { PaywallReason } from '@/features/billing/tier-rules';
import { useUpgradePrompt } from '@/features/billing/use-upgrade-prompt';

export function UnlockButton({ reason }: { reason: PaywallReason }): ReactNode {
  const promptUpgrade = useUpgradePrompt();
  return (
    <Button label="Unlock with Pro" icon="unlock" onPress={() => void promptUpgrade(reason)} />
  );
}
