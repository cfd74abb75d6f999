import { maskBreaksInCode } from '@/features/notes/mask-non-prose';
import { MAX_PAGE_COUNT } from '@/features/notes/note-limits';

const TARGET_PAGE_LENGTH = 3000;
const MIN_LAST_PAGE_LENGTH = 300;
const MAX_CODE_BLOCK_LENGTH = 20_000;

/** From the best break to the worst. A page ends where the match ends. */
const PAGE_BREAKS = [
  /[.!?。|] *\n\s*\n(?=[^\s:])/, // after a finished paragraph, so a heading stays with its text
  /\n\s*\n/,
  /\n(?=[-*•#\d])|[.!?。] *\n/,
  /\n/,
  /[.!?] |。/,
  /\s/,
];

/** Splits `text` into at most `MAX_PAGE_COUNT` pages. Only invisible characters are lost. */
export function splitPastedText(text: string): string[] {
  const normalizedText = normalizeText(text);
  const searchText = maskBreaksInCode(normalizedText);
  const minLength = Math.max(TARGET_PAGE_LENGTH, Math.ceil(searchText.length / MAX_PAGE_COUNT));

  const pages: string[] = [];
  let pageStart = 0;
  while (pageStart < searchText.length) {
    const pageEnd = findPageEnd(searchText, pageStart + minLength);
    pages.push(normalizedText.slice(pageStart, pageEnd).trimEnd());
    pageStart = pageEnd;
  }
  return pages.filter((page) => page !== '');
}

function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replaceAll('\uFEFF', '')
    .replaceAll('\0', '')
    .replace(/[\u00A0\u2007\u202F]/g, ' ')
    .split(/\r\n|[\n\r\f\v\u2028\u2029]/)
    .map((line) => line.trimEnd())
    .join('\n')
    .trim();
}

function findPageEnd(text: string, minEnd: number): number {
  const maxEnd = Math.min(minEnd + TARGET_PAGE_LENGTH / 2, text.length - MIN_LAST_PAGE_LENGTH);
  const searchWindow = text.slice(minEnd, Math.max(minEnd, maxEnd));
  const reachesTextEnd = text.length - minEnd <= TARGET_PAGE_LENGTH / 2;

  // A slightly long last page is better than a break inside a paragraph.
  for (const pattern of reachesTextEnd ? PAGE_BREAKS.slice(0, 1) : PAGE_BREAKS) {
    const match = pattern.exec(searchWindow);
    if (match) return minEnd + match.index + match[0].length;
  }
  if (reachesTextEnd) return text.length;

  // A long code block stays whole, or its second half would be read as prose.
  const lineEnd = text.indexOf('\n', minEnd);
  if (lineEnd >= 0 && lineEnd - minEnd <= MAX_CODE_BLOCK_LENGTH) return lineEnd + 1;
  return isLowSurrogate(text.charAt(minEnd)) ? minEnd + 1 : minEnd;
}

function isLowSurrogate(character: string): boolean {
  return character >= '\uDC00' && character <= '\uDFFF';
}
