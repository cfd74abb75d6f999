import type { NoteSentence } from '@/features/generation/analyze-notes';
import { describeTerm } from '@/features/generation/facts/description';
import { hasDetachedModifier } from '@/features/generation/facts/detached-modifier';
import type { FactPattern } from '@/features/generation/facts/fact';
import { findOpeningNoun } from '@/features/generation/facts/genus';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import { listTermPhrases } from '@/features/generation/facts/term-phrases';
import { isIndefiniteArticle } from '@/features/generation/language/articles';
import { listNounClasses } from '@/features/generation/language/lexicon';
import { findMainVerbIndex } from '@/features/generation/language/main-verb';
import { readNounPhrase } from '@/features/generation/language/noun-phrase';
import { isQualifiedNounPhrase } from '@/features/generation/language/phrase-form';
import { tagWords } from '@/features/generation/language/tag-words';
import { hasTag, isOneOf, type Word } from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';
import { isTechnicalTerm } from '@/features/generation/terms/technical-terms';
import type { Term } from '@/features/generation/terms/term';
import { isRepeatedPhrase, type Vocabulary } from '@/features/generation/terms/vocabulary';

const SCORE = 7;
/** Four words or more, with no digit or comma, which would make it a citation or a list. */
const BRACKETED_PHRASE = / ?\(((?:[^\s()\d,=+]+ ){3,}[^\s()\d,=]+)\)/g;
const ASIDE_OPENING =
  /^(?:(?:an? )?(?:form|kind|type) of|more|less|(?:great|high|larg|small|strong|weak)er|such|like|including|which|as|in|from|see|e\.g\.|\w+ed) /;

/** A clause that carries the sentence on: "they drift (so they need an anchor)". */
const CLAUSE_OPENING = /^(?:so|and|but|because|since|(?:al)?though|unless|if|it|they|we|you) /;

/** "(the law of flotation)" names the whole statement. */
const NAMED_RULE = /^the (?:doctrine|law|principle|rule|theory) of /;

/** After one of these, the brackets explain a longer phrase or an earlier sentence. */
const INNER_LINKS = createWordSet('of these this through');

/** A term with its meaning in brackets: "loess (silt that the wind has laid down)". */
export const matchBracketedDefinition: FactPattern = (sentence, vocabulary) => {
  if (!sentence.text.includes('(')) return [];

  return [...sentence.text.matchAll(BRACKETED_PHRASE)].flatMap(({ 1: definition = '', index }) => {
    if ([ASIDE_OPENING, CLAUSE_OPENING, NAMED_RULE].some((pattern) => pattern.test(definition)))
      return [];

    const term = findDefinedTerm(sentence, { definition, index }, vocabulary);
    return term ? [describeTerm({ term, text: definition, score: SCORE }, vocabulary)] : [];
  });
};

function findDefinedTerm(
  { text, emphases, words }: NoteSentence,
  { definition, index }: { definition: string; index: number },
  vocabulary: Vocabulary,
): Term | null {
  const emphasis = emphases.find(({ end }) => end === index);
  if (emphasis) return readLabelTerm(text.slice(emphasis.start, emphasis.end), vocabulary);
  const gloss = words.length > 0 ? tagWords(definition) : [];
  if (!isGloss(gloss)) return null;

  const precedingText = text.slice(0, index);
  const phrase = listTermPhrases(words, 0, vocabulary).find(({ term }) =>
    precedingText.endsWith(term.text),
  );
  if (
    !phrase ||
    isOneOf(words[phrase.range.start - 1], INNER_LINKS) ||
    hasTag(words[phrase.range.start - 1], 'NUM') ||
    hasDetachedModifier(phrase, words) ||
    !canExplain(gloss, phrase.term)
  )
    return null;

  // After an everyday word, brackets more often comment than define.
  const isTerm = isTechnicalTerm(phrase.term) || isRepeatedPhrase(vocabulary, phrase.term.key);
  return isTerm ? phrase.term : null;
}

/** True for "silt that the wind has laid down" and "a rope to lower the anchor". */
function isGloss(words: readonly Word[]): boolean {
  const nextWord = words[readNounPhrase(words, 0)?.end ?? -1];
  return (
    isQualifiedNounPhrase(words) ||
    (hasTag(nextWord, 'ADP', 'PART') && findMainVerbIndex(words) === null)
  );
}

/** In "distress signals (a flare at night)" and "mutiny (a deckhand refusing orders)", the brackets give an example. */
function canExplain(gloss: readonly Word[], { isPlural, kind, classes }: Term): boolean {
  if (!isIndefiniteArticle(gloss[0]?.text)) return true;
  const namesPerson = listNounClasses(findOpeningNoun(gloss))[0] === 'person';
  return !isPlural && (!namesPerson || kind !== 'concept' || classes.includes('person'));
}
