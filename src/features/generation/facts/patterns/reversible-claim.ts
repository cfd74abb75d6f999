import {
  createClaimMatch,
  listGeneralClauses,
  readClaimSubject,
} from '@/features/generation/facts/claim';
import { askForDirection } from '@/features/generation/facts/direction';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { isUnqualifiedClaim, takeMainClaim } from '@/features/generation/facts/false-statement';
import { reverseClaim } from '@/features/generation/facts/reverse-claim';

const SCORE = 6.5;
/** "Cork is more buoyant" leaves unsaid what it is compared with. */
const OPEN_COMPARISON =
  / (?:is|are|was|were|an?|becomes?|even|much|slightly|(?:receive|require|take)s?|\w+ing) (?:more|less|fewer) (?!.* (?:than|in|at|for|with) )/;

/** A claim that one change turns into its opposite: "Cork is lighter than water". */
export const matchReversibleClaim: FactPattern = (sentence, vocabulary) =>
  listGeneralClauses(sentence, vocabulary).flatMap((clause): FactMatch[] => {
    const words = takeMainClaim(clause.words, clause.verbIndex);
    // Magnets both attract and repel, so a bare verb has no false opposite.
    if (words.length === 2) return [];

    const reversal = reverseClaim(words, clause.verbIndex);
    if (!reversal || !isUnqualifiedClaim(words) || OPEN_COMPARISON.test(reversal.text)) return [];

    const term = readClaimSubject(clause, vocabulary);
    if (!term || term.kind === 'person') return [];

    const claim = {
      reversal,
      isPredictable: false,
      choice: askForDirection(words, clause.verbIndex),
    };
    return [createClaimMatch(clause, { term, words, score: SCORE, claim })];
  });
