import type { Fact } from '@/features/generation/facts/fact';
import { isBodyNode, type OutlineNode } from '@/features/generation/outline/build-outline';
import { splitLabel } from '@/features/generation/outline/labels';
import { isUnmistakableTerm } from '@/features/generation/terms/technical-terms';
import { listMentions, type Vocabulary } from '@/features/generation/terms/vocabulary';

const MIN_LIST_ENTRY_COUNT = 3;
/** The peers that are looked at on each side of an entry. */
const NEIGHBOR_COUNT = 3;

/** "Bad luck: storms hit twice" labels a thought. A term recurs, or stands beside other entries. */
export function hasAdHocLabel({ entry, isRemark, term }: Fact, vocabulary: Vocabulary): boolean {
  if (!entry || !isBodyNode(entry) || term.kind !== 'concept' || !isRemark) return false;
  if (!vocabulary.language.isEnglish || isUnmistakableTerm(term)) return false;

  const neighbors = [...listNeighbors(entry, 'previous'), entry, ...listNeighbors(entry, 'next')];
  const entryCount = neighbors.filter(isEntry).length;
  const isPairOfEntries = entryCount === 2 && neighbors.length === 2;
  const isInList = entryCount >= MIN_LIST_ENTRY_COUNT || isPairOfEntries;
  return !isInList && listMentions(vocabulary, term.key).length === 1;
}

function listNeighbors(entry: OutlineNode, direction: 'previous' | 'next'): OutlineNode[] {
  const outermostSibling = entry.parent?.children.at(direction === 'next' ? -1 : 0);
  const neighbors: OutlineNode[] = [];
  let node: OutlineNode | null = entry;
  while (node && node !== outermostSibling && node.kind !== 'heading') {
    node = node[direction];
    if (node?.parent === entry.parent) neighbors.push(node);
    if (neighbors.length === NEIGHBOR_COUNT) break;
  }
  return neighbors;
}

function isEntry({ label, text, children }: OutlineNode): boolean {
  return label !== null && (children.length > 0 || !!splitLabel(text)?.description);
}
