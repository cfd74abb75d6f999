import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Mascot } from '@/components/ui/Mascot';
import { Pressable } from '@/components/ui/Pressable';
import { showToast } from '@/components/ui/show-toast';
import { Text } from '@/components/ui/Text';
import { describeEntitlement } from '@/features/billing/entitlement/describe-entitlement';
import { useServices } from '@/lib/use-services';
import type { Entitlement } from '@/types/billing';

const STORE_ERROR_MESSAGE =
  'The store didn’t open. Look under Subscriptions in the App Store or Google Play.';

type ProStatusCardProps = { entitlement: Entitlement; now: number };

/** For a subscription, the whole card is the link to the store's page. */
export function ProStatusCard({ entitlement, now }: ProStatusCardProps): ReactNode {
  const { billing } = useServices();
  const isSubscription = entitlement.product !== 'lifetime';

  function openSubscriptionSettings(): void {
    billing.openSubscriptionSettings().catch(() => {
      showToast(STORE_ERROR_MESSAGE, { isError: true });
    });
  }

  const card = (
    <Card variant="primary" className="flex-row items-center gap-element">
      <View className="-my-2 -ml-1">
        <Mascot pose="graduate" size={76} />
      </View>
      <View className="flex-1">
        <Text variant="heading">Dogear Pro</Text>
        <Text variant="caption" color="muted-foreground">
          {describeEntitlement(entitlement, now)}
        </Text>
        {isSubscription && (
          <View className="mt-0.5 flex-row items-center gap-1.5">
            <Text variant="captionStrong" color="primary-text" className="shrink">
              Manage subscription
            </Text>
            <Icon name="external-link" size="sm" color="primary-text" />
          </View>
        )}
      </View>
    </Card>
  );

  return isSubscription ? <Pressable onPress={openSubscriptionSettings}>{card}</Pressable> : card;
}
