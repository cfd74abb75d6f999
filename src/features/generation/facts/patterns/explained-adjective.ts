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
/** An everyday adjective such as "hard" has too many synonyms to be an answer. */
const TECHNICAL_ADJECTIVE =
  /^(?:\w+ly )?(?!important|different)[\w-]{4,}(?:ic|ous|[ai]ble|ant|ent|ile|lar|ist|oid|ive)$/;

/** "Cork is buoyant, meaning that it floats", also with a dash or a colon before "it". */
export const matchExplainedAdjective: FactPattern = ({ words }, vocabulary) => {
  const start = findWordIndex(words, 1, (word) => isOneOf(word, COPULAS)) + 1;
  const end = findWordIndex(words, start, (word) => hasTag(word, 'PUNCT'));
  if (matchPhrase(words, end, MEANING_LINKS) === null) return [];

  const adjective = joinWords(words.slice(start, end));
  if (!TECHNICAL_ADJECTIVE.test(adjective)) return [];

  return [
    {
      term: { ...createTerm(adjective, vocabulary), kind: 'modifier' },
      ...cutWords(words, { start, end }),
      specificity: 'defining',
      score: SCORE - getContextPenalty(words),
    },
  ];
};
