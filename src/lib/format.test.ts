import { START_TIME } from '@test/fakes/fake-clock';

import { formatDetails, formatTimeAgo } from '@/lib/format';

describe('formatDetails', () => {
  it('leaves a breaking space only between two details', () => {
    expect(formatDetails(['6 Jan', '24 questions'])).toBe('6\u00A0Jan\u00A0· 24\u00A0questions');
  });
});

describe('formatTimeAgo', () => {
  it.each([
    ['just now', new Date(2027, 0, 8, 9, 59, 30)],
    ['5 min ago', new Date(2027, 0, 8, 9, 55)],
    ['1 hour ago', new Date(2027, 0, 8, 8, 30)],
    ['yesterday', new Date(2027, 0, 7, 22)],
    ['2 days ago', new Date(2027, 0, 6, 22)],
  ])('returns "%s"', (expected, time) => {
    expect(formatTimeAgo(time.getTime(), START_TIME)).toBe(expected);
  });
});
