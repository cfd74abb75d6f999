import { applyPattern } from '@test/generation';

import { matchClozeCard } from '@/features/generation/facts/patterns/cloze-card';

describe('matchClozeCard', () => {
  it.each([
    [
      'square brackets',
      'The [rudder] steers a boat at sea.',
      'The _____ steers a boat at sea.',
      'rudder',
    ],
    [
      'an Anki deletion',
      'The {{c1::rudder}} steers a boat at sea.',
      'The _____ steers a boat at sea.',
      'rudder',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchClozeCard, text)).toContainEqual([prompt, answer]);
  });

  it('ignores an array index', async () => {
    const matches = await applyPattern(
      matchClozeCard,
      'Read the value of speeds[index] in a loop.',
    );

    expect(matches).toEqual([]);
  });

  it('ignores a gap for a function word', async () => {
    expect(await applyPattern(matchClozeCard, 'A raft does [not] have a keel.')).toEqual([]);
  });
});
