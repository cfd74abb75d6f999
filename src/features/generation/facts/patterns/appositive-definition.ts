import { describeTerm } from '@/features/generation/facts/description';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { findGenus, opensWithOpinion } from '@/features/generation/facts/genus';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import {
  isExample,
  listTermPhrases,
  type TermPhrase,
} from '@/features/generation/facts/term-phrases';
import { findMainVerbIndex } from '@/features/generation/language/main-verb';
import { readNounPhrase } from '@/features/generation/language/noun-phrase';
import { hasRelativeClause, isGerundPhrase } from '@/features/generation/language/phrase-form';
import {
  findWordIndex,
  hasTag,
  isComma,
  isOneOf,
  isPluralNoun,
  joinWords,
  matchPhrase,
  type Word,
} from '@/features/generation/language/word';
import { ARTICLES, createWordSet, RELATIVE_WORDS } from '@/features/generation/language/word-lists';
import { createTermFromWords } from '@/features/generation/terms/create-term';
import { isProperName, type Term } from '@/features/generation/terms/term';

const SCORE = 7.5;
const MIN_DEFINITION_LENGTH = 5;
const MAX_EXAMPLE_LIST_LENGTH = 10;
const MEANING_LINKS = ['which means that it is', 'which means that', 'meaning that', 'meaning'];
const IDENTITY_LINKS = ['which is', 'which are', 'that is ,', 'or', 'literally'];
const COMMENT_NOUNS = createWordSet('change decision fact move part phrase result sign step');

type Apposition = { words: Word[]; isPlural: boolean };

/** "Rain feeds the aquifer, a layer of rock that holds water", also with ", which is …". */
export const matchAppositiveDefinition: FactPattern = (
  { words, clauses: [clause] },
  vocabulary,
) => {
  if (!clause || !words.some((_, index) => readApposition(words, index))) return [];

  return listTermPhrases(words, clause.subject.start, vocabulary).flatMap((phrase): FactMatch[] => {
    const apposition = readApposition(words, phrase.range.end);
    if (!apposition || !belongsToPhrase(apposition, phrase, words)) return [];

    const termWords = words.slice(phrase.range.start, phrase.range.end);
    const term = createTermFromWords(termWords, vocabulary, findGenus(apposition.words));
    if (isComment(apposition.words, term)) return [];

    const score = SCORE - getContextPenalty(apposition.words);
    return [describeTerm({ term, text: joinWords(apposition.words), score }, vocabulary)];
  });
};

/** "An island off Wales" fits many names, and "a part of the plan" sums up the whole clause. */
function isComment(words: readonly Word[], term: Term): boolean {
  if (opensWithOpinion(words)) return true;
  if (!/^an?$/.test(words[0]?.text ?? '') || hasRelativeClause(words)) return false;
  return isProperName(term) || COMMENT_NOUNS.has(findGenus(words) ?? '');
}

function readApposition(sentenceWords: readonly Word[], markIndex: number): Apposition | null {
  const mark = sentenceWords[markIndex]?.text;
  if (mark !== ',' && mark !== '—') return null;

  const meaningStart = matchPhrase(sentenceWords, markIndex + 1, MEANING_LINKS);
  const start =
    meaningStart ?? matchPhrase(sentenceWords, markIndex + 1, IDENTITY_LINKS) ?? markIndex + 1;
  const end = findAppositionEnd(sentenceWords, start);
  const words = sentenceWords.slice(start, end);
  if (words.length < MIN_DEFINITION_LENGTH || continuesAsList(sentenceWords.slice(end), words)) {
    return null;
  }

  const isGloss = mark === '—' && isGerundPhrase(words);
  return meaningStart !== null || isGloss
    ? { words, isPlural: false }
    : readQualifiedNounPhrase(words, end === sentenceWords.length);
}

/** The commas after "such as" belong to the apposition's own list of examples. */
function findAppositionEnd(words: readonly Word[], start: number): number {
  const end = findWordIndex(words, start, (word) => ',;—'.includes(word.text));
  const listsExamples = words
    .slice(start, end)
    .some((word) => word.text === 'like' || word.text === 'such');
  return listsExamples && words.length - end <= MAX_EXAMPLE_LIST_LENGTH ? words.length : end;
}

function continuesAsList(
  [mark, nextWord, wordAfterNext]: readonly Word[],
  words: readonly Word[],
): boolean {
  if (!isComma(mark)) return false;
  const nextItemStart =
    nextWord?.text === 'and' && !hasRelativeClause(words) ? wordAfterNext : nextWord;
  return (
    hasTag(nextItemStart, 'NOUN', 'PROPN', 'ADJ') || /^(?:an?|or)$/.test(nextItemStart?.text ?? '')
  );
}

/** Accepts "a layer of rock" and "cells that …", which say more than a bare noun phrase. */
function readQualifiedNounPhrase(words: Word[], endsSentence: boolean): Apposition | null {
  const genus = readNounPhrase(words, 0);
  const qualifier = genus && words[genus.end];
  if (!genus || !qualifier || qualifier.tag === 'CCONJ' || findMainVerbIndex(words) !== null) {
    return null;
  }

  const isPlural = isPluralNoun(words[genus.end - 1]?.text ?? '');
  // A bare plural could be the next item of a list, but no list ends without "and".
  const isMarked =
    isOneOf(words[0], ARTICLES) ||
    (isPlural && (endsSentence || isOneOf(qualifier, RELATIVE_WORDS)));
  return isMarked ? { words, isPlural } : null;
}

/** The apposition may instead sum up the clause, continue a list or describe an earlier noun. */
function belongsToPhrase(
  apposition: Apposition,
  phrase: TermPhrase,
  words: readonly Word[],
): boolean {
  const { term, range } = phrase;
  const previousWord = words[range.start - 1];
  const followsOpeningPhrase =
    words[0]?.tag === 'ADP' && words.findIndex(isComma) === range.start - 1;
  const isListMember =
    isExample(phrase, words) ||
    /^[:—]$/.test(previousWord?.text ?? '') ||
    (isComma(previousWord) && !followsOpeningPhrase) ||
    (previousWord?.tag === 'CCONJ' && !isComma(words[range.start - 2]));
  return apposition.isPlural === term.isPlural && previousWord?.text !== 'of' && !isListMember;
}
