import { cutWords } from '@/features/generation/facts/cloze';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty, isHedgedOrNegated } from '@/features/generation/facts/self-contained';
import { listTermPhrases, type TermPhrase } from '@/features/generation/facts/term-phrases';
import type { Clause } from '@/features/generation/language/clause';
import { hasTag, isComma, isOneOf, type Word } from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';
import { isProperName } from '@/features/generation/terms/term';

const NAME_SCORE = 4.8;
const CONCEPT_SCORE = 4;
const HEDGE_PENALTY = 1;
const MID_SENTENCE_PENALTY = 0.3;
const MAX_CLAUSE_LENGTH = 28;
const EXAMPLE_MARKERS = createWordSet('include includes including like such e.g. example examples');

/** A plain sentence, asked for a term after its verb: "Bile is stored in the gallbladder". */
export const matchPredicateTerm: FactPattern = ({ clauses }, vocabulary) =>
  clauses.flatMap((clause) => {
    const { words, verbIndex } = clause;
    const penalty = getContextPenalty(words) + (isHedgedOrNegated(words) ? HEDGE_PENALTY : 0);
    if (words.length > MAX_CLAUSE_LENGTH || penalty > NAME_SCORE) return [];

    return listTermPhrases(words, verbIndex + 1, vocabulary)
      .filter((phrase) => isWholePhrase(phrase, words) && !isExample(phrase, clause))
      .map(({ term, range }): FactMatch => ({
        term,
        ...cutWords(words, range),
        specificity: 'descriptive',
        score:
          (isProperName(term) ? NAME_SCORE : CONCEPT_SCORE) -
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
  return startsPhrase && !hasTag(words[range.end], 'NUM', 'ADJ', 'NOUN');
}

function isExample({ range }: TermPhrase, { words }: Clause): boolean {
  return words.slice(0, range.start).some((word) => isOneOf(word, EXAMPLE_MARKERS));
}
