import {
  DATED_START,
  getWidthWithNextWord,
  isInsideSentence,
  isProseLine,
  LABEL_START,
  LOWERCASE_START,
  type LineBreak,
} from '@/features/notes/line-break';
import type { Line } from '@/features/notes/read-lines';

export const MIN_WRAP_WIDTH = 30;
export const MIN_PROSE_WIDTH = 45;
const MAX_WRAP_WIDTH = 130;
/** A wrapped line falls short of the widest by at most this share. */
export const WIDTH_TOLERANCE = 0.15;
const MIN_FULL_LINE_SHARE = 0.7;

const FEW_WORDS = /^[^\s:]+(?: [^\s:]+){0,2}$/;
const UNBREAKABLE_MARKUP = /^[<!]|:\/\/|\]\(/;

/** Text is hard-wrapped when the breaks that look unintended nearly all end a full line. */
export function detectWrapWidth(lines: readonly Line[]): number {
  const proseLines = lines.filter(
    (line) => isProseLine(line) && !UNBREAKABLE_MARKUP.test(line.content),
  );
  const maxWidth = getMaxWidth(proseLines);
  const hasSentences = proseLines.some(
    (line) => line.kind === 'listItem' || line.content.includes('.'),
  );
  if (maxWidth < MIN_WRAP_WIDTH || maxWidth > MAX_WRAP_WIDTH) return Infinity;
  if (!hasSentences && !proseLines.some(opensEntry)) return Infinity;

  const breaks = listOpenBreaks(lines).filter((entry) => looksUnintended(entry, maxWidth));
  const fullBreaks = breaks.filter(
    (entry) => getWidthWithNextWord(entry) > maxWidth * (1 - WIDTH_TOLERANCE),
  );
  // One line below the longest entry is as likely a title as the rest of that entry.
  const minBreakCount = hasSentences && fullBreaks.some(continuesSentence) ? 1 : 2;
  const isHardWrapped =
    fullBreaks.length >= Math.max(minBreakCount, breaks.length * MIN_FULL_LINE_SHARE);
  return isHardWrapped ? Math.max(...fullBreaks.map(({ line }) => line.width)) : Infinity;
}

/** In notes typed one to a line, only the longest wrap, and each leaves a few words on a line of their own. */
export function findOverflowLines(lines: readonly Line[]): Set<Line> {
  const maxWidth = getMaxWidth(lines.filter(isProseLine));
  if (maxWidth < MIN_PROSE_WIDTH) return new Set();

  const linesAfterFullLine = listOpenBreaks(lines)
    .filter((entry) => getWidthWithNextWord(entry) > maxWidth && !opensEntry(entry.nextLine))
    .map(({ nextLine }) => nextLine);
  const overflowLines = linesAfterFullLine.filter(({ content }) => FEW_WORDS.test(content));
  const minLineCount = Math.max(2, linesAfterFullLine.length / 2);
  return new Set(overflowLines.length >= minLineCount ? overflowLines : []);
}

/** Lists the breaks inside a sentence that no bullet follows. */
function listOpenBreaks(lines: readonly Line[]): LineBreak[] {
  return lines.flatMap((line, index) => {
    const nextLine = lines[index + 1];
    return nextLine?.kind === 'text' && isInsideSentence({ line, nextLine })
      ? { line, nextLine }
      : [];
  });
}

function getMaxWidth(lines: readonly Line[]): number {
  return lines.reduce((widest, line) => Math.max(widest, line.width), 0);
}

function looksUnintended(lineBreak: LineBreak, maxWidth: number): boolean {
  const { line, nextLine } = lineBreak;
  if (line.width < maxWidth / 2) return false;
  return continuesSentence(lineBreak) || (opensEntry(line) && !opensEntry(nextLine));
}

function opensEntry({ content }: Line): boolean {
  return LABEL_START.test(content) || DATED_START.test(content);
}

function continuesSentence({ line, nextLine }: LineBreak): boolean {
  return (
    line.kind === 'listItem' ||
    line.content.includes('. ') ||
    LOWERCASE_START.test(nextLine.content)
  );
}
