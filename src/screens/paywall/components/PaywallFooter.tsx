import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { OUTCOME_MESSAGES } from '@/features/billing/purchase/billing-messages';
import type { Plan } from '@/features/billing/purchase/build-plans';
import type { PaywallController } from '@/screens/paywall/use-paywall';

type PaywallFooterProps = PaywallController & {
  /** Undefined until the store has sent its prices. */
  plan: Plan | undefined;
};

export function PaywallFooter({ plan, plansQuery, request }: PaywallFooterProps): ReactNode {
  const navigation = useNavigation();
  const outcome = request.data;
  const isBusy = request.isPending || plansQuery.isFetching;
  const idleLabel = plan ? `Continue with ${plan.name}` : 'Try again';

  function handleContinue(): void {
    if (plan) request.mutate({ type: 'purchase', product: plan.kind });
    else void plansQuery.refetch();
  }

  function handleRestore(): void {
    if (!request.isPending) request.mutate({ type: 'restore' });
  }

  const links = [
    { label: 'Restore', onPress: handleRestore },
    { label: 'Terms', onPress: () => navigation.navigate('LegalDocument', { name: 'terms' }) },
    { label: 'Privacy', onPress: () => navigation.navigate('LegalDocument', { name: 'privacy' }) },
  ];

  return (
    <ScreenFooter>
      {outcome === 'queued' && (
        <Callout isAnnounced icon="cloud-off" message={OUTCOME_MESSAGES.queued} />
      )}
      {outcome === 'pending' && (
        <Callout isAnnounced icon="clock" message={OUTCOME_MESSAGES.pending} />
      )}
      {outcome === 'nothingToRestore' && (
        <Callout isAnnounced message={OUTCOME_MESSAGES.nothingToRestore} />
      )}
      <Button
        label={isBusy ? 'Waiting for the store…' : idleLabel}
        isBusy={isBusy}
        onPress={handleContinue}
      />
      <View className="-mb-element">
        <Text variant="micro" color="muted-foreground" className="min-h-4 text-center">
          {plan?.renewalTerms}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-x-section">
          {links.map((link) => (
            <TextButton key={link.label} size="sm" color="primary-text" {...link} />
          ))}
        </View>
      </View>
    </ScreenFooter>
  );
}
