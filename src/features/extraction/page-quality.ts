import { MIN_PAGE_TEXT_LENGTH } from '@/features/notes/note-limits';
import type { SourcePage } from '@/types/source';

const MIN_RELIABLE_CONFIDENCE = 0.7;

export type PageQuality = 'readable' | 'lowConfidence' | 'empty';

export function isEmptyPageText(text: string): boolean {
  return text.trim().length < MIN_PAGE_TEXT_LENGTH;
}

export function getPageQuality({
  text,
  ocrConfidence,
}: Pick<SourcePage, 'text' | 'ocrConfidence'>): PageQuality {
  if (isEmptyPageText(text)) return 'empty';
  return ocrConfidence < MIN_RELIABLE_CONFIDENCE ? 'lowConfidence' : 'readable';
}
