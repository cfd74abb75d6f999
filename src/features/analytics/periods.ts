import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';
import { range } from 'es-toolkit';

export type TimeRange = '7d' | '30d' | 'all';

/** Consecutive periods of whole local days. The last one ends with today. */
export type Timeline = {
  periodStarts: number[];
  daysPerPeriod: number;
  /** The start of the equally long range that precedes the first period. */
  previousStart: number;
};

const RANGE_DAY_COUNTS = { '7d': 7, '30d': 30 };
const MAX_PERIOD_COUNT = 30;

/** A period is one day, or as many whole weeks as keep a long history readable. */
export function buildTimeline(
  timeRange: TimeRange,
  firstAnsweredAt: number,
  now: number,
): Timeline {
  const dayCount =
    timeRange === 'all'
      ? Math.max(daysInWeek, differenceInCalendarDays(now, firstAnsweredAt) + 1)
      : RANGE_DAY_COUNTS[timeRange];
  const daysPerPeriod =
    dayCount <= MAX_PERIOD_COUNT
      ? 1
      : daysInWeek * Math.ceil(dayCount / (daysInWeek * MAX_PERIOD_COUNT));
  const coveredDayCount = Math.ceil(dayCount / daysPerPeriod) * daysPerPeriod;

  return {
    periodStarts: range(1 - coveredDayCount, 1, daysPerPeriod).map((dayOffset) =>
      getDayStart(now, dayOffset),
    ),
    daysPerPeriod,
    previousStart: getDayStart(now, 1 - 2 * coveredDayCount),
  };
}

/** Returns the local midnight `dayOffset` calendar days after the day of `now`. */
export function getDayStart(now: number, dayOffset: number): number {
  return startOfDay(addDays(now, dayOffset)).getTime();
}
