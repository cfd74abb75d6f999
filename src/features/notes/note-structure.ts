/** A passage of a page: `pageText.slice(spanStart, spanEnd)`. */
export type Span = { spanStart: number; spanEnd: number };

/** A part of a markup-free string: `text.slice(start, end)`. */
export type TextRange = { start: number; end: number };

/** A sentence or a table cell. `text` has no markup; the span locates it in the page. */
export type Sentence = Span & { text: string; emphases: TextRange[] };

type BlockKind = 'heading' | 'paragraph' | 'listItem' | 'tableHeader' | 'tableRow';

export type Block = {
  kind: BlockKind;
  /** The rank of a heading, where 1 is the highest; otherwise the indentation in columns. */
  level: number;
  /** The bullet, number, letter or tick box of a list item. */
  marker?: string;
  /** Set where an empty line precedes the block on its page. */
  followsBlankLine?: boolean;
  /** In a table, one entry per cell, empty cells included. */
  sentences: Sentence[];
};

export function doSpansOverlap(first: Span, second: Span): boolean {
  return first.spanStart < second.spanEnd && second.spanStart < first.spanEnd;
}

export function isTableBlock({ kind }: Pick<Block, 'kind'>): boolean {
  return kind === 'tableHeader' || kind === 'tableRow';
}
