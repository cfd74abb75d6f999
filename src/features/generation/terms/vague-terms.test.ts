import { analyzeText } from '@test/generation';

import { createTerm } from '@/features/generation/terms/create-term';
import { isSectionTitle, isVagueTerm } from '@/features/generation/terms/vague-terms';

describe('isVagueTerm', () => {
  it.each([
    ['tallest mast', true],
    ['large fjord', true],
    ['other boats', true],
    ['fairly calm sea', true],
    ['harvest moon', false],
    ['large intestine', false],
    ['only exception', true],
    ['fixed amount', true],
    ['order of magnitude', false],
    ['Experiment 2', true],
    ['IIRC', true],
    ['Dutchman', true],
    ['shaped hull', true],
  ])('for %j is %s', async (text, expected) => {
    const { vocabulary } = await analyzeText(text);

    expect(isVagueTerm(createTerm(text, vocabulary))).toBe(expected);
  });
});

describe('isSectionTitle', () => {
  it.each([
    ['Key Sailing Terms', true],
    ['Causes of the Mutiny', true],
    ['Key exchange', false],
  ])('for %j is %s', (text, expected) => {
    expect(isSectionTitle(text)).toBe(expected);
  });
});
