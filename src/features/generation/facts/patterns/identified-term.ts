import { lowerFirst } from 'es-toolkit';

import { cutWords } from '@/features/generation/facts/cloze';
import { askForDefinition } from '@/features/generation/facts/converse';
import type { FactPattern } from '@/features/generation/facts/fact';
import { findGenus, opensWithOpinion } from '@/features/generation/facts/genus';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { isUniqueDescription } from '@/features/generation/facts/uniqueness';
import { isHedgedOrNegated } from '@/features/generation/language/negation';
import { readNounPhrase } from '@/features/generation/language/noun-phrase';
import { hasTag, isOneOf, joinWords, type Word } from '@/features/generation/language/word';
import { COPULAS } from '@/features/generation/language/word-lists';
import { createTermFromWords } from '@/features/generation/terms/create-term';
import { isTechnicalTerm } from '@/features/generation/terms/technical-terms';
import { isProperName } from '@/features/generation/terms/term';
import { isVagueTerm } from '@/features/generation/terms/vague-terms';

const SCORE = 8;
const MIN_DESCRIPTION_LENGTH = 4;
/** "The only sailing ship" leaves unsaid what sets it apart. */
const INCOMPLETE_DESCRIPTION = /^the only \w+(?: \w+)?$/i;
const SYNONYM_OPENING = /^another (?:name|term|word) for /i;

/** A description that the sentence's last words identify: "The capital of Peru is Lima". */
export const matchIdentifiedTerm: FactPattern = ({ words, clauses }, vocabulary) => {
  const copulaIndex = words.findLastIndex((word) => isOneOf(word, COPULAS));
  const name = copulaIndex > 0 ? readNounPhrase(words, copulaIndex + 1) : null;
  const hasOtherVerb = clauses.some((clause) => clause.verbIndex !== copulaIndex);
  if (name?.end !== words.length || hasOtherVerb || isHedgedOrNegated(words)) return [];

  const description = words.slice(0, copulaIndex);
  const isUnique = isUniqueDescription(description);
  const term = createTermFromWords(words.slice(name.start), vocabulary, findGenus(description));
  const isPlain =
    !INCOMPLETE_DESCRIPTION.test(joinWords(description)) &&
    !description.some((word) => word.tag === 'PUNCT') &&
    !hasTag(description.at(-1), 'PRON', 'CCONJ');
  const isSynonym = SYNONYM_OPENING.test(joinWords(description));
  const isDefining =
    isSynonym || (isSpecific(description) && (isProperName(term) || isTechnicalTerm(term)));
  const isOpinion = !isSynonym && opensWithOpinion(description);
  if (!(isUnique || isDefining) || !isPlain || isVagueTerm(term) || isOpinion) {
    return [];
  }

  const interrogative = term.kind === 'person' ? 'Who' : 'What';
  const subject = lowerFirst(joinWords(description));
  return [
    {
      term,
      ...cutWords(words, name),
      question:
        isSynonym || subject.startsWith('the ')
          ? `${interrogative} ${words[copulaIndex]?.text} ${subject}?`
          : null,
      converse: isUnique || isSynonym ? undefined : askForDefinition(term, subject),
      specificity: isUnique ? 'unique' : 'defining',
      score: SCORE - getContextPenalty(words),
    },
  ];
};

/** True for "the gland behind the stomach" and "birds that hunt at night". */
function isSpecific(description: readonly Word[]): boolean {
  const genus = readNounPhrase(description, 0);
  if (!genus || genus.end === description.length || description.length < MIN_DESCRIPTION_LENGTH)
    return false;
  return description[0]?.lowercase === 'the' || description[genus.end]?.text === 'that';
}
