import { markAlignedColumns } from '@/features/notes/aligned-columns';

/** Each rewrite keeps the length of its match, and leaves every word of the content at its offset. */
const REWRITES: [RegExp, (match: string, ...groups: string[]) => string][] = [
  // "**1. Why?**" is a numbered item.
  [/\*\*(?<=^\*\*)(\d{1,3}[.)] )(?=.*\?)/gm, (_, number) => `${number}**`],
  [/\*\*(?<=^\*\*)(\d{1,3}[.)])\*\*(?= )/gm, (match, number) => number.padEnd(match.length)],
  // Dot leaders, with a footnote's star before them, separate a label from its text.
  [
    /[* ]{0,2}\.{4,80} (?<=^[^.\n]{1,30}\.+ |^c\.[^.\n]{1,12}\.+ )(?=[A-Z])/gm,
    (match) => ' -'.padEnd(match.length),
  ],
];

/** Rewrites the layouts of other apps as the plain ones that `readLines` knows. */
export function normalizeLayout(text: string): string {
  const rewrittenText = REWRITES.reduce(
    (result, [pattern, rewrite]) => result.replace(pattern, rewrite),
    text,
  );
  return markAlignedColumns(rewrittenText);
}
