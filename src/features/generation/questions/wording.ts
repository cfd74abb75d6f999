import { removeCrossReferences } from '@/features/generation/facts/clean-text';
import type { Fact, FactMatch, Frame } from '@/features/generation/facts/fact';
import { removeClozeMarks } from '@/features/generation/facts/patterns/cloze-card';
import { isIndefiniteArticle } from '@/features/generation/language/articles';
import { findNounLemma } from '@/features/generation/language/lexicon';
import {
  applyTitleCase,
  capitalizeText,
  isAcronym,
  isCapitalized,
  isTitleCase,
  quoteText,
} from '@/features/generation/language/text';
import { isProperName, type Term } from '@/features/generation/terms/term';
import { FORMULA_PLACEHOLDER } from '@/features/notes/strip-markup';
import { truncateText } from '@/features/notes/truncate-text';
import { CLOZE_GAP } from '@/features/questions/question-format';
import { quoteNotes } from '@/features/questions/quote-notes';

const LONG_UPPERCASE_WORD = /^[A-Z]{6,}$/;
const MAX_QUOTE_LENGTH = 240;
/** The case of a symbol such as "kg" or "Na" is part of its meaning. */
const MAX_SYMBOL_LENGTH = 2;

export function addArticle(article: string, text: string): string {
  return article === '' ? text : `${article} ${text}`;
}

export function fillFrame(
  { before, after, takesArticle }: Frame,
  article: string,
  text: string,
): string {
  return capitalizeText(before + addArticle(takesArticle ? article : '', text) + after);
}

/** "a" and "an" become "a(n)", which says nothing about the answer's first letter. */
export function neutralizeArticle(article: string): string {
  return isIndefiniteArticle(article) ? 'a(n)' : article;
}

/** Returns the fact's direct question, or else its cloze with `article` before the gap. */
export function formatPrompt(
  { question, frame }: Pick<FactMatch, 'question' | 'frame'>,
  article: string,
): string | null {
  return question ?? (frame && fillFrame(frame, neutralizeArticle(article), CLOZE_GAP));
}

/** Writes `term` in the casing of `model`, so that casing does not single out the answer. */
export function matchCase(term: Term, model: Term): string {
  if (term.text.length <= MAX_SYMBOL_LENGTH) return term.text;
  if (isUppercaseWord(model.text)) return term.text.toUpperCase();
  if (isAcronym(model.text) || /^\d/.test(model.text)) return capitalizeText(term.text);
  if (isProperName(term) || !isCapitalized(model.text)) return term.midSentenceText;
  if (!model.text.includes(' ') || model.kind === 'phrase') return capitalizeText(term.text);
  if (term === model) return term.text;
  return isTitleCase(model.text) ? applyTitleCase(term.text) : capitalizeText(term.midSentenceText);
}

/** True for a glossary's "BALLAST", but not for an acronym. */
function isUppercaseWord(text: string): boolean {
  return LONG_UPPERCASE_WORD.test(text) && findNounLemma(text) !== undefined;
}

export function explainFact(fact: Fact): string {
  return quoteNotes(cleanQuote(fact));
}

export function explainDistractor(fact: Fact): string {
  const { article, midSentenceText, kind } = fact.term;
  const quote = cleanQuote(fact);
  if (kind === 'phrase') return `That belongs elsewhere in your notes: ${quoteText(quote)}`;
  return explainTerm(addArticle(article, midSentenceText), quote);
}

export function explainTerm(name: string, quote: string): string {
  return `On ${name}, your notes say: ${quoteText(quote)}`;
}

function cleanQuote({ quote }: Fact): string {
  const text = removeCrossReferences(removeClozeMarks(quote))
    .replaceAll(FORMULA_PLACEHOLDER, '…')
    .replace(/[-=]+>/g, '→');
  return truncateText(text, MAX_QUOTE_LENGTH);
}
