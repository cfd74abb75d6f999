import { describeSwap } from '@/features/generation/facts/cloze';
import type { Fact, FalseStatement, Frame } from '@/features/generation/facts/fact';
import { countWords } from '@/features/generation/language/text';
import { revealsModifier } from '@/features/generation/questions/answer-cues';
import type { QuestionBuilder } from '@/features/generation/questions/candidate';
import { findDistractors, type Distractor } from '@/features/generation/questions/distractors';
import type { FactIndex } from '@/features/generation/questions/fact-index';
import { arePeers } from '@/features/generation/questions/similarity';
import { findTopic } from '@/features/generation/questions/topic';
import { explainFact, fillFrame, matchCase } from '@/features/generation/questions/wording';
import type { Term } from '@/features/generation/terms/term';
import { TRUE_FALSE_OPTIONS } from '@/features/questions/question-format';
import { createRandomSource, deriveSeed } from '@/lib/random';

type RatedStatement = FalseStatement & { swappedTerms: Term[]; penalty: number };

const MIN_SWAP_SIMILARITY = 3;
/** Learners soon find that "not" means False, so a negation is the last resort. */
const NEGATION_PENALTY = 2.5;
const DESCRIPTIVE_PENALTY = 1.5;
const REMARK_PENALTY = 2;
/** One changed word is hard to find in a longer statement. */
const MAX_STATEMENT_WORD_COUNT = 28;
const WORD_CUE_PENALTY = 1.5;
const PLAIN_AUXILIARY = /^ (?:is|are|was|were)(?= (?!not|\w+ly ))/;

export const buildTrueFalse: QuestionBuilder = (fact, index) => {
  const { frame, term, isDenial } = fact;
  if (!frame) return null;

  // A claim is stated as true only where it could also be stated as false, so both look alike.
  const falseStatement = isDenial ? null : createFalseStatement(fact, frame, index);
  const trueStatement = fillFrame(frame, term.article, matchCase(term, term));
  if (!(falseStatement || isDenial) || countWords(trueStatement) > MAX_STATEMENT_WORD_COUNT)
    return null;

  const isFalse = falseStatement !== null && createRandomSource(deriveSeed(fact.quote))() >= 0.5;
  const [trueOption, falseOption] = TRUE_FALSE_OPTIONS;
  const answer = isFalse ? falseOption : trueOption;
  const penalty =
    (falseStatement?.penalty ?? 0) +
    (fact.isRemark ? REMARK_PENALTY : 0) +
    (revealsModifier(fact) ? WORD_CUE_PENALTY : 0);
  return {
    fact,
    score: fact.score - penalty,
    question: {
      ...fact.span,
      type: 'tf',
      topic: findTopic(fact, falseStatement?.swappedTerms ?? [], index.vocabulary),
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

function createFalseStatement(fact: Fact, frame: Frame, index: FactIndex): RatedStatement | null {
  if (fact.reversal) return { ...fact.reversal, swappedTerms: [], penalty: 0 };
  return swapTerm(fact, frame, index) ?? negateVerb(fact, frame);
}

function swapTerm(fact: Fact, frame: Frame, index: FactIndex): RatedStatement | null {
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
    swappedTerms: [fact.term, term],
    penalty: fact.specificity === 'descriptive' ? DESCRIPTIVE_PENALTY : 0,
  };
}

/** A description may fit several terms, unless the notes give each of a pair its own. */
function isContrast(fact: Fact, { fact: other }: Distractor, { isFactList }: FactIndex): boolean {
  if (isFactList || fact.term.kind === 'modifier') return true;
  if (!other || other.score === 0) return false;
  return arePeers(fact, other) || fact.termStems.at(-1) === other.termStems.at(-1);
}

function negateVerb({ term }: Fact, frame: Frame): RatedStatement | null {
  const isSingleClaim = !/,| (?:and|or|but|not|no) /.test(frame.after);
  if (frame.before !== '' || !isSingleClaim || !PLAIN_AUXILIARY.test(frame.after)) return null;

  const after = frame.after.replace(PLAIN_AUXILIARY, '$& not');
  return {
    text: fillFrame({ ...frame, after }, term.article, term.text),
    change: 'The “not” was added.',
    swappedTerms: [],
    penalty: NEGATION_PENALTY,
  };
}
