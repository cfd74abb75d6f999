import { opensWithOpinion } from '@/features/generation/facts/genus';
import { isIndefiniteArticle } from '@/features/generation/language/articles';
import type { Clause } from '@/features/generation/language/clause';
import { isDeniedAt } from '@/features/generation/language/negation';
import {
  readCoordinatedNounPhrase,
  readNounPhrase,
} from '@/features/generation/language/noun-phrase';
import { hasRelativeClause } from '@/features/generation/language/phrase-form';
import { removeDashedAside } from '@/features/generation/language/remove-asides';
import {
  findWordIndex,
  hasTag,
  isComma,
  isOneOf,
  joinWords,
  matchPhrase,
  type Word,
  type WordRange,
} from '@/features/generation/language/word';
import {
  COPULAS,
  createWordSet,
  FINITE_AUXILIARIES,
} from '@/features/generation/language/word-lists';

const DEFINING_VERBS = [
  'is defined as',
  'are defined as',
  'can be defined as',
  'refers to',
  'refer to',
  'is used to describe',
  'is the term for',
  'is the term used to describe',
  'is a term used to describe',
  'is the term given to',
  'is a term referring to',
  'denotes',
  'means',
];
const CLAUSE_OPENERS = createWordSet('how what when where');
const GENUS_DETERMINERS = createWordSet('any our');
const PRONOUN_GENUS =
  /^(?:one|those|(?:any|some)(?:one|thing)) (?:that|which|who|(?:for|in) which|where)/;
/** "A gland" says what kind of thing it is; only "a gland that makes tears" says which. */
const MIN_INDEFINITE_LENGTH = 6;
const MIN_DEFINITE_LENGTH = 4;
const ADJECTIVE_PHRASE =
  /^\w+(?:al|ent|lar|llel) (?:to|on|based|up) |^(?:labell?ed|\w+ized and|\w+ed and\/or) /;
/** A comparison, a translation or a second statement says what the subject is like, not what it means. */
const NON_DEFINITIONS = [
  /^the same (?:\w+ ){1,3}as /,
  /^[A-Z][a-z]+ for ["“‘']/,
  /^(?:members|an extension) of /,
  /,? (?:but becomes?|(?:as|so|until) they are|as it will) /,
];
/** "Means that …" gives a consequence and no meaning. */
const CONSEQUENCE_OPENERS = createWordSet('it that they');
const ARGUMENT_LINKS = createWordSet('because if rather so');

/** Returns the words after the verb of `clause`, where they define its subject. */
export function readDefinition({ words, verb, verbIndex }: Clause): Word[] | null {
  // What "only refers to" something makes use of it.
  if (words[verbIndex - 1]?.text === 'only') return null;

  const verbEnd = matchPhrase(words, verbIndex, DEFINING_VERBS);
  if (verbEnd === null && !isOneOf(verb, COPULAS)) return null;
  if (isDeniedAt(words, verbIndex)) return null;

  const predicate = removeDashedAside(words.slice(verbEnd ?? verbIndex + 1));
  const end = findWordIndex(predicate, 0, (_, index) => startsSecondPredicate(predicate, index));
  const definition = removeExampleLink(predicate.slice(0, end));
  if (verbEnd === null) return isDefining(definition) ? definition : null;

  const isConsequence = isOneOf(definition[0], CONSEQUENCE_OPENERS);
  return definition.length > 1 && !isConsequence ? definition : null;
}

function isDefining(definition: readonly Word[]): boolean {
  const [firstWord] = definition;
  const minLength = firstWord?.text === 'the' ? MIN_DEFINITE_LENGTH : MIN_INDEFINITE_LENGTH;
  const text = joinWords(definition);
  if (PRONOUN_GENUS.test(text)) return definition.length > MIN_DEFINITE_LENGTH;
  if (definition.length < minLength) return false;
  if (NON_DEFINITIONS.some((pattern) => pattern.test(text))) return false;
  if (isOneOf(firstWord, CLAUSE_OPENERS)) return true;

  const genus =
    readGenusList(definition) ?? readCoordinatedNounPhrase(definition, findGenusStart(definition));
  const qualifier = genus && definition[genus.end];
  // The tagger takes the adjective of "is proportional to …" for a noun.
  const isAdjective = ADJECTIVE_PHRASE.test(text);
  if (!qualifier || isAdjective || opensWithOpinion(definition)) return false;

  const startsAction = qualifier.tag === 'CCONJ' && hasTag(definition[genus.end + 1], 'VERB');
  return !startsAction && qualifier.tag !== 'PUNCT' && !isOneOf(qualifier, ARGUMENT_LINKS);
}

/** The "and is found …" of "X is a cell that … and is found …" is no part of the definition. */
function startsSecondPredicate(words: readonly Word[], index: number): boolean {
  if (words[index]?.text === '—') return true;

  const conjunctionIndex = isComma(words[index]) ? index + 1 : index;
  const conjunction = words[conjunctionIndex];
  if (conjunction?.tag !== 'CCONJ' || !isOneOf(words[conjunctionIndex + 1], FINITE_AUXILIARIES)) {
    return false;
  }
  return conjunction.text === 'and' || !hasRelativeClause(words.slice(0, index));
}

/** Passes over "any", and over the first adjective of "long, narrow inlets". */
function findGenusStart([firstWord, secondWord]: readonly Word[]): number {
  if (isComma(secondWord)) return 2;
  return isOneOf(firstWord, GENUS_DETERMINERS) ? 1 : 0;
}

/** Reads "the lifting, cleaning, and painting" before "of a hull". */
function readGenusList(definition: readonly Word[]): WordRange | null {
  const conjunctionIndex = findWordIndex(
    definition,
    1,
    (word) => !isComma(word) && !hasTag(word, 'NOUN', 'ADJ', 'NUM'),
  );
  const isList =
    definition[0]?.text === 'the' && definition.slice(0, conjunctionIndex - 1).some(isComma);
  return isList && hasTag(definition[conjunctionIndex], 'CCONJ')
    ? readNounPhrase(definition, conjunctionIndex + 1)
    : null;
}

/** "An example of a knot that cannot slip" defines as "a knot that cannot slip" does. */
function removeExampleLink(words: Word[]): Word[] {
  const start = hasRelativeClause(words) ? matchPhrase(words, 0, ['an example of']) : null;
  return start !== null && isIndefiniteArticle(words[start]?.text) ? words.slice(start) : words;
}
