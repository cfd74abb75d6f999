import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showBillingOutcome } from '@/features/billing/purchase/billing-messages';
import { buildPlans, type Plan } from '@/features/billing/purchase/build-plans';
import {
  type BillingOutcome,
  sendBillingRequest,
} from '@/features/billing/purchase/send-billing-request';
import { hasProAccess } from '@/features/billing/tier-checks';
import { useSettingsStore } from '@/features/settings/settings-store';
import { subscribeToReconnect } from '@/lib/connectivity';
import { useScreenQuery } from '@/lib/use-screen-query';
import { useServices } from '@/lib/use-services';
import { useWrite, type Write } from '@/lib/use-write';
import type { BillingRequest } from '@/types/billing';

export type PaywallController = {
  plansQuery: UseQueryResult<Plan[]>;
  request: Write<BillingRequest, BillingOutcome>;
};

/** Loads the plans and sends requests. It closes the Paywall as soon as the learner has Pro. */
export function usePaywall(): PaywallController {
  const { billing } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  const plansQuery = useQuery({
    queryKey: ['plans'],
    queryFn: async () => buildPlans(await billing.getProducts()),
    // A static query ignores invalidation, so that no write waits for the store.
    staleTime: 'static',
  });

  const request = useWrite(sendBillingRequest, {
    onSuccess: (outcome) => {
      // While the Paywall stays open, its footer shows the outcome.
      const isClosing = outcome === 'purchased' || outcome === 'restored';
      if (isClosing || !navigation.isFocused()) showBillingOutcome(outcome);
    },
  });

  const { data: isPro } = useScreenQuery(['paywallProAccess'], ({ database }) =>
    hasProAccess(database),
  );
  useEffect(() => {
    if (isPro && isFocused) navigation.goBack();
  }, [isPro, isFocused, navigation]);

  const { refetch: reloadPlans, isSuccess: hasPlans } = plansQuery;
  const { mutate: sendRequest } = request;
  useEffect(
    () =>
      subscribeToReconnect(() => {
        if (!hasPlans) void reloadPlans();
        const { queuedBillingRequest } = useSettingsStore.getState();
        if (queuedBillingRequest !== null) sendRequest(queuedBillingRequest);
      }),
    [hasPlans, reloadPlans, sendRequest],
  );

  return { plansQuery, request };
}
