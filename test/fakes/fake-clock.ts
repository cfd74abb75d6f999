import { millisecondsInMinute } from 'date-fns/constants';

/** Friday 8 January 2027, 10:00 local time. */
export const START_TIME = new Date(2027, 0, 8, 10).getTime();

export function createFakeClock(startTime = START_TIME) {
  let now = startTime;
  const listeners = new Set<() => void>();

  return {
    getNow: () => now,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    advanceMinutes(minutes: number) {
      now += minutes * millisecondsInMinute;
      listeners.forEach((listener) => listener());
    },
  };
}
