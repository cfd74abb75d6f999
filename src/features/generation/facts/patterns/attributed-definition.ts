import { describeTerm } from '@/features/generation/facts/description';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { removeQuotes } from '@/features/generation/language/given-name';
import { isDeniedAt } from '@/features/generation/language/negation';
import { readExtendedNounPhrase } from '@/features/generation/language/noun-phrase';
import { isOneOf, joinWords } from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';
import { createTermFromWords } from '@/features/generation/terms/create-term';
import { isVagueTerm } from '@/features/generation/terms/vague-terms';

const SCORE = 8;
const MIN_DEFINITION_LENGTH = 4;
const DEFINING_VERBS = createWordSet('define defined defines');

/** "Sailors define leeway as the sideways drift of a boat". */
export const matchAttributedDefinition: FactPattern = ({ clauses }, vocabulary) =>
  clauses.flatMap(({ words, verb, verbIndex }): FactMatch[] => {
    const name = isOneOf(verb, DEFINING_VERBS)
      ? readExtendedNounPhrase(words, verbIndex + 1)
      : null;
    if (!name || words[name.end]?.text !== 'as' || isDeniedAt(words, verbIndex)) return [];

    const term = createTermFromWords(words.slice(name.start, name.end), vocabulary);
    const definition = removeQuotes(words, name.end + 1).slice(name.end + 1);
    if (definition.length < MIN_DEFINITION_LENGTH || isVagueTerm(term)) return [];

    const score = SCORE - getContextPenalty(definition);
    return [describeTerm({ term, text: joinWords(definition), score }, vocabulary)];
  });
