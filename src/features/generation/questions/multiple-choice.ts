import type { Fact } from '@/features/generation/facts/fact';
import { capitalizeText } from '@/features/generation/language/text';
import { getRevealedShare, revealsDistinction } from '@/features/generation/questions/answer-cues';
import { MAX_BUILDER_BONUS, type QuestionBuilder } from '@/features/generation/questions/candidate';
import { isAnswerOutlier } from '@/features/generation/questions/distractor-kind';
import { findDistractors, type Distractor } from '@/features/generation/questions/distractors';
import { findTopic } from '@/features/generation/questions/topic';
import {
  addArticle,
  explainDistractor,
  explainFact,
  formatPrompt,
  matchCase,
  neutralizeArticle,
} from '@/features/generation/questions/wording';
import { findSurname } from '@/features/generation/terms/name-lists';
import type { Term } from '@/features/generation/terms/term';
import { MCQ_OPTION_COUNT } from '@/features/questions/question-format';
import { createRandomSource, deriveSeed, shuffleItems } from '@/lib/random';

const DISTRACTOR_COUNT = MCQ_OPTION_COUNT - 1;
const GOOD_SIMILARITY = 4;
const SCORE_PER_SIMILARITY = 0.5;
const WORD_CUE_PENALTY = 7;
const OTHER_CATEGORY_PENALTY = 2;

export const buildMultipleChoice: QuestionBuilder = (fact, index) => {
  const distractors = findDistractors(fact, index, {
    count: DISTRACTOR_COUNT,
    mustAgreeInNumber: showsNumber(fact),
  });
  const wrongTerms = distractors.map(({ term }) => term);
  if (wrongTerms.length < DISTRACTOR_COUNT || revealsDistinction(fact, wrongTerms)) return null;

  // Where the options need different articles, each brings its own into the gap.
  const hasOwnArticles = !fact.question && wrongTerms.some((term) => !fitsArticle(term, fact.term));
  const isSurnameAnswer =
    fact.term.kind === 'person' && index.vocabulary.surnames.has(fact.term.text.toLowerCase());
  const formatOption = (term: Term): string => {
    if (isSurnameAnswer && term.kind === 'person')
      return capitalizeText(findSurname(term.text) ?? term.midSentenceText);
    const text = hasOwnArticles ? term.midSentenceText : matchCase(term, fact.term);
    return capitalizeText(addArticle(hasOwnArticles ? term.article : '', text));
  };
  const prompt = formatPrompt(fact, hasOwnArticles ? '' : fact.term.article);
  if (!prompt) return null;

  const answer = formatOption(fact.term);
  const options = [answer, ...wrongTerms.map(formatOption)];
  return {
    fact,
    score: fact.score + rateDistractors(fact, distractors),
    isWeak: isAnswerOutlier(fact, distractors),
    question: {
      ...fact.span,
      type: 'mcq',
      topic: findTopic(fact, [fact.term], index.vocabulary),
      prompt,
      options: shuffleItems(options, createRandomSource(deriveSeed(prompt))),
      answer,
      acceptedAnswers: [answer],
      explanation: explainFact(fact),
      optionExplanations: distractors.flatMap(({ term, fact: source }) =>
        source ? { option: formatOption(term), explanation: explainDistractor(source) } : [],
      ),
      generator: 'ruleBased',
    },
  };
};

/** Tells whether the prompt's grammar shows if the answer is singular or plural. */
function showsNumber({ question, frame }: Fact): boolean {
  if (question) return /^What (?:are|were) /.test(question);
  const isSubjectGap = /(?:^|, )$/.test(frame?.before ?? '');
  return isSubjectGap && !/^ (?:can|\w+ed) /.test(frame?.after ?? '');
}

function fitsArticle(term: Term, answer: Term): boolean {
  if (term.kind === 'modifier') return true;
  if (term.kind === 'concept' && answer.article === 'the') return true;
  return neutralizeArticle(term.article) === neutralizeArticle(answer.article);
}

function rateDistractors(fact: Fact, distractors: readonly Distractor[]): number {
  const lowestSimilarity = Math.min(...distractors.map(({ similarity }) => similarity));
  const distractorShare = Math.max(...distractors.map(({ term }) => getRevealedShare(term, fact)));
  const cueStrength = Math.max(0, getRevealedShare(fact.term, fact) - distractorShare);
  const similarityScore = Math.min(
    (lowestSimilarity - GOOD_SIMILARITY) * SCORE_PER_SIMILARITY,
    MAX_BUILDER_BONUS,
  );
  // A unique clue names its answer's category ("the first satellite"), which rules others out.
  const showsCategory =
    fact.specificity === 'unique' && !fact.pool && ['concept', 'name'].includes(fact.term.kind);
  const isOnlyMember =
    showsCategory &&
    !distractors.some(({ term }) => term.category && term.category === fact.term.category);
  return (
    similarityScore - cueStrength * WORD_CUE_PENALTY - (isOnlyMember ? OTHER_CATEGORY_PENALTY : 0)
  );
}
