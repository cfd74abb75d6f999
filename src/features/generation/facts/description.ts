import { lowerFirst } from 'es-toolkit';

import { shortenDescription } from '@/features/generation/facts/clean-text';
import type { FactMatch } from '@/features/generation/facts/fact';
import { findGenus } from '@/features/generation/facts/genus';
import { DISQUALIFYING_PENALTY } from '@/features/generation/facts/self-contained';
import { findMainVerbIndex } from '@/features/generation/language/main-verb';
import { readNounPhrase } from '@/features/generation/language/noun-phrase';
import {
  hasPresentTenseVerb,
  isActivePredicate,
  isGerundPhrase,
  isPassivePredicate,
  isPastPredicate,
  isQualifiedNounPhrase,
} from '@/features/generation/language/phrase-form';
import { simplifyWords } from '@/features/generation/language/simplify-words';
import { tagWords } from '@/features/generation/language/tag-words';
import {
  capitalizeText,
  countWords,
  getPhraseKey,
  isAcronym,
  quoteText,
  splitWords,
  trimFinalPunctuation,
} from '@/features/generation/language/text';
import { joinWords, type Word } from '@/features/generation/language/word';
import { applyMidSentenceCase } from '@/features/generation/terms/create-term';
import { listYears } from '@/features/generation/terms/dates';
import {
  isRareWord,
  isTechnicalTerm,
  isUnmistakableTerm,
} from '@/features/generation/terms/technical-terms';
import { isProperName, type Term, type TermKind } from '@/features/generation/terms/term';
import { applyGenus } from '@/features/generation/terms/term-classes';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

/** A term with what the notes put beside or below it. */
export type Description = { term: Term; text: string; score: number };

type ParsedDescription = Description & { words: Word[] };

const MIN_FULL_REMARK_WORD_COUNT = 6;
const REMARK_PENALTY = 1;
const BRIEF_REMARK_PENALTY = 2;
const QUESTION_OPENINGS: Partial<Record<TermKind, string>> = {
  person: 'Which person matches',
  place: 'Which place matches',
};
const RESTATED_SUBJECT = /^(.{0,60}?) ?\b(?:is|are|means(?: that)?|refers to) (?!not )/i;
const PRONOUN_OR_SYMBOL = /^(?:|it|they|this|that|these|[, ]*\w,)$/i;
const PAGE_REFERENCES = [
  /\b(?:as follows|the following|figure|see \w+|same as|another (?:word|name)|link to|these)\b/i,
  /\b(?:at|on|of|to|in|for|with) (?:this|that)\b| this$/i,
  /^(?:e\.?g|i\.e|ex|for example|this|also|and|or|but|yes|(?:al)?though|try|he|she)\b/i,
  /^(?:z\. ?B|p\. ?e[jx])\./i, // "e.g." in German, Spanish and French
  /^\(|(?:above|below|\?)$/,
  /^(?:who|what|how) (?:is|are|do|does) | vs?\.? /i, // a question or a contrast to think about
  /\d(?:[^,]*,\D*\d){3}/, // the figures of an example
  /: .*: .*: /,
  / (?:that|which) (?:when|if) \w+ed [^,]*$/, // cut off before its verb
  / (?:the|an?|and|or|your|its|their|that|which|than)$/,
];
/** The first step of "wind drops -> sails sag -> boat stops" describes nothing alone. */
const CAUSAL_CHAIN = /(?:→|->).*(?:→|->)/;
const INNER_PUNCTUATION = /[;:—,]/;
const SEVERAL_POINTS = /[;:—]|, but |,.*,/;

/** Phrases a description as a definition where its grammar allows, and otherwise as a remark. */
export function describeTerm(description: Description, vocabulary: Vocabulary): FactMatch {
  const parsed = parseDescription(description, vocabulary);
  const { term, text, words, score } = parsed;
  if (term.kind !== 'concept' || !isDefinition(words)) return createRemark(parsed);

  const clue = applyMidSentenceCase(text, vocabulary);
  return {
    term: applyGenus(term, findGenus(words)),
    clue,
    ...askForMeaning(clue),
    specificity: 'defining',
    score,
  };
}

/** Phrases a description that is known to be no definition. */
export function describeByRemark(description: Description, vocabulary: Vocabulary): FactMatch {
  return createRemark(parseDescription(description, vocabulary));
}

/** Another term may happen to be what the definition says, but it does not mean it. */
export function askForMeaning(definition: string): Pick<FactMatch, 'question' | 'frame'> {
  const meaning = trimFinalPunctuation(definition);
  // Without its article, a phrase reads well only as a quotation.
  const object = /^(?:the|an?|\w+ing) /.test(meaning) ? meaning : quoteText(meaning);
  return {
    question: `Which term means ${quoteText(meaning)}?`,
    frame: { before: '“', after: `” means ${object}.`, takesArticle: false },
  };
}

function parseDescription(
  { term, text, score }: Description,
  { language }: Vocabulary,
): ParsedDescription {
  const clue = shortenDescription(removeRestatedSubject(text, term));
  const isCutChain = CAUSAL_CHAIN.test(text) && !CAUSAL_CHAIN.test(clue);
  const dependsOnPage =
    isCutChain || /[:：]$/.test(text) || PAGE_REFERENCES.some((pattern) => pattern.test(clue));
  return {
    term,
    text: clue,
    words: language.isEnglish ? simplifyWords(tagWords(clue)) : [],
    score: dependsOnPage ? score - DISQUALIFYING_PENALTY : score,
  };
}

function createRemark({ term, text, words, score }: ParsedDescription): FactMatch {
  const quotedText = quoteText(capitalizeText(text));
  const predicate = readPredicate(words, term);
  const directQuestion = predicate && `${term.kind === 'person' ? 'Who' : 'What'} ${predicate}?`;
  const isBrief = countWords(text) < MIN_FULL_REMARK_WORD_COUNT;
  const isPhrase =
    words.length === 0 ||
    directQuestion !== null ||
    (readNounPhrase(words, 0) !== null && !hasPresentTenseVerb(words));
  const hasRareWord = splitWords(term.text).some((word) => isRareWord(word) && !isAcronym(word));
  const isRecallable = hasFixedWording(term) && isPhrase && !isBrief && !SEVERAL_POINTS.test(text);
  const opening = QUESTION_OPENINGS[term.kind] ?? 'Which term matches';
  return {
    term,
    clue: text,
    question: directQuestion ?? `${opening} ${quotedText}?`,
    frame:
      isBrief || !(isPhrase || hasRareWord)
        ? null
        : { before: `${quotedText} describes “`, after: '”.', takesArticle: false },
    specificity: 'defining',
    score: score - (isBrief && !directQuestion ? BRIEF_REMARK_PENALTY : REMARK_PENALTY),
    types: isRecallable ? undefined : ['mcq', 'tf'],
    isRemark: true,
  };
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
function readPredicate(words: readonly Word[], { kind }: Term): string | null {
  const predicate = lowerFirst(joinWords(words));
  if (INNER_PUNCTUATION.test(predicate)) return null;
  if (kind === 'person') return isPastPredicate(words) ? predicate : null;
  if (kind !== 'concept') return null;
  if (isActivePredicate(words)) return predicate;
  return isPassivePredicate(words) && listYears(predicate).length === 0 ? `is ${predicate}` : null;
}

function isDefinition(words: readonly Word[]): boolean {
  const text = joinWords(words);
  if (!/^(?:the|an?) \w/i.test(text)) {
    const isPhrase = /^how /i.test(text) || isQualifiedNounPhrase(words) || isGerundPhrase(words);
    return isPhrase && !INNER_PUNCTUATION.test(text);
  }

  // "The newer version" continues the entry before it, and "the more the merrier" is a sentence.
  const isElliptical = /^the /i.test(text) && readNounPhrase(words, 0)?.end === words.length;
  const isCorrelative = /^the (?:more|less|\w+er) the /i.test(text);
  const isEvent = isPastPredicate(words.slice(findMainVerbIndex(words) ?? words.length));
  return !isElliptical && !isCorrelative && !isEvent && !hasPresentTenseVerb(words);
}

/** "Valve: A valve is a flap …" and "Valve: It is a flap …" both give "a flap …". */
function removeRestatedSubject(text: string, term: Term): string {
  const match = RESTATED_SUBJECT.exec(text);
  const subject = (match?.[1] ?? '').replace(/^(?:the|an?) /i, '');
  const isRestated = PRONOUN_OR_SYMBOL.test(subject) || getPhraseKey(subject) === term.key;
  return match && isRestated ? text.slice(match[0].length) : text;
}
