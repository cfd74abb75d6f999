import type { Language } from '@/features/generation/language/detect-language';
import { countWords, trimFinalPunctuation } from '@/features/generation/language/text';
import { FORMULA_PLACEHOLDER } from '@/features/notes/strip-markup';

const NOISE_PATTERNS = [
  /[{}<>|\\^*#@~[\]_]|==| --- |\w\(\)|https?:|www\.|\.\.\.|…/, // code or markup
  /[\u0300-\u036F\u2190-\u22FF\uE000-\uF8FF\uFFFD©±†‡]|\uD835/, // mathematics or misread symbols
  /= -?\d[\d.]|\)\/\(|×(?! ?\w)/, // a calculation
  /[a-z]- (?!and|or|to)[a-z]|[a-z]{2}\d\.\d|[a-z]{4}\.,/, // a broken word
  /‘[^’']*$/, // an unclosed quote
  /^- ?[A-Za-z]+ (?!indicates|is|means|refers)\w+ |--\.?$/, // a stray dash
];
/** In "the '#' key" the symbol is what the sentence is about. */
const QUOTED_SYMBOL = /['‘][<>#@*]['’]/g;
const NON_LATIN_SCRIPT = /[\u0400-\u1DFF\u3040-\uD7AF]/;
const STRAY_LETTER = /(?:^| )[b-hj-z](?= |$)/g;
const MAX_STRAY_LETTER_COUNT = 2;
const CROSS_REFERENCE =
  / ?\((?:see |Fig|Table|(?:Chapter|Lesson|Slide|pp?\.|pg\.?) ?\d|[A-Z][^()]{2,40}, \d{4})[^()]{0,40}\)/g;
const EXAMPLE_ASIDE = / ?\((?:e\.?g|i\.e|ex\b|for example)[^)]*\)/gi;
const OPEN_ENDING = /,? etc[.…]*$|(?<=\)| )-$|(?<=.{15}) ?\([^()]{25,}\)\.?$/;
const CONSEQUENCE = /(?: ?(?:→|⇒|[-=]+>)|, i\.e\.|,? ex[.:] ).*/;
/** A table cell can hold several sentences or bullets. */
const FURTHER_POINTS = /(?<=.{12}[\w)]{3})(?<!Mrs|Prof)(?:\. +[-•A-Z]| [-•] [A-Z]).*/;
const ELABORATION =
  /[;:] | [-–] | ?—|, (?:which|including|also|either|such as|so|(?<! not .*)but|where|while|because|usually|e\.g|\w+ed (?:in|by))\b| \([^()]*\)(?=$|[,.;])/;
/** The cut fell inside an aside, before the verb that follows it. */
const UNFINISHED_CLAUSE = / that, [^,]*$| it is not [^,]*, but [^,]*$/;
const MAX_UNTRIMMED_WORD_COUNT = 16;
const MIN_TRIMMED_LENGTH = 50;

/** Tells whether `text` is free of code, formulas, OCR noise and unclosed brackets or quotes. */
export function isCleanText(text: string, { isEnglish }: Language): boolean {
  if (text.includes(FORMULA_PLACEHOLDER) || (isEnglish && NON_LATIN_SCRIPT.test(text)))
    return false;
  const unquotedText = text.replace(QUOTED_SYMBOL, '');
  if (NOISE_PATTERNS.some((pattern) => pattern.test(unquotedText))) return false;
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

/** Drops examples and consequences, and the elaboration that ends a long description. */
export function shortenDescription(text: string): string {
  const description = removeCrossReferences(text)
    .replace(/^[-•] /, '')
    .replace(FURTHER_POINTS, '')
    .replace(EXAMPLE_ASIDE, '')
    .replace(OPEN_ENDING, '')
    .replace(CONSEQUENCE, '');
  const elaborationIndex = description.slice(MIN_TRIMMED_LENGTH).search(ELABORATION);
  const isTooLong = countWords(description) > MAX_UNTRIMMED_WORD_COUNT && elaborationIndex >= 0;
  const end = isTooLong ? MIN_TRIMMED_LENGTH + elaborationIndex : description.length;
  const shortText = trimFinalPunctuation(description.slice(0, end)).trim();
  return UNFINISHED_CLAUSE.test(shortText) ? trimFinalPunctuation(description) : shortText;
}

export function hasSeveralPoints(text: string): boolean {
  return FURTHER_POINTS.test(text);
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}
