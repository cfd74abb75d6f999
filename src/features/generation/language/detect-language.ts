import { countBy, maxBy, sumBy } from 'es-toolkit';

import { splitWords } from '@/features/generation/language/text';

export type Language = { isEnglish: boolean; stopWords: ReadonlySet<string> };

const SAMPLE_LENGTH = 3000;
const MIN_LATIN_SHARE = 0.5;
const MIN_STOP_WORD_SHARE = 0.15;
const CLEARLY_ENGLISH_SHARE = 0.08;
const ENGLISH_MARKER = /^(?:the|and|of|that|with|are|which|from)$/;

/** Identifies a language by its stop words. Terse Latin-script notes with few count as English. */
export function detectLanguage(text: string): Language {
  const words = splitWords(text.slice(0, SAMPLE_LENGTH).toLowerCase());
  const getShare = (pattern: RegExp): number =>
    words.filter((word) => pattern.test(word)).length / words.length;
  if (getShare(ENGLISH_MARKER) >= CLEARLY_ENGLISH_SHARE) {
    return { isEnglish: true, stopWords: new Set() };
  }

  const wordCounts = new Map(Object.entries(countBy(words, (word) => ` ${word}`)));
  const countMatches = (stopWords: string[]): number =>
    sumBy(stopWords, (word) => (word.length > 1 ? (wordCounts.get(` ${word}`) ?? 0) : 0));
  const [code, stopWords = []] = maxBy(listStopWords(), ([, list]) => countMatches(list)) ?? [];
  const isForeign = code !== 'eng' && countMatches(stopWords) >= words.length * MIN_STOP_WORD_SHARE;
  return {
    isEnglish: !isForeign && getShare(/^[a-z\d]/) >= MIN_LATIN_SHARE,
    stopWords: new Set(stopWords),
  };
}

// The lists are loaded on first use, like the tagger.
function listStopWords(): [languageCode: string, stopWords: string[]][] {
  const library: typeof import('stopword') = require('stopword');
  return Object.entries(library).flatMap(([code, list]) =>
    Array.isArray(list) && !code.startsWith('_') ? [[code, list]] : [],
  );
}
