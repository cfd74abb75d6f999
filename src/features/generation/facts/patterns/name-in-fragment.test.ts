import { matchNameInFragment } from '@/features/generation/facts/patterns/name-in-fragment';
import { applyPattern } from '@test/generation';

describe('matchNameInFragment', () => {
  it('asks about a bullet with no subject', async () => {
    const matches = await applyPattern(
      matchNameInFragment,
      '- established the Royal Navy to guard trade',
    );

    expect(matches).toContainEqual(['Established the _____ to guard trade.', 'Royal Navy']);
  });

  it('ignores a bullet with no name', async () => {
    const matches = await applyPattern(matchNameInFragment, '- established a fleet to guard trade');

    expect(matches).toEqual([]);
  });
});
