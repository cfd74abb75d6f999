/** "U" is left out, because "a unit" is as frequent as "an uncle". */
const VOWEL_OPENING = /^[aeio]/i;
const LEADING_ARTICLE = /^(?:the|an?) /i;

export function isIndefiniteArticle(text: string | undefined): boolean {
  return text === 'a' || text === 'an';
}

export function getIndefiniteArticle(nextWord: string): string {
  return VOWEL_OPENING.test(nextWord) ? 'an' : 'a';
}

export function hasLeadingArticle(text: string): boolean {
  return LEADING_ARTICLE.test(text);
}

export function removeLeadingArticle(text: string): string {
  return text.replace(LEADING_ARTICLE, '');
}
