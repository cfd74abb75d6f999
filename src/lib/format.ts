import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

// `toLocaleString` would build a formatter on each call.
const NUMBER_FORMAT = new Intl.NumberFormat('en');

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Returns "1 page" or "2 pages". `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins short details with " · ". A line then breaks between two details, never inside one. */
export function formatDetails(details: readonly string[]): string {
  return details.map((detail) => detail.replaceAll(' ', '\u00A0')).join('\u00A0· ');
}

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** Returns minutes and seconds, such as "2:41". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Returns "6 Jan", with the year if it is not the year of `now`. */
export function formatDate(time: number, now: number): string {
  return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}

export function formatTimeOfDay(time: number): string {
  return format(time, 'h:mm a');
}

export function formatTimeAgo(time: number, now: number): string {
  const minuteCount = differenceInMinutes(now, time);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;

  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) return `${formatCount(differenceInHours(now, time), 'hour')} ago`;
  return dayCount === 1 ? 'yesterday' : `${formatCount(dayCount, 'day')} ago`;
}
