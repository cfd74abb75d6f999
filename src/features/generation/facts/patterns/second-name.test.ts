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
});
