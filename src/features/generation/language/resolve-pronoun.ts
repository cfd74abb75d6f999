import { hasLeadingArticle } from '@/features/generation/language/articles';
import { getSubjectWords, type Clause } from '@/features/generation/language/clause';
import { isPersonWord } from '@/features/generation/language/name-description';
import { listNounPhrases, readNounPhrase } from '@/features/generation/language/noun-phrase';
import {
  isPersonalReferent,
  PERSONAL_PRONOUNS,
  readSubjectPronoun,
  type Pronoun,
  type Referent,
} from '@/features/generation/language/pronouns';
import { isCapitalized } from '@/features/generation/language/text';
import { isPastTense } from '@/features/generation/language/verb-forms';
import {
  hasTag,
  isNoun,
  isOneOf,
  isPluralNoun,
  joinWords,
  matchPhrase,
  type Word,
} from '@/features/generation/language/word';
import { COPULAS, createWordSet } from '@/features/generation/language/word-lists';
import { isListedPerson, isListedPlace } from '@/features/generation/terms/listed-names';
import type { TextRange } from '@/features/notes/note-structure';

/** A sentence, with the pronoun of its subject already replaced. */
export type Statement = {
  words: readonly Word[];
  emphases: readonly TextRange[];
  clauses: readonly Clause[];
  reference: Reference | null;
};

/** What the pronoun in a sentence's subject stands for. */
export type Reference = {
  pronoun: Pronoun;
  name: Word[];
  /** How many sentences earlier the name stands. */
  distance: number;
};

/** A person stays the subject of a biography across this many sentences about other things. */
export const MAX_SEARCHED_STATEMENT_COUNT = 3;

const NAMING_WORD = / (?:called|known|named|termed) /;
const NAME =
  /^(?!(?:The|An?|He|It|She|They)\b)[A-Z][^\s']*(?: (?:(?:d[aei]|of|the|v[ao]n) )?[A-Z]\S*)*$/;
/** A name that follows no article or preposition of place may be a second person's. */
const OTHER_PERSON = /\b(?!(?:the|an?|in|at|of|from) )[a-z]+,? [A-Z]/;
const RELATED_PERSON =
  / (?:brother|child|cousin|daughter|father|friend|husband|mother|pupil|rival|sister|son|student|teacher|wife) of [A-Z]/;
const INTRODUCED_PERSON = / (?:by|(?:brother|daughter|sister|son)(?: called| named|,)?) [A-Z]/;
const SINGULAR_ANTECEDENT_LINK = / than |^\w+ in(?:side)? |^\w+ the \w+ of (?:the )?[A-Z]/;
const PLURAL_ANTECEDENT_LINK = / (?:of|than) |^\w+ in /;
/** "Is the source of tar" brings up a second thing, unlike "is a kind of tar" and "is the study of tides". */
const RELATION_NOUNS = createWordSet(`
  allotrope alloy cause component compound cure ingredient isotope opposite ore oxide part product
  result sign site source symbol symptom treatment unit
`);
const RELATION_TO_THING = /(\w+) (?:for|in|of) (?:the |an? )?\w+(?: \w+)?$/;
/** After a longer sentence, a pronoun may as well refer to something in its predicate. */
const MAX_ACTION_CLAUSE_LENGTH = 12;
const OBJECT_PRONOUNS: Record<Referent, string> = { he: 'him', she: 'her', it: 'it', they: 'them' };
const NAME_LINKS = createWordSet('by is was');
/** The nouns that a pronoun cannot stand for. */
const OTHER_GENDER_NOUNS: Partial<Record<Referent, ReadonlySet<string>>> = {
  he: createWordSet('aunt daughter mother sister wife'),
  she: createWordSet('brother father husband son uncle'),
};

/** Finds what `pronoun` stands for in the statements before it. Returns null where that is in doubt. */
export function resolvePronoun(
  pronoun: Pronoun,
  statements: readonly Statement[],
): Reference | null {
  const {
    words = [],
    emphases = [],
    clauses: [clause, ...otherClauses] = [],
    reference,
  } = statements.at(-1) ?? {};
  const { referent } = pronoun;
  const extendReference = (earlier: Reference | null): Reference | null =>
    earlier && { ...earlier, pronoun, distance: earlier.distance + 1 };
  if (!reference && repeatsPronoun(referent, words)) {
    return extendReference(resolvePronoun(pronoun, statements.slice(0, -1)));
  }
  if (!clause || otherClauses.length > 0) return null;

  if (reference?.pronoun.referent === referent) {
    return hasOtherAntecedent(pronoun, reference.pronoun, clause)
      ? null
      : extendReference(reference);
  }
  if (isPersonalReferent(referent) && !mentionsPerson(clause)) {
    return extendReference(resolvePronoun(pronoun, statements.slice(0, -1)));
  }

  if (!reference && hasUnresolvedPronoun(referent, clause)) return null;

  // What another pronoun stood for is not what this one stands for.
  const isSubjectTaken = reference?.pronoun.isPossessive === false;
  // "Its" keeps to the subject, as does any pronoun after a highlighted subject.
  const keepsSubject = pronoun.isPossessive || emphases[0]?.start === 0;
  const name =
    !isSubjectTaken && canStandFor(referent, getSubjectWords(clause))
      ? readSubjectName(referent, clause, keepsSubject)
      : readObjectName(referent, clause);
  return name && { pronoun, name, distance: 1 };
}

/** True for "As a child she sailed dinghies", which names no one else whom "she" could mean next. */
function repeatsPronoun(referent: Referent, words: readonly Word[]): boolean {
  return (
    isPersonalReferent(referent) &&
    hasTag(words[0], 'ADP', 'SCONJ') &&
    words.some(({ text }) => text === referent) &&
    !words.slice(1).some(({ text }) => isCapitalized(text))
  );
}

/** A repeated pronoun keeps its meaning, unless the sentence between brought up another. */
function hasOtherAntecedent(
  { referent, isPossessive }: Pronoun,
  previousPronoun: Pronoun,
  clause: Clause,
): boolean {
  if (!previousPronoun.isPossessive) {
    return isPersonalReferent(referent)
      ? INTRODUCED_PERSON.test(getPredicateText(clause))
      : givesName(clause) && canStandFor(referent, clause.words.slice(-1));
  }
  if (isPossessive) return false;

  // After "Her mother was a pilot", "she" may be either of them.
  const subject = getSubjectWords(clause);
  const possession = subject.slice(subject.findIndex(({ text }) => text.includes("'")) + 1);
  if (!isPersonalReferent(referent)) return canStandFor(referent, possession);
  return possession.some(
    (word) => isPersonWord(word) && !OTHER_GENDER_NOUNS[referent]?.has(word.lowercase),
  );
}

/** After "Its mast is Sitka spruce" or "Rot weakens it", the same pronoun means what it meant there. */
function hasUnresolvedPronoun(referent: Referent, clause: Clause): boolean {
  return (
    readSubjectPronoun(clause)?.referent === referent ||
    clause.words.some(
      ({ text }, index) =>
        text === OBJECT_PRONOUNS[referent] &&
        !hasTag(clause.words[index + 1], 'ADJ', 'AUX', 'NOUN', 'VERB'),
    )
  );
}

function canStandFor(referent: Referent, phrase: readonly Word[]): boolean {
  const text = joinWords(phrase);
  if (isPersonalReferent(referent))
    return NAME.test(text) && (isListedPerson(text) || !isListedPlace(text));
  return (
    isPluralNoun(phrase.at(-1)?.text ?? '') === (referent === 'they') &&
    (hasLeadingArticle(text) || !isListedPerson(text))
  );
}

function readSubjectName(referent: Referent, clause: Clause, keepsSubject: boolean): Word[] | null {
  const { words, verb, verbIndex } = clause;
  const subject = getSubjectWords(clause);
  if (readNounPhrase(subject, 0)?.end !== subject.length || givesName(clause))
    return readIdentifyingName(clause);
  // After "Under this rule, a sale is final", "it" may be the rule.
  if (referent === 'it' && words.slice(0, clause.subject.start).some(({ tag }) => tag === 'NOUN'))
    return null;
  if (isPersonalReferent(referent))
    return [OTHER_PERSON, RELATED_PERSON].some((pattern) => pattern.test(getPredicateText(clause)))
      ? null
      : subject;

  if (isOneOf(verb, COPULAS) && words[verbIndex + 1]?.tag !== 'VERB') {
    // "The answer was to wait" is about whoever answered.
    return hasTag(words[verbIndex + 1], 'PART', 'SCONJ') ||
      hasAntecedentInComplement(referent, clause)
      ? null
      : subject;
  }
  // After "The pine yields tar", "it" may be the tar.
  const hasAntecedentInObject =
    (isPastTense(verb) && readNounPhrase(words, verbIndex + 1) !== null) ||
    (!keepsSubject &&
      words.slice(verbIndex + 1).some((word) => isNoun(word) && canStandFor(referent, [word])));
  return words.length <= MAX_ACTION_CLAUSE_LENGTH && !hasAntecedentInObject ? subject : null;
}

/** After "Oslo is the capital of Norway" or "Sloops are smaller than ketches", the pronoun may mean either. */
function hasAntecedentInComplement(referent: Referent, clause: Clause): boolean {
  const antecedentLink = referent === 'they' ? PLURAL_ANTECEDENT_LINK : SINGULAR_ANTECEDENT_LINK;
  const predicate = getPredicateText(clause);
  const [, relation = ''] = RELATION_TO_THING.exec(predicate) ?? [];
  return (
    (antecedentLink.test(predicate) || RELATION_NOUNS.has(relation)) &&
    canStandFor(referent, clause.words.slice(-1))
  );
}

/** In "The front of a boat is called the bow", the subject and the name are one thing. */
function readIdentifyingName({ words, verb, verbIndex }: Clause): Word[] | null {
  const nameStart = matchPhrase(words, verbIndex + 1, ['called', 'known as']);
  const name = words.slice(nameStart ?? verbIndex + 1);
  const isName = nameStart !== null || isCapitalized(name.at(-1)?.text ?? '');
  return isOneOf(verb, COPULAS) && isName && readNounPhrase(name, 0)?.end === name.length
    ? name
    : null;
}

/** Where the subject does not fit the pronoun, the only name after the verb may. */
function readObjectName(referent: Referent, { words, verbIndex }: Clause): Word[] | null {
  const [range, ...otherRanges] = listNounPhrases(words, verbIndex + 1);
  if (!range || otherRanges.length > 0 || words.length > MAX_ACTION_CLAUSE_LENGTH) return null;

  const phrase = words.slice(range.start, range.end);
  const isName = isPersonalReferent(referent)
    ? isOneOf(words[range.start - 1], NAME_LINKS)
    : phrase[0]?.text === 'the' && phrase.slice(1).every(({ text }) => isCapitalized(text));
  return isName && canStandFor(referent, phrase) ? phrase : null;
}

function mentionsPerson(clause: Clause): boolean {
  return (
    NAME.test(joinWords(getSubjectWords(clause))) ||
    OTHER_PERSON.test(getPredicateText(clause)) ||
    clause.words.some(
      (word) => isOneOf(word, PERSONAL_PRONOUNS) || (word.tag === 'NOUN' && isPersonWord(word)),
    )
  );
}

function givesName(clause: Clause): boolean {
  return NAMING_WORD.test(getPredicateText(clause));
}

function getPredicateText({ words, verbIndex }: Clause): string {
  return joinWords(words.slice(verbIndex));
}
