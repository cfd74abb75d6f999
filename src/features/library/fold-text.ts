import { removeAccents } from '@/lib/remove-accents';

/** Returns `text` without the differences that a search ignores: case, accents and curly quotes. */
export function foldText(text: string): string {
  return removeAccents(text).replaceAll('’', "'").toLowerCase();
}

/** Returns the ranges of `text` whose folded form matches the global `pattern`. */
export function findFoldedMatches(text: string, pattern: RegExp): { start: number; end: number }[] {
  // Folding changes lengths ("ﬁ" becomes "fi"), so each folded index maps to its character's offset.
  const offsets: number[] = [];
  let offset = 0;
  for (const character of text) {
    offsets.push(...Array<number>(foldText(character).length).fill(offset));
    offset += character.length;
  }

  return Array.from(foldText(text).matchAll(pattern), (match) => ({
    start: offsets[match.index] ?? text.length,
    end: offsets[match.index + match[0].length] ?? text.length,
  })).filter(({ start, end }) => start < end);
}
