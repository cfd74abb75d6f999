import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { showToast } from '@/components/ui/show-toast';
import { getEntitlement } from '@/features/billing/entitlement/entitlement-repository';
import {
  getVerificationDelayMs,
  verifyEntitlement,
} from '@/features/billing/entitlement/verify-entitlement';
import { showBillingOutcome } from '@/features/billing/purchase/billing-messages';
import { subscribeToReconnect } from '@/lib/connectivity';
import { refreshQueries } from '@/lib/query-client';
import { useServices } from '@/lib/use-services';
import { showBackgroundWriteError } from '@/lib/use-write';

const EXPIRY_QUERY_KEY = ['entitlementExpiry'];
const DOWNGRADE_MESSAGE = 'Dogear Pro has ended. Your notes and progress are kept.';

/** Verifies the entitlement at launch, on foreground, on reconnect, on a store update and at expiry. */
export function useEntitlementVerification(): void {
  const services = useServices();
  const { billing, clock, database } = services;
  const queryClient = useQueryClient();

  const runVerification = useCallback(async () => {
    const change = await verifyEntitlement(services).catch(showBackgroundWriteError);
    if (change === 'upgraded') showBillingOutcome('purchased');
    if (change === 'downgraded') showToast(DOWNGRADE_MESSAGE);

    if (change === 'none') await queryClient.invalidateQueries({ queryKey: EXPIRY_QUERY_KEY });
    else await refreshQueries(queryClient);
  }, [queryClient, services]);

  useEffect(() => {
    void runVerification();
    const unsubscribers = [
      clock.subscribe(runVerification),
      billing.subscribe(runVerification),
      subscribeToReconnect(runVerification),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [billing, clock, runVerification]);

  const { data: expiresAt = null, dataUpdatedAt } = useQuery({
    queryKey: EXPIRY_QUERY_KEY,
    queryFn: async () => (await getEntitlement(database)).expiresAt,
  });

  // `dataUpdatedAt` restarts the timer after a verification that leaves `expiresAt` unchanged.
  useEffect(() => {
    if (expiresAt === null) return undefined;
    const timeout = setTimeout(runVerification, getVerificationDelayMs(expiresAt, clock.getNow()));
    return () => clearTimeout(timeout);
  }, [clock, runVerification, expiresAt, dataUpdatedAt]);
}
