import { applyPattern } from '@test/generation';

import { matchYearStatement } from '@/features/generation/facts/patterns/year-statement';

describe('matchYearStatement', () => {
  it.each([
    ['a closing year', 'The Titanic sank in 1912.', 'In which year did the Titanic sink?', '1912'],
    [
      'an opening year',
      'In 1914, the Panama Canal was opened.',
      'In which year was the Panama Canal opened?',
      '1914',
    ],
    [
      'a year that belongs to a second verb',
      'The Hansa ruled the Baltic until Denmark defeated it in 1534.',
      'The Hansa ruled the Baltic until Denmark defeated it in _____.',
      '1534',
    ],
    [
      'a year after a sentence adverb',
      'Most famously, in 1805, Nelson won at Trafalgar.',
      'In which year did Nelson win at Trafalgar?',
      '1805',
    ],
    [
      'a pronoun after the year',
      'James Cook joined the navy. In 1770 he charted Botany Bay.',
      'In which year did James Cook chart Botany Bay?',
      '1770',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchYearStatement, text)).toContainEqual([prompt, answer]);
  });

  it('ignores a count that looks like a year', async () => {
    const matches = await applyPattern(matchYearStatement, 'The ship carried 1500 passengers.');

    expect(matches).toEqual([]);
  });

  it.each([
    ['a verb between two names', 'In 1851 America astonished Britain by winning the race.', '1851'],
    [
      'a comparison with "that of"',
      'Hamburg built a dock modelled on that of London in 1866.',
      '1866',
    ],
  ])('reads a sentence with %s', async (_, text, year) => {
    expect(await applyPattern(matchYearStatement, text)).toEqual([[expect.any(String), year]]);
  });

  it('asks a cloze when the base form of the verb is unknown', async () => {
    expect(await applyPattern(matchYearStatement, 'In 1851 America astonished Britain.')).toEqual([
      ['In _____ America astonished Britain.', '1851'],
    ]);
  });

  it('ignores a sentence whose "them" has no antecedent', async () => {
    const text = 'The Battle of Lepanto was fought between them in 1571.';

    expect(await applyPattern(matchYearStatement, text)).toEqual([]);
  });

  it('ignores a sentence that says only that a dated act was passed', async () => {
    expect(await applyPattern(matchYearStatement, 'The Harbour Act of 1847 was passed.')).toEqual(
      [],
    );
  });

  it('ignores the first of two years', async () => {
    expect(
      await applyPattern(matchYearStatement, 'Cook mapped New Zealand in 1769 and 1770.'),
    ).toEqual([]);
  });

  it('ignores a year that an earlier sentence gave', async () => {
    expect(
      await applyPattern(matchYearStatement, 'In the same year, 1912, the Titanic sank.'),
    ).toEqual([]);
  });
});
