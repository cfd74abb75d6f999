import { MAX_PASTE_LENGTH } from '@/features/notes/note-limits';
import { formatNumber } from '@/lib/format';

/** Returns the refusal for a text over `MAX_PASTE_LENGTH`, or null if it fits. */
export function findLengthError(text: string): string | null {
  if (text.length <= MAX_PASTE_LENGTH) return null;
  return `That makes ${formatNumber(text.length)} characters and the limit is ${formatNumber(MAX_PASTE_LENGTH)}, so nothing was added. Import it in smaller parts.`;
}
