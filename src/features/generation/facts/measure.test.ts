import { isSplitValue } from '@/features/generation/facts/measure';

describe('isSplitValue', () => {
  it.each([
    ['a ratio', '3', '1', true],
    ['a range', 'Depth 5', '100 m', true],
    ['a numbered label', 'Berth 5', '100 m', false],
  ])('for %s (%j, %j) is %s', (_, label, description, expected) => {
    expect(isSplitValue({ label, description })).toBe(expected);
  });
});
