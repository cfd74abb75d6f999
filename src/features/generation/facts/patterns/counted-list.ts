import { cutWords } from '@/features/generation/facts/cloze';
import type { FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import {
  hasTag,
  isComma,
  isNoun,
  isOneOf,
  type Word,
  type WordRange,
} from '@/features/generation/language/word';
import { COPULAS, NUMBER_WORDS } from '@/features/generation/language/word-lists';
import { createTermFromWords } from '@/features/generation/terms/create-term';
import type { Term } from '@/features/generation/terms/term';
import { isVagueTerm } from '@/features/generation/terms/vague-terms';

const SCORE = 7.5;
const MAX_ITEM_LENGTH = 4;

/** A list that its count shows to be complete: "The three primary colours are red, yellow and blue". */
export const matchCountedList: FactPattern = (sentence, vocabulary) => {
  const words = sentence.clauses.length > 1 ? [] : sentence.words;
  const listStart = words.findLastIndex((word) => word.text === ':' || isOneOf(word, COPULAS)) + 1;
  const items = listStart > 0 ? splitItems(words, listStart) : [];
  const lastItem = items.at(-1);
  const counts = [NUMBER_WORDS[items.length], String(items.length)];
  const isCounted =
    items.length > 1 && words.slice(0, listStart).some((word) => counts.includes(word.lowercase));
  if (!lastItem || !isCounted || items.some(({ start, end }) => end - start > MAX_ITEM_LENGTH)) {
    return [];
  }

  const item = createTermFromWords(words.slice(lastItem.start, lastItem.end), vocabulary);
  const term: Term = isNoun(words.at(-1)) ? item : { ...item, kind: 'modifier' };
  if (isVagueTerm(term)) return [];
  return [
    {
      term,
      ...cutWords(words, lastItem),
      specificity: 'unique',
      score: SCORE - getContextPenalty(words),
    },
  ];
};

function splitItems(words: readonly Word[], listStart: number): WordRange[] {
  const items: WordRange[] = [];
  let start = listStart;
  for (let end = listStart; end <= words.length; end += 1) {
    const word = words[end];
    if (word && !isComma(word) && !hasTag(word, 'CCONJ') && word.text !== 'finally') continue;
    if (end > start) items.push({ start, end });
    start = end + 1;
  }
  return items;
}
