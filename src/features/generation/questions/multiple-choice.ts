import type { Fact } from '@/features/generation/facts/fact';
import { WORDED_ANSWER_POOL } from '@/features/generation/facts/patterns/question-and-answer';
import { capitalizeText, containsKey, listContentStems } from '@/features/generation/language/text';
import { echoesOnlyAnswer, revealsDistinction } from '@/features/generation/questions/answer-cues';
import { MAX_BUILDER_BONUS, type QuestionBuilder } from '@/features/generation/questions/candidate';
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
const GOOD_SIMILARITY = 3;
const SCORE_PER_SIMILARITY = 0.3;
const LOOSE_DISTRACTOR_PENALTY = 1;
const PLURAL_QUESTION = /^What (?:are|were) /;
const SUBJECT_POSITION = /(?:^|, )$/;
const NUMBERLESS_VERB = /^ (?:can|\w+ed) /;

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
    score: fact.score + rateDistractors(distractors),
    isReserve: isAnswerOutlier(fact, distractors),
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
  if (question) return PLURAL_QUESTION.test(question);
  const isSubjectGap = SUBJECT_POSITION.test(frame?.before ?? '');
  return isSubjectGap && !NUMBERLESS_VERB.test(frame?.after ?? '');
}

function fitsArticle(term: Term, answer: Term): boolean {
  if (term.kind === 'modifier') return true;
  if (term.kind === 'concept') {
    const areBothCountable = term.isPlural
      ? answer.isPlural
      : term.article !== '' && answer.article !== '';
    if (answer.article === 'the' || areBothCountable) return true;
  }
  return neutralizeArticle(term.article) === neutralizeArticle(answer.article);
}

function rateDistractors(distractors: readonly Distractor[]): number {
  const lowestSimilarity = Math.min(...distractors.map(({ similarity }) => similarity));
  const looseCount = distractors.filter(({ kindMatch }) => kindMatch === 'loose').length;
  return (
    Math.min((lowestSimilarity - GOOD_SIMILARITY) * SCORE_PER_SIMILARITY, MAX_BUILDER_BONUS) -
    looseCount * LOOSE_DISTRACTOR_PENALTY
  );
}

/** Tells whether its kind, its grammar, or a word that it has or lacks, singles out the answer. */
function isAnswerOutlier(fact: Fact, distractors: readonly Distractor[]): boolean {
  const terms = distractors.map(({ term }) => term);
  const lacksSharedStem = listContentStems(terms[0]?.text ?? '').some(
    (stem) => !fact.termStems.includes(stem) && terms.every(({ key }) => containsKey(key, stem)),
  );
  const hasOwnArticle = !fact.question && !terms.some((term) => fitsArticle(term, fact.term));
  const hasOwnNumber =
    !fact.isRemark && terms.every(({ isPlural }) => isPlural !== fact.term.isPlural);
  return (
    fact.pool === WORDED_ANSWER_POOL ||
    lacksSharedStem ||
    hasOwnArticle ||
    hasOwnNumber ||
    echoesOnlyAnswer(fact, terms) ||
    distractors.some(({ kindMatch }) => kindMatch === 'none')
  );
}
