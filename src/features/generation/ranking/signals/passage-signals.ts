import { isInHomogeneousList } from '@/features/generation/facts/entry-list';
import type { Fact } from '@/features/generation/facts/fact';
import { listAncestors } from '@/features/generation/outline/build-outline';
import type { Signals } from '@/features/generation/ranking/signals/signals';

const MAX_NESTING_DEPTH = 2;

/** Measures the line of the notes that a question comes from. */
export function measurePassage({ sentence, entry }: Fact): Signals {
  const { text, node, emphases } = sentence;
  const parentBlocks = listAncestors(node).filter(({ kind }) => kind !== 'heading');

  return {
    isPunctuated: /[.?]$/.test(text),
    opensWithEmphasis: emphases[0]?.start === 0,
    nestingDepth: Math.min(parentBlocks.length, MAX_NESTING_DEPTH),
    isTableCell: node.kind === 'tableRow',
    isInHomogeneousList: entry !== undefined && isInHomogeneousList(entry),
  };
}
