import { applyPattern, listMatches } from '@test/generation';

import { matchEitherOrCard } from '@/features/generation/facts/patterns/either-or-card';

describe('matchEitherOrCard', () => {
  it.each([
    ['Is a keel heavy or light?', 'Heavy', ['A keel is _____.', 'heavy']],
    [
      'Is a sheet a sail or a rope?',
      'A rope, which trims a sail',
      ['A sheet is a(n) _____.', 'rope'],
    ],
  ])('words %j as a cloze', async (front, back, expectedQuestion) => {
    expect(await applyPattern(matchEitherOrCard, `Q: ${front}\nA: ${back}`)).toEqual([
      expectedQuestion,
    ]);
  });

  it('makes the false statement from the other alternative', async () => {
    const [match] = await listMatches(
      matchEitherOrCard,
      'Q: Is a sheet a sail or a rope?\nA: A rope',
    );

    expect(match?.claim?.reversal?.text).toBe('A sheet is a sail.');
  });

  it.each([
    ['an answer that is neither alternative', 'Q: Is a keel heavy or deep?\nA: Both'],
    ['alternatives of unlike length', 'Q: Is a sheet a small sail or rope?\nA: Rope'],
  ])('ignores %s', async (_, text) => {
    expect(await applyPattern(matchEitherOrCard, text)).toEqual([]);
  });
});
