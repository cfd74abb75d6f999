import { cutWords } from '@/features/generation/facts/cloze';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty, isNegated } from '@/features/generation/facts/self-contained';
import { getSubjectWords } from '@/features/generation/language/clause';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { joinWords } from '@/features/generation/language/word';
import { createTermFromWords } from '@/features/generation/terms/create-term';
import { isEstablishedTerm } from '@/features/generation/terms/vague-terms';

const SCORE = 6.5;
const DENYING_PREDICATE = /^(?:(?:is|are|do|does) not|(?:is|are|do|does)n['’]t|cannot|\w+s no) /;

/** "A raft does not have a keel", stated as true, so that "not" is no sign of a false statement. */
export const matchDenial: FactPattern = ({ clauses }, vocabulary) =>
  clauses.flatMap((clause): FactMatch[] => {
    const { words, subject, verbIndex } = clause;
    const isDenial = isNegated(words) && DENYING_PREDICATE.test(joinWords(words.slice(verbIndex)));
    if (!isDenial || subject.start > 0 || !isNounPhrase(getSubjectWords(clause))) return [];

    const term = createTermFromWords(getSubjectWords(clause), vocabulary);
    if (!isEstablishedTerm(term, vocabulary)) return [];
    return [
      {
        term,
        ...cutWords(words, subject),
        specificity: 'descriptive',
        score: SCORE - getContextPenalty(words),
        types: ['tf'],
        isDenial,
      },
    ];
  });
