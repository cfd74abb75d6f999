import { applyPattern } from '@test/generation';

import { matchIdentifiedTerm } from '@/features/generation/facts/patterns/identified-term';

describe('matchIdentifiedTerm', () => {
  it.each([
    [
      'a synonym',
      'Another name for a rope is a hawser.',
      'What is another name for a rope?',
      'hawser',
    ],
    ['a capital', 'The capital of Peru is Lima.', 'What is the capital of Peru?', 'Lima'],
    [
      'a superlative',
      'The largest fish is the whale shark.',
      'What is the largest fish?',
      'whale shark',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchIdentifiedTerm, text)).toContainEqual([prompt, answer]);
  });

  it('ignores a subject that describes nothing', async () => {
    const matches = await applyPattern(matchIdentifiedTerm, 'The tide is a problem.');

    expect(matches).toEqual([]);
  });
});
