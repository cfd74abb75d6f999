import { describeTerm } from '@/features/generation/facts/description';
import type { FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { findMainVerbIndex } from '@/features/generation/language/main-verb';
import { readNounPhrase } from '@/features/generation/language/noun-phrase';
import { isComma, joinWords, matchPhrase, type Word } from '@/features/generation/language/word';
import { createTermFromWords } from '@/features/generation/terms/create-term';
import { isVagueTerm } from '@/features/generation/terms/vague-terms';

const SCORE = 8;
const MIN_DESCRIPTION_LENGTH = 6;
const NAMING_ASIDES = [', called', ', termed', ', known as', ', referred to as'];

/** A subject that an aside names: "A heavy fin under the hull, called the keel, stops drift". */
export const matchNamedSubject: FactPattern = ({ words }, vocabulary) => {
  const commaIndex = words.findIndex(isComma);
  const nameStart = matchPhrase(words, commaIndex, NAMING_ASIDES);
  const name = nameStart === null ? null : readNounPhrase(words, nameStart);
  const description = words.slice(0, commaIndex);
  if (!name || !isComma(words[name.end]) || !isFullDescription(description)) return [];

  const term = createTermFromWords(words.slice(name.start, name.end), vocabulary);
  if (isVagueTerm(term)) return [];

  const score = SCORE - getContextPenalty(description);
  return [describeTerm({ term, text: joinWords(description), score }, vocabulary)];
};

function isFullDescription(words: readonly Word[]): boolean {
  const genus = readNounPhrase(words, 0);
  const isQualified = genus !== null && genus.end < words.length;
  return isQualified && words.length >= MIN_DESCRIPTION_LENGTH && findMainVerbIndex(words) === null;
}
