import { cutWords } from '@/features/generation/facts/cloze';
import type { FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { findMainVerbIndex } from '@/features/generation/language/main-verb';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { isComma, isNoun } from '@/features/generation/language/word';
import { createTermFromWords } from '@/features/generation/terms/create-term';
import { isTechnicalTerm } from '@/features/generation/terms/technical-terms';
import { isEstablishedTerm } from '@/features/generation/terms/vague-terms';

const SCORE = 7.5;
const MIN_DESCRIPTION_LENGTH = 6;

/** A sentence that ends by naming what it described: "The hull has a deep fin, the keel". */
export const matchClosingName: FactPattern = ({ words, clauses }, vocabulary) => {
  const markIndex = words.findLastIndex(({ text }) => text === ',' || text === '—');
  const [description, name] = [words.slice(0, markIndex), words.slice(markIndex + 1)];
  const isApposition =
    clauses.length === 1 &&
    markIndex >= MIN_DESCRIPTION_LENGTH &&
    name[0]?.text === 'the' &&
    isNoun(description.at(-1)) &&
    !description.some(isComma) &&
    isNounPhrase(name);
  if (!isApposition || findMainVerbIndex(description) === null) return [];

  const term = createTermFromWords(name, vocabulary);
  if (!isEstablishedTerm(term, vocabulary) || !isTechnicalTerm(term)) return [];
  return [
    {
      term,
      ...cutWords(words, { start: markIndex + 1, end: words.length }),
      specificity: 'defining',
      score: SCORE - getContextPenalty(words),
    },
  ];
};
