import { applyPattern } from '@test/generation';

import { matchLabelledValue } from '@/features/generation/facts/patterns/labelled-value';

describe('matchLabelledValue', () => {
  it('asks about a run of pairs', async () => {
    const matches = await applyPattern(
      matchLabelledValue,
      'Peru - Lima\nGhana - Accra\nNepal - Kathmandu',
    );

    expect(matches).toContainEqual(['What goes with “Ghana”?', 'Accra']);
  });

  it('ignores a lone pair', async () => {
    const matches = await applyPattern(matchLabelledValue, 'Tutor: Ms Okafor');

    expect(matches).toEqual([]);
  });
});
