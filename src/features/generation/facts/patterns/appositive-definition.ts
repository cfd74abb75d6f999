import { cutWords } from '@/features/generation/facts/cloze';
import { describeTerm } from '@/features/generation/facts/description';
import { hasDetachedModifier } from '@/features/generation/facts/detached-modifier';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { findGenus, opensWithOpinion } from '@/features/generation/facts/genus';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import {
  isExample,
  isPartOfLongerPhrase,
  listTermPhrases,
  type TermPhrase,
} from '@/features/generation/facts/term-phrases';
import { isUniqueDescription } from '@/features/generation/facts/uniqueness';
import { readApposition, type Apposition } from '@/features/generation/language/apposition';
import { isIndefiniteArticle } from '@/features/generation/language/articles';
import { hasOpeningPhrase } from '@/features/generation/language/clause';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { hasRelativeClause } from '@/features/generation/language/phrase-form';
import { canBeVerb } from '@/features/generation/language/verb-forms';
import {
  hasTag,
  isComma,
  isOneOf,
  joinWords,
  matchPhrase,
  takeWordsThrough,
  type Word,
} from '@/features/generation/language/word';
import { COPULAS, createWordSet } from '@/features/generation/language/word-lists';
import { createTermFromWords } from '@/features/generation/terms/create-term';
import { isTechnicalTerm } from '@/features/generation/terms/technical-terms';
import { isProperName, type Term } from '@/features/generation/terms/term';
import { isBackReference } from '@/features/generation/terms/vague-terms';
import { isRepeatedPhrase, type Vocabulary } from '@/features/generation/terms/vocabulary';

const SCORE = 7.5;
const OWN_NAME = / (?:called|known as|termed) /;
/** After "Suppose that to buy a boat, …", the comma opens a clause. */
const SUPPOSITION_VERBS = createWordSet('assume imagine suppose');
/** These sum up the whole clause before them. */
const SUMMARY_NOUNS = createWordSet(
  'achievement departure fact feat finding gesture move reminder trend victory',
);
/** These do so too, unless a relative clause narrows them. */
const COMMENT_NOUNS = createWordSet(`
  change characteristic decision degree development level name outcome part phrase result shift sign
  step
`);
const STATISTIC = /\d{3}/;
/** What follows "northern Norway" may describe all of Norway. */
const NARROWED_NAME = /^[a-z]+ [A-Z][a-z]/;
const GERUND_LINKS = createWordSet('by for');
const REFERRING_WORDS = createWordSet('not these this');
const LIST_OPENERS = createWordSet(': —');

/** "Rain feeds the aquifer, a layer of rock that holds water", also with ", which is …". */
export const matchAppositiveDefinition: FactPattern = ({ text, words, clauses }, vocabulary) => {
  // In a fragment, a comma more often separates the items of a list.
  const isSentence = clauses.length > 0 || text.endsWith('.');
  if (
    !isSentence ||
    isOneOf(words[0], SUPPOSITION_VERBS) ||
    !words.some(({ tag }, index) => tag === 'PUNCT' && readApposition(words, index))
  )
    return [];

  return listTermPhrases(words, clauses[0]?.subject.start ?? 0, vocabulary).flatMap((phrase) => {
    const apposition = readApposition(words, phrase.range.end);
    if (!apposition || !belongsToPhrase(apposition, phrase, words)) return [];
    if (apposition.isClause) return askInSentence(phrase, apposition, words);

    const { start, end } = phrase.range;
    // In "for casting bronze, an alloy …", the first word is a verb.
    const opensWithVerb =
      end - start > 1 &&
      isOneOf(words[start - 1], GERUND_LINKS) &&
      !!words[start]?.text.endsWith('ing');
    const termWords = words.slice(opensWithVerb ? start + 1 : start, end);
    const term = createTermFromWords(termWords, vocabulary, findGenus(apposition.words));
    const isKnownThing = isBackReference(term) && !vocabulary.highlightedKeys.has(term.key);
    if (
      isKnownThing ||
      !isWorthDefining(term, vocabulary) ||
      NARROWED_NAME.test(term.text) ||
      isComment(apposition.words, term)
    )
      return [];

    const score = SCORE - getContextPenalty(apposition.words);
    return describeTerm({ term, text: joinWords(apposition.words), score }, vocabulary);
  });
};

function askInSentence(
  { term, range }: TermPhrase,
  apposition: Apposition,
  words: readonly Word[],
): FactMatch {
  const statement = takeWordsThrough(words, apposition.words);
  const isAdjective = isOneOf(words[range.start - 1], COPULAS) && !term.article && !term.isPlural;
  return {
    term: isAdjective ? { ...term, kind: 'modifier' } : term,
    ...cutWords(statement, range),
    specificity: 'defining',
    score: SCORE - getContextPenalty(statement),
  };
}

/** "By nature, a harsh place" and "to some extent, the wind" explain no term. */
function isWorthDefining(term: Term, vocabulary: Vocabulary): boolean {
  return (
    term.text.includes(' ') ||
    isProperName(term) ||
    isTechnicalTerm(term) ||
    isRepeatedPhrase(vocabulary, term.key)
  );
}

/** "An island off Wales" fits many names, and "a part of the plan" sums up the whole clause. */
function isComment(words: readonly Word[], term: Term): boolean {
  if (opensWithOpinion(words) || (term.kind === 'place' && !isUniqueDescription(words)))
    return true;
  // "A process called scouring" has a name of its own.
  if (OWN_NAME.test(joinWords(words))) return true;
  if (term.kind === 'concept' && words.some(({ text }) => STATISTIC.test(text))) return true;
  if (!isIndefiniteArticle(words[0]?.text)) return false;

  const genus = findGenus(words) ?? '';
  if (SUMMARY_NOUNS.has(genus)) return true;
  return !hasRelativeClause(words) && (isProperName(term) || COMMENT_NOUNS.has(genus));
}

/** The apposition may instead sum up the clause, continue a list or describe an earlier noun. */
function belongsToPhrase(
  apposition: Apposition,
  phrase: TermPhrase,
  words: readonly Word[],
): boolean {
  const { term, range } = phrase;
  const previousWord = words[range.start - 1];
  const openingEnd = hasOpeningPhrase(words) ? words.findIndex(isComma) : null;

  const isListMember =
    isExample(phrase, words) ||
    (previousWord?.tag === 'ADP' &&
      isIndefiniteArticle(term.article) &&
      words[range.end + 1]?.text === 'or') ||
    isOneOf(previousWord, LIST_OPENERS) ||
    isOneOf(previousWord, REFERRING_WORDS) ||
    (isComma(previousWord) && openingEnd !== range.start - 1) ||
    (previousWord?.tag === 'CCONJ' && !isComma(words[range.start - 2]));

  // "… acts as a brake, a weight that …" names two roles of the subject.
  const isSecondRole =
    matchPhrase(words, range.start - 2, ['act as', 'acts as']) !== null &&
    isIndefiniteArticle(words[range.end + 1]?.text);

  return (
    (apposition.isPlural ?? term.isPlural) === term.isPlural &&
    !isListMember &&
    !isSecondRole &&
    openingEnd !== range.end &&
    !isPartOfLongerPhrase(phrase, words) &&
    !hasDetachedModifier(phrase, words) &&
    !endsVerblessPhrase(apposition, phrase, words)
  );
}

/** True for the last noun of the aside ", by design," and of the list item ", the care of sails,". */
function endsVerblessPhrase(
  apposition: Apposition,
  { range }: TermPhrase,
  words: readonly Word[],
): boolean {
  const commaIndex = words.slice(0, range.start).findLastIndex(isComma);
  const leadingWords = words.slice(commaIndex + 1, range.start);
  if (!hasTag(leadingWords.at(-1), 'ADP', 'PART') || hasTag(leadingWords[0], 'CCONJ')) return false;

  const isOfPhrase = leadingWords.at(-1)?.text === 'of' && isNounPhrase(leadingWords.slice(0, -1));
  if (!isOfPhrase && leadingWords.some(canBeVerb)) return false;

  // A subject has no verb before it either, but has one after the apposition.
  return !canBeVerb(words[takeWordsThrough(words, apposition.words).length + 1]);
}
