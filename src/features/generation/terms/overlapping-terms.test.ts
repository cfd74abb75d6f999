import { analyzeText } from '@test/generation';

import { createTerm } from '@/features/generation/terms/create-term';
import { areOverlappingTerms } from '@/features/generation/terms/overlapping-terms';

describe('areOverlappingTerms', () => {
  it.each([
    ['anchor', 'sea anchor', true],
    ['RYA Rules', 'Royal Yachting Association Rules', true],
    ['spring tide', 'neap tide', false],
    ['1880-87', '1887-1895', true],
    ['Magellan strait', 'Magelan strait', true],
    ['galvanisation', 'galvanization', true],
    ['Faeroe current', 'Feroe current', true],
    ['oceanographer', 'oceanography', true],
    ['1914-18', '1916-1920', true],
    ['1914-18', '1939-45', false],
    ['CuNi pipe', 'copper-nickel pipe', true],
  ])('for %j and %j is %s', async (first, second, expected) => {
    const { vocabulary } = await analyzeText(`${first}, ${second}`);

    expect(areOverlappingTerms(createTerm(first, vocabulary), createTerm(second, vocabulary))).toBe(
      expected,
    );
  });
});
