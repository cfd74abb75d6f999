import { readExtendedNounPhrase, readNounPhrase } from '@/features/generation/language/noun-phrase';
import type { Word, WordRange } from '@/features/generation/language/word';
import { createTermFromWords } from '@/features/generation/terms/create-term';
import type { Term } from '@/features/generation/terms/term';
import { isEstablishedTerm } from '@/features/generation/terms/vague-terms';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

export type TermPhrase = { term: Term; range: WordRange };

/** Lists the terms from `start` on. An "of" phrase stays whole where it is a term of its own. */
export function listTermPhrases(
  words: readonly Word[],
  start: number,
  vocabulary: Vocabulary,
): TermPhrase[] {
  const readTerm = (range: WordRange): TermPhrase | null => {
    const term = createTermFromWords(words.slice(range.start, range.end), vocabulary);
    return isEstablishedTerm(term, vocabulary) ? { term, range } : null;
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
