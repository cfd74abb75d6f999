import type { Fact } from '@/features/generation/facts/fact';
import { isMaleName } from '@/features/generation/terms/name-lists';

const FEMININE_WORD =
  /\b(?:daughter|empress|female|goddess|her|mother|queen|she|sister|wife|woman)\b/i;

/** Tells whether the clue shows that its answer is a woman. */
export function describesWoman({ term, clue }: Fact): boolean {
  return term.kind === 'person' && FEMININE_WORD.test(clue) && !isMaleName(term.text);
}
