import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { hasProAccess } from '@/features/billing/tier-checks';
import type { PaywallReason } from '@/features/billing/tier-rules';
import { useServices } from '@/lib/use-services';

/**
 * Returns a function that opens the Paywall over this screen, unless the learner already has Pro.
 * It resolves to whether the learner has Pro once the Paywall has closed.
 */
export function useUpgradePrompt(): (reason: PaywallReason) => Promise<boolean> {
  const { database } = useServices();
  const navigation = useNavigation();

  return async (reason) => {
    if (await hasProAccess(database)) return true;

    Keyboard.dismiss();
    await new Promise<void>((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
      navigation.navigate('Paywall', { reason });
    });
    return hasProAccess(database);
  };
}
