const LIGATURE = /[\uFB00-\uFB06]/g;
const FINAL_SOFT_HYPHEN = /\u00AD\s*$/;
const HYPHEN = /[\u2010\u2011]/g;
const INVISIBLE_CHARACTER = /[\p{Cc}\u00AD\u200B\uFFFD]/gu;

/** Only ligatures get NFKC, because it would also turn 10⁹ into 109. */
export function normalizeCharacters(text: string): string {
  return text
    .replace(LIGATURE, (ligature) => ligature.normalize('NFKC'))
    .replace(FINAL_SOFT_HYPHEN, '-')
    .replace(HYPHEN, '-')
    .replace(/\s+/g, ' ')
    .replace(INVISIBLE_CHARACTER, '')
    .normalize('NFC')
    .trim();
}
