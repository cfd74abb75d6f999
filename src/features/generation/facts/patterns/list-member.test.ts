import { applyPattern, listCandidates } from '@test/generation';

import { matchListMember } from '@/features/generation/facts/patterns/list-member';

describe('matchListMember', () => {
  it('offers the members of the class beside it', async () => {
    const text =
      '- Sailboats\n  - Sloop\n  - Ketch\n- Warships\n  - Frigate\n  - Cruiser\n  - Corvette';

    const [question] = await listCandidates(text, 'mcq');

    expect([question?.prompt, question?.options.sort()]).toEqual([
      'Which of these is listed under “Sailboats”?',
      ['Corvette', 'Cruiser', 'Frigate', 'Sloop'],
    ]);
  });

  it('asks for one point of a list that belongs to something', async () => {
    expect(
      await applyPattern(
        matchListMember,
        'Duties of the bosun:\n- Maintain the rigging\n- Stow the anchor',
      ),
    ).toEqual([['Which of these is listed under “Duties of the bosun”?', 'Maintain the rigging']]);
  });

  it('ignores a list whose title does not say whose it is', async () => {
    expect(
      await applyPattern(
        matchListMember,
        'Key functions:\n- Maintain the rigging\n- Stow the anchor',
      ),
    ).toEqual([]);
  });
});
