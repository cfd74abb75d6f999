import { MAX_TITLE_LENGTH } from '@/features/notes/derive-title';
import { truncateText } from '@/features/notes/truncate-text';

/** The title of a file without a name, until its text has been read. */
export const UNNAMED_FILE_TITLE = 'New scan';

export function getFileTitle(fileName: string | null): string {
  const title = (fileName ?? '').replace(/\.[a-z]{3,4}$/i, '').trim();
  return title === '' ? UNNAMED_FILE_TITLE : truncateText(title, MAX_TITLE_LENGTH);
}
