import { millisecondsInSecond } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/lib/use-services';

// Shorter than a second, so that timer drift never skips a displayed value.
const POLL_INTERVAL_MS = 250;

/** Returns the milliseconds until `deadline`, rounded up to a whole second, and 0 from then on. */
export function useRemainingTime(deadline: number): number {
  const { clock } = useServices();

  const subscribe = useCallback(
    (listener: () => void) => {
      const interval = setInterval(listener, POLL_INTERVAL_MS);
      const unsubscribe = clock.subscribe(listener);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [clock],
  );

  return useSyncExternalStore(subscribe, () => {
    const seconds = Math.ceil((deadline - clock.getNow()) / millisecondsInSecond);
    return Math.max(0, seconds) * millisecondsInSecond;
  });
}
