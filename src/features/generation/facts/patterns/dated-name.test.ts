import { applyPattern } from '@test/generation';

import { matchDatedName } from '@/features/generation/facts/patterns/dated-name';

describe('matchDatedName', () => {
  it.each([
    [
      'a law and its year',
      'Pilots were licensed under the Harbour Act of 1847.',
      'Which year does the Harbour Act date from?',
      '1847',
    ],
    [
      'a year in brackets',
      '- Battle of Trafalgar (1805)',
      'Which year does the Battle of Trafalgar date from?',
      '1805',
    ],
    [
      'a court case as a title',
      '## Gibbons v. Ogden (1824)',
      'Which year does Gibbons v. Ogden date from?',
      '1824',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchDatedName, text)).toContainEqual([prompt, answer]);
  });

  it.each([
    ['a citation', 'Drift was first measured by Fridtjof Nansen (1897).'],
    ['a year that is the name', 'Trade fell in the Panic of 1857.'],
    ['the end of a longer name', 'It passed the Piers and Small Harbours Act of 1861.'],
    ['a cited court case', 'Ferries were freed, as in Gibbons v. Ogden (1824).'],
  ])('ignores %s', async (_, text) => {
    expect(await applyPattern(matchDatedName, text)).toEqual([]);
  });

  it('ignores the year in which an act was repealed', async () => {
    const text = '- Repealed Harbour Act (1850)';

    expect(await applyPattern(matchDatedName, text)).toEqual([]);
  });
});
