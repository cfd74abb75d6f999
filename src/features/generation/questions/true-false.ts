import type { Fact, Frame } from '@/features/generation/facts/fact';
import { arePeers } from '@/features/generation/facts/fact-relations';
import { describeSwap, type FalseStatement } from '@/features/generation/facts/false-statement';
import { countWords } from '@/features/generation/language/text';
import { revealsModifier } from '@/features/generation/questions/answer-cues';
import type { QuestionBuilder } from '@/features/generation/questions/candidate';
import { findDistractors, type Distractor } from '@/features/generation/questions/distractors';
import type { FactIndex } from '@/features/generation/questions/fact-index';
import { findTopic } from '@/features/generation/questions/topic';
import { explainFact, fillFrame, matchCase } from '@/features/generation/questions/wording';
import type { Term } from '@/features/generation/terms/term';
import { TRUE_FALSE_OPTIONS } from '@/features/questions/question-format';
import { createRandomSource, deriveSeed } from '@/lib/random';

type Swap = FalseStatement & { insertedTerm: Term };

/** Over half, because some claims are only ever stated as true. */
const FALSE_SHARE = 0.6;
const MIN_SWAP_SIMILARITY = 3;
const DESCRIPTIVE_PENALTY = 1.5;
const REMARK_PENALTY = 1;
/** One changed word is hard to find in a longer statement. */
const MAX_STATEMENT_WORD_COUNT = 28;
const WORD_CUE_PENALTY = 1.5;

export const buildTrueFalse: QuestionBuilder = (fact, index) => {
  const { frame, term, claim } = fact;
  if (!frame) return null;

  // A definition is stated as true only where it could also be stated as false, so both look alike.
  const swap = claim ? null : swapTerm(fact, frame, index);
  const falseStatement = swap ?? claim?.reversal ?? null;
  const trueStatement = fillFrame(frame, term.article, matchCase(term, term));
  if (!(swap || claim) || countWords(trueStatement) > MAX_STATEMENT_WORD_COUNT) return null;

  const isFalse =
    falseStatement !== null && createRandomSource(deriveSeed(fact.quote))() < FALSE_SHARE;
  const [trueOption, falseOption] = TRUE_FALSE_OPTIONS;
  const answer = isFalse ? falseOption : trueOption;
  const hasWordCue = swap !== null && revealsModifier(fact);
  const penalty =
    (swap && fact.specificity === 'descriptive' ? DESCRIPTIVE_PENALTY : 0) +
    (fact.isRemark ? REMARK_PENALTY : 0) +
    (hasWordCue ? WORD_CUE_PENALTY : 0);
  return {
    fact,
    score: fact.score - penalty,
    isReserve: claim?.isPredictable ?? hasWordCue,
    question: {
      ...fact.span,
      type: 'tf',
      topic: findTopic(fact, swap ? [term, swap.insertedTerm] : [], index.vocabulary),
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

function swapTerm(fact: Fact, frame: Frame, index: FactIndex): Swap | null {
  const [distractor] = findDistractors(fact, index, { count: 1, mustAgreeInNumber: true });
  if (
    !distractor ||
    distractor.kindMatch === 'none' ||
    distractor.similarity < MIN_SWAP_SIMILARITY
  ) {
    return null;
  }
  if (fact.specificity === 'descriptive' && !isContrast(fact, distractor, index)) return null;

  const { term } = distractor;
  const text =
    frame.takesArticle && term.kind === 'concept'
      ? term.midSentenceText
      : matchCase(term, fact.term);
  const originalText = frame.takesArticle ? fact.term.midSentenceText : fact.term.text;
  return {
    text: fillFrame(frame, term.article, text),
    change: describeSwap(originalText, text),
    insertedTerm: term,
  };
}

/** A description may fit several terms, unless the notes give each of a pair its own. */
function isContrast(fact: Fact, { fact: other }: Distractor, { isFactList }: FactIndex): boolean {
  if (isFactList || fact.term.kind === 'modifier') return true;
  if (!other || other.score === 0) return false;
  return arePeers(fact, other) || fact.termStems.at(-1) === other.termStems.at(-1);
}
