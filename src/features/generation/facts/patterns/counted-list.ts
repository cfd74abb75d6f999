import { cutWords } from '@/features/generation/facts/cloze';
import type { FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { hasPersonSense } from '@/features/generation/language/lexicon';
import {
  findWordIndex,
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
  const list = findList(words);
  const items = list ? splitItems(words, list) : [];
  const lastItem = items.at(-1);
  const counts = [NUMBER_WORDS[items.length], String(items.length)];
  const introduction = words.slice(0, list?.start);
  const lastPhrase = introduction.slice(introduction.slice(0, -1).findLastIndex(isComma) + 1);
  const isCounted = items.length > 1 && lastPhrase.some((word) => counts.includes(word.lowercase));
  if (!lastItem || !isCounted || items.some(({ start, end }) => end - start > MAX_ITEM_LENGTH)) {
    return [];
  }

  const item = createTermFromWords(words.slice(lastItem.start, lastItem.end), vocabulary);
  const term: Term = isNoun(words[lastItem.end - 1]) ? item : { ...item, kind: 'modifier' };
  // "Two sailors, Ann and Ben, …" are the people of an example.
  const isExamplePerson =
    isComma(words[2]) && hasPersonSense(words[1]?.text ?? '') && !term.text.includes(' ');
  if (isVagueTerm(term) || isExamplePerson) return [];
  return [
    {
      term,
      ...cutWords(words, lastItem),
      specificity: 'unique',
      types: term.kind === 'modifier' ? ['mcq', 'short'] : undefined,
      score: SCORE - getContextPenalty(words),
    },
  ];
};

/** The list ends the sentence, or stands between commas: "Two sails, the jib and the main, …". */
function findList(words: readonly Word[]): WordRange | null {
  if (hasTag(words[0], 'NUM') && isComma(words[2]))
    return { start: 3, end: words.findLastIndex(isComma) };

  const start = words.findLastIndex((word) => word.text === ':' || isOneOf(word, COPULAS)) + 1;
  return start > 0 ? { start, end: words.length } : null;
}

function splitItems(words: readonly Word[], { start, end }: WordRange): WordRange[] {
  if (start >= end) return [];

  const itemEnd = findWordIndex(words, start, (word) => isComma(word) || word.tag === 'CCONJ');
  const otherItems = splitItems(words, { start: itemEnd + 1, end });
  return itemEnd > start ? [{ start, end: itemEnd }, ...otherItems] : otherItems;
}
