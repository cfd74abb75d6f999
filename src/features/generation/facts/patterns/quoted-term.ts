import { cutTerm } from '@/features/generation/facts/cloze';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { joinWords } from '@/features/generation/language/word';

const SCORE = 5.5;
const QUOTED_TERM = /(?<=\b(?:the|an?|so-called) )["“]([a-z][a-z-]+(?: [a-z-]+){1,3})["”]/;

/** A term of art in quotes: "A ship must keep a “proper lookout” at all times". */
export const matchQuotedTerm: FactPattern = ({ text, clauses }, vocabulary) => {
  if (!QUOTED_TERM.test(text)) return [];

  return clauses.flatMap(({ words }): FactMatch[] => {
    const statement = joinWords(words);
    const match = QUOTED_TERM.exec(statement);
    if (!match) return [];
    const { 1: phrase = '', index } = match;
    const term = readLabelTerm(phrase, vocabulary);
    if (!term) return [];

    const cloze = cutTerm(
      term,
      { start: index, end: index + phrase.length },
      { text: statement.replace(QUOTED_TERM, '$1'), words },
    );
    return [
      {
        ...cloze,
        specificity: 'descriptive',
        score: SCORE - getContextPenalty(words),
        types: ['mcq', 'short'],
      },
    ];
  });
};
