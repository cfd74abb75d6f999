import { formatFront, removeFrontMarker } from '@/features/generation/facts/card';
import type { FactPattern } from '@/features/generation/facts/fact';
import { getChoiceText, readChoiceList } from '@/features/generation/outline/choice-list';
import { cleanLabel } from '@/features/generation/outline/labels';
import { createPhraseTerm } from '@/features/generation/terms/create-term';
import { CLOZE_GAP, MCQ_OPTION_COUNT } from '@/features/questions/question-format';

const SCORE = 9;
/** The app shuffles the options. */
const POSITION_REFERENCE = /\b(?:above|below)\b|\b[A-D] (?:and|&) [A-D]\b/;

/** The learner's own multiple-choice question, with its key marked or given as "Answer: B". */
export const matchChoiceCard: FactPattern = ({ node, index }, vocabulary) => {
  const list = index === node.sentences.length - 1 ? readChoiceList(node) : null;
  if (list?.rightChoices.length !== 1 || list.rightChoices[0] !== node) return [];

  const { question, choices } = list;
  const answer = getChoiceText(node);
  const wrongOptions = choices
    .filter((choice) => choice !== node && !POSITION_REFERENCE.test(choice.text))
    .map(getChoiceText)
    .slice(0, MCQ_OPTION_COUNT - 1);
  if (question.pageIndex !== node.pageIndex || POSITION_REFERENCE.test(answer)) return [];

  const front = cleanLabel(removeFrontMarker(question.text));
  const cloze = formatFront(front);
  const prompt = cloze.includes(CLOZE_GAP) ? cloze : front;
  return [
    {
      term: createPhraseTerm(answer, vocabulary),
      clue: prompt.replace(CLOZE_GAP, ''),
      question: prompt,
      frame: null,
      specificity: 'unique',
      score: SCORE,
      types: ['mcq'],
      claim: { reversal: null, isPredictable: false, choice: { prompt, answer, wrongOptions } },
      pool: 'choice cards',
      relatedSpan: question.sentences[0],
      quote: `${prompt} ${answer}`,
    },
  ];
};
