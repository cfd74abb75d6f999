import { isListedPerson, isListedPlace } from '@/features/generation/terms/listed-names';

describe('isListedPerson', () => {
  it.each(['Nansen', 'Fridtjof Nansen', 'Roald E. Berg'])('is true for %j', (text) => {
    expect(isListedPerson(text)).toBe(true);
  });

  it.each(['Hotel Nansen', 'Cook', 'B. Tidal', 'nansen', 'Lisbon'])('is false for %j', (text) => {
    expect(isListedPerson(text)).toBe(false);
  });
});

describe('isListedPlace', () => {
  it.each([
    ['Lisbon', true],
    ['Bath', false],
    ['Nansen', false],
    ['Constructor', false],
  ])('for %j is %s', (text, expected) => {
    expect(isListedPlace(text)).toBe(expected);
  });
});
