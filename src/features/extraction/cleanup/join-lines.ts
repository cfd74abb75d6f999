import { partition } from 'es-toolkit';

const WORD = /\p{L}+(?:-\p{L}+)*/gu;
const FIRST_WORD = /^\p{L}+/u;
const BROKEN_WORD = /(\p{L}+)-$/u;
const UNSPACED_ENDING = /(?:\S[-–—/]|[\u3000-\u30FF\u4E00-\u9FFF\uFF00-\uFFEF])$/;
/** As in "short- and long-term". */
const CONJUNCTION_START = /^(?:and|or|to) \p{L}+-/u;
const HYPHENATED_PREFIX = /^(?:self|well|non|half|cross|high|low|long|short|one|two|three)$/;
const MIN_COMPOUND_PART_LENGTH = 4;
const MIN_LONG_PART_LENGTH = 6;

/** What a document shows about a word that a line break splits. */
export type Vocabulary = {
  /** In lowercase. */
  words: ReadonlySet<string>;
  /** False for web pages and slides, which break a line only at a hyphen that the word has. */
  splitsSyllables: boolean;
};

export function collectVocabulary(paragraphs: readonly (readonly string[])[]): Vocabulary {
  const text = paragraphs.map((lines) => lines.join('\n')).join(' ');
  const [splitTokens, wholeTokens] = partition(text.toLowerCase().split(' '), (token) =>
    token.includes('-\n'),
  );
  const syllableSplits = splitTokens.filter((token) =>
    token.match(WORD)?.some((part) => part.length < MIN_LONG_PART_LENGTH),
  );
  return {
    words: new Set(wholeTokens.join(' ').match(WORD)),
    splitsSyllables: syllableSplits.length >= splitTokens.length / 2,
  };
}

/** Joins the wrapped lines of one paragraph. */
export function joinLines(lines: readonly string[], vocabulary: Vocabulary): string {
  return lines
    .map((line, index) => {
      const nextLine = lines[index + 1];
      if (nextLine === undefined) return line;
      if (!UNSPACED_ENDING.test(line) || CONJUNCTION_START.test(nextLine)) return `${line} `;
      return hasBreakHyphen(line, nextLine, vocabulary) ? line.slice(0, -1) : line;
    })
    .join('');
}

/** Whether `line` ends in a hyphen that only the line break put there. */
export function hasBreakHyphen(line: string, nextLine: string, vocabulary: Vocabulary): boolean {
  const head = BROKEN_WORD.exec(line)?.[1];
  const tail = FIRST_WORD.exec(nextLine)?.[0];
  if (head === undefined || tail === undefined) return false;

  const parts = [head.toLowerCase(), tail.toLowerCase()];
  if (vocabulary.words.has(parts.join(''))) return true;
  if (vocabulary.words.has(parts.join('-'))) return false;

  const changesCase = /\p{Lu}$/u.test(head) !== /^\p{Lu}/u.test(tail);
  const isCompound =
    parts.every((part) => part.length >= MIN_COMPOUND_PART_LENGTH && vocabulary.words.has(part)) ||
    (HYPHENATED_PREFIX.test(head.toLowerCase()) && tail.length >= MIN_COMPOUND_PART_LENGTH);
  return vocabulary.splitsSyllables && !changesCase && !isCompound && head.length > 1;
}
