import { hasSeveralPoints, shortenDescription } from '@/features/generation/facts/clean-text';
import { askForDefinition } from '@/features/generation/facts/converse';
import { isDefinition } from '@/features/generation/facts/definition-form';
import type { FactMatch } from '@/features/generation/facts/fact';
import { findGenus } from '@/features/generation/facts/genus';
import { createRemark, type ParsedDescription } from '@/features/generation/facts/remark';
import { DISQUALIFYING_PENALTY } from '@/features/generation/facts/self-contained';
import { describesIndividual } from '@/features/generation/facts/subject-kind';
import { hasArrow } from '@/features/generation/language/arrows';
import { removeLeadingArticle } from '@/features/generation/language/articles';
import { hasPersonSense, isCommonWord } from '@/features/generation/language/lexicon';
import { simplifyWords } from '@/features/generation/language/simplify-words';
import { tagWords } from '@/features/generation/language/tag-words';
import {
  countWords,
  getPhraseKey,
  isTitleCase,
  quoteText,
  trimFinalPunctuation,
} from '@/features/generation/language/text';
import { applyMidSentenceCase } from '@/features/generation/terms/create-term';
import { convertToPerson, type Term } from '@/features/generation/terms/term';
import { applyGenus, getHeadNoun } from '@/features/generation/terms/term-classes';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

/** A term with what the notes put beside or below it. */
export type Description = { term: Term; text: string; score: number };

const RESTATED_SUBJECT = /^(.{0,60}?) ?\b(?:is|are|means(?: that)?|refers to) (?!not )/i;
const PRONOUN_OR_SYMBOL = /^(?:|it|they|this|that|these|[, ]*\w,)$/i;
const PAGE_REFERENCES = [
  /\b(?:as follows|the following|figure|see \w+|same (?:as|idea|thing)|another (?:word|name)|link to|these)\b/i,
  /\b(?:at|on|of|to|in|for|with) that\b|\bthis\b/i,
  /^(?:e\.?g|i\.e|ex|for example|including|such as|this|also|and|or|but|yes|(?:al)?though|try|think|he|she)\b/i,
  /^(?:(?:the )?same (?!.* (?:as|but|different|with) )|meaning that )/i,
  /^(?:z\. ?B|p\. ?e[jx])\./i, // "e.g." in German, Spanish and French
  /^\(|(?:above|below|as well|\?)$/,
  /^(?:who|what|how) (?:is|are|do|does) | vs?\.? /i, // a question or a contrast to think about
  /\b(?:table|slide|question) \d| &$|\beither\b(?!.* or )/i,
  /\d(?:[^,]*,\D*\d){3}/, // the figures of an example
  /^an? (?:[\w-]+ )?(?:example of the|topic for) /i, // a comment on the section
  /: .*: .*: /,
  / (?:that|which) (?:when|if) \w+ed [^,]*$/, // cut off before its verb
  / (?:the|an?|and|or|your|its|their|that|which|than)$|, \w+ed by$/,
];
/** The first step of "wind drops -> sails sag -> boat stops" describes nothing alone. */
const CAUSAL_CHAIN = /(?:→|->).*(?:→|->)/;
/** Before an arrow, "for every …" and "small change in …" are only a condition. */
const CONDITION_BEFORE_ARROW = /^(?:if|for (?:each|every)|(?:\w+ )?change in) [^→>]*(?:→|->)/i;
const CUT_SHORT_PENALTY = 3;
const MAX_CUT_SHORT_WORD_COUNT = 8;
const ARTICLE_OR_GERUND_OPENING = /^(?:the|an?|\w+ing) /;
const LEAD_IN =
  /^that is, |^(?:(?:in|with) (?:reference|regard|respect) to [^,]+,|(?:the|a) term (?:used )?for) (?=the |an? |any )/i;
/** A meaning that is a statement would stand out among noun phrases. */
const STATEMENT_OPENING = /^(?:(?!that |wh|how )[\w-]+ ){1,4}(?:is|are|has|have|must|can) /;
const BIOGRAPHICAL_OPENING =
  /^(?=the first \w+ to |[^,]* who was )(?:the|an?) (?:\w+ )??(\w+) (?:in|of|to|who) /i;
const CLOSING_COLON = /[:：]$/;

/** Phrases a description as a definition where its grammar allows, and otherwise as a remark. */
export function describeTerm(description: Description, vocabulary: Vocabulary): FactMatch {
  const parsed = parseDescription(description, vocabulary);
  const { term, text, words, score } = parsed;
  if (term.kind !== 'concept' || !isDefinition(words)) return createRemark(parsed);

  const clue = applyMidSentenceCase(text, vocabulary);
  return {
    term: applyGenus(term, findGenus(words)),
    clue,
    ...askForMeaning(term, clue),
    specificity: 'defining',
    score,
  };
}

/** Phrases a description that is known to be no definition. */
export function describeByRemark(description: Description, vocabulary: Vocabulary): FactMatch {
  return createRemark(parseDescription(description, vocabulary));
}

/** Another term may happen to be what the definition says, but it does not mean it. */
export function askForMeaning(
  term: Term,
  definition: string,
): Pick<FactMatch, 'question' | 'frame' | 'converse'> {
  const meaning = trimFinalPunctuation(definition);
  // Without its article, a phrase reads well only as a quotation.
  const object = ARTICLE_OR_GERUND_OPENING.test(meaning) ? meaning : quoteText(meaning);
  return {
    question: `Which term means ${quoteText(meaning)}?`,
    frame: { before: '“', after: `” means ${object}.`, takesArticle: false },
    converse: STATEMENT_OPENING.test(meaning) ? undefined : askForDefinition(term, meaning),
  };
}

function parseDescription(
  { term, text, score }: Description,
  { language }: Vocabulary,
): ParsedDescription {
  const clue = shortenDescription(removeRestatedSubject(text, term).replace(LEAD_IN, ''));
  const isCutChain = [CAUSAL_CHAIN, CONDITION_BEFORE_ARROW].some(
    (pattern) => pattern.test(text) && !pattern.test(clue),
  );
  const dependsOnPage = isCutChain || CLOSING_COLON.test(text) || refersToPage(clue);
  const words = language.isEnglish ? simplifyWords(tagWords(clue)) : [];
  return {
    term:
      describesIndividual(words, term) || describesNamedPerson(clue, term)
        ? convertToPerson(term)
        : term,
    text: clue,
    words,
    score:
      score -
      (dependsOnPage ? DISQUALIFYING_PENALTY : 0) -
      (isCutShort(text, clue) ? CUT_SHORT_PENALTY : 0),
  };
}

/** A name that is no common noun, with "a captain who was …" or "the first sailor to …". */
function describesNamedPerson(clue: string, { text }: Term): boolean {
  const [, noun] = BIOGRAPHICAL_OPENING.exec(clue) ?? [];
  return !!noun && hasPersonSense(noun) && isTitleCase(text) && !isCommonWord(getHeadNoun(text));
}

export function refersToPage(text: string): boolean {
  return PAGE_REFERENCES.some((pattern) => pattern.test(text));
}

/** The first words of "more sail -> the hull heels" or of "Rare. Found in fjords" miss the point. */
function isCutShort(text: string, clue: string): boolean {
  return (hasArrow(text) || hasSeveralPoints(text)) && countWords(clue) <= MAX_CUT_SHORT_WORD_COUNT;
}

/** "Valve: A valve is a flap …" and "Valve: It is a flap …" both give "a flap …". */
function removeRestatedSubject(text: string, term: Term): string {
  const match = RESTATED_SUBJECT.exec(text);
  const subject = removeLeadingArticle(match?.[1] ?? '');
  const isRestated = PRONOUN_OR_SYMBOL.test(subject) || getPhraseKey(subject) === term.key;
  return match && isRestated ? text.slice(match[0].length) : text;
}
