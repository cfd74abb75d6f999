import { takeRight, zip } from 'es-toolkit';

import type { OutlineNode } from '@/features/generation/outline/outline-node';
import { readCardNumber } from '@/features/generation/outline/question-lines';
import { countKeyVerdicts } from '@/features/generation/outline/verdicts';
import { isTableBlock } from '@/features/notes/note-structure';

const ANSWER_KEY_TITLE =
  /^(?:(?:\w+ )?answer(?:s| key| sheet)|key|mark scheme|solutions)(?: \(.*\))?:?$/i;

export function isAnswerKeyTitle({ text }: OutlineNode): boolean {
  return ANSWER_KEY_TITLE.test(text);
}

/** Links the items of each answer key to the questions before it, where all their numbers agree. */
export function linkAnswerKeys(nodes: readonly OutlineNode[]): void {
  const numberedItems: OutlineNode[] = [];
  for (const node of nodes) {
    if (getItemNumber(node)) numberedItems.push(node);
    const verdictCount = isTableBlock(node) ? 0 : countKeyVerdicts(node.text);
    for (const item of takeRight(numberedItems, verdictCount)) item.keyedAnswer ??= node;
    if (!isAnswerKeyTitle(node)) continue;

    const answers = listAnswers(node);
    const pairs = zip(numberedItems.slice(-answers.length), answers);
    const isAligned = pairs.every(
      ([question, answer]) => getItemNumber(question) === getItemNumber(answer),
    );
    if (answers.length < 2 || !isAligned) continue;

    for (const [question, answer] of pairs) {
      question.keyedAnswer = answer;
      answer.keyedQuestion = question;
    }
  }
}

function listAnswers(title: OutlineNode): OutlineNode[] {
  const answers: OutlineNode[] = [];
  for (let node = title.next; node && getItemNumber(node); node = node.next) answers.push(node);
  return answers;
}

function getItemNumber(node: OutlineNode | undefined): string | undefined {
  return node?.marker?.replace(/\D/g, '') ?? readCardNumber(node?.text ?? '');
}
