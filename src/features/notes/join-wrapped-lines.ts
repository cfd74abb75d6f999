import type { Line } from '@/features/notes/read-lines';

const MIN_WRAP_WIDTH = 30;
const MIN_PROSE_WIDTH = 45;
const MAX_WRAP_WIDTH = 130;
/** A wrapped line falls short of the widest by at most this share. */
const WIDTH_TOLERANCE = 0.15;
const MIN_FULL_LINE_SHARE = 0.7;

const FINAL_PUNCTUATION = /[.!?。！？]["”’')*_]{0,4}$/;
const UNFINISHED_ENDING = /(?:[,\u00AD]| (?:the|an|of|and|or|that|which|than|its|their))$/;
const LOWERCASE_START = /^[(*_“"]{0,3}\p{Ll}/u;
const LABEL_START =
  /^[\p{L}\d*][^\s:.,]*(?: [^\s:.,]+){0,3}(?::\**| {1,2}[-–—=]) |^(?:[QA]\d{1,3}|[IVX]{2,4})[.)] /u;
const YEARS = /(?:ca?\.)?(?:\d{2,4}|\d{1,3},000|AD \d|\d(?= BC| CE| AD))(?:[-–]\d{1,4})?/;
const ERA = / (?:BCE?|CE|AD|B\.C\.(?:E\.)?|C\.E\.|A\.D\.)/;
const EVENT_START = / {0,2}[-–—:] | ?(?:\.{3}|…)|(?: +|—)[A-Z]/;
/** As in "1961- Launch", "May 1961: Launch", "c.450–449 BC Laws" and "AD 9 ... ambush". */
const DATED_START = new RegExp(
  `^(?:[\\w.,]{1,9} ){0,2}${YEARS.source}(?:${ERA.source})?(?:${EVENT_START.source})|^\\d{4}[.,] [A-Z]`,
);
const SENTENCE_BOUNDARY = /\. [A-ZÀ-ÞА-Я]|: [A-Z].{0,130}\n[a-z]/g;
const UNBREAKABLE_MARKUP = /^[<!]|:\/\/|\]\(/;
const OPEN_ABBREVIATION = /\b(?:e\.g|i\.e|vs|approx)\.$/;
const QUESTION_START = /^(?:wh(?:at|en|ere|ich|o|y)|how|and)\b[^.]*\?/i;
const ANSWERED_QUESTION = /\? +[\p{L}\d]/u;
const ARROW_MARKER = /^(?:[→⇒]|[-=]>)/;

type LineBreak = { line: Line; nextLine: Line };

type Layout = {
  /** The column at which the lines wrap, or `Infinity` when they are not hard-wrapped. */
  wrapWidth: number;
  /** Where sentences start with capitals, a lowercase line cannot start one. */
  hasCapitalizedSentences: boolean;
};

/** Undoes hard wrapping, while notes typed one to a line, with no full stops, stay apart. */
export function joinWrappedLines(lines: readonly Line[], text: string): Line[] {
  const layout = {
    wrapWidth: detectWrapWidth(lines),
    hasCapitalizedSentences: (text.match(SENTENCE_BOUNDARY) ?? []).length > 1,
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

export function hasFinalPunctuation(text: string): boolean {
  return FINAL_PUNCTUATION.test(text.slice(-5));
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
  if (isUnfinished && !startsWithLabel) return true;
  if (DATED_START.test(nextLine.content) && DATED_START.test(openLine.content)) return false;
  if (openLine.content.includes('? ') && opensCard(nextLine, widthShare)) return false;
  if (!LOWERCASE_START.test(nextLine.content)) return widthShare > 1 && !startsWithLabel;
  if (openLine.kind === 'listItem' && openLine.width >= MIN_WRAP_WIDTH) return true;

  const continuesProse = layout.hasCapitalizedSentences && openLine.width >= MIN_PROSE_WIDTH;
  return (continuesProse && !startsWithLabel) || widthShare > 1 - 2 * WIDTH_TOLERANCE;
}

/** True for a card on a line of its own: "which side is port? left". */
function opensCard({ content }: Line, previousWidthShare: number): boolean {
  return (
    QUESTION_START.test(content) || (previousWidthShare <= 1 && ANSWERED_QUESTION.test(content))
  );
}

/** Text is hard-wrapped when the breaks that look unintended nearly all end a full line. */
function detectWrapWidth(lines: readonly Line[]): number {
  const proseLines = lines.filter(
    (line) => isProseLine(line) && !UNBREAKABLE_MARKUP.test(line.content),
  );
  const maxWidth = proseLines.reduce((widest, line) => Math.max(widest, line.width), 0);
  const hasSentences = proseLines.some(
    (line) => line.kind === 'listItem' || line.content.includes('.'),
  );
  if (maxWidth < MIN_WRAP_WIDTH || maxWidth > MAX_WRAP_WIDTH) return Infinity;
  if (!hasSentences && !proseLines.some(opensEntry)) return Infinity;

  const breaks = lines.flatMap((line, index) => {
    const nextLine = lines[index + 1];
    return nextLine && looksUnintended({ line, nextLine }, maxWidth) ? [{ line, nextLine }] : [];
  });
  const fullBreaks = breaks.filter(
    (entry) => getWidthWithNextWord(entry) > maxWidth * (1 - WIDTH_TOLERANCE),
  );
  // One line below the longest entry is as likely a title as the rest of that entry.
  const minBreakCount = hasSentences && fullBreaks.some(continuesSentence) ? 1 : 2;
  const isHardWrapped =
    fullBreaks.length >= Math.max(minBreakCount, breaks.length * MIN_FULL_LINE_SHARE);
  return isHardWrapped ? Math.max(...fullBreaks.map(({ line }) => line.width)) : Infinity;
}

function looksUnintended(lineBreak: LineBreak, maxWidth: number): boolean {
  const { line, nextLine } = lineBreak;
  if (!isInsideSentence(lineBreak) || nextLine.kind !== 'text' || line.width < maxWidth / 2) {
    return false;
  }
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

function isInsideSentence({ line, nextLine }: LineBreak): boolean {
  const isOpen =
    !hasFinalPunctuation(line.content) || OPEN_ABBREVIATION.test(line.content.slice(-8));
  return isProseLine(line) && isProseLine(nextLine) && isOpen;
}

function isProseLine({ kind }: Line): boolean {
  return kind === 'text' || kind === 'listItem';
}

function getWidthWithNextWord({ line, nextLine }: LineBreak): number {
  const [nextWord = ''] = (nextLine.marker + nextLine.content).split(' ', 1);
  return line.width + 1 + nextWord.length;
}
