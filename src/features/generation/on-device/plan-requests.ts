import { clamp, sortBy } from 'es-toolkit';

import type { ModelPassage } from '@/features/generation/on-device/model-passages';
import { doSpansOverlap } from '@/features/notes/note-structure';
import { createRandomSource, shuffleItems } from '@/lib/random';
import type { QuestionSpan } from '@/types/question';

/** Every request takes seconds, so long notes are sampled instead of read whole. */
const MIN_QUESTIONS_PER_PASSAGE = 2;
/** More than this risks the response's token limit. */
const MAX_QUESTIONS_PER_PASSAGE = 5;
/** Anything shorter is a title or a remainder, about which the model would invent facts. */
const MIN_PASSAGE_LENGTH = 80;

type PlanOptions = { count: number; existingQuestions: readonly QuestionSpan[]; seed: number };

type PlannedRequest = { passage: ModelPassage; questionCount: number };

/** Spreads `count` over the passages, starting with those that have the fewest questions. */
export function planRequests(
  passages: readonly ModelPassage[],
  { count, existingQuestions, seed }: PlanOptions,
): PlannedRequest[] {
  const usablePassages = passages.filter(({ text }) => text.length >= MIN_PASSAGE_LENGTH);
  const countPerPassage = clamp(
    Math.ceil(count / usablePassages.length),
    MIN_QUESTIONS_PER_PASSAGE,
    MAX_QUESTIONS_PER_PASSAGE,
  );
  const shuffledPassages = shuffleItems(usablePassages, createRandomSource(seed));
  return sortBy(shuffledPassages, [(passage) => countQuestionsIn(passage, existingQuestions)])
    .map((passage, index) => ({
      passage,
      questionCount: Math.min(countPerPassage, count - index * countPerPassage),
    }))
    .filter(({ questionCount }) => questionCount > 0);
}

function countQuestionsIn(
  { page, sentences }: ModelPassage,
  questions: readonly QuestionSpan[],
): number {
  return questions.filter(
    (question) =>
      question.pageIndex === page.pageIndex &&
      sentences.some((sentence) => doSpansOverlap(sentence, question)),
  ).length;
}
