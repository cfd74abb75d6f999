import {
  isNounPhrase,
  readExtendedNounPhrase,
  readNounPhrase,
} from '@/features/generation/language/noun-phrase';
import {
  hasTag,
  isComma,
  isOneOf,
  joinWords,
  type Word,
  type WordRange,
} from '@/features/generation/language/word';
import { ARTICLES } from '@/features/generation/language/word-lists';

/** The rest of "… called the fore, main, and mizzen masts". */
const FURTHER_NAMES = /^(?:, (?!wh)[\w-]+(?: [\w-]+){0,2}){1,4},? (?:and|or) (?!is |are )/;
const QUOTE = /^["“”‘]$/;

/** Reads the name after "called", and returns it with `statement` made ready for its gap. */
export function readGivenName(
  statement: readonly Word[],
  nameStart: number,
): { words: Word[]; name: WordRange } | null {
  const unquotedWords = removeQuotes(statement, nameStart);
  const words = mergeSecondName(retagName(unquotedWords, nameStart), nameStart);
  const name = readName(words, nameStart);
  if (!name) return null;

  const isOneOfSeveral =
    hasTag(words[name.end], 'CCONJ') && !hasTag(words[name.end + 1], 'AUX', 'VERB');
  return isOneOfSeveral || FURTHER_NAMES.test(joinWords(words.slice(name.end)))
    ? null
    : { words, name };
}

/** "Angle of attack" is one name, but in "the stem of the boat" only "stem" is. */
function readName(words: readonly Word[], start: number): WordRange | null {
  const name = readNounPhrase(words, start);
  return name && isOneOf(words[name.end + 1], ARTICLES)
    ? name
    : readExtendedNounPhrase(words, start);
}

/** "… is called a sheet or a line" gets one gap, which either name fills. */
function mergeSecondName(words: Word[], nameStart: number): Word[] {
  const end = readNounPhrase(words, nameStart)?.end ?? 0;
  const lastWord = words[end - 1];
  const secondName = words.slice(end + 1);
  if (!lastWord || words[end]?.text !== 'or' || !isNounPhrase(secondName)) return words;

  const alias = joinWords(secondName.filter((word) => !isOneOf(word, ARTICLES)));
  return [...words.slice(0, end - 1), { ...lastWord, alias }];
}

/** Drops the quotes from the name on, which would otherwise surround the gap. */
export function removeQuotes(words: readonly Word[], nameStart: number): Word[] {
  return words.flatMap((word, index) => {
    if (index < nameStart) return word;
    if (QUOTE.test(word.text)) return [];

    const previousWord = words[index - 1];
    const followsOpeningQuote =
      QUOTE.test(previousWord?.text ?? '') && previousWord?.hasLeadingSpace;
    const hasLeadingSpace = followsOpeningQuote || word.hasLeadingSpace;
    return { ...word, text: word.text.replace(/^'|['’]$/g, ''), hasLeadingSpace };
  });
}

/** Whatever follows "called" is a noun, though the tagger reads "called weathering" as a verb. */
function retagName(words: readonly Word[], nameStart: number): Word[] {
  return words.map((word, index) => {
    const isLastWord = index + 1 === words.length || isComma(words[index + 1]);
    const isInName = index >= nameStart && index <= nameStart + 2;
    return isInName && isLastWord && hasTag(word, 'VERB', 'ADJ') ? { ...word, tag: 'NOUN' } : word;
  });
}
