import type { PartOfSpeech } from 'wink-nlp';

import { isCapitalized } from '@/features/generation/language/text';
import { hasTag, type Word } from '@/features/generation/language/word';
import { ARTICLES, createWordSet } from '@/features/generation/language/word-lists';
import { FIRST_NAMES } from '@/features/generation/terms/name-lists';

const OPEN_CLASS_TAGS: ReadonlySet<PartOfSpeech> = new Set(['ADJ', 'VERB', 'INTJ', 'X']);

const NOUN_LIKE_ADJECTIVES = createWordSet(`
  chemical complex constant current derivative equivalent executive fluid individual integral liquid
  material objective potential primary principal solid solvent standard terminal variable
`);

/** Corrects tags that a word's neighbours rule out. The tagger errs most on technical terms. */
export function repairTags(words: readonly Word[]): Word[] {
  return words.map((word, index) => {
    const previousWord = words[index - 1];
    if (!OPEN_CLASS_TAGS.has(word.tag)) return word;
    if (!previousWord) return FIRST_NAMES.has(word.lowercase) ? { ...word, tag: 'PROPN' } : word;
    if (
      isCapitalized(word.text) &&
      previousWord.tag !== 'PUNCT' &&
      !word.lowercase.endsWith("'s")
    ) {
      return { ...word, tag: 'PROPN' };
    }
    const isBetweenNames = previousWord.tag === 'PROPN' && hasTag(words[index + 1], 'PROPN');
    const isVerbBeforeObject =
      word.text.endsWith('ed') && (isBetweenNames || hasTag(words[index + 1], 'DET'));
    if (isVerbBeforeObject) return { ...word, tag: 'VERB' };
    return mustBeNoun(word, previousWord, words[index + 1]) ? { ...word, tag: 'NOUN' } : word;
  });
}

/** True for "the enable command", "a standard of" and "a hierarchy of needs,". */
function mustBeNoun(word: Word, previousWord: Word, nextWord: Word | undefined): boolean {
  const endsPhrase = !nextWord || nextWord.text === 'of' || nextWord.tag === 'AUX';
  if (NOUN_LIKE_ADJECTIVES.has(word.text) && hasTag(previousWord, 'NOUN', 'ADJ', 'DET')) {
    return !hasTag(nextWord, 'NOUN', 'PROPN', 'ADJ');
  }

  const isFiniteForm = word.tag === 'VERB' && !/(?:ed|en|ing)$/.test(word.text);
  if (ARTICLES.has(previousWord.lowercase) && previousWord.text !== 'A') {
    return endsPhrase || isFiniteForm;
  }
  if (previousWord.text === 'are' && word.tag === 'VERB') return word.text.endsWith('s');
  return previousWord.text === 'of' && (isFiniteForm || !nextWord);
}
