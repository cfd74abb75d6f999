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

  it('reads pairs that an arrow joins', async () => {
    const text = 'lack of fresh fruit -> scurvy\nsalt spray -> rust\ntoo much sail -> capsize';

    expect(await applyPattern(matchLabelledValue, text)).toContainEqual([
      'What goes with “lack of fresh fruit”?',
      'scurvy',
    ]);
  });
});
