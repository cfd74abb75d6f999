import { isEventVerb } from '@/features/generation/facts/event-verbs';
import type { Fact } from '@/features/generation/facts/fact';
import { mentionsKeyTerm } from '@/features/generation/facts/importance';
import type { NotesProfile } from '@/features/generation/facts/notes-profile';
import { getSubjectWords } from '@/features/generation/language/clause';
import { isCommonWord } from '@/features/generation/language/lexicon';
import { isCapitalized } from '@/features/generation/language/text';
import { isOneOf, joinWords } from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';
import { CATEGORIES_BY_NAME_WORD } from '@/features/generation/terms/name-lists';
import { isNumericTerm } from '@/features/generation/terms/term';

const PROPERTY_VERBS = createWordSet('is are has have contain contains consist consists equals');
const VERB_PHRASE_LENGTH = 3;
const PRICE = /^[$£€]/;
const UNNAMED_SUBJECT = /^(?:[Tt]he|[Aa]n?) (?:[^A-Z]*|[A-Z][a-z]+)$/;

/** Prose is full of numbers from examples and anecdotes. Those that matter belong to a key term. */
export function isIncidentalNumber(
  { term, sentence, frame }: Fact,
  profile: NotesProfile,
): boolean {
  const isCutFromProse = frame?.takesArticle && sentence.words.length > 0 && !profile.isFactList;
  if (!isNumericTerm(term) || !isCutFromProse) return false;

  const clause = sentence.clauses.find(({ words }) => joinWords(words).includes(term.text));
  if (!clause) return true;

  const subject = getSubjectWords(clause);
  if (term.kind === 'quantity') {
    const countsSubject = subject.some(({ text }) => text === term.text);
    const isProperty =
      isOneOf(clause.verb, PROPERTY_VERBS) && !PRICE.test(term.text) && !countsSubject;
    return !isProperty || !mentionsKeyTerm(subject, profile);
  }

  const verbs = clause.words.slice(clause.verbIndex, clause.verbIndex + VERB_PHRASE_LENGTH);
  const namesEvent = clause.words.some(
    ({ text, lowercase }) => isCapitalized(text) && CATEGORIES_BY_NAME_WORD.has(lowercase),
  );
  if (!namesEvent && !verbs.some((word) => word.tag === 'VERB' && isEventVerb(word.text)))
    return true;

  // "The company" leaves the reader asking which, whatever else the sentence names.
  const hasUnnamedSubject = UNNAMED_SUBJECT.test(joinWords(subject));
  const isCommonNoun = isCommonWord(subject.at(-1)?.text ?? '') && subject.length === 2;
  if (hasUnnamedSubject && isCommonNoun) return true;
  return !mentionsKeyTerm(hasUnnamedSubject ? subject : clause.words, profile);
}
