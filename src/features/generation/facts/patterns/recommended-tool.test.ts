import { applyPattern } from '@test/generation';

import { matchRecommendedTool } from '@/features/generation/facts/patterns/recommended-tool';

describe('matchRecommendedTool', () => {
  it.each([
    [
      'a highlighted tool',
      'Use a **bowline** to make a fixed loop.',
      'What do you use to make a fixed loop?',
      'bowline',
    ],
    [
      'a command',
      'To list the hidden files, use the command `ls -a`.',
      'Which command do you use to list the hidden files?',
      'ls -a',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchRecommendedTool, text)).toContainEqual([prompt, answer]);
  });

  it.each([
    ['an everyday thing', 'Use a bucket to empty the boat.'],
    ['a choice of tools', 'Use GPS or AIS to find the other ship.'],
  ])('ignores %s', async (_, text) => {
    expect(await applyPattern(matchRecommendedTool, text)).toEqual([]);
  });
});
