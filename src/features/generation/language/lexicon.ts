import { invert, memoize, once } from 'es-toolkit';

import {
  getBucketKey,
  NOUN_CLASSES,
  parseSynsetIds,
  TRAIT_CODES,
  type NounClass,
  type Trait,
} from '@/features/generation/language/lexicon-format';

/** An inflection's suffix, and what the lemma has instead. */
type Ending = { suffix: string; replacement: string };

const TRAITS_BY_CODE: Record<string, Trait> = invert(TRAIT_CODES);

const PLURAL_ENDINGS = parseEndings('ves:f s: es: ies:y es:is ae:a a:um a:on i:us men:man');
const VERB_ENDINGS = parseEndings('s: es: ies:y ed:e ed: ied:y ing:e ing:');
const SUPERLATIVE_ENDINGS = parseEndings('est: est:e iest:y');
const OTHER_ENDINGS = parseEndings('er: er:e ier:y ly: ally:');
const ALL_ENDINGS = [...PLURAL_ENDINGS, ...VERB_ENDINGS, ...SUPERLATIVE_ENDINGS, ...OTHER_ENDINGS];
const DOUBLED_CONSONANT = /([^aeiou])\1(?:ed|ing|er|est)$/;

// The data stays out of the app's start-up, like the tagger.
const loadBuckets = once((): Record<string, string> => require('@assets/lexicon.json'));

const readEntryFields = memoize((lemma: string): string[] => {
  const bucket = loadBuckets()[getBucketKey(lemma)] ?? '';
  const prefix = `|${lemma}:`;
  const start = bucket.indexOf(prefix);
  if (start < 0) return [];

  const [entry = ''] = bucket.slice(start + prefix.length).split('|', 1);
  return entry.split(':');
});

/** Returns the traits of a lowercase lemma, its most frequent part of speech first. */
export const listTraits = memoize((lemma: string): Trait[] => {
  const [codes = ''] = readEntryFields(lemma);
  return [...codes].flatMap((code) => TRAITS_BY_CODE[code] ?? []);
});

/** Returns the synsets of the most frequent meanings of a common noun, in that order. */
export function listNounSynsets(noun: string): number[] {
  const [, synsets] = readEntryFields(findNounLemma(noun) ?? '');
  return parseSynsetIds(synsets);
}

/** Returns the synset of the best-known bearer of `name`, or none. */
export function listNameSynsets(name: string): number[] {
  const [, , synsets] = readEntryFields(name.toLowerCase());
  return parseSynsetIds(synsets);
}

export function hasTrait(word: string, trait: Trait): boolean {
  return listTraits(word.toLowerCase()).includes(trait);
}

/** Tells whether `partOfSpeech` is the most frequent use of `word`. */
export function isMostly(word: string, partOfSpeech: Trait): boolean {
  return listTraits(word.toLowerCase())[0] === partOfSpeech;
}

/** Returns the singular under which the lexicon lists a noun or a compound. */
export const findNounLemma = memoize((noun: string): string | undefined => {
  const lowercaseNoun = noun.toLowerCase();
  const singulars = listLemmas(lowercaseNoun, PLURAL_ENDINGS);
  // "Costs" and "colors" have entries of their own, for rare senses.
  const candidates =
    /[^s]s$/.test(noun) && !noun.endsWith('ics')
      ? [...singulars, lowercaseNoun]
      : [lowercaseNoun, ...singulars];
  return candidates.find((lemma) => hasTrait(lemma, 'noun'));
});

/** Returns the infinitive of a regular verb form: "anchored" gives "anchor". */
export const findVerbLemma = memoize((verb: string): string | undefined => {
  const lowercaseVerb = verb.toLowerCase();
  return [lowercaseVerb, ...listLemmas(lowercaseVerb, VERB_ENDINGS)].find((lemma) =>
    hasTrait(lemma, 'verb'),
  );
});

export function isSuperlative(word: string): boolean {
  return (
    word.endsWith('est') &&
    listLemmas(word, SUPERLATIVE_ENDINGS).some((lemma) => hasTrait(lemma, 'adjective'))
  );
}

export function listNounClasses(noun: string): NounClass[] {
  const traits = listTraits(findNounLemma(noun) ?? '');
  return NOUN_CLASSES.filter((nounClass) => traits.includes(nounClass));
}

export function hasPersonSense(noun: string): boolean {
  return listNounClasses(noun).includes('person');
}

/** Tells whether `word`, in any inflection, is frequent in general English. */
export const isCommonWord = memoize((word: string): boolean =>
  listAllLemmas(word).some((lemma) => hasTrait(lemma, 'common')),
);

export const isKnownWord = memoize((word: string): boolean =>
  listAllLemmas(word).some((lemma) => listTraits(lemma).length > 0),
);

function listAllLemmas(word: string): string[] {
  const lowercaseWord = word.toLowerCase();
  return [lowercaseWord, ...listLemmas(lowercaseWord, ALL_ENDINGS)];
}

/** Lists what `word` would be without each of `endings`, whether or not that is a word. */
function listLemmas(word: string, endings: readonly Ending[]): string[] {
  const lemmas = endings
    .filter(({ suffix }) => word.endsWith(suffix))
    .map(({ suffix, replacement }) => word.slice(0, -suffix.length) + replacement);
  return DOUBLED_CONSONANT.test(word) ? [...lemmas, word.replace(DOUBLED_CONSONANT, '$1')] : lemmas;
}

function parseEndings(pairs: string): Ending[] {
  return pairs.split(' ').map((pair) => {
    const [suffix = '', replacement = ''] = pair.split(':');
    return { suffix, replacement };
  });
}
