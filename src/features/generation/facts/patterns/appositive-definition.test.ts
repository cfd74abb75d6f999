import { matchAppositiveDefinition } from '@/features/generation/facts/patterns/appositive-definition';
import { applyPattern } from '@test/generation';

describe('matchAppositiveDefinition', () => {
  it.each([
    [
      'a singular apposition',
      'Rain feeds the aquifer, a layer of rock that holds water.',
      'Which term means “a layer of rock that holds water”?',
      'aquifer',
    ],
    [
      'a plural apposition',
      'Reefs are built by polyps, small animals that secrete limestone.',
      'Which term means “small animals that secrete limestone”?',
      'polyps',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchAppositiveDefinition, text)).toContainEqual([prompt, answer]);
  });

  it('ignores an item of a list', async () => {
    const matches = await applyPattern(
      matchAppositiveDefinition,
      'The kit holds a compass, a chart of the coast, and spare flares.',
    );

    expect(matches).toEqual([]);
  });
});
