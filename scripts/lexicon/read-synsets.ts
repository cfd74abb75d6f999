import { readDictionaryFile } from './read-senses';

/** One meaning, which several nouns may share. It refers to other synsets by their offsets. */
export type Synset = {
  offset: number;
  fileNumber: number;
  /** What it is a kind or an instance of. */
  hypernyms: number[];
  /** Its kinds. */
  hyponyms: number[];
  /** What it is a part of. */
  holonyms: number[];
};

const SYNSET_LINE = /^(\d{8}) (\d\d) ([^|]*)/gm;
const NOUN_POINTER = /(\S+) (\d{8}) n/g;

/** Reads WordNet's nouns. Its `wninput` manual page lists the pointer symbols. */
export function readSynsets(): Synset[] {
  return [...readDictionaryFile('data.noun').matchAll(SYNSET_LINE)].map(
    ([, offset, fileNumber, fields = '']) => {
      const pointers = [...fields.matchAll(NOUN_POINTER)];
      const listTargets = (...symbols: string[]): number[] =>
        pointers.flatMap(([, symbol = '', target]) =>
          symbols.includes(symbol) ? Number(target) : [],
        );
      return {
        offset: Number(offset),
        fileNumber: Number(fileNumber),
        hypernyms: listTargets('@', '@i'),
        hyponyms: listTargets('~'),
        holonyms: listTargets('#p'),
      };
    },
  );
}
