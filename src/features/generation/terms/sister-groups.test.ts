import { analyzeText } from '@test/generation';

import { createTerm } from '@/features/generation/terms/create-term';
import { listSisterTerms } from '@/features/generation/terms/sister-groups';

async function listSisters(termText: string, text: string) {
  const { vocabulary } = await analyzeText(text);
  return listSisterTerms(createTerm(termText, vocabulary), 0, vocabulary);
}

describe('listSisterTerms', () => {
  it('returns the other members of the group', async () => {
    expect(await listSisters('embargo', 'An embargo halts trade with a port.')).toEqual([
      'a tariff',
      'a quota',
      'a subsidy',
    ]);
  });

  it('picks the group that the nearby words confirm', async () => {
    const text = 'Freud saw sublimation as an unconscious outlet.';

    expect(await listSisters('sublimation', text)).toContain('repression');
  });

  it('returns nothing for a member used in another sense', async () => {
    expect(await listSisters('crust', 'The crust of a loaf browns last.')).toEqual([]);
  });

  it('recognises an American spelling', async () => {
    const text = 'Polarization filters the glare out of light waves.';

    expect(await listSisters('Polarization', text)).toContain('refraction');
  });
});
