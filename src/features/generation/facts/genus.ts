import {
  readCoordinatedNounPhrase,
  readNounPhrase,
} from '@/features/generation/language/noun-phrase';
import { hasTag, isOneOf, type Word } from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';

const GENUS_PREFIX = /^(?:type|kind|form|sort)s?$/;
const OPINION_WORDS = createWordSet(`
  another bad best better common convenient critical crucial different diverse easier easy essential excellent good great
  ideal important key major one perfect popular powerful safe special useful valuable very vital
`);
const COMMENT_HEADS = createWordSet('bit example examples one topic');

/** Returns the noun that says what kind of thing is described: "gland" in "a small gland that …". */
export function findGenus(words: readonly Word[]): string | undefined {
  const phraseWords = words.filter((word) => word.tag !== 'ADV');
  const phrase = readNounPhrase(phraseWords, 0) ?? readCoordinatedNounPhrase(phraseWords);
  const head = phrase && phraseWords[phrase.end - 1];
  if (!head) return undefined;
  if (GENUS_PREFIX.test(head.lowercase)) return findGenus(words.slice(words.indexOf(head) + 2));
  return head.lowercase.replace(/(?<![suai])s$/, '');
}

/** Returns the last word of the opening noun phrase, as it is written. */
export function findOpeningNoun(words: readonly Word[]): string {
  return words[(readNounPhrase(words, 0)?.end ?? 0) - 1]?.text ?? '';
}

/** True for "a great way of …" and "an example of …", which comment on a term and define nothing. */
export function opensWithOpinion(words: readonly Word[]): boolean {
  const headIndex = words.findIndex((word) => hasTag(word, 'NOUN', 'PROPN', 'VERB'));
  const modifiers = words.slice(0, Math.max(headIndex, 0));
  return (
    modifiers.some((word) => isOneOf(word, OPINION_WORDS)) ||
    isOneOf(words[headIndex], COMMENT_HEADS)
  );
}
