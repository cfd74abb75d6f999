import { applyPattern } from '@test/generation';

import { matchAttributedDefinition } from '@/features/generation/facts/patterns/attributed-definition';

describe('matchAttributedDefinition', () => {
  it.each([
    [
      'a definition after "as"',
      'Sailors define leeway as the sideways drift of a boat.',
      'Which term means “the sideways drift of a boat”?',
      'leeway',
    ],
    [
      'a quoted definition',
      'Bowditch defined leeway as "the sideways drift of a boat".',
      'Which term means “the sideways drift of a boat”?',
      'leeway',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchAttributedDefinition, text)).toContainEqual([prompt, answer]);
  });

  it.each([
    ['"define" without a definition', 'Harbour rules define the speed limit for ferries.'],
    ['a definition of one word', 'Sailors define leeway as drift.'],
  ])('ignores %s', async (_, text) => {
    expect(await applyPattern(matchAttributedDefinition, text)).toEqual([]);
  });

  it('keeps the space before a quotation', async () => {
    expect(
      await applyPattern(
        matchAttributedDefinition,
        'The rules define a wreck as any part of “the hull of a lost ship”.',
      ),
    ).toEqual([['Which term means “any part of the hull of a lost ship”?', 'wreck']]);
  });
});
