import { sumBy } from 'es-toolkit';

import { listContentStems } from '@/features/generation/language/text';
import { isCollectiveOption } from '@/features/questions/collective-options';
import type { QuestionDraft, QuestionType } from '@/types/question';

/** A way to answer without knowing the notes. `getCredit` is its chance of being right. */
type Baseline = {
  name: string;
  type: QuestionType;
  getCredit: (question: QuestionDraft) => number;
};

export const BASELINES: readonly Baseline[] = [
  {
    name: 'longest option',
    type: 'mcq',
    getCredit: (question) => guessBestOption(question, (option) => option.length),
  },
  {
    name: 'most overlap',
    type: 'mcq',
    getCredit: (question) =>
      guessBestOption(question, (option) => countOverlap(option, question.prompt)),
  },
  {
    name: 'never Both or None',
    type: 'mcq',
    getCredit: (question) =>
      guessBestOption(question, (option) => Number(!isCollectiveOption(option))),
  },
  {
    name: '"not" is False',
    type: 'tf',
    getCredit: ({ prompt, answer }) =>
      Number(/\bnot\b|n['’]t\b/i.test(prompt) === (answer === 'False')),
  },
  { name: 'always True', type: 'tf', getCredit: ({ answer }) => Number(answer === 'True') },
];

/** A tie is a random guess among the tied options. */
function guessBestOption(
  { options, answer }: QuestionDraft,
  rateOption: (option: string) => number,
): number {
  const bestRating = Math.max(...options.map(rateOption));
  const bestOptions = options.filter((option) => rateOption(option) === bestRating);
  return bestOptions.includes(answer) ? 1 / bestOptions.length : 0;
}

function countOverlap(option: string, prompt: string): number {
  const promptStems = listContentStems(prompt);
  return sumBy(listContentStems(option), (stem) => Number(promptStems.includes(stem)));
}
