import { applyPattern } from '@test/generation';

import { matchEmphasizedTerm } from '@/features/generation/facts/patterns/emphasized-term';

describe('matchEmphasizedTerm', () => {
  it('asks about a bold modifier', async () => {
    const matches = await applyPattern(
      matchEmphasizedTerm,
      'A **neap** tide has the smallest range.',
    );

    expect(matches).toContainEqual(['A(n) _____ tide has the smallest range.', 'neap']);
  });

  it('ignores stress on an adverb', async () => {
    const matches = await applyPattern(
      matchEmphasizedTerm,
      'A compass does **not** point to true north.',
    );

    expect(matches).toEqual([]);
  });

  it('ignores stress on a subject with its verb', async () => {
    const text = 'As a front nears, its **pressure drops** and the wind backs.';

    expect(await applyPattern(matchEmphasizedTerm, text)).toEqual([]);
  });

  it('leaves no gap that seems to ask how many', async () => {
    expect(
      await applyPattern(
        matchEmphasizedTerm,
        'There are **tidal** streams, driven by the pull of the moon.',
      ),
    ).toEqual([]);
  });
});
