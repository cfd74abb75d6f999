import { hasTag, isNoun, isOneOf, joinWords, type Word } from '@/features/generation/language/word';
import { createWordSet, RELATIVE_WORDS } from '@/features/generation/language/word-lists';

const RANKING_WORDS = createWordSet('first second third fourth fifth last only most least');
const ONE_TO_ONE_NOUNS = createWordSet('capital currency formula symbol unit');
const NOT_SUPERLATIVES = createWordSet(
  'best chest conquest forest interest protest rainforest request rest test west',
);
/** One of several, or the best in the writer's opinion. */
const NOT_ONE_THING =
  /\b(?:one of|example|most (?:part|important|interesting|obvious|useful|valuable))\b/i;

/** "The second type" is second only on the page. */
const ORDER_OF_MENTION =
  /\b(?:first|second|third|fourth|fifth|last|final) (?:category|factor|kind|reason|type|way)\b/i;

/** Tells whether `words` single out one thing: "the largest moon", "the capital of Peru". */
export function isUniqueDescription(words: readonly Word[]): boolean {
  const text = joinWords(words);
  if (NOT_ONE_THING.test(text) || ORDER_OF_MENTION.test(text)) return false;

  return words.some((word, index) => {
    const isDefinite = words.slice(Math.max(0, index - 2), index).some(isDefiniteMarker);
    if (isOneOf(word, ONE_TO_ONE_NOUNS))
      return isDefinite && !isOneOf(words[index + 1], RELATIVE_WORDS);
    const isSuperlative = word.text.endsWith('est') && !isOneOf(word, NOT_SUPERLATIVES);
    // "The longest" with no noun leaves unsaid what is compared.
    if (!words.slice(index + 1).some(isNoun)) return false;
    if (isSuperlative) return isDefinite || hasTag(words[index - 1], 'AUX');
    return isOneOf(word, RANKING_WORDS) && isDefiniteMarker(words[index - 1]);
  });
}

function isDefiniteMarker(word: Word | undefined): boolean {
  return word !== undefined && (word.lowercase === 'the' || word.lowercase.endsWith("'s"));
}
