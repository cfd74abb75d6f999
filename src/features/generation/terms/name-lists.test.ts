import { opensWithTitle } from '@/features/generation/terms/name-lists';

describe('opensWithTitle', () => {
  it.each([
    ['captain cook', true],
    ['prime minister holt', true],
    ['prime minister', false],
    ['prime meridian line', false],
  ])('for %j is %s', (text, expected) => {
    expect(opensWithTitle(text.split(' '))).toBe(expected);
  });
});
