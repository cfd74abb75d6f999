import type { OutlineNode } from '@/features/generation/outline/outline-node';

/** A few bullets without sub-bullets, below a short title. */
export type FlatList = { title: OutlineNode; items: OutlineNode[] };

const MAX_ITEM_COUNT = 10;

export function readFlatList(title: OutlineNode | null | undefined): FlatList | null {
  if (!title?.label || title.children.length > 2 * MAX_ITEM_COUNT) return null;
  // The first title of plain text also holds the later ones.
  const items = title.children.filter(({ kind }) => kind !== 'heading');
  const isFlat = items.every(({ kind, children }) => kind === 'listItem' && children.length === 0);
  return isFlat && items.length > 1 && items.length <= MAX_ITEM_COUNT ? { title, items } : null;
}

/** Returns up to `maxCount` lists on each side of `list`, with nothing else between them. */
export function listAdjacentLists(list: FlatList, maxCount: number): FlatList[] {
  return [findPreviousList, findNextList].flatMap((findNeighbor) => {
    const lists: FlatList[] = [];
    let neighbor = findNeighbor(list);
    while (neighbor?.title.kind === list.title.kind && lists.length < maxCount) {
      lists.push(neighbor);
      neighbor = findNeighbor(neighbor);
    }
    return lists;
  });
}

function findPreviousList({ title }: FlatList): FlatList | null {
  return readFlatList(title.previous?.parent);
}

function findNextList({ items }: FlatList): FlatList | null {
  return readFlatList(items.at(-1)?.next);
}
