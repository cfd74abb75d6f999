import { memoize, once, uniq } from 'es-toolkit';

import { parseSynsetIds, SYNSETS_PER_CHUNK } from '@/features/generation/language/lexicon-format';

type Synset = { hypernyms: number[]; holonyms: number[]; isBroad: boolean };

// The data stays out of the app's start-up, like the lexicon.
const loadChunks = once((): string[] => require('@assets/taxonomy.json'));

const readSynset = memoize((id: number): Synset => {
  const records = loadChunks()[Math.floor(id / SYNSETS_PER_CHUNK)]?.split('|');
  const [hypernyms, holonyms, breadth] = records?.[id % SYNSETS_PER_CHUNK]?.split(':') ?? [];
  return {
    hypernyms: parseSynsetIds(hypernyms),
    holonyms: parseSynsetIds(holonyms),
    isBroad: breadth === 'broad',
  };
});

/** Returns a synset and all that it is a kind of, nearest first: sloop, sailing vessel, vessel, … */
export const listHypernyms = memoize((id: number): number[] =>
  uniq([id, ...readSynset(id).hypernyms.flatMap(listHypernyms)]),
);

/** Returns all that a synset is a part of: for Oslo, Norway, Scandinavia, … */
export const listHolonyms = memoize((id: number): number[] =>
  uniq(readSynset(id).holonyms.flatMap((holonym) => [holonym, ...listHolonyms(holonym)])),
);

/** Returns the hypernyms that are narrow enough for their kinds to be mistaken for each other. */
export const listFamilies = memoize((id: number): number[] => {
  const { hypernyms, isBroad } = readSynset(id);
  return isBroad ? [] : uniq([id, ...hypernyms.flatMap(listFamilies)]);
});
