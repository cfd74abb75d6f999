import { applyPattern } from '@test/generation';

import { matchPassiveAuthor } from '@/features/generation/facts/patterns/passive-author';

describe('matchPassiveAuthor', () => {
  it('asks about a named author', async () => {
    const matches = await applyPattern(matchPassiveAuthor, 'Radium was discovered by Marie Curie.');

    expect(matches).toContainEqual(['Radium was discovered by _____.', 'Marie Curie']);
  });

  it('ignores a common noun after "by"', async () => {
    const matches = await applyPattern(matchPassiveAuthor, 'Saccharin was discovered by accident.');

    expect(matches).toEqual([]);
  });
});
