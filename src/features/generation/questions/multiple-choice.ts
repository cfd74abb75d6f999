import { ABBREVIATION_POOL } from '@/features/generation/facts/patterns/abbreviation';
import type { QuestionBuilder } from '@/features/generation/questions/candidate';
import { buildClosedChoice } from '@/features/generation/questions/closed-choice';
import { buildContrastChoice } from '@/features/generation/questions/contrast-choice';
import { buildDescriptionChoice } from '@/features/generation/questions/description-choice';
import { buildExpansionChoice } from '@/features/generation/questions/expansion-choice';
import { buildTermChoice } from '@/features/generation/questions/term-choice';

/** Offers four terms of one kind or else, in this order, four descriptions, fewer terms, or looser terms. */
export const buildMultipleChoice: QuestionBuilder = (fact, index) => {
  if (fact.claim) return buildClosedChoice(fact, index);
  if (fact.pool === ABBREVIATION_POOL) return buildExpansionChoice(fact, index);

  const termChoice = buildTermChoice(fact, index);
  if (termChoice?.hasCloseOptions && !termChoice.isReserve) return termChoice;

  const descriptionChoice = buildDescriptionChoice(fact, index);
  if (descriptionChoice?.isReserve === false) return descriptionChoice;

  const looseChoice =
    termChoice?.isReserve === false ? termChoice : (descriptionChoice ?? termChoice);
  return buildContrastChoice(fact, index) ?? looseChoice;
};
