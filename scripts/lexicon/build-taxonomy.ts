import { chunk, memoize, sumBy } from 'es-toolkit';

import {
  formatSynsetIds,
  joinFields,
  SYNSETS_PER_CHUNK,
} from '@/features/generation/language/lexicon-format';

import type { Synset } from './read-synsets';

/** Animals, foods, plants and substances, whose groups are large and still uniform. */
const NATURAL_KIND_FILE_NUMBERS = [5, 13, 20, 27];
/** The kinds of a synset with more of them, such as "device", have little in common. */
const MAX_FAMILY_SIZES = { naturalKind: 1200, other: 350 };

/** Returns the contents of assets/taxonomy.json. */
export function buildTaxonomy(synsets: readonly Synset[]): string[] {
  const getSynsetId = createSynsetIdLookup(synsets);
  const countKinds = memoize(
    (offset: number): number => 1 + sumBy(synsets[getSynsetId(offset)]?.hyponyms ?? [], countKinds),
  );
  const records = synsets.map(({ offset, fileNumber, hypernyms, holonyms }) => {
    const isNaturalKind = NATURAL_KIND_FILE_NUMBERS.includes(fileNumber);
    const isBroad = countKinds(offset) > MAX_FAMILY_SIZES[isNaturalKind ? 'naturalKind' : 'other'];
    return joinFields([
      formatSynsetIds(hypernyms.map(getSynsetId)),
      formatSynsetIds(holonyms.map(getSynsetId)),
      isBroad ? 'broad' : '',
    ]);
  });
  return chunk(records, SYNSETS_PER_CHUNK).map((chunkRecords) => chunkRecords.join('|'));
}

/** A synset's identifier is its index, which is shorter than its offset. */
export function createSynsetIdLookup(synsets: readonly Synset[]): (offset: number) => number {
  const idsByOffset = new Map(synsets.map(({ offset }, index) => [offset, index]));
  return (offset) => {
    const id = idsByOffset.get(offset);
    if (id === undefined) throw new Error(`No noun synset has the offset ${offset}`);
    return id;
  };
}
