import type { NoteSentence } from '@/features/generation/analyze-notes';
import { listAdjacentNodes } from '@/features/generation/outline/build-outline';
import type { Sentence } from '@/features/notes/note-structure';

/** Lists the sentences before this one in its own block and in up to `nodeCount` blocks of its page. */
export function listEarlierSentences({ node, index }: NoteSentence, nodeCount: number): Sentence[] {
  const earlierNodes = listAdjacentNodes(node, 'previous', nodeCount)
    .filter(({ pageIndex }) => pageIndex === node.pageIndex)
    .reverse();
  return [...earlierNodes.flatMap(({ sentences }) => sentences), ...node.sentences.slice(0, index)];
}
