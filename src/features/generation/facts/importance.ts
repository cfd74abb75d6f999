import type { NotesProfile } from '@/features/generation/facts/notes-profile';
import { listTermPhrases } from '@/features/generation/facts/term-phrases';
import { getStem, isAcronym } from '@/features/generation/language/text';
import type { Word } from '@/features/generation/language/word';
import { findCategory } from '@/features/generation/terms/categories';
import { isTechnicalTerm, isUnmistakableTerm } from '@/features/generation/terms/technical-terms';
import { isProperName, type Term } from '@/features/generation/terms/term';
import { getHeadNoun } from '@/features/generation/terms/term-classes';
import { listMentions } from '@/features/generation/terms/vocabulary';

export type Importance =
  /** Defined, highlighted or a name that a teacher would ask for. */
  | 'key'
  /** Worded like a term of the subject. */
  | 'technical'
  | 'recurring'
  /** The subject of the notes as a whole: easily guessed, and true of much that its parts do. */
  | 'pervasive'
  | 'incidental';

const MIN_RECURRENCE_COUNT = 3;
const MIN_PHRASE_RECURRENCE_COUNT = 2;
const MIN_PERVASIVE_SHARES = { defined: 0.4, other: 0.3 };
const DEGREE_ADJECTIVE = /^(?:large|small|high|low|great|long|strong|old|young)(?:er)?\b/i;
const WORD_OR_OF_PHRASE = /^\S+$| of /;
/** "Neap tide" names a kind of tide, while "rising tide" describes one. */
const CLASSIFYING_COMPOUND = /^[\w-]+(?<!ed|ing) \w+$/;

export function getImportance(term: Term, profile: NotesProfile): Importance {
  const { vocabulary, sentenceCount, definedKeys, isFactList } = profile;
  const mentionCount = listMentions(vocabulary, term.key).length;
  const minPervasiveShare = MIN_PERVASIVE_SHARES[definedKeys.has(term.key) ? 'defined' : 'other'];
  const isPervasive =
    mentionCount > Math.max(MIN_RECURRENCE_COUNT, sentenceCount * minPervasiveShare);
  const canPervade = isProperName(term) ? !isFactList : !isAcronym(term.text);
  if (isPervasive && canPervade) return 'pervasive';
  if (definedKeys.has(term.key) || vocabulary.highlightedKeys.has(term.key)) return 'key';
  if (profile.subtypeKeys.has(term.key) || isNotableName(term) || term.aliases.length > 0)
    return 'key';
  if (isFactList && (isProperName(term) || findCategory(term.text))) return 'key';
  if (!vocabulary.language.isEnglish && isProperName(term)) return 'recurring';

  if (term.kind !== 'concept') return 'incidental';
  if (vocabulary.language.isEnglish) return rateConcept(term, mentionCount, profile);
  return mentionCount >= MIN_RECURRENCE_COUNT ? 'recurring' : 'incidental';
}

export function mentionsKeyTerm(words: readonly Word[], profile: NotesProfile): boolean {
  const isKeyWord = ({ text }: Word): boolean =>
    isAcronym(text) || profile.definedKeys.has(getStem(text));
  if (words.some(isKeyWord)) return true;
  return listTermPhrases(words, 0, profile.vocabulary).some(
    ({ term }) => isProperName(term) || ['key', 'pervasive'].includes(getImportance(term, profile)),
  );
}

/** A repeated phrase or rare word is seldom chance, while a common word recurs in any text. */
function rateConcept(term: Term, mentionCount: number, { definedKeys }: NotesProfile): Importance {
  const { text } = term;
  if (DEGREE_ADJECTIVE.test(text)) return 'incidental';

  const minCount = WORD_OR_OF_PHRASE.test(text)
    ? MIN_RECURRENCE_COUNT
    : MIN_PHRASE_RECURRENCE_COUNT;
  const isRepeated = mentionCount >= minCount;
  const isSubtype = CLASSIFYING_COMPOUND.test(text) && definedKeys.has(getStem(getHeadNoun(text)));
  if (isUnmistakableTerm(term) || ((isRepeated || isSubtype) && isTechnicalTerm(term))) {
    return 'technical';
  }
  return text.includes(' ') && isRepeated ? 'recurring' : 'incidental';
}

function isNotableName({ kind, category, text }: Term): boolean {
  return kind === 'person' || (kind === 'name' && (category !== null || text.includes(' ')));
}
