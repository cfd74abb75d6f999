import { parser, Strikethrough } from '@lezer/markdown';

import type { TextRange } from '@/features/notes/note-structure';

/** Fills the positions of removed markup, so that offsets into the source stay valid. */
export const MARKUP_FILLER = '\u2060';

/** Stands for a formula that cannot be shown as plain text. */
export const FORMULA_PLACEHOLDER = '\uFFFC';

export type MaskedMarkup = { maskedText: string; emphases: TextRange[] };

// Lines are classified by `readLines`, which also knows plain-text conventions.
const inlineParser = parser.configure([
  Strikethrough,
  {
    remove: [
      'ATXHeading',
      'Blockquote',
      'BulletList',
      'FencedCode',
      'HTMLBlock',
      'IndentedCode',
      'LinkReference',
      'OrderedList',
      'SetextHeading',
    ],
  },
]);

/** All markup has one, and most paragraphs have none. */
const NON_PROSE_CHARACTER = /[^A-Za-z\d \n,.;:()'’“”%/–—-]|:\S|-\n/;
const MARKDOWN_CHARACTER = /[*_`[<\\~]/;
/** The parser's time grows quadratically with the number of unclosed marks. */
const MAX_PARSED_LENGTH = 5000;
/** Other text in angle brackets is content: "List<String>", "a<b and c>d". */
const FORMATTING_TAG =
  /^<(?:\/\w+|(?:a|center|code|div|em|font|i|img|ins|kbd|li|ol|p|small|span|su[bp]|summary|details|t[dhr]|u|ul)|\w+\s[^>]*=[^>]*)>$/;
const HIDDEN_NODES = new Set(['CodeMark', 'EmphasisMark', 'Image', 'Strikethrough']);
const EMPHASIS_NODES = new Set(['Emphasis', 'StrongEmphasis']);
const TEX_SYNTAX = /[\\_^{}]/;
const ENTITIES = new Map(
  Object.entries({ amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'", mdash: '—', rarr: '→' }),
);

/** Syntax of note apps that Markdown lacks. Each rewrite is at most as long as its match. */
const REWRITES: [RegExp, (content: string) => string][] = [
  [/(!\[\[[^\]\n]{1,200}\]\]|\[\^\w{1,20}\]|\[sound:[^\]\n]{1,200}\])/g, () => ''], // embedded files and footnotes
  [/( \^(?!\d{4}$)\w[\w-]{3,60})$/g, () => ''], // a block identifier, but no exponent
  [/(\[(?:edit|\w+ needed|note \d+|\w+\?)\])(?!\()/g, () => ''], // a wiki's editorial marks
  [/(\[(?<=[.,;:)"”]\[|\w{4}\[)[1-9]\d{0,2}\](?:\[\d{1,3}\])*)(?!\()/g, () => ''], // citation marks
  [/\[\[(?:[^\]|\n]{1,200}\|)?#?([^\]\n]{1,200})\]\]/g, (label) => label],
  [/\{\{(?:c\d+::|(?=\w))([^}:]{1,200})(?:::[^}]{0,200})?\}\}/g, (gap) => `[${gap}]`],
  [/==(?<!\w==)(?=\S)([^=]{1,200})==/g, (highlight) => `**${highlight}**`],
  [/^::(?=\w)([^:]{1,200})::/g, (highlight) => `**${highlight}**`], // Bear's highlight
  [/((?<=^|\*)==(?=[A-Z])|(?<=[a-z])==(?=\*|$))/g, () => ''], // half of a highlight
  [/(:(?<!\S:)[a-z][a-z_]{2,30}:)(?!\w)/g, () => ''], // an emoji's short code
  [/( ?[†‡]|[⁴-⁹](?<=[a-z]{5}.)|【\d[^】]{0,80}】)/g, () => ''], // footnote marks
  [/( https?:\/\/\S{1,300})$/g, () => ''],
  [/(<\/?(?:b|strong|mark)>)/g, () => '**'],
  [/(?<=[\w)'’])( {0,3}<\/?br ?\/?>)(?= ?(?:<br|[-•] |[A-Z]\w))/g, () => '. '], // the next point in a table cell
  [/<br ?\/?><(?:i|em)>([^<*]{1,200})<\/(?:i|em)>/g, (example) => `. **${example}**`],
  [/(?<=[\w)'’])( ?<\/(?:div|li|p)> ?<(?:div|li|p)>)(?= ?[A-Z])/g, () => '. '],
  [/(?<=[\w)'’])( ?<\/li> ?<li>)/g, () => '; '],
  [/(<br ?\/?>|<\/(?:br|div|li|p|summary)>)/g, () => ' '],
  [/(\.)(?<=\w\w\.)(?=\S{0,9}["?®])[^\sa-km-z*]{2,14}[\])!](?= [A-Z]|$)/g, (stop) => stop], // misread citation marks
  [/(\.)\[\d{1,3}(?= [A-Z])/g, (stop) => stop], // a citation mark whose bracket was read as a digit
  [/\$(?=\S)([^$]{1,300})(?<=\S)\$(?!\d)/g, renderFormula],
  [/\\\((.{1,300}?)\\\)/g, renderFormula],
  [/&(#?\w{2,8});/g, (name) => ENTITIES.get(name) ?? ' '],
  [/([\uD83C-\uD83E][\uDC00-\uDFFF]|[\u23E9-\u23FA\u2600-\u2793\u2B50])/g, () => ''], // emoji
  [/(-)\n(?<=.{30}[a-z]-\n)(?!(?:and|or|to) )/g, (hyphen) => hyphen], // a line break inside a compound
  [/(\uFE0F|\u200B|\u200D|\u00AD\n?)/g, () => ''], // invisible characters
];

/** Replaces the inline markup of `source` with `MARKUP_FILLER`. The length does not change. */
export function maskMarkup(source: string): MaskedMarkup {
  if (!NON_PROSE_CHARACTER.test(source)) return { maskedText: source, emphases: [] };

  let maskedText = REWRITES.reduce(
    (text, [pattern, rewrite]) =>
      text.replace(pattern, (match, content: string) =>
        rewrite(content).padEnd(match.length, MARKUP_FILLER),
      ),
    source,
  );
  const emphases: TextRange[] = [];
  if (source.length > MAX_PARSED_LENGTH || !MARKDOWN_CHARACTER.test(maskedText))
    return { maskedText, emphases };

  const hideRange = (start: number, end: number): void => {
    maskedText = maskedText.slice(0, start).padEnd(end, MARKUP_FILLER) + maskedText.slice(end);
  };
  inlineParser.parse(maskedText).iterate({
    enter: ({ name, from, to, node }) => {
      if (EMPHASIS_NODES.has(name)) emphases.push({ start: from, end: to });
      if (HIDDEN_NODES.has(name) && !isOperator(source, { start: from, end: to }))
        hideRange(from, to);
      if (name === 'HTMLTag' && FORMATTING_TAG.test(source.slice(from, to))) hideRange(from, to);
      if (name === 'Escape' || name === 'HardBreak') hideRange(from, from + 1);
      if (name !== 'Link') return;

      // Brackets with no target are the learner's own text.
      const labelEnd = node.getChildren('LinkMark')[1];
      if (!labelEnd || labelEnd.to === to) return;
      hideRange(from, from + 1);
      hideRange(labelEnd.from, to);
    },
  });

  // Bold that Markdown rejects, as in "**Term:**text", is still meant as bold.
  for (const match of maskedText.matchAll(/\*\*[^*]{1,80}\*\*/g)) {
    emphases.push({ start: match.index, end: match.index + match[0].length });
  }
  maskedText = maskedText.replace(/\*{2,}|`/g, (mark, start: number) =>
    isOperator(source, { start, end: start + mark.length })
      ? mark
      : MARKUP_FILLER.repeat(mark.length),
  );
  return { maskedText, emphases };
}

/** Turns masked text into one line of plain text. Leading and trailing spaces are kept. */
export function collapseMaskedText(maskedText: string): string {
  return maskedText
    .replaceAll(MARKUP_FILLER, '')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .replaceAll(' , ', ', ')
    .replace(/[ﬀ-ﬆ]/g, (ligature) => ligature.normalize('NFKC'));
}

export function stripMarkup(source: string): string {
  return collapseMaskedText(maskMarkup(source).maskedText).trim();
}

/** True for the asterisks of "2**3" and "a*b*c", which have a digit or a lone letter on each side. */
function isOperator(source: string, { start, end }: TextRange): boolean {
  return /(?:\d|\b[a-z])\*{1,2}(?:\d|[a-z]\b)/i.test(source.slice(Math.max(0, start - 2), end + 2));
}

function renderFormula(formula: string): string {
  return TEX_SYNTAX.test(formula) ? FORMULA_PLACEHOLDER : formula;
}
