import { maskText } from '@/features/notes/mask-non-prose';

/** A running header has its page number at one end, set off by a gap or a bar. */
const RUNNING_HEADER =
  /^\d{1,3}(?: {2}| \| ).{3,70}$|^.{3,70}(?: {2}| \| )\d{1,3}$|^(?:Page )?\d{1,3}(?: of \d+)?$/;
const CAPTION = /^(?:Figure|Fig\.|Table) \d/i;
const UNFINISHED_LINE = /[a-z,-]$/;
const MIN_WRAPPED_LINE_LENGTH = 45;
const MAX_GAP_LINE_COUNT = 7;
const SENTENCE_REST = /^[a-z]|^[A-Z].{45}/;

/** Masks a running header and any caption in the middle of a sentence, so that its halves are on adjacent lines. */
export function maskPageBreaks(text: string): string {
  const lines: string[] = [];
  let gapLines: string[] = [];
  for (const line of text.split('\n')) {
    if (
      gapLines.length < MAX_GAP_LINE_COUNT &&
      (line === '' || isRunningHeader(line) || CAPTION.test(line))
    ) {
      gapLines.push(line);
      continue;
    }
    if (gapLines.some(isRunningHeader) && isInterrupted(lines, line)) {
      lines.push(`${lines.pop()} ${maskText(gapLines.join(' '))}`, line);
    } else {
      lines.push(...gapLines, line);
    }
    gapLines = [];
  }
  return [...lines, ...gapLines].join('\n');
}

function isRunningHeader(line: string): boolean {
  return /\d/.test(line.charAt(0) + line.slice(-1)) && RUNNING_HEADER.test(line);
}

/** Tells whether `lines` end in wrapped prose that `nextLine` continues. */
function isInterrupted(lines: readonly string[], nextLine: string): boolean {
  const lastLines = lines.slice(-2);
  return (
    lastLines.every((line) => line.length >= MIN_WRAPPED_LINE_LENGTH) &&
    UNFINISHED_LINE.test(lastLines[1]?.slice(-1) ?? '') &&
    SENTENCE_REST.test(nextLine) &&
    (/^[a-z]/.test(nextLine) || lastLines.some((line) => line.includes('. ')))
  );
}
