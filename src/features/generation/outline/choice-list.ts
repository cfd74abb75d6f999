import { trimFinalPunctuation } from '@/features/generation/language/text';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import { isEmphasizedLine } from '@/features/generation/outline/plain-headings';
import { ATTEMPTED_ANSWER } from '@/features/generation/outline/question-lines';
import { MCQ_OPTION_COUNT } from '@/features/questions/question-format';

const LETTER_MARKER = /^\(?([A-Fa-f])[.)]/;
const ANSWER_LINE = /^(?:correct )?(?:answer|ans)(?: is)? ?[:.-]? (.+)/i;
const ANSWER_LETTER = /^\(?([a-f])(?:$|[.):])/i;
const KEY_MARK = / ?(?:\*|[([](?:correct|answer|correct answer)[)\]])$/i;
const MAX_CHOICE_COUNT = 6;

/** The options below a question of a question bank. */
export type ChoiceList = {
  question: OutlineNode;
  choices: OutlineNode[];
  rightChoices: OutlineNode[];
};

/** Returns the list that `node` is an option of, with the key that a mark or an "Answer: B" line give. */
export function readChoiceList(node: OutlineNode): ChoiceList | null {
  if (!isChoiceLine(node)) return null;

  const choices = [
    ...listAdjacentChoices(node, 'previous').reverse(),
    node,
    ...listAdjacentChoices(node, 'next'),
  ];
  const question = choices[0]?.previous;
  const answer = question?.keyedAnswer?.text ?? readAnswerLine(choices.at(-1)?.next);
  const rightChoices = choices.filter(
    (choice) =>
      isMarkedChoice(choice) ||
      (answer
        ? isNamedBy(choice, answer)
        : isEmphasizedLine(choice) && choices.filter(isEmphasizedLine).length === 1),
  );
  const isKeyed =
    answer !== undefined ||
    (rightChoices.length > 0 && /\?|\b(?:choose|select)\b/i.test(question?.text ?? ''));
  const isLetteredQuiz =
    choices.length >= MCQ_OPTION_COUNT &&
    LETTER_MARKER.test(node.marker ?? '') &&
    question?.text.endsWith('?');
  return question && (isKeyed || isLetteredQuiz) ? { question, choices, rightChoices } : null;
}

/** Returns the option without the mark that shows it to be right. */
export function getChoiceText({ text }: OutlineNode): string {
  return trimFinalPunctuation(text.replace(KEY_MARK, ''));
}

function readAnswerLine(node: OutlineNode | null | undefined): string | undefined {
  const answerNode = ATTEMPTED_ANSWER.test(node?.text ?? '') ? node?.next : node;
  return ANSWER_LINE.exec(answerNode?.text ?? '')?.[1];
}

function isMarkedChoice({ marker = '', text }: OutlineNode): boolean {
  return marker.endsWith('[x]') || KEY_MARK.test(text);
}

/** Where the options are letters themselves, `answer` may name two of them. */
function isNamedBy({ marker = '', text }: OutlineNode, answer: string): boolean {
  const letter = ANSWER_LETTER.exec(answer)?.[1]?.toLowerCase();
  const hasLetter = !!letter && LETTER_MARKER.exec(marker)?.[1]?.toLowerCase() === letter;
  return (
    hasLetter ||
    trimFinalPunctuation(text).toLowerCase() === trimFinalPunctuation(answer).toLowerCase()
  );
}

function isChoiceLine({ marker = '' }: OutlineNode): boolean {
  return marker.endsWith(']') || LETTER_MARKER.test(marker);
}

function listAdjacentChoices(node: OutlineNode, direction: 'previous' | 'next'): OutlineNode[] {
  const choices: OutlineNode[] = [];
  for (
    let other = node[direction];
    other && isChoiceLine(other) && choices.length < MAX_CHOICE_COUNT;
    other = other[direction]
  ) {
    choices.push(other);
  }
  return choices;
}
