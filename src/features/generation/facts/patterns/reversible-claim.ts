import { createClaimMatch, readClaimSubject } from '@/features/generation/facts/claim';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import {
  isUnqualifiedClaim,
  reverseClaim,
  takeMainClaim,
} from '@/features/generation/facts/false-statement';
import { findOpposite } from '@/features/generation/language/opposites';

const SCORE = 6.5;
/** "Cork is more buoyant" leaves unsaid what it is compared with. */
const OPEN_COMPARISON = / (?:is|are|an?|\w+ing) (?:more|less) (?!.* (?:than|in|at|for|with) )/;

/** A claim that one word turns into its opposite: "Cork is lighter than water". */
export const matchReversibleClaim: FactPattern = ({ clauses }, vocabulary) =>
  clauses.flatMap((clause): FactMatch[] => {
    if (!clause.words.some(({ text }) => findOpposite(text))) return [];
    const term = readClaimSubject(clause, vocabulary);
    if (!term || term.kind === 'person') return [];

    const words = takeMainClaim(clause.words, clause.verbIndex);
    const reversal = isUnqualifiedClaim(words) ? reverseClaim(words, clause.verbIndex) : null;
    if (!reversal || OPEN_COMPARISON.test(reversal.text)) return [];

    const claim = { reversal, isPredictable: false };
    return [createClaimMatch(clause, { term, words, score: SCORE, claim })];
  });
