import { maxBy, range } from 'es-toolkit';

import { findMainVerbIndex } from '@/features/generation/language/main-verb';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { tagWords } from '@/features/generation/language/tag-words';
import { isCapitalized } from '@/features/generation/language/text';
import {
  hasTag,
  isComma,
  isNoun,
  isOneOf,
  joinWords,
  type Word,
} from '@/features/generation/language/word';
import { ARTICLES, createWordSet, FUNCTION_WORDS } from '@/features/generation/language/word-lists';

const MAX_RUN_ON_LENGTH = 1500;
const MIN_STATEMENT_LENGTH = 3;
const MAX_STATEMENT_LENGTH = 24;
const MAX_SUBJECT_LENGTH = 5;
/** Fewer statements than this are more likely the clauses of one long sentence. */
const MIN_STATEMENT_COUNT = 4;

const NAME_PREFIXES = createWordSet('east great new north south united west');

/** Splits statements that were typed one after another with no full stops. */
export function splitRunOn(text: string): string[] {
  let words = tagWords(text, MAX_RUN_ON_LENGTH);
  const statements: string[] = [];
  while (words.length > 0) {
    const end = findStatementEnd(words);
    statements.push(joinWords(words.slice(0, end)).replace(/[,;]$/, ''));
    words = words.slice(end);
  }
  return statements.length >= MIN_STATEMENT_COUNT ? statements : [text];
}

function findStatementEnd(words: readonly Word[]): number {
  for (
    let index = MIN_STATEMENT_LENGTH;
    index < Math.min(words.length, MAX_STATEMENT_LENGTH);
    index += 1
  ) {
    const verbIndex = findNextVerbIndex(words, index);
    if (verbIndex === null) continue;

    // In "produces bile red cells carry", several starts lead to the same verb.
    const starts = range(index, verbIndex).filter(
      (start) => findNextVerbIndex(words, start) === verbIndex,
    );
    return maxBy(starts, (start) => rateStart(words, start)) ?? index;
  }
  return words.length;
}

/** Returns the verb of the statement at `start`, if one can end before it and one starts there. */
function findNextVerbIndex(words: readonly Word[], start: number): number | null {
  if (!isCompleteStatement(words.slice(0, start))) return null;

  const subjectLength = range(1, MAX_SUBJECT_LENGTH + 1).find((length) => {
    const opening = words.slice(start, start + length + 2);
    const hasPredicate = opening.length === length + 2 && !hasTag(opening.at(-1), 'PUNCT');
    return (
      hasPredicate &&
      findMainVerbIndex(opening) === length &&
      isNounPhrase(opening.slice(0, length))
    );
  });
  return subjectLength === undefined ? null : start + subjectLength;
}

function isCompleteStatement(words: readonly Word[]): boolean {
  const [lastWord, previousWord] = words.toReversed();
  if (
    isOneOf(lastWord, FUNCTION_WORDS) ||
    (hasTag(lastWord, 'ADJ') && !hasTag(previousWord, 'AUX'))
  ) {
    return false;
  }
  return (findMainVerbIndex(words) ?? words.length) < words.length - 1;
}

function rateStart(words: readonly Word[], start: number): number {
  const [previousWord, word] = [words[start - 1], words[start]];
  if (isComma(previousWord) || isOneOf(word, ARTICLES)) return 3;
  if (isOneOf(previousWord, NAME_PREFIXES) || /^\d{1,3}$/.test(previousWord?.text ?? '')) return -1;
  if (word && isCapitalized(word.text)) return 2;
  return isNoun(previousWord) && hasTag(word, 'ADJ') ? 1 : 0;
}
