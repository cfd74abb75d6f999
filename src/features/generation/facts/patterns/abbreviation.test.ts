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
});
