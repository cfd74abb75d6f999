import { listMatches } from '@test/generation';

import { matchLinkedChange } from '@/features/generation/facts/patterns/linked-change';

describe('matchLinkedChange', () => {
  it.each([
    [
      'As the depth increases, the pressure increases.',
      'As the depth increases, the pressure decreases.',
    ],
    [
      'The longer the hull, the higher the hull speed.',
      'The longer the hull, the lower the hull speed.',
    ],
    [
      'Higher winds increase the drift, because the hull is pushed.',
      'Higher winds decrease the drift.',
    ],
    [
      'If the wind drops, the leeway will decrease.',
      'If the wind drops, the leeway will increase.',
    ],
  ])('reverses the effect in %j', async (text, expectedReversal) => {
    const [match] = await listMatches(matchLinkedChange, text);

    expect(match?.claim?.reversal?.text).toBe(expectedReversal);
  });

  it.each([
    ['a hedged effect', 'As the depth increases, the salinity may increase.'],
    ['an opening that states no change', 'As the ship turns, the wake is longer.'],
    ['a fragment before a reason', 'Less stable because the ballast is lighter.'],
    ['a doubled direction', 'The larger the sail becomes, the more the strain grows.'],
  ])('ignores %s', async (_, text) => {
    expect(await listMatches(matchLinkedChange, text)).toEqual([]);
  });

  it('reads an effect whose subject ends in a participle', async () => {
    const [match] = await listMatches(
      matchLinkedChange,
      'When the fare rises, the tonnage carried falls.',
    );

    expect(match?.claim?.reversal?.text).toBe('When the fare rises, the tonnage carried rises.');
  });
});
