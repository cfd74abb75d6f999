const FENCED_CODE = /^[ \t]*(```|~~~)[^`\n]*\n[^]*?^[ \t]*\1/gm;

const NON_PROSE_PATTERNS = [
  /[\uFEFF\u00A0\u202F\r]/g,
  /^ ?(?:---|\+\+\+) *\n[\w-]+ ?[:=][^]{0,3000}?\n(?:---|\+\+\+)/g, // front matter
  FENCED_CODE,
  /<(pre|figure|script|style)\b[^]{0,5000}?<\/\1>/g,
  /<!--[^]{0,5000}?-->|%%[^]{0,5000}?%%/g,
  /\$\$[^$]{1,2000}\$\$/g,
  /^[ \t]*>[> ]*(?:\[!\w+\][+-]?)?/gm, // quote and callout markers
  /^ *\[[^\]\n]{1,40}\]:.*(?:\n *\S.*){0,10}/gm, // link targets and footnotes
  /^ *(?:!!!|:::|\{%).*/gm, // directives
  /#(?<=^#|[.?] #)[a-z][\w/-]+(?: +#[\w/-]+){0,20}(?= *$)/gm, // tags
  /^#(?:separator|html|tags|columns|deck|notetype|\w+ column):.*/gm, // the headers of an Anki export
  /^(?:[\w-]+ )?(?:Basic|Cloze)(?: \([\w ]+\))?\t(?=.*\t)/gm, // its note types
  /^(?:\?\??|Question:|Answer:)(?= *$)/gm, // what divides the sides of a flashcard
  /\\(?<!\\\\)(?= ?$)/gm, // a hard line break
  / (?<=[.?] )[(_*]?p[gp]?\. ?\d{1,4}(?:[-–]\d{1,4})?[)_*]?(?= *$)/gm, // a page reference
  /^[ \t]*(?:[-*+•]|\d+\.) +\[[^\]]{1,200}\]\(#[^)\s]*\) *$/gm, // entries of a contents list
];

/** Replaces code, front matter and other non-prose with spaces. Every offset stays valid. */
export function maskNonProse(pageText: string): string {
  return NON_PROSE_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, (match) => match.replace(/[^\n]/g, ' ')),
    pageText,
  );
}

/** Replaces the whitespace in code fences, so that a search for a break passes over them. */
export function maskBreaksInCode(text: string): string {
  return text.replace(FENCED_CODE, (code) => code.replace(/\s/g, '_'));
}
