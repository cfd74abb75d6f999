import { cutWords } from '@/features/generation/facts/cloze';
import { askForPredicate } from '@/features/generation/facts/converse';
import { isExclusiveSubject } from '@/features/generation/facts/exclusive-gap';
import type { FactMatch, FactPattern, Specificity } from '@/features/generation/facts/fact';
import { takeMainClaim } from '@/features/generation/facts/false-statement';
import {
  DISQUALIFYING_PENALTY,
  getContextPenalty,
} from '@/features/generation/facts/self-contained';
import {
  applyVerbNumber,
  chooseInterrogative,
  inferSubjectGenus,
  isPairOfAuthors,
  namesAuthor,
} from '@/features/generation/facts/subject-kind';
import { isUniqueDescription } from '@/features/generation/facts/uniqueness';
import { getSubjectWords, type Clause } from '@/features/generation/language/clause';
import { askForSubject } from '@/features/generation/language/direct-question';
import { isHedgedOrNegated, isNegated } from '@/features/generation/language/negation';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import {
  canBeVerb,
  isPassiveParticiple,
  isPastTense,
  isPastVerb,
} from '@/features/generation/language/verb-forms';
import {
  hasTag,
  isComma,
  isNoun,
  isOneOf,
  isPluralNoun,
  joinWords,
  type Word,
} from '@/features/generation/language/word';
import { COPULAS, createWordSet } from '@/features/generation/language/word-lists';
import { createTermFromWords } from '@/features/generation/terms/create-term';
import type { Term } from '@/features/generation/terms/term';
import { getHeadNoun } from '@/features/generation/terms/term-classes';
import { isEstablishedTerm, isGenericNoun } from '@/features/generation/terms/vague-terms';

const SCORES: Record<Specificity, number> = { unique: 8, defining: 7.5, descriptive: 6 };
const HEDGE_PENALTY = 1.8;
const NARRATIVE_PENALTY = 1.5;
const SHORTHAND_PENALTY = 3;
const PREDICATE_START_LENGTH = 6;
const STATE_VERBS = createWordSet('is are was were has have had became');
const OCCURRENCE_VERBS = createWordSet('happens occurs');
const DEFINING_PREDICATE =
  /^(?:(?:occurs?|happens?|arises?|exists?|forms?|(?:is|are) formed) when|(?:states|holds|says|means) that|describes how) /;
/** Two clauses that could not be told apart: "… and the other end is tied". */
const SECOND_SUBJECT =
  / and (?:the|an?|both) (?:(?!that|which|who)\w+ )+(?:is|are|was|were|must) | and (?:so|neither) (?:is|are|do|does) /;
const PAST_STATE = /^(?:was|were|had) (?!an? |the )[a-z ]+$/;
const PASSIVE_LINKS = createWordSet('as between into to');
const TRANSITIVE_EVENT_VERBS = createWordSet(
  'appointed arrested assassinated born crowned defeated elected executed exiled founded killed',
);
const ACTIVE_LINKED_VERBS = createWordSet('led served');

/** A plain sentence, asked for its subject: "Bees pollinate flowers". */
export const matchSubjectStatement: FactPattern = ({ clauses }, vocabulary) =>
  clauses.flatMap((clause): FactMatch[] => {
    const { words } = clause;
    const subject = getSubjectWords(clause);
    if (!isNounPhrase(subject) && !isPairOfAuthors(clause)) return [];

    const term = applyVerbNumber(
      createTermFromWords(subject, vocabulary, inferSubjectGenus(clause)),
      clause.verb,
    );
    if (!isEstablishedTerm(term, vocabulary)) return [];
    if (isBareDenial(clause) || isPastState(clause) || SECOND_SUBJECT.test(joinWords(words)))
      return [];

    if (hasVerblessComplement(clause) || hasSecondIntransitiveClause(clause)) return [];
    const specificity = getSpecificity(clause, term);
    const isHedged =
      specificity === 'descriptive' &&
      isHedgedOrNegated(words.filter((word) => word.text !== 'no'));
    const isClassification = specificity === 'descriptive' && hasComplement(clause);
    const penalty =
      getContextPenalty(words) +
      (isHedged ? HEDGE_PENALTY : 0) +
      (isNarrative(clause, term) ? NARRATIVE_PENALTY : 0) +
      (term.kind === 'concept' && words[clause.verbIndex + 1]?.text === 'called'
        ? DISQUALIFYING_PENALTY
        : 0) +
      (lacksAuxiliary(clause) ? SHORTHAND_PENALTY : 0);
    return [
      {
        term,
        ...cutWords(words, clause.subject),
        question: buildDirectQuestion(clause, term, specificity),
        converse: askForPredicate(clause, term),
        specificity,
        isAboutTerm: true,
        isExclusive: isExclusiveSubject(clause, term, vocabulary),
        score: SCORES[specificity] - penalty,
        types: isHedged || isClassification ? ['mcq'] : listTypes(words, specificity),
      },
    ];
  });

/** A negated statement can stay true of another term, and seldom singles out its own. */
function listTypes(words: readonly Word[], specificity: Specificity): FactMatch['types'] {
  if (!isNegated(words)) return undefined;
  const identifiesTerm = specificity === 'defining' || words.some(({ text }) => text === 'no');
  return identifiesTerm ? ['mcq', 'short'] : ['mcq'];
}

function getSpecificity(clause: Clause, term: Term): Specificity {
  const { words, verb, verbIndex } = clause;
  const predicateStart = words.slice(verbIndex, verbIndex + PREDICATE_START_LENGTH);
  // What holds for "tidal features" holds for each of them, whatever its own name.
  const namesFamily = term.isPlural && isGenericNoun(getHeadNoun(term.text));
  const canBeDefined = term.kind !== 'person' && !namesFamily;
  if (canBeDefined && DEFINING_PREDICATE.test(joinWords(predicateStart))) return 'defining';

  const isRanked = isOneOf(verb, STATE_VERBS) && isUniqueDescription(predicateStart);
  return (isRanked || namesAuthor(clause, term)) && !isHedgedOrNegated(words)
    ? 'unique'
    : 'descriptive';
}

/** "Rome was restless" and "the king had no choice" set a scene and name nothing to learn. */
function isPastState({ words, verbIndex }: Clause): boolean {
  const predicate = words.slice(verbIndex);
  return (
    PAST_STATE.test(joinWords(predicate)) &&
    !isNoun(predicate[1]) &&
    !predicate.slice(1).some((word) => word.tag === 'VERB')
  );
}

/** Many things besides penguins cannot fly, while "has no charge" is as telling as a claim. */
function isBareDenial({ words, verbIndex }: Clause): boolean {
  return isNegated(words.slice(verbIndex, verbIndex + 2)) && words[verbIndex + 1]?.text !== 'no';
}

function hasComplement({ words, verb, verbIndex }: Clause): boolean {
  const [firstWord, secondWord] = words.slice(verbIndex + 1);
  // In "are salted fish", the participle is an adjective.
  return (
    isOneOf(verb, COPULAS) &&
    (!isPassiveParticiple(firstWord) ||
      (hasTag(secondWord, 'NOUN', 'VERB') && isPluralNoun(secondWord?.text ?? '')))
  );
}

function buildDirectQuestion(clause: Clause, term: Term, specificity: Specificity): string | null {
  const { kind, isPlural } = term;
  // "What is a reptile?" would ask for a definition, and not for the thing that is one.
  if (specificity !== 'unique' && (hasComplement(clause) || kind === 'place' || kind === 'name'))
    return null;
  if (clause.verb.text === 'means') return null;
  // Many things happen "when the wind drops", but one term names it.
  if (specificity === 'defining' && isOneOf(clause.verb, OCCURRENCE_VERBS))
    return `Which term names what ${joinWords(clause.words.slice(clause.verbIndex))}?`;
  const interrogative = chooseInterrogative(term, clause.verb);
  if (!interrogative) return null;
  // The reason in "… is the tallest mast because …" is no part of the question.
  const mainClaim = takeMainClaim(clause.words, clause.verbIndex);
  const words =
    specificity === 'unique' && !mainClaim.slice(clause.verbIndex).some(isComma)
      ? mainClaim
      : clause.words;
  return askForSubject({ ...clause, words: [...words] }, { interrogative, isPlural });
}

/** "Miners needed a larger strike" tells a story; "Darwin proposed …" is a fact to learn. */
function isNarrative({ verb }: Clause, { kind }: Term): boolean {
  return kind === 'concept' && isPastVerb(verb);
}

/** True for a passive in shorthand: "Treaty signed between …". */
function lacksAuxiliary({ words, verb, verbIndex }: Clause): boolean {
  const nextWord = words[verbIndex + 1];
  if (isOneOf(verb, TRANSITIVE_EVENT_VERBS)) return hasTag(nextWord, 'ADP');
  return (
    isPastTense(verb) && isOneOf(nextWord, PASSIVE_LINKS) && !isOneOf(verb, ACTIVE_LINKED_VERBS)
  );
}

/** True for "Reefing means that a smaller sail", which is ungrammatical. */
function hasVerblessComplement({ words, verbIndex }: Clause): boolean {
  return words[verbIndex + 1]?.text === 'that' && !words.slice(verbIndex + 2).some(canBeVerb);
}

/** True for "Cork floats and wet oak sinks". */
function hasSecondIntransitiveClause({ words, verbIndex }: Clause): boolean {
  return (
    hasTag(words[verbIndex + 1], 'CCONJ') &&
    hasTag(words[verbIndex + 2], 'DET', 'ADJ', 'NOUN') &&
    canBeVerb(words.at(-1))
  );
}
