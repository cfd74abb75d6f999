import { START_TIME } from '@test/fakes/fake-clock';

import { formatNextReviewTime } from '@/features/review/review-labels';

describe('formatNextReviewTime', () => {
  it.each([
    ['6:40 PM', new Date(2027, 0, 8, 18, 40)],
    ['6:41 PM', new Date(2027, 0, 8, 18, 40, 20)],
    ['12:05 AM tomorrow', new Date(2027, 0, 9, 0, 5)],
    ['9:00 AM on Monday', new Date(2027, 0, 11, 9)],
    ['9:00 AM on 15 Jan', new Date(2027, 0, 15, 9)],
  ])('returns "%s"', (expected, dueAt) => {
    expect(formatNextReviewTime(dueAt.getTime(), START_TIME)).toBe(expected);
  });
});
