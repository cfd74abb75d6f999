import { memoize } from 'es-toolkit';

import { FUNCTION_WORDS } from '@/features/generation/language/word-lists';

// Explicit ranges, because Unicode property classes are several times slower without a JIT.
const WORD = /[0-9A-Za-zÀ-ÖØ-öø-\u1FFF\uAC00-\uD7AF]+|[\u3040-\u9FFF]/g;
const UNSPACED_CHARACTER = /[\u3040-\u9FFF]/g;
const CHARACTERS_PER_UNSPACED_WORD = 2;
const INFLECTION =
  /(?<=...)(?:(?<=([bgmnpt]))\1(?:ing|ed)|ing|ied|ed|ie|ae|um|on|[aeiouyаеиоуыя])$/;
/** The "es" of "walruses" and "torpedoes". */
const ES_PLURAL_ENDING = /(?<=[lnprt]us|\w{3}[^aeiouh]o)es$/;
const DERIVATION =
  /^(?:[ai]bil|[ai]ti|e?ment|ness|ical|ership|(?:i|ic|it|al|ar|ag|er|or|ur|l|iv|dom|out)$)/;
const MIN_SHARED_PREFIX_LENGTH = 5;
const MIN_SHARED_PREFIX_SHARE = 0.8;
/** A capital would change the meaning of "m", "kg/m3" or "cos(x)". */
const SYMBOL = /^(?:[b-z]|[cmn]m|k[gm]|m[gls]|[a-z]{1,3}\/[a-zL]{1,3}[\d²³]?|[a-z]{1,3}\([^s]\))$/;
const OWN_CASING = /^["'“‘]?(?:[a-z]+[A-Z]|[α-ω]-)/;

export function splitWords(text: string): string[] {
  return text.match(WORD) ?? [];
}

/** Estimates reading length in words, also for scripts that are written without spaces. */
export function countWords(text: string): number {
  const unspacedCount = text.match(UNSPACED_CHARACTER)?.length ?? 0;
  return text.split(' ').length + Math.floor(unspacedCount / CHARACTERS_PER_UNSPACED_WORD);
}

/** Returns the length of the shorter text as a share of the longer. */
export function getLengthRatio(first: string, second: string): number {
  return Math.min(first.length, second.length) / Math.max(first.length, second.length);
}

/** Returns a key that the inflections of a word share, Latin plurals included. */
export const getStem = memoize((word: string): string => {
  const lowercaseWord = word.toLowerCase().replace(ES_PLURAL_ENDING, '');
  if (word.length <= 3 || word === word.toUpperCase()) return lowercaseWord;
  const hasPluralEnding = lowercaseWord.endsWith('s') && !lowercaseWord.endsWith('ss');
  return (hasPluralEnding ? lowercaseWord.slice(0, -1) : lowercaseWord).replace(INFLECTION, '');
});

/** Returns a key that ignores case and inflection. */
export function getPhraseKey(phrase: string): string {
  return splitWords(phrase).map(getStem).join(' ');
}

export function containsKey(outerKey: string, innerKey: string): boolean {
  return ` ${outerKey} `.includes(` ${innerKey} `);
}

/** Returns the stems of the words that carry meaning. A capital "A" after a word is a label. */
export function listContentStems(text: string): string[] {
  return splitWords(text)
    .filter((word, index) => isContentWord(word) || (word === 'A' && index > 0))
    .map(getStem);
}

export function isContentWord(word: string): boolean {
  return word !== 's' && !FUNCTION_WORDS.has(word.toLowerCase());
}

/** Tells whether two stems visibly belong to one word family, as in "magnet" and "magnetism". */
export function areStemsRelated(first: string, second: string): boolean {
  if (first[0] !== second[0]) return false;
  const [shorter, longer] = first.length < second.length ? [first, second] : [second, first];
  if (isDerivedStem(longer, shorter)) return true;

  const sharedLength = Math.ceil(shorter.length * MIN_SHARED_PREFIX_SHARE);
  const prefixLength = Math.max(MIN_SHARED_PREFIX_LENGTH, sharedLength);
  return first.slice(0, prefixLength) === second.slice(0, prefixLength);
}

/** Tells whether `stem` is `root` with a suffix, as "navigability" is of "navigate". */
export function isDerivedStem(stem: string, root: string): boolean {
  return root.length > 3 && stem.startsWith(root) && DERIVATION.test(stem.slice(root.length));
}

export function isCapitalized(text: string): boolean {
  const firstLetter = text.charAt(0);
  return firstLetter !== firstLetter.toLowerCase();
}

export function isAcronym(text: string): boolean {
  return /^[a-z]?[A-Z][A-Z\d/&+-]+(?:s|v\d)?$/.test(text);
}

export function isTitleCase(text: string): boolean {
  if (/ [a-z]{8}/.test(text)) return false;
  const words = text.split(' ').filter((word) => isContentWord(word) && /^[A-Za-z]/.test(word));
  return words.length > 1 && words.every(isCapitalized);
}

/** Uppercases the first letter, except in a word with its own casing, such as "pH" or "mRNA". */
export function capitalizeText(text: string): string {
  return isCapitalized(text) || OWN_CASING.test(text) || SYMBOL.test(text)
    ? text
    : text.replace(/^["'“‘]?./, (start) => start.toUpperCase());
}

export function applyTitleCase(text: string): string {
  const words = text.split(' ').map((word) => (isContentWord(word) ? capitalizeText(word) : word));
  return capitalizeText(words.join(' '));
}

export function hasInnerPunctuation(text: string): boolean {
  return /[;:—,]/.test(text);
}

export function trimFinalPunctuation(text: string): string {
  return text.replace(/(?<!\betc|\.[A-Z])[\s.,;:!。；：，]{1,5}(?=["”]?$)/, '');
}

/** Wraps `text` in curly quotes, unless it is quoted whole. Inner double quotes become single ones. */
export function quoteText(text: string): string {
  const content = text.replace(/^["“]([^"“”]*)["”]$/, '$1');
  return `“${content.replace(/["“]([^"“”]*)["”]/g, '‘$1’')}”`;
}
