import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';

import type { AccuracyReport } from '@/features/analytics/accuracy-report';
import { getDayStart, type Timeline } from '@/features/analytics/periods';
import { formatCount, formatDate, formatPercent } from '@/lib/format';

export type AxisLabel = { index: number; text: string };

/** Labels every day of a single week, or else the first, middle and last period. */
export function listPeriodLabels(
  { periodStarts, daysPerPeriod }: Timeline,
  now: number,
): AxisLabel[] {
  if (periodStarts.length * daysPerPeriod === daysInWeek) {
    return periodStarts.map((start, index) => ({ index, text: format(start, 'EEE') }));
  }
  const lastIndex = periodStarts.length - 1;
  return [0, Math.round(lastIndex / 2), lastIndex].map((index) => ({
    index,
    text: formatDate(periodStarts[index] ?? now, now),
  }));
}

export function formatForecastDay(dayOffset: number, now: number): string {
  return dayOffset === 0 ? 'Today' : format(getDayStart(now, dayOffset), 'd MMM');
}

/** The accuracy chart in words, for screen readers. */
export function describeAccuracyChart({ subjects }: AccuracyReport): string {
  const sentences = subjects.map(({ subject, accuracy, points }) => {
    const [first, ...later] = points.map((point) => formatPercent(point.accuracy));
    const course = later.length === 0 ? '' : `, from ${first} to ${later.at(-1)}`;
    return `${subject.name}: ${formatPercent(accuracy)} overall${course}.`;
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
