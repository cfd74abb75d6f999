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

/** Entries such as "|reef:NVt" are grouped by prefix, so a look-up scans one short string. */
export function getBucketKey(lemma: string): string {
  return lemma.slice(0, 3);
}
