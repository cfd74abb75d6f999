import { applyPattern, listMatches } from '@test/generation';

import { matchReversibleClaim } from '@/features/generation/facts/patterns/reversible-claim';

async function listReversals(text: string) {
  const matches = await listMatches(matchReversibleClaim, text);
  return matches.map(({ claim }) => claim?.reversal?.text);
}

describe('matchReversibleClaim', () => {
  it.each([
    ['a comparative', 'Cork is lighter than water.', 'Cork is heavier than water.'],
    [
      'a verb',
      'Ballast increases the stability of a hull.',
      'Ballast decreases the stability of a hull.',
    ],
    [
      '"more" before a plural',
      'Schooners carry more sails than sloops.',
      'Schooners carry fewer sails than sloops.',
    ],
  ])('reverses %s', async (_, text, expectedStatement) => {
    expect(await listReversals(text)).toEqual([expectedStatement]);
  });

  it.each([
    ['a hedge', 'Cork is usually lighter than water.'],
    ['a negation', 'Cork is not lighter than air.'],
    ['two words to reverse', 'Ballast increases stability and decreases speed.'],
    ['nothing to compare with', 'Fog causes a more serious delay.'],
  ])('ignores a claim with %s', async (_, text) => {
    expect(await listReversals(text)).toEqual([]);
  });

  it('reverses the verb "lower" with a verb', async () => {
    const [match] = await listMatches(matchReversibleClaim, 'Bilge keels lower rolling speeds.');

    expect(match?.claim?.reversal?.text).toBe('Bilge keels raise rolling speeds.');
  });

  it.each([
    ['a change with nothing to compare', 'Hemp ropes become more flexible.'],
    ['an adjective before "enough"', 'Hemp rope is strong enough to hold a barge.'],
    ['a bare verb', 'Lodestones attract.'],
  ])('asks nothing about %s', async (_, text) => {
    expect(await applyPattern(matchReversibleClaim, text)).toEqual([]);
  });
});
