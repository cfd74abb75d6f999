import {
  doSpansOverlap,
  isTableBlock,
  type Block,
  type Span,
} from '@/features/notes/note-structure';
import { parseBlocks } from '@/features/notes/parse-blocks';
import { FORMULA_PLACEHOLDER, stripMarkup } from '@/features/notes/strip-markup';
import { truncateText } from '@/features/notes/truncate-text';

/** `before + highlight + after` reads as continuous text, with a line for each block. */
export type Excerpt = { before: string; highlight: string; after: string };

/** A sentence with the space, dash or line break that joins it to the next. */
type Segment = Span & { text: string; separator: string };

/** Keeps the highlight in view when the sheet opens on a small phone. */
const MAX_CONTEXT_LENGTH = 160;

export function buildExcerpt(pageText: string, span: Span): Excerpt {
  const spanText = showFormulas(stripMarkup(pageText.slice(span.spanStart, span.spanEnd)));
  const segments = parseBlocks(pageText).flatMap(listSegments);
  const firstIndex = segments.findIndex((segment) => doSpansOverlap(segment, span));
  const lastIndex = segments.findLastIndex((segment) => doSpansOverlap(segment, span));
  const lastSegment = segments[lastIndex];
  if (!lastSegment) return { before: '', highlight: spanText, after: '' };

  const passage = joinSegments(segments.slice(firstIndex, lastIndex + 1));
  const isExactMatch = spanText !== '' && passage.includes(spanText);
  const highlight = isExactMatch ? spanText : passage.slice(0, -lastSegment.separator.length);
  const highlightStart = passage.indexOf(highlight);
  const leadingSegments = segments.slice(0, firstIndex).slice(-1);
  const trailingSegments = segments.slice(lastIndex + 1, lastIndex + 2);
  const after = passage.slice(highlightStart + highlight.length) + joinSegments(trailingSegments);
  return {
    before: truncateStart(joinSegments(leadingSegments) + passage.slice(0, highlightStart)),
    highlight,
    after: truncateText(after.replace(/ – $/, '').trimEnd(), MAX_CONTEXT_LENGTH),
  };
}

function listSegments(block: Block): Segment[] {
  const sentences = block.sentences.filter((sentence) => sentence.text !== '');
  return sentences.map(({ text, spanStart, spanEnd }, index) => {
    const innerSeparator = isTableBlock(block) ? ' – ' : ' ';
    const separator = index < sentences.length - 1 ? innerSeparator : '\n';
    return { text: showFormulas(text), separator, spanStart, spanEnd };
  });
}

function truncateStart(text: string): string {
  if (text.length <= MAX_CONTEXT_LENGTH) return text;
  return `…${text.slice(-MAX_CONTEXT_LENGTH).replace(/^\S{0,30} |^[\uDC00-\uDFFF]/, '')}`;
}

function joinSegments(segments: readonly Segment[]): string {
  return segments.map((segment) => segment.text + segment.separator).join('');
}

function showFormulas(text: string): string {
  return text.replaceAll(FORMULA_PLACEHOLDER, '(formula)');
}
