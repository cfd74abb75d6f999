import { findGenus, findOpeningNoun } from '@/features/generation/facts/genus';
import { getSubjectWords, type Clause } from '@/features/generation/language/clause';
import {
  findNounLemma,
  hasPersonSense,
  isCommonWord,
  isKnownWord,
  isMostly,
} from '@/features/generation/language/lexicon';
import { isPersonWord } from '@/features/generation/language/name-description';
import { isCapitalized, isTitleCase } from '@/features/generation/language/text';
import {
  isPastTense,
  isPastVerb,
  isThirdPersonSingular,
} from '@/features/generation/language/verb-forms';
import {
  findWordIndex,
  hasTag,
  isOneOf,
  isPluralNoun,
  joinWords,
  type Word,
} from '@/features/generation/language/word';
import {
  COPULAS,
  createWordSet,
  INVARIANT_PLURALS,
} from '@/features/generation/language/word-lists';
import {
  isPersonNoun,
  OCCUPATIONS_BY_VERB,
  PERSONAL_VERBS,
} from '@/features/generation/terms/name-lists';
import type { Term } from '@/features/generation/terms/term';
import { getHeadNoun, isOnlyPerson } from '@/features/generation/terms/term-classes';

const INDEFINITE_OBJECT = /^(?:that|an?|many|[a-z]+s)$/;
const PERSONAL_PARTICIPLES = createWordSet('assassinated born crowned elected');
const PAIR_OF_NAMES = /^[A-Z]\w+ and [A-Z]\w+$/;
const SINGLE_NAME = /^[A-Z][a-z]+$/;
const MAX_CLIPPED_WORD_LENGTH = 4;
const CITATION = /^[A-Z][a-z]+ (?:state|claim|suggest|note)e?[sd] that /;

/** Returns what the predicate shows the subject to be: "person" for one who "argued". */
export function inferSubjectGenus(clause: Clause): string | undefined {
  const { words, subject, verb, verbIndex } = clause;
  // A law that states something has an article or a longer name.
  const isCitedAuthor = CITATION.test(joinWords(words.slice(subject.start)));
  if (isCitedAuthor && !findNounLemma(words[subject.start]?.text ?? '')) return 'person';
  if (isNamedWithPronoun(clause)) return 'person';
  if (becomesTitleHolder(clause)) return 'person';
  // "Old customs died" names nobody.
  const head = words[subject.end - 1];
  if (
    head?.tag === 'NOUN' &&
    isPluralNoun(head.text) &&
    !isOneOf(verb, COPULAS) &&
    subject.end - subject.start > 1
  )
    return undefined;
  if (!isOneOf(verb, COPULAS)) {
    // A "hull composed of planks" is no composer, also where text recognition lost the space.
    if (words[verbIndex + 1]?.text.startsWith('of')) return undefined;
    return isOneOf(verb, PERSONAL_VERBS) ? 'person' : OCCUPATIONS_BY_VERB.get(verb.text);
  }
  const isAboutPerson = verb.text !== 'are' && isOneOf(words[verbIndex + 1], PERSONAL_PARTICIPLES);
  return isAboutPerson ? 'person' : findGenus(words.slice(verbIndex + 1));
}

/** True for "Turner is known for his seascapes". */
function isNamedWithPronoun(clause: Clause): boolean {
  const [name, ...otherWords] = getSubjectWords(clause);
  const { words, verb, verbIndex } = clause;
  return (
    otherWords.length === 0 &&
    !OCCUPATIONS_BY_VERB.has(verb.text) &&
    isMostly(name?.text ?? '', 'personName') &&
    words.slice(verbIndex + 2).some(({ text }) => text === 'his' || text === 'her')
  );
}

/** True for "Olaf becomes king". */
function becomesTitleHolder(clause: Clause): boolean {
  const { words, verb, verbIndex } = clause;
  return (
    SINGLE_NAME.test(joinWords(getSubjectWords(clause))) &&
    ['became', 'becomes'].includes(verb.text) &&
    isPersonWord(words[verbIndex + 1])
  );
}

/** One person wrote "Emma", but many wrote novels. */
export function namesAuthor({ words, verb, verbIndex }: Clause, { kind }: Term): boolean {
  const object = words[verbIndex + 1];
  const isParticularWork =
    hasTag(object, 'DET', 'PROPN', 'NOUN', 'ADJ') && !INDEFINITE_OBJECT.test(object?.text ?? '');
  return kind === 'person' && OCCUPATIONS_BY_VERB.has(verb.text) && isParticularWork;
}

export function isPairOfAuthors(clause: Clause): boolean {
  const isPersonalVerb =
    isOneOf(clause.verb, PERSONAL_VERBS) || OCCUPATIONS_BY_VERB.has(clause.verb.text);
  return isPersonalVerb && PAIR_OF_NAMES.test(joinWords(getSubjectWords(clause)));
}

/** "Navigator who charted the coast" is one person, while "one who charts coasts" is a kind. */
export function describesIndividual(words: readonly Word[], term: Term): boolean {
  const genus = findOpeningNoun(words);
  if (isPluralNoun(genus) || !isCapitalized(term.text) || !hasPersonSense(genus)) return false;

  const verb = words[findWordIndex(words, 0, ({ text }) => text === 'who') + 1];
  const hasUnknownSurname =
    term.text.includes(' ') && isTitleCase(term.text) && !isKnownWord(getHeadNoun(term.text));
  return (verb !== undefined && isPastVerb(verb)) || hasUnknownSurname;
}

/** Only its verb shows "fish" to be a plural, and "Christmas" a singular. */
export function applyVerbNumber(subject: Term, verb: Word): Term {
  if (isThirdPersonSingular(verb) || verb.text === 'was') return { ...subject, isPlural: false };

  const isPlural =
    INVARIANT_PLURALS.has(getHeadNoun(subject.text).toLowerCase()) && !isPastVerb(verb);
  return isPlural ? { ...subject, isPlural } : subject;
}

/** True for "Nansen", "sailors" and "the mate". */
export function isPersonalSubject({ kind, text, classes, article, isPlural }: Term): boolean {
  return (
    kind === 'person' ||
    text.endsWith('people') ||
    (isOnlyPerson(classes) && (isPlural || article !== ''))
  );
}

/** Returns null where the subject may be a person or a thing, so that it is asked as a gap. */
export function chooseInterrogative(subject: Term, verb: Word): 'Who' | 'What' | null {
  const { kind, text, article, classes, category } = subject;
  if (kind === 'person') return 'Who';
  // What acted in the past may be a people or an organisation.
  if (isPastTense(verb)) return null;
  // The lexicon knows "temps" and "subs" only as people.
  if (isPersonalSubject(subject)) {
    const noun = findNounLemma(getHeadNoun(text)) ?? text;
    return noun.length > MAX_CLIPPED_WORD_LENGTH || isCommonWord(noun) || isPersonNoun(noun)
      ? 'Who'
      : null;
  }
  const mayBeName = !article && !category && classes.length === 0 && SINGLE_NAME.test(text);
  return mayBeName ? null : 'What';
}
