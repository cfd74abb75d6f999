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
});
