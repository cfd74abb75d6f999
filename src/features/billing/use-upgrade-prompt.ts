import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { hasProAccess } from '@/features/billing/tier-checks';
import type { PaywallReason } from '@/features/billing/tier-rules';
import { useServices } from '@/lib/use-services';

/**
 * Returns a function that opens the Paywall over this screen, unless the learner already has Pro.
 * It resolves to whether the learner has Pro once the Paywall has closed, or to false if the
 * component unmounts or prompts again first.
 */
export function useUpgradePrompt(): (reason: PaywallReason) => Promise<boolean> {
  const { database } = useServices();
  const navigation = useNavigation();
  const cancelPromptRef = useRef<() => void>(null);

  useEffect(() => () => cancelPromptRef.current?.(), []);

  return async (reason) => {
    if (await hasProAccess(database)) return true;

    // After a double tap, only the later prompt may complete the blocked action.
    cancelPromptRef.current?.();
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve(hasProAccess(database));
      });
      cancelPromptRef.current = () => {
        unsubscribe();
        resolve(false);
      };
      navigation.navigate('Paywall', { reason });
    });
  };
}
