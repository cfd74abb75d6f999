import { cutWords } from '@/features/generation/facts/cloze';
import { askForDefinition } from '@/features/generation/facts/converse';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { findGenus } from '@/features/generation/facts/genus';
import {
  canEndAtName,
  isActiveVoice,
  isElliptical,
} from '@/features/generation/facts/naming-description';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { readGivenName } from '@/features/generation/language/given-name';
import { isDeniedAt } from '@/features/generation/language/negation';
import { readNounPhrase } from '@/features/generation/language/noun-phrase';
import { isCapitalized } from '@/features/generation/language/text';
import { canBeVerb } from '@/features/generation/language/verb-forms';
import {
  hasTag,
  isComma,
  isNoun,
  isOneOf,
  joinWords,
  matchPhrase,
  type Word,
  type WordRange,
} from '@/features/generation/language/word';
import { COPULAS, createWordSet } from '@/features/generation/language/word-lists';
import { applyMidSentenceCase, createTermFromWords } from '@/features/generation/terms/create-term';
import { isPersonNoun } from '@/features/generation/terms/name-lists';
import { isUnmistakableTerm } from '@/features/generation/terms/technical-terms';
import type { Term } from '@/features/generation/terms/term';
import { applyGenus } from '@/features/generation/terms/term-classes';
import {
  isGenericNoun,
  isSpecificWord,
  isVagueTerm,
} from '@/features/generation/terms/vague-terms';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

const SCORE = 8.5;
const NAMING_PHRASES = [
  'called its',
  'called as',
  'called',
  'termed',
  'known as its',
  'known as',
  'referred to as its',
  'referred to as',
  'described as',
  'said to have',
  'said to be',
];
const NAMING_VERBS = new Set(NAMING_PHRASES.flatMap((phrase) => phrase.split(' ', 1)));
const NAMING_PATTERN = new RegExp(NAMING_PHRASES.join('|'));
const MAX_QUESTION_SUBJECT_LENGTH = 16;
const MIN_SELF_DESCRIBED_WORD_COUNT = 3;
/** A clause that opens with one of these names what the clause before it described. */
const DEMONSTRATIVES = createWordSet('this these');
const QUANTIFIERS = createWordSet('most some');
const EXPLAINING_LINKS = [', in which', ', when', ', where'];

/** "A baby kangaroo is called a joey", "Leaves have pores called stomata". */
export const matchNamedTerm: FactPattern = ({ text, words, clauses }, vocabulary) => {
  if (!hasNamingPhrase(text)) return [];
  if (clauses.length === 0 && !words.some((word) => word.tag === 'AUX')) return [];

  // A clause has lost its asides, and with them the name in "The rope, called a sheet, sets the sail".
  const namingClauses = clauses
    .map((clause) => clause.words)
    .filter(
      (clauseWords) =>
        hasNamingPhrase(joinWords(clauseWords)) && !isOneOf(clauseWords[0], DEMONSTRATIVES),
    );
  return (namingClauses.length > 0 ? namingClauses : [words]).flatMap((statement) =>
    statement.flatMap(
      (word, index) =>
        (isOneOf(word, NAMING_VERBS) && matchNameAt(statement, index, vocabulary)) || [],
    ),
  );
};

function hasNamingPhrase(text: string): boolean {
  return NAMING_PATTERN.test(text);
}

function matchNameAt(
  statement: readonly Word[],
  cueIndex: number,
  vocabulary: Vocabulary,
): FactMatch | null {
  const nameStart = matchPhrase(statement, cueIndex, NAMING_PHRASES);
  if (nameStart === null || cueIndex < 2 || hasTag(statement[cueIndex - 1], 'DET')) return null;
  if (isDeniedAt(statement, cueIndex)) return null;

  const givenName = readGivenName(replaceDemonstrative(statement, cueIndex), nameStart);
  if (!givenName) return null;

  const { words, name } = givenName;
  const description = words.slice(0, cueIndex);
  const genus = isNoun(description.at(-1)) ? findGenus(description.slice(-1)) : undefined;
  const term = applyGenus(
    createTermFromWords(words.slice(name.start, name.end), vocabulary),
    genus,
  );
  // Being given as a name makes a term even of "a set".
  const isVague =
    isVagueTerm(term) && !(isGenericNoun(term.text) && words[name.end]?.text !== 'of');
  // "Described as a triumph" gives an opinion and no name.
  const isOpinion = words[cueIndex]?.text === 'described' && !isUnmistakableTerm(term);
  if (
    isVague ||
    isTruncatedName(term, words[name.end]) ||
    isOpinion ||
    isActiveVoice(description) ||
    includesMainVerb(name, words)
  )
    return null;

  const keptWords = canEndAtName(description, words.slice(name.end))
    ? words.slice(0, name.end)
    : words;
  const isPlainNaming = keptWords.length === name.end && words[cueIndex]?.text !== 'said';
  const isAdjective =
    term.article === '' &&
    (term.classes.includes('adjective') || words[nameStart - 1]?.text === 'be');
  return {
    term: isAdjective ? { ...term, kind: 'modifier' } : term,
    ...cutWords(keptWords, name),
    ...(isPlainNaming && !isAdjective && askForName(term, description, vocabulary)),
    specificity: 'defining',
    score: isElliptical(description) ? 0 : SCORE - getContextPenalty(removeQuantifier(keptWords)),
  };
}

/** True for the first words of "heaving to" and of "the Order of the Rising Sun". */
function isTruncatedName({ text }: Term, nextWord: Word | undefined): boolean {
  if (isCapitalized(text) && isCapitalized(nextWord?.text ?? '')) return true;
  return hasTag(nextWord, 'ADP', 'PART') && (text.endsWith('ing') || isPersonNoun(text));
}

/** "This mixing of fresh and salt water" says what it is, and so needs no sentence before it. */
function replaceDemonstrative(statement: readonly Word[], cueIndex: number): readonly Word[] {
  const [firstWord, head, link] = statement;
  if (firstWord?.lowercase !== 'this') return statement;

  const specificWords = statement
    .slice(1, cueIndex)
    .filter((word) => word.tag !== 'ADV' && isSpecificWord(word.lowercase));
  const hasExplanation =
    (link?.text === 'of' && specificWords[0] === head) ||
    matchPhrase(statement, 2, EXPLAINING_LINKS) !== null;
  const isSelfDescribed = hasExplanation && specificWords.length >= MIN_SELF_DESCRIBED_WORD_COUNT;
  return isSelfDescribed
    ? [{ ...firstWord, text: 'The', lowercase: 'the' }, ...statement.slice(1)]
    : statement;
}

/** "Some boats have a second hull called an ama" needs no other sentence, unlike "Some have …". */
function removeQuantifier(words: readonly Word[]): readonly Word[] {
  return isOneOf(words[0], QUANTIFIERS) && readNounPhrase(words, 1) ? words.slice(1) : words;
}

/** The tagger takes the verb of "A fin called the keel drops down" for a part of the name. */
function includesMainVerb({ start, end }: WordRange, words: readonly Word[]): boolean {
  const otherWords = [...words.slice(0, start - 1), ...words.slice(end)];
  return isNoun(words[end - 2]) && canBeVerb(words[end - 1]) && !otherWords.some(canBeVerb);
}

/** Turns "A baby kangaroo is" into "What is a baby kangaroo called?". */
function askForName(
  term: Term,
  description: readonly Word[],
  vocabulary: Vocabulary,
): Pick<FactMatch, 'question' | 'converse'> | null {
  const copulaIndex = description.findLastIndex((word) => word.tag !== 'ADV');
  const copula = description[copulaIndex];
  const subject = description.slice(0, copulaIndex);
  const isPlainSubject =
    subject.length <= MAX_QUESTION_SUBJECT_LENGTH &&
    !subject.some(isComma) &&
    !hasTag(subject[0], 'ADP', 'SCONJ', 'ADV') &&
    subject[0]?.lowercase !== 'what' &&
    !hasTag(subject.at(-1), 'PRON', 'CCONJ', 'DET');
  if (!copula || !isOneOf(copula, COPULAS) || !isPlainSubject) return null;

  const midSentenceText = applyMidSentenceCase(joinWords(subject), vocabulary);
  const isSecondName = description.at(-1)?.text === 'also';
  if (isSecondName) return { question: `What is another name for ${midSentenceText}?` };
  return {
    question: `What ${copula.text} ${midSentenceText} called?`,
    converse: askForDefinition(term, midSentenceText),
  };
}
