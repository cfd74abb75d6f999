import { groupBy, intersection } from 'es-toolkit';

import { isMostly, listNounClasses, listNounSynsets } from '@/features/generation/language/lexicon';
import { getStem } from '@/features/generation/language/text';
import { createWordSet, NUMBER_WORDS } from '@/features/generation/language/word-lists';
import { isSpecificWord } from '@/features/generation/terms/vague-terms';
import { listMentions, type Vocabulary } from '@/features/generation/terms/vocabulary';

/** Adjectives that could modify nearly any name. */
const GENERIC_ADJECTIVES = createWordSet(`
  active basic central direct external functional general hybrid internal joint local multiple normal
  open primary regional standard total universal virtual
`);
/** The words of a set stand in the same position of real expansions. */
const INTERCHANGEABLE_NOUNS = [
  `administration agency alliance association authority board bureau coalition commission committee
  company conference corporation council department division federation forum foundation fund
  initiative institute office organization partnership party society syndicate`,
  'accord act agreement package pact plan policy program project scheme strategy',
  `adapter application architecture channel controller database device driver format framework index
  interface language layer library machine manager memory method model module network node platform
  procedure process processor protocol standard system technique technology tool
  unit utility`,
  `capacity coefficient cost count demand density factor force frequency income increase level limit
  load percentage power pressure price product range rate ratio return value velocity volume`,
  'deficiency disease disorder dysfunction infection injury sickness syndrome therapy',
].map(createWordSet);

/** Inflected forms and words such as "whatever", which would not fit an expansion. */
const EXCLUDED_ENDING = /(?:[^s]s|ed|ing|ght|ever)$/;
const CLASSIFYING_ADJECTIVE = /^[a-z]{3,}(?:al|ary?|ic|ive)$/;
const PLAIN_WORD = /^[a-z]{4,}$/;

const wordGroupsByVocabulary = new WeakMap<Vocabulary, Record<string, string[]>>();

/** Returns the words with the initial of the lowercase `word` that could replace it, the best first. */
export function listSubstitutes(word: string, vocabulary: Vocabulary): string[] {
  if (!PLAIN_WORD.test(word)) return [];

  const hasSameInitial = (other: string): boolean => other[0] === word[0];
  const notesWords = listWordsWithInitial(vocabulary, word.charAt(0));
  if (isMostly(word, 'adjective')) {
    const adjectives = notesWords.filter(isClassifyingAdjective);
    return [
      ...sortByFrequency(adjectives, vocabulary),
      ...[...GENERIC_ADJECTIVES].filter(hasSameInitial),
    ];
  }

  const interchangeableNouns = INTERCHANGEABLE_NOUNS.find((nouns) => nouns.has(word)) ?? [];
  const nouns = notesWords.filter((other) => isNounOfSameClass(other, word));
  return [
    ...[...interchangeableNouns].filter(hasSameInitial),
    ...sortByFrequency(nouns, vocabulary),
  ];
}

function isClassifyingAdjective(word: string): boolean {
  return CLASSIFYING_ADJECTIVE.test(word) && isMostly(word, 'adjective') && isSpecificWord(word);
}

/** A synonym is left out, since "disk" for "disc" would be right too. */
function isNounOfSameClass(word: string, noun: string): boolean {
  return (
    PLAIN_WORD.test(word) &&
    isMostly(word, 'noun') &&
    !EXCLUDED_ENDING.test(word) &&
    !NUMBER_WORDS.includes(word) &&
    isSpecificWord(word) &&
    intersection(listNounSynsets(word), listNounSynsets(noun)).length === 0 &&
    intersection(listNounClasses(word), listNounClasses(noun)).length > 0
  );
}

function sortByFrequency(words: readonly string[], vocabulary: Vocabulary): string[] {
  const countMentions = (word: string): number => listMentions(vocabulary, getStem(word)).length;
  return [...words].sort((first, second) => countMentions(second) - countMentions(first));
}

function listWordsWithInitial(vocabulary: Vocabulary, initial: string): string[] {
  const wordsByInitial =
    wordGroupsByVocabulary.get(vocabulary) ??
    groupBy([...vocabulary.stemsByWord.keys()], (word) => word.charAt(0));
  wordGroupsByVocabulary.set(vocabulary, wordsByInitial);
  return wordsByInitial[initial] ?? [];
}
