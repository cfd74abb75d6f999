import { memoize } from 'es-toolkit';

import { isCommonWord, isKnownWord } from '@/features/generation/language/lexicon';
import { getStem, splitWords } from '@/features/generation/language/text';
import { IRREGULAR_PAST_FORMS } from '@/features/generation/language/verb-forms';
import { isRareWord } from '@/features/generation/terms/technical-terms';
import { listMentions, type Vocabulary } from '@/features/generation/terms/vocabulary';

const MIN_CHECKED_LENGTH = 4;
const VOWELS = [...'aeiou'];
/** The lexicon omits forms such as "drawn", "spent" and the "doesn" of "doesn't". */
const IRREGULAR_FORM = /^.{3,6}[nt]$/;

/** Tells whether `text` has a word that the notes use once and that is one edit from a real one. */
export function hasMisspelling(text: string, vocabulary: Vocabulary): boolean {
  if (!vocabulary.language.isEnglish) return false;

  return splitWords(text).some(
    (word) =>
      /^[a-z]+$/.test(word) &&
      isUnlisted(word) &&
      listMentions(vocabulary, getStem(word)).length === 1 &&
      (resemblesCommonWord(word) || listEdits(word).some((edit) => vocabulary.words.has(edit))),
  );
}

const resemblesCommonWord = memoize((word: string): boolean => listEdits(word).some(isCommonWord));

function isUnlisted(word: string): boolean {
  return (
    word.length >= MIN_CHECKED_LENGTH &&
    isRareWord(word) &&
    !isKnownWord(word) &&
    !IRREGULAR_PAST_FORMS.has(word) &&
    !IRREGULAR_FORM.test(word)
  );
}

/** Lists `word` with an inner letter removed, doubled or swapped with the next, or with a vowel added. */
function listEdits(word: string): string[] {
  return [...word].flatMap((letter, index) => {
    const [start, end] = [word.slice(0, index), word.slice(index + 1)];
    return [
      ...(end ? [start + end] : []),
      start + end.charAt(0) + letter + end.slice(1),
      start + letter + letter + end,
      ...VOWELS.map((vowel) => start + letter + vowel + end),
    ].filter((edit) => edit !== word);
  });
}
