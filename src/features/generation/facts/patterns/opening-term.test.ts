import { applyPattern } from '@test/generation';

import { matchOpeningTerm } from '@/features/generation/facts/patterns/opening-term';

describe('matchOpeningTerm', () => {
  it('asks about a term after "In"', async () => {
    const matches = await applyPattern(matchOpeningTerm, 'In meiosis, a cell divides twice.');

    expect(matches).toContainEqual(['In _____, a cell divides twice.', 'meiosis']);
  });

  it('ignores a set phrase', async () => {
    const matches = await applyPattern(matchOpeningTerm, 'In many cases, a cell divides twice.');

    expect(matches).toEqual([]);
  });

  it('asks about a term after "According to"', async () => {
    const text = 'According to equilibrium theory, the Moon raises two tidal bulges.';

    expect(await applyPattern(matchOpeningTerm, text)).toEqual([
      ['According to _____, the Moon raises two tidal bulges.', 'equilibrium theory'],
    ]);
  });
});
