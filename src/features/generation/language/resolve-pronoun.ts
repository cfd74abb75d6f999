import { getSubjectWords, type Clause } from '@/features/generation/language/clause';
import { readNounPhrase } from '@/features/generation/language/noun-phrase';
import { isCapitalized } from '@/features/generation/language/text';
import {
  isNoun,
  isOneOf,
  isPluralNoun,
  joinWords,
  type Word,
} from '@/features/generation/language/word';
import {
  ARTICLES,
  COPULAS,
  createWordSet,
  MONTHS,
} from '@/features/generation/language/word-lists';

const SUBJECT_PRONOUNS = createWordSet('it they he she');
const NAMING_WORDS = createWordSet('called known named termed');
/** A name after an article or a preposition of place is nobody's. */
const OTHER_PERSON = /\b(?!(?:the|an?|in|at|of|from) )[a-z]+,? [A-Z]/;
/** After a longer sentence, a pronoun may as well refer to something in its predicate. */
const MAX_ACTION_CLAUSE_LENGTH = 12;

/** Replaces the "It" or "They" that opens `clause` with the previous subject, where that is safe. */
export function resolveSubjectPronoun(clause: Clause, previousClause: Clause): Clause | null {
  const [pronoun, ...otherSubjectWords] = getSubjectWords(clause);
  if (!pronoun || otherSubjectWords.length > 0 || !isOneOf(pronoun, SUBJECT_PRONOUNS)) return null;

  const antecedent = getSubjectWords(previousClause);
  const isPlural = isPluralNoun(antecedent.at(-1)?.text ?? '');
  const isSimpleSubject = readNounPhrase(antecedent, 0)?.end === antecedent.length;
  const { start } = clause.subject;
  // A noun in an opening phrase may be what the pronoun means, but a date is not.
  const hasOpeningNoun = clause.words
    .slice(0, start)
    .some((word) => isNoun(word) && !isOneOf(word, MONTHS));
  if (hasOpeningNoun || !isSimpleSubject) return null;
  if (isPlural !== (pronoun.lowercase === 'they') || !isAboutItsSubject(previousClause, pronoun)) {
    return null;
  }

  const subjectWords = antecedent.map((word, index) =>
    index === 0
      ? {
          ...word,
          text: isOneOf(word, ARTICLES) ? word.lowercase : word.text,
          hasLeadingSpace: true,
        }
      : word,
  );
  return {
    words: [...clause.words.slice(0, start), ...subjectWords, ...clause.words.slice(start + 1)],
    subject: { start, end: start + antecedent.length },
    verb: clause.verb,
    verbIndex: clause.verbIndex + antecedent.length - 1,
  };
}

function isAboutItsSubject({ words, subject, verb, verbIndex }: Clause, pronoun: Word): boolean {
  if (words.some((word) => isOneOf(word, NAMING_WORDS))) return false;
  if (/^s?he$/.test(pronoun.lowercase)) {
    const isName = words
      .slice(subject.start, subject.end)
      .every((word) => isCapitalized(word.text) && word.tag !== 'DET');
    return isName && !OTHER_PERSON.test(joinWords(words.slice(verbIndex)));
  }

  const isDefinition = isOneOf(verb, COPULAS) && words[verbIndex + 1]?.tag !== 'VERB';
  return isDefinition || words.length <= MAX_ACTION_CLAUSE_LENGTH;
}
