import { cutWords } from '@/features/generation/facts/cloze';
import { isExclusiveObject } from '@/features/generation/facts/exclusive-gap';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import {
  isExample,
  listTermPhrases,
  type TermPhrase,
} from '@/features/generation/facts/term-phrases';
import { isIndefiniteArticle } from '@/features/generation/language/articles';
import { isHedgedOrNegated } from '@/features/generation/language/negation';
import { canBeVerb } from '@/features/generation/language/verb-forms';
import {
  hasTag,
  isComma,
  isNoun,
  type Word,
  type WordRange,
} from '@/features/generation/language/word';

const SCORE = 3.7;
const PERSON_SCORE = 4.8;
const HEDGE_PENALTY = 0.7;
const MID_SENTENCE_PENALTY = 0.3;
const MAX_CLAUSE_LENGTH = 28;

/** A plain sentence, asked for a term after its verb: "Bile is stored in the gallbladder". */
export const matchPredicateTerm: FactPattern = ({ clauses }, vocabulary) =>
  clauses.flatMap((clause) => {
    const { words, verbIndex } = clause;
    const penalty = getContextPenalty(words) + (isHedgedOrNegated(words) ? HEDGE_PENALTY : 0);
    if (words.length > MAX_CLAUSE_LENGTH || penalty > SCORE) return [];

    return listTermPhrases(words, verbIndex + 1, vocabulary)
      .filter((phrase) => isWholePhrase(phrase, words) && !isExample(phrase, words))
      .map(({ term, range }): FactMatch => ({
        term,
        ...cutWords(words, range),
        specificity: 'descriptive',
        isExclusive: isExclusiveObject(clause, { term, range }),
        score:
          (term.kind === 'person' ? PERSON_SCORE : SCORE) -
          penalty -
          (range.end < words.length ? MID_SENTENCE_PENALTY : 0),
        // "Bees collect nectar" does not make "Bees collect pollen" false.
        types: ['mcq', 'short'],
      }));
  });

/** False after a number, a possessive or a stray modifier, which would single out the answer. */
function isWholePhrase({ range }: TermPhrase, words: readonly Word[]): boolean {
  const previousWord = words[range.start - 1];
  const startsPhrase =
    hasTag(previousWord, 'VERB', 'AUX', 'ADP', 'PART', 'CCONJ') || isComma(previousWord);
  const mayBeSecondVerb =
    previousWord?.tag === 'CCONJ' && canBeVerb(words[range.start]) && range.end < words.length;
  return (
    startsPhrase &&
    !mayBeSecondVerb &&
    !splitsCoordination(range, words) &&
    words[range.end]?.text !== 'of' &&
    !hasTag(words[range.end], 'NUM', 'ADJ', 'NOUN')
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
