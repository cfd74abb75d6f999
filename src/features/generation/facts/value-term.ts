import type { FactMatch } from '@/features/generation/facts/fact';
import { countWords, quoteText, trimFinalPunctuation } from '@/features/generation/language/text';
import { isBareVerdict } from '@/features/generation/outline/verdicts';
import {
  createPhraseTerm,
  createTerm,
  createTermFromLabel,
} from '@/features/generation/terms/create-term';
import { isDate } from '@/features/generation/terms/dates';
import type { Term } from '@/features/generation/terms/term';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

const PAIR_SCORE = 6.5;
const MAX_VALUE_WORD_COUNT = 2;
const MAX_NAMED_ANSWER_WORD_COUNT = 4;
/** "Red/green" may be a pair or a quotient, so no part of it is an answer alone. */
const SLASHED_PARTS = /[a-z]\/[a-z]{3}/i;
const CLOSING_ACRONYM = / \([A-Z]{2,6}\)$/;
const EMPTY_VALUE =
  /^(?:none|n\/a|not known|unknown|variable|varies|depends|same|tbd|todo|[^\p{L}\p{N}]*)$/iu;

/** A value this short makes a better answer than a clue. */
export function isShortValue(text: string): boolean {
  return countWords(text.replace(/^to (?!.*\()/, '')) <= MAX_VALUE_WORD_COUNT;
}

/** Returns the term for a cell, a value or a learner's own answer, or null when it says nothing. */
export function readValueTerm(text: string, vocabulary: Vocabulary): Term | null {
  const value = trimFinalPunctuation(text);
  if (EMPTY_VALUE.test(value) || value.split('/').every(isBareVerdict)) return null;

  if (SLASHED_PARTS.test(value) && isShortValue(value))
    return createTerm(value, vocabulary, { isLabel: true });

  const namesOneThing =
    isDate(value) ||
    (countWords(value.replace(CLOSING_ACRONYM, '')) <= MAX_NAMED_ANSWER_WORD_COUNT &&
      !/, |、|=|^to |[a-z]{4}\/[a-z]{4}/i.test(value));
  return namesOneThing
    ? createTermFromLabel(value, vocabulary)
    : createPhraseTerm(value, vocabulary);
}

/** Asks for the value beside `label`. Only the options show what kind of value is meant. */
export function askForPairedValue(value: Term, label: string): FactMatch {
  return {
    term: value,
    clue: label,
    question: `What goes with ${quoteText(label)}?`,
    frame: { before: `${quoteText(label)} goes with “`, after: '”.', takesArticle: false },
    specificity: 'unique',
    score: PAIR_SCORE,
    types: ['mcq', 'tf'],
    isRemark: true,
  };
}
