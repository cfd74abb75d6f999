import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInMinute } from 'date-fns/constants';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { systemClock } from '@/lib/system-clock';
import type { Clock } from '@/types/services';

// The offset is stored, so that the time does not run backwards after a reload.
const offsetStore = createStore(
  persist(() => ({ offsetMs: 0 }), {
    name: 'dev-clock',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The system time plus an offset. */
export const devClock: Clock = {
  getNow: () => systemClock.getNow() + offsetStore.getState().offsetMs,
  subscribe: (listener) => {
    const unsubscribers = [systemClock.subscribe(listener), offsetStore.subscribe(listener)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  },
};

/** Sends a clock event, on which the app reloads its queries, without changing the time. */
export function notifyClockListeners(): void {
  advanceClock(0);
}

export function advanceClock(minutes: number): void {
  offsetStore.setState(({ offsetMs }) => ({ offsetMs: offsetMs + minutes * millisecondsInMinute }));
}
