import type { NoteSentence } from '@/features/generation/analyze-notes';
import { cutWords } from '@/features/generation/facts/cloze';
import { askForDirection } from '@/features/generation/facts/direction';
import type { FactPattern } from '@/features/generation/facts/fact';
import { isUnqualifiedClaim, takeMainClaim } from '@/features/generation/facts/false-statement';
import { reverseClaim } from '@/features/generation/facts/reverse-claim';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { listTermPhrases } from '@/features/generation/facts/term-phrases';
import { getSubjectWords } from '@/features/generation/language/clause';
import { isPastVerb } from '@/features/generation/language/verb-forms';
import {
  findWordIndex,
  isComma,
  isOneOf,
  joinWords,
  type Word,
} from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';

const SCORE = 7;
const COMPARATIVE_OPENING = /^the (?:more|less|\w+er) /i;
const CHANGE_VERB = /^(?:(?:in|de)crease|rise|fall|drop|grow|decline)s?$/;
const CHANGED_SUBJECT =
  /^(?:an? )?(?:(?:increase|decrease|rise|fall|drop) in|(?:in|de)creas(?:ed|ing)|higher|lower|greater|larger|smaller|more|less) /i;
const CONDITION_OPENERS = createWordSet('as if when');

/** One quantity that follows another: "As depth increases, light decreases", "Higher winds increase drift". */
export const matchLinkedChange: FactPattern = (sentence, vocabulary) => {
  const effectStart = findEffectStart(sentence);
  if (effectStart === null) return [];

  const words = takeMainClaim(sentence.words, effectStart);
  const effect = words.slice(effectStart, findClosingChange(words));
  const reversal = isUnqualifiedClaim(effect)
    ? reverseClaim(words, effectStart, effectStart + effect.length)
    : null;
  const [quantity] = listTermPhrases(words, 0, vocabulary);
  if (!reversal || !quantity || /\d/.test(reversal.text)) return [];
  return [
    {
      term: quantity.term,
      ...cutWords(words, quantity.range),
      specificity: 'unique',
      score: SCORE - getContextPenalty(words),
      types: ['mcq', 'tf'],
      claim: { reversal, isPredictable: false, choice: askForDirection(words, effectStart) },
      pool: 'linked changes',
    },
  ];
};

/** Returns where the effect starts, if the words before it state a change. */
function findEffectStart({ words, clauses: [clause] }: NoteSentence): number | null {
  const commaIndex = words.findIndex(isComma);
  if (commaIndex > 0 && statesChange(words.slice(0, commaIndex), words[commaIndex + 1]))
    return commaIndex + 1;
  if (clause && isPastVerb(clause.verb)) return null;
  if (
    clause?.subject.start === 0 &&
    findClosingChange(words) < words.length &&
    words[clause.verbIndex]?.text === clause.verb.text
  )
    return clause.verbIndex;

  const isWholeOpening = clause?.words[0]?.text === words[0]?.text;
  const hasChangedSubject =
    clause &&
    isWholeOpening &&
    !getSubjectWords(clause).some(({ tag }) => tag === 'SCONJ') &&
    CHANGED_SUBJECT.test(`${joinWords(getSubjectWords(clause))} `);
  return hasChangedSubject ? clause.verbIndex : null;
}

function statesChange(words: readonly Word[], nextWord: Word | undefined): boolean {
  if (isOneOf(words[0], CONDITION_OPENERS)) return CHANGE_VERB.test(words.at(-1)?.text ?? '');
  return COMPARATIVE_OPENING.test(joinWords(words)) && nextWord?.text === 'the';
}

/** Returns where a closing "as the depth increases" starts, or the length of `words`. */
function findClosingChange(words: readonly Word[]): number {
  const endsInChange =
    CHANGE_VERB.test(words.at(-1)?.text ?? '') && !isOneOf(words[0], CONDITION_OPENERS);
  return endsInChange
    ? findWordIndex(words, 1, (word) => isOneOf(word, CONDITION_OPENERS))
    : words.length;
}
