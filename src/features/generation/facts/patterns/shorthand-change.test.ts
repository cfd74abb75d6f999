import { listMatches } from '@test/generation';

import { matchShorthandChange } from '@/features/generation/facts/patterns/shorthand-change';

describe('matchShorthandChange', () => {
  it('reverses the first link of a chain', async () => {
    const [match] = await listMatches(
      matchShorthandChange,
      '- more sail -> more heel -> less comfort',
    );

    expect(match?.claim?.reversal?.text).toBe('More sail leads to less heel.');
  });

  it.each([
    ['a cause that is no change', '- the harbour -> more shelter'],
    ['an effect that follows a remedy', '- more wind -> take a reef -> less heel'],
    ['an effect that is no quantity', '- more sail -> less comfortable'],
  ])('ignores %s', async (_, text) => {
    expect(await listMatches(matchShorthandChange, text)).toEqual([]);
  });

  it.each([
    ['↑ wind → ↓ comfort', 'Higher wind leads to higher comfort.'],
    ['reefing → speed ↓', 'Reefing leads to higher speed.'],
  ])('reads the vertical arrows of %j', async (text, expectedReversal) => {
    const [match] = await listMatches(matchShorthandChange, `- ${text}`);

    expect(match?.claim?.reversal?.text).toBe(expectedReversal);
  });
});
