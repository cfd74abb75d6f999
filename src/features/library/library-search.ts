import { compact, escapeRegExp, once, partition, uniq } from 'es-toolkit';

import type { MatchFinder } from '@/components/ui/HighlightedText';
import { findFoldedMatches, foldText } from '@/features/library/fold-text';
import type { Library } from '@/features/library/library-repository';
import { findSimilarWords, listDistinctWords } from '@/features/library/similar-words';
import { replaceUnstorableCharacters } from '@/lib/storable-text';

export const MAX_QUERY_LENGTH = 100;

/** `findMatches` is undefined for an empty query, which matches everything. */
export type SearchResult = Library & { findMatches?: MatchFinder };

type SearchEntry<Item> = { item: Item; text: string };

const TERM_SEPARATOR = /[\s\-–—"“”]+/;
const EDGE_PUNCTUATION = /^['‘([]+|[')\].,;:!?]+$/g;
const SHORT_LATIN_TERM = /^[a-z]{1,2}$/;

/**
 * Returns a search over the titles of the sources and the prompts and answers of the questions. A
 * result has every term of the query. A term that occurs nowhere stands for its nearest words, so
 * "mitosos" finds "mitosis", but "mitosis" does not find "meiosis".
 */
export function createLibrarySearch(library: Library): (query: string) => SearchResult {
  // Each part of the index is built on first use, so opening the Library builds none.
  const getSourceEntries = once(() =>
    library.sources.map((item) => ({ item, text: foldText(item.title) })),
  );
  const getQuestionEntries = once(() =>
    library.questions.map((item) => ({ item, text: foldText(`${item.prompt} ${item.answer}`) })),
  );
  const getTexts = once(() =>
    [...getSourceEntries(), ...getQuestionEntries()].map((entry) => entry.text),
  );
  const getVocabulary = once(() => listDistinctWords(getTexts()));

  function listSpellings(term: string): string[] {
    const isKnown = getTexts().some((text) => text.includes(term));
    return isKnown ? [term] : [term, ...findSimilarWords(term, getVocabulary())];
  }

  return (query) => {
    const spellingsByTerm = splitQuery(query).map(listSpellings);
    if (spellingsByTerm.length === 0) return library;

    const termPatterns = spellingsByTerm.map(buildPattern);
    const anyTerm = new RegExp(buildPattern(spellingsByTerm.flat()), 'g');
    return {
      sources: selectMatches(getSourceEntries(), termPatterns),
      questions: selectMatches(getQuestionEntries(), termPatterns),
      findMatches: (text) => findFoldedMatches(text, anyTerm),
    };
  };
}

function splitQuery(query: string): string[] {
  const terms = foldText(replaceUnstorableCharacters(query)).split(TERM_SEPARATOR);
  return uniq(compact(terms.map((term) => term.replace(EDGE_PUNCTUATION, ''))));
}

/** One or two letters occur inside most words, so they match only at the start of one. */
function buildPattern(spellings: readonly string[]): string {
  const alternatives = [...spellings]
    .sort((first, second) => second.length - first.length)
    .map((text) => (SHORT_LATIN_TERM.test(text) ? `\\b${text}` : escapeRegExp(text)));
  return `(?:${alternatives.join('|')})`;
}

/** Items that have the terms as one phrase of whole words come first. */
function selectMatches<Item>(
  entries: readonly SearchEntry<Item>[],
  termPatterns: readonly string[],
): Item[] {
  const terms = termPatterns.map((pattern) => new RegExp(pattern));
  const phrase = new RegExp(`\\b${termPatterns.join('\\W+')}s?\\b`);
  const matches = entries.filter(({ text }) => terms.every((term) => term.test(text)));
  return partition(matches, ({ text }) => phrase.test(text))
    .flat()
    .map((entry) => entry.item);
}
