import type { Line } from '@/features/notes/read-lines';

const EMPTY_CELL = /\| +\|/;
/** The rules above a table, below its header and below its last row. */
const FRAME_RULE_COUNT = 3;

/** Drops each row of a "+---+" table that takes several lines, since a wrapped cell has no single span. */
export function removeWrappedRows(lines: readonly Line[]): Line[] {
  const runs: Line[][] = [];
  for (const line of lines) {
    const run = runs.at(-1);
    const isTableLine = line.kind === 'rule' || line.content.startsWith('|');
    if (isTableLine && run?.[0]?.kind === 'rule') run.push(line);
    else runs.push([line]);
  }
  return runs.flatMap((run) => (run.at(-1)?.kind === 'rule' ? keepSingleLineRows(run) : run));
}

function keepSingleLineRows(table: readonly Line[]): Line[] {
  const hasRuledRows = table.filter(({ kind }) => kind === 'rule').length > FRAME_RULE_COUNT;
  const continuesRow = (index: number): boolean =>
    table[index - 1]?.kind === 'tableRow' &&
    table[index]?.kind === 'tableRow' &&
    (hasRuledRows || EMPTY_CELL.test(table[index].content));
  const isWrapped = (index: number): boolean => continuesRow(index) || continuesRow(index + 1);

  // Without the header, the first row that remains would be taken for it.
  const headerIndex = table.findIndex(({ kind }) => kind === 'tableRow');
  return isWrapped(headerIndex) ? [] : table.filter((_, index) => !isWrapped(index));
}
