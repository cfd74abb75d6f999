import {
  findNounLemma,
  findVerbLemma,
  hasTrait,
  isMostly,
} from '@/features/generation/language/lexicon';
import type { Trait } from '@/features/generation/language/lexicon-format';

const HAS_INITIAL = /^(?:\w+ )?(?:[A-Z]\. ?)+[A-Z][a-z]+$/;

/** True for "Nansen", "Fridtjof Nansen" and "Roald E. Berg", but not for "Hotel Nansen". */
export function isListedPerson(text: string): boolean {
  if (!isTitleCaseName(text)) return false;

  const words = text.toLowerCase().split(' ');
  const canBeName = (word: string): boolean => !findNounLemma(word) || hasTrait(word, 'personName');
  return (
    HAS_INITIAL.test(text) ||
    (words.some((word) => isOnlyName(word, 'personName')) &&
      (words.every(canBeName) || / (?:de|von) /.test(text)))
  );
}

export function isListedPlace(text: string): boolean {
  return isTitleCaseName(text) && isOnlyName(text.toLowerCase(), 'placeName');
}

function isTitleCaseName(text: string): boolean {
  return /^(?:[A-Z][^ ]* |d[aei] |v[ao]n ){0,2}[A-Z][a-z]{3}[^ ]*$/.test(text);
}

/** True for "Nansen", but not for "Cook", which is also an ordinary word. */
function isOnlyName(word: string, trait: Trait): boolean {
  return isMostly(word, trait) && !findNounLemma(word) && !findVerbLemma(word);
}
