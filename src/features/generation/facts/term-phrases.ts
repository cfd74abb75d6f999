import { readExtendedNounPhrase, readNounPhrase } from '@/features/generation/language/noun-phrase';
import { isOneOf, type Word, type WordRange } from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';
import { createTermFromWords } from '@/features/generation/terms/create-term';
import type { Term } from '@/features/generation/terms/term';
import { isEstablishedTerm } from '@/features/generation/terms/vague-terms';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

export type TermPhrase = { term: Term; range: WordRange };

const PLACE_PREPOSITIONS = createWordSet('across at in near on');

/** Lists the terms from `start` on. An "of" phrase stays whole where it is a term of its own. */
export function listTermPhrases(
  words: readonly Word[],
  start: number,
  vocabulary: Vocabulary,
): TermPhrase[] {
  const readTerm = (range: WordRange): TermPhrase | null => {
    const term = createTermFromWords(words.slice(range.start, range.end), vocabulary);
    if (!isEstablishedTerm(term, vocabulary)) return null;
    const isPlace =
      term.kind === 'name' && !term.category && isOneOf(words[range.start - 1], PLACE_PREPOSITIONS);
    return { term: isPlace ? { ...term, kind: 'place' } : term, range };
  };

  const phrases: TermPhrase[] = [];
  let index = start;
  while (index < words.length) {
    const shortRange = readNounPhrase(words, index);
    const longRange = shortRange && readExtendedNounPhrase(words, index);
    const longPhrase = longRange && longRange.end > shortRange.end ? readTerm(longRange) : null;
    const phrase = longPhrase ?? (shortRange && readTerm(shortRange));
    if (phrase) phrases.push(phrase);
    index = phrase?.range.end ?? shortRange?.end ?? index + 1;
  }
  return phrases;
}
