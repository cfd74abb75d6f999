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
});
