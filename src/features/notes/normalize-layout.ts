import { markAlignedColumns } from '@/features/notes/aligned-columns';
import { markBrokenWords } from '@/features/notes/broken-words';
import { maskPageBreaks } from '@/features/notes/page-breaks';
import { MARKUP_FILLER } from '@/features/notes/strip-markup';

/** Each rewrite keeps the length of its match, and leaves every word of the content at its offset. */
const REWRITES: [RegExp, (match: string, ...groups: string[]) => string][] = [
  // "**1. Why?**" is a numbered item.
  [/\*\*(?<=^\*\*)(\d{1,3}[.)] )(?=.*\?)/gm, (_, number) => `${number}**`],
  [/\*\*(?<=^\*\*)(\d{1,3}[.)])\*\*(?= )/gm, (match, number) => number.padEnd(match.length)],
  // Dot leaders, with a footnote's star before them, separate a label from its text.
  [
    /(?:\* ?)?\.{4,80} (?<=^[^.\n]{1,30}\.+ |^c\.[^.\n]{1,12}\.+ )(?=[A-Z])/gm,
    (match) => ' -'.padEnd(match.length),
  ],
  // "Definition 2.1 (Leeway)." is the label "Leeway:".
  [
    /^(De(?:fi|ﬁ)nition(?: [\d.]{1,8})? \()([^()\n]{1,60})\)[.:]?(?:\n(?=\w))?/gm,
    (match, opening, term) => `${fillText(opening)}${term}:`.padEnd(match.length),
  ],
  // As labels, "Front" and "Back" would be taken for terms.
  [/^Front:(.*\n{1,2})Back:/gm, (_, front) => `Q:    ${front}A:   `],
  // The summary of a collapsed section is its heading, unless it is a question or "Show answer".
  [
    /^((?:<details> ?)?<summary>)(?!.*(?:\?|answer|solution))(?=.{1,60}<\/summary>(?:<br>)? *$)/gim,
    (tags) => '######'.padEnd(tags.length),
  ],
  // The lines of a drawn table.
  [/[\u2500-\u256C]/g, (line) => ('│┃║'.includes(line) ? '|' : '-')],
  // A tick marks the right option as a star does.
  [/[✓✔✅](?<=^[ \t]*\(?[A-Fa-f][.)] .{1,200})/gm, () => '*'],
  [/^(?:Speaker|Presenter) notes?: /gim, fillText],
];

/** Rewrites the layouts of other apps as the plain ones that `readLines` knows. */
export function normalizeLayout(text: string): string {
  const rewrittenText = REWRITES.reduce(
    (result, [pattern, rewrite]) => result.replace(pattern, rewrite),
    text,
  );
  return markBrokenWords(maskPageBreaks(markAlignedColumns(rewrittenText)));
}

/** Unlike spaces, the filler does not indent what follows it. */
function fillText(text: string): string {
  return MARKUP_FILLER.repeat(text.length);
}
