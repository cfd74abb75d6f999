import { applyPattern } from '@test/generation';

import { matchPredicateTerm } from '@/features/generation/facts/patterns/predicate-term';

describe('matchPredicateTerm', () => {
  it('asks about the last noun phrase', async () => {
    const matches = await applyPattern(matchPredicateTerm, 'Bile is stored in the gallbladder.');

    expect(matches).toContainEqual(['Bile is stored in the _____.', 'gallbladder']);
  });

  it('ignores a sentence about an unnamed person', async () => {
    expect(await applyPattern(matchPredicateTerm, 'For first mate, he chose John Gore.')).toEqual(
      [],
    );
  });

  it('ignores an open list of examples', async () => {
    const matches = await applyPattern(matchPredicateTerm, 'Seabirds include gulls.');

    expect(matches).toEqual([]);
  });

  it.each([
    ['a noun with its verb', 'Comfort falls as wind rises.', 'wind rises'],
    ['the start of a title', 'Nansen wrote Letters on Skiing.', 'Letters'],
  ])('does not ask for %s', async (_, text, fragment) => {
    const matches = await applyPattern(matchPredicateTerm, text);

    expect(matches.map(([, answer]) => answer)).not.toContain(fragment);
  });
});
