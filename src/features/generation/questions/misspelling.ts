import { memoize, sumBy } from 'es-toolkit';

import { isKnownWord } from '@/features/generation/language/lexicon';
import { isInTaggerVocabulary } from '@/features/generation/language/tag-words';
import {
  getStem,
  isCapitalized,
  isContentWord,
  splitWords,
} from '@/features/generation/language/text';
import { createWordSet } from '@/features/generation/language/word-lists';
import { listMentions, type Vocabulary } from '@/features/generation/terms/vocabulary';

const FREQUENT_LETTERS = [...'acdefghilmnoprstuy'];
const VOWELS = [...'aeiou'];
const ORDINARY_WORD = /^[A-Za-z][a-z]{2,20}$/;
/** What `splitWords` leaves of "doesn't" and "isn't". */
const CONTRACTION_STEM = /^(?:are|could|did|does|had|has|have|is|should|was|were|would)n$/i;
/** A shorter name or term is one letter from some word by chance. */
const MIN_LONG_WORD_LENGTH = 8;
/** A longer word has too many edits, so only a vowel or a doubled letter is added to it. */
const MAX_FULLY_EDITED_WORD_LENGTH = 9;
const MAX_TYPO_MENTION_COUNT = 2;
/** The tagger learnt its vocabulary from the web, and lists these. */
const FREQUENT_TYPOS = createWordSet(
  'adn alot atleast becuase eh fo hte ot recieve seperate taht teh tha thier wich',
);
const SAMPLE_WORD_COUNT = 100;
const MIN_FOREIGN_WORD_SHARE = 0.25;
const MIN_FOREIGN_WORD_COUNT = 4;
const PENALTIES = { unknownWord: 2.5, misspeltWord: 6 };
const PREFIX =
  /^(?:anti|hyper|inter|intra|micro|multi|non|over|poly|post|semi|sub|trans|under)(?=.{5})/i;

/** Trying every edit of a word is slow, and a distractor recurs in many questions. */
const penaltiesByVocabulary = new WeakMap<Vocabulary, Map<string, number>>();

const bilingualVocabularies = new WeakMap<Vocabulary, boolean>();

/** Returns what the words of `text` that no dictionary lists take from a question's score. */
export function getSpellingPenalty(text: string, vocabulary: Vocabulary): number {
  if (!vocabulary.language.isEnglish || isBilingual(vocabulary)) return 0;

  const penaltiesByWord = penaltiesByVocabulary.get(vocabulary) ?? new Map<string, number>();
  penaltiesByVocabulary.set(vocabulary, penaltiesByWord);
  return sumBy(splitWords(text), (word) => {
    const penalty = penaltiesByWord.get(word) ?? getWordPenalty(word, vocabulary);
    penaltiesByWord.set(word, penalty);
    return penalty;
  });
}

/** In a vocabulary list, the words of the other language are no misspellings. */
function isBilingual(vocabulary: Vocabulary): boolean {
  const knownResult = bilingualVocabularies.get(vocabulary);
  if (knownResult !== undefined) return knownResult;

  const sample = [...vocabulary.stemsByWord.keys()]
    .slice(0, SAMPLE_WORD_COUNT)
    .filter((word) => ORDINARY_WORD.test(word) && isContentWord(word));
  const result =
    sample.filter((word) => !isKnownWord(word)).length >=
    Math.max(MIN_FOREIGN_WORD_COUNT, sample.length * MIN_FOREIGN_WORD_SHARE);
  bilingualVocabularies.set(vocabulary, result);
  return result;
}

function getWordPenalty(word: string, vocabulary: Vocabulary): number {
  if (FREQUENT_TYPOS.has(word)) return PENALTIES.misspeltWord;
  if (!isUnknownWord(word)) return 0;
  // A word that the notes keep repeating is a term of their subject.
  const mentionCount = listMentions(vocabulary, getStem(word)).length;
  if (mentionCount === 0 || mentionCount > MAX_TYPO_MENTION_COUNT) return 0;

  const isLong = word.length >= MIN_LONG_WORD_LENGTH;
  const isPlainWord = mentionCount === 1 && !isCapitalized(word);
  if ((isLong || isPlainWord) && isMisspelt(word, vocabulary)) return PENALTIES.misspeltWord;
  return isPlainWord ? PENALTIES.unknownWord : 0;
}

function isMisspelt(word: string, { stemsByWord }: Vocabulary): boolean {
  return listEdits(word.toLowerCase()).some(
    (edit) =>
      stemsByWord.has(edit) ||
      isInTaggerVocabulary(edit) ||
      (isCapitalized(word) && isInTaggerVocabulary(word.charAt(0) + edit.slice(1))),
  );
}

export const isUnknownWord = memoize(
  (word: string): boolean =>
    ORDINARY_WORD.test(word) &&
    !isInTaggerVocabulary(word) &&
    !isInTaggerVocabulary(word.toLowerCase()) &&
    !isKnownWord(word) &&
    !isKnownWord(word.replace(PREFIX, '')) &&
    !CONTRACTION_STEM.test(word),
);

/** Lists `word` with an inner letter removed, added or swapped with the next, or a vowel replaced. */
function listEdits(word: string): string[] {
  return [...word.slice(0, -1)]
    .flatMap((letter, index) => {
      const [start, end] = [word.slice(0, index), word.slice(index + 1)];
      return [
        start + end,
        start + end.charAt(0) + letter + end.slice(1),
        ...(word.length > MAX_FULLY_EDITED_WORD_LENGTH
          ? [letter, ...VOWELS]
          : FREQUENT_LETTERS
        ).map((addition) => start + letter + addition + end),
        ...(word.length < MIN_LONG_WORD_LENGTH || !VOWELS.includes(letter)
          ? []
          : VOWELS.map((replacement) => start + replacement + end)),
      ];
    })
    .filter((edit) => edit !== word && (edit[0] === word[0] || edit[1] === word[0]));
}
