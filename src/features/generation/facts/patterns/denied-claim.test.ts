import { listMatches } from '@test/generation';

import { matchDeniedClaim } from '@/features/generation/facts/patterns/denied-claim';

describe('matchDeniedClaim', () => {
  it.each([
    ['A keel does not add speed.', 'A keel adds speed.'],
    ['Terns cannot swim underwater.', 'Terns can swim underwater.'],
    ['Rafts aren’t seaworthy.', 'Rafts are seaworthy.'],
    ['Bronze is heavy and does not rust in seawater.', 'Bronze rusts in seawater.'],
  ])('reverses %j', async (text, expectedReversal) => {
    const [match] = await listMatches(matchDeniedClaim, text);

    expect(match?.claim?.reversal?.text).toBe(expectedReversal);
  });

  it.each([
    'A keel does not add any speed.',
    'Gulls do not always migrate.',
    'Gold does not rust at all.',
  ])('has no reversal for %j', async (text) => {
    expect(await listMatches(matchDeniedClaim, text)).toMatchObject([
      { claim: { reversal: null } },
    ]);
  });

  it('ignores a denial inside a relative clause', async () => {
    const text = 'Shipwrights prefer timber that bends and does not split.';

    expect(await listMatches(matchDeniedClaim, text)).toEqual([]);
  });

  it('ignores a sentence that only leads over to the next', async () => {
    expect(await listMatches(matchDeniedClaim, 'A keel is not just dead weight.')).toEqual([]);
  });
});
