import type { TextStyle } from 'react-native';

/** Text whose first letter is in the Hebrew to Arabic Extended blocks. */
const RIGHT_TO_LEFT_TEXT = /^\P{L}*[\u0590-\u08FF]/u;

export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_TEXT.test(text);
}

/** Returns the style for the learner's own `text`, whose direction may differ from the app's. */
export function getDirectionStyle(text: string): TextStyle | undefined {
  return isRightToLeft(text) ? { writingDirection: 'rtl', textAlign: 'right' } : undefined;
}
