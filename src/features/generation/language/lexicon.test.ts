import {
  findNounLemma,
  findVerbLemma,
  isCommonWord,
  listNounClasses,
} from '@/features/generation/language/lexicon';

describe('findNounLemma', () => {
  it.each([
    ['harbours', 'harbour'],
    ['estuaries', 'estuary'],
    ['larvae', 'larva'],
    ['Neap tides', 'neap tide'],
    ['seaworthy', undefined],
  ])('maps %s to %s', (noun, expectedLemma) => {
    expect(findNounLemma(noun)).toBe(expectedLemma);
  });
});

describe('findVerbLemma', () => {
  it.each([
    ['anchored', 'anchor'],
    ['capsizing', 'capsize'],
    ['dragged', 'drag'],
  ])('maps %s to %s', (verb, expectedLemma) => {
    expect(findVerbLemma(verb)).toBe(expectedLemma);
  });
});

describe('listNounClasses', () => {
  it.each([
    ['helmsman', 'person'],
    ['albatross', 'organism'],
    ['brine', 'substance'],
  ])('puts %s in the class %s', (noun, expectedClass) => {
    expect(listNounClasses(noun)).toContain(expectedClass);
  });
});

describe('isCommonWord', () => {
  it.each([
    ['boats', true],
    ['halyard', false],
    ['constructor', false],
  ])('for %s is %s', (word, expected) => {
    expect(isCommonWord(word)).toBe(expected);
  });
});
