import { describeTerm, findGenus } from '@/features/generation/facts/description';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { listTermPhrases } from '@/features/generation/facts/term-phrases';
import { findMainVerbIndex } from '@/features/generation/language/main-verb';
import { readNounPhrase } from '@/features/generation/language/noun-phrase';
import {
  findWordIndex,
  hasTag,
  isComma,
  isOneOf,
  joinWords,
  matchPhrase,
  type Word,
} from '@/features/generation/language/word';
import { ARTICLES } from '@/features/generation/language/word-lists';
import { createTermFromWords } from '@/features/generation/terms/create-term';

const SCORE = 7.5;
const MIN_DEFINITION_LENGTH = 5;

/** "Rain feeds the aquifer, a layer of rock that holds water", also with ", which is …". */
export const matchAppositiveDefinition: FactPattern = ({ words, clauses }, vocabulary) => {
  const [clause] = clauses;
  if (!clause || !words.some((_, index) => readDefinition(words, index))) return [];

  return listTermPhrases(words, clause.subject.start, vocabulary).flatMap(
    ({ range, term: { isPlural } }): FactMatch[] => {
      const isListMember =
        range.start > clause.subject.start &&
        (isComma(words[range.start - 1]) || hasTag(words[range.start - 1], 'CCONJ'));
      // After a plural, a singular description sums up the whole clause.
      const definition = isListMember || isPlural ? null : readDefinition(words, range.end);
      if (!definition) return [];

      const term = createTermFromWords(
        words.slice(range.start, range.end),
        vocabulary,
        findGenus(definition),
      );
      return [describeTerm(term, joinWords(definition), SCORE - getContextPenalty(definition))];
    },
  );
};

function readDefinition(words: readonly Word[], commaIndex: number): Word[] | null {
  if (!isComma(words[commaIndex]) && words[commaIndex]?.text !== '—') return null;

  const meaningStart = matchPhrase(words, commaIndex + 1, [
    'which means that it is',
    'which means that',
  ]);
  const start =
    meaningStart ??
    matchPhrase(words, commaIndex + 1, ['which is', 'which are', 'or', 'literally']) ??
    commaIndex + 1;
  const end = findWordIndex(words, start, (word) => ',;—'.includes(word.text));
  const definition = words.slice(start, end);
  const continuesAsList = isComma(words[end]) && !hasTag(words[end + 1], 'VERB', 'AUX', 'DET');
  if (definition.length < MIN_DEFINITION_LENGTH || continuesAsList) return null;
  const isGloss =
    words[commaIndex]?.text === '—' &&
    words[end]?.text === '—' &&
    /ing$/.test(definition[0]?.text ?? '');
  return meaningStart !== null || isGloss || isQualifiedNounPhrase(definition) ? definition : null;
}

function isQualifiedNounPhrase(words: readonly Word[]): boolean {
  const genus = isOneOf(words[0], ARTICLES) ? readNounPhrase(words, 0) : null;
  const verb = words[findMainVerbIndex(words) ?? -1];
  return genus !== null && genus.end < words.length && !hasTag(words[genus.end], 'CCONJ') && !verb;
}
