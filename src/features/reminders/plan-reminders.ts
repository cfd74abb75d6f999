import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { range } from 'es-toolkit';

import type { TimeOfDay } from '@/types/reminders';

/** iOS keeps at most 64 pending notifications. Opening the app extends the schedule. */
export const REMINDER_COUNT = 30;

type ReminderPlanInput = { timeOfDay: TimeOfDay; earliestDueAt: number | null; now: number };

/**
 * Returns the times of the next daily reminders. An item stays due until it is answered, so every
 * day from the first reminder on has something due, and only `earliestDueAt` matters.
 */
export function planReminders({ timeOfDay, earliestDueAt, now }: ReminderPlanInput): number[] {
  if (earliestDueAt === null) return [];

  const start = Math.max(earliestDueAt, now);
  return range(REMINDER_COUNT + 1)
    .map((dayOffset) => setTimeOfDay(addDays(start, dayOffset), timeOfDay).getTime())
    .filter((time) => time > now && time >= earliestDueAt)
    .slice(0, REMINDER_COUNT);
}

export function setTimeOfDay(day: Date | number, timeOfDay: TimeOfDay): Date {
  return set(day, { ...timeOfDay, seconds: 0, milliseconds: 0 });
}
