import type { ClosedChoice } from '@/features/generation/facts/fact';
import { findOpposite } from '@/features/generation/language/opposites';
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

/** Asks which way a claim's verb of change goes: "As depth increases, light _____". */
export function askForDirection(words: readonly Word[], start: number): ClosedChoice | undefined {
  const index = findWordIndex(words, start, ({ text }) => CHANGE_VERB.test(text));
  const [previousWord, verb, nextWord] = words.slice(index - 1);
  const opposite = verb && findOpposite(verb.text);
  if (!opposite || !isNoun(previousWord)) return undefined;

  const hasObject = hasTag(nextWord, 'DET', 'ADJ', 'NOUN', 'PROPN', 'PRON');
  if (nextWord && !hasObject && nextWord.text !== 'with') return undefined;

  const outcomes = OTHER_OUTCOMES[hasObject ? 'withObject' : 'withoutObject'];
  return {
    prompt: formatSentence(
      words.map((word) => (word === verb ? { ...word, text: CLOZE_GAP } : word)),
    ),
    answer: verb.text,
    wrongOptions: [opposite, ...outcomes[isThirdPersonSingular(verb) ? 'singular' : 'plural']],
  };
}
