import { isCapitalized } from '@/features/generation/language/text';
import {
  findWordIndex,
  hasTag,
  isNoun,
  isOneOf,
  isPluralNoun,
  type Word,
  type WordRange,
} from '@/features/generation/language/word';
import {
  AMBIGUOUS_VERBS,
  ARTICLES,
  createWordSet,
  FUNCTION_WORDS,
} from '@/features/generation/language/word-lists';

const NAME_PARTICLES = createWordSet('al bin da de del der di du la le van von');
const COORDINATORS = createWordSet('and or');

/** Reads the noun phrase that starts at `start`: "the red blood cells", "the Treaty of Rome". */
export function readNounPhrase(words: readonly Word[], start: number): WordRange | null {
  const end = findBasePhraseEnd(words, start);
  if (end === null) return null;

  const tailEnd = words[end]?.lowercase === 'of' ? findBasePhraseEnd(words, end + 1) : null;
  const isName = tailEnd !== null && isNameWord(words[end - 1]) && isNameWord(words[tailEnd - 1]);
  if (isName) return { start, end: skipCoordinatedName(words, tailEnd) };
  if (words[start]?.lowercase === 'the' && end === start + 2) {
    return { start, end: skipCoordinatedName(words, end) };
  }

  const hasEpithet = words[end]?.text === 'the' && words[end + 1] && isNameWord(words[end + 1]);
  return { start, end: hasEpithet && isNameWord(words[end - 1]) ? end + 2 : end };
}

/** Like `readNounPhrase`, but keeps every "of" phrase: "the law of conservation of energy". */
export function readExtendedNounPhrase(words: readonly Word[], start: number): WordRange | null {
  const phrase = readNounPhrase(words, start);
  if (!phrase || words[phrase.end]?.lowercase !== 'of') return phrase;
  return { start, end: readExtendedNounPhrase(words, phrase.end + 1)?.end ?? phrase.end };
}

/** Reads the opening noun phrase with any other joined to it: "the rise and fall", "wet and dry docks". */
export function readCoordinatedNounPhrase(words: readonly Word[], start = 0): WordRange | null {
  const phrase = readNounPhrase(words, start);
  const linkIndex =
    phrase?.end ?? findWordIndex(words, start, (word) => !hasTag(word, 'DET', 'ADJ'));
  const isJoined = linkIndex > start && isOneOf(words[linkIndex], COORDINATORS);
  const otherPhrase = isJoined ? readNounPhrase(words, linkIndex + 1) : null;
  return otherPhrase ? { start, end: otherPhrase.end } : phrase;
}

export function isNounPhrase(words: readonly Word[]): boolean {
  return readExtendedNounPhrase(words, 0)?.end === words.length;
}

/** Keeps "the Food and Drug Act" and "the Department of Health and Welfare" in one piece. */
function skipCoordinatedName(words: readonly Word[], end: number): number {
  const isCoordinated =
    words[end]?.text === 'and' && isNameWord(words[end - 1]) && isNameWord(words[end + 1]);
  return isCoordinated ? (findBasePhraseEnd(words, end + 1) ?? end) : end;
}

function findBasePhraseEnd(words: readonly Word[], start: number): number | null {
  const coreStart = isOneOf(words[start], ARTICLES) ? start + 1 : start;
  let end = findWordIndex(words, coreStart, (_, index) => !isPhraseWord(words, index, coreStart));
  while (end > coreStart && !canEndPhrase(words[end - 1])) end -= 1;
  return end > coreStart ? end : null;
}

function isPhraseWord(words: readonly Word[], index: number, coreStart: number): boolean {
  const word = words[index];
  const previousWord = words[index - 1];
  if (!word || word.tag === 'PUNCT') return false;

  const followsNoun = index > coreStart && isNoun(previousWord);
  if (isLabel(word)) return followsNoun && (word.tag !== 'NUM' || isNameWord(previousWord));
  if (word.text === word.lowercase && isOneOf(word, FUNCTION_WORDS)) return false;
  // The tagger takes the verb of "boats float" for a noun.
  if (followsNoun && AMBIGUOUS_VERBS.has(word.text) && isPluralCommonNoun(previousWord)) {
    return false;
  }
  if (isNoun(word) || (index > 0 && isNameWord(word))) return true;
  if (isOneOf(word, NAME_PARTICLES)) return true;
  if (word.tag === 'ADJ') return !followsNoun || isNoun(words[index + 1]);
  if (word.tag === 'VERB' && isInnerAdverb(words, index - 1)) return true;
  if (!isParticiple(word)) return isInnerAdverb(words, index);

  // A participle modifies a noun in "the boiling point", but governs it in "by boiling water".
  const followsModifier = hasTag(previousWord, 'DET', 'ADJ');
  return (
    followsModifier || (word.text.endsWith('ed') && (!previousWord || previousWord.tag === 'ADP'))
  );
}

/** True at the second word of "a tightly woven sail". */
function isInnerAdverb(words: readonly Word[], index: number): boolean {
  const word = words[index];
  return word?.tag === 'ADV' && word.text.endsWith('ly') && isOneOf(words[index - 1], ARTICLES);
}

function canEndPhrase(word: Word | undefined): boolean {
  return word !== undefined && (isNoun(word) || isLabel(word));
}

/** The last word of "vitamin A", "Elizabeth I" and "Apollo 11". */
function isLabel({ text }: Word): boolean {
  return text.length <= 2 && /^(?:[AI]|\d+)$/.test(text);
}

function isNameWord(word: Word | undefined): boolean {
  return word !== undefined && isCapitalized(word.text) && !hasTag(word, 'DET', 'ADP');
}

function isParticiple(word: Word): boolean {
  return word.tag === 'VERB' && /(?:ed|ing)$/.test(word.text);
}

function isPluralCommonNoun(word: Word | undefined): boolean {
  return word?.tag === 'NOUN' && isPluralNoun(word.text);
}

/** Lists the noun phrases from `start` on, with their "of" phrases. */
export function listNounPhrases(words: readonly Word[], start: number): WordRange[] {
  if (start >= words.length) return [];

  const phrase = readExtendedNounPhrase(words, start);
  return phrase
    ? [phrase, ...listNounPhrases(words, phrase.end)]
    : listNounPhrases(words, start + 1);
}
