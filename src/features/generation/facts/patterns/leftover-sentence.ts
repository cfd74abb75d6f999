import type { NoteSentence } from '@/features/generation/analyze-notes';
import { cutWords } from '@/features/generation/facts/cloze';
import { isExclusiveObject } from '@/features/generation/facts/exclusive-gap';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { findLeadIn, type LeadIn } from '@/features/generation/facts/lead-in';
import { matchQuantityStatement } from '@/features/generation/facts/patterns/quantity-statement';
import { matchYearStatement } from '@/features/generation/facts/patterns/year-statement';
import { isSelfContained } from '@/features/generation/facts/self-contained';
import {
  isExample,
  listTermPhrases,
  type TermPhrase,
} from '@/features/generation/facts/term-phrases';
import { hasClearEnd, hasClearStart } from '@/features/generation/facts/whole-phrase';
import { isNegated } from '@/features/generation/language/negation';
import { isCapitalized } from '@/features/generation/language/text';
import { isGerund } from '@/features/generation/language/verb-forms';
import { hasTag, isOneOf, type Word } from '@/features/generation/language/word';
import { ARTICLES } from '@/features/generation/language/word-lists';
import { splitLabel } from '@/features/generation/outline/labels';

/** Just askable, so that a round takes every other fact first. */
const SCORE = 3.2;

/**
 * A sentence of a short fact list that fits no other pattern, asked for a number or a term:
 * "A rope that is wet holds a knot". An unresolved pronoun brings the sentences before it along.
 */
export const matchLeftoverSentence: FactPattern = (sentence, vocabulary) => {
  if (splitLabel(sentence.text)) return [];

  const matches = [matchYearStatement, matchQuantityStatement, matchAnyTerm]
    .flatMap((pattern) => pattern(sentence, vocabulary))
    .map((match): FactMatch => ({
      ...match,
      question: null,
      score: SCORE,
      types: ['mcq'],
      isLastResort: true,
    }));
  if (matches.length === 0 || isSelfContained(sentence.words)) return matches;

  const leadIn = sentence.clauses.length <= 1 ? findLeadIn(sentence, vocabulary.language) : null;
  return leadIn ? matches.flatMap((match) => addLeadIn(match, leadIn)) : [];
};

const matchAnyTerm: FactPattern = (sentence, vocabulary) => {
  const verb = findVerb(sentence);
  if (!verb) return [];

  // The parser may have found a verb that the tagger took for a noun.
  const words = sentence.words.map((word) => (word.text === verb.text ? verb : word));
  const verbIndex = words.indexOf(verb);
  return listTermPhrases(words, 0, vocabulary)
    .filter((phrase) => canBeGap(phrase, words, verbIndex))
    .map((phrase) => ({
      term: phrase.term,
      ...cutWords(words, phrase.range),
      specificity: 'descriptive',
      isExclusive: phrase.range.start > verbIndex && isExclusiveObject({ words, verb }, phrase),
      score: SCORE,
    }));
};

function canBeGap(phrase: TermPhrase, words: readonly Word[], verbIndex: number): boolean {
  const { start } = phrase.range;
  if (!hasClearEnd(phrase, words) || isExample(phrase, words)) return false;

  // Many things besides penguins cannot fly, and penguins lack many things besides teeth.
  const isSubjectOrObject = start < verbIndex || hasTag(words[start - 1], 'AUX', 'VERB');
  if (isSubjectOrObject && isNegated(words.slice(0, Math.max(start, verbIndex + 2)))) return false;

  if (start === 0) return true;
  // After a capital, the article is inside a title: "To Sail a Ship".
  if (isOneOf(words[start], ARTICLES))
    return start === 1 || !isCapitalized(words[start - 1]?.text ?? '');
  return start > verbIndex
    ? hasClearStart(phrase, words)
    : hasTag(words[start - 1], 'ADP', 'CCONJ');
}

/** Returns undefined for a fragment, and for a predicate without its subject. */
function findVerb({ words, clauses }: NoteSentence): Word | undefined {
  const verb = words.find((word) => hasTag(word, 'AUX', 'VERB') && !isGerund(word));
  return clauses[0]?.verb ?? (verb === words[0] ? undefined : verb);
}

function addLeadIn(match: FactMatch, { text, span }: LeadIn): FactMatch[] {
  const { frame, term } = match;
  // An article before the gap would open the second sentence in lowercase.
  if (!frame || (frame.before === '' && term.article !== '')) return [];
  return [{ ...match, frame: { ...frame, before: `${text} ${frame.before}` }, relatedSpan: span }];
}
