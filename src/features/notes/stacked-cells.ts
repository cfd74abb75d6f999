import { chunk, range, uniq } from 'es-toolkit';

import type { Line } from '@/features/notes/read-lines';

const COLUMN_COUNTS = range(2, 8);
const MIN_ROW_COUNT = 4;
const MAX_HEADER_LENGTH = 24;
const MAX_ROW_LABEL_LENGTH = 40;
const MIN_DESCRIPTION_LENGTH = 15;
const NUMBER = /^(?:c\. )?[$£€]?\d[\d,.–-]*(?: ?\D{1,8})?$/;
/** A line with a label or a question of its own is no cell of the first column. */
const SELF_CONTAINED = /[:?=]| [-–—] |\.$/;

/** Rebuilds the rows of a table from Google Docs, which has a line break and a tab between any two cells. */
export function joinStackedCells(lines: readonly Line[], text: string): Line[] {
  const runs: Line[][] = [];
  for (const line of lines) {
    const run = runs.at(-1);
    const isLaterCell = line.kind === 'text' && text.startsWith('\n\t', line.start - 2);
    if (isLaterCell && run?.[0]?.kind === 'text' && run[0].level === 0) run.push(line);
    else runs.push([line]);
  }
  return runs.flatMap((run) => (run.length > MIN_ROW_COUNT && joinRows(run, text)) || run);
}

function joinRows(cells: readonly Line[], text: string): Line[] | null {
  const contents = cells.map(({ content }) => content);
  const columnCount = COLUMN_COUNTS.find(
    (count) => cells.length % count === 0 && isTable(chunk(contents, count)),
  );
  if (!columnCount) return null;

  return chunk(cells, columnCount).flatMap(([first, ...others]) => {
    const last = others.at(-1);
    if (!first || !last) return [];
    return {
      ...first,
      kind: 'tableRow',
      level: 0,
      content: text.slice(first.start, last.start + last.content.length),
    };
  });
}

/** At the right column count, every row has its numbers, or its longest text, in the same columns. */
function isTable([header = [], ...rows]: readonly string[][]): boolean {
  const hasHeader = header.every((cell) => cell.length <= MAX_HEADER_LENGTH && !NUMBER.test(cell));
  const hasRowLabels = rows.every(
    ([label = '']) => label.length <= MAX_ROW_LABEL_LENGTH && !SELF_CONTAINED.test(label),
  );
  if (!hasHeader || !hasRowLabels || rows.length < MIN_ROW_COUNT) return false;

  return [findNumberColumn, findDescriptionColumn].some((findColumn) => {
    const columns = uniq(rows.map(findColumn));
    return columns.length === 1 && columns[0] !== -1;
  });
}

function findNumberColumn(row: readonly string[]): number {
  return row.findIndex((cell) => NUMBER.test(cell));
}

function findDescriptionColumn(row: readonly string[]): number {
  const maxLength = Math.max(MIN_DESCRIPTION_LENGTH, ...row.map((cell) => cell.length));
  return row.findIndex((cell, column) => column > 0 && cell.length === maxLength);
}
