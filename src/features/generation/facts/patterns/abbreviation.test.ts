import { applyPattern } from '@test/generation';

import { matchAbbreviation } from '@/features/generation/facts/patterns/abbreviation';

describe('matchAbbreviation', () => {
  it.each([
    [
      'an acronym in brackets',
      'Note the estimated time of arrival (ETA).',
      'What does ETA stand for?',
      'estimated time of arrival',
    ],
    [
      'an expansion after its acronym',
      'VHF stands for very high frequency.',
      'What does VHF stand for?',
      'very high frequency',
    ],
    [
      'an expansion that contains "and"',
      'Check the anchor and line gauge (ALG).',
      'What does ALG stand for?',
      'anchor and line gauge',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchAbbreviation, text)).toContainEqual([prompt, answer]);
  });

  it('ignores brackets that do not hold initials', async () => {
    const matches = await applyPattern(matchAbbreviation, 'Call the coastguard (VHF).');

    expect(matches).toEqual([]);
  });

  it('reads a letter from inside a word', async () => {
    expect(
      await applyPattern(matchAbbreviation, 'Some viruses hold ribonucleic acid (RNA).'),
    ).toEqual([['What does RNA stand for?', 'ribonucleic acid']]);
  });

  it.each([
    ['a Roman numeral after a word', 'In this salt, it is indium(III).'],
    ['an expansion that lacks its last word', 'Note the Rated Pressure (RPU).'],
  ])('asks nothing about %s', async (_, text) => {
    expect(await applyPattern(matchAbbreviation, text)).toEqual([]);
  });

  it('prefers a noun to "and" as the source of an initial', async () => {
    const text = 'Learn anchoring, approach and arrival (AAA).';

    expect(await applyPattern(matchAbbreviation, text)).toContainEqual([
      'What does AAA stand for?',
      'anchoring, approach and arrival',
    ]);
  });

  it('prefers a whole word to the part after a prefix', async () => {
    const text = 'SPT = Sail Pre-tension Tool';

    expect(await applyPattern(matchAbbreviation, text)).toContainEqual([
      'What does SPT stand for?',
      'Sail Pre-tension Tool',
    ]);
  });
});
