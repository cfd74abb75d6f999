import { suitsType, type Fact } from '@/features/generation/facts/fact';
import { haveSeparateAnswers } from '@/features/generation/facts/fact-relations';
import type { NotesProfile } from '@/features/generation/facts/notes-profile';
import type { IndexedNotes, Passage } from '@/features/generation/index-notes';
import { revealsOwnAnswer } from '@/features/generation/questions/answer-cues';
import {
  MAX_BUILDER_BONUS,
  type Candidate,
  type QuestionBuilder,
} from '@/features/generation/questions/candidate';
import { addImpliedTopic } from '@/features/generation/questions/implied-topic';
import { getSpellingPenalty } from '@/features/generation/questions/misspelling';
import { buildMultipleChoice } from '@/features/generation/questions/multiple-choice';
import { buildShortAnswer } from '@/features/generation/questions/short-answer';
import { buildTrueFalse } from '@/features/generation/questions/true-false';
import { findQuestionFault } from '@/features/generation/validate-question';
import type { QuestionType } from '@/types/question';

const BUILDERS: Record<QuestionType, QuestionBuilder> = {
  mcq: buildMultipleChoice,
  tf: buildTrueFalse,
  short: buildShortAnswer,
};

const MIN_QUESTION_SCORE = 3.5;
const MIN_DESCRIPTIVE_QUESTION_SCORE = 4;
const MAX_FACTS_PER_PASSAGE = 5;
/** An option of the wrong kind spoils a question more than an easy statement does. */
const RESERVE_PENALTIES: Record<QuestionType, number> = { mcq: 7, tf: 4, short: 5 };

/** Returns the passage's best question of each of `types` that it has one for. */
export function buildCandidates(
  passage: Passage,
  types: readonly QuestionType[],
  notes: IndexedNotes,
): Candidate[] {
  return types.flatMap((type) => buildCandidate(passage, type, notes) ?? []);
}

/** Returns the passage's best question of `type`. It depends on nothing but the notes' text. */
export function buildCandidate(
  passage: Passage,
  type: QuestionType,
  { pages, index }: IndexedNotes,
): Candidate | null {
  let best: Candidate | null = null;
  for (const fact of listFacts(passage, type)) {
    if (best && best.score >= fact.score + MAX_BUILDER_BONUS) break;
    const isStatedWhole = fact.claim && !fact.isRemark;
    if (!isStatedWhole && revealsOwnAnswer(fact, index)) continue;

    const candidate = BUILDERS[type](fact, index);
    if (!candidate) continue;

    const { prompt, options, answer } = candidate.question;
    const shownText = [prompt, ...(type === 'mcq' ? options : [answer])].join(' ');
    const quality = candidate.score - getSpellingPenalty(shownText, index.vocabulary);
    if (quality <= getMinScore(fact, type, index)) continue;

    const score = quality - (candidate.isReserve ? RESERVE_PENALTIES[type] : 0);
    if (best && score <= best.score) continue;

    const pageText = pages.get(fact.span.pageIndex)?.text ?? '';
    if (findQuestionFault(candidate.question, pageText) === null)
      best = { ...candidate, question: addImpliedTopic(candidate.question, index), score };
  }
  return best;
}

/** Where a sentence defines two terms, its short-answer question asks for the second. */
function listFacts({ facts }: Passage, type: QuestionType): Fact[] {
  const suitableFacts = facts.filter((fact) => suitsType(fact, type));
  const secondDefinition =
    type === 'short' && suitableFacts.find((fact) => haveSeparateAnswers(facts[0], fact));
  return secondDefinition ? [secondDefinition] : suitableFacts.slice(0, MAX_FACTS_PER_PASSAGE);
}

function getMinScore(fact: Fact, type: QuestionType, profile: NotesProfile): number {
  // In a dozen typed sentences, an easy question is better than a sentence left unasked.
  if (profile.isShortFactList) return type === 'mcq' ? -Infinity : MIN_QUESTION_SCORE;
  return fact.specificity === 'descriptive' ? MIN_DESCRIPTIVE_QUESTION_SCORE : MIN_QUESTION_SCORE;
}
