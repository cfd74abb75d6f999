import { applyPattern } from '@test/generation';

import { matchTrendStatement } from '@/features/generation/facts/patterns/trend-statement';

describe('matchTrendStatement', () => {
  it.each([
    [
      'two linked changes',
      'As depth increases, the temperature falls.',
      'As depth increases, the temperature _____.',
      'falls',
    ],
    [
      'two comparatives',
      'The longer the hull, the faster the boat.',
      'The longer the hull, the _____ the boat.',
      'faster',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchTrendStatement, text)).toContainEqual([prompt, answer]);
  });

  it('ignores a hedged trend', async () => {
    const matches = await applyPattern(
      matchTrendStatement,
      'As depth increases, the temperature sometimes falls.',
    );

    expect(matches).toEqual([]);
  });
});
