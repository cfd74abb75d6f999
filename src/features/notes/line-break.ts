import type { Line } from '@/features/notes/read-lines';

export type LineBreak = { line: Line; nextLine: Line };

const FINAL_PUNCTUATION = /[.!?。！？]["”’')*_]{0,4}$/;
export const LOWERCASE_START = /^[(*_“"]{0,3}\p{Ll}/u;
export const LABEL_START =
  /^[\p{L}\d*][^\s:.,]*(?: [^\s:.,]+){0,3}(?::\**| {1,2}[-–—=]) |^(?:[QA]\d{1,3}|[IVX]{2,4})[.)] /u;
const YEARS = /(?:ca?\.)?(?:\d{2,4}|\d{1,3},000|AD \d|\d(?= BC| CE| AD))(?:[-–]\d{1,4})?/;
const ERA = / (?:BCE?|CE|AD|B\.C\.(?:E\.)?|C\.E\.|A\.D\.)/;
const EVENT_START = / {0,2}[-–—:] | ?(?:\.{3}|…)|(?: +|—)[A-Z]/;
/** As in "1961- Launch", "May 1961: Launch", "c.450–449 BC Laws" and "AD 9 ... ambush". */
export const DATED_START = new RegExp(
  `^(?:[\\w.,]{1,9} ){0,2}${YEARS.source}(?:${ERA.source})?(?:${EVENT_START.source})|^\\d{4}[.,] [A-Z]`,
);
const OPEN_ABBREVIATION = /\b(?:e\.g|i\.e|vs|approx)\.$/;

export function hasFinalPunctuation(text: string): boolean {
  return FINAL_PUNCTUATION.test(text.slice(-5));
}

export function isInsideSentence({ line, nextLine }: LineBreak): boolean {
  const isOpen =
    !hasFinalPunctuation(line.content) || OPEN_ABBREVIATION.test(line.content.slice(-8));
  return isProseLine(line) && isProseLine(nextLine) && isOpen;
}

export function isProseLine({ kind }: Line): boolean {
  return kind === 'text' || kind === 'listItem';
}

export function getWidthWithNextWord({ line, nextLine }: LineBreak): number {
  const [nextWord = ''] = (nextLine.marker + nextLine.content).split(' ', 1);
  return line.width + 1 + nextWord.length;
}
