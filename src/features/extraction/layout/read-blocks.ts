import { startsListItem } from '@/features/extraction/cleanup/list-markers';
import {
  continuesAfterBreak,
  isWrappedRow,
  measureColumn,
} from '@/features/extraction/layout/detect-wrap';
import { getFontHeight } from '@/features/extraction/layout/geometry';
import { groupRows, type Row } from '@/features/extraction/layout/group-rows';
import { readTable } from '@/features/extraction/layout/read-table';
import { splitColumns } from '@/features/extraction/layout/split-columns';
import type { TextFragment } from '@/types/extraction';

const MIN_NESTING_INDENT_EM = 0.8;

/** A heading is a paragraph of its own. Each of `cells` holds the lines of one cell. */
export type TextBlock =
  | { kind: 'paragraph'; lines: string[] }
  | { kind: 'listItem'; lines: string[]; level: number }
  | { kind: 'tableRow'; cells: string[][] };

/** Returns the paragraphs, list items and table rows of a page in reading order. */
export function readBlocks(segments: readonly TextFragment[]): TextBlock[] {
  const columns = splitColumns(segments).map((column) => readColumn(groupRows(column)));
  joinColumnBreaks(columns);
  return columns.flat();
}

/** Moves the rest of a split paragraph to the column where it starts. Changes `columns` in place. */
function joinColumnBreaks(columns: TextBlock[][]): void {
  columns.forEach((blocks, index) => {
    const [firstBlock] = blocks;
    if (firstBlock?.kind !== 'paragraph') return;

    // Text that flows around a sidebar continues from the column before the sidebar.
    const openLines = columns
      .slice(0, index)
      .flatMap((column) => column.slice(-1))
      .slice(-2)
      .flatMap((block) => (block.kind === 'tableRow' ? [] : [block.lines]))
      .findLast((lines) => continuesAfterBreak(lines, firstBlock.lines));
    if (!openLines) return;
    openLines.push(...firstBlock.lines);
    blocks.shift();
  });
}

function readColumn(rows: readonly Row[]): TextBlock[] {
  const fontHeight = getFontHeight(rows);
  const metrics = measureColumn(rows);
  const blocks: TextBlock[] = [];
  let openLines: string[] | null = null;
  let parentItems: Row[] = [];
  let tableEnd = 0;

  for (const [index, row] of rows.entries()) {
    if (index < tableEnd) continue;

    const table = readTable(rows.slice(index), fontHeight);
    if (table) {
      for (const cells of table.rows) {
        blocks.push({ kind: 'tableRow', cells: cells.map((cell) => cell.lines) });
      }
      tableEnd = index + table.lineCount;
      openLines = null;
      continue;
    }

    if (openLines) {
      openLines.push(row.text);
    } else if (startsListItem(row.text)) {
      openLines = [row.text];
      parentItems = parentItems.filter((item) => isNested(row, item));
      blocks.push({ kind: 'listItem', lines: openLines, level: parentItems.length });
      parentItems.push(row);
    } else {
      openLines = [row.text];
      parentItems = [];
      blocks.push({ kind: 'paragraph', lines: openLines });
    }
    if (!isWrappedRow(row, rows.slice(index + 1), metrics)) openLines = null;
  }
  return blocks;
}

function isNested(row: Row, parentRow: Row): boolean {
  return row.left - parentRow.left > MIN_NESTING_INDENT_EM * row.height;
}
