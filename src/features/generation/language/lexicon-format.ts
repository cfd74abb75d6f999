/** The character that stands for each trait of a word in assets/lexicon.json. */
export const TRAIT_CODES = {
  noun: 'N',
  verb: 'V',
  adjective: 'J',
  adverb: 'R',
  /** Frequent in general English, and so unlikely to be a technical term on its own. */
  common: 'C',
  personName: 'P',
  placeName: 'L',
  /** Written with a capital in every sense, as "Norwegian" is. */
  capitalized: 'K',

  person: 'p',
  group: 'g',
  organism: 'o',
  bodyPart: 'b',
  substance: 's',
  object: 't',
  process: 'e',
  state: 'a',
  measure: 'm',
  idea: 'i',
} as const;

export type Trait = keyof typeof TRAIT_CODES;

/** The kinds of thing that a noun can denote. */
export const NOUN_CLASSES = [
  'person',
  'group',
  'organism',
  'bodyPart',
  'substance',
  'object',
  'process',
  'state',
  'measure',
  'idea',
] as const satisfies Trait[];

export type NounClass = (typeof NOUN_CLASSES)[number];

/** Entries, "|lemma:traits:noun synsets:name synset", are grouped by prefix, so a look-up scans one short string. */
export function getBucketKey(lemma: string): string {
  return lemma.slice(0, 3);
}

/** Each string of assets/taxonomy.json holds this many "hypernyms:holonyms:broad", joined by "|". */
export const SYNSETS_PER_CHUNK = 32;

const SYNSET_ID_RADIX = 36;

export function formatSynsetIds(ids: readonly number[]): string {
  return ids.map((id) => id.toString(SYNSET_ID_RADIX)).join(',');
}

export function parseSynsetIds(field: string | undefined): number[] {
  return field ? field.split(',').map((digits) => parseInt(digits, SYNSET_ID_RADIX)) : [];
}

/** Empty fields at the end are left out. */
export function joinFields(fields: readonly string[]): string {
  return fields.join(':').replace(/:+$/, '');
}
