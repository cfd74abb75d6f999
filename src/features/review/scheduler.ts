import { addDays } from 'date-fns/addDays';
import { millisecondsInDay, minutesInDay } from 'date-fns/constants';

import type { Attempt } from '@/types/quiz';
import type { ReviewSchedule } from '@/types/review';

export type GradedAttempt = Pick<Attempt, 'correct' | 'answeredAt'>;

export const RELEARN_DELAY_MINUTES = 10;

const INITIAL_EASE = 2.5;
const MIN_EASE = 1.3;
const EASE_INCREMENT = 0.1;
const EASE_DECREMENT = 0.2;
const INITIAL_INTERVALS_DAYS = [1, 3];

/**
 * Computes a question's schedule from its attempts, oldest first. Returns null if none is a miss.
 * A correct answer before the due time changes nothing, so a retry does not cancel the review.
 */
export function computeSchedule(attempts: readonly GradedAttempt[]): ReviewSchedule | null {
  let schedule: ReviewSchedule | null = null;
  for (const { correct, answeredAt } of attempts) {
    if (!correct) {
      schedule = applyMiss(schedule, answeredAt);
    } else if (schedule !== null && schedule.dueAt <= answeredAt) {
      schedule = applyCorrectAnswer(schedule, answeredAt);
    }
  }
  return schedule;
}

function applyMiss(schedule: ReviewSchedule | null, now: number): ReviewSchedule {
  const { ease, lapses } = schedule ?? { ease: INITIAL_EASE, lapses: 0 };
  const intervalDays = RELEARN_DELAY_MINUTES / minutesInDay;
  return {
    ease: Math.max(MIN_EASE, ease - EASE_DECREMENT),
    intervalDays,
    dueAt: addInterval(now, intervalDays),
    lapses: lapses + 1,
    repetitions: 0,
  };
}

function applyCorrectAnswer(schedule: ReviewSchedule, now: number): ReviewSchedule {
  const intervalDays =
    INITIAL_INTERVALS_DAYS[schedule.repetitions] ?? schedule.intervalDays * schedule.ease;
  return {
    ease: schedule.ease + EASE_INCREMENT,
    intervalDays,
    dueAt: addInterval(now, intervalDays),
    lapses: schedule.lapses,
    repetitions: schedule.repetitions + 1,
  };
}

/** Whole days are calendar days, so the time of day survives a daylight-saving change. */
function addInterval(time: number, intervalDays: number): number {
  const wholeDays = Math.floor(intervalDays);
  return (
    addDays(time, wholeDays).getTime() + Math.round((intervalDays - wholeDays) * millisecondsInDay)
  );
}
