import {
  createClaimMatch,
  listGeneralClauses,
  readClaimSubject,
} from '@/features/generation/facts/claim';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import type { FalseStatement } from '@/features/generation/facts/false-statement';
import { opensWithOpinion } from '@/features/generation/facts/genus';
import type { Clause } from '@/features/generation/language/clause';
import { findVerbLemma } from '@/features/generation/language/lexicon';
import { isHedgedOrNegated } from '@/features/generation/language/negation';
import { isAcronym } from '@/features/generation/language/text';
import {
  isPassiveParticiple,
  isPastTense,
  isPastVerb,
  isThirdPersonSingular,
} from '@/features/generation/language/verb-forms';
import { formatSentence, hasTag, isOneOf, type Word } from '@/features/generation/language/word';
import { COPULAS, createWordSet } from '@/features/generation/language/word-lists';
import type { Term } from '@/features/generation/terms/term';

const SCORE = 4.8;
const NEGATED_AUXILIARIES = new Map(
  Object.entries({ is: 'is not', are: 'are not', can: 'cannot' }),
);
/** A "not" before one of these is hard to read, or jars with the clause that follows. */
const UNNEGATABLE_WORDS = createWordSet('which without');
/** "Cork does float" answers a doubt that the question does not show. */
const EMPHATIC_AUXILIARIES = createWordSet('do does');
const UNCERTAIN_AUXILIARIES = createWordSet('could may might should will would');

/** A general claim about a term, to be judged true or false: "A keel resists sideways drift". */
export const matchPlainClaim: FactPattern = (sentence, vocabulary) =>
  listGeneralClauses(sentence, vocabulary).flatMap((clause): FactMatch[] => {
    const term = readClaimSubject(clause, vocabulary);
    if (!term || !isWorthJudging(clause, term)) return [];

    const claim = { reversal: negateClaim(clause, term), isPredictable: true };
    return [createClaimMatch(clause, { term, words: clause.words, score: SCORE, claim })];
  });

/** False for a possibility, an opinion, and the past of anything but a treaty, a body or the like. */
function isWorthJudging({ words, verb, verbIndex }: Clause, term: Term): boolean {
  if (term.kind === 'person' || isOneOf(verb, UNCERTAIN_AUXILIARIES)) return false;
  if (isOneOf(verb, EMPHATIC_AUXILIARIES) && hasTag(words[verbIndex + 1], 'VERB')) return false;
  if (isOneOf(verb, COPULAS) && opensWithOpinion(words.slice(verbIndex + 1))) return false;

  return (
    !isPastVerb(verb) || isAcronym(term.text) || (term.kind === 'name' && term.category !== null)
  );
}

/** Returns null for a claim that is hedged, negated or one of several. */
function negateClaim(
  { words, subject, verb, verbIndex }: Clause,
  term: Term,
): FalseStatement | null {
  const predicate = words.slice(verbIndex + 1);
  const isSingleClaim = !predicate.some(
    (word) => hasTag(word, 'PUNCT', 'CCONJ', 'ADV', 'SCONJ') || isOneOf(word, UNNEGATABLE_WORDS),
  );
  const negatedVerb = negateVerb(verb, predicate[0], term);
  if (!negatedVerb || !isSingleClaim || subject.end < verbIndex || isHedgedOrNegated(predicate)) {
    return null;
  }

  const statement = [...words.slice(0, verbIndex), { ...verb, text: negatedVerb }, ...predicate];
  return { text: formatSentence(statement), change: 'The “not” was added.' };
}

function negateVerb(verb: Word, nextWord: Word | undefined, subject: Term): string | undefined {
  if (verb.tag === 'AUX' || isPassiveParticiple(nextWord)) {
    return NEGATED_AUXILIARIES.get(verb.text);
  }
  const lemma = findVerbLemma(verb.text);
  if (!lemma || isPastTense(verb)) return undefined;
  if (isThirdPersonSingular(verb)) return `does not ${lemma}`;
  // After a singular subject, "set" and "put" are past forms.
  return subject.isPlural ? `do not ${lemma}` : undefined;
}
