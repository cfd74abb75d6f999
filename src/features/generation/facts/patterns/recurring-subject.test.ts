import { applyPattern } from '@test/generation';

import { matchRecurringSubject } from '@/features/generation/facts/patterns/recurring-subject';

describe('matchRecurringSubject', () => {
  it('asks about a Spanish definition', async () => {
    const matches = await applyPattern(
      matchRecurringSubject,
      'La marea es el cambio del nivel del mar por la Luna.',
    );

    expect(matches).toContainEqual([
      'La _____ es el cambio del nivel del mar por la Luna.',
      'marea',
    ]);
  });

  it('ignores an opening that is no noun', async () => {
    const matches = await applyPattern(
      matchRecurringSubject,
      'Cuando sube el mar, la playa se hace más corta.',
    );

    expect(matches).toEqual([]);
  });
});
