/** Each rewrite keeps the length of its match, and leaves every word of the content at its offset. */
const REWRITES: [RegExp, (match: string, ...groups: string[]) => string][] = [
  // "**1. Why?**" is a numbered item.
  [/\*\*(?<=^\*\*)(\d{1,3}[.)] )(?=.*\?)/gm, (_, number) => `${number}**`],
  [/\*\*(?<=^\*\*)(\d{1,3}[.)])\*\*(?= )/gm, (match, number) => number.padEnd(match.length)],
];

/** Rewrites the layouts of other apps as the plain ones that `readLines` knows. */
export function normalizeLayout(text: string): string {
  return REWRITES.reduce((result, [pattern, rewrite]) => result.replace(pattern, rewrite), text);
}
