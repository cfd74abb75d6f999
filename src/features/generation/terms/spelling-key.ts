import { memoize } from 'es-toolkit';

import { getPhraseKey } from '@/features/generation/language/text';

const DOUBLED_CONSONANT = /(?<=[aeiou])([b-df-hj-np-tz])\1/g;

/** Equal for British and American spellings, and for a word with and without a doubled consonant. */
export function normalizeSpelling(key: string): string {
  return key.replace(DOUBLED_CONSONANT, '$1').replace(/[ao]e/g, 'e').replace(/iz/g, 'is');
}

/** Like `getPhraseKey`, but also equal for a term in capitals and for its other spellings. */
export const getSpellingKey = memoize((text: string): string =>
  normalizeSpelling(getPhraseKey(text.toLowerCase())),
);
