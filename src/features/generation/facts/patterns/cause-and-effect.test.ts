import { applyPattern } from '@test/generation';

import { matchCauseAndEffect } from '@/features/generation/facts/patterns/cause-and-effect';

describe('matchCauseAndEffect', () => {
  it('asks for the effect after an arrow', async () => {
    expect(await applyPattern(matchCauseAndEffect, '- Warm water -> less oxygen')).toEqual([
      ['Which result do your notes give for “warm water”?', 'less oxygen'],
    ]);
  });

  it('ignores the stops of a route', async () => {
    expect(await applyPattern(matchCauseAndEffect, 'Cape Town -> Port Louis')).toEqual([]);
  });

  it('ignores an instruction', async () => {
    expect(await applyPattern(matchCauseAndEffect, 'Ropes that fray -> replace them')).toEqual([]);
  });
});
