const MIN_ROW_COUNT = 3;
const MAX_ROW_LENGTH = 160;
/** A gap after a sentence, beside a separator or before a list marker is no column gap. */
const COLUMN_GAP = /(?<=[^\s.:?!=–—→>-]) {2,}(?![\s=:–—→#]|-\D|\(?\w[.)] |$)/g;
/** Such a line continues a cell, which would be cut off as a row. */
const HANGING_LINE = /^ {8,}\S/;
const HAS_GAP = /\S {2}/;

/** Puts a tab into each gap of a table whose columns are lined up with spaces. The length does not change. */
export function markAlignedColumns(text: string): string {
  if (!text.includes('   ')) return text;

  const runs: { columnKey: string; lines: string[] }[] = [];
  for (const line of text.split('\n')) {
    const columnKey = getColumnKey(line);
    const run = runs.at(-1);
    if (run?.columnKey === columnKey) run.lines.push(line);
    else runs.push({ columnKey, lines: [line] });
  }
  const markedLines = runs.flatMap(({ columnKey, lines }, index) => {
    const isWrapped = HANGING_LINE.test(runs[index + 1]?.lines[0] ?? '');
    return columnKey && !isWrapped && isTable(lines) ? lines.map(insertTabs) : lines;
  });
  return markedLines
    .map((line, index) => (isCornerlessHeader(markedLines, index) ? insertTabs(line) : line))
    .join('\n');
}

/** The empty first cell of a header reads as indentation, or is trimmed from the paste. */
function isCornerlessHeader(lines: readonly string[], index: number): boolean {
  // A rule or an empty line may come before the first row.
  const [line = '', ...nextLines] = lines.slice(index, index + 3);
  const firstRow = nextLines.find((nextLine) => /\p{L}/u.test(nextLine)) ?? '';
  return (
    (index === 0 || line.startsWith('  ')) &&
    getColumnKey(line) !== '' &&
    line.split(COLUMN_GAP).length === firstRow.split('\t').length - 1
  );
}

/** Returns the offsets at which the later cells of `line` start, as a string. */
function getColumnKey(line: string): string {
  if (line.length > MAX_ROW_LENGTH || !HAS_GAP.test(line) || /[|\t]|^ *[-*•]/.test(line)) return '';
  return [...line.matchAll(COLUMN_GAP)].map((gap) => gap.index + gap[0].length).join();
}

/** Gaps of one width follow a marker or a year, and line up by chance. */
function isTable(lines: readonly string[]): boolean {
  return (
    lines.length >= MIN_ROW_COUNT &&
    new Set(lines.map((line) => line.match(COLUMN_GAP)?.join())).size > 1
  );
}

function insertTabs(line: string): string {
  return line.replace(COLUMN_GAP, (gap) => '\t'.padEnd(gap.length));
}
