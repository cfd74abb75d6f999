import { groupBy, mapValues, sortBy, sumBy, uniq } from 'es-toolkit';

import {
  getBucketKey,
  NOUN_CLASSES,
  TRAIT_CODES,
  type NounClass,
  type Trait,
} from '@/features/generation/language/lexicon-format';

import type { Sense } from './read-senses';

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
/** Later senses are too rare to say what a noun usually denotes. */
const MAX_CLASSIFIED_SENSE_COUNT = 3;
const MIN_COMMON_TAG_COUNT = 4;

/** Returns the contents of assets/lexicon.json. */
export function buildLexicon(senses: readonly Sense[]): Record<string, string> {
  const sensesByLemma = groupBy(senses.filter(isIncluded), ({ lemma }) => lemma);
  const buckets = groupBy(Object.entries(sensesByLemma), ([lemma]) => getBucketKey(lemma));
  return mapValues(buckets, (entries) =>
    entries.map(([lemma, lemmaSenses]) => formatEntry(lemma, lemmaSenses)).join(''),
  );
}

function isIncluded({ lemma, partOfSpeech, fileNumber, isName }: Sense): boolean {
  if (isName) return WORD.test(lemma) && fileNumber in NAME_TRAITS_BY_FILE_NUMBER;
  const isCompoundNoun = partOfSpeech === 'noun' && COMPOUND.test(lemma);
  return (
    WORD.test(lemma) || (isCompoundNoun && !OMITTED_COMPOUND_FILE_NUMBERS.includes(fileNumber))
  );
}

function formatEntry(lemma: string, senses: readonly Sense[]): string {
  const rankedSenses = sortBy(senses, ['rank']);
  const wordSenses = rankedSenses.filter(({ isName }) => !isName);
  const nameSense = rankedSenses.find(({ isName }) => isName);
  const traits = [
    ...listPartsOfSpeech(wordSenses),
    ...listNounClasses(wordSenses),
    countTags(wordSenses) >= MIN_COMMON_TAG_COUNT ? ('common' as const) : undefined,
    nameSense && NAME_TRAITS_BY_FILE_NUMBER[nameSense.fileNumber],
  ];
  return `|${lemma}:${traits.map((trait) => (trait ? TRAIT_CODES[trait] : '')).join('')}`;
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

function listNounClasses(senses: readonly Sense[]): NounClass[] {
  const nounClasses = senses
    .filter(({ partOfSpeech }) => partOfSpeech === 'noun')
    .slice(0, MAX_CLASSIFIED_SENSE_COUNT)
    .flatMap(({ lemma, fileNumber }) =>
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
