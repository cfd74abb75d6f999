import { AppState } from 'react-native';

import type { Clock } from '@/types/services';

export const systemClock: Clock = {
  getNow: () => Date.now(),
  // Timers stop in the background, so the time has jumped when the app returns.
  subscribe: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
