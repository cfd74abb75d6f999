import { applyPattern } from '@test/generation';

import { matchEmphasizedDefinition } from '@/features/generation/facts/patterns/emphasized-definition';

describe('matchEmphasizedDefinition', () => {
  it.each([
    [
      'an apposition',
      'Crews rely on **dead reckoning**, the estimate of a position from speed and course.',
      'dead reckoning',
    ],
    [
      'a glossary line with no separator',
      '**Dead reckoning** The estimate of a position from speed and course.',
      'Dead reckoning',
    ],
  ])('reads %s', async (_, text, expectedAnswer) => {
    expect(await applyPattern(matchEmphasizedDefinition, text)).toEqual([
      ['Which term means “the estimate of a position from speed and course”?', expectedAnswer],
    ]);
  });

  it('leaves a main clause after an opening phrase', async () => {
    const text = 'After a **gybe**, the crew trimmed both of the sails.';

    expect(await applyPattern(matchEmphasizedDefinition, text)).toEqual([]);
  });
});
