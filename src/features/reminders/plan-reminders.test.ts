import { planReminders, REMINDER_COUNT } from '@/features/reminders/plan-reminders';

const timeOfDay = { hours: 18, minutes: 30 };

function parseLocalTime(text: string) {
  return new Date(text).getTime();
}

describe('planReminders', () => {
  it('plans nothing without review items', () => {
    expect(planReminders({ timeOfDay, earliestDueAt: null, now: 0 })).toEqual([]);
  });

  it.each([
    ['today for an overdue item', '01-08T10:00', '01-02T09:00', '01-08T18:30'],
    ['today for an item due at that time', '01-08T10:00', '01-08T18:30', '01-08T18:30'],
    ['tomorrow for an item due later tonight', '01-08T10:00', '01-08T21:00', '01-09T18:30'],
    ['tomorrow once the time has come', '01-08T18:30', '01-02T09:00', '01-09T18:30'],
    ['on the due day, however distant', '01-08T10:00', '06-20T09:00', '06-20T18:30'],
  ])('starts %s', (_title, now, earliestDueAt, expectedTime) => {
    const [firstTime] = planReminders({
      timeOfDay,
      earliestDueAt: parseLocalTime(`2027-${earliestDueAt}`),
      now: parseLocalTime(`2027-${now}`),
    });
    expect(firstTime).toBe(parseLocalTime(`2027-${expectedTime}`));
  });

  it('keeps the local time through the weeks in which clocks change', () => {
    const now = parseLocalTime('2027-03-10T10:00');
    const times = planReminders({ timeOfDay, earliestDueAt: now, now });
    expect(times.map((time) => new Date(time).getHours())).toEqual(Array(REMINDER_COUNT).fill(18));
  });
});
