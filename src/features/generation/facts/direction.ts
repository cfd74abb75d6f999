import type { ClosedChoice } from '@/features/generation/facts/fact';
import { findOpposite, findOppositeVerb } from '@/features/generation/language/opposites';
import { isThirdPersonSingular } from '@/features/generation/language/verb-forms';
import {
  findWordIndex,
  formatSentence,
  hasTag,
  isNoun,
  type Word,
} from '@/features/generation/language/word';
import { CLOZE_GAP } from '@/features/questions/question-format';

const CHANGE_VERB =
  /^(?:(?:in|de)crease|reduce|raise|lower|rise|fall|strengthen|weaken|stimulate|inhibit)s?$/;
/** The outcomes besides a change and its opposite. */
const OTHER_OUTCOMES = {
  withObject: {
    singular: ['does not affect', 'eliminates'],
    plural: ['do not affect', 'eliminate'],
  },
  withoutObject: {
    singular: ['stays the same', 'varies at random'],
    plural: ['stay the same', 'vary at random'],
  },
};

const OTHER_COMPARATIVES = ['more constant', 'more variable'];

/** Asks which way the effect from `start` on goes: "As depth increases, light _____". */
export function askForDirection(words: readonly Word[], start: number): ClosedChoice | undefined {
  const isCorrelative = words[start]?.text === 'the' && words[0]?.lowercase === 'the';
  const index = isCorrelative
    ? start + 1
    : findWordIndex(words, start, ({ text }) => CHANGE_VERB.test(text));
  const answer = words[index]?.text ?? '';
  const opposite = isCorrelative ? findOpposite(answer) : findOppositeVerb(answer);
  const otherOutcomes =
    isCorrelative && answer.endsWith('er') ? OTHER_COMPARATIVES : listOtherChanges(words, index);
  if (!opposite || !otherOutcomes) return undefined;

  return {
    prompt: formatSentence(
      words.map((word, wordIndex) => (wordIndex === index ? { ...word, text: CLOZE_GAP } : word)),
    ),
    answer,
    wrongOptions: [opposite, ...otherOutcomes],
  };
}

/** Returns what else can take the position of the verb at `index`, or null where it is no plain verb. */
function listOtherChanges(words: readonly Word[], index: number): string[] | null {
  const [previousWord, verb, nextWord] = words.slice(index - 1);
  const hasObject = hasTag(nextWord, 'DET', 'ADJ', 'NOUN', 'PROPN', 'PRON');
  if (!verb || !isNoun(previousWord) || (nextWord && !hasObject && nextWord.text !== 'with'))
    return null;

  return OTHER_OUTCOMES[hasObject ? 'withObject' : 'withoutObject'][
    isThirdPersonSingular(verb) ? 'singular' : 'plural'
  ];
}
