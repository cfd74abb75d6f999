import { START_TIME } from '@test/fakes/fake-clock';
import { millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';

import { computeSchedule, type GradedAttempt } from '@/features/review/scheduler';

/** Gives each answer at the moment that the question falls due. */
function scheduleAnswersWhenDue(grades: boolean[]) {
  const attempts: GradedAttempt[] = [];
  for (const correct of grades) {
    attempts.push({ correct, answeredAt: computeSchedule(attempts)?.dueAt ?? START_TIME });
  }
  return computeSchedule(attempts);
}

describe('computeSchedule', () => {
  it('schedules nothing for a question that was never missed', () => {
    expect(scheduleAnswersWhenDue([true, true])).toBeNull();
  });

  it('schedules a first miss 10 minutes later', () => {
    expect(scheduleAnswersWhenDue([false])).toMatchObject({
      dueAt: START_TIME + 10 * millisecondsInMinute,
      lapses: 1,
      repetitions: 0,
      ease: 2.3,
    });
  });

  it.each([
    [1, 1],
    [2, 3],
    [3, 7.5],
    [4, 19.5],
  ])('sets the interval after correct answer %i to %d days', (correctCount, expectedDays) => {
    const schedule = scheduleAnswersWhenDue([false, ...Array(correctCount).fill(true)]);
    expect(schedule?.intervalDays).toBeCloseTo(expectedDays);
  });

  it('restarts the repetitions after another miss', () => {
    expect(scheduleAnswersWhenDue([false, true, true, false])).toMatchObject({
      lapses: 2,
      repetitions: 0,
    });
  });

  it('ignores a correct answer before the due time', () => {
    const miss = { correct: false, answeredAt: START_TIME };
    const retry = { correct: true, answeredAt: START_TIME + millisecondsInMinute };
    expect(computeSchedule([miss, retry])).toEqual(computeSchedule([miss]));
  });

  it('keeps the time of day across a daylight-saving change', () => {
    const schedule = computeSchedule([
      { correct: false, answeredAt: new Date(2027, 2, 27, 9).getTime() },
      { correct: true, answeredAt: new Date(2027, 2, 27, 23, 30).getTime() },
    ]);
    expect(schedule?.dueAt).toBe(new Date(2027, 2, 28, 23, 30).getTime());
  });

  it('never lowers the ease below 1.3', () => {
    fc.assert(
      fc.property(fc.array(fc.boolean(), { maxLength: 12 }), (grades) => {
        const schedule = scheduleAnswersWhenDue([...Array(6).fill(false), ...grades]);
        expect(schedule?.ease).toBeGreaterThanOrEqual(1.3);
      }),
      { seed: 1 },
    );
  });
});
