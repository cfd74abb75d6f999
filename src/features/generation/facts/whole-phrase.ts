import type { TermPhrase } from '@/features/generation/facts/term-phrases';
import { isIndefiniteArticle } from '@/features/generation/language/articles';
import {
  findNounLemma,
  findVerbLemma,
  hasTrait,
  isKnownWord,
} from '@/features/generation/language/lexicon';
import { isCapitalized } from '@/features/generation/language/text';
import { canBeVerb, isPassiveParticiple } from '@/features/generation/language/verb-forms';
import {
  hasTag,
  isComma,
  isNoun,
  isOneOf,
  type Word,
  type WordRange,
} from '@/features/generation/language/word';
import { ARTICLES, createWordSet } from '@/features/generation/language/word-lists';

const TITLE_LINKS = createWordSet('on to');

export function isWholePhrase(phrase: TermPhrase, words: readonly Word[]): boolean {
  return hasClearStart(phrase, words) && hasClearEnd(phrase, words);
}

/** False after a number, a possessive or a stray modifier, which would single out the answer. */
export function hasClearStart({ range }: TermPhrase, words: readonly Word[]): boolean {
  const previousWord = words[range.start - 1];
  const mayBeSecondVerb =
    previousWord?.tag === 'CCONJ' && canBeVerb(words[range.start]) && range.end < words.length;
  return (
    !mayBeSecondVerb &&
    (hasTag(previousWord, 'VERB', 'AUX', 'ADP', 'PART', 'CCONJ') || isComma(previousWord))
  );
}

export function hasClearEnd(phrase: TermPhrase, words: readonly Word[]): boolean {
  const nextWord = words[phrase.range.end];
  return (
    !endsInVerb(phrase, words) &&
    !splitsCoordination(phrase.range, words) &&
    !splitsTitle(phrase, words) &&
    nextWord?.text !== 'of' &&
    !hasTag(nextWord, 'NUM', 'ADJ', 'NOUN')
  );
}

/** True for either half of "a sailor and writer" and "a long and narrow hull", which share their article. */
function splitsCoordination({ start, end }: WordRange, words: readonly Word[]): boolean {
  const isFirstHalf =
    isIndefiniteArticle(words[start]?.text) &&
    hasTag(words[end], 'CCONJ') &&
    isNoun(words[end + 1]);
  return isFirstHalf || (hasTag(words[start - 1], 'CCONJ') && hasTag(words[start - 2], 'ADJ'));
}

/** The tagger takes the verbs of "as the wind drops" and "lets the crew trim the sail" for nouns. */
function endsInVerb({ term, range: { start, end } }: TermPhrase, words: readonly Word[]): boolean {
  const isFreeCompound =
    term.kind === 'concept' && term.text.includes(' ') && !findNounLemma(term.text);
  const isWholeClause =
    words[start - 1]?.text === 'as' &&
    end === words.length &&
    !isPassiveParticiple(words[start - 2]) &&
    term.isPlural;
  return (
    isFreeCompound &&
    !!findVerbLemma(words[end - 1]?.text ?? '') &&
    (isWholeClause || isOneOf(words[end], ARTICLES))
  );
}

/** True for the first word of "Voyage to Nowhere". */
function splitsTitle({ term, range: { end } }: TermPhrase, words: readonly Word[]): boolean {
  const tail = words[end + 1]?.text ?? '';
  const isTitleWord = isCapitalized(tail) && isKnownWord(tail) && !hasTrait(tail, 'capitalized');
  return (
    term.kind === 'name' && term.article === '' && isOneOf(words[end], TITLE_LINKS) && isTitleWord
  );
}
