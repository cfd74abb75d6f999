import type { FalseStatement } from '@/features/generation/facts/false-statement';
import { findVerbLemma } from '@/features/generation/language/lexicon';
import { readExtendedNounPhrase } from '@/features/generation/language/noun-phrase';
import { capitalizeText, quoteText } from '@/features/generation/language/text';
import {
  findWordIndex,
  formatSentence,
  hasTag,
  isOneOf,
  joinWords,
  type Word,
  type WordRange,
} from '@/features/generation/language/word';
import { COPULAS, createWordSet } from '@/features/generation/language/word-lists';

/** What "ranges" or "extends" from one thing to another does so in both directions. */
const MOVEMENT_VERBS = createWordSet(
  'carry change conduct copy diffuse flow migrate move pass pump send shift transfer transmit transport travel turn',
);
const CONVERSION_VERBS = createWordSet('convert transcribe transform translate turn');
const GOAL_LINKS = createWordSet('into to');
const MAX_ENDPOINT_LENGTH = 6;

/** Makes "flows from the lake to the sea" and "converts wind into motion" false by exchanging their ends. */
export function exchangeEndpoints(words: readonly Word[], start: number): FalseStatement | null {
  const sourceStart = findSourceStart(words, start);
  const source = sourceStart === null ? null : readEndpoint(words, sourceStart);
  const goal =
    source && isOneOf(words[source.end], GOAL_LINKS) ? readEndpoint(words, source.end + 1) : null;
  if (!source || !goal || words.slice(goal.end).some(continuesClaim)) return null;

  const sourceWords = words.slice(source.start, source.end);
  const goalWords = words.slice(goal.start, goal.end);
  // What turns "small waves into large ones" changes things of one kind, and often both ways.
  if (joinWords(sourceWords) === joinWords(goalWords) || goalWords.at(-1)?.text === 'ones')
    return null;

  return {
    text: formatSentence([
      ...words.slice(0, source.start),
      ...goalWords,
      ...words.slice(source.end, goal.start),
      ...sourceWords,
      ...words.slice(goal.end),
    ]),
    change: `${quoteText(capitalizeText(joinWords(sourceWords)))} and ${quoteText(joinWords(goalWords))} were swapped.`,
  };
}

function findSourceStart(words: readonly Word[], start: number): number | null {
  const verbIndex = isOneOf(words[start], COPULAS) ? start + 1 : start;
  const verb = findVerbLemma(words[verbIndex]?.text ?? '') ?? '';
  const fromIndex = findWordIndex(words, verbIndex, ({ text }) => text === 'from');
  if (fromIndex < words.length) return MOVEMENT_VERBS.has(verb) ? fromIndex + 1 : null;
  return CONVERSION_VERBS.has(verb) ? verbIndex + 1 : null;
}

/** An end is a noun phrase, or an adjective as in "from red to green". */
function readEndpoint(words: readonly Word[], start: number): WordRange | null {
  const range = readExtendedNounPhrase(words, start);
  if (range) return range.end - start <= MAX_ENDPOINT_LENGTH ? range : null;
  return hasTag(words[start], 'ADJ') ? { start, end: start + 1 } : null;
}

/** What follows such a word may be said of the goal, and would not move with it. */
function continuesClaim(word: Word): boolean {
  return hasTag(word, 'CCONJ', 'VERB', 'PRON', 'SCONJ');
}
