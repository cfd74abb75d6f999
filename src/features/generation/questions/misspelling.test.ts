import { analyzeText } from '@test/generation';

import { getSpellingPenalty } from '@/features/generation/questions/misspelling';

async function getPenalty(text: string) {
  return getSpellingPenalty(text, (await analyzeText(text)).vocabulary);
}

describe('getSpellingPenalty', () => {
  it.each([
    ['a contraction', 'The anchor doesn’t drag.'],
    ['a known word with a prefix', 'The route is transpolar.'],
    ['an unknown word that the notes repeat', 'The baggywrinkle is old. Buy new baggywrinkle.'],
    ['a short name', 'The ship was built by Smitt.'],
  ])('is zero for %s', async (_, text) => {
    expect(await getPenalty(text)).toBe(0);
  });

  it.each([
    ['a missing letter', 'The baromter is old.'],
    ['an extra letter', 'The baromeeter is old.'],
    ['swapped letters', 'The baromteer is old.'],
  ])('is higher for %s than for an unknown word', async (_, text) => {
    expect(await getPenalty(text)).toBeGreaterThan(await getPenalty('The baggywrinkle is old.'));
  });

  it('takes no word of a vocabulary list for a misspelling', async () => {
    const { vocabulary } = await analyzeText(
      'barco = boat\nancla = anchor\npuerto = port\nmarea = tide',
    );

    expect(getSpellingPenalty('marea', vocabulary)).toBe(0);
  });
});
