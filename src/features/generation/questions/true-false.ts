import type { Fact, Frame } from '@/features/generation/facts/fact';
import { countWords, quoteText } from '@/features/generation/language/text';
import { getRevealedShare } from '@/features/generation/questions/answer-cues';
import type { QuestionBuilder } from '@/features/generation/questions/candidate';
import { isSameKind } from '@/features/generation/questions/distractor-kind';
import { findDistractors } from '@/features/generation/questions/distractors';
import type { FactIndex } from '@/features/generation/questions/fact-index';
import { findTopic } from '@/features/generation/questions/topic';
import { explainFact, fillFrame, matchCase } from '@/features/generation/questions/wording';
import type { Term } from '@/features/generation/terms/term';
import { TRUE_FALSE_OPTIONS } from '@/features/questions/question-format';
import { createRandomSource, deriveSeed } from '@/lib/random';

/** A statement that the notes contradict, and what was changed to make it. */
type FalseStatement = {
  text: string;
  change: string;
  insertedTerms: Term[];
  penalty: number;
  isWeak: boolean;
};

const MIN_SWAP_SIMILARITY = 3;
/** Learners soon find that "not" means False, so a negation is the last resort. */
const NEGATION_PENALTY = 3;
const DESCRIPTIVE_PENALTY = 2;
const REMARK_PENALTY = 2.5;
/** One changed word is hard to find in a longer statement. */
const MAX_STATEMENT_WORD_COUNT = 22;
const WORD_CUE_PENALTY = 4;
const PLAIN_AUXILIARY = /^ (?:is|are|was|were)(?= (?!not|\w+ly ))/;

export const buildTrueFalse: QuestionBuilder = (fact, index) => {
  const { frame, term } = fact;
  // A fact is stated as true only where it could also be stated as false, so both look alike.
  const falseStatement = frame && (swapTerm(fact, frame, index) ?? negateVerb(fact, frame));
  if (!frame || !falseStatement || countWords(falseStatement.text) > MAX_STATEMENT_WORD_COUNT)
    return null;

  const isTrue = createRandomSource(deriveSeed(fact.quote))() < 0.5;
  const [trueOption, falseOption] = TRUE_FALSE_OPTIONS;
  const answer = isTrue ? trueOption : falseOption;
  const penalty =
    falseStatement.penalty +
    (fact.isRemark ? REMARK_PENALTY : 0) +
    WORD_CUE_PENALTY * getRevealedShare(term, fact);
  return {
    fact,
    score: fact.score - penalty,
    isWeak: falseStatement.isWeak,
    question: {
      ...fact.span,
      type: 'tf',
      topic: findTopic(fact, [term, ...falseStatement.insertedTerms], index.vocabulary),
      prompt: isTrue ? fillFrame(frame, term.article, matchCase(term, term)) : falseStatement.text,
      options: [...TRUE_FALSE_OPTIONS],
      answer,
      acceptedAnswers: [answer],
      explanation: isTrue ? explainFact(fact) : `${falseStatement.change} ${explainFact(fact)}`,
      optionExplanations: [],
      generator: 'ruleBased',
    },
  };
};

function swapTerm(fact: Fact, frame: Frame, index: FactIndex): FalseStatement | null {
  // A list of facts, or a pair of modifiers, sets terms apart; in prose a description may fit several.
  const isContrast = index.isFactList || fact.term.kind === 'modifier';
  if (fact.specificity === 'descriptive' && !isContrast) return null;

  const [distractor] = findDistractors(fact, index, { count: 1, mustAgreeInNumber: true });
  if (!distractor || distractor.similarity < MIN_SWAP_SIMILARITY) return null;

  const { term } = distractor;
  const text =
    frame.takesArticle && term.kind === 'concept'
      ? term.midSentenceText
      : matchCase(term, fact.term);
  const originalText = frame.takesArticle ? fact.term.midSentenceText : fact.term.text;
  return {
    text: fillFrame(frame, term.article, text),
    change: `It’s ${quoteText(originalText)}, not ${quoteText(text)}.`,
    insertedTerms: [term],
    penalty: fact.specificity === 'descriptive' ? DESCRIPTIVE_PENALTY : 0,
    isWeak: !isSameKind(fact, distractor),
  };
}

function negateVerb({ term }: Fact, frame: Frame): FalseStatement | null {
  const isSingleClaim = !/,| (?:and|or|but|not|no) /.test(frame.after);
  if (frame.before !== '' || !isSingleClaim || !PLAIN_AUXILIARY.test(frame.after)) return null;

  const after = frame.after.replace(PLAIN_AUXILIARY, '$& not');
  return {
    text: fillFrame({ ...frame, after }, term.article, term.text),
    change: 'The “not” was added.',
    insertedTerms: [],
    penalty: NEGATION_PENALTY,
    isWeak: false,
  };
}
