import { removeAccents } from '@/lib/remove-accents';

const APOSTROPHE = /['’‘`ʼ]/g;
const DASH = /[‐‑‒–—−]/g;
const EXPONENT_START = /(?<=\d)(?=[⁻⁰¹²³⁴⁵⁶⁷⁸⁹])/g;
const THOUSANDS_SEPARATOR = /(?<=[1-9][\d,]{0,20}),(?=\d{3}(?!\d))/g;
const BARE_DECIMAL_POINT = /(?<![\p{L}\d])\.(?=\d)/gu;

// A hyphen is a minus sign only at the start of a word: "-5", but not "COVID-19" or "5-10".
const NUMBER = /(?:(?<![\p{L}\d]|\d )-)?\d+(?:(?:[.,:/]|\^-?)\d+)*/u;
const WORD = /[\p{L}\p{M}]+/u;
const SYMBOL = /[\p{Sm}\p{Sc}#%*]/u;
const TRAILING_MINUS = /(?<=[\p{L}\d])-(?!\S)/u;
const TOKEN = new RegExp(
  [NUMBER, WORD, SYMBOL, TRAILING_MINUS].map((pattern) => pattern.source).join('|'),
  'gu',
);

/**
 * Splits `text` into words, numbers and meaningful symbols. Case is kept; accents, quotes and other
 * punctuation are dropped.
 */
export function tokenizeAnswer(text: string): string[] {
  // Exponents are marked first, because `removeAccents` turns 10⁹ into 109.
  const normalizedText = removeAccents(text.replace(EXPONENT_START, '^'))
    .normalize('NFC')
    .replace(APOSTROPHE, '')
    .replace(DASH, '-')
    .replace(THOUSANDS_SEPARATOR, '')
    .replace(BARE_DECIMAL_POINT, '0.')
    .replaceAll('&', ' and ');
  return normalizedText.match(TOKEN) ?? [];
}
