import { indexText } from '@test/generation';

import { areSeparateFacts } from '@/features/generation/facts/fact-relations';

async function listFacts(text: string) {
  const { index } = await indexText(text);
  return [...index.poolsByName.values()].flatMap(({ facts }) => facts);
}

describe('areSeparateFacts', () => {
  it.each([
    [true, 'in an aside', 'The keel, a heavy fin under the hull, prevents sideways drift.'],
    [false, 'that is the claim', 'A keel is a heavy fin that prevents sideways drift.'],
  ])('is %s for a claim and a definition %s', async (expected, _, text) => {
    const facts = await listFacts(text);
    const definition = facts.find(({ specificity }) => specificity === 'defining')!;
    const claim = facts.find((fact) => fact.claim)!;

    expect(areSeparateFacts(definition, claim)).toBe(expected);
  });
});
