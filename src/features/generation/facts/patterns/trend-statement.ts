import type { NoteSentence } from '@/features/generation/analyze-notes';
import { cutWords } from '@/features/generation/facts/cloze';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty, isQualified } from '@/features/generation/facts/self-contained';
import { OPPOSITE_DIRECTIONS } from '@/features/generation/language/opposites';
import { simplifyWords } from '@/features/generation/language/simplify-words';
import { tagWords } from '@/features/generation/language/tag-words';
import { capitalizeText, quoteText } from '@/features/generation/language/text';
import { isPastTense } from '@/features/generation/language/verb-forms';
import type { Word } from '@/features/generation/language/word';
import { createPhraseTerm } from '@/features/generation/terms/create-term';

const SCORE = 6;
const MAX_STATEMENT_LENGTH = 22;
const ARROW = / ?(?:→|⇒|[-=]+>) ?/;
const COVARIATION = /^(?:as |the (?:more|less|\w+er) )| (?:as|when) /i;

/** One thing that moves with another: "As altitude rises, pressure falls", "heat -> faster decay". */
export const matchTrendStatement: FactPattern = (sentence, vocabulary): FactMatch[] => {
  const words = sentence.words.some(isDirection) ? readTrend(sentence) : [];
  const index = words.findLastIndex(isDirection);
  const direction = words[index];
  if (
    !direction ||
    words.length > MAX_STATEMENT_LENGTH ||
    isQualified(words.filter((word) => word.text !== 'when'))
  ) {
    return [];
  }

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

function readTrend({ text, words }: NoteSentence): Word[] {
  const [cause = '', effect = ''] = text.split(ARROW);
  const [firstEffectWord = ''] = effect.split(' ', 1);
  if (
    cause !== '' &&
    !cause.includes(':') &&
    OPPOSITE_DIRECTIONS.has(firstEffectWord) &&
    !effect.includes(' than ')
  ) {
    return simplifyWords(tagWords(`${quoteText(capitalizeText(cause))} leads to ${effect}`));
  }
  const isGeneralRule = COVARIATION.test(text) && !words.some(isPastTense);
  return isGeneralRule && words.filter(isDirection).length === 2 ? words : [];
}

function isDirection(word: Word): boolean {
  return OPPOSITE_DIRECTIONS.has(word.text);
}
