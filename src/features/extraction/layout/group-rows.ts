import { sortBy } from 'es-toolkit';

import {
  getBottom,
  getBounds,
  getCenterY,
  isOnSameRow,
} from '@/features/extraction/layout/geometry';
import type { TextFragment } from '@/types/extraction';

const MAX_STACK_GAP_EM = 0.7;

/** `top` and `height` are those of the longest segment; `segments` run from left to right. */
export type Row = TextFragment & { segments: TextFragment[] };

/** Returns the rows from top to bottom. */
export function groupRows(segments: readonly TextFragment[]): Row[] {
  const groups: { longestSegment: TextFragment; members: TextFragment[] }[] = [];
  for (const segment of sortBy(segments, [getCenterY])) {
    const group = groups.at(-1);
    if (group && isOnSameRow(group.longestSegment, segment)) {
      group.members.push(segment);
      if (segment.text.length > group.longestSegment.text.length) group.longestSegment = segment;
    } else {
      groups.push({ longestSegment: segment, members: [segment] });
    }
  }

  return groups.map(({ longestSegment: { top, height }, members }) => {
    const rowSegments = sortBy(members, ['left']);
    const text = rowSegments.map((segment) => segment.text).join(' ');
    return { ...getBounds(members), top, height, text, segments: rowSegments };
  });
}

/** Groups consecutive rows that are set as closely as the lines of one paragraph or cell. */
export function groupStacks(rows: readonly Row[]): Row[][] {
  const stacks: Row[][] = [];
  let bottom = -Infinity;
  for (const row of rows) {
    if (row.top - bottom > MAX_STACK_GAP_EM * row.height) stacks.push([]);
    stacks.at(-1)?.push(row);
    bottom = getBottom(row);
  }
  return stacks;
}
