import { maxBy, sortBy } from 'es-toolkit';

import {
  areCentered,
  getBottom,
  getBounds,
  getHorizontalOverlap,
  getRight,
} from '@/features/extraction/layout/geometry';
import { groupRows, groupStacks, type Row } from '@/features/extraction/layout/group-rows';
import type { Box, TextFragment } from '@/types/extraction';

const MIN_CELL_GAP_EM = 1;
/** Justified text has wide spaces too, and two of them can line up by chance. */
const MIN_CERTAIN_CELL_GAP_EM = 2;
const MIN_CERTAIN_ROW_COUNT = 3;
const MAX_ROW_GAP_EM = 3;
const MAX_WRAPPED_LINE_GAP_EM = 0.7;
const MAX_CELL_LINE_COUNT = 8;
const SECTION_NUMBER = /^(?:\d{1,2}(?:\.\d+)*|[IVX]+)$/;

type Cell = Box & { lines: string[] };

/** `lineCount` exceeds the number of `rows` where cells wrap. */
type Table = { rows: Cell[][]; lineCount: number };

/** Reads the table that starts at the first of `lines`, if there is one. */
export function readTable(lines: readonly Row[], fontHeight: number): Table | null {
  const rows: Cell[][] = [];
  let lineCount = 0;

  while (lineCount < lines.length) {
    const nextLines = takeRowLines(
      lines.slice(lineCount, lineCount + MAX_CELL_LINE_COUNT),
      fontHeight,
    );
    const cells = splitCells(nextLines, MIN_CELL_GAP_EM * fontHeight);
    const openRow = rows.at(-1);
    const gapEm = openRow ? (getBounds(cells).top - getBottom(getBounds(openRow))) / fontHeight : 0;
    if (openRow && (gapEm > MAX_ROW_GAP_EM || !haveSameColumns(openRow, cells))) break;

    if (openRow && gapEm <= MAX_WRAPPED_LINE_GAP_EM && continuesRow(openRow, cells)) {
      cells.forEach((cell) => appendToColumn(openRow, cell));
    } else if (cells.length > 1) {
      rows.push(cells);
    } else {
      break;
    }
    lineCount += nextLines.length;
  }

  const hasWideGap = lines
    .slice(0, lineCount)
    .some((line) => splitCells([line], MIN_CERTAIN_CELL_GAP_EM * fontHeight).length > 1);
  const areHeadings = rows.every(
    (row) => row.length === 2 && SECTION_NUMBER.test(row[0]?.lines[0] ?? ''),
  );
  const isTable = hasWideGap
    ? rows.length > 1
    : rows.length >= MIN_CERTAIN_ROW_COUNT && !areHeadings;
  return isTable ? { rows, lineCount } : null;
}

/** Takes one line, or all lines of a row whose cells differ in height and are centred. */
function takeRowLines(lines: readonly Row[], fontHeight: number): Row[] {
  const [stack = []] = groupStacks(lines);
  const [firstCell, ...otherCells] = splitCells(stack, MIN_CELL_GAP_EM * fontHeight);
  const isCenteredRow =
    firstCell !== undefined &&
    otherCells.every((cell) => areCentered(firstCell, cell, fontHeight)) &&
    otherCells.some((cell) => Math.abs(cell.height - firstCell.height) >= fontHeight);
  return isCenteredRow ? stack : lines.slice(0, 1);
}

function splitCells(lines: readonly Row[], minGap: number): Cell[] {
  const segments = lines.flatMap((line) => line.segments);
  const groups: TextFragment[][] = [];
  let right = -Infinity;
  for (const segment of sortBy(segments, ['left'])) {
    if (segment.left - right >= minGap) groups.push([]);
    groups.at(-1)?.push(segment);
    right = Math.max(right, getRight(segment));
  }
  return groups.map((group) => ({
    ...getBounds(group),
    lines: groupRows(group).map((row) => row.text),
  }));
}

/** No cell of either row spans two cells of the other. */
function haveSameColumns(row: readonly Cell[], cells: readonly Cell[]): boolean {
  return (
    cells.every((cell) => countOverlaps(cell, row) <= 1) &&
    row.every((cell) => countOverlaps(cell, cells) <= 1)
  );
}

function continuesRow(row: readonly Cell[], cells: readonly Cell[]): boolean {
  const [firstCell] = row;
  if (!firstCell || cells.some((cell) => countOverlaps(cell, row) === 0)) return false;

  const wrapsFirstCell =
    /^\p{Lu}/u.test(firstCell.lines[0] ?? '') && /^\p{Ll}{2}/u.test(cells[0]?.lines[0] ?? '');
  return wrapsFirstCell || countOverlaps(firstCell, cells) === 0;
}

function appendToColumn(row: readonly Cell[], cell: Cell): void {
  const column = maxBy(row, (candidate) => getHorizontalOverlap(candidate, cell));
  if (!column) return;
  Object.assign(column, getBounds([column, cell]), { lines: [...column.lines, ...cell.lines] });
}

function countOverlaps(cell: Cell, otherCells: readonly Cell[]): number {
  return otherCells.filter((otherCell) => getHorizontalOverlap(cell, otherCell) > 0).length;
}
