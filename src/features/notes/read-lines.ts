import { findSignOffsets } from '@/features/notes/signed-answers';
import { isCsv, isTableRow } from '@/features/notes/table-rows';

type LineKind = 'blank' | 'rule' | 'heading' | 'listItem' | 'tableRow' | 'text';

export type Line = {
  kind: LineKind;
  /** The rank of a heading; otherwise the indentation in columns. */
  level: number;
  /** The bullet, number or heading sign. */
  marker: string;
  /** The line without its indentation and marker. */
  content: string;
  /** The page offset of `content`. */
  start: number;
  /** The length of the line as it was typed, indentation and marker included. */
  width: number;
};

const TAB_WIDTH = 4;
const RULE = /^[-=_*|:+ ]{3,}$/;
const HEADING_MARKER = /^(#{1,6})(?:\s+|(?=\p{Lu}\p{Ll}))/u;
const SYMBOL_BULLET = /^[↪↳•◦▪▫■□●○◆◇‣⁃∙·►▶▸➢➤❖✓✔☐\uE000-\uF8FF]\s*|^[o§Ø](?:\t| {2})\s*/;
const TYPED_BULLET = /^(?:[-*+–—→⇒:]|[-=]>)\s+(?:\[[ x]\] )?|^-(?=\p{L}{2})/u;
/** What text recognition and symbol fonts make of a bullet. */
const MISREAD_BULLET = /^[eor¢«»°®©]\s+(?=\p{Lu})/u;
const NUMBERED_BULLET =
  /^(?:\(?(?:\d{1,3}|[a-z]|[ivx]{2,4})\.?\)|(?:\d{1,3}|[a-i]|[ivx]{2,4})\.)\s+/;
/** The "c." of "c. 450 BC" is no bullet, unless the page has an item "b.". */
const APPROXIMATE_YEAR = /^c\. \d{2}/;
const PRECEDING_LETTER = /^[ \t]*b\.\s/m;
/** "v." is a numeral only in a list that has reached "iv.". Elsewhere it continues "Smith v. Jones". */
const AMBIGUOUS_NUMERAL = /^[vx]\.\s+/;
const PRECEDING_NUMERAL = /^[ \t]*i[vx]\. /m;

export const UNSPACED_NUMBER = /^\d{1,2}\.(?=[A-Z][A-Za-z]{2})/;
const STEP_NUMBER = /^Step \d{1,2}[:.)] +/;
/** As a bullet, "A." could be an initial, unless later items go on with "B.", and with "C." or "II.". */
const CAPITAL_LETTER = /^\(?[A-F][.)]\s+/;
const LATER_CAPITAL_LETTERS = [
  /B[.)]\s(?<=(?:^|\t| {2}) ?\(?...)/m,
  /C[.)]\s(?<=(?:^|\t| {2}) ?\(?...)|^II\.\s/m,
];
const BULLETS = [
  SYMBOL_BULLET,
  TYPED_BULLET,
  MISREAD_BULLET,
  NUMBERED_BULLET,
  UNSPACED_NUMBER,
  STEP_NUMBER,
];

/** Classifies each line of `text` by its marker alone. */
export function readLines(text: string): Line[] {
  const bullets = [
    ...BULLETS,
    ...(PRECEDING_NUMERAL.test(text) ? [AMBIGUOUS_NUMERAL] : []),
    ...(LATER_CAPITAL_LETTERS.every((pattern) => pattern.test(text)) ? [CAPITAL_LETTER] : []),
  ];
  const hasCsvRows = isCsv(text);
  const hasApproximateYears = text.includes('c. ') && !PRECEDING_LETTER.test(text);
  const signOffsets = findSignOffsets(text);
  let lineStart = 0;
  return text.split('\n').map((rawLine) => {
    const opensWithYear = hasApproximateYears && APPROXIMATE_YEAR.test(rawLine);
    const opensWithSign = signOffsets.has(lineStart + rawLine.search(/\S/));
    const line = readLine(
      rawLine.trimEnd(),
      lineStart,
      opensWithYear || opensWithSign ? [] : bullets,
    );
    lineStart += rawLine.length + 1;
    return hasCsvRows && line.kind === 'text' ? { ...line, kind: 'tableRow' } : line;
  });
}

function readLine(rawLine: string, lineStart: number, bullets: readonly RegExp[]): Line {
  const body = rawLine.trimStart();
  const indentation = rawLine.slice(0, rawLine.length - body.length);
  const columnCount = indentation.replaceAll('\t', ' '.repeat(TAB_WIDTH)).length;
  const createLine = (kind: LineKind, markerLength = 0, level = columnCount): Line => ({
    kind,
    level,
    marker: body.slice(0, markerLength),
    content: body.slice(markerLength),
    start: lineStart + indentation.length + markerLength,
    width: rawLine.length,
  });

  if (body === '') return createLine('blank');
  if (RULE.test(body)) return createLine('rule');

  const bullet = bullets.find((pattern) => pattern.test(body))?.exec(body);
  const bulletLength = bullet?.[0].length ?? 0;
  const heading = HEADING_MARKER.exec(body.slice(bulletLength));
  if (bullet) return createLine('listItem', bulletLength + (heading?.[0].length ?? 0));
  if (heading) return createLine('heading', heading[0].length, heading[1]?.length);
  return createLine(isTableRow(body) ? 'tableRow' : 'text');
}
