import { lowerFirst } from 'es-toolkit';

import type { FactPattern } from '@/features/generation/facts/fact';
import { describeSwap } from '@/features/generation/facts/false-statement';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import { hasArrow, splitAtArrows } from '@/features/generation/language/arrows';
import { findNounLemma } from '@/features/generation/language/lexicon';
import { findOpposite } from '@/features/generation/language/opposites';
import { capitalizeText } from '@/features/generation/language/text';
import { isPluralNoun } from '@/features/generation/language/word';
import { isBodyNode } from '@/features/generation/outline/build-outline';
import { createPhraseTerm } from '@/features/generation/terms/create-term';
import { getHeadNoun } from '@/features/generation/terms/term-classes';
import { CLOZE_GAP } from '@/features/questions/question-format';

const SCORE = 6.5;
const DEGREE =
  '(?:high|low|more|less|(?:bigg|fast|high|larg|long|low|short|slow|small|strong|weak)er)';
const CAUSE = new RegExp(`(?:^|[,:] )(${DEGREE}(?: [\\w-]+){1,3})$`, 'i');
const EFFECT = new RegExp(`^(${DEGREE}) ((?:\\w+ of )?[\\w-]+(?: [\\w-]+){0,2})$`, 'i');
const VERTICAL_ARROW = /^([↑↓]) ?(.+)|^(.+?) ?([↑↓])$/;
const OTHER_DEGREES = ['the same', 'no'];

/**
 * One quantity that follows another, with arrows: "more sail -> more heel -> less comfort".
 * Only the first link is read, since a later step may be a remedy or a feedback that reverses it.
 */
export const matchShorthandChange: FactPattern = ({ node, text }, vocabulary) => {
  if (!isBodyNode(node) || !hasArrow(text)) return [];

  const [firstStep = '', secondStep = ''] = splitAtArrows(text).map(spellOutArrow);
  const [effect, degree = '', quantity] = EFFECT.exec(secondStep) ?? [];
  const isNamedCause = /[↑↓]/.test(text) && !!readLabelTerm(firstStep, vocabulary);
  const cause = effect && (isNamedCause ? firstStep : CAUSE.exec(firstStep)?.[1]);
  const opposite = findOpposite(degree.toLowerCase());
  if (!effect || !cause || !opposite || !findNounLemma(getHeadNoun(effect))) return [];

  const opening = `${capitalizeText(cause)} ${isPluralNoun(getHeadNoun(cause)) ? 'lead' : 'leads'} to `;
  return [
    {
      term: createPhraseTerm(lowerFirst(effect), vocabulary),
      clue: `${cause} ${quantity}`,
      question: null,
      frame: { before: opening, after: '.', takesArticle: false },
      specificity: 'unique',
      score: SCORE,
      types: ['mcq', 'tf'],
      claim: {
        reversal: {
          text: `${opening}${opposite} ${quantity}.`,
          change: describeSwap(degree, opposite),
        },
        isPredictable: false,
        choice: {
          prompt: `${opening}${CLOZE_GAP}.`,
          answer: effect,
          wrongOptions: [opposite, ...OTHER_DEGREES].map((other) => `${other} ${quantity}`),
        },
      },
      pool: 'linked changes',
    },
  ];
};

/** "↑ speed" and "speed ↑" give "higher speed". */
function spellOutArrow(step: string): string {
  return step.replace(VERTICAL_ARROW, `${step.includes('↑') ? 'higher' : 'lower'} $2$3`);
}
