import { intersection } from 'es-toolkit';

import { shortenDescription } from '@/features/generation/facts/clean-text';
import {
  askForComparedTerm,
  differsFrom,
  isDenial,
  MAX_COMPARED_TERM_COUNT,
} from '@/features/generation/facts/comparison';
import type { FactPattern } from '@/features/generation/facts/fact';
import { readParentTerm } from '@/features/generation/facts/label-term';
import { hasOppositeStem } from '@/features/generation/language/opposites';
import { countWords, isTitleCase, listContentStems } from '@/features/generation/language/text';
import {
  listAdjacentLists,
  readFlatList,
  type FlatList,
} from '@/features/generation/outline/adjacent-lists';
import { isOrganizingLabel, splitLabel } from '@/features/generation/outline/labels';
import type { OutlineNode } from '@/features/generation/outline/outline-node';

const MIN_PARALLEL_SHARE = 0.5;
/** `matchRecordField` words a longer value better. */
const MAX_FIELD_VALUE_WORD_COUNT = 4;

/** A bullet that a list beside it answers: "high speed" below "Sloop", "low speed" below "Barge". */
export const matchComparedBullet: FactPattern = ({ node, index }, vocabulary) => {
  const isBullet = node.kind === 'listItem' && index === 0 && vocabulary.language.isEnglish;
  const list = isBullet ? readFlatList(node.parent) : null;
  const termSentence = list?.title.sentences[0];
  if (!list || !termSentence || list.title.pageIndex !== node.pageIndex) return [];

  const text = shortenDescription(node.text);
  const otherLists = listAdjacentLists(list, MAX_COMPARED_TERM_COUNT - 1);
  const counterparts = otherLists.flatMap((otherList) => {
    const item = findCounterpart(text, otherList);
    const term =
      item && areCompared(list, otherList) && readParentTerm(otherList.title, vocabulary);
    return term ? { term, text: item.text } : [];
  });
  if (counterparts.length === 0 || otherLists.some((otherList) => repeatsPoint(otherList, text)))
    return [];

  const term = readParentTerm(list.title, vocabulary);
  return term
    ? askForComparedTerm({
        term,
        text,
        counterparts: counterparts.slice(0, MAX_COMPARED_TERM_COUNT - 1),
        entry: list.title,
        termSentence,
      })
    : [];
};

/** Two lists compare their terms when about half of their points answer each other. */
function areCompared({ items }: FlatList, otherList: FlatList): boolean {
  const answeredCount = items.filter(({ text }) => findCounterpart(text, otherList)).length;
  return answeredCount >= Math.max(2, items.length * MIN_PARALLEL_SHARE);
}

/** What "carries no cargo" also "carries no cargo on deck". */
function repeatsPoint({ items }: FlatList, text: string): boolean {
  return items.some(
    (item) => !differsFrom(text, item.text) || (isDenial(text) && !differsFrom(item.text, text)),
  );
}

function findCounterpart(text: string, { items }: FlatList): OutlineNode | undefined {
  const field = splitLabel(text);
  if (field) {
    const isBrief =
      countWords(field.description) <= MAX_FIELD_VALUE_WORD_COUNT &&
      !isOrganizingLabel(field.label);
    return isBrief ? items.find(({ label }) => label === field.label) : undefined;
  }
  return isTitleCase(text) ? undefined : items.find((item) => areParallelPoints(text, item.text));
}

/** True where half of the words are the same or opposite, or one point denies the other. */
function areParallelPoints(text: string, otherText: string): boolean {
  const [stems, otherStems] = [listContentStems(text), listContentStems(otherText)];
  const matchCount =
    intersection(stems, otherStems).length + (hasOppositeStem(stems, otherStems) ? 1 : 0);
  if (matchCount === 0) return false;

  const lengths = [stems.length, otherStems.length];
  const comparedCount =
    isDenial(text) === isDenial(otherText) ? Math.max(...lengths) : Math.min(...lengths);
  return matchCount >= comparedCount * MIN_PARALLEL_SHARE;
}
