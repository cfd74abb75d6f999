import { findMainVerbIndex } from '@/features/generation/language/main-verb';
import {
  readCoordinatedNounPhrase,
  readNounPhrase,
} from '@/features/generation/language/noun-phrase';
import {
  hasRelativeClause,
  isGerundPhrase,
  isQualifiedNounPhrase,
} from '@/features/generation/language/phrase-form';
import {
  findWordIndex,
  hasTag,
  isComma,
  isOneOf,
  isPluralNoun,
  matchPhrase,
  type Word,
} from '@/features/generation/language/word';
import { ARTICLES, createWordSet, RELATIVE_WORDS } from '@/features/generation/language/word-lists';

/** The words that explain the noun phrase before them. */
export type Apposition = {
  words: Word[];
  /** Null where the words can explain a noun of either number. */
  isPlural: boolean | null;
  /** True after "meaning that", where the words are a statement and no noun phrase. */
  isClause: boolean;
};

const MIN_LENGTH = 5;
const MAX_EXAMPLE_LIST_LENGTH = 10;
const MEANING_LINKS = ['which means that it is', 'which means that', 'meaning that', 'meaning'];
const IDENTITY_LINKS = ['which is defined as', 'which is', 'which are', 'that is ,', 'literally'];
/** "The wrecks of which still lie offshore" is a relative clause. */
const RELATIVE_LINKS = ['of which', 'of whom'];
const OPENING_MARKS = createWordSet(', — :');
const CLOSING_MARKS = createWordSet(', — ;');
const EXAMPLE_MARKERS = createWordSet('like such');
const ITEM_OPENERS = createWordSet('a an or');
const LAST_ITEM_LINKS = [', and', ', or', 'and', 'or'];
const LAST_ITEM_OPENERS = createWordSet('her his its the their then');

/** Reads what follows the comma, dash or colon at `markIndex`: "a layer of rock that holds water". */
export function readApposition(sentence: readonly Word[], markIndex: number): Apposition | null {
  if (!isOneOf(sentence[markIndex], OPENING_MARKS)) return null;

  const meaningStart = matchPhrase(sentence, markIndex + 1, MEANING_LINKS);
  const identityStart = matchPhrase(sentence, markIndex + 1, IDENTITY_LINKS);
  const start =
    meaningStart ?? identityStart ?? matchPhrase(sentence, markIndex + 1, ['or']) ?? markIndex + 1;
  const markEnd = findAppositionEnd(sentence, start);
  const end = identityStart === null ? markEnd : skipListItems(sentence, markEnd);
  const words = sentence.slice(start, end);
  if (words.length < MIN_LENGTH || continuesAsList(sentence.slice(end), words)) return null;
  if (meaningStart !== null) return { words, isPlural: null, isClause: true };

  const isGloss =
    (sentence[markIndex]?.text === '—' && isGerundPhrase(words)) ||
    (identityStart !== null && isQualifiedNounPhrase(words));
  if (isGloss) return { words, isPlural: null, isClause: false };
  return readQualifiedNounPhrase(words, end === sentence.length);
}

/** The commas after "such as" belong to the apposition's own list of examples. */
function findAppositionEnd(words: readonly Word[], start: number): number {
  const end = findWordIndex(words, start, (word) => isOneOf(word, CLOSING_MARKS));
  const listsExamples = words.slice(start, end).some((word) => isOneOf(word, EXAMPLE_MARKERS));
  return listsExamples && words.length - end <= MAX_EXAMPLE_LIST_LENGTH ? words.length : end;
}

/** Passes over ", wind, and tide into power" at `start`. Returns `start` where no such list follows. */
function skipListItems(words: readonly Word[], start: number): number {
  let end = start;
  while (isComma(words[end])) {
    const item = readNounPhrase(words, end + 1);
    if (!item) break;
    end = item.end;
  }
  const lastItemStart = end > start ? matchPhrase(words, end, LAST_ITEM_LINKS) : null;
  if (lastItemStart === null || !readNounPhrase(words, lastItemStart)) return start;
  return findWordIndex(words, lastItemStart, (word) => isOneOf(word, CLOSING_MARKS));
}

/** Tells whether `rest`, which follows `words` in the sentence, holds further items of a list. */
function continuesAsList(rest: readonly Word[], words: readonly Word[]): boolean {
  if (!isComma(rest[0])) return false;

  const isBeforeLastItem = rest[1]?.text === 'and' && !hasRelativeClause(words);
  const item = rest.slice(isBeforeLastItem ? 2 : 1);
  if (hasTag(item[0], 'NOUN', 'PROPN', 'ADJ') || isOneOf(item[0], ITEM_OPENERS)) return true;
  const itemEnd = findWordIndex(item, 0, isComma);
  const isMiddleItem =
    item[itemEnd + 1]?.text === 'and' &&
    !item.slice(0, itemEnd).some((word) => hasTag(word, 'AUX', 'VERB'));
  if (isMiddleItem) return true;
  return isBeforeLastItem && (isOneOf(item[0], LAST_ITEM_OPENERS) || hasTag(item[0], 'ADP'));
}

/** Accepts "a layer of rock" and "cells that …", which say more than a bare noun phrase. */
function readQualifiedNounPhrase(words: Word[], endsSentence: boolean): Apposition | null {
  const genus = readCoordinatedNounPhrase(words);
  const qualifier = genus && words[genus.end];
  if (!genus || !qualifier || qualifier.tag === 'CCONJ' || findMainVerbIndex(words) !== null) {
    return null;
  }
  if (matchPhrase(words, genus.end, RELATIVE_LINKS) !== null) return null;

  const isPlural = isPluralNoun(words[genus.end - 1]?.text ?? '');
  // A bare plural could be the next item of a list, but no list ends without "and" or "or".
  const endsList = words.slice(0, genus.end).some(({ tag }) => tag === 'CCONJ');
  const isDescribed =
    isOneOf(qualifier, RELATIVE_WORDS) ||
    (endsSentence && qualifier.tag !== 'PART' && !isOneOf(qualifier, EXAMPLE_MARKERS));
  const isMarked = isOneOf(words[0], ARTICLES) || (isPlural && !endsList && isDescribed);
  return isMarked ? { words, isPlural, isClause: false } : null;
}
