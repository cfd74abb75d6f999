import {
  DATED_START,
  getWidthWithNextWord,
  isInsideSentence,
  LABEL_START,
  LOWERCASE_START,
  type LineBreak,
} from '@/features/notes/line-break';
import type { Line } from '@/features/notes/read-lines';
import {
  detectWrapWidth,
  findOverflowLines,
  MIN_PROSE_WIDTH,
  MIN_WRAP_WIDTH,
  WIDTH_TOLERANCE,
} from '@/features/notes/wrap-width';

const UNFINISHED_ENDING = /(?:[,\u00AD]| (?:the|an|of|and|n?or|that|which|than|its|their))$/;
const SENTENCE_BOUNDARY = /\. [A-ZÀ-ÞА-Я]|: [A-Z].{0,130}\n[a-z]/g;
const LOWERCASE_PARAGRAPH = /\n\n[a-z]{2}/g;
const UNCLOSED_BRACKET = /\([^()]*$/;
const UNOPENED_BRACKET = /^[^()]*\)/;
const QUESTION_START = /^(?:wh(?:at|en|ere|ich|o|y)|how|and)\b[^.]*\?/i;
const ANSWERED_QUESTION = /\? +[\p{L}\d]/u;
const ARROW_MARKER = /^(?:[→⇒]|[-=]>)/;

type Layout = {
  /** The column at which the lines wrap, or `Infinity` when they are not hard-wrapped. */
  wrapWidth: number;
  /** Where sentences start with capitals, a lowercase line cannot start one. */
  hasCapitalizedSentences: boolean;
  /** Where paragraphs start in lowercase, a lowercase line is no sign of a wrap. */
  hasLowercaseParagraphs: boolean;
  overflowLines: Set<Line>;
};

/** Undoes hard wrapping, while notes typed one to a line, with no full stops, stay apart. */
export function joinWrappedLines(lines: readonly Line[], text: string): Line[] {
  const layout = {
    wrapWidth: detectWrapWidth(lines),
    overflowLines: findOverflowLines(lines),
    hasCapitalizedSentences: (text.match(SENTENCE_BOUNDARY) ?? []).length > 1,
    hasLowercaseParagraphs: (text.match(LOWERCASE_PARAGRAPH) ?? []).length > 1,
  };
  const joinedLines: Line[] = [];
  lines.forEach((nextLine, index) => {
    const line = lines[index - 1];
    const openLine = joinedLines.at(-1);
    if (line && openLine && isWrapped({ line, nextLine }, openLine, layout)) {
      openLine.content = text.slice(openLine.start, nextLine.start + nextLine.content.length);
    } else {
      joinedLines.push({ ...nextLine });
    }
  });
  return joinedLines;
}

/** `openLine` is everything joined so far, up to and including `line`. */
function isWrapped(lineBreak: LineBreak, openLine: Line, layout: Layout): boolean {
  if (!isInsideSentence(lineBreak)) return false;

  const { line, nextLine } = lineBreak;
  const isUnfinished = UNFINISHED_ENDING.test(line.content.slice(-8));
  const widthShare = getWidthWithNextWord(lineBreak) / layout.wrapWidth;
  if (nextLine.kind === 'listItem') {
    // The wrap fell just before an arrow, or before a number that ends the sentence.
    const endsInNumber = isUnfinished && !/,$| (?:and|or)$/.test(line.content);
    return widthShare > 1 && (endsInNumber || ARROW_MARKER.test(nextLine.marker));
  }

  const startsWithLabel = LABEL_START.test(nextLine.content);
  if (isUnfinished && (!startsWithLabel || widthShare > 1)) return true;
  if (UNCLOSED_BRACKET.test(line.content) && UNOPENED_BRACKET.test(nextLine.content)) return true;
  if (DATED_START.test(nextLine.content) && DATED_START.test(openLine.content)) return false;
  if (openLine.content.includes('? ') && opensCard(nextLine, widthShare)) return false;
  if (layout.overflowLines.has(nextLine)) return true;
  if (!LOWERCASE_START.test(nextLine.content)) return widthShare > 1 && !startsWithLabel;
  if (openLine.kind === 'listItem' && openLine.width >= MIN_WRAP_WIDTH) return true;

  const continuesProse = layout.hasCapitalizedSentences && openLine.width >= MIN_PROSE_WIDTH;
  if (layout.hasLowercaseParagraphs) return !startsWithLabel && (continuesProse || widthShare > 1);
  return (continuesProse && !startsWithLabel) || widthShare > 1 - 2 * WIDTH_TOLERANCE;
}

/** True for a card on a line of its own: "which side is port? left". */
function opensCard({ content }: Line, previousWidthShare: number): boolean {
  return (
    QUESTION_START.test(content) || (previousWidthShare <= 1 && ANSWERED_QUESTION.test(content))
  );
}
