import { ABBREVIATION_POOL } from '@/features/generation/facts/patterns/abbreviation';
import type { QuestionBuilder } from '@/features/generation/questions/candidate';
import { buildClosedChoice } from '@/features/generation/questions/closed-choice';
import { buildContrastChoice } from '@/features/generation/questions/contrast-choice';
import { buildDescriptionChoice } from '@/features/generation/questions/description-choice';
import { buildExpansionChoice } from '@/features/generation/questions/expansion-choice';
import { buildTermChoice } from '@/features/generation/questions/term-choice';
import { isFactListDescription } from '@/features/generation/questions/term-question';

/** Offers four terms of one kind or else, in this order, four descriptions, fewer terms, or looser terms. */
export const buildMultipleChoice: QuestionBuilder = (fact, index) => {
  if (fact.claim) return buildClosedChoice(fact, index);
  if (fact.pool === ABBREVIATION_POOL) return buildExpansionChoice(fact, index);

  const termChoice = buildTermChoice(fact, index);
  if (termChoice?.hasCloseOptions && !termChoice.isReserve && !isFactListDescription(fact, index))
    return termChoice;

  return (
    buildDescriptionChoice(fact, index) ??
    (index.isFactList ? null : buildContrastChoice(fact, index)) ??
    termChoice
  );
};
