import { findMainVerbIndex } from '@/features/generation/language/main-verb';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import {
  removeConcessions,
  removeInterruption,
} from '@/features/generation/language/remove-asides';
import { trimTrailingClause } from '@/features/generation/language/shorten-clause';
import { isCapitalized } from '@/features/generation/language/text';
import { isPastTense } from '@/features/generation/language/verb-forms';
import {
  findWordIndex,
  hasTag,
  isComma,
  isNoun,
  isOneOf,
  type Word,
  type WordRange,
} from '@/features/generation/language/word';
import {
  createWordSet,
  MONTHS,
  ORDINALS,
  RELATIVE_WORDS,
} from '@/features/generation/language/word-lists';

/** An independent clause. Words before `subject` are an opening phrase such as "In 1066,". */
export type Clause = { words: Word[]; subject: WordRange; verb: Word; verbIndex: number };

const CLAUSE_JOINERS = createWordSet('and but while whereas');
const CONTRAST_JOINERS = createWordSet('while whereas');
const OPENING_WORDS = createWordSet('according although because if once since when whereas while');
const GERUND_COMPOUND_HEADS = createWordSet('agent capital class memory point rate system systems');
const SUBORDINATORS = createWordSet('as between both how like so what whether why');
const MIN_CLAUSE_LENGTH = 3;
const MAX_LIST_ITEM_LENGTH = 2;
const YEAR = /^\d{4}$/;
/** The first word of "Slowly,", "Fearing a raid," and "To stay warm,". */
const OPENING_MODIFIER = /(?:ly|ing|^to)$/;
const MAX_DATED_OPENING_LENGTH = 6;
const MAX_UNMARKED_OPENING_LENGTH = 5;
const SETTING_PREPOSITIONS = createWordSet('after as at before by during for in on with');
const SUBJECT_OPENERS = createWordSet('a an he it she the they');
const APPROXIMATIONS = createWordSet('about around');

/** Splits a simplified sentence into its independent clauses. A fragment has none. */
export function parseClauses(words: readonly Word[]): Clause[] {
  if (words[0]?.lowercase === 'whereas') {
    const commaIndex = findWordIndex(words, 0, isComma);
    return [words.slice(1, commaIndex), words.slice(commaIndex + 1)].flatMap(parseClauses);
  }

  for (let index = 1; index < words.length; index += 1) {
    const secondStart = findSecondClauseStart(words, index);
    const firstClause = secondStart === null ? null : parseClause(words.slice(0, index));
    if (secondStart !== null && firstClause) {
      const laterClauses = parseClauses(words.slice(secondStart));
      // The condition of "In a gale, the jib is furled and the mainsail is reefed" holds for both clauses.
      const hasCondition =
        hasOpeningPhrase(words) &&
        !words.slice(0, firstClause.subject.start).some(({ tag }) => tag === 'NUM');
      return [
        firstClause,
        ...laterClauses.filter(({ subject }) => !hasCondition || subject.start > 0),
      ];
    }
  }
  const clause = parseClause(words);
  return clause ? [clause] : [];
}

export function getSubjectWords({ words, subject }: Clause): Word[] {
  return words.slice(subject.start, subject.end);
}

function findSecondClauseStart(words: readonly Word[], index: number): number | null {
  const word = words[index];
  if (word?.text === ';') return isComma(words[index + 1]) ? index + 2 : index + 1;
  if (index < MIN_CLAUSE_LENGTH || !(isComma(word) || isOneOf(word, CLAUSE_JOINERS))) return null;
  if (isComma(word) && isOneOf(words[index + 1], CLAUSE_JOINERS)) {
    // A contrast may open with its own phrase: "…, whereas in a gale, the hull heels".
    const openingLength = isOneOf(words[index + 1], CONTRAST_JOINERS)
      ? findSubjectStart(words.slice(index + 2))
      : 0;
    const rest = words.slice(index + 2 + openingLength);
    const endsList = words
      .slice(Math.max(0, index - MAX_LIST_ITEM_LENGTH - 1), index)
      .some(isComma);
    return (endsList ? startsWithSimpleClause(rest) : startsFullClause(rest)) ? index + 2 : null;
  }

  // A bare "and" or comma may join things inside a subordinate clause, or items of a list.
  const isSubordinate = words
    .slice(0, index)
    .some(
      (entry) =>
        entry.tag === 'SCONJ' || isOneOf(entry, SUBORDINATORS) || isOneOf(entry, RELATIVE_WORDS),
    );
  return !isSubordinate && startsWithSimpleClause(words.slice(index + 1)) ? index + 1 : null;
}

function startsFullClause(words: readonly Word[]): boolean {
  const verbIndex = findMainVerbIndex(words);
  return (
    verbIndex !== null &&
    verbIndex < words.length - 1 &&
    !hasTag(words[0], 'VERB', 'AUX') &&
    !(hasTag(words[0], 'ADV') && hasTag(words[1], 'VERB'))
  );
}

function startsWithSimpleClause(words: readonly Word[]): boolean {
  const verbIndex = findMainVerbIndex(words) ?? words.length;
  const [verb, nextWord] = words.slice(verbIndex);
  if (!verb || !nextWord || isPastTense(verb)) return false;

  const isClearVerb = hasTag(verb, 'AUX', 'VERB') || hasTag(nextWord, 'DET');
  return isClearVerb && isNounPhrase(words.slice(0, verbIndex));
}

function parseClause(fullWords: readonly Word[]): Clause | null {
  const sentenceWords = removeConcessions(fullWords);
  const subjectStart = findSubjectStart(sentenceWords);
  const words = removeInterruption(sentenceWords, subjectStart);
  const verbOffset = findMainVerbIndex(words.slice(subjectStart));
  const taggedVerb = verbOffset === null ? undefined : words[subjectStart + verbOffset];
  if (!taggedVerb) return null;

  const verbIndex = words.indexOf(taggedVerb);
  let subjectEnd = verbIndex;
  while (subjectEnd > subjectStart + 1 && hasTag(words[subjectEnd - 1], 'ADV')) subjectEnd -= 1;

  const subject = { start: subjectStart, end: subjectEnd };
  const verb: Word = { ...taggedVerb, tag: taggedVerb.tag === 'AUX' ? 'AUX' : 'VERB' };
  const predicate = trimTrailingClause(words.slice(verbIndex + 1), verbIndex);
  const opening = retagSubject(words.slice(0, verbIndex), subject);
  return { words: [...opening, verb, ...predicate], subject, verb, verbIndex };
}

/** Passes over opening phrases: "Eventually,", "In 1066", "To stay warm,", "Fearing a raid,". */
function findSubjectStart(words: readonly Word[]): number {
  const openingLength = getOpeningLength(words);
  const isComplete = openingLength > 0 && openingLength < words.length;
  return openingLength + (isComplete ? findSubjectStart(words.slice(openingLength)) : 0);
}

/** True for "In a gale, …" and "When the wind drops, …". */
export function hasOpeningPhrase([firstWord, secondWord, thirdWord]: readonly Word[]): boolean {
  // "Around 300 ships" is a subject, unlike "Around 1600" and "Around 300 BC".
  const isCount =
    secondWord?.tag === 'NUM' &&
    !YEAR.test(secondWord.text) &&
    !isCapitalized(thirdWord?.text ?? '');
  if (isCount && isOneOf(firstWord, APPROXIMATIONS)) return false;
  return hasTag(firstWord, 'ADP', 'SCONJ') || isOneOf(firstWord, OPENING_WORDS);
}

function getOpeningLength(words: readonly Word[]): number {
  if (words[2]?.text === 'later' && isNoun(words[1])) return isComma(words[3]) ? 4 : 3;
  if (hasOpeningPhrase(words)) {
    const yearIndex = words
      .slice(0, MAX_DATED_OPENING_LENGTH)
      .findIndex((word) => YEAR.test(word.text));
    const endsAtYear =
      yearIndex > 0 && !hasTag(words[yearIndex + 1], 'PUNCT', 'ADP', 'CCONJ', 'PART');
    const endsAtMonth = isOneOf(words[1], MONTHS) && words[2]?.text === 'the';
    if (endsAtMonth) return 2;
    const unmarkedEnd = endsAtYear ? null : findUnmarkedOpeningEnd(words);
    if (unmarkedEnd !== null) return unmarkedEnd;
    return (endsAtYear ? yearIndex : findWordIndex(words, Math.max(yearIndex, 0), isComma)) + 1;
  }

  const commaIndex = words.findIndex(isComma);
  const canOpen = OPENING_MODIFIER.test(words[0]?.lowercase ?? '') && !isNoun(words[0]);
  return canOpen && commaIndex > 0 && findMainVerbIndex(words) === null ? commaIndex + 1 : 0;
}

/** Returns where the subject starts in "At dawn the wind drops", which has no comma to show it. */
function findUnmarkedOpeningEnd(words: readonly Word[]): number | null {
  if (!isOneOf(words[0], SETTING_PREPOSITIONS) || words.some(isComma)) return null;

  const end = findWordIndex(words, 2, (word, index) => {
    const previousWord = words[index - 1];
    const followsOrdinal = index === 2 && isOneOf(previousWord, ORDINALS); // "At first"
    const startsName =
      isCapitalized(word.text) &&
      (previousWord?.tag === 'NOUN' || followsOrdinal) &&
      !isCapitalized(previousWord?.text ?? '');
    return (
      startsName ||
      (isOneOf(word, SUBJECT_OPENERS) &&
        (hasTag(previousWord, 'NOUN', 'PROPN', 'PRON', 'NUM') || followsOrdinal))
    );
  });
  return end <= MAX_UNMARKED_OPENING_LENGTH &&
    !words.slice(0, end).some(({ tag }) => tag === 'VERB' || tag === 'AUX')
    ? end
    : null;
}

/** A subject ends in a noun whatever its tag, and two words are both nouns: "boiling point". */
function retagSubject(words: readonly Word[], subject: WordRange): Word[] {
  return words.map((word, index) => {
    const isHead = index === subject.end - 1 && hasTag(word, 'VERB', 'ADJ', 'ADV', 'X', 'INTJ');
    const isModifier =
      index === subject.start &&
      index === subject.end - 2 &&
      word.tag === 'VERB' &&
      !isGerundWithObject(word, words[index + 1]);
    return isHead || isModifier ? { ...word, tag: 'NOUN' } : word;
  });
}

/** "Storing food" is an activity, while "working memory" is a term. */
function isGerundWithObject(word: Word, nextWord: Word | undefined): boolean {
  return word.text.endsWith('ing') && !isOneOf(nextWord, GERUND_COMPOUND_HEADS);
}
