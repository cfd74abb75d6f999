import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { showToast } from '@/components/ui/show-toast';
import { PRODUCT_NAMES, showBillingOutcome } from '@/features/billing/purchase/billing-messages';
import { sendBillingRequest } from '@/features/billing/purchase/send-billing-request';
import { hasProAccess } from '@/features/billing/tier-checks';
import { updateSettings, useSettingsStore } from '@/features/settings/settings-store';
import { isOnline, subscribeToReconnect } from '@/lib/connectivity';
import { useServices } from '@/lib/use-services';
import { useWrite } from '@/lib/use-write';

/**
 * Resumes the queued billing request at launch and on reconnect. A restore runs by itself. A
 * purchase is only offered, so that no payment dialog interrupts the learner.
 */
export function useBillingRetry(): void {
  const { database } = useServices();
  const navigation = useNavigation();
  const { mutate: sendRequest } = useWrite(sendBillingRequest, { onSuccess: showBillingOutcome });

  useEffect(() => {
    async function resumeQueuedRequest(): Promise<void> {
      const request = useSettingsStore.getState().queuedBillingRequest;
      if (request === null || !(await isOnline())) return;
      // An open Paywall retries the request itself.
      if (navigation.getState()?.routes.some((route) => route.name === 'Paywall')) return;

      updateSettings({ queuedBillingRequest: null });
      if (request.type === 'restore') {
        sendRequest(request);
      } else if (!(await hasProAccess(database))) {
        showToast(`You’re online. Finish getting Pro ${PRODUCT_NAMES[request.product]}?`, {
          action: { label: 'Continue', onPress: () => sendRequest(request) },
        });
      }
    }

    void resumeQueuedRequest();
    return subscribeToReconnect(resumeQueuedRequest);
  }, [database, navigation, sendRequest]);
}
