import type { NotesProfile } from '@/features/generation/facts/notes-profile';
import { ABBREVIATION_POOL } from '@/features/generation/facts/patterns/abbreviation';
import type { Candidate } from '@/features/generation/questions/candidate';
import type { Signals } from '@/features/generation/ranking/signals/signals';

/** Measures how a question was made. */
export function measureForm(
  { form, fact, score, isReserve }: Candidate,
  { isFactList }: NotesProfile,
): Signals {
  return {
    ruleScore: score,
    isTermChoice: form === 'termChoice',
    isClosedChoice: form === 'closedChoice',
    isDescriptiveContrast: form === 'contrastChoice' && fact.specificity === 'descriptive',
    isTrueStatement: form === 'trueStatement',
    isClaim: fact.claim !== undefined,
    isTrueListedFact: form === 'trueStatement' && isFactList,
    isReserveDescriptionChoice: isReserve && form === 'descriptionChoice',
    isReserveStatement: isReserve && (form === 'trueStatement' || form === 'falseStatement'),
    isReserveNarrowGap: isReserve && form === 'narrowGap',
    hasUniqueClue: fact.specificity === 'unique',
    isAbbreviation: fact.pool === ABBREVIATION_POOL,
  };
}
