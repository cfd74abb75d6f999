import { cutWords } from '@/features/generation/facts/cloze';
import type { FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import {
  findWordIndex,
  hasTag,
  isOneOf,
  joinWords,
  matchPhrase,
} from '@/features/generation/language/word';
import { COPULAS } from '@/features/generation/language/word-lists';
import { createTerm } from '@/features/generation/terms/create-term';
import { isTechnicalAdjective } from '@/features/generation/terms/technical-terms';

const SCORE = 7.5;
const MEANING_LINKS = [
  ', meaning',
  ', which means',
  ', that is',
  '— they',
  '— it',
  ': they',
  ': it',
];

/** "Cork is buoyant, meaning that it floats", also with a dash or a colon before "it". */
export const matchExplainedAdjective: FactPattern = ({ words }, vocabulary) => {
  const start = findWordIndex(words, 1, (word) => isOneOf(word, COPULAS)) + 1;
  const end = findWordIndex(words, start, (word) => hasTag(word, 'PUNCT'));
  if (matchPhrase(words, end, MEANING_LINKS) === null) return [];

  const adjective = joinWords(words.slice(start, end));
  if (!isTechnicalAdjective(adjective)) return [];

  return [
    {
      term: { ...createTerm(adjective, vocabulary), kind: 'modifier' },
      ...cutWords(words, { start, end }),
      specificity: 'defining',
      // With another adjective that holds for the subject, both halves would still be true.
      types: ['mcq', 'short'],
      score: SCORE - getContextPenalty(words),
    },
  ];
};
