import { applyPattern } from '@test/generation';

import { matchListMember } from '@/features/generation/facts/patterns/list-member';

describe('matchListMember', () => {
  it('asks about a short item', async () => {
    const matches = await applyPattern(matchListMember, '## Sails\n- Jib\n- Genoa\n- Spinnaker');

    expect(matches).toContainEqual(['Which of these do your notes list under “Sails”?', 'Jib']);
  });

  it('ignores a list with a generic title', async () => {
    const matches = await applyPattern(
      matchListMember,
      '## Key points\n- Jib\n- Genoa\n- Spinnaker',
    );

    expect(matches).toEqual([]);
  });
});
