import { range, uniq } from 'es-toolkit';
import Fuse from 'fuse.js';

const WORD = /\p{L}{3,}/gu;

/** Numbers and short terms are never corrected: 1914 is not a typo of 1918, nor ADP of ATP. */
const CORRECTABLE_TERM = /^\p{L}{4,32}$/u;

const MIN_TWO_EDIT_TERM_LENGTH = 6;

export function listDistinctWords(texts: readonly string[]): string[] {
  // Without a JIT, splitting is much faster than matching, so WORD sees each token only once.
  const tokens = uniq(texts.join(' ').split(' '));
  return uniq(tokens.join(' ').match(WORD) ?? []);
}

/** Returns the words of `vocabulary` that are the fewest edits away from the misspelt `term`. */
export function findSimilarWords(term: string, vocabulary: readonly string[]): string[] {
  if (!CORRECTABLE_TERM.test(term)) return [];

  // Fuse counts two swapped letters as two edits, although they are one common typo.
  const transposedWords = filterByFragments(vocabulary, listTranspositions(term));
  if (transposedWords.length > 0) return transposedWords;

  // N edits leave one of N + 1 fragments intact, so Fuse need not score a word that has none.
  const maxEditCount = term.length < MIN_TWO_EDIT_TERM_LENGTH ? 1 : 2;
  const candidates = filterByFragments(vocabulary, splitEvenly(term, maxEditCount + 1));
  const results = new Fuse(candidates, {
    threshold: maxEditCount / term.length,
    ignoreLocation: true,
    includeScore: true,
  }).search(term);
  return results.filter(({ score }) => score === results[0]?.score).map(({ item }) => item);
}

/** `fragments` hold letters only, so they need no escaping. */
function filterByFragments(words: readonly string[], fragments: readonly string[]): string[] {
  const pattern = new RegExp(fragments.join('|'));
  return words.filter((word) => pattern.test(word));
}

function listTranspositions(term: string): string[] {
  return range(term.length - 1).map(
    (index) =>
      term.slice(0, index) + term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2),
  );
}

function splitEvenly(term: string, fragmentCount: number): string[] {
  const getBoundary = (index: number): number => Math.round((term.length * index) / fragmentCount);
  return range(fragmentCount).map((index) =>
    term.slice(getBoundary(index), getBoundary(index + 1)),
  );
}
