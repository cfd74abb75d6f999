import { uniq } from 'es-toolkit';

import type { IndexedNotes } from '@/features/generation/index-notes';
import { isCapitalized, splitWords } from '@/features/generation/language/text';
import { ARTICLES } from '@/features/generation/language/word-lists';
import { isUnknownWord } from '@/features/generation/questions/misspelling';
import { getShare, type Signals } from '@/features/generation/ranking/signals/signals';

const SAMPLE_SENTENCE_COUNT = 60;
/** Headings and labels say nothing of how the author writes sentences. */
const MIN_SENTENCE_LENGTH = 30;
const MAX_SENTENCE_COUNT = 200;
/** Beyond this, the unknown words are another language or jargon, and no typing errors. */
const MAX_UNKNOWN_WORD_SHARE = 0.04;
const SHORTHAND_SYMBOL = /[=&/>+]| - /;

/** Measures how carefully the notes are written, which predicts faults that no rule detects. */
export function measureNotesStyle({ pages, index }: IndexedNotes): Signals {
  const sentences = [...pages.values()]
    .flatMap((page) => page.sentences)
    .filter(({ text }) => text.length > MIN_SENTENCE_LENGTH)
    .slice(0, SAMPLE_SENTENCE_COUNT)
    .map(({ text }) => text);
  const words = sentences.flatMap(splitWords);
  const lowercaseWords = uniq(words).filter((word) => !isCapitalized(word));

  return {
    isFactList: index.isFactList,
    logSentenceCount: Math.log1p(Math.min(index.sentenceCount, MAX_SENTENCE_COUNT)),
    articleShare: getShare(words, (word) => ARTICLES.has(word.toLowerCase())),
    unknownWordShare: Math.min(getShare(lowercaseWords, isUnknownWord), MAX_UNKNOWN_WORD_SHARE),
    lowercaseOpeningShare: getShare(sentences, (text) => /^[a-z]/.test(text)),
    shorthandShare: getShare(sentences, (text) => SHORTHAND_SYMBOL.test(text)),
  };
}
