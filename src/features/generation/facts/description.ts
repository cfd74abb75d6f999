import { hasSeveralPoints, shortenDescription } from '@/features/generation/facts/clean-text';
import { askForDefinition } from '@/features/generation/facts/converse';
import type { FactMatch } from '@/features/generation/facts/fact';
import { findGenus } from '@/features/generation/facts/genus';
import { createRemark, type ParsedDescription } from '@/features/generation/facts/remark';
import { DISQUALIFYING_PENALTY } from '@/features/generation/facts/self-contained';
import { describesIndividual } from '@/features/generation/facts/subject-kind';
import { hasArrow } from '@/features/generation/language/arrows';
import { removeLeadingArticle } from '@/features/generation/language/articles';
import { findMainVerbIndex } from '@/features/generation/language/main-verb';
import { readNounPhrase } from '@/features/generation/language/noun-phrase';
import {
  hasPresentTenseVerb,
  isActivePredicate,
  isGerundPhrase,
  isPastPredicate,
  isQualifiedNounPhrase,
} from '@/features/generation/language/phrase-form';
import { simplifyWords } from '@/features/generation/language/simplify-words';
import { tagWords } from '@/features/generation/language/tag-words';
import {
  countWords,
  getPhraseKey,
  hasInnerPunctuation,
  quoteText,
  trimFinalPunctuation,
} from '@/features/generation/language/text';
import { findWordIndex, isOneOf, joinWords, type Word } from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';
import { applyMidSentenceCase } from '@/features/generation/terms/create-term';
import { convertToPerson, type Term } from '@/features/generation/terms/term';
import { applyGenus } from '@/features/generation/terms/term-classes';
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
  /: .*: .*: /,
  / (?:that|which) (?:when|if) \w+ed [^,]*$/, // cut off before its verb
  / (?:the|an?|and|or|your|its|their|that|which|than)$|, \w+ed by$/,
];
/** The first step of "wind drops -> sails sag -> boat stops" describes nothing alone. */
const CAUSAL_CHAIN = /(?:→|->).*(?:→|->)/;
const CUT_SHORT_PENALTY = 3;
const MAX_CUT_SHORT_WORD_COUNT = 8;
const ARTICLE_OR_GERUND_OPENING = /^(?:the|an?|\w+ing) /;
const ARTICLE_OPENING = /^(?:the|an?|any|some(?:one|thing)) \w/i;
const CLAUSE_OPENERS = createWordSet('how when');
/** The commas of "habits of rigging, trimming, and steering" separate no points. */
const CLOSED_LIST = /^[^;:—,]+(?:, [\w-]+(?: [\w-]+)?){1,3},? (?:and|or) [^;:—,]+$/;
const CORRELATIVE_OPENING = /^the (?:more|less|\w+er) the /i;
const LEAD_IN =
  /^that is, |^(?:(?:in|with) (?:reference|regard|respect) to [^,]+,|(?:the|a) term (?:used )?for) (?=the |an? |any )/i;
/** "A skipper who ignores a mayday is not excused". */
const SENTENCE_WITH_RELATIVE =
  /^\w+ \w+ who (?:(?!and |but |or |that |wh)\w+ ){2,}(?:is|are|must|may|can) |^any\w+ that \w+s .* will /i;
/** A meaning that is a statement would stand out among noun phrases. */
const STATEMENT_OPENING = /^(?:(?!that |wh|how )[\w-]+ ){1,4}(?:is|are|has|have|must|can) /;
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
  const isCutChain = CAUSAL_CHAIN.test(text) && !CAUSAL_CHAIN.test(clue);
  const dependsOnPage = isCutChain || CLOSING_COLON.test(text) || refersToPage(clue);
  const words = language.isEnglish ? simplifyWords(tagWords(clue)) : [];
  return {
    term: describesIndividual(words, term) ? convertToPerson(term) : term,
    text: clue,
    words,
    score:
      score -
      (dependsOnPage ? DISQUALIFYING_PENALTY : 0) -
      (isCutShort(text, clue) ? CUT_SHORT_PENALTY : 0),
  };
}

export function refersToPage(text: string): boolean {
  return PAGE_REFERENCES.some((pattern) => pattern.test(text));
}

/** The first words of "more sail -> the hull heels" or of "Rare. Found in fjords" miss the point. */
function isCutShort(text: string, clue: string): boolean {
  return (hasArrow(text) || hasSeveralPoints(text)) && countWords(clue) <= MAX_CUT_SHORT_WORD_COUNT;
}

function isDefinition(words: readonly Word[]): boolean {
  const text = joinWords(words);
  if (!ARTICLE_OPENING.test(text)) {
    if (isActivePredicate(words)) return false;
    if (isOneOf(words[0], CLAUSE_OPENERS) || isGerundPhrase(words))
      return !hasInnerPunctuation(text);
    return isQualifiedNounPhrase(words) && (!hasInnerPunctuation(text) || CLOSED_LIST.test(text));
  }

  // "The newer version" continues the entry before it, and "the more the merrier" is a sentence.
  const isElliptical =
    words[0]?.lowercase === 'the' && readNounPhrase(words, 0)?.end === words.length;
  const isCorrelative = CORRELATIVE_OPENING.test(text);
  const phrase = words.slice(
    0,
    findWordIndex(words, 0, (word) => isOneOf(word, CLAUSE_OPENERS)),
  );
  const isEvent = isPastPredicate(phrase.slice(findMainVerbIndex(phrase) ?? phrase.length));
  return (
    !isElliptical &&
    !isCorrelative &&
    !isEvent &&
    !SENTENCE_WITH_RELATIVE.test(text) &&
    !hasPresentTenseVerb(phrase)
  );
}

/** "Valve: A valve is a flap …" and "Valve: It is a flap …" both give "a flap …". */
function removeRestatedSubject(text: string, term: Term): string {
  const match = RESTATED_SUBJECT.exec(text);
  const subject = removeLeadingArticle(match?.[1] ?? '');
  const isRestated = PRONOUN_OR_SYMBOL.test(subject) || getPhraseKey(subject) === term.key;
  return match && isRestated ? text.slice(match[0].length) : text;
}
