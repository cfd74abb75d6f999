import { getSubjectWords, type Clause } from '@/features/generation/language/clause';
import { readNounPhrase } from '@/features/generation/language/noun-phrase';
import { isPastTense } from '@/features/generation/language/verb-forms';
import { isNoun, isOneOf, isPluralNoun, joinWords } from '@/features/generation/language/word';
import { COPULAS, createWordSet, MONTHS } from '@/features/generation/language/word-lists';

const NAMING_WORD = / (?:called|known|named|termed) /;
const NAME = /^(?!The |An? )[A-Z]\S*(?: [A-Z]\S*)*$/;
/** A name that follows no article or preposition of place may be a second person's. */
const OTHER_PERSON = /\b(?!(?:the|an?|in|at|of|from) )[a-z]+,? [A-Z]/;
/** After a longer sentence, a pronoun may as well refer to something in its predicate. */
const MAX_ACTION_CLAUSE_LENGTH = 12;
/** The "it" of "It is the duty of the mate to …" stands for what follows. */
const EXTRAPOSITION =
  /^it is (?:.*\b(?:duty|job|responsibility|role|task)\b.* to|\w+(?<!ed|lar|al) (?:for \w+ to|to|that)) /i;
const SUBJECT_PRONOUNS = createWordSet('he it she they');

/** Replaces a pronoun that is the subject of `clause` with the previous subject, where that is safe. */
export function resolveSubjectPronoun(clause: Clause, previousClause: Clause): Clause | null {
  const pronoun = joinWords(getSubjectWords(clause)).toLowerCase();
  if (!SUBJECT_PRONOUNS.has(pronoun) || !refersToSubject(pronoun, previousClause)) return null;

  const { words, subject, verbIndex } = clause;
  if (EXTRAPOSITION.test(joinWords(words.slice(subject.start)))) return null;
  const opening = words.slice(0, subject.start);
  // A noun in an opening phrase may be what the pronoun means, but a date is not.
  if (opening.some((word) => isNoun(word) && !isOneOf(word, MONTHS))) return null;

  const antecedent = getSubjectWords(previousClause).map((word, index) => ({
    ...word,
    text: index === 0 && word.tag === 'DET' ? word.lowercase : word.text,
    hasLeadingSpace: true,
  }));
  return {
    ...clause,
    words: [...opening, ...antecedent, ...words.slice(subject.end)],
    subject: { start: subject.start, end: subject.start + antecedent.length },
    verbIndex: verbIndex + antecedent.length - 1,
  };
}

function refersToSubject(pronoun: string, clause: Clause): boolean {
  const { words, verb, verbIndex } = clause;
  const subject = getSubjectWords(clause);
  const predicate = joinWords(words.slice(verbIndex));
  if (readNounPhrase(subject, 0)?.end !== subject.length || NAMING_WORD.test(predicate))
    return false;
  const isPersonal = pronoun === 'he' || pronoun === 'she';
  if (isPersonal) return NAME.test(joinWords(subject)) && !OTHER_PERSON.test(predicate);
  if (isPluralNoun(subject.at(-1)?.text ?? '') !== (pronoun === 'they')) return false;

  if (isOneOf(verb, COPULAS) && words[verbIndex + 1]?.tag !== 'VERB') return true;

  // After "Brunel built the Great Eastern", "it" is what was built.
  return words.length <= MAX_ACTION_CLAUSE_LENGTH && !(isPastTense(verb) && hasObject(clause));
}

function hasObject({ words, verbIndex }: Clause): boolean {
  return readNounPhrase(words, verbIndex + 1) !== null;
}
