import { indexText } from '@test/generation';

import {
  attributeToNotes,
  mayFitOtherSubject,
  mayFitOtherTerm,
} from '@/features/generation/questions/attribution';

const FACT_LIST = `Gannets eat fish.
Crabs have ten legs.
The keel prevents leeway.
Tar is made from pine.
The longest fjord is Sognefjord.
`;

describe('attributeToNotes', () => {
  it.each([
    ['Gannets _____.', 'Gannets _____, according to your notes.'],
    ['What eats fish?', 'What eats fish, according to your notes?'],
  ])('keeps the final mark of %j', (prompt, expected) => {
    expect(attributeToNotes(prompt)).toBe(expected);
  });
});

describe('mayFitOtherTerm', () => {
  it.each([
    ['a common trait', 'Gannets', true],
    ['an object that others could replace', 'leeway', true],
    ['a superlative without a scope', 'Sognefjord', true],
    ['the one material of a thing', 'pine', false],
  ])('for %s (%s) is %s', async (_, term, expected) => {
    const { index, getFact } = await indexText(FACT_LIST);

    expect(mayFitOtherTerm(getFact(term), index)).toBe(expected);
  });
});

describe('mayFitOtherSubject', () => {
  it.each([
    ['Gannets', true],
    ['Crabs', false],
  ])('for the predicate of %j is %s', async (term, expected) => {
    const { getFact } = await indexText(FACT_LIST);

    expect(mayFitOtherSubject(getFact(term))).toBe(expected);
  });
});
