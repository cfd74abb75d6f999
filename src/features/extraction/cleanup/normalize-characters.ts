/** Ligatures, and the italic letters of typeset formulas, which no keyboard can type. */
const TYPESET_LETTER = /[\uFB00-\uFB06\u210E\u{1D434}-\u{1D467}]/gu;
const FINAL_SOFT_HYPHEN = /\u00AD\s*$/;
const HYPHEN = /[\u2010\u2011]/g;
/** U+F8E5 to U+F8FE are the pieces from which the Symbol font builds tall brackets. */
const INVISIBLE_CHARACTER = /[\p{Cc}\u00AD\u200B\uF8E5-\uF8FE\uFFFD]/gu;
const DOT_LEADER = /\.(?: ?\.){4,}/g;
const FOOTNOTE_MARK = /(?<=\p{Ll}[.,])[¹²³⁰⁴-⁹]+(?= |$)/gu;

/** Only typeset letters get NFKC, because it would also turn 10⁹ into 109. */
export function normalizeCharacters(text: string): string {
  return text
    .replace(TYPESET_LETTER, (letter) => letter.normalize('NFKC'))
    .replace(FINAL_SOFT_HYPHEN, '-')
    .replace(HYPHEN, '-')
    .replace(/\s+/g, ' ')
    .replace(INVISIBLE_CHARACTER, '')
    .normalize('NFC')
    .trim();
}

/** Shortens the dots before a page reference, and drops the footnote numbers after punctuation. */
export function removeReferenceMarks(text: string): string {
  return text.replace(DOT_LEADER, '…').replace(FOOTNOTE_MARK, '');
}
