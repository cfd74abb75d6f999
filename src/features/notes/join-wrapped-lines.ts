import type { Line } from '@/features/notes/read-lines';

const MIN_WRAP_WIDTH = 30;
const MAX_WRAP_WIDTH = 130;
/** Lines that were set in a proportional font differ in length by about this share. */
const WIDTH_TOLERANCE = 0.15;
const MIN_FULL_LINE_SHARE = 0.7;
const WIDTH_PERCENTILE = 0.9;

const FINAL_PUNCTUATION = /[.!?。！？]["”’')*_]{0,4}$/;
const UNFINISHED_ENDING = /(?:,| (?:the|an|of|and|or|that|which|than|its|their))$/;
const LOWERCASE_START = /^[(*_“"]{0,3}\p{Ll}/u;
const LABEL_START = /^[^\s:.,]+(?: [^\s:.,]+){0,3}(?::\**| [-–—=]) /;

type LineBreak = { line: Line; nextLine: Line };

/** Undoes hard wrapping, while notes typed one to a line, with no full stops, stay apart. */
export function joinWrappedLines(lines: readonly Line[], text: string): Line[] {
  const wrapWidth = detectWrapWidth(lines);
  const joinedLines: Line[] = [];
  lines.forEach((nextLine, index) => {
    const line = lines[index - 1];
    const openLine = joinedLines.at(-1);
    if (line && openLine && isWrapped({ line, nextLine }, wrapWidth)) {
      openLine.content = text.slice(openLine.start, nextLine.start + nextLine.content.length);
    } else {
      joinedLines.push({ ...nextLine });
    }
  });
  return joinedLines;
}

export function hasFinalPunctuation(text: string): boolean {
  return FINAL_PUNCTUATION.test(text.slice(-5));
}

function isWrapped(lineBreak: LineBreak, wrapWidth: number): boolean {
  if (!isInsideSentence(lineBreak)) return false;

  const { line, nextLine } = lineBreak;
  const startsWithLabel = LABEL_START.test(nextLine.content);
  const widthWithNextWord = getWidthWithNextWord(lineBreak);
  if (UNFINISHED_ENDING.test(line.content.slice(-8)) && !startsWithLabel) return true;
  if (!LOWERCASE_START.test(nextLine.content)) {
    return widthWithNextWord > wrapWidth && !startsWithLabel;
  }
  const continuesListItem = line.kind === 'listItem' && line.width >= MIN_WRAP_WIDTH;
  return continuesListItem || widthWithNextWord > wrapWidth * (1 - 2 * WIDTH_TOLERANCE);
}

/** Returns the column at which the lines wrap, or `Infinity` when they are not hard-wrapped. */
function detectWrapWidth(lines: readonly Line[]): number {
  const suspectBreaks = lines
    .flatMap((line, index) => {
      const nextLine = lines[index + 1];
      return nextLine && line.width >= MIN_WRAP_WIDTH / 2 ? [{ line, nextLine }] : [];
    })
    .filter((entry) => isInsideSentence(entry) && LOWERCASE_START.test(entry.nextLine.content));
  const hasSentences = lines.some(
    (line) => line.kind === 'listItem' || /\.( |$)/.test(line.content),
  );
  if (suspectBreaks.length === 0 || !hasSentences) return Infinity;

  const widths = lines.filter(isProseLine).map((line) => line.width);
  widths.sort((first, second) => first - second);
  const usualWidth = widths[Math.floor(widths.length * WIDTH_PERCENTILE)] ?? 0;
  if (usualWidth < MIN_WRAP_WIDTH || usualWidth > MAX_WRAP_WIDTH) return Infinity;

  const fullWidths = suspectBreaks
    .filter((entry) => getWidthWithNextWord(entry) > usualWidth * (1 - WIDTH_TOLERANCE))
    .map((entry) => entry.line.width);
  const isHardWrapped = fullWidths.length >= suspectBreaks.length * MIN_FULL_LINE_SHARE;
  return isHardWrapped ? Math.max(...fullWidths) : Infinity;
}

function isInsideSentence({ line, nextLine }: LineBreak): boolean {
  return isProseLine(line) && nextLine.kind === 'text' && !hasFinalPunctuation(line.content);
}

function isProseLine({ kind }: Line): boolean {
  return kind === 'text' || kind === 'listItem';
}

function getWidthWithNextWord({ line, nextLine }: LineBreak): number {
  const [nextWord = ''] = nextLine.content.split(' ', 1);
  return line.width + 1 + nextWord.length;
}
