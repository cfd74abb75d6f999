import { indexText } from '@test/generation';

import { MIN_SIBLING_SIMILARITY, rateSimilarity } from '@/features/generation/questions/similarity';
import { createTerm } from '@/features/generation/terms/create-term';

async function rateDate(date: string) {
  const { index, getFact } = await indexText('Nelson won at Trafalgar in 1805.');
  const fact = { ...getFact('1805'), term: createTerm('21 October 1805', index.vocabulary) };
  return rateSimilarity(fact, fact, createTerm(date, index.vocabulary));
}

describe('rateSimilarity', () => {
  it('takes a date of the same period for a sibling', async () => {
    expect(await rateDate('2 December 1805')).toBeGreaterThan(MIN_SIBLING_SIMILARITY);
  });

  it('takes no date over a century away for a sibling', async () => {
    expect(await rateDate('31 May 1916')).toBeLessThan(MIN_SIBLING_SIMILARITY);
  });
});
