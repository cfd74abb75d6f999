import { findPassage } from '@/features/notes/find-passage';
import type { Span } from '@/features/notes/note-structure';

/** Finds a span of `previousText` again in `nextText`. Returns null when its passage is gone. */
export function relocateSpan(previousText: string, nextText: string, span: Span): Span | null {
  return findPassage(nextText, previousText.slice(span.spanStart, span.spanEnd), span.spanStart);
}
