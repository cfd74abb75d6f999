import { lowerFirst } from 'es-toolkit';

import { askForDescription } from '@/features/generation/facts/converse';
import type { FactMatch, Frame } from '@/features/generation/facts/fact';
import { singularizePredicate } from '@/features/generation/language/direct-question';
import { readNounPhrase } from '@/features/generation/language/noun-phrase';
import {
  hasPresentTenseVerb,
  hasRelativeClause,
  isActivePredicate,
  isAuxiliaryPredicate,
  isPassivePredicate,
  isPastPredicate,
  isPluralPredicate,
} from '@/features/generation/language/phrase-form';
import {
  capitalizeText,
  countWords,
  hasInnerPunctuation,
  isAcronym,
  isTitleCase,
  quoteText,
  splitWords,
} from '@/features/generation/language/text';
import { joinWords, type Word } from '@/features/generation/language/word';
import { listYears } from '@/features/generation/terms/dates';
import { CATEGORIES_BY_NAME_WORD } from '@/features/generation/terms/name-lists';
import {
  isRareWord,
  isTechnicalTerm,
  isUnmistakableTerm,
} from '@/features/generation/terms/technical-terms';
import { isProperName, type Term } from '@/features/generation/terms/term';
import { getHeadNoun } from '@/features/generation/terms/term-classes';

export type ParsedDescription = { term: Term; text: string; words: Word[]; score: number };

const MIN_FULL_REMARK_WORD_COUNT = 6;
const REMARK_PENALTY = 1;
const BRIEF_REMARK_PENALTY = 2;
const SEVERAL_POINTS = /[;:—]|, but |,.*,/;

/** Phrases what the notes say of a term without defining it: "Heeling: the boat leans over". */
export function createRemark({ term, text, words, score }: ParsedDescription): FactMatch {
  const quotedText = quoteText(capitalizeText(text));
  const predicate = readPredicate(words, term);
  const directQuestion = predicate && `${getInterrogative(term)} ${predicate}?`;
  const isBrief = countWords(text) < MIN_FULL_REMARK_WORD_COUNT;
  const isPhrase =
    words.length === 0 ||
    directQuestion !== null ||
    (readNounPhrase(words, 0) !== null && !hasPresentTenseVerb(words));
  const hasRareWord = splitWords(term.text).some((word) => isRareWord(word) && !isAcronym(word));
  // A statement below a person's name is more often what they said than what they are.
  const isStatementByPerson =
    term.kind === 'person' &&
    !predicate &&
    words.some(({ tag }) => tag === 'AUX') &&
    !hasRelativeClause(words);
  const canBeJudged =
    !isStatementByPerson &&
    !isTitleCase(text) &&
    (isBrief ? isPhrase && text.includes(' ') : isPhrase || hasRareWord);
  const isRecallable = hasFixedWording(term) && isPhrase && !isBrief && !SEVERAL_POINTS.test(text);
  const opening = `Which ${term.kind === 'person' ? 'person' : 'term'} matches`;
  return {
    term,
    clue: text,
    question: directQuestion ?? `${opening} ${quotedText}?`,
    frame: canBeJudged ? createRemarkFrame(quotedText) : null,
    converse: askForDescription(term, text),
    specificity: 'defining',
    score: score - (isBrief && !directQuestion ? BRIEF_REMARK_PENALTY : REMARK_PENALTY),
    types: isRecallable ? undefined : ['mcq', 'tf'],
    isRemark: true,
    isAboutTerm: directQuestion !== null,
  };
}

export function createRemarkFrame(quotedText: string): Frame {
  return { before: `${quotedText} describes “`, after: '”.', takesArticle: false };
}

/** Nobody recalls the exact words of a label such as "Growing demand". */
function hasFixedWording(term: Term): boolean {
  if (term.kind === 'place') return false;
  if (isProperName(term) || term.aliases.some(isAcronym)) return true;
  return term.text.includes(' ')
    ? isUnmistakableTerm(term)
    : isTechnicalTerm(term) && term.classes.length > 0;
}

/** Returns what can follow the term in a sentence: "stores bile", "is found in the liver". */
function readPredicate(words: readonly Word[], term: Term): string | null {
  const { kind } = term;
  const predicate = lowerFirst(joinWords(words));
  if (hasInnerPunctuation(predicate)) return null;
  if (kind === 'person' || findNameWord(term))
    return isPastPredicate(words) || isActivePredicate(words) ? predicate : null;
  if (kind !== 'concept') return null;
  if (isActivePredicate(words) || isAuxiliaryPredicate(words)) return predicate;
  if (term.isPlural && isPluralPredicate(words)) return singularizePredicate(words);
  return isPassivePredicate(words) && listYears(predicate).length === 0 ? `is ${predicate}` : null;
}

function getInterrogative(term: Term): string {
  if (term.kind === 'person') return 'Who';
  const nameWord = findNameWord(term);
  return nameWord ? `Which ${nameWord}` : 'What';
}

/** "Treaty of Amiens" gives "treaty". */
function findNameWord({ kind, text }: Term): string | undefined {
  if (kind !== 'name') return undefined;
  const head = getHeadNoun(text).toLowerCase();
  return CATEGORIES_BY_NAME_WORD.has(head) && text.includes(' ') ? head : undefined;
}
