import { applyPattern } from '@test/generation';

import { matchNamedAfterwards } from '@/features/generation/facts/patterns/named-afterwards';

describe('matchNamedAfterwards', () => {
  it('asks about a name for the previous sentence', async () => {
    const matches = await applyPattern(
      matchNamedAfterwards,
      'Waves bend in shallow water. This is called refraction.',
    );

    expect(matches).toContainEqual([
      'Waves bend in shallow water. This is called _____.',
      'refraction',
    ]);
  });

  it('ignores a previous sentence that cannot stand alone', async () => {
    const matches = await applyPattern(
      matchNamedAfterwards,
      'They bend there. This is called refraction.',
    );

    expect(matches).toEqual([]);
  });

  it('reads a name that someone gives', async () => {
    const matches = await applyPattern(
      matchNamedAfterwards,
      'Wind pushes a boat sideways. Sailors call this leeway.',
    );

    expect(matches).toEqual([['Wind pushes a boat sideways. Sailors call this _____.', 'leeway']]);
  });
});
