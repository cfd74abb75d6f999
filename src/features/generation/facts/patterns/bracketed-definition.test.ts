import { applyPattern } from '@test/generation';

import { matchBracketedDefinition } from '@/features/generation/facts/patterns/bracketed-definition';

describe('matchBracketedDefinition', () => {
  it('asks about a definition in brackets', async () => {
    const matches = await applyPattern(
      matchBracketedDefinition,
      'The plain is covered in loess (silt that the wind has laid down).',
    );

    expect(matches).toContainEqual([
      'Which term means “silt that the wind has laid down”?',
      'loess',
    ]);
  });

  it('ignores a remark in brackets', async () => {
    const matches = await applyPattern(
      matchBracketedDefinition,
      'The plain is covered in loess (as we saw last week).',
    );

    expect(matches).toEqual([]);
  });

  it('ignores a clause in brackets after an emphasised word', async () => {
    const text = 'Boats without power *drift* (so they need a heavy anchor).';

    expect(await applyPattern(matchBracketedDefinition, text)).toEqual([]);
  });

  it('ignores a bracket that only classifies its term', async () => {
    expect(
      await applyPattern(
        matchBracketedDefinition,
        'The crew set a spinnaker (a type of light sail).',
      ),
    ).toEqual([]);
  });

  it.each([
    [
      'an example of a plural term',
      'Every yacht must carry pyrotechnic signals (a flare for use at night).',
    ],
    [
      'a person as the example of a thing',
      'The law punishes barratry (a deckhand selling the cargo for his own gain).',
    ],
    [
      'a gloss of a whole range',
      'The rule covers the metals magnesium through manganese (the first part of the galvanic series).',
    ],
  ])('ignores %s', async (_, text) => {
    expect(await applyPattern(matchBracketedDefinition, text)).toEqual([]);
  });

  it.each([
    ['the unit of a value', 'The hull displaces 3 kilolitres (the volume of a small tank).'],
    [
      'the name of the whole statement',
      'A floating hull displaces seawater (the principle of flotation).',
    ],
  ])('asks nothing about %s', async (_, text) => {
    expect(await applyPattern(matchBracketedDefinition, text)).toEqual([]);
  });
});
