import { isBodyNode } from '@/features/generation/outline/build-outline';
import { readChoiceList } from '@/features/generation/outline/choice-list';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import { ATTEMPTED_ANSWER, isUnmarkedQuestion } from '@/features/generation/outline/question-lines';
import {
  closesWithRefutation,
  isBareVerdict,
  isInlineVerdict,
  mentionsTrueOrFalse,
  opensWithRefutation,
} from '@/features/generation/outline/verdicts';

const CORRECTION =
  /^(?:correction:|no,? wait|oops|scratch that|wait,? no|th(?:is|at) is (?:a myth|false|not true|wrong))(?!\w)/i;
const DOUBTING_TITLE = /^(?:common )?(?:myths?|misconceptions?|wrong|incorrect|false)$/i;
const CHOICE_QUESTION = /\bwhich (?:one )?of (?:the following|these)\b/i;
const ASSUMPTIONS_TITLE = /\bassumptions\b/i;
const MAX_ASSUMPTION_COUNT = 10;
const DOUBTING_MARKER = /^(?:Q|Question|Myth|Misconception) ?\d* ?[:.)] /;

/** Tells whether the notes quote a statement in order to test or refute it, and do not assert it. */
export function isDisputed(node: OutlineNode, sentenceIndex: number): boolean {
  if (!isBodyNode(node) || node.keyedQuestion) return false;

  const choiceList = readChoiceList(node);
  if (choiceList) return !choiceList.rightChoices.includes(node);

  const text = node.sentences[sentenceIndex]?.text ?? '';
  if (isBareVerdict(text) || isInlineVerdict(text)) return false;

  const nextText = (node.sentences[sentenceIndex + 1] ?? node.next?.sentences[0])?.text ?? '';
  return (
    node.keyedAnswer !== undefined ||
    DOUBTING_MARKER.test(text) ||
    ATTEMPTED_ANSWER.test(text) ||
    isUnmarkedQuestion(text) ||
    closesWithRefutation(text) ||
    isPremise(node, sentenceIndex) ||
    isInlineVerdict(node.sentences[sentenceIndex + 1]?.text ?? '') ||
    opensWithRefutation(nextText) ||
    CORRECTION.test(nextText) ||
    [node, node.parent, node.parent?.parent].some((block) => isDoubtingTitle(block?.label ?? '')) ||
    isChoice(node)
  );
}

/** Tells whether `node` is in a list of assumptions, which hold only within their model. */
export function isAssumption(node: OutlineNode): boolean {
  if (node.kind !== 'listItem') return false;
  let leadIn = node.previous;
  for (let count = 1; count < MAX_ASSUMPTION_COUNT && leadIn?.kind === 'listItem'; count += 1) {
    leadIn = leadIn.previous;
  }
  return [node.parent, leadIn].some((title) =>
    ASSUMPTIONS_TITLE.test(title?.sentences[0]?.text ?? ''),
  );
}

function isDoubtingTitle(label: string): boolean {
  return DOUBTING_TITLE.test(label) || mentionsTrueOrFalse(label);
}

/** Below "Which of the following is true?", most items are not. */
function isChoice({ kind, parent }: OutlineNode): boolean {
  if (kind !== 'listItem' || !parent) return false;
  return parent.children.length > 1 && CHOICE_QUESTION.test(parent.sentences.at(-1)?.text ?? '');
}

/** True for the first half of "The wind backs and you hold course. What happens?". */
function isPremise({ sentences }: OutlineNode, sentenceIndex: number): boolean {
  return (
    sentenceIndex === 0 &&
    sentences.length === 2 &&
    !!sentences[1]?.text.endsWith('?') &&
    !sentences[0]?.text.endsWith('?')
  );
}
