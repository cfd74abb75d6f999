import { applyPattern } from '@test/generation';

import { matchEventUnderYear } from '@/features/generation/facts/patterns/event-under-year';

describe('matchEventUnderYear', () => {
  it.each([
    [
      'a bullet below a year',
      '## 1805\n- Nelson defeats the fleet of Spain',
      '“Nelson defeats the fleet of Spain” – in which year?',
      '1805',
    ],
    [
      'a bullet that opens with its month',
      '**1912 - A bad year**\n- Apr. Titanic sinks off Newfoundland',
      '“Titanic sinks off Newfoundland” – in which year?',
      '1912',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchEventUnderYear, text)).toContainEqual([prompt, answer]);
  });

  it.each([
    ['a lasting state', '## 1805\n- Trade with Spain is slow'],
    ['a later event', '## 1805\n- Collingwood later captured Minorca from Spain'],
    ['a range of years', '## 1803 - 1815\n- Nelson defeats the fleet of Spain'],
  ])('ignores %s', async (_, text) => {
    expect(await applyPattern(matchEventUnderYear, text)).toEqual([]);
  });
});
