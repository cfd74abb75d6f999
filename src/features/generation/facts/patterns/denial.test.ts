import { applyPattern } from '@test/generation';

import { matchDenial } from '@/features/generation/facts/patterns/denial';

describe('matchDenial', () => {
  it.each([
    [
      'a claim with "not"',
      'A raft does not have a keel.',
      'A(n) _____ does not have a keel.',
      'raft',
    ],
    [
      'a claim with "no"',
      'A dinghy carries no ballast.',
      'A(n) _____ carries no ballast.',
      'dinghy',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchDenial, text)).toContainEqual([prompt, answer]);
  });

  it.each([
    ['an affirmation', 'A yacht has a keel.'],
    ['a subject that the question would not show', 'This does not need a keel.'],
  ])('ignores %s', async (_, text) => {
    expect(await applyPattern(matchDenial, text)).toEqual([]);
  });
});
