import { analyzeText } from '@test/generation';

import { createTerm } from '@/features/generation/terms/create-term';

describe('classifyTerm', () => {
  it.each([
    ['Gibbons v. Ogden', { kind: 'name', category: 'case' }],
    ['R.T.M. Quarrendon', { kind: 'person' }],
    ['Nansen', { kind: 'person' }],
  ])('classifies %j', async (text, expectedClassification) => {
    const { vocabulary } = await analyzeText(text);

    expect(createTerm(text, vocabulary)).toMatchObject(expectedClassification);
  });
});
