import { typeScale } from '@/theme/tokens';

/** An upper estimate of a word's mean character width in Nunito 800, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;

/** Returns the largest variant in which each word of `name` fits `availableWidth`, or the smallest. */
export function selectNameVariant(
  name: string,
  availableWidth: number,
  maxVariant: 'display' | 'title',
): 'display' | 'title' | 'heading' {
  const longestWordLength = Math.max(...name.split(/[ -]/).map((word) => word.length));
  const maxFontSize = availableWidth / (longestWordLength * CHARACTER_WIDTH_RATIO);

  if (maxFontSize >= typeScale[maxVariant].fontSize) return maxVariant;
  return maxFontSize >= typeScale.title.fontSize ? 'title' : 'heading';
}
