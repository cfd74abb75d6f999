import { applyPattern } from '@test/generation';

import { matchSecondName } from '@/features/generation/facts/patterns/second-name';

describe('matchSecondName', () => {
  it('asks about "also called"', async () => {
    const matches = await applyPattern(
      matchSecondName,
      'The trachea, also called the windpipe, carries air.',
    );

    expect(matches).toContainEqual(['What is another name for the trachea?', 'windpipe']);
  });

  it('ignores the end of a list', async () => {
    const matches = await applyPattern(matchSecondName, 'Divers breathe air, nitrox, or trimix.');

    expect(matches).toEqual([]);
  });

  it('does not take an item of a list for a synonym', async () => {
    const text =
      'A painter is tied to a bollard on the nearest quay, to a stern mooring line, or a spinnaker pole, or to a ring. A spinnaker pole is light.';

    expect(await applyPattern(matchSecondName, text)).toEqual([]);
  });

  it('ignores an alternative after a relative clause', async () => {
    const text =
      'A boat may carry a genoa, which suits a steady breeze, or spinnaker, which suits a run. A spinnaker is light.';

    expect(await applyPattern(matchSecondName, text)).toEqual([]);
  });
});
