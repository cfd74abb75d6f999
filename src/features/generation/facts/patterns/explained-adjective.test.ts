import { applyPattern, listMatches } from '@test/generation';

import { matchExplainedAdjective } from '@/features/generation/facts/patterns/explained-adjective';

describe('matchExplainedAdjective', () => {
  it('asks for an adjective that the sentence explains', async () => {
    const text = 'Cork is buoyant, meaning that it floats.';

    expect(await applyPattern(matchExplainedAdjective, text)).toEqual([
      ['Cork is _____, meaning that it floats.', 'buoyant'],
    ]);
  });

  it('ignores an everyday adjective', async () => {
    expect(await applyPattern(matchExplainedAdjective, 'Oak is hard: it blunts tools.')).toEqual(
      [],
    );
  });

  it('gives no statement, which another adjective could leave true', async () => {
    const [match] = await listMatches(
      matchExplainedAdjective,
      'Cork is buoyant, meaning that it floats.',
    );

    expect(match?.types).toEqual(['mcq', 'short']);
  });
});
