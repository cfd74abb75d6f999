import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useUpgradePrompt } from '@/features/billing/use-upgrade-prompt';

/** Names what a downgrade has locked, and leads to the Paywall. */
export function UnlockCard({ title }: { title: string }): ReactNode {
  const promptUpgrade = useUpgradePrompt();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="lock" tone="primary" />}
        title={title}
        subtitle="Nothing is lost. Unlock with Pro."
        onPress={() => void promptUpgrade('locked')}
      />
    </ListCard>
  );
}
