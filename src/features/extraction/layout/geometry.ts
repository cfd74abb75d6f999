import { sortBy, sumBy } from 'es-toolkit';

import type { Box, TextFragment } from '@/types/extraction';

const MAX_ALIGNMENT_OFFSET_EM = 0.3;

export function getRight({ left, width }: Box): number {
  return left + width;
}

export function getBottom({ top, height }: Box): number {
  return top + height;
}

export function getCenterX({ left, width }: Box): number {
  return left + width / 2;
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

/** Whether the centre of the smaller box lies within the height of the larger one. */
export function isOnSameRow(first: Box, second: Box): boolean {
  const centerOffset = first.top - second.top + (first.height - second.height) / 2;
  return Math.abs(centerOffset) < Math.max(first.height, second.height) / 2;
}

/** Whether the boxes have the same vertical centre. */
export function areCentered(first: Box, second: Box, fontHeight: number): boolean {
  return Math.abs(getCenterY(first) - getCenterY(second)) < MAX_ALIGNMENT_OFFSET_EM * fontHeight;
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
