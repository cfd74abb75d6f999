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
    [
      'a day before a comma',
      '## 1912\n- April 15, Titanic sinks off Newfoundland',
      '“Titanic sinks off Newfoundland” – in which year?',
      '1912',
    ],
    [
      'a line indented below a year',
      '1805\n\tNelson wins at Trafalgar\n1807\n\tFulton builds a steamer',
      '“Nelson wins at Trafalgar” – in which year?',
      '1805',
    ],
    [
      'a named event before the common era',
      '- 480 BCE:\n  - Battle of Salamis in Greece',
      '“Battle of Salamis in Greece” – in which year?',
      '480 BCE',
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

  it('joins a name and what the person did below a year', async () => {
    const text =
      '1888\nFridtjof Nansen\nCrosses Greenland on skis.\n\n1906\nRoald Amundsen\nReaches Alaska.\n\n1916\nErnest Shackleton\nSails to South Georgia.';

    expect(await applyPattern(matchEventUnderYear, text)).toContainEqual([
      '“Fridtjof Nansen crosses Greenland on skis” – in which year?',
      '1888',
    ]);
  });

  it('ignores years that close their entries', async () => {
    const text = 'Battle of Lepanto\n1571\n\nBattle of Trafalgar\n1805\n\nBattle of Jutland\n1916';

    expect(await applyPattern(matchEventUnderYear, text)).toEqual([]);
  });

  it('takes a line with a month for an event of the year above it', async () => {
    expect(
      await applyPattern(
        matchEventUnderYear,
        '1805 (key year)\n\tMarch - French fleet slips out of Toulon',
      ),
    ).toEqual([['“French fleet slips out of Toulon” – in which year?', '1805']]);
  });

  it('ignores a line after an entry of another year', async () => {
    const text = '## 1805\n- 1803: War resumes\n- The Admiralty appointed Nelson to the fleet';

    expect(await applyPattern(matchEventUnderYear, text)).toEqual([]);
  });
});
