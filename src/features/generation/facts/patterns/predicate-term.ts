import { cutWords } from '@/features/generation/facts/cloze';
import { isExclusiveObject } from '@/features/generation/facts/exclusive-gap';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { isExample, listTermPhrases } from '@/features/generation/facts/term-phrases';
import { isWholePhrase } from '@/features/generation/facts/whole-phrase';
import { isHedgedOrNegated } from '@/features/generation/language/negation';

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
