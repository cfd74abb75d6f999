import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { isAcronym } from '@/features/generation/language/text';
import {
  findWordIndex,
  isComma,
  isOneOf,
  joinWords,
  matchPhrase,
  type Word,
} from '@/features/generation/language/word';
import { ARTICLES, createWordSet } from '@/features/generation/language/word-lists';

const DISCOURSE_MARKERS =
  `above all, additionally, also, and, as a result, as stated earlier, as mentioned, as the name implies, basically, but,
  by contrast, consequently, conversely, essentially, finally, first, fourth, furthermore, hence,
  however, importantly, in addition, in conclusion, in contrast, in fact, in general, in other words, in short,
  in summary, in turn, indeed, interestingly, lastly, likewise, meanwhile, moreover, nevertheless,
  next, notably, of course, on the other hand, overall, second, similarly, simply put, so,
  specifically, therefore, third, thus, ultimately`.split(/,\s+/);
const REMINDERS = ['note that', 'recall that', 'remember that', 'note :', 'remember :'];
const ALIAS_MARKERS = ['also called', 'also known as', 'also termed', 'aka', 'or'];
const CONNECTIVES = createWordSet('also nonetheless therefore thus');
const MAX_MARKER_WORD_COUNT = 4;
const MAX_ALIAS_WORD_COUNT = 4;

/** Drops what a question does not need: asides, discourse markers and the full stop. */
export function simplifyWords(words: readonly Word[]): Word[] {
  const simplifiedWords: Word[] = [];
  let index = findContentStart(words);
  for (let word = words[index]; word; word = words[index]) {
    const aside = readBracketedAside(words, index) ?? readCommaAside(words, index);
    const previousWord = simplifiedWords[simplifiedWords.length - 1];
    if (aside?.alias && previousWord) {
      simplifiedWords[simplifiedWords.length - 1] = { ...previousWord, alias: aside.alias };
    }
    const isConnective =
      isOneOf(word, CONNECTIVES) && !isAliasPhrase(words, index) && previousWord?.text !== 'but';
    if (!aside && !isConnective) simplifiedWords.push(word);
    index = aside?.end ?? index + 1;
  }
  while (/^[.!,;]$/.test(simplifiedWords.at(-1)?.text ?? '')) simplifiedWords.pop();
  // "There are three laws:" is complete without the list that it announces.
  const announcesCount = words[0]?.lowercase === 'there' && simplifiedWords.at(-1)?.text === ':';
  return announcesCount ? simplifiedWords.slice(0, -1) : simplifiedWords;
}

type Aside = { end: number; alias?: string };

function findContentStart(words: readonly Word[]): number {
  const commaIndex = words.findIndex(isComma);
  if (commaIndex > 0 && isDiscourseMarker(words.slice(0, commaIndex))) return commaIndex + 1;
  return matchPhrase(words, 0, REMINDERS) ?? 0;
}

function isDiscourseMarker(words: readonly Word[]): boolean {
  return (
    words.length <= MAX_MARKER_WORD_COUNT &&
    DISCOURSE_MARKERS.includes(joinWords(words).toLowerCase())
  );
}

function isAliasPhrase(words: readonly Word[], index: number): boolean {
  return matchPhrase(words, index, ALIAS_MARKERS) !== null;
}

function readBracketedAside(words: readonly Word[], start: number): Aside | null {
  if (words[start]?.text !== '(') return null;

  const closeIndex = findWordIndex(words, start, (word) => word.text === ')');
  const content = joinWords(words.slice(start + 1, closeIndex));
  const isFunctionCall = !words[start].hasLeadingSpace && !isAcronym(content) && content.length < 9;
  if (isFunctionCall) return null;

  const aliasStart = matchPhrase(words, start + 1, ALIAS_MARKERS);
  const alias = aliasStart === null ? undefined : readAlias(words.slice(aliasStart, closeIndex));
  return { end: closeIndex + 1, alias };
}

/** Reads ", however," and ", also called the windpipe,". */
function readCommaAside(words: readonly Word[], start: number): Aside | null {
  if (!isComma(words[start])) return null;

  const closeIndex = findWordIndex(words, start + 1, (word) => word.tag === 'PUNCT');
  const end = isComma(words[closeIndex]) ? closeIndex + 1 : closeIndex;
  if (isDiscourseMarker(words.slice(start + 1, closeIndex))) return { end };

  const aliasStart = matchPhrase(words, start + 1, ALIAS_MARKERS);
  const endsList = words.slice(Math.max(0, start - MAX_ALIAS_WORD_COUNT), start).some(isComma);
  if (aliasStart === null || endsList) return null;

  const alias = readAlias(words.slice(aliasStart, closeIndex));
  const closesOpeningPhrase = words[0]?.tag === 'ADP' && words.findIndex(isComma) === start;
  const keepsComma = closesOpeningPhrase || words[end]?.lowercase === 'which';
  return alias ? { end: keepsComma ? closeIndex : end, alias } : null;
}

function readAlias(words: readonly Word[]): string | undefined {
  const aliasWords = isOneOf(words[0], ARTICLES) ? words.slice(1) : words;
  const isName = aliasWords.length <= MAX_ALIAS_WORD_COUNT && isNounPhrase(aliasWords);
  return isName ? joinWords(aliasWords) : undefined;
}
