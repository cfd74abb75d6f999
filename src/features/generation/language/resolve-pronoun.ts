import { getSubjectWords, type Clause } from '@/features/generation/language/clause';
import { readNounPhrase } from '@/features/generation/language/noun-phrase';
import { isOneOf, isPluralNoun } from '@/features/generation/language/word';
import { COPULAS, createWordSet } from '@/features/generation/language/word-lists';

const SUBJECT_PRONOUNS = createWordSet('it they he she');
const NAMING_WORDS = createWordSet('called known named termed');
/** After a longer sentence, a pronoun may as well refer to something in its predicate. */
const MAX_ACTION_CLAUSE_LENGTH = 12;

/** Replaces the "It" or "They" that opens `clause` with the previous subject, where that is safe. */
export function resolveSubjectPronoun(clause: Clause, previousClause: Clause): Clause | null {
  const [pronoun, ...otherSubjectWords] = getSubjectWords(clause);
  if (!pronoun || otherSubjectWords.length > 0 || !isOneOf(pronoun, SUBJECT_PRONOUNS)) return null;

  const antecedent = getSubjectWords(previousClause);
  const isPlural = isPluralNoun(antecedent.at(-1)?.text ?? '');
  const isSimpleSubject = readNounPhrase(antecedent, 0)?.end === antecedent.length;
  if (clause.subject.start > 0 || !isSimpleSubject) return null;
  if (isPlural !== (pronoun.lowercase === 'they') || !isAboutItsSubject(previousClause)) {
    return null;
  }

  return {
    words: [...antecedent, ...clause.words.slice(1)],
    subject: { start: 0, end: antecedent.length },
    verb: clause.verb,
    verbIndex: clause.verbIndex + antecedent.length - 1,
  };
}

function isAboutItsSubject({ words, verb, verbIndex }: Clause): boolean {
  if (words.some((word) => isOneOf(word, NAMING_WORDS))) return false;
  const isDefinition = isOneOf(verb, COPULAS) && words[verbIndex + 1]?.tag !== 'VERB';
  return isDefinition || words.length <= MAX_ACTION_CLAUSE_LENGTH;
}
