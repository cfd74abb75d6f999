import { isIndefiniteArticle } from '@/features/generation/language/articles';
import { hasTrait } from '@/features/generation/language/lexicon';
import {
  readOccupation,
  removeOpeningRelation,
} from '@/features/generation/language/name-description';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { isAcronym, isCapitalized } from '@/features/generation/language/text';
import { canBeVerb } from '@/features/generation/language/verb-forms';
import {
  findWordIndex,
  hasTag,
  isComma,
  isOneOf,
  joinWords,
  matchPhrase,
  type Word,
  type WordRange,
} from '@/features/generation/language/word';
import {
  ARTICLES,
  createWordSet,
  DISCOURSE_MARKERS,
} from '@/features/generation/language/word-lists';
import { FORMULA_PLACEHOLDER } from '@/features/notes/strip-markup';

/** "Eventually" and "most notably" add nothing to a fact, while a hedge such as "usually" does. */
const SENTENCE_ADVERB = /^(?:more |most )?[a-z]{5,}ly$/;
const LIMITING_ADVERBS = createWordSet(
  'formerly generally ideally initially occasionally originally possibly previously typically usually',
);
/** Without "(only when molten)" or "(on Everest)", a statement would claim too much. */
const LIMITING_ASIDE =
  /^(?:at|during|except|if|in|on|only|unless|when) (?!(?:the )?(?:Fig|Table|page|other words))| only$/;
const LEAD_INS = [
  'note that',
  'recall that',
  'remember that',
  'note :',
  'remember :',
  'and',
  'but',
  'yet',
  'finally',
  'however',
];
const ALIAS_MARKERS = ['also called', 'also known as', 'also termed', 'aka', 'or'];
const CONNECTIVES = createWordSet(
  'actually also certainly duly finally nonetheless so-called therefore thus',
);
const MAX_MARKER_WORD_COUNT = 4;
const MAX_ALIAS_WORD_COUNT = 4;
const OUTLINE_LETTER = /^[A-H]\.$/;
const CAPITALIZED_WORD = /^[A-Z][a-z]/;
const FINAL_MARKS = createWordSet('. ! , ;');

/** Drops what a question does not need: asides, discourse markers and the full stop. */
export function simplifyWords(taggedWords: readonly Word[]): Word[] {
  const words = removeOpeningRelation(taggedWords);
  const simplifiedWords: Word[] = [];
  let index = findContentStart(words);
  for (let word = words[index]; word; word = words[index]) {
    const aside: Aside | null =
      readTermMarker(words, index) ??
      readBracketedAside(words, index) ??
      readCommaAside(words, index) ??
      readOccupation(words, index);
    const previousWord = simplifiedWords[simplifiedWords.length - 1];
    if (aside?.alias && previousWord) {
      simplifiedWords[simplifiedWords.length - 1] = { ...previousWord, alias: aside.alias };
    }
    if (previousWord && separatesAdjectives(words, index)) {
      simplifiedWords[simplifiedWords.length - 1] = {
        ...previousWord,
        text: `${previousWord.text},`,
      };
      index += 1;
      continue;
    }
    const isInTitle = index > 0 && isCapitalized(word.text);
    const isConnective =
      !isInTitle &&
      isOneOf(word, CONNECTIVES) &&
      !isAliasPhrase(words, index) &&
      previousWord?.text !== 'but';
    if (!aside && !isConnective) simplifiedWords.push(word);
    index = aside?.end ?? index + 1;
  }
  while (isOneOf(simplifiedWords.at(-1), FINAL_MARKS)) simplifiedWords.pop();
  // A formula after a colon repeats what the sentence has said in words.
  const endsInFormula =
    simplifiedWords.at(-1)?.text === FORMULA_PLACEHOLDER &&
    simplifiedWords.at(-2)?.text === ':' &&
    !hasTag(simplifiedWords.at(-3), 'ADP', 'AUX', 'SCONJ', 'VERB');
  return endsInFormula ? simplifiedWords.slice(0, -2) : simplifiedWords;
}

type Aside = { end: number; alias?: string };

/** The comma of "a long, narrow inlet" ends no phrase, so it becomes a part of its word. */
function separatesAdjectives(words: readonly Word[], index: number): boolean {
  return (
    isComma(words[index]) &&
    hasTag(words[index - 2], 'DET', 'AUX') &&
    hasTag(words[index - 1], 'ADJ') &&
    hasTag(words[index + 1], 'ADJ') &&
    hasTag(words[index + 2], 'ADJ', 'NOUN')
  );
}

function findContentStart(words: readonly Word[]): number {
  const citationEnd =
    words[0]?.text === '(' ? findWordIndex(words, 0, ({ text }) => text === ')') + 1 : 0;
  if (citationEnd > 0) return citationEnd + findContentStart(words.slice(citationEnd));

  const commaIndex = words.findIndex(isComma);
  if (commaIndex > 0 && isDiscourseMarker(words.slice(0, commaIndex))) {
    return commaIndex + 1 + findContentStart(words.slice(commaIndex + 1));
  }
  if (opensWithOutlineLetter(words)) return 1;
  return matchPhrase(words, 0, LEAD_INS) ?? 0;
}

/** Reads "the term" or "the Dutch word" before a term that opens a clause, but not in "The term of a lease". */
function readTermMarker(words: readonly Word[], start: number): Aside | null {
  const opensClause = !hasTag(words[start - 1], 'ADP', 'AUX', 'VERB');
  if (!opensClause || words[start]?.lowercase !== 'the') return null;

  const namesLanguage = isCapitalized(words[start + 1]?.text ?? '');
  const end = start + (namesLanguage ? 3 : 2);
  const isMarker =
    ['term', 'word'].includes(words[end - 1]?.text ?? '') &&
    !hasTag(words[end], 'ADP', 'AUX', 'VERB');
  return isMarker ? { end } : null;
}

/** True for "C. Rigging is …", but not for "C. Darwin was …". */
function opensWithOutlineLetter([letter, word]: readonly Word[]): boolean {
  if (!letter || !word || !OUTLINE_LETTER.test(letter.text)) return false;
  return CAPITALIZED_WORD.test(word.text) && !hasTrait(word.text, 'personName');
}

function isDiscourseMarker(words: readonly Word[]): boolean {
  if (words.length > MAX_MARKER_WORD_COUNT) return false;
  const text = joinWords(words).toLowerCase();
  return (
    DISCOURSE_MARKERS.includes(text) ||
    (hasTag(words.at(-1), 'ADV') &&
      SENTENCE_ADVERB.test(text) &&
      !isOneOf(words.at(-1), LIMITING_ADVERBS))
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
  if (isFunctionCall || LIMITING_ASIDE.test(content)) return null;

  const aliasStart = matchPhrase(words, start + 1, ALIAS_MARKERS);
  const alias = aliasStart === null ? undefined : readAlias(words.slice(aliasStart, closeIndex));
  return { end: closeIndex + 1, alias };
}

/** Reads ", however," and ", also called the windpipe,". */
function readCommaAside(words: readonly Word[], start: number): Aside | null {
  if (!isComma(words[start])) return null;

  const closeIndex = findWordIndex(words, start + 1, (word) => word.tag === 'PUNCT');
  const end = isComma(words[closeIndex]) ? closeIndex + 1 : closeIndex;
  const aside = words.slice(start + 1, closeIndex);
  // Between commas, "then" draws a conclusion and tells no sequence.
  if (isDiscourseMarker(aside) || joinWords(aside) === 'then') return { end };

  const aliasStart = matchPhrase(words, start + 1, ALIAS_MARKERS);
  if (aliasStart === null || isListItem(words, { start, end })) return null;

  const alias = readAlias(words.slice(aliasStart, closeIndex));
  const closesOpeningPhrase = words[0]?.tag === 'ADP' && words.findIndex(isComma) === start;
  const keepsComma = closesOpeningPhrase || words[end]?.lowercase === 'which';
  return alias ? { end: keepsComma ? closeIndex : end, alias } : null;
}

/** After an earlier comma, ", or …" may offer an item of a list and no alias. */
function isListItem(words: readonly Word[], { start, end }: WordRange): boolean {
  const nearbyIndex = Math.max(0, start - MAX_ALIAS_WORD_COUNT);
  const closesList =
    words[start + 1]?.text === 'or' && ['.', 'or'].includes(words[end]?.text ?? '.');
  const listStart = closesList
    ? Math.min(nearbyIndex, findWordIndex(words, 0, canBeVerb))
    : nearbyIndex;
  return words.slice(listStart, start).some(isComma);
}

function readAlias(words: readonly Word[]): string | undefined {
  const aliasWords = isOneOf(words[0], ARTICLES) ? words.slice(1) : words;
  // "The loss of a mast" describes something else, and is no name.
  const isName =
    aliasWords.length <= MAX_ALIAS_WORD_COUNT &&
    isNounPhrase(aliasWords) &&
    !aliasWords.some(({ text }) => isIndefiniteArticle(text));
  return isName ? joinWords(aliasWords) : undefined;
}
