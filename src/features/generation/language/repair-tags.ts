import { compact, memoize } from 'es-toolkit';
import type { PartOfSpeech } from 'wink-nlp';

import {
  findNounLemma,
  findVerbLemma,
  hasTrait,
  isKnownWord,
  isMostly,
} from '@/features/generation/language/lexicon';
import { isCapitalized } from '@/features/generation/language/text';
import { IRREGULAR_PAST_FORMS } from '@/features/generation/language/verb-forms';
import { hasTag, isOneOf, type Word } from '@/features/generation/language/word';
import { ARTICLES, createWordSet, FUNCTION_WORDS } from '@/features/generation/language/word-lists';
import { FIRST_NAMES } from '@/features/generation/terms/name-lists';

const OPEN_CLASS_TAGS: ReadonlySet<PartOfSpeech> = new Set(['ADJ', 'VERB', 'INTJ', 'X']);

const GUESSED_TAGS: ReadonlySet<PartOfSpeech> = new Set(['NOUN', 'ADJ', 'VERB']);

const NOUN_LIKE_ADJECTIVES = createWordSet(`
  chemical complex constant current derivative equivalent executive fluid individual integral liquid
  material objective potential primary principal solid solvent standard terminal variable
`);
const LONG_LOWERCASE_WORD = /^[a-z]{5,}$/;
const PARTICIPLE_OR_COMPARATIVE = /(?:ing|ed|en|er|est|ght)$/;
const PARTICIPLE = /(?:ed|en|ing)$/;
const DEGREE_ADVERBS = createWordSet('least less much');
const PLACE_ADJECTIVES = createWordSet('inside outside');
const POSSESSIVES = createWordSet('its our their your');

/** Corrects tags that the lexicon or a word's neighbours rule out. The tagger errs most on rare words. */
export function repairTags(taggedWords: readonly Word[]): Word[] {
  const words = taggedWords.map((word) =>
    GUESSED_TAGS.has(word.tag) ? retagWord(word, findOnlyTag(word.text)) : word,
  );
  return words.map((word, index) =>
    retagWord(word, findTagInContext(word, words[index - 1], words[index + 1])),
  );
}

function retagWord(word: Word, tag: PartOfSpeech | null): Word {
  return tag === null || tag === word.tag ? word : { ...word, tag };
}

/** Returns null where the neighbours give no reason to doubt the word's tag. */
function findTagInContext(
  word: Word,
  previousWord: Word | undefined,
  nextWord: Word | undefined,
): PartOfSpeech | null {
  if (word.tag === 'ADV' && previousWord?.tag === 'DET' && isPlainAdjective(word)) return 'ADJ';
  if (
    isOneOf(word, PLACE_ADJECTIVES) &&
    isOneOf(previousWord, ARTICLES) &&
    hasTag(nextWord, 'ADJ', 'NOUN')
  )
    return 'ADJ';
  // The tagger reads "from high to low" as an infinitive.
  if (word.text === 'low' && word.tag === 'VERB') return 'ADJ';
  if (
    IRREGULAR_PAST_FORMS.has(word.text) &&
    previousWord?.tag === 'PROPN' &&
    hasTag(nextWord, 'DET', 'PRON', 'PROPN')
  )
    return 'VERB';
  if (!OPEN_CLASS_TAGS.has(word.tag)) return null;
  if (!previousWord) return FIRST_NAMES.has(word.lowercase) ? 'PROPN' : null;

  const isInnerCapital = isCapitalized(word.text) && previousWord.tag !== 'PUNCT';
  if (isInnerCapital && !word.lowercase.endsWith("'s")) return 'PROPN';

  const isBetweenNames = previousWord.tag === 'PROPN' && hasTag(nextWord, 'PROPN');
  if (word.text.endsWith('ed') && (isBetweenNames || hasTag(nextWord, 'DET'))) return 'VERB';
  return mustBeNoun(word, previousWord, nextWord) ? 'NOUN' : null;
}

/** Returns the tag of a word that the lexicon lists under a single part of speech. */
const findOnlyTag = memoize((text: string): PartOfSpeech | null => {
  // A participle or a comparative can stand for another part of speech than its lemma's.
  if (!LONG_LOWERCASE_WORD.test(text) || PARTICIPLE_OR_COMPARATIVE.test(text)) return null;

  const tags = [
    findNounLemma(text) && 'NOUN',
    findVerbLemma(text) && 'VERB',
    hasTrait(text, 'adjective') && 'ADJ',
  ] as const;
  const [tag, ...otherTags] = compact(tags);
  return tag && otherTags.length === 0 && !IRREGULAR_PAST_FORMS.has(text) ? tag : null;
});

function isPlainAdjective({ text }: Word): boolean {
  return isMostly(text, 'adjective') && !FUNCTION_WORDS.has(text) && !DEGREE_ADVERBS.has(text);
}

/** True for "the enable command", "a standard of" and "a hierarchy of needs,". */
function mustBeNoun(word: Word, previousWord: Word, nextWord: Word | undefined): boolean {
  const endsPhrase = !nextWord || nextWord.text === 'of' || nextWord.tag === 'AUX';
  if (NOUN_LIKE_ADJECTIVES.has(word.text) && hasTag(previousWord, 'NOUN', 'ADJ', 'DET')) {
    return !hasTag(nextWord, 'NOUN', 'PROPN', 'ADJ');
  }

  const isFiniteForm = word.tag === 'VERB' && !PARTICIPLE.test(word.text);
  if (ARTICLES.has(previousWord.lowercase) && previousWord.text !== 'A') {
    return endsPhrase || isFiniteForm;
  }
  if (isOneOf(previousWord, POSSESSIVES)) return isFiniteForm;
  if (previousWord.tag === 'ADJ' && isFiniteForm && !findNounLemma(previousWord.text)) {
    return isMostly(findNounLemma(word.text) ?? '', 'noun') && isKnownWord(previousWord.text);
  }
  if (previousWord.text === 'are' && word.tag === 'VERB') return word.text.endsWith('s');
  return previousWord.text === 'of' && (isFiniteForm || !nextWord);
}
