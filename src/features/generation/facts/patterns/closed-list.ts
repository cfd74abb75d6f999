import type { FactPattern } from '@/features/generation/facts/fact';
import { readLabelTerm } from '@/features/generation/facts/label-term';
import { isSequenceTitle, readListTitle } from '@/features/generation/facts/list-title';
import { countWords, splitWords } from '@/features/generation/language/text';
import { isPluralNoun } from '@/features/generation/language/word';
import { NUMBER_WORDS } from '@/features/generation/language/word-lists';
import { isNumberedItem } from '@/features/generation/outline/build-outline';
import type { Term } from '@/features/generation/terms/term';
import { CLOZE_GAP } from '@/features/questions/question-format';

const SCORE = 7;
const MIN_ITEM_COUNT = 3;
const MAX_ITEM_COUNT = 6;
const MAX_ITEM_WORD_COUNT = 4;
/** "Three kinds" alone does not say of what. */
const MIN_TITLE_WORD_COUNT = 3;
const FAMILY_TITLE = /\b(?:branches|kinds|layers|phases|stages|types) of \w/i;
const OPEN_TITLE =
  /\b(?:common|below|examples?|following|he|one of|other|she|some|such|these|this)\b/i;
/** "Name three knots" has other answers, unlike "Name the three rigs". */
const OPEN_TASK = /^(?:give|list|name|state) (?!all |the )/i;

/** A short list that its title shows to be complete: "The three rigs", "Types of rig". */
export const matchClosedList: FactPattern = ({ node, index }, vocabulary) => {
  const siblings = node.parent?.children ?? [];
  const isLastItem = index === 0 && siblings.at(-1) === node;
  const title = isLastItem && vocabulary.language.isEnglish ? readListTitle(node) : null;
  if (!title || !isComplete(title.text, siblings.length)) return [];
  // The list would answer the questions on its order.
  if (isNumberedItem(node) && isSequenceTitle(title.text)) return [];

  const items = siblings
    .flatMap(({ label }) => readLabelTerm(label, vocabulary) ?? [])
    .filter(isPlainItem);
  const term = items[siblings.length - 1];
  if (!term) return [];

  const opening = `${title.text}: ${items
    .slice(0, -1)
    .map(({ text }) => text)
    .join(', ')}`;
  return [
    {
      term,
      clue: opening,
      question: `${opening} and ${CLOZE_GAP}.`,
      frame: null,
      specificity: 'unique',
      score: SCORE,
      types: ['short'],
      pool: 'closed lists',
      relatedSpan: title.sentence,
      quote: `${opening}, ${term.text}`,
    },
  ];
};

function isComplete(title: string, itemCount: number): boolean {
  const words = splitWords(title.toLowerCase());
  if (itemCount < MIN_ITEM_COUNT || itemCount > MAX_ITEM_COUNT) return false;
  if (words.length < MIN_TITLE_WORD_COUNT || OPEN_TITLE.test(title) || OPEN_TASK.test(title))
    return false;

  const countIndex = words.findIndex(
    (word) => word === NUMBER_WORDS[itemCount] || word === String(itemCount),
  );
  return (
    (countIndex >= 0 && words.slice(countIndex).some(isPluralNoun)) || FAMILY_TITLE.test(title)
  );
}

function isPlainItem({ text }: Term): boolean {
  return countWords(text) <= MAX_ITEM_WORD_COUNT && !text.includes('/');
}
