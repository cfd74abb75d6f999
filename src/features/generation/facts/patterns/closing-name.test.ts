import { applyPattern } from '@test/generation';

import { matchClosingName } from '@/features/generation/facts/patterns/closing-name';

describe('matchClosingName', () => {
  it.each([
    [
      'a name after a comma',
      'Every yacht carries a heavy fin under its hull, the keel.',
      'Every yacht carries a heavy fin under its hull, the _____.',
      'keel',
    ],
    [
      'a name after a dash',
      'Every yacht carries a heavy fin under its hull—the keel.',
      'Every yacht carries a heavy fin under its hull—the _____.',
      'keel',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchClosingName, text)).toContainEqual([prompt, answer]);
  });

  it.each([
    ['the last item of a list', 'Every yacht needs the rudder, the mast, the keel.'],
    ['an everyday word', 'The crew always thanks one member of the club, the cook.'],
  ])('ignores %s', async (_, text) => {
    expect(await applyPattern(matchClosingName, text)).toEqual([]);
  });
});
