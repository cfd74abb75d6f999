import { cutWords } from '@/features/generation/facts/cloze';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import {
  isUnqualifiedClaim,
  reverseClaim,
  takeMainClaim,
} from '@/features/generation/facts/false-statement';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { getSubjectWords } from '@/features/generation/language/clause';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { findOpposite } from '@/features/generation/language/opposites';
import { createTermFromWords } from '@/features/generation/terms/create-term';
import { isEstablishedTerm } from '@/features/generation/terms/vague-terms';

const SCORE = 6.5;
/** "Cork is more buoyant" leaves unsaid what it is compared with. */
const OPEN_COMPARISON = / (?:is|are|an?|\w+ing) (?:more|less) (?!.* (?:than|in|at|for|with) )/;

/** A claim that one word turns into its opposite: "Cork is lighter than water". */
export const matchReversibleClaim: FactPattern = ({ clauses }, vocabulary) =>
  clauses.flatMap((clause): FactMatch[] => {
    const { subject, verbIndex } = clause;
    if (subject.start > 0 || !clause.words.some(({ text }) => findOpposite(text))) return [];
    const words = takeMainClaim(clause.words, verbIndex);
    const reversal = reverseClaim(words, verbIndex);
    if (!reversal || OPEN_COMPARISON.test(reversal.text)) return [];
    if (!isNounPhrase(getSubjectWords(clause)) || !isUnqualifiedClaim(words)) return [];

    const term = createTermFromWords(getSubjectWords(clause), vocabulary);
    if (!isEstablishedTerm(term, vocabulary) || term.kind === 'person') return [];
    return [
      {
        term,
        ...cutWords(words, subject),
        specificity: 'descriptive',
        score: SCORE - getContextPenalty(words),
        types: ['tf'],
        claim: { reversal, isPredictable: false },
      },
    ];
  });
