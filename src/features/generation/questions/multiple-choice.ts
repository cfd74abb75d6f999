import { ABBREVIATION_POOL } from '@/features/generation/facts/patterns/abbreviation';
import type { QuestionBuilder } from '@/features/generation/questions/candidate';
import { buildClosedChoice } from '@/features/generation/questions/closed-choice';
import { buildContrastChoice } from '@/features/generation/questions/contrast-choice';
import { buildDescriptionChoice } from '@/features/generation/questions/description-choice';
import { buildExpansionChoice } from '@/features/generation/questions/expansion-choice';
import { buildTermChoice } from '@/features/generation/questions/term-choice';
import { isFactListDescription } from '@/features/generation/questions/term-question';

/** Terms are quicker to read, so descriptions are offered only where they are clearly better. */
const DESCRIPTION_CHOICE_PENALTY = 0.5;

/** Offers terms where the notes have three more of the answer's kind, and otherwise descriptions. */
export const buildMultipleChoice: QuestionBuilder = (fact, index) => {
  if (fact.claim) return buildClosedChoice(fact, index);
  if (fact.pool === ABBREVIATION_POOL) return buildExpansionChoice(fact, index);

  const termChoice = buildTermChoice(fact, index);
  if (termChoice?.hasCloseOptions && !termChoice.isReserve && !isFactListDescription(fact, index))
    return termChoice;

  const descriptionChoice = buildDescriptionChoice(fact, index);
  if (descriptionChoice)
    return { ...descriptionChoice, score: descriptionChoice.score - DESCRIPTION_CHOICE_PENALTY };

  return termChoice && !termChoice.isReserve
    ? termChoice
    : (buildContrastChoice(fact, index) ?? termChoice);
};
