import type { PageRange } from '@/features/extraction/import-limits';
import { MAX_TITLE_LENGTH } from '@/features/notes/derive-title';
import { truncateText } from '@/features/notes/truncate-text';

/** The title of a file without a name, until its text has been read. */
export const UNNAMED_FILE_TITLE = 'New scan';

/** Drops the extension, and replaces underscores with spaces, at which a line can wrap. */
export function getFileTitle(fileName: string | null): string {
  const title = (fileName ?? '')
    .replace(/\.[a-z]{3,4}$/i, '')
    .replace(/[_ ]+/g, ' ')
    .trim();
  return title === '' ? UNNAMED_FILE_TITLE : truncateText(title, MAX_TITLE_LENGTH);
}

/** Distinguishes the sources that are imported from different parts of one PDF. */
export function appendPageRange(
  title: string,
  { firstPageIndex, lastPageIndex }: PageRange,
): string {
  if (firstPageIndex === lastPageIndex) return `${title} (page ${firstPageIndex + 1})`;
  return `${title} (pages ${firstPageIndex + 1}–${lastPageIndex + 1})`;
}
