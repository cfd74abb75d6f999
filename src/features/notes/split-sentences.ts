import type { Sentence, TextRange } from '@/features/notes/note-structure';
import {
  collapseMaskedText,
  MARKUP_FILLER,
  maskMarkup,
  type MaskedMarkup,
} from '@/features/notes/strip-markup';

const SENTENCE_END =
  /[.!?]["”’')\u2060]{0,12}(?=\s)|\?(?=:[ :])|[。！？]|\.(?<=[a-z]{3}\.)(?=[A-Z][a-z]+ )/g;
/** The ": keel" of "The ____ stops the drift: keel". A list after the colon is part of the sentence. */
const GAP_ANSWER = /: (?<=___[^:]*: )(?<=[^:]{20}: )(?!.* and )[^:,_]+$/;
const ABBREVIATION =
  /\b(?:e\.g|i\.e|eg|ie|vs?|cf|ca|al|approx|fig|dr|mrs?|ms|prof|capt|gen|gov|lt|sgt|st|mt|jr|excl|incl|esp|ggf|bzw)\.$/i;
/** As in "Q1. Why …?" and "II. Rigging". */
const ENUMERATOR = /^(?:(?:Q|Question|A|Ans|Answer) ?\d{0,3}|[IVX]{2,4}|Part [A-F\d])\.$/;
const SHORT_MONTH = /\b(?:Jan|Feb|Mar|Apr|Aug|Sept?|Oct|Nov|Dec)\.$/;
/** As in "c. 1500" and "ch. 8". */
const NUMBER_PREFIX = /\b(?:[bcdr]|[Cc]h|pp?|Art|No|Sec)\.$/;
const INITIALS = /(?:^|[\s(])(?:\p{L}\.){2,}$/u;
/** The date of "44 B.C. The fleet sails" belongs to its event. */
const ERA = /(?:B\.C|C\.E|A\.D)\.$/;
const SINGLE_INITIAL = /(?:^|\p{Lu}[\p{Ll}.]+ |by )\p{Lu}\.$/u;
/** As in "E. coli" and "H. G. Wells". */
const LONE_CAPITAL = /(?<![\w°])[A-Z]\.$/;
/** These end a sentence only before a capital. */
const OPEN_ENDINGS = [
  /\b(?:Const|Corp|Inc|Ltd|Sec|ant|cert|desc|est|inf|info|lb|max|mech|min|no|oz|post|qty|sup|temp)\.$/,
  /\b(?:avg|conc|decr|dept|etc|ft|govt|incr|lg|sm|sq)\.$/i,
  /(?:\. ?\.|["”’')])$/,
];
/** As in "Can." and an opening "Elev.". It may also be a whole word, so the next word decides. */
const SHORTENED_WORD = /(?:\b(?<!the )[A-Z][a-z]{1,2}|^[A-Z][a-z]{3,4})\.$/;
const SENTENCE_OPENING = /^\s+(?:an?|he|how|its?|she|the(?:re|se|y)?|this|we|wh\w+)\b/i;
const CAPITALIZED_PRONOUN_OR_ARTICLE = /^\s+(?:He|It|She|The|There|They|This) /;
const LETTER_LABEL = /\b(?:vitamin|type|group|class|hepatitis|plan) .\.$/i;
const ABBREVIATION_WINDOW_LENGTH = 16;
const MAX_SENTENCE_LENGTH = 350;
const MAX_UNPUNCTUATED_LENGTH = 150;

/** Splits `source`, which starts at `pageOffset` in its page, into markup-free sentences. */
export function splitSentences(source: string, pageOffset: number): Sentence[] {
  const markup = maskMarkup(source);
  const { maskedText } = markup;
  const sentences: Sentence[] = [];
  let start = 0;
  for (const match of maskedText.matchAll(SENTENCE_END)) {
    const end = match.index + match[0].length;
    if (!isSentenceEnd(maskedText, { start, end })) continue;
    sentences.push(createSentence(markup, { start, end }, pageOffset));
    start = end;
  }
  const gapSentenceLength = maskedText.slice(start).search(GAP_ANSWER);
  if (gapSentenceLength > 0) {
    sentences.push(createSentence(markup, { start, end: start + gapSentenceLength }, pageOffset));
    start += gapSentenceLength;
  }
  sentences.push(createSentence(markup, { start, end: maskedText.length }, pageOffset));
  return sentences.filter((sentence) => sentence.text !== '');
}

/** Reads `source` as one unit, whatever its punctuation: a heading or a table cell. */
export function readAsSentence(source: string, pageOffset: number): Sentence {
  return createSentence(maskMarkup(source), { start: 0, end: source.length }, pageOffset);
}

/** Tells whether a "sentence" is more likely several that were typed without full stops. */
export function isRunOn({ text }: Sentence): boolean {
  return text.length > (text.endsWith('.') ? MAX_SENTENCE_LENGTH : MAX_UNPUNCTUATED_LENGTH);
}

function isSentenceEnd(text: string, { start, end }: TextRange): boolean {
  const ending = text.slice(Math.max(start, end - ABBREVIATION_WINDOW_LENGTH), end);
  const tail = ending.replaceAll(MARKUP_FILLER, '').replace(/\s+/g, ' ').trimStart();
  const rest = text.slice(end, end + ABBREVIATION_WINDOW_LENGTH);
  if (ABBREVIATION.test(tail) || ENUMERATOR.test(tail)) return false;
  if (INITIALS.test(tail))
    return tail.includes(' ') && !ERA.test(tail) && CAPITALIZED_PRONOUN_OR_ARTICLE.test(rest);
  // A month ends no sentence that it opens, and none before its day or year.
  const isBeforeNumber = /^\s+\d/.test(rest);
  if (SHORT_MONTH.test(tail) && (isBeforeNumber || !tail.includes(' '))) return false;
  if (isBeforeNumber && NUMBER_PREFIX.test(tail)) return false;
  if (SINGLE_INITIAL.test(tail) && !LETTER_LABEL.test(tail)) return false;

  const continuesInLowercase = /^\s+[a-z(]/.test(rest);
  const isInitial = LONE_CAPITAL.test(tail) && !LETTER_LABEL.test(tail);
  if (isInitial && (continuesInLowercase || /^\s+[A-Z]\./.test(rest))) return false;
  if (!continuesInLowercase) return !/^\s+\./.test(rest);

  const isShortenedWord = SHORTENED_WORD.test(tail) && !/^\s*[a-z]/.test(text.slice(start, end));
  if (isShortenedWord && !SENTENCE_OPENING.test(rest)) return false;
  return !OPEN_ENDINGS.some((pattern) => pattern.test(tail));
}

function createSentence(
  { maskedText, emphases }: MaskedMarkup,
  range: TextRange,
  pageOffset: number,
): Sentence {
  const { start, end } = trimRange(maskedText, range);
  const toTextIndex = (index: number): number =>
    collapseMaskedText(maskedText.slice(start, index)).length;

  return {
    text: collapseMaskedText(maskedText.slice(start, end)),
    spanStart: pageOffset + start,
    spanEnd: pageOffset + end,
    emphases: emphases
      .filter((emphasis) => emphasis.start < end && emphasis.end > start)
      .map((emphasis) => trimRange(maskedText, emphasis))
      .filter((emphasis) => emphasis.start >= start && emphasis.end <= end)
      .map((emphasis) => ({ start: toTextIndex(emphasis.start), end: toTextIndex(emphasis.end) })),
  };
}

function trimRange(maskedText: string, { start, end }: TextRange): TextRange {
  const text = maskedText.slice(start, end).replaceAll(MARKUP_FILLER, ' ');
  const trimmedStart = end - text.trimStart().length;
  return { start: trimmedStart, end: trimmedStart + text.trim().length };
}
