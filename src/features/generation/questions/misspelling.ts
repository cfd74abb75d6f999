import { memoize, sumBy } from 'es-toolkit';

import { isKnownWord } from '@/features/generation/language/lexicon';
import { isInTaggerVocabulary } from '@/features/generation/language/tag-words';
import { getStem, isCapitalized, splitWords } from '@/features/generation/language/text';
import { listMentions, type Vocabulary } from '@/features/generation/terms/vocabulary';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const ORDINARY_WORD = /^[A-Za-z][a-z]{2,20}$/;
/** What `splitWords` leaves of "doesn't" and "isn't". */
const CONTRACTION_STEM = /^(?:are|could|did|does|had|has|have|is|should|was|were|would)n$/i;
/** A short name is one letter from some word by chance. */
const MIN_CHECKED_NAME_LENGTH = 8;
const PENALTIES = { unknownWord: 1.5, misspeltWord: 6 };
const PREFIX =
  /^(?:anti|hyper|inter|intra|micro|multi|non|over|poly|post|semi|sub|trans|under)(?=.{5})/i;

/** Trying every edit of a word is slow, and a distractor recurs in many questions. */
const penaltiesByVocabulary = new WeakMap<Vocabulary, Map<string, number>>();

/** Returns what the words of `text` that no dictionary lists take from a question's score. */
export function getSpellingPenalty(text: string, vocabulary: Vocabulary): number {
  if (!vocabulary.language.isEnglish) return 0;

  const penaltiesByWord = penaltiesByVocabulary.get(vocabulary) ?? new Map<string, number>();
  penaltiesByVocabulary.set(vocabulary, penaltiesByWord);
  return sumBy(splitWords(text), (word) => {
    const penalty = penaltiesByWord.get(word) ?? getWordPenalty(word, vocabulary);
    penaltiesByWord.set(word, penalty);
    return penalty;
  });
}

function getWordPenalty(word: string, vocabulary: Vocabulary): number {
  // A word that the notes repeat is a term of their subject.
  if (!isUnknownWord(word) || listMentions(vocabulary, getStem(word)).length !== 1) return 0;

  const mayBeName = isCapitalized(word) && word.length < MIN_CHECKED_NAME_LENGTH;
  if (!mayBeName && isMisspelt(word.toLowerCase(), vocabulary)) return PENALTIES.misspeltWord;
  return isCapitalized(word) ? 0 : PENALTIES.unknownWord;
}

const isUnknownWord = memoize(
  (word: string): boolean =>
    ORDINARY_WORD.test(word) &&
    !isInTaggerVocabulary(word) &&
    !isInTaggerVocabulary(word.toLowerCase()) &&
    !isKnownWord(word) &&
    !isKnownWord(word.replace(PREFIX, '')) &&
    !CONTRACTION_STEM.test(word),
);

function isMisspelt(word: string, { words }: Vocabulary): boolean {
  return listEdits(word).some((edit) => words.has(edit) || isInTaggerVocabulary(edit));
}

/** Lists `word` with an inner letter removed, added or swapped with the next. */
function listEdits(word: string): string[] {
  return [...word.slice(0, -1)]
    .flatMap((letter, index) => {
      const [start, end] = [word.slice(0, index), word.slice(index + 1)];
      return [
        start + end,
        start + end.charAt(0) + letter + end.slice(1),
        ...LETTERS.map((addition) => start + letter + addition + end),
      ];
    })
    .filter((edit) => edit !== word && edit[0] === word[0]);
}
