import { analyzeText } from '@test/generation';

import { classifyTerm } from '@/features/generation/terms/classify-term';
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

  it.each(['Theory X', 'Prime Meridian', 'Philosophy of Plato', 'Defeated Napoleon'])(
    'does not take %j for a person',
    async (text) => {
      const { vocabulary } = await analyzeText(text);

      expect(classifyTerm(text, { article: '' }, vocabulary).kind).not.toBe('person');
    },
  );
});
