import { maxBy } from 'es-toolkit';

import {
  getBottom,
  getBounds,
  getHorizontalOverlap,
  getRight,
} from '@/features/extraction/layout/geometry';
import type { Row } from '@/features/extraction/layout/group-rows';
import type { Box } from '@/types/extraction';

const MIN_CELL_GAP_EM = 1;
/** Justified text has wide spaces too, and two of them can line up by chance. */
const MIN_CERTAIN_CELL_GAP_EM = 2;
const MIN_CERTAIN_ROW_COUNT = 3;
const MAX_ROW_GAP_EM = 3;
const MAX_WRAPPED_LINE_GAP_EM = 0.7;

type Cell = Box & { lines: string[] };

/** `lineCount` exceeds the number of `rows` where cells wrap. */
export type Table = { rows: Cell[][]; lineCount: number };

/** Reads the table that starts at the first of `lines`, if there is one. */
export function readTable(lines: readonly Row[]): Table | null {
  const rows: Cell[][] = [];
  let lineCount = 0;

  for (const line of lines) {
    const cells = splitCells(line);
    const openRow = rows.at(-1);
    if (openRow && !fitsColumns(openRow, cells, line)) break;

    if (openRow && continuesRow(openRow, cells, line)) {
      cells.forEach((cell) => appendToColumn(openRow, cell));
    } else if (cells.length > 1) {
      rows.push(cells);
    } else {
      break;
    }
    lineCount += 1;
  }

  const hasWideGap = lines
    .slice(0, lineCount)
    .some((line) => splitCells(line, MIN_CERTAIN_CELL_GAP_EM).length > 1);
  return rows.length >= (hasWideGap ? 2 : MIN_CERTAIN_ROW_COUNT) ? { rows, lineCount } : null;
}

function splitCells(line: Row, minGapEm = MIN_CELL_GAP_EM): Cell[] {
  const cells: Cell[] = [];
  for (const { text, ...box } of line.segments) {
    const cell = cells.at(-1);
    if (cell && box.left - getRight(cell) < minGapEm * line.height) {
      Object.assign(cell, getBounds([cell, box]), { lines: [[...cell.lines, text].join(' ')] });
    } else {
      cells.push({ ...box, lines: [text] });
    }
  }
  return cells;
}

/** No cell of either row spans two cells of the other. */
function fitsColumns(row: readonly Cell[], cells: readonly Cell[], line: Row): boolean {
  return (
    getGapEm(row, line) < MAX_ROW_GAP_EM &&
    cells.every((cell) => countOverlaps(cell, row) <= 1) &&
    row.every((cell) => countOverlaps(cell, cells) <= 1)
  );
}

function continuesRow(row: readonly Cell[], cells: readonly Cell[], line: Row): boolean {
  const [firstCell] = row;
  if (!firstCell || getGapEm(row, line) > MAX_WRAPPED_LINE_GAP_EM) return false;
  if (cells.some((cell) => countOverlaps(cell, row) === 0)) return false;

  const wrapsFirstCell =
    /^\p{Lu}/u.test(firstCell.lines.join(' ')) && /^\p{Ll}{2}/u.test(line.text);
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

function getGapEm(row: readonly Cell[], line: Row): number {
  return (line.top - getBottom(getBounds(row))) / line.height;
}
