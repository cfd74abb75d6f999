import {
  doSpansOverlap,
  isTableBlock,
  type Block,
  type Span,
} from '@/features/notes/note-structure';
import { parseBlocks } from '@/features/notes/parse-blocks';
import { FORMULA_PLACEHOLDER, stripMarkup } from '@/features/notes/strip-markup';
import { truncateText } from '@/features/notes/truncate-text';

/** `before + highlight + after` reads as continuous text. */
export type Excerpt = { before: string; highlight: string; after: string };

/** A sentence with the punctuation and space that join it to the next. */
type Segment = Span & { text: string; separator: string };

const MAX_CONTEXT_SENTENCE_COUNT = 2;
const MAX_CONTEXT_LENGTH = 320;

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
  const leadingSegments = takeContext(segments.slice(0, firstIndex).reverse()).reverse();
  const trailingSegments = takeContext(segments.slice(lastIndex + 1));
  const after = passage.slice(highlightStart + highlight.length) + joinSegments(trailingSegments);
  return {
    before: truncateStart(joinSegments(leadingSegments) + passage.slice(0, highlightStart)),
    highlight,
    after: truncateText(after.replace(/ – $/, '.').trimEnd(), MAX_CONTEXT_LENGTH),
  };
}

function listSegments(block: Block): Segment[] {
  const sentences = block.sentences.filter((sentence) => sentence.text !== '');
  return sentences.map(({ text, spanStart, spanEnd }, index) => {
    const isInnerCell = isTableBlock(block) && index < sentences.length - 1;
    const sentenceSeparator = /[.!?:;,…。！？：]["”’')\]]?$/.test(text) ? ' ' : '. ';
    const separator = isInnerCell ? ' – ' : sentenceSeparator;
    return { text: showFormulas(text), separator, spanStart, spanEnd };
  });
}

/** Returns the first of `segments` that fit the context limits. */
function takeContext(segments: readonly Segment[]): Segment[] {
  const context = segments.slice(0, MAX_CONTEXT_SENTENCE_COUNT);
  while (joinSegments(context).length > MAX_CONTEXT_LENGTH) context.pop();
  return context;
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
