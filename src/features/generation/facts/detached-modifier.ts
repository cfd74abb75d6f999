import type { TermPhrase } from '@/features/generation/facts/term-phrases';
import { findNounLemma, isMostly } from '@/features/generation/language/lexicon';
import { hasTag, isNoun, isPluralNoun, type Word } from '@/features/generation/language/word';

const MODIFYING_PARTICIPLE = /^(?!called|named|termed)\w+ed$/;

/** Tells whether the tagger took the word before the term for a verb, though it is a part of the term. */
export function hasDetachedModifier({ term, range }: TermPhrase, words: readonly Word[]): boolean {
  const [precedingWord, modifier] = [words[range.start - 2], words[range.start - 1]];
  if (term.article !== '' || modifier?.tag !== 'VERB') return false;

  // "… carries salted cod"
  if (MODIFYING_PARTICIPLE.test(modifier.text)) return hasTag(precedingWord, 'VERB');
  if (findNounLemma(modifier.text) !== modifier.lowercase) return false;
  // "Anchor chain, which …"
  if (!precedingWord) return isMostly(modifier.text, 'noun');
  // "The Hansen sail loft": a singular noun is not the subject of an uninflected verb.
  return isNoun(precedingWord) && !isPluralNoun(precedingWord.text);
}
