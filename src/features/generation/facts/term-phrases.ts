import { isCommonWord } from '@/features/generation/language/lexicon';
import { readExtendedNounPhrase, readNounPhrase } from '@/features/generation/language/noun-phrase';
import { countWords } from '@/features/generation/language/text';
import {
  isNoun,
  isOneOf,
  matchPhrase,
  type Word,
  type WordRange,
} from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';
import { isAttributeLabel } from '@/features/generation/outline/labels';
import { createTermFromWords } from '@/features/generation/terms/create-term';
import { isRareWord, isTechnicalTerm } from '@/features/generation/terms/technical-terms';
import type { Term, TermKind } from '@/features/generation/terms/term';
import { getHeadNoun } from '@/features/generation/terms/term-classes';
import { isEstablishedTerm } from '@/features/generation/terms/vague-terms';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

export type TermPhrase = { term: Term; range: WordRange };

const EXAMPLE_MARKERS = createWordSet('include includes including like such e.g. example examples');
const PLACE_PREPOSITIONS = createWordSet('across at in near on');
const IDENTITY_LINKS = [', which is', ', which are'];
/** "The concept of leeway" is leeway itself. */
const INTRODUCING_NOUNS = createWordSet(
  'concept doctrine field idea notion phenomenon practice process sense',
);
const KIND_OR_PART_NOUN = /^(?:form|kind|type|base|edge|end|tip|top|wing)s?$/;

/** Lists the terms from `start` on. An "of" phrase stays whole where it is a term of its own. */
export function listTermPhrases(
  words: readonly Word[],
  start: number,
  vocabulary: Vocabulary,
): TermPhrase[] {
  const readTerm = (range: WordRange): TermPhrase | null => {
    const term = createTermFromWords(words.slice(range.start, range.end), vocabulary);
    if (!isEstablishedTerm(term, vocabulary)) return null;
    return { term: { ...term, kind: inferKind(term, words[range.start - 1]) }, range };
  };

  const phrases: TermPhrase[] = [];
  let index = start;
  while (index < words.length) {
    const shortRange = readNounPhrase(words, index);
    const longRange = shortRange && readExtendedNounPhrase(words, index);
    const longPhrase = longRange && longRange.end > shortRange.end ? readTerm(longRange) : null;
    const phrase = longPhrase ?? (shortRange && readTerm(shortRange));
    if (phrase) phrases.push(phrase);
    index = phrase?.range.end ?? shortRange?.end ?? index + 1;
  }
  return phrases;
}

/** Tells whether the phrase stands in an open list, after "such as" or "including". */
export function isExample({ range }: TermPhrase, words: readonly Word[]): boolean {
  return words.slice(0, range.start).some((word) => isOneOf(word, EXAMPLE_MARKERS));
}

/** True where what follows may explain an earlier noun. In "the depth of the fjord, …" the rarer one wins. */
export function isPartOfLongerPhrase({ term, range }: TermPhrase, words: readonly Word[]): boolean {
  const [head, link] = [words[range.start - 2], words[range.start - 1]];
  if (!head || !isNoun(head) || link?.tag !== 'ADP') return false;
  if (link.text !== 'of') {
    const isNamedKind =
      term.text.includes(' ') && matchPhrase(words, range.end, IDENTITY_LINKS) !== null;
    return (
      term.kind === 'concept' &&
      !isRareWord(getHeadNoun(term.text)) &&
      link.text !== 'as' &&
      !isNamedKind
    );
  }
  if (isOneOf(head, INTRODUCING_NOUNS) && term.article === '') return false;

  const isRarer = term.text.includes(' ') || isTechnicalTerm(term);
  return (
    !isRarer ||
    !isCommonWord(head.text) ||
    KIND_OR_PART_NOUN.test(head.text) ||
    isAttributeLabel(head.text)
  );
}

/** The preposition before an unknown name shows what it names: "in Tromsø", "by Fridtjof Nansen". */
function inferKind(
  { kind, category, article, text }: Term,
  previousWord: Word | undefined,
): TermKind {
  if (kind !== 'name' || category !== null) return kind;
  if (isOneOf(previousWord, PLACE_PREPOSITIONS)) return 'place';
  return previousWord?.text === 'by' && article === '' && countWords(text) === 2 ? 'person' : kind;
}
