import { sumBy } from 'es-toolkit';

import type { NoteSentence } from '@/features/generation/analyze-notes';
import { refersOutside } from '@/features/generation/facts/outside-reference';
import { findVerbLemma } from '@/features/generation/language/lexicon';
import { hasCommaSplice } from '@/features/generation/language/phrase-form';
import { isFiniteVerb, isThirdPersonSingular } from '@/features/generation/language/verb-forms';
import { hasTag, isNoun, isOneOf, joinWords, type Word } from '@/features/generation/language/word';
import {
  createWordSet,
  INSTRUCTION_VERBS,
  NUMBER_WORDS,
  ORDINALS,
} from '@/features/generation/language/word-lists';
import { isBodyNode } from '@/features/generation/outline/build-outline';

/** Puts a fact below every threshold. Its term can still be a distractor. */
export const DISQUALIFYING_PENALTY = 10;

const DEPENDENT_OPENERS = createWordSet(`
  and another both but either he her here his however instead it it's its later like most neither
  nor now or other others otherwise rather she so some such that that's their then they yet
`);
const UNFINISHED_ENDINGS = createWordSet('is are was were that the');
const QUESTION_WORDS = createWordSet('how what where');
/** "Most boats", "both oars and sails" and "another name for" pick from no earlier set. */
const INDEPENDENT_OPENING =
  /^(?:most (?!of )|both (?:\w+ ){1,2}and |another (?:name|term|word) for )/i;
const CLAUSE_OPENERS = createWordSet('if where which');
const UNPAIRED_CORRELATIVE = /\beither\b(?! side| end|.* or )|\bnot only\b(?!.* but )/;
const LIST_NOUNS = createWordSet(
  'approach kind method one part reason stage step technique type way',
);
const SET_DETERMINERS = createWordSet('first last other the');
/** These open an instruction in "List three knots", but are nouns elsewhere. */
const TASK_VERBS = createWordSet('list name outline state');
const BACK_REFERENCES = createWordSet('additional answer half other remaining resulting same');
const READER_PRONOUNS = createWordSet("we we'll we're we've you you'll you're you've");
const THIRD_PERSON_PRONOUNS = createWordSet('it they them');
/** Words that place a sentence in a story or an argument that a question does not show. */
const SEQUENCE_WORDS = createWordSet(`
  afterwards again already currently later now soon still subsequently then today would
`);
const COMMENT_WORDS = createWordSet(`
  another barely crucial else even extremely important may might other popular quite really same some
  too will
`);
const WORD_PENALTIES = [
  { wordSet: SEQUENCE_WORDS, penalty: 2.5 },
  { wordSet: READER_PRONOUNS, penalty: 2 },
  { wordSet: COMMENT_WORDS, penalty: 1.2 },
  { wordSet: THIRD_PERSON_PRONOUNS, penalty: 0.5 },
];

const COMMA_SPLICE_PENALTY = 3;
const SENTENCE_START = /^[A-Z].{40,}[a-z,]$/;
const SENTENCE_END = /^[a-z]{2}[^:=]*\.$/;

/** Returns how much `words` lose when they are read without the page around them. */
export function getContextPenalty(words: readonly Word[]): number {
  // "… so the formula is" goes on in something that a question cannot show.
  const isUnfinished =
    isOneOf(words.at(-1), UNFINISHED_ENDINGS) &&
    !words.some((word) => isOneOf(word, QUESTION_WORDS));
  // "… joins the two halves" does not say which.
  const isNumberAt = (index: number): boolean => NUMBER_WORDS.includes(words.at(index)?.text ?? '');
  const endsInKnownSet =
    (words.at(-3)?.text === 'the' && isNumberAt(-2)) ||
    (isOneOf(words.at(-2), SET_DETERMINERS) && isNumberAt(-1));
  if (
    isUnfinished ||
    endsMidClause(words) ||
    endsInKnownSet ||
    hasDependentOpening(words) ||
    words.some(refersOutside)
  ) {
    return DISQUALIFYING_PENALTY;
  }

  return (
    (hasCommaSplice(words) ? COMMA_SPLICE_PENALTY : 0) +
    sumBy(WORD_PENALTIES, ({ wordSet, penalty }) =>
      words.some((word) => isOneOf(word, wordSet)) ? penalty : 0,
    )
  );
}

export function isSelfContained(words: readonly Word[]): boolean {
  return getContextPenalty(words) < DISQUALIFYING_PENALTY;
}

/** True for "… if a sudden squall" and for an "either" with no "or". */
function endsMidClause(words: readonly Word[]): boolean {
  const hasCorrelative = words.some(({ text }) => text === 'either' || text === 'only');
  if (hasCorrelative && UNPAIRED_CORRELATIVE.test(joinWords(words))) return true;

  const openerIndex = words.findLastIndex((word) => isOneOf(word, CLAUSE_OPENERS));
  if (openerIndex < 0) return false;

  const rest = words.slice(openerIndex + 1);
  return (
    isNoun(rest.at(-1)) &&
    !rest.some(
      (word) => isFiniteVerb(word) || (isThirdPersonSingular(word) && findVerbLemma(word.text)),
    )
  );
}

function hasDependentOpening(words: readonly Word[]): boolean {
  const [first, second, third, fourth] = words;
  const continuesList =
    isOneOf(second, ORDINALS) &&
    (hasTag(third, 'AUX') || (isOneOf(third, LIST_NOUNS) && !hasTag(fourth, 'ADP')));
  const picksFromKnownSet =
    hasTag(first, 'DET', 'NUM') && [second, third].some((word) => isOneOf(word, BACK_REFERENCES));
  return (
    continuesList ||
    (isOneOf(first, TASK_VERBS) && hasTag(second, 'DET', 'NUM')) ||
    picksFromKnownSet ||
    (isOneOf(first, DEPENDENT_OPENERS) && !hasIndependentOpening(words)) ||
    isOneOf(first, INSTRUCTION_VERBS)
  );
}

function hasIndependentOpening(words: readonly Word[]): boolean {
  return hasTag(words[1], 'ADJ', 'NOUN', 'PROPN') && INDEPENDENT_OPENING.test(joinWords(words));
}

/** Tells whether the sentence goes on after a blank line or a page break. */
export function isCutOff({ text, index, node }: NoteSentence): boolean {
  const rest = node.next?.kind === 'paragraph' ? node.next.sentences[0]?.text : undefined;
  const isLast = index === node.sentences.length - 1;
  return isLast && isBodyNode(node) && SENTENCE_START.test(text) && SENTENCE_END.test(rest ?? '');
}
