import { cutWords } from '@/features/generation/facts/cloze';
import type { FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty, isQualified } from '@/features/generation/facts/self-contained';
import { OPPOSITE_DIRECTIONS } from '@/features/generation/language/opposites';
import { isPastTense } from '@/features/generation/language/verb-forms';
import { joinWords } from '@/features/generation/language/word';
import { createPhraseTerm } from '@/features/generation/terms/create-term';

const SCORE = 6;
const MAX_STATEMENT_LENGTH = 22;
const COVARIATION = /^(?:as |the (?:more|less|\w+er) )| (?:as|when) /i;

/** One thing that moves with another: "As altitude rises, pressure falls". */
export const matchTrendStatement: FactPattern = ({ words, clauses }, vocabulary) => {
  const [, direction, ...otherDirections] = words.filter((word) =>
    OPPOSITE_DIRECTIONS.has(word.text),
  );
  if (!direction || otherDirections.length > 0 || words.length > MAX_STATEMENT_LENGTH) return [];

  const text = joinWords(words);
  const isStatement = clauses.length > 0 || /^the /i.test(text);
  const isGeneralRule = COVARIATION.test(text) && !words.some(isPastTense);
  if (!isStatement || !isGeneralRule || isQualified(words.filter((word) => word.text !== 'when')))
    return [];

  const index = words.indexOf(direction);
  return [
    {
      term: { ...createPhraseTerm(direction.text, vocabulary), kind: 'direction' },
      ...cutWords(words, { start: index, end: index + 1 }),
      specificity: 'unique',
      score: SCORE - getContextPenalty(words),
      types: ['tf'],
    },
  ];
};
