import { countWords, getPhraseKey, isTitleCase } from '@/features/generation/language/text';
import { linkAnswerKeys } from '@/features/generation/outline/answer-key';
import { linkDateLines } from '@/features/generation/outline/date-lines';
import { cleanLabel, isLabelShaped, splitLabel } from '@/features/generation/outline/labels';
import type { OutlineNode, PageBlock } from '@/features/generation/outline/outline-node';
import {
  describesLineAbove,
  isCourseTitle,
  isEmphasizedLine,
  isPlainHeading,
} from '@/features/generation/outline/plain-headings';
import { isQuestionText } from '@/features/generation/outline/question-lines';
import { isUnruledHeader } from '@/features/generation/outline/unruled-header';
import { isDate } from '@/features/generation/terms/dates';
import { isTableBlock, type Block } from '@/features/notes/note-structure';
import type { TimeSlicer } from '@/lib/time-slicer';

const TITLE_RANK = 1;
/** The rank of a line that is a heading only by its shape. */
export const PLAIN_HEADING_RANK = 7;
const BODY_RANK = 10;
const MAX_QUESTION_SENTENCE_COUNT = 2;
const MIN_STATEMENT_WORD_COUNT = 5;
/** The first heading of longer notes usually covers only their first chapter. */
const MAX_TITLED_BLOCK_COUNT = 150;

/** Nests the blocks of all pages. `isStatement` tells an unpunctuated sentence from a heading. */
export async function buildOutline(
  blocks: readonly PageBlock[],
  slicer: TimeSlicer,
  isStatement: (block: PageBlock) => boolean,
): Promise<OutlineNode[]> {
  const hasMarkedHeadings = blocks.filter((block) => block.kind === 'heading').length > 1;
  const nodes: OutlineNode[] = [];
  await slicer.mapItems(blocks, (block, index) => {
    const previousNode = nodes[index - 1];
    const canBeHeading =
      (!hasMarkedHeadings || isEmphasizedLine(block)) && index < blocks.length - 1;
    const isHeading =
      canBeHeading &&
      (isCourseTitle(block, index) ||
        (!continuesText(block, previousNode) &&
          isPlainHeading(block) &&
          !describesLineAbove(blocks, index) &&
          !isStatement(block)));
    const canBeTitle = index === 0 && blocks.length <= MAX_TITLED_BLOCK_COUNT;
    const kind = isUnruledHeader(blocks, index) ? 'tableHeader' : block.kind;
    const node = createNode(isHeading ? convertToHeading(block, canBeTitle) : { ...block, kind });

    let parent = previousNode ?? null;
    while (parent && !canContain(parent, node)) parent = parent.parent;
    node.parent = parent;
    node.previous = previousNode ?? null;
    parent?.children.push(node);
    if (previousNode) previousNode.next = node;
    nodes.push(node);
  });
  linkAnswerKeys(nodes);
  linkDateLines(nodes);
  return nodes;
}

/** Returns the ancestors of `node`, nearest first. */
export function listAncestors(node: OutlineNode): OutlineNode[] {
  const ancestors: OutlineNode[] = [];
  for (let ancestor = node.parent; ancestor; ancestor = ancestor.parent) ancestors.push(ancestor);
  return ancestors;
}

export function findNearestHeading(node: OutlineNode): OutlineNode | undefined {
  return listAncestors(node).find(({ kind }) => kind === 'heading');
}

export function isBodyNode({ kind }: OutlineNode): boolean {
  return kind === 'paragraph' || kind === 'listItem';
}

/** True for the answer to a question, for a line indented below a date, and for a long line among others with no full stop. */
function continuesText(
  { level, sentences: [sentence] }: Block,
  previousNode?: OutlineNode,
): boolean {
  const text = sentence?.text ?? '';
  const followsOpenLine = previousNode?.kind === 'paragraph' && /\w$/.test(previousNode.text);
  return (
    isQuestionNode(previousNode) ||
    [previousNode, previousNode?.parent].some(
      (node) => node && isDate(node.text) && level > node.level,
    ) ||
    (followsOpenLine && countWords(text) >= MIN_STATEMENT_WORD_COUNT && !isTitleCase(text))
  );
}

function isQuestionNode(node: OutlineNode | null | undefined): boolean {
  if (!node || node.sentences.length > MAX_QUESTION_SENTENCE_COUNT) return false;
  return isQuestionText(node.text);
}

function createNode(block: PageBlock): OutlineNode {
  const text = block.sentences.map((sentence) => sentence.text).join(' ');
  const label = readLabel(block, text);
  const labelKey = label && getPhraseKey(label);
  return {
    ...block,
    text,
    label,
    labelKey,
    parent: null,
    children: [],
    previous: null,
    next: null,
  };
}

function readLabel(block: Block, text: string): string | null {
  const [firstSentence] = block.sentences;
  if (!firstSentence || isTableBlock(block)) return null;
  if (block.kind === 'heading') return cleanLabel(text);

  const label = splitLabel(firstSentence.text)?.label ?? text;
  return isLabelShaped(label) ? cleanLabel(label) : null;
}

function convertToHeading(block: PageBlock, canBeTitle: boolean): PageBlock {
  const isTitle =
    canBeTitle && !/^(?:\d|I\b|(?:chapter|part|unit) )/i.test(block.sentences[0]?.text ?? '');
  return { ...block, kind: 'heading', level: isTitle ? TITLE_RANK : PLAIN_HEADING_RANK };
}

function canContain(parent: OutlineNode, child: OutlineNode): boolean {
  if (isTableBlock(parent)) return parent.kind === 'tableHeader' && child.kind === 'tableRow';
  const isFinishedParagraph =
    parent.kind === 'paragraph' && (parent.text.endsWith('.') || isQuestionNode(parent.previous));
  if (isFinishedParagraph && child.level <= parent.level) return false;
  return getRank(parent) < getRank(child);
}

function getRank({ kind, level }: Block): number {
  if (kind === 'heading') return level;
  // A list belongs to the paragraph that introduces it, also at the same indentation.
  return BODY_RANK + 2 * level + (kind === 'listItem' ? 1 : 0);
}

export function isNumberedItem({ marker = '' }: Block): boolean {
  return /\d/.test(marker);
}

/** Lists up to `maxCount` nodes of the kind of `node` that adjoin it in `direction`, nearest first. */
export function listAdjacentNodes(
  node: OutlineNode,
  direction: 'previous' | 'next',
  maxCount: number,
): OutlineNode[] {
  const neighbor = node[direction];
  return neighbor?.kind === node.kind && maxCount > 0
    ? [neighbor, ...listAdjacentNodes(neighbor, direction, maxCount - 1)]
    : [];
}
