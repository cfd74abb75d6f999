import { cutWords } from '@/features/generation/facts/cloze';
import { findGenus } from '@/features/generation/facts/description';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import {
  getContextPenalty,
  isNegated,
  isQualified,
} from '@/features/generation/facts/self-contained';
import { singlesOutOneThing } from '@/features/generation/facts/uniqueness';
import { getSubjectWords, type Clause } from '@/features/generation/language/clause';
import { askForSubject } from '@/features/generation/language/direct-question';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { isPassiveParticiple, isPastTense } from '@/features/generation/language/verb-forms';
import { hasTag, isOneOf, joinWords } from '@/features/generation/language/word';
import { COPULAS, createWordSet } from '@/features/generation/language/word-lists';
import { createTermFromWords } from '@/features/generation/terms/create-term';
import { OCCUPATIONS_BY_VERB, PERSONAL_VERBS } from '@/features/generation/terms/name-lists';
import type { Term } from '@/features/generation/terms/term';
import { isEstablishedTerm } from '@/features/generation/terms/vague-terms';

const UNIQUE_SCORE = 8;
const SCORE = 6;
const QUALIFIED_PENALTY = 1.5;
const NARRATIVE_PENALTY = 1.5;
const PREDICATE_START_LENGTH = 6;
const INDEFINITE_OBJECT = /^(?:that|an?|many|[a-z]+s)$/;
const PERSONAL_PARTICIPLES = createWordSet('assassinated born crowned elected');

/** A plain sentence, asked for its subject: "Bees pollinate flowers". */
export const matchSubjectStatement: FactPattern = ({ clauses }, vocabulary) =>
  clauses.flatMap((clause): FactMatch[] => {
    const { words, verbIndex } = clause;
    const subject = getSubjectWords(clause);
    if (!isNounPhrase(subject) && !isPairOfAuthors(clause)) return [];

    const term = createTermFromWords(subject, vocabulary, inferGenus(clause));
    if (!isEstablishedTerm(term, vocabulary) || isBareDenial(clause)) return [];

    const isCertain = !isQualified(words);
    const predicateStart = words.slice(verbIndex, verbIndex + PREDICATE_START_LENGTH);
    const isUnique = isCertain && (namesAuthor(clause, term) || singlesOutOneThing(predicateStart));
    const penalty =
      getContextPenalty(words) +
      (isCertain ? 0 : QUALIFIED_PENALTY) +
      (isNarrative(clause, term) ? NARRATIVE_PENALTY : 0);
    return [
      {
        term,
        ...cutWords(words, clause.subject),
        question: askDirectly(clause, term, isUnique),
        specificity: isUnique ? 'unique' : 'descriptive',
        score: (isUnique ? UNIQUE_SCORE : SCORE) - penalty,
        types: isCertain ? undefined : ['mcq'],
      },
    ];
  });

/** Many things besides penguins cannot fly, while "has no charge" is as telling as a claim. */
function isBareDenial({ words, verbIndex }: Clause): boolean {
  return isNegated(words.slice(verbIndex, verbIndex + 2)) && words[verbIndex + 1]?.text !== 'no';
}

/** One person wrote "Emma", but many wrote novels. */
function namesAuthor({ words, verb, verbIndex }: Clause, { kind }: Term): boolean {
  const object = words[verbIndex + 1];
  const isParticularWork =
    hasTag(object, 'DET', 'PROPN', 'NOUN', 'ADJ') && !INDEFINITE_OBJECT.test(object?.text ?? '');
  return kind === 'person' && OCCUPATIONS_BY_VERB.has(verb.text) && isParticularWork;
}

function isPairOfAuthors(clause: Clause): boolean {
  const isPersonalVerb =
    isOneOf(clause.verb, PERSONAL_VERBS) || OCCUPATIONS_BY_VERB.has(clause.verb.text);
  return isPersonalVerb && /^[A-Z]\w+ and [A-Z]\w+$/.test(joinWords(getSubjectWords(clause)));
}

function inferGenus({ words, verb, verbIndex }: Clause): string | undefined {
  if (!isOneOf(verb, COPULAS)) {
    return isOneOf(verb, PERSONAL_VERBS) ? 'person' : OCCUPATIONS_BY_VERB.get(verb.text);
  }
  const isAboutPerson = isOneOf(words[verbIndex + 1], PERSONAL_PARTICIPLES);
  return isAboutPerson ? 'person' : findGenus(words.slice(verbIndex + 1));
}

function askDirectly(clause: Clause, { kind, isPlural }: Term, isUnique: boolean): string | null {
  // "What is a reptile?" would ask for a definition, and not for the thing that is one.
  const hasComplement =
    isOneOf(clause.verb, COPULAS) && !isPassiveParticiple(clause.words[clause.verbIndex + 1]);
  if (!isUnique && (hasComplement || kind === 'place' || kind === 'name')) return null;
  // What acted in the past may be a people or an organisation, which "What" does not fit.
  if (kind !== 'person' && isPastTense(clause.verb)) return null;
  return askForSubject(clause, { interrogative: kind === 'person' ? 'Who' : 'What', isPlural });
}

/** "Miners needed a larger strike" tells a story; "Darwin proposed …" is a fact to learn. */
function isNarrative({ verb }: Clause, { kind }: Term): boolean {
  return kind === 'concept' && (isPastTense(verb) || /^(?:was|were|had|did)$/.test(verb.text));
}
