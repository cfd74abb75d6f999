import { sortBy, sumBy } from 'es-toolkit';

import type { Box, TextFragment } from '@/types/extraction';

export function getRight({ left, width }: Box): number {
  return left + width;
}

export function getBottom({ top, height }: Box): number {
  return top + height;
}

export function getCenterY({ top, height }: Box): number {
  return top + height / 2;
}

export function getBounds(boxes: readonly Box[]): Box {
  const left = Math.min(...boxes.map((box) => box.left));
  const top = Math.min(...boxes.map((box) => box.top));
  const width = Math.max(...boxes.map(getRight)) - left;
  const height = Math.max(...boxes.map(getBottom)) - top;
  return { left, top, width, height };
}

/** Negative where the boxes are apart. */
export function getHorizontalOverlap(first: Box, second: Box): number {
  return Math.min(getRight(first), getRight(second)) - Math.max(first.left, second.left);
}

export function isOnSameRow(first: Box, second: Box): boolean {
  const overlap = Math.min(getBottom(first), getBottom(second)) - Math.max(first.top, second.top);
  return overlap > Math.min(first.height, second.height) / 2;
}

/** Returns the median of `getValue`, with each item weighted by the length of its text. */
export function getTypicalValue<Item extends { text: string }>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  let remainingLength = sumBy(items, (item) => item.text.length) / 2;
  for (const item of sortBy(items, [getValue])) {
    remainingLength -= item.text.length;
    if (remainingLength <= 0) return getValue(item);
  }
  return 0;
}

/** The layout modules measure distances in multiples of this height, called em. */
export function getFontHeight(fragments: readonly TextFragment[]): number {
  return getTypicalValue(fragments, (fragment) => fragment.height);
}
