import { maxBy } from 'es-toolkit';

import { isContentWord, splitWords } from '@/features/generation/language/text';

export type Language = { isEnglish: boolean; stopWords: ReadonlySet<string> };

const SAMPLE_LENGTH = 3000;
const MIN_LATIN_SHARE = 0.5;
const CLEARLY_ENGLISH_SHARE = 0.25;
const MIN_FOREIGN_SHARE = 0.12;
const MIN_DISTINCT_STOP_WORD_COUNT = 3;

const ENGLISH: Language = { isEnglish: true, stopWords: new Set() };

/** Identifies a language by its stop words. Terse Latin-script notes with few count as English. */
export function detectLanguage(text: string): Language {
  const words = splitWords(text.slice(0, SAMPLE_LENGTH).toLowerCase()).filter(
    (word) => !/^\d/.test(word),
  );
  const getShare = (predicate: (word: string) => boolean): number =>
    words.filter(predicate).length / words.length;
  const englishShare = getShare((word) => !isContentWord(word));
  if (englishShare >= CLEARLY_ENGLISH_SHARE) return ENGLISH;

  // "is", "in" and "was" are stop words of other languages too, so they count for none.
  const otherWords = new Set(words.filter((word) => word.length > 1 && isContentWord(word)));
  const countMatches = (list: string[]): number =>
    list.filter((word) => otherWords.has(word)).length;
  const bestList = maxBy(listStopWordLists(), countMatches) ?? [];
  const stopWords = new Set(bestList);
  const foreignShare = getShare((word) => otherWords.has(word) && stopWords.has(word));

  const hasForeignStopWords =
    countMatches(bestList) >= MIN_DISTINCT_STOP_WORD_COUNT &&
    foreignShare > Math.max(englishShare, MIN_FOREIGN_SHARE);
  const isLatinScript = getShare((word) => /^[a-z]/.test(word)) >= MIN_LATIN_SHARE;
  return isLatinScript && !hasForeignStopWords ? ENGLISH : { isEnglish: false, stopWords };
}

// The lists are loaded on first use, like the tagger.
function listStopWordLists(): string[][] {
  const library: typeof import('stopword') = require('stopword');
  return Object.values(library).filter((value) => Array.isArray(value));
}
