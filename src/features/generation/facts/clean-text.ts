import type { Language } from '@/features/generation/language/detect-language';
import { FORMULA_PLACEHOLDER } from '@/features/notes/strip-markup';

const CODE_OR_MARKUP = /[{}<>|\\^*#@~[\]]|_|==|\w\(\)|https?:|www\.|\.\.\.|…/;
const QUOTED_SYMBOL = /['‘][<>#@*]['’]/g;
const MATHEMATICS_OR_NOISE = /[\u0300-\u036F\u2190-\u22FF\uE000-\uF8FF\uFFFD©]|\uD835/;
const NON_LATIN_SCRIPT = /[\u0400-\u1DFF\u3040-\uD7AF]/;
const CALCULATION = /= -?\d[\d.]|\)\/\(|\bxx\b/;
const BROKEN_WORD = /[a-z]- (?!and|or|to)[a-z]|[a-z]{2}\d\.\d/;
const STRAY_LETTER = /(?:^| )[b-hj-z](?= |$)/g;
const MAX_STRAY_LETTER_COUNT = 2;
const CROSS_REFERENCE = / ?\((?:see |Fig|Table|[A-Z][^()]{2,40}, \d{4})[^()]{0,40}\)/g;

/** Tells whether `text` is free of code, formulas, OCR noise and unclosed brackets or quotes. */
export function isCleanText(text: string, { isEnglish }: Language): boolean {
  if ((isEnglish && NON_LATIN_SCRIPT.test(text)) || CALCULATION.test(text)) return false;
  if (text.includes(FORMULA_PLACEHOLDER) || CODE_OR_MARKUP.test(text.replace(QUOTED_SYMBOL, ''))) {
    return false;
  }
  if (MATHEMATICS_OR_NOISE.test(text) || BROKEN_WORD.test(text)) return false;
  return (
    countMatches(text, STRAY_LETTER) <= MAX_STRAY_LETTER_COUNT &&
    countMatches(text, /[(“]/g) === countMatches(text, /[)”]/g) &&
    countMatches(text, /"/g) % 2 === 0
  );
}

/** Drops "(Figure 2)", "(see below)" and "(Smith, 1999)". */
export function removeCrossReferences(text: string): string {
  return text.replace(CROSS_REFERENCE, '');
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}
