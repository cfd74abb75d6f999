import { memoize } from 'es-toolkit';
import type { PartOfSpeech } from 'wink-nlp';

import { findNounLemma, listTraits } from '@/features/generation/language/lexicon';
import { capitalizeText, isAcronym } from '@/features/generation/language/text';
import {
  IRREGULAR_PLURALS,
  SINGULARS_ENDING_IN_S,
} from '@/features/generation/language/word-lists';

/** A word or punctuation mark of an English sentence. "worn-out" and "cell’s" are one word each. */
export type Word = {
  text: string;
  lowercase: string;
  tag: PartOfSpeech;
  hasLeadingSpace: boolean;
  /** Another name that the sentence gives, in an aside, to the phrase that ends with this word. */
  alias?: string;
};

/** The words from `start` up to but excluding `end`. */
export type WordRange = { start: number; end: number };

const AMBIGUOUS_ENDING = /(?:[ai]|ics)$/;
const REGULAR_PLURAL_ENDING = /(?<![sui'’])s$/;

export function joinWords(words: readonly Word[]): string {
  return words
    .map((word, index) => (word.hasLeadingSpace && index > 0 ? ` ${word.text}` : word.text))
    .join('');
}

export function formatSentence(words: readonly Word[]): string {
  return `${capitalizeText(joinWords(words))}.`;
}

/** Returns `words` up to and including the last word of `phrase`, which is a part of them. */
export function takeWordsThrough(words: readonly Word[], phrase: readonly Word[]): Word[] {
  return words.slice(0, words.findLastIndex((word) => word === phrase.at(-1)) + 1);
}

export function hasTag(word: Word | undefined, ...tags: PartOfSpeech[]): boolean {
  return word !== undefined && tags.includes(word.tag);
}

export function isOneOf(word: Word | undefined, wordSet: ReadonlySet<string>): boolean {
  return word !== undefined && wordSet.has(word.lowercase);
}

export function isNoun(word: Word | undefined): boolean {
  return word?.tag === 'NOUN' || word?.tag === 'PROPN';
}

export function isComma(word: Word | undefined): boolean {
  return word?.text === ',';
}

export const isPluralNoun = memoize((noun: string): boolean => {
  if (isAcronym(noun)) return noun.endsWith('s');
  const lowercaseNoun = noun.toLowerCase();
  if (IRREGULAR_PLURALS.has(lowercaseNoun) || lowercaseNoun.endsWith('ae')) return true;
  // "Septa" and "antibiotics" are listed only under their singulars, unlike "physics".
  if (AMBIGUOUS_ENDING.test(lowercaseNoun))
    return listTraits(lowercaseNoun).length === 0 && !!findNounLemma(noun);
  return REGULAR_PLURAL_ENDING.test(lowercaseNoun) && !SINGULARS_ENDING_IN_S.has(lowercaseNoun);
});

/** Returns the index of the first match at or after `start`, or `words.length` when none does. */
export function findWordIndex(
  words: readonly Word[],
  start: number,
  predicate: (word: Word, index: number) => boolean,
): number {
  for (let index = start; index < words.length; index += 1) {
    const word = words[index];
    if (word && predicate(word, index)) return index;
  }
  return words.length;
}

/** Returns the index after the first of `phrases` that starts at `start`, or null. */
export function matchPhrase(
  words: readonly Word[],
  start: number,
  phrases: readonly string[],
): number | null {
  const firstWord = words[start]?.lowercase;
  if (firstWord === undefined) return null;

  for (const phrase of phrases) {
    if (!phrase.startsWith(firstWord)) continue;
    const parts = phrase.split(' ');
    if (parts.every((part, offset) => words[start + offset]?.lowercase === part)) {
      return start + parts.length;
    }
  }
  return null;
}
