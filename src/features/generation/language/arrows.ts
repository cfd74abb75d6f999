import { trimFinalPunctuation } from '@/features/generation/language/text';

const ARROW = / ?(?:→|⇒|[-=]+>) ?/;
const ARROW_HEAD = /[→⇒>]/;

export function hasArrow(text: string): boolean {
  return ARROW_HEAD.test(text);
}

/** Returns the steps of "a -> b → c", and none for text without an arrow. */
export function splitAtArrows(text: string): string[] {
  return hasArrow(text) ? text.split(ARROW).map(trimFinalPunctuation) : [];
}
