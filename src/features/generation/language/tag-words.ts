import { memoize, once } from 'es-toolkit';
import type { ItsFunction, PartOfSpeech, WinkMethods } from 'wink-nlp';

import { repairTags } from '@/features/generation/language/repair-tags';
import type { Word } from '@/features/generation/language/word';

const STANDALONE_PUNCTUATION = new Set([...',;:()[]"“”‘.!?—…', '--', '...']);
/** The tokeniser's time grows quadratically with the length of a word. */
const OVERLONG_WORD = /(?:^| )[^ ]{60}/;
const MAX_TEXT_LENGTH = 500;

// The model takes a fifth of a second to load, so it stays out of the app's start-up.
export const loadTagger = once((): WinkMethods => {
  const createTagger: typeof import('wink-nlp').default = require('wink-nlp');
  return createTagger(require('wink-eng-lite-web-model'), ['pos']);
});

const loadEmptyDocument = once(() => loadTagger().readDoc(''));

/** Tags an English sentence or phrase. Text too long to be asked about gives no words. */
export function tagWords(text: string, maxLength = MAX_TEXT_LENGTH): Word[] {
  if (text.length > maxLength || OVERLONG_WORD.test(text)) return [];

  // The tagger takes any capitalised first word for a name, and a closing "sun." for "Sunday".
  const taggedText = text
    .replace(/^[A-Z](?=[a-z ])(?![a-z]{3,} [A-Z][a-z])/, (letter) => letter.toLowerCase())
    .replace(/(?<!\..)\.$/, '');
  const tagger = loadTagger();
  const tokens = tagger.readDoc(taggedText).tokens();
  const tags = tokens.out(tagger.its.pos) as PartOfSpeech[];

  const words: Word[] = [];
  let offset = 0;
  tokens.out().forEach((token, index) => {
    const start = taggedText.indexOf(token, offset);
    if (start < 0) return;
    const word = createWord(text.slice(start, start + token.length), tags[index], start > offset);
    const previousWord = words[words.length - 1];
    if (previousWord && isSameWord(previousWord, word)) {
      words[words.length - 1] = mergeWords(previousWord, word);
    } else {
      words.push(word);
    }
    offset = start + token.length;
  });
  return repairTags(words);
}

/** Returns the infinitive of a verb: "fell" gives "fall". */
export function getVerbLemma(verb: string): string {
  const tagger = loadTagger();
  // wink-nlp declares `its.lemma` with a signature that its own `out` does not accept.
  const lemma = tagger.its.lemma as ItsFunction<string>;
  // The pronoun makes the tagger read the word as a verb.
  return tagger.readDoc(`they ${verb}`).tokens().out(lemma)[1] ?? verb;
}

/** Tells whether the tagger's lexicon allows `baseForm` as a verb: "shelter", but not "vessel". */
export const isKnownVerb = memoize(
  (baseForm: string): boolean => tagWords(`they ${baseForm} it`)[1]?.tag === 'VERB',
);

/** Tells whether the tagger's vocabulary, which has irregular forms and function words, lists `word`. */
export function isInTaggerVocabulary(word: string): boolean {
  return !loadEmptyDocument().isOOV(word);
}

function createWord(text: string, tag: PartOfSpeech | undefined, hasLeadingSpace: boolean): Word {
  return {
    text,
    lowercase: text.toLowerCase().replace('’', "'"),
    tag: tag ?? 'X',
    hasLeadingSpace,
  };
}

function isSameWord(first: Word, second: Word): boolean {
  return (
    !second.hasLeadingSpace &&
    !STANDALONE_PUNCTUATION.has(first.text) &&
    !STANDALONE_PUNCTUATION.has(second.text)
  );
}

function mergeWords(first: Word, second: Word): Word {
  return createWord(first.text + second.text, getMergedTag(first, second), first.hasLeadingSpace);
}

function getMergedTag(first: Word, second: Word): PartOfSpeech {
  if (first.tag === 'AUX' || second.lowercase === "n't") return 'AUX';
  const isClosingQuote = second.lowercase === "'" && !first.text.endsWith('s');
  if (isClosingQuote) return first.tag;
  if (second.lowercase.startsWith("'")) return first.tag === 'PRON' ? 'PRON' : 'ADJ';
  if (/^[$£€~-]?\d[^a-z]*$/.test(first.text + second.text)) return 'NUM';
  return ['ADJ', 'ADP', 'ADV', 'VERB'].includes(second.tag) ? 'ADJ' : 'NOUN';
}
