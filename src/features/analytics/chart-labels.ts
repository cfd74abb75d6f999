import { daysInWeek, daysInYear } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { at } from 'es-toolkit';

import type { AccuracyReport } from '@/features/analytics/accuracy-report';
import { getDayStart, type Timeline } from '@/features/analytics/periods';
import { formatCount, formatPercent } from '@/lib/format';

export type AxisLabel = { index: number; text: string };

/** Labels every day of a single week, or else the first, middle and last period. */
export function listPeriodLabels({ periodStarts, daysPerPeriod }: Timeline): AxisLabel[] {
  const formatPeriods = (pattern: string): AxisLabel[] =>
    periodStarts.map((start, index) => ({ index, text: format(start, pattern) }));
  const dayCount = periodStarts.length * daysPerPeriod;
  if (dayCount === daysInWeek) return formatPeriods('EEE');

  const lastIndex = periodStarts.length - 1;
  const labels = formatPeriods(dayCount < daysInYear ? 'd MMM' : 'MMM yyyy');
  return at(labels, [0, Math.round(lastIndex / 2), lastIndex]);
}

export function formatForecastDay(dayOffset: number, now: number): string {
  return dayOffset === 0 ? 'Today' : format(getDayStart(now, dayOffset), 'd MMM');
}

/** The accuracy chart in words, for screen readers. */
export function describeAccuracyChart({ subjects }: AccuracyReport): string {
  const sentences = subjects.map(({ subject, accuracy, points }) => {
    const [first, ...later] = points.map((point) => formatPercent(point.accuracy));
    const trend = later.length === 0 ? '' : `, from ${first} to ${later.at(-1)}`;
    return `${subject.name}: ${formatPercent(accuracy)} overall${trend}.`;
  });
  return `Accuracy over time. ${sentences.join(' ')}`;
}

/** The chart of due items in words, for screen readers. */
export function describeDueChart(dueCounts: readonly number[], now: number): string {
  const sentences = dueCounts.flatMap((count, dayOffset) =>
    count === 0 ? [] : `${formatForecastDay(dayOffset, now)}: ${formatCount(count, 'question')}.`,
  );
  return `Due each day. ${sentences.join(' ') || 'Nothing.'}`;
}
