import { startsListItem } from '@/features/extraction/cleanup/list-markers';
import {
  continuesAfterBreak,
  isWrappedRow,
  measureColumn,
} from '@/features/extraction/layout/detect-wrap';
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
  const blocks: TextBlock[] = [];
  for (const column of splitColumns(segments)) {
    const columnBlocks = readColumn(groupRows(column));
    const [firstBlock] = columnBlocks;
    const openBlock = blocks.at(-1);
    if (openBlock && openBlock.kind !== 'tableRow' && firstBlock?.kind === 'paragraph') {
      if (continuesAfterBreak(openBlock.lines, firstBlock.lines)) {
        openBlock.lines.push(...firstBlock.lines);
        columnBlocks.shift();
      }
    }
    blocks.push(...columnBlocks);
  }
  return blocks;
}

function readColumn(rows: readonly Row[]): TextBlock[] {
  const metrics = measureColumn(rows);
  const blocks: TextBlock[] = [];
  let openLines: string[] | null = null;
  let parentItems: Row[] = [];
  let tableEnd = 0;

  for (const [index, row] of rows.entries()) {
    if (index < tableEnd) continue;

    const table = readTable(rows.slice(index));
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
