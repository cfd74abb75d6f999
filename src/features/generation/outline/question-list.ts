import { isAnswerKeyTitle } from '@/features/generation/outline/answer-key';
import { isBodyNode, isNumberedItem } from '@/features/generation/outline/build-outline';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import { isEmphasizedLine } from '@/features/generation/outline/plain-headings';
import { isQuestionText, isUnmarkedQuestion } from '@/features/generation/outline/question-lines';
import type { Sentence } from '@/features/notes/note-structure';

const ANSWER_HEADER = /^answer$/i;
const SECTION_TITLE = /^(?:part|section) (?:[A-F]$|\w{1,3}(?:[.:]| [-–]) )/i;
const MAX_ALTERNATING_NODE_COUNT = 40;

/** A lone question in prose is rhetorical. In a list, another comes right before or after. */
export function isInQuestionList(answerNode: OutlineNode, answerIndex: number): boolean {
  const isFirstOfSeveral =
    answerNode.kind === 'listItem' &&
    answerIndex === 0 &&
    (answerNode.parent?.children.length ?? 0) > 1 &&
    !answerNode.next?.text.includes('?');
  if (answerNode.kind === 'tableRow') {
    if (ANSWER_HEADER.test(answerNode.parent?.sentences[answerIndex]?.text ?? '')) return true;

    // Further cells answer the same question for other columns or, without a header, add hints.
    const comparesColumns =
      answerNode.sentences.length > 2 && answerNode.parent?.kind === 'tableHeader';
    return answerIndex === 1 && !comparesColumns;
  }
  if (!isBodyNode(answerNode) || isFirstOfSeveral) return false;
  if (
    answerIndex === 0 &&
    (followsUnansweredQuestion(answerNode) ||
      isEmphasizedTitle(answerNode) ||
      precedesItsQuestion(answerNode))
  )
    return false;
  if (answerIndex === 1 && hasEmphasizedAnswer(answerNode)) return true;
  // A lone colon after a gap may belong to the sentence.
  if (hasColonAnswer(answerNode) && answerNode.text.includes('___')) {
    return [answerNode.previous, answerNode.next].some(hasColonAnswer);
  }

  const previousQuestionNode =
    answerIndex > 0 ? answerNode.previous : answerNode.previous?.previous?.previous;
  const neighbors = [
    answerNode.sentences[answerIndex - 3],
    answerNode.sentences[answerIndex + 1],
    answerNode.next?.sentences[0],
    previousQuestionNode?.sentences[0],
  ];
  // In an outline, a bullet that lacks its question mark is more often a talking point.
  const isOutline = answerNode.kind === 'listItem';
  return neighbors.some(
    (neighbor) => isQuestion(neighbor) && !(isOutline && isUnmarkedQuestion(neighbor?.text ?? '')),
  );
}

/** A question follows an emphasized answer, while a bullet follows a title. */
function isEmphasizedTitle(node: OutlineNode): boolean {
  const { kind, next } = node;
  const precedesBullet = next?.kind === 'listItem' && !isQuestion(next.sentences.at(-1));
  return (
    kind === 'paragraph' &&
    isEmphasizedLine(node) &&
    precedesBullet &&
    !isQuestion(node.sentences[0])
  );
}

/** Where bullets and questions alternate from a bullet to a question, each answer comes first. */
function precedesItsQuestion(node: OutlineNode): boolean {
  const lastNode = node.kind === 'listItem' ? findAlternationEnd(node, 'next') : null;
  return (
    lastNode?.kind === 'paragraph' &&
    isQuestion(lastNode.sentences[0]) &&
    findAlternationEnd(node, 'previous')?.kind === 'listItem'
  );
}

/** Follows alternating bullets and paragraphs in `direction`, and returns the last before a title. */
function findAlternationEnd(
  start: OutlineNode,
  direction: 'previous' | 'next',
): OutlineNode | null {
  let node = start;
  for (let count = 0; count < MAX_ALTERNATING_NODE_COUNT; count += 1) {
    const neighbor = node[direction];
    if (!neighbor || neighbor.kind === 'heading' || isEmphasizedTitle(neighbor)) return node;
    if (neighbor.kind === node.kind || !isBodyNode(neighbor)) return null;
    node = neighbor;
  }
  return null;
}

/** True for the bullet "Which side is port? **Left**". */
function hasEmphasizedAnswer({ kind, sentences }: OutlineNode): boolean {
  return (
    kind === 'listItem' &&
    sentences.length === 2 &&
    isEmphasizedLine({ sentences: sentences.slice(1) })
  );
}

function hasColonAnswer(node: OutlineNode | null): boolean {
  return node?.sentences.at(-1)?.text.startsWith(': ') ?? false;
}

/** On a worksheet, the line after a question is a title or the next task. */
function followsUnansweredQuestion(node: OutlineNode): boolean {
  const question = node.previous;
  if (!question || isAnswerKeyTitle(node) || SECTION_TITLE.test(node.text)) return true;
  if (question.kind !== 'listItem' || node.parent === question) return false;

  const isNextTask = isNumberedItem(question) && isNumberedItem(node);
  return (
    isNextTask ||
    (question.previous?.kind === 'listItem' && isQuestion(question.previous.sentences.at(-1)))
  );
}

function isQuestion(sentence: Sentence | undefined): boolean {
  return isQuestionText(sentence?.text ?? '');
}
