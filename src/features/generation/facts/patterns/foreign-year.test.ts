import { applyPattern } from '@test/generation';

import { matchForeignYear } from '@/features/generation/facts/patterns/foreign-year';

describe('matchForeignYear', () => {
  it('asks about a Spanish sentence', async () => {
    const matches = await applyPattern(
      matchForeignYear,
      'La flota de Magallanes salió de Sevilla en 1519.',
    );

    expect(matches).toContainEqual(['La flota de Magallanes salió de Sevilla en _____.', '1519']);
  });

  it('ignores English notes', async () => {
    const matches = await applyPattern(
      matchForeignYear,
      'The fleet of Magellan left Seville in 1519.',
    );

    expect(matches).toEqual([]);
  });
});
