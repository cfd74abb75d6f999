import type { Fact } from '@/features/generation/facts/fact';
import type { NotesProfile } from '@/features/generation/facts/notes-profile';
import { countWords } from '@/features/generation/language/text';
import { revealsModifier } from '@/features/generation/questions/answer-cues';
import type { QuestionBuilder } from '@/features/generation/questions/candidate';
import { swapTerm } from '@/features/generation/questions/swap-term';
import { findTopic } from '@/features/generation/questions/topic';
import { explainFact, fillFrame, matchCase } from '@/features/generation/questions/wording';
import { TRUE_FALSE_OPTIONS } from '@/features/questions/question-format';
import { createRandomSource, deriveSeed } from '@/lib/random';

/** Over half, because some claims are only ever stated as true. */
const FALSE_SHARE = 0.7;
const DESCRIPTIVE_PENALTY = 1.5;
const REMARK_PENALTY = 1;
const WORD_CUE_PENALTY = 1.5;
/** One changed word is hard to find in a longer statement. */
const MAX_STATEMENT_WORD_COUNT = 28;
const HEDGED_OPENING = /^ *(?:can|must|often|sometimes|(?:is|are) (?:often|sometimes|in some)) /;

export const buildTrueFalse: QuestionBuilder = (fact, index) => {
  const { frame, term, claim } = fact;
  if (!frame) return null;

  // A definition is stated as true only where it could also be stated as false, so both look alike.
  const swap = claim ? null : swapTerm(fact, frame, index);
  const trueStatement = fillFrame(frame, term.article, matchCase(term, term));
  if (!(swap || claim) || countWords(trueStatement) > MAX_STATEMENT_WORD_COUNT) return null;

  const isKeyClaim = resemblesSwap(fact, index);
  const falseStatement = swap ?? (isKeyClaim ? null : (claim?.reversal ?? null));
  // A clue that repeats a word of its term is plainly true of it, but not plainly false of another.
  const hasWordCue = swap !== null && revealsModifier(fact);
  const isFalse =
    falseStatement !== null &&
    (hasWordCue ||
      claim?.isAlwaysReversed ||
      createRandomSource(deriveSeed(fact.quote))() < FALSE_SHARE);
  const [trueOption, falseOption] = TRUE_FALSE_OPTIONS;
  const answer = isFalse ? falseOption : trueOption;
  const penalty =
    (swap && fact.specificity === 'descriptive' ? DESCRIPTIVE_PENALTY : 0) +
    (fact.isRemark ? REMARK_PENALTY : 0) +
    (hasWordCue ? WORD_CUE_PENALTY : 0);

  return {
    fact,
    form: isFalse ? 'falseStatement' : 'trueStatement',
    distractors: isFalse && swap ? [swap.distractor] : [],
    score: fact.score - penalty,
    isReserve: claim !== undefined && claim.isPredictable && !isKeyClaim,
    question: {
      ...fact.span,
      type: 'tf',
      topic: findTopic(fact, swap ? [term, swap.distractor.term] : [], index.vocabulary),
      prompt: isFalse ? falseStatement.text : trueStatement,
      options: [...TRUE_FALSE_OPTIONS],
      answer,
      acceptedAnswers: [answer],
      explanation: isFalse ? `${falseStatement.change} ${explainFact(fact)}` : explainFact(fact),
      optionExplanations: [],
      generator: 'ruleBased',
    },
  };
};

/** A firm claim about a defined term reads like the false statements that swap such terms. */
function resemblesSwap({ claim, term, clue }: Fact, profile: NotesProfile): boolean {
  const isKeyTerm = profile.definedKeys.has(term.key) || profile.subtypeKeys.has(term.key);
  return claim?.isPredictable === true && isKeyTerm && !HEDGED_OPENING.test(clue);
}
