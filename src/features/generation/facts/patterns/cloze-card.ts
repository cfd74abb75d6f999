import { cutTerm } from '@/features/generation/facts/cloze';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { tagWords } from '@/features/generation/language/tag-words';
import { countWords, isContentWord } from '@/features/generation/language/text';
import { createTerm } from '@/features/generation/terms/create-term';

const SCORE = 6.5;
const MIN_WORD_COUNT = 5;
const CARD_MARKER = /^(?:C|Cloze): /;
const BRACKETED_GAP = /(?<!\w)\[([\p{L}\d][\p{L}\d '’-]{1,40})\]/gu;

/** A card with the learner's own gaps: "The [femur] is the longest bone". */
export const matchClozeCard: FactPattern = (sentence, vocabulary) => {
  if (!sentence.text.includes('[')) return [];

  const card = sentence.text.replace(CARD_MARKER, '');
  const text = removeClozeMarks(card);
  if (countWords(text) < MIN_WORD_COUNT) return [];

  const words = vocabulary.language.isEnglish ? tagWords(text) : [];
  return [...card.matchAll(BRACKETED_GAP)]
    .filter(([, gap = '']) => isContentWord(gap))
    .map(({ 1: gap = '', index }): FactMatch => {
      const start = card.slice(0, index).replace(BRACKETED_GAP, '$1').length;
      const cloze = cutTerm(
        createTerm(gap, vocabulary),
        { start, end: start + gap.length },
        { text, words },
      );
      return {
        ...cloze,
        specificity: 'unique',
        score: SCORE - getContextPenalty(words),
        quote: text,
        types: ['mcq', 'short'],
      };
    });
};

export function removeClozeMarks(text: string): string {
  return text.replace(CARD_MARKER, '').replace(BRACKETED_GAP, '$1');
}
