import { exchangeEndpoints } from '@/features/generation/facts/exchange-endpoints';
import { describeSwap, type FalseStatement } from '@/features/generation/facts/false-statement';
import { getIndefiniteArticle, isIndefiniteArticle } from '@/features/generation/language/articles';
import {
  findExclusiveAdjective,
  findOpposite,
  findOppositeVerb,
} from '@/features/generation/language/opposites';
import { hasRelativeClause } from '@/features/generation/language/phrase-form';
import {
  formatSentence,
  hasTag,
  isNoun,
  isOneOf,
  isPluralNoun,
  joinWords,
  type Word,
} from '@/features/generation/language/word';
import { COPULAS, createWordSet } from '@/features/generation/language/word-lists';

/** Before a noun, the opposite of "greater" is as often "less" as "smaller". */
const COMPARISON_LINKS = createWordSet('its than the their');
const POSSESSION_VERB = /^(?:has|have|had|(?:contain|include|consist)(?:s|e?d)?)$/;
/** What has "a positive terminal" or "an inner wall" usually has its opposite too. */
const PAIRED_PART_WORDS = createWordSet(`
  external horizontal inner inside internal maximum minimum negative outer outside positive vertical
`);

const DIMENSION_WORDS = createWordSet('deep high long old strong thick wide');
/** Phrases whose first word does not take its opposite. */
const IDIOMS = [
  /^raises (?:\w+ ){0,2}(?:awareness|concern|doubt|fund|issue|money|question)/,
  /^before (?:an? |the )?(?:\w+ )?(?:audience|committee|congress|court|judge|jury|parliament|senate)$/i,
  /^more than (?:just|merely|simply) /,
  /^\w+(?<!s) enough /,
  /^stimulates? (?:\w+ ){1,3}to /,
  /^external world/,
  /^more the .* (?:grows|increases|rises)\b/,
];

/** A word of a claim, and the word that makes the claim false. */
type Replacement = { index: number; opposite: string };

/** Makes `words` false by one change between `start` and `end`. Returns null where no change surely does. */
export function reverseClaim(
  words: readonly Word[],
  start: number,
  end = words.length,
): FalseStatement | null {
  const replacement =
    findReversibleWord(words.slice(0, end), start) ?? findExclusiveComplement(words, start);
  return replacement ? replaceWord(words, replacement) : exchangeEndpoints(words, start);
}

/** Finds the first word that has an opposite, unless the claim uses it twice or uses both. */
function findReversibleWord(words: readonly Word[], start: number): Replacement | null {
  const [word, ...otherWords] = words.slice(start).filter(({ text }) => findOpposite(text));
  const isVerb = word?.tag === 'VERB' || (word === words[start] && isNoun(words[start - 1]));
  const opposite = word && (isVerb ? findOppositeVerb : findOpposite)(word.text);
  if (!opposite || otherWords.some(({ text }) => text === opposite || text === word.text))
    return null;

  const index = words.indexOf(word);
  const nextText = words[index + 1]?.text ?? '';
  // A word inside a further clause, or before a count, does not carry the claim.
  const isSubordinate = hasRelativeClause(words.slice(start, index));
  if (isSubordinate || hasTag(words[index + (nextText === 'than' ? 2 : 1)], 'NUM')) return null;
  if (isCoordinated(words, index) || isIdiomatic(words, index)) return null;
  if (word.text === 'greater' && !COMPARISON_LINKS.has(nextText)) return null;

  const namesPairedPart = isOneOf(word, PAIRED_PART_WORDS) && nextText !== 'charge';
  if (namesPairedPart && words.slice(start, index).some(({ text }) => POSSESSION_VERB.test(text)))
    return null;

  const countsThings = word.text === 'more' && isPluralNoun(nextText);
  return { index, opposite: countsThings ? 'fewer' : opposite };
}

/** Finds the adjective of "Salt is soluble" and "Drifting is a passive process". */
function findExclusiveComplement(words: readonly Word[], verbIndex: number): Replacement | null {
  if (!isOneOf(words[verbIndex], COPULAS)) return null;

  const index = verbIndex + (isIndefiniteArticle(words[verbIndex + 1]?.text) ? 2 : 1);
  const opposite = findExclusiveAdjective(words[index]?.text ?? '');
  return opposite && !words.some(({ lowercase }) => lowercase === opposite)
    ? { index, opposite }
    : null;
}

function isIdiomatic(words: readonly Word[], index: number): boolean {
  // A mast is "12 m high", and never "12 m low".
  const isDimension = isOneOf(words[index], DIMENSION_WORDS) && hasTag(words[index - 2], 'NUM');
  const rest = joinWords(words.slice(index));
  return isDimension || IDIOMS.some((idiom) => idiom.test(rest));
}

/** In "longest and deepest", one reversed word would jar with the other. */
function isCoordinated(words: readonly Word[], index: number): boolean {
  return (
    hasTag(words[index], 'ADJ') &&
    [words[index - 1], words[index + 1]].some((word) => hasTag(word, 'CCONJ'))
  );
}

function replaceWord(words: readonly Word[], { index, opposite }: Replacement): FalseStatement {
  const statement = words.map((word, wordIndex) => {
    if (wordIndex === index) return { ...word, text: opposite };
    const isItsArticle = wordIndex === index - 1 && isIndefiniteArticle(word.text);
    return isItsArticle ? { ...word, text: getIndefiniteArticle(opposite) } : word;
  });
  return {
    text: formatSentence(statement),
    change: describeSwap(words[index]?.text ?? '', opposite),
  };
}
