import { cutWords } from '@/features/generation/facts/cloze';
import type { FactPattern } from '@/features/generation/facts/fact';
import { isUnqualifiedClaim, reverseClaim } from '@/features/generation/facts/false-statement';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { listTermPhrases } from '@/features/generation/facts/term-phrases';
import { isComma, isOneOf, joinWords, type Word } from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';

const SCORE = 7;
const COMPARATIVE_OPENING = /^the (?:more|less|\w+er) (?:the|an?) /i;
const CHANGE_VERB = /^(?:(?:in|de)crease|rise|fall|drop|grow)s?$/;
const CONDITION_OPENERS = createWordSet('as when');

/** One quantity that follows another: "As depth increases, light decreases", "The deeper …, the colder …". */
export const matchLinkedChange: FactPattern = ({ words }, vocabulary) => {
  const commaIndex = words.findIndex(isComma);
  if (commaIndex < 0 || !statesChange(words.slice(0, commaIndex))) return [];

  const effect = words.slice(commaIndex + 1);
  const reversal = isUnqualifiedClaim(effect) ? reverseClaim(words, commaIndex + 1) : null;
  const [quantity] = listTermPhrases(words, commaIndex + 1, vocabulary);
  if (!reversal || !quantity) return [];

  return [
    {
      term: quantity.term,
      ...cutWords(words, quantity.range),
      specificity: 'unique',
      score: SCORE - getContextPenalty(words),
      types: ['tf'],
      claim: { reversal, isPredictable: false },
      pool: 'linked changes',
    },
  ];
};

function statesChange(words: readonly Word[]): boolean {
  if (isOneOf(words[0], CONDITION_OPENERS)) return CHANGE_VERB.test(words.at(-1)?.text ?? '');
  return COMPARATIVE_OPENING.test(joinWords(words));
}
