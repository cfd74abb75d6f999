import { cutWords } from '@/features/generation/facts/cloze';
import { askForMeaning } from '@/features/generation/facts/description';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { findGenus, opensWithOpinion } from '@/features/generation/facts/genus';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { isUniqueDescription } from '@/features/generation/facts/uniqueness';
import { getSubjectWords, type Clause } from '@/features/generation/language/clause';
import { isNounPhrase, readNounPhrase } from '@/features/generation/language/noun-phrase';
import {
  findWordIndex,
  hasTag,
  isComma,
  isOneOf,
  joinWords,
  matchPhrase,
  type Word,
} from '@/features/generation/language/word';
import {
  COPULAS,
  createWordSet,
  FINITE_AUXILIARIES,
} from '@/features/generation/language/word-lists';
import { createTermFromWords } from '@/features/generation/terms/create-term';
import { isEstablishedTerm } from '@/features/generation/terms/vague-terms';

const SCORE = 8.5;
const DEFINING_VERBS = [
  'is defined as',
  'are defined as',
  'can be defined as',
  'refers to',
  'refer to',
  'is used to describe',
  'denotes',
  'means',
];
const CLAUSE_OPENERS = createWordSet('how what when where');
const BROAD_GENUS_NOUNS = createWordSet(
  'approach cause factor feature means method part source technique way',
);
/** "A gland" says what kind of thing it is; only "a gland that makes tears" says which. */
const MIN_INDEFINITE_LENGTH = 6;
const MIN_DEFINITE_LENGTH = 4;
const MIN_RECALLABLE_LENGTH = 9;

/** "An isotope is an atom that …", "Inertia refers to …". */
export const matchCopularDefinition: FactPattern = ({ clauses }, vocabulary) =>
  clauses.flatMap((clause): FactMatch[] => {
    const subject = getSubjectWords(clause);
    const definition = readDefinition(clause);
    if (!definition || !isNounPhrase(subject) || isUniqueDescription(definition.slice(0, 5))) {
      return [];
    }

    const genus = findGenus(definition);
    const term = createTermFromWords(subject, vocabulary, genus);
    const isIndefinite = /^an?$/.test(definition[0]?.text ?? '');
    const isBrief = isIndefinite && definition.length < MIN_RECALLABLE_LENGTH;
    // Many things are "a method of storing food".
    if (!isEstablishedTerm(term, vocabulary) || (isBrief && BROAD_GENUS_NOUNS.has(genus ?? '')))
      return [];

    // "The cargo was a load of tea" is about one cargo in a story.
    const isPresentTense = !/^(?:was|were)$/.test(clause.verb.text);
    if (
      !isPresentTense &&
      term.article === 'the' &&
      /^[a-z]+$/.test(term.text) &&
      vocabulary.capitalizedWords.size > 0
    )
      return [];

    const end = clause.words.findLastIndex((word) => word === definition.at(-1)) + 1;
    const words = clause.words.slice(0, end);

    const isMeaning = term.kind === 'concept' && clause.subject.start === 0 && isPresentTense;
    return [
      {
        term,
        ...cutWords(words, clause.subject),
        question: isMeaning ? askForMeaning(joinWords(definition)) : null,
        specificity: 'defining',
        score: SCORE - getContextPenalty(words),
        types: isBrief ? ['mcq', 'tf'] : undefined,
      },
    ];
  });

function readDefinition({ words, verb, verbIndex }: Clause): Word[] | null {
  const verbEnd = matchPhrase(words, verbIndex, DEFINING_VERBS);
  if (verbEnd === null && !isOneOf(verb, COPULAS)) return null;

  const start = verbEnd ?? verbIndex + 1;
  const end = findWordIndex(words, start, (_, index) => startsSecondPredicate(words, index));
  const definition = words.slice(start, end);
  if (verbEnd !== null) {
    return definition.length > 0 && definition[0]?.text !== 'that' ? definition : null;
  }
  return isDefining(definition) ? definition : null;
}

function isDefining(definition: readonly Word[]): boolean {
  const [firstWord] = definition;
  const minLength = firstWord?.text === 'the' ? MIN_DEFINITE_LENGTH : MIN_INDEFINITE_LENGTH;
  if (definition.length < minLength) return false;
  if (isOneOf(firstWord, CLAUSE_OPENERS)) return true;

  // The comma of "a long, narrow inlet" does not end the phrase.
  const commaIndex = definition.slice(0, 3).findIndex(isComma);
  const genus = readNounPhrase(
    definition,
    hasTag(definition[commaIndex - 1], 'ADJ') ? commaIndex + 1 : 0,
  );
  const qualifier = genus && definition[genus.end];
  // The tagger takes the adjective of "is proportional to …" for a noun.
  const isAdjective = /^\w+(?:al|ent) (?:to|on) /.test(joinWords(definition));
  if (!qualifier || isAdjective || opensWithOpinion(definition)) return false;
  const startsAction = qualifier.tag === 'CCONJ' && hasTag(definition[genus.end + 1], 'VERB');
  return !startsAction && qualifier.tag !== 'PUNCT' && !/^(?:because|if)$/.test(qualifier.text);
}

/** The "and is found …" of "X is a cell that … and is found …" is no part of the definition. */
function startsSecondPredicate(words: readonly Word[], index: number): boolean {
  const conjunctionIndex = words[index]?.text === ',' ? index + 1 : index;
  return (
    hasTag(words[conjunctionIndex], 'CCONJ') &&
    isOneOf(words[conjunctionIndex + 1], FINITE_AUXILIARIES)
  );
}
