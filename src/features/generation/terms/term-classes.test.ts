import { analyzeText } from '@test/generation';

import { createTerm } from '@/features/generation/terms/create-term';
import { applyGenus } from '@/features/generation/terms/term-classes';

describe('applyGenus', () => {
  it('takes an unlisted name that is defined as a leader for a person', async () => {
    const { vocabulary } = await analyzeText('Tupaia Raiatea: a leader who guided the voyage');

    expect(applyGenus(createTerm('Tupaia Raiatea', vocabulary), 'leader').kind).toBe('person');
  });
});
