import { cutWords } from '@/features/generation/facts/cloze';
import { findGenus } from '@/features/generation/facts/description';
import type { FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty, isQualified } from '@/features/generation/facts/self-contained';
import { singlesOutOneThing } from '@/features/generation/facts/uniqueness';
import { readNounPhrase } from '@/features/generation/language/noun-phrase';
import { hasTag, isOneOf, joinWords } from '@/features/generation/language/word';
import { COPULAS } from '@/features/generation/language/word-lists';
import { createTermFromWords } from '@/features/generation/terms/create-term';
import { isVagueTerm } from '@/features/generation/terms/vague-terms';

const SCORE = 8;
const MIN_DESCRIPTION_LENGTH = 4;

/** A description that the sentence's last words identify: "The capital of Peru is Lima". */
export const matchIdentifiedTerm: FactPattern = ({ words, clauses }, vocabulary) => {
  if (words[0]?.lowercase !== 'the') return [];

  const copulaIndex = words.findLastIndex((word) => isOneOf(word, COPULAS));
  const name = copulaIndex > 0 ? readNounPhrase(words, copulaIndex + 1) : null;
  const hasOtherVerb = clauses.some((clause) => clause.verbIndex !== copulaIndex);
  if (name?.end !== words.length || hasOtherVerb || isQualified(words)) return [];

  const description = words.slice(0, copulaIndex);
  const isUnique = singlesOutOneThing(description);
  const isSpecific =
    description.length >= MIN_DESCRIPTION_LENGTH && readNounPhrase(words, 0)?.end !== copulaIndex;
  const term = createTermFromWords(words.slice(name.start), vocabulary, findGenus(description));
  const isPlain =
    !description.some((word) => word.tag === 'PUNCT') &&
    !hasTag(description.at(-1), 'PRON', 'CCONJ');
  if (!(isUnique || isSpecific) || !isPlain || isVagueTerm(term)) return [];

  return [
    {
      term,
      ...cutWords(words, name),
      question: `${term.kind === 'person' ? 'Who' : 'What'} ${words[copulaIndex]?.text} the ${joinWords(description.slice(1))}?`,
      specificity: isUnique ? 'unique' : 'defining',
      score: SCORE - getContextPenalty(words),
    },
  ];
};
