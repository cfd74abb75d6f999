import { cutWords } from '@/features/generation/facts/cloze';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { listTermPhrases } from '@/features/generation/facts/term-phrases';
import { isHedgedOrNegated } from '@/features/generation/language/negation';
import { matchPhrase } from '@/features/generation/language/word';

const SCORE = 6;
const OPENERS = ['in', 'during', 'under', 'according to'];

/** A sentence that opens with the term it describes: "In meiosis, one cell divides twice". */
export const matchOpeningTerm: FactPattern = ({ clauses }, vocabulary) =>
  clauses.flatMap(({ words, subject }): FactMatch[] => {
    const start = matchPhrase(words, 0, OPENERS);
    if (start === null) return [];

    const commaIndex = subject.start - 1;
    const [phrase] = listTermPhrases(words.slice(0, commaIndex), start, vocabulary);
    if (
      phrase?.range.start !== start ||
      phrase.range.end !== commaIndex ||
      phrase.term.kind !== 'concept'
    ) {
      return [];
    }

    const types = isHedgedOrNegated(words) ? (['mcq', 'short'] as const) : undefined;
    const score = SCORE - getContextPenalty(words);
    return [
      {
        term: phrase.term,
        ...cutWords(words, phrase.range),
        specificity: 'descriptive',
        isAboutTerm: true,
        score,
        types,
      },
    ];
  });
