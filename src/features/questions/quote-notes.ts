import { quoteText } from '@/features/generation/language/text';

/** Returns an explanation that only quotes `passageText`, and so fits any prompt and answer. */
export function quoteNotes(passageText: string): string {
  return `Your notes say: ${quoteText(passageText)}`;
}
