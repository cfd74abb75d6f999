import { getSubjectWords, type Clause } from '@/features/generation/language/clause';
import { findVerbLemma } from '@/features/generation/language/lexicon';
import { getVerbLemma } from '@/features/generation/language/tag-words';
import { capitalizeText, trimFinalPunctuation } from '@/features/generation/language/text';
import {
  canBeVerb,
  getBaseForm,
  isPassiveParticiple,
  isPastTense,
  isThirdPersonSingular,
} from '@/features/generation/language/verb-forms';
import {
  hasTag,
  isComma,
  isOneOf,
  joinWords,
  type Word,
} from '@/features/generation/language/word';
import { ARTICLES, COPULAS, createWordSet } from '@/features/generation/language/word-lists';

const MAX_OPENING_LENGTH = 4;
const SINGULAR_VERBS = new Map(
  Object.entries({ are: 'is', were: 'was', have: 'has', do: 'does', "don't": 'doesn’t' }),
);
const PLURAL_VERBS = new Map([...SINGULAR_VERBS].map(([plural, singular]) => [singular, plural]));
const SINGULAR_REFERENCES = createWordSet('he her his it its itself she');
const PLURAL_REFERENCES = createWordSet('they their them themselves each together');

/** "Lungs absorb oxygen" gives "What absorbs oxygen?", which hides the answer's number. */
export function askForSubject(
  { words, subject, verb, verbIndex }: Clause,
  { interrogative, isPlural }: { interrogative: string; isPlural: boolean },
): string | null {
  const predicate = words.slice(verbIndex + 1);
  if (subject.start > MAX_OPENING_LENGTH || (isPlural && dependsOnPluralSubject(verb, predicate))) {
    return null;
  }

  const opening = joinWords(words.slice(0, subject.start));
  const parts = [
    opening,
    opening === '' ? interrogative : interrogative.toLowerCase(),
    joinWords(words.slice(subject.end, verbIndex)),
    isPlural ? getSingularVerb(verb) : verb.text,
  ];
  const question = joinWords([{ ...verb, text: parts.filter(Boolean).join(' ') }, ...predicate]);
  return `${capitalizeText(trimFinalPunctuation(question))}?`;
}

/** "The war ended in 1945", cut at "in", gives "did the war end". Only the past tense is handled. */
export function invertClause(clause: Clause, end: number): string | null {
  const { words, subject, verb, verbIndex } = clause;
  const predicate = words.slice(verbIndex + 1, end);
  // With a second verb, what follows `end` may belong to either.
  const hasSecondVerb = predicate.some((word, index) => index > 1 && isPastTense(word));
  if (subject.end !== verbIndex || hasSecondVerb || hasCoordinatedVerb(predicate)) return null;

  const subjectText = joinWords(
    getSubjectWords(clause).map((word, index) =>
      index === 0 && isOneOf(word, ARTICLES) ? { ...word, text: word.lowercase } : word,
    ),
  );
  const rest = joinWords(predicate);
  if (isOneOf(verb, COPULAS)) return `${verb.text} ${subjectText} ${rest}`.trim();
  if (!isPastTense(verb)) return null;

  // The tagger gives no lemma for a verb that it takes for an adjective.
  const lemma = getVerbLemma(verb.text);
  return /[^e]ed$/.test(lemma) ? null : `did ${subjectText} ${lemma} ${rest}`.trim();
}

/** "Gills absorb oxygen" gives "absorbs oxygen". Returns null where more than the verb shows the number. */
export function switchNumber(
  { words, subject, verb, verbIndex }: Clause,
  isPlural: boolean,
): string | null {
  const predicate = words.slice(verbIndex + 1);
  const isComparison = isOneOf(verb, COPULAS) && predicate.some(({ text }) => text === 'than');
  if (!isComparison && dependsOnPluralSubject(verb, predicate)) return null;
  if (predicate.some((word) => isOneOf(word, SINGULAR_REFERENCES))) return null;

  const text = isPlural ? getSingularVerb(verb) : getPluralVerb(verb);
  return joinWords([...words.slice(subject.end, verbIndex), { ...verb, text }, ...predicate]);
}

/** "Absorb oxygen" gives "absorbs oxygen". Returns null where more than the verb shows the number. */
export function singularizePredicate([verb, ...rest]: readonly Word[]): string | null {
  if (!verb || dependsOnPluralSubject(verb, rest)) return null;
  return joinWords([
    { ...verb, text: getSingularVerb({ ...verb, text: verb.lowercase }) },
    ...rest,
  ]);
}

function dependsOnPluralSubject(verb: Word, predicate: readonly Word[]): boolean {
  const hasComplement =
    isOneOf(verb, COPULAS) && !hasTag(predicate[0], 'ADP') && !isPassiveParticiple(predicate[0]);
  const hasReference = predicate.some((word) => isOneOf(word, PLURAL_REFERENCES));
  return hasComplement || hasReference || hasCoordinatedVerb(predicate);
}

function hasCoordinatedVerb(predicate: readonly Word[]): boolean {
  const words = predicate.filter((word) => word.tag !== 'ADV');
  return words.some(
    (word, index) => (word.tag === 'CCONJ' || isComma(word)) && canBeVerb(words[index + 1]),
  );
}

export function getSingularVerb(verb: Word): string {
  const irregularForm = SINGULAR_VERBS.get(verb.lowercase);
  if (irregularForm) return irregularForm;
  if (verb.tag === 'AUX' || isPastTense(verb) || /[^s]s$/.test(verb.text)) return verb.text;
  if (/[^aeiou]y$/.test(verb.text)) return `${verb.text.slice(0, -1)}ies`;
  return /(?:s|x|z|ch|sh|[^o]o)$/.test(verb.text) ? `${verb.text}es` : `${verb.text}s`;
}

function getPluralVerb(verb: Word): string {
  return (
    PLURAL_VERBS.get(verb.lowercase) ??
    (isThirdPersonSingular(verb) ? (findVerbLemma(verb.text) ?? getBaseForm(verb)) : verb.text)
  );
}
