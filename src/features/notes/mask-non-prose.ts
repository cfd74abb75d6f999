import { findSignOffsets } from '@/features/notes/signed-answers';

const FENCED_CODE = /^[ \t]*(```|~~~)[^`\n]*\n[^]*?^[ \t]*\1/gm;
const FENCE_LINE = /^[ \t]*(?:```|~~~).*/gm;
const MARKDOWN_FENCE = /^\s*(?:```|~~~)(?:markdown|md)\s/;
const PLAIN_FENCE = /^\s*(?:```|~~~)(?:text|txt)?\s*\n/;
const CODE_MARK = /[{}<$#\\|_]|(?<!-)>|\w\(|\w=|;\s*$/m;
const LINKING_WORD = / (?:an?|and|for|in|is|of|that|the|to) /g;
const MAX_LENGTH_PER_LINKING_WORD = 80;

const SPECIAL_SPACE = /[\uFEFF\u00A0\u202F\r]/g;
const QUOTE_OR_CALLOUT_MARKER = /^[ \t]*>[> ]*(?:\[!\w+\][+-]?)?/gm;
/** The line "Answer:" between a question and a short answer. It becomes that answer's marker. */
const ANSWER_TITLE = /^Answer(?<=\? *\n{1,2}Answer)[:;]? *\n(?=[A-Za-z]{2}.{0,60}$)/gm;
/** Each is matched from the start of a line. */
const NON_PROSE_LINES = [
  / *\[[^\]\n]{1,40}\]:.*(?:\n *\S.*){0,10}/, // link targets and footnotes
  / *(?:!!!|:::|\{%).*/, // directives
  /#(?:separator|html|tags|columns|deck|notetype|\w+ column):.*/, // the headers of an Anki export
  /(?:[\w-]+ )?(?:Basic|Cloze)(?: \([\w ]+\))?\t(?=.*\t)/, // its note types
  /(?:\?\??|Question(?:[:;]| \d{1,3}:?)|Answer[:;]?)(?= *$)/, // what divides the sides of a flashcard
  /[ \t]*(?:[-*+•]|\d+\.) +\[[^\]]{1,200}\]\(#[^)\s]*\) *$/, // entries of a contents list
  / *\[[^\]\n]{1,200}\]\([^)\s]*\) *$/, // a link to another page
  /(?:Name|Date|Score): ?_{3}.*|.{0,60} Score: ?_{3}.*/, // the head of a worksheet
  / *\[(?:[Cc]hart|[Dd]iagram|[Gg]raph|[Ii]mage|[Pp]icture|[Vv]ideo)\] *$/, // what stands for a picture
  /\^[\w-]{4,60} *$/, // a block identifier
  / *Study online at \S+/, // the page header of a Quizlet printout
  /[ \t]*(?:alias|background-color|card-[\w-]+|collapsed|deck|id|logseq\.[\w-]+|tags|title):: .*/, // Logseq's properties
];

const NON_PROSE_PATTERNS = [
  /^ ?(?:---|\+\+\+) *\n[\w-]+ ?[:=][^]{0,3000}?\n(?:---|\+\+\+)/g, // front matter
  /<(pre|figure|script|style)\b[^]{0,5000}?<\/\1>/g,
  /<!--[^]{0,5000}?-->|%%[^]{0,5000}?%%/g,
  /\$\$[^$]{1,2000}\$\$/g,
  new RegExp(`^(?:${NON_PROSE_LINES.map(({ source }) => source).join('|')})`, 'gm'),
  /#(?<=^#|[.?] #)[a-z][\w/-]+(?: +#[\w/-]+){0,20}(?= *$)/gm, // tags
  /#(?<= #)[A-Za-z]+\/[\w/-]+(?= *$)|#(?<=^[ \t]*[-*] #)[a-z]+(?= \*\*)/gm, // a nested tag, or one before a term
  /\\\[\d{1,2}\\\](?= *$)/gm, // a mark count with escaped brackets
  / [[(]\d{1,2} (?:marks?|points?|pts)[\])](?<=[.?] .{1,12})(?= *$)/gm, // what an exam question is worth
  /\\(?<!\\\\)(?= ?$)/gm, // a hard line break
  / (?<=[.?] )[(_*]?p[gp]?\. ?\d{1,4}(?:[-–]\d{1,4})?[)_*]?(?= *$)/gm, // a page reference
];

/** Replaces code, front matter and other non-prose with spaces. Every offset stays valid. */
export function maskNonProse(pageText: string): string {
  const textWithoutCode = pageText
    .replace(SPECIAL_SPACE, ' ')
    .replace(FENCED_CODE, (block) =>
      holdsProse(block) ? block.replace(FENCE_LINE, maskText) : maskText(block),
    );
  return NON_PROSE_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, maskText),
    maskQuoteMarkers(textWithoutCode).replace(ANSWER_TITLE, (title) => 'A:'.padEnd(title.length)),
  );
}

function maskQuoteMarkers(text: string): string {
  const signOffsets = findSignOffsets(text);
  return text.replace(QUOTE_OR_CALLOUT_MARKER, (marker, offset: number) =>
    signOffsets.has(offset + marker.indexOf('>')) ? marker : maskText(marker),
  );
}

/** Replaces the whitespace in code fences, so that a search for a break passes over them. */
export function maskBreaksInCode(text: string): string {
  return text.replace(FENCED_CODE, (code) => code.replace(/\s/g, '_'));
}

/** Some learners put their notes in a fence to keep the line breaks. */
function holdsProse(fencedBlock: string): boolean {
  if (MARKDOWN_FENCE.test(fencedBlock)) return true;

  const linkingWordCount = fencedBlock.match(LINKING_WORD)?.length ?? 0;
  return (
    PLAIN_FENCE.test(fencedBlock) &&
    !CODE_MARK.test(fencedBlock) &&
    fencedBlock.length <= linkingWordCount * MAX_LENGTH_PER_LINKING_WORD
  );
}

export function maskText(text: string): string {
  return text.replace(/[^\n]/g, ' ');
}
