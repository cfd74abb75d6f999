import { isInParallelList } from '@/features/generation/facts/entry-list';
import type { FactPattern } from '@/features/generation/facts/fact';
import { readParentTerm } from '@/features/generation/facts/label-term';

/** One of several people with bullets of their own. The name is never asked, but can be a distractor. */
export const matchListedPerson: FactPattern = ({ node, index }, vocabulary) => {
  const isEntry = index === 0 && node.kind === 'listItem' && node.children.length > 0;
  const term = isEntry && isInParallelList(node) ? readParentTerm(node, vocabulary) : null;
  if (term?.kind !== 'person') return [];

  return [
    {
      term,
      clue: '',
      question: null,
      frame: null,
      specificity: 'descriptive',
      score: 0,
      entry: node,
    },
  ];
};
