import type { Fact } from '@/features/generation/facts/fact';
import { isMaleName } from '@/features/generation/terms/name-lists';

const FEMININE_WORD = /\b(?:daughter|empress|female|goddess|her|queen|she|wife|woman)\b/i;

/** Tells whether the clue shows that its answer is a woman. */
export function describesWoman({ term, clue }: Fact): boolean {
  return term.kind === 'person' && FEMININE_WORD.test(clue) && !isMaleName(term.text);
}

/** Tells whether the fact is a question on a line of its own, with one answer and no statement. */
export function isCard({ specificity, question, frame, relatedSpan, entry }: Fact): boolean {
  return specificity === 'unique' && !!question && !!relatedSpan && !frame && !entry;
}
