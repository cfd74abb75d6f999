import { hasPersonSense, listNounClasses } from '@/features/generation/language/lexicon';
import { readNounPhrase } from '@/features/generation/language/noun-phrase';
import { isCapitalized } from '@/features/generation/language/text';
import { canBeVerb } from '@/features/generation/language/verb-forms';
import {
  findWordIndex,
  hasTag,
  isComma,
  isOneOf,
  isPluralNoun,
  type Word,
  type WordRange,
} from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';
import { isPersonNoun, PERSONAL_TITLES } from '@/features/generation/terms/name-lists';
import { isOnlyPerson } from '@/features/generation/terms/term-classes';

const POSSESSIVES = createWordSet('her his its their');

/** True for a singular noun that can only mean a person: "sister", "navigator". */
export function isPersonWord(word: Word | undefined): boolean {
  if (!word || isPluralNoun(word.text)) return false;
  return isPersonNoun(word.lowercase) || isOnlyPerson(listNounClasses(word.text));
}

/** "His ship, the Fram, drifted north" gives "the Fram drifted north", which needs no antecedent. */
export function removeOpeningRelation(words: readonly Word[]): readonly Word[] {
  const [possessive, relation, comma] = words;
  const hasRelation =
    isOneOf(possessive, POSSESSIVES) && hasTag(relation, 'NOUN') && isComma(comma);
  const range = hasRelation ? readNounPhrase(words, 3) : null;
  if (!range) return words;

  const name = words.slice(range.start, range.end);
  const [closingComma, ...predicate] = words.slice(range.end);
  const isSubject = isComma(closingComma) && canBeVerb(predicate[0]);
  return isSubject && isCapitalized(name.at(-1)?.text ?? '') ? [...name, ...predicate] : words;
}

/** Reads "the Polish chemist" before "Marie Curie", so that the name stands alone. */
export function readOccupation(words: readonly Word[], start: number): WordRange | null {
  const isPhraseWord = (word: Word | undefined, index: number): boolean =>
    hasTag(word, 'DET', 'ADJ', 'NOUN', 'PROPN') || joinsOccupations(words, index);
  const previousWord = words[start - 1];
  if (!isPhraseWord(words[start], start) || isPhraseWord(previousWord, start - 1)) return null;
  // "Their" or "the senator and" would be left standing before the name.
  const isSecondOccupation = previousWord?.text === 'and' && isPersonWord(words[start - 2]);
  if (previousWord?.tag === 'PRON' || isSecondOccupation) return null;

  const phrase = words.slice(
    start,
    findWordIndex(words, start, (word, index) => !isPhraseWord(word, index)),
  );
  const isOccupation = (word: Word): boolean =>
    !isCapitalized(word.text) || (word === words[0] && !PERSONAL_TITLES.has(word.lowercase));
  const nameStart = phrase.findLastIndex(isOccupation) + 1;
  const isFullName = phrase.length - nameStart > 1;
  return isFullName && isPersonWord(phrase[nameStart - 1])
    ? { start, end: start + nameStart }
    : null;
}

/** True at the "and" of "navigator and surveyor". */
function joinsOccupations(words: readonly Word[], index: number): boolean {
  if (words[index]?.text !== 'and') return false;
  const firstNoun = words[index - 1]?.text ?? '';
  return !isPluralNoun(firstNoun) && hasPersonSense(firstNoun) && isPersonWord(words[index + 1]);
}
