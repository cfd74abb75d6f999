import { applyPattern, listMatches } from '@test/generation';

import { matchDatedEvent } from '@/features/generation/facts/patterns/dated-event';

describe('matchDatedEvent', () => {
  it.each([
    [
      'a year before the event',
      '1805 - Battle of Trafalgar',
      '“Battle of Trafalgar” – in which year?',
      '1805',
    ],
    [
      'a year after the event',
      'Suez Canal opens: 1869',
      '“Suez Canal opens” – in which year?',
      '1869',
    ],
    ['a full date', '- 15 April 1912: Titanic sinks', '“Titanic sinks” – in which year?', '1912'],
    [
      'a timeline without separators',
      '1805 battle of trafalgar\n1869 suez canal opens',
      '“Suez canal opens” – in which year?',
      '1869',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchDatedEvent, text)).toContainEqual([prompt, answer]);
  });

  it.each([
    ['the date of the notes', 'Lecture date: 3 May 2024'],
    ['a vague section title', '## 1930 - Hard Times Return\n- Prices fall'],
    ['a number that looks like a year', 'Binary number: 1011'],
    [
      'a number beside a measurement',
      '| Speed | Range |\n|-|-|\n| 12 knots | 1400 |\n| 15.5 knots | 1100 |',
    ],
    ['an event whose subject is a pronoun', '1805 - They defeated the French fleet'],
    ['an attitude', '1805 - Nelson hoped to trap the French fleet'],
    ['a range across eras', '27 BC - AD 14 - Reign of Augustus'],
  ])('ignores %s', async (_, text) => {
    expect(await applyPattern(matchDatedEvent, text)).toEqual([]);
  });

  it('does not read the end of a range as the date of its start', async () => {
    expect(await applyPattern(matchDatedEvent, 'Open from 1851 - 1936')).toEqual([]);
  });

  it.each([
    [
      'the year field of a record',
      '## Opening of the Kiel Canal\n- Year: 1895',
      '“Opening of the Kiel Canal” – in which year?',
      '1895',
    ],
    [
      'a label that ends in a preposition',
      'Kiel Canal opened in: 1895',
      '“Kiel Canal opened” – in which year?',
      '1895',
    ],
    [
      'a range of years as a period',
      '1887-95: Work on the Kiel Canal begins',
      '“Work on the Kiel Canal begins” – in which period?',
      '1887-95',
    ],
    [
      'a year in brackets, and a month',
      '[1805] Oct: Nelson wins at Trafalgar',
      '“Nelson wins at Trafalgar” – in which year?',
      '1805',
    ],
    [
      'the first of several events',
      '1805: Nelson wins at Trafalgar; Pitt falls ill',
      '“Nelson wins at Trafalgar” – in which year?',
      '1805',
    ],
    [
      'a spaced range with a short end',
      '1887 - 95 : Work on the Kiel Canal begins',
      '“Work on the Kiel Canal begins” – in which period?',
      '1887-95',
    ],
    [
      'a spaced range without a separator',
      '1869 Suez Canal opens\n1887 - 1895 Kiel Canal built',
      '“Kiel Canal built” – in which period?',
      '1887-1895',
    ],
  ])('reads %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchDatedEvent, text)).toContainEqual([prompt, answer]);
  });

  it.each([
    ['a lasting state', '1921: The port struggles to pay its debts'],
    ['an event with no subject', '1953: Reduced from nine berths to four'],
    ['a comment on the year', '1805: A decisive year'],
    ['a count before a capital', '- 5000 Dutch Sailors'],
    ['an event with a name but no subject', '1893 - Sailed to Siberia for research'],
    ['a bare name', '1603 - James I'],
    ['an event that is cut off', '1858 - First telegram is sent over the'],
  ])('asks nothing about %s', async (_, text) => {
    expect(await applyPattern(matchDatedEvent, text)).toEqual([]);
  });

  it('asks about an event with no subject below the name of its person', async () => {
    const text = '# Fridtjof Nansen\n1893 - Sailed to Siberia for research';

    expect(await applyPattern(matchDatedEvent, text)).toEqual([
      ['“Sailed to Siberia for research” – in which year?', '1893'],
    ]);
  });

  it('keeps the era of a year with no dash after it', async () => {
    expect(await applyPattern(matchDatedEvent, '- 480 BC Battle of Salamis')).toEqual([
      ['“Battle of Salamis” – in which year?', '480 BC'],
    ]);
  });

  it.each([
    ['an era before the year', 'AD 79 Pliny sails for Stabiae', 'AD 79'],
    ['an approximate year', 'c. 79 CE Pliny sails for Stabiae', '79 CE'],
    ['dot leaders', '79 CE* ........ Pliny sails for Stabiae', '79 CE'],
    ['a year without its era', '79 - Pliny sails for Stabiae', '79'],
    ['a range with an era', '78-79 CE Pliny sails for Stabiae', '78-79 CE'],
  ])('reads %s among dated lines', async (_, line, expectedDate) => {
    const matches = await listMatches(
      matchDatedEvent,
      `480 BC - Greek fleet wins at Salamis\n${line}`,
    );

    expect(matches.find(({ clue }) => clue === 'Pliny sails for Stabiae')?.term.text).toBe(
      expectedDate,
    );
  });

  it('does not take a code for a year', async () => {
    const matches = await listMatches(
      matchDatedEvent,
      '443 - Secure web traffic\n1433 - Database traffic',
    );

    expect(matches.map(({ term }) => term.text)).not.toContain('443');
  });

  it('accepts a year of the common era without its era', async () => {
    const [match] = await listMatches(matchDatedEvent, 'AD 79 - Pliny sails for Stabiae');

    expect(match?.term.aliases).toEqual(['79', '79 AD', '79 CE']);
  });

  it('asks for the person who opens an entry', async () => {
    expect(
      await applyPattern(matchDatedEvent, '1770 - James Cook discovers the Great Barrier Reef'),
    ).toContainEqual(['1770: Who discovers the Great Barrier Reef?', 'James Cook']);
  });

  it('does not ask who did what was done to a person', async () => {
    const matches = await listMatches(
      matchDatedEvent,
      '1779 - James Cook attacked by islanders at Kealakekua Bay',
    );

    expect(matches.map(({ term }) => term.text)).toEqual(['1779']);
  });

  it.each([
    [
      'a year-like number in a column of numbers',
      '| Part | Load |\n|---|---|\n| Jib Sheet | 49 |\n| Anchor Chain | 1500 |',
    ],
    ['a year that is only a bound', '- Before Indep. 1905: Norway shares a king with Sweden'],
  ])('asks nothing about %s', async (_, text) => {
    expect(await applyPattern(matchDatedEvent, text)).toEqual([]);
  });

  it('reads a bracketed year in a table cell', async () => {
    const text = '| Year | Event |\n|---|---|\n| [1805] | Battle of Trafalgar |';

    expect(await applyPattern(matchDatedEvent, text)).toContainEqual([
      '“Battle of Trafalgar” – in which year?',
      '1805',
    ]);
  });

  it('keeps a range with spaces whole', async () => {
    const text = '- Viking Age: 793 - 1066';

    expect(await applyPattern(matchDatedEvent, text)).toContainEqual([
      '“Viking Age” – in which period?',
      '793-1066',
    ]);
  });
});
