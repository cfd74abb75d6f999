import { minBy } from 'es-toolkit';

import type { Span } from '@/features/notes/note-structure';
import { removeAccents } from '@/lib/remove-accents';

// Chinese, Japanese and Korean attach words to each other, so each character is its own token.
const TOKEN = /[\u3040-\u9FFF\uAC00-\uD7AF]|[^\s\p{P}\p{S}\p{C}\u3040-\u9FFF\uAC00-\uD7AF]+/gu;

/** Returns the lowercase words of `text` without accents, punctuation or markup. */
export function normalizePassage(text: string): string {
  return foldCharacters((text.match(TOKEN) ?? []).join(' '));
}

/** Tells whether `phrase` occurs in `text` as whole words, by normalised match. */
export function containsPhrase(text: string, phrase: string): boolean {
  const normalizedPhrase = normalizePassage(phrase);
  return normalizedPhrase !== '' && ` ${normalizePassage(text)} `.includes(` ${normalizedPhrase} `);
}

/** Finds `passage` verbatim, or else by normalised match, nearest to `preferredOffset`. */
export function findPassage(text: string, passage: string, preferredOffset = 0): Span | null {
  if (passage.trim() === '') return null;

  const verbatimSpans = listOccurrences(text, passage).map((spanStart) => ({
    spanStart,
    spanEnd: spanStart + passage.length,
  }));
  const spans = verbatimSpans.length > 0 ? verbatimSpans : listNormalizedSpans(text, passage);
  return minBy(spans, (span) => Math.abs(span.spanStart - preferredOffset)) ?? null;
}

function listNormalizedSpans(text: string, passage: string): Span[] {
  const passageWords = (passage.match(TOKEN) ?? []).map(foldCharacters);
  const tokens = [...text.matchAll(TOKEN)];
  const words = tokens.map(([word]) => foldCharacters(word));
  if (passageWords.length === 0) return [];

  return tokens.flatMap((firstToken, index) => {
    const lastToken = tokens[index + passageWords.length - 1];
    const isMatch = passageWords.every((word, offset) => words[index + offset] === word);
    if (!lastToken || !isMatch) return [];
    return [{ spanStart: firstToken.index, spanEnd: lastToken.index + lastToken[0].length }];
  });
}

function listOccurrences(text: string, passage: string): number[] {
  const offsets: number[] = [];
  for (
    let offset = text.indexOf(passage);
    offset >= 0;
    offset = text.indexOf(passage, offset + 1)
  ) {
    offsets.push(offset);
  }
  return offsets;
}

function foldCharacters(text: string): string {
  return removeAccents(text).toLowerCase();
}
