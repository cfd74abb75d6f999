import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { formatCount, formatDate, formatTimeOfDay } from '@/lib/format';

const QUESTIONS_PER_MINUTE = 3;

/** Returns "6:40 PM", followed by the day if it is not today. */
export function formatNextReviewTime(dueAt: number, now: number): string {
  // Rounded up, so that the item is due by the minute shown.
  const time = roundToNearestMinutes(dueAt, { roundingMethod: 'ceil' }).getTime();
  const timeOfDay = formatTimeOfDay(time);
  const dayCount = differenceInCalendarDays(time, now);
  if (dayCount === 0) return timeOfDay;
  if (dayCount === 1) return `${timeOfDay} tomorrow`;
  return `${timeOfDay} on ${dayCount < daysInWeek ? format(time, 'EEEE') : formatDate(time, now)}`;
}

export function formatLapses(lapses: number): string {
  if (lapses === 1) return 'Missed once';
  return lapses === 2 ? 'Missed twice' : `Missed ${lapses} times`;
}

export function formatReviewEstimate(dueCount: number): string {
  return `About ${formatCount(Math.ceil(dueCount / QUESTIONS_PER_MINUTE), 'minute')}`;
}
