import { isAnswerKeyTitle } from '@/features/generation/outline/answer-key';
import { isBodyNode, isNumberedItem } from '@/features/generation/outline/build-outline';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import { isQuestionText, isUnmarkedQuestion } from '@/features/generation/outline/question-lines';
import type { Sentence } from '@/features/notes/note-structure';

const ANSWER_HEADER = /^answer$/i;
const SECTION_TITLE = /^(?:part|section) (?:[A-F]$|\w{1,3}(?:[.:]| [-–]) )/i;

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
  if (answerIndex === 0 && followsUnansweredQuestion(answerNode)) return false;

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
