import {
  findNounLemma,
  findVerbLemma,
  hasTrait,
  isMostly,
  listNounClasses,
} from '@/features/generation/language/lexicon';
import type { Trait } from '@/features/generation/language/lexicon-format';
import { getHeadNoun } from '@/features/generation/terms/term-classes';

const NAME_WITH_INITIAL = /^(?:\w+ )?(?:[A-Z]\. ?)+[A-Z][a-z]+$/;
/** Up to three words, each capitalised or a particle. */
const SHORT_NAME = /^(?:[A-Z][^ ]* |d[aei] |v[ao]n ){0,2}[A-Z][a-z]{3}[^ ]*$/;
const SURNAME_PARTICLE = / (?:de|von) /;

/** True for "Nansen", "Fridtjof Nansen" and "Roald E. Berg", but not for "Hotel Nansen". */
export function isListedPerson(text: string): boolean {
  if (!SHORT_NAME.test(text)) return false;

  const words = text.toLowerCase().split(' ');
  const canBeName = (word: string): boolean => !findNounLemma(word) || hasTrait(word, 'personName');
  return (
    (NAME_WITH_INITIAL.test(text) &&
      !isMostly(getHeadNoun(text), 'adjective') &&
      !listNounClasses(getHeadNoun(text)).includes('bodyPart')) ||
    (words.some((word) => isOnlyName(word, 'personName')) &&
      (words.every(canBeName) || SURNAME_PARTICLE.test(text)))
  );
}

export function isListedPlace(text: string): boolean {
  return SHORT_NAME.test(text) && isOnlyName(text.toLowerCase(), 'placeName');
}

/** True for "Nansen", but not for "Cook", which is also an ordinary word. */
function isOnlyName(word: string, trait: Trait): boolean {
  return isMostly(word, trait) && !findNounLemma(word) && !findVerbLemma(word);
}
