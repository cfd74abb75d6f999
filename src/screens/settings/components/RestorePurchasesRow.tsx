import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { showBillingOutcome } from '@/features/billing/purchase/billing-messages';
import { sendBillingRequest } from '@/features/billing/purchase/send-billing-request';
import { useSettingsStore } from '@/features/settings/settings-store';
import { useWrite } from '@/lib/use-write';
import { useTheme } from '@/theme/use-theme';

export function RestorePurchasesRow(): ReactNode {
  const { colors } = useTheme();
  const isQueued = useSettingsStore(
    (settings) => settings.queuedBillingRequest?.type === 'restore',
  );
  const request = useWrite(sendBillingRequest, { onSuccess: showBillingOutcome });
  const idleSubtitle = isQueued ? 'Will retry when online.' : undefined;

  function restorePurchases(): void {
    if (!request.isPending) request.mutate({ type: 'restore' });
  }

  return (
    <ListRow
      leading={<IconTile icon="refresh-cw" tone="primary" />}
      title="Restore purchases"
      subtitle={request.isPending ? 'Waiting for the store…' : idleSubtitle}
      trailing={
        request.isPending ? (
          <ActivityIndicator aria-hidden color={colors['primary-text']} />
        ) : (
          <Icon name="chevron-right" color="muted-foreground" />
        )
      }
      onPress={restorePurchases}
    />
  );
}
