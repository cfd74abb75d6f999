import { cutWords } from '@/features/generation/facts/cloze';
import { askForDefinition } from '@/features/generation/facts/converse';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { findGenus } from '@/features/generation/facts/genus';
import { getContextPenalty, isDeniedAt } from '@/features/generation/facts/self-contained';
import { hasOpeningPhrase } from '@/features/generation/language/clause';
import { readGivenName } from '@/features/generation/language/given-name';
import { findMainVerbIndex } from '@/features/generation/language/main-verb';
import { readNounPhrase } from '@/features/generation/language/noun-phrase';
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
const MIN_INFORMATIVE_LENGTH = 9;
const MAX_QUESTION_SUBJECT_LENGTH = 16;
const BARE_SUBJECT_TAGS = /^DET (?:ADJ |VERB )+NOUN AUX$/;
const UNSPECIFIED_SUBJECTS = [
  /^(?:each \w+|(?:the )?process) is$/i,
  /^the (?:\w+,$|\d)/i, // a thing or an amount from an earlier sentence
  /^the (?:first|second|last) (?:half|part) of the [a-z -]+ is$/i,
  /^the (?:\w+ )?most \w+ \w+ is$/i, // a ranking within nothing
  /^(?:\S+ ){0,10}what (?:is|are)$|, now$/,
];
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
  const isCutShort =
    hasTag(words[name.end], 'ADP', 'PART') &&
    (term.text.endsWith('ing') || isPersonNoun(term.text));
  // Being given as a name makes a term even of "a set".
  const isVague =
    isVagueTerm(term) && !(isGenericNoun(term.text) && words[name.end]?.text !== 'of');
  // "Described as a triumph" gives an opinion and no name.
  const isOpinion = words[cueIndex]?.text === 'described' && !isUnmistakableTerm(term);
  if (
    isVague ||
    isCutShort ||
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

/** In "Nansen called the ship a miracle", what follows "called" is not the name. */
function isActiveVoice(description: readonly Word[]): boolean {
  return hasTag(description.at(-1), 'PRON', 'PROPN') && findMainVerbIndex(description) === null;
}

/** The tagger takes the verb of "A fin called the keel drops down" for a part of the name. */
function includesMainVerb({ start, end }: WordRange, words: readonly Word[]): boolean {
  const otherWords = [...words.slice(0, start - 1), ...words.slice(end)];
  return isNoun(words[end - 2]) && canBeVerb(words[end - 1]) && !otherWords.some(canBeVerb);
}

/** "The wider end is called …" does not say of what. */
function isElliptical(description: readonly Word[]): boolean {
  const tags = description.map((word) => word.tag).filter((tag) => tag !== 'ADV');
  const opensWithThe = description[0]?.lowercase === 'the';
  return (
    (opensWithThe && BARE_SUBJECT_TAGS.test(tags.join(' '))) ||
    UNSPECIFIED_SUBJECTS.some((pattern) => pattern.test(joinWords(description)))
  );
}

/** What follows the name is dropped, unless the description is incomplete or too thin without it. */
function canEndAtName(
  description: readonly Word[],
  [nextWord, wordAfterNext]: readonly Word[],
): boolean {
  const hasVerb =
    description.some((word) => word.tag === 'AUX') || findMainVerbIndex(description) !== null;
  const isInformative = !isNoun(description.at(-1)) || description.length >= MIN_INFORMATIVE_LENGTH;
  // In "… holes, called scuppers, cut into the deck", the description goes on after the name.
  const isInterrupted =
    isComma(description.at(-1)) && isComma(nextWord) && hasTag(wordAfterNext, 'VERB', 'ADP');
  return (
    hasVerb &&
    isInformative &&
    !isInterrupted &&
    !isSubordinateClause(description) &&
    hasTag(nextWord, 'PUNCT', 'CCONJ')
  );
}

/** True for "If the hull fills, in a process", whose main clause follows the name. */
function isSubordinateClause(description: readonly Word[]): boolean {
  const commaIndex = description.findIndex(isComma);
  return (
    hasOpeningPhrase(description) &&
    commaIndex > 0 &&
    !description.slice(commaIndex).some(canBeVerb)
  );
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
