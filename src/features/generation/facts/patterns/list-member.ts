import type { FactPattern } from '@/features/generation/facts/fact';
import { countWords, quoteText } from '@/features/generation/language/text';
import type { OutlineNode } from '@/features/generation/outline/build-outline';
import { isOrganizingLabel } from '@/features/generation/outline/labels';
import { createPhraseTerm } from '@/features/generation/terms/create-term';

const SCORE = 4.5;
const MAX_ITEM_WORD_COUNT = 3;
const MIN_SHORT_ITEM_SHARE = 0.75;
const MIN_ITEM_COUNT = 3;
const MAX_ITEM_COUNT = 12;

/** A short item of a titled list, asked against the items of the lists beside it. */
export const matchListMember: FactPattern = ({ node, index }, vocabulary) => {
  const list = node.parent;
  if (index > 0 || !node.label || !list?.label || list.pageIndex !== node.pageIndex) return [];
  if (
    !isShortItem(node) ||
    !isListOfShortItems(list) ||
    isOrganizingLabel(list.label) ||
    /[?？]$/.test(list.label)
  ) {
    return [];
  }

  return [
    {
      term: createPhraseTerm(node.label, vocabulary),
      clue: list.label,
      question: `Which of these do your notes list under ${quoteText(list.label)}?`,
      frame: null,
      specificity: 'unique',
      score: SCORE,
      types: ['mcq'],
      pool: `lists under ${list.parent?.text}`,
      relatedSpan: list.sentences[0],
      quote: `${list.label}: ${node.label}`,
    },
  ];
};

function isListOfShortItems({ children }: OutlineNode): boolean {
  return (
    children.length <= MAX_ITEM_COUNT &&
    children.filter(isShortItem).length >=
      Math.max(MIN_ITEM_COUNT, children.length * MIN_SHORT_ITEM_SHARE)
  );
}

function isShortItem({ kind, text }: OutlineNode): boolean {
  return (
    kind === 'listItem' && countWords(text) <= MAX_ITEM_WORD_COUNT && !/[:：?=(]| - /.test(text)
  );
}
