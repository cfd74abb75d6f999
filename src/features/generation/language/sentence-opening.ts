import { isMostly } from '@/features/generation/language/lexicon';
import { findMainVerbIndex } from '@/features/generation/language/main-verb';
import { isActivePredicate, isGerundPhrase } from '@/features/generation/language/phrase-form';
import { tagWords } from '@/features/generation/language/tag-words';
import { hasTag, joinWords, type Word } from '@/features/generation/language/word';
import { DISCOURSE_MARKERS } from '@/features/generation/language/word-lists';

const CLAUSE_OPENING = /^(?:how|why|when|where|here|there) /i;
const CLOSING_PARTICIPLE = / [a-z]{3,}[^e]ed$/;

/** True for "There are two kinds", "For each group" and "Choose the size", which name no term. */
export function isSentenceOpening(text: string): boolean {
  if (!text.includes(' '))
    return (
      DISCOURSE_MARKERS.includes(text.toLowerCase()) ||
      (text.endsWith('ly') && isMostly(text, 'adverb'))
    );
  if (CLAUSE_OPENING.test(text) || CLOSING_PARTICIPLE.test(text)) return true;

  const words = tagWords(text);
  return hasOuterFunctionWord(words) || opensWithVerb(words) || hasInnerVerb(words);
}

function hasOuterFunctionWord(words: readonly Word[]): boolean {
  return (
    hasTag(words[0], 'ADP', 'PRON', 'SCONJ', 'CCONJ', 'AUX', 'PART') ||
    hasTag(words[1], 'DET', 'PRON', 'PART') ||
    hasTag(words.at(-1), 'ADP', 'AUX', 'PART', 'PRON', 'SCONJ')
  );
}

/** Two words may be a compound such as "running rigging", whatever their tags. */
function opensWithVerb(words: readonly Word[]): boolean {
  if (words.length <= 2) return false;
  if (isGerundPhrase(words) && hasTag(words[1], 'ADJ', 'PROPN')) return true;

  const isInstruction = words.length > 3 && !joinWords(words).includes('ing ');
  return hasTag(words[0], 'VERB') && (isInstruction || isActivePredicate(words));
}

function hasInnerVerb(words: readonly Word[]): boolean {
  const verbIndex = findMainVerbIndex(words) ?? words.length;
  return verbIndex < words.length - 1 && hasTag(words[verbIndex], 'AUX', 'VERB');
}
