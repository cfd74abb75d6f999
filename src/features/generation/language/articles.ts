/** "U" is left out, because "a unit" is as frequent as "an uncle". */
const VOWEL_OPENING = /^[aeio]/i;

export function isIndefiniteArticle(text: string | undefined): boolean {
  return text === 'a' || text === 'an';
}

export function getIndefiniteArticle(nextWord: string): string {
  return VOWEL_OPENING.test(nextWord) ? 'an' : 'a';
}
