import { compact, groupBy, mapValues, partition, sortBy, sumBy, uniq } from 'es-toolkit';

import {
  formatSynsetIds,
  getBucketKey,
  joinFields,
  NOUN_CLASSES,
  TRAIT_CODES,
  type NounClass,
  type Trait,
} from '@/features/generation/language/lexicon-format';

import { createSynsetIdLookup } from './build-taxonomy';
import type { Sense } from './read-senses';
import type { Synset } from './read-synsets';

/** WordNet's lexicographer files, as its `lexnames` manual page numbers them. */
const FILE_NUMBERS: Record<NounClass, number[]> = {
  person: [18],
  group: [14],
  organism: [5, 20],
  bodyPart: [8],
  substance: [13, 27],
  object: [6, 15, 17, 25],
  process: [4, 11, 19, 22],
  state: [12, 26],
  measure: [7, 21, 23, 24, 28],
  idea: [9, 10, 16],
};
const NAME_TRAITS_BY_FILE_NUMBER: Record<number, Trait> = { 15: 'placeName', 18: 'personName' };

const PARTS_OF_SPEECH: Trait[] = ['noun', 'adjective', 'verb', 'adverb'];

const WORD = /^[a-z]{2,}$/;
const COMPOUND = /^[a-z-]+ (?:of )?[a-z]+$/;
/** Compounds of these classes are mostly species, dishes and trades, which notes seldom name. */
const OMITTED_COMPOUND_FILE_NUMBERS = [5, 13, 18, 20];
/** Languages, places, natural features and people. */
const NAME_FILE_NUMBERS = [10, 15, 17, 18];
/** Later senses are too rare to say what a noun usually denotes. */
const MAX_CLASSIFIED_SENSE_COUNT = 3;
const MIN_COMMON_TAG_COUNT = 4;

/** Returns the contents of assets/lexicon.json. */
export function buildLexicon(
  senses: readonly Sense[],
  synsets: readonly Synset[],
): Record<string, string> {
  const getSynsetId = createSynsetIdLookup(synsets);
  const sensesByLemma = groupBy(senses.filter(isIncluded), ({ lemma }) => lemma);
  const buckets = groupBy(Object.entries(sensesByLemma), ([lemma]) => getBucketKey(lemma));
  return mapValues(buckets, (entries) =>
    entries.map(([lemma, lemmaSenses]) => formatEntry(lemma, lemmaSenses, getSynsetId)).join(''),
  );
}

function isIncluded({ lemma, partOfSpeech, fileNumber, isName }: Sense): boolean {
  if (isName)
    return (WORD.test(lemma) || COMPOUND.test(lemma)) && NAME_FILE_NUMBERS.includes(fileNumber);
  const isCompoundNoun = partOfSpeech === 'noun' && COMPOUND.test(lemma);
  return (
    WORD.test(lemma) || (isCompoundNoun && !OMITTED_COMPOUND_FILE_NUMBERS.includes(fileNumber))
  );
}

function formatEntry(
  lemma: string,
  senses: readonly Sense[],
  getSynsetId: (offset: number) => number,
): string {
  const [nameSenses, wordSenses] = partition(sortBy(senses, ['rank']), ({ isName }) => isName);
  const nounSenses = wordSenses
    .filter(({ partOfSpeech }) => partOfSpeech === 'noun')
    .slice(0, MAX_CLASSIFIED_SENSE_COUNT);
  const [nameTrait] = compact(
    nameSenses.map(({ fileNumber }) => NAME_TRAITS_BY_FILE_NUMBER[fileNumber]),
  );
  const traits = compact([
    ...listPartsOfSpeech(wordSenses),
    ...listNounClasses(nounSenses),
    countTags(wordSenses) >= MIN_COMMON_TAG_COUNT && 'common',
    WORD.test(lemma) && nameTrait,
    WORD.test(lemma) && senses.every(({ isCapitalized }) => isCapitalized) && 'capitalized',
  ] as const);
  const formatSenses = (rankedSenses: readonly Sense[]): string =>
    formatSynsetIds(rankedSenses.map(({ offset }) => getSynsetId(offset)));
  return `|${joinFields([
    lemma,
    traits.map((trait) => TRAIT_CODES[trait]).join(''),
    formatSenses(nounSenses),
    formatSenses(nameSenses.slice(0, 1)),
  ])}`;
}

/** Lists the most frequent first. */
function listPartsOfSpeech(senses: readonly Sense[]): Trait[] {
  const countUses = (trait: Trait): number =>
    countTags(senses.filter(({ partOfSpeech }) => partOfSpeech === trait));
  const traits = PARTS_OF_SPEECH.filter((trait) =>
    senses.some(({ partOfSpeech }) => partOfSpeech === trait),
  );
  return traits.sort((first, second) => countUses(second) - countUses(first));
}

function listNounClasses(nounSenses: readonly Sense[]): NounClass[] {
  const nounClasses = nounSenses.flatMap(({ lemma, fileNumber }) =>
    // The words that head the hierarchy, such as "person", have a file of their own.
    NOUN_CLASSES.filter(
      (nounClass) => nounClass === lemma || FILE_NUMBERS[nounClass].includes(fileNumber),
    ),
  );
  return uniq(nounClasses);
}

function countTags(senses: readonly Sense[]): number {
  return sumBy(senses, ({ tagCount }) => tagCount);
}
