import { findNounLemma, isCommonWord, isKnownWord } from '@/features/generation/language/lexicon';
import { isAcronym, isContentWord, splitWords } from '@/features/generation/language/text';
import { UNLISTED_COMMON_WORDS } from '@/features/generation/language/word-lists';
import type { Term } from '@/features/generation/terms/term';
import { getHeadNoun } from '@/features/generation/terms/term-classes';

/** "Bell-shaped hull" and "coiled rope" describe a thing and do not name it. */
const DESCRIPTIVE_MODIFIER = /(?:ed|ing|like|er|est) /;
/** Endings that science and scholarship took from Greek and Latin. */
const LEARNED_ENDING = /...(?:ane|in|gen|[ao]se|is|yte|ism|some|ide|ule|ron|um|us|ae?|i)s?$/;
const TECHNICAL_ADJECTIVE =
  /^(?:(?!commonly|generally|typically|usually)\w+ly )?(?!important|different)[\w-]{4,}(?:ic|ous|[ai]ble|ant|ent|ile|lar|ist|oid|ive)$/;
const PLAIN_WORDS = /^[A-Za-z][a-z ]+$/;
const MIN_RARE_WORD_LENGTH = 4;

/** Tells whether a term has a rare word or is a fixed compound, which everyday phrases are not. */
export function isTechnicalTerm({ text }: Term): boolean {
  return isAcronym(text) || isListedCompound(text) || splitWords(text).some(isRareWord);
}

/** A stricter test, for a term that the notes do nothing to single out. */
export function isUnmistakableTerm({ text }: Term): boolean {
  if (isListedCompound(text)) return splitWords(text).some(isRareWord);

  const head = getHeadNoun(text);
  const isLearnedWord = isRareWord(head) && (!isKnownWord(head) || LEARNED_ENDING.test(head));
  return isLearnedWord && !DESCRIPTIVE_MODIFIER.test(text) && PLAIN_WORDS.test(text);
}

/** An everyday adjective such as "hard" has too many synonyms to be an answer. */
export function isTechnicalAdjective(text: string): boolean {
  return TECHNICAL_ADJECTIVE.test(text);
}

export function isRareWord(word: string): boolean {
  return (
    word.length >= MIN_RARE_WORD_LENGTH &&
    isContentWord(word) &&
    !isCommonWord(word) &&
    !UNLISTED_COMMON_WORDS.has(word.toLowerCase())
  );
}

export function isListedCompound(text: string): boolean {
  return text.includes(' ') && findNounLemma(text) !== undefined;
}
