import { quoteText } from '@/features/generation/language/text';

/** A statement that the notes contradict, and what the learner is told was changed to make it. */
export type FalseStatement = { text: string; change: string };

export function describeSwap(originalText: string, insertedText: string): string {
  return `It’s ${quoteText(originalText)}, not ${quoteText(insertedText)}.`;
}
