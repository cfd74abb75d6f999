import { createTerm } from '@/features/generation/terms/create-term';
import { areLexicallyNested, areLexicalSiblings } from '@/features/generation/terms/term-relations';
import { createVocabulary } from '@/features/generation/terms/vocabulary';

const vocabulary = createVocabulary({ isEnglish: true, stopWords: new Set() });

function createTerms(first: string, second: string) {
  return [createTerm(first, vocabulary), createTerm(second, vocabulary)] as const;
}

describe('areLexicalSiblings', () => {
  it.each([
    ['barometer', 'sextant', true],
    ['gannets', 'young puffins', true],
    ['barometer', 'hammock', false],
  ])('for %s and %s is %s', (first, second, expected) => {
    expect(areLexicalSiblings(...createTerms(first, second))).toBe(expected);
  });
});

describe('areLexicallyNested', () => {
  it.each([
    ['synonyms', 'harbour', 'seaport'],
    ['a kind and its class', 'puffins', 'seabirds'],
    ['a part and its whole', 'keel', 'hull'],
    ['a city and its country', 'Norway', 'Oslo'],
    ['a kind and the adults of its class', 'adult seabirds', 'puffins'],
  ])('is true for %s', (_, first, second) => {
    expect(areLexicallyNested(...createTerms(first, second))).toBe(true);
  });

  it('is false for two kinds of one class', () => {
    expect(areLexicallyNested(...createTerms('sloop', 'ketch'))).toBe(false);
  });
});
