import { range, sortBy } from 'es-toolkit';

import { type RandomSource, sampleItems, shuffleItems } from '@/lib/random';

/** In the order in which an exhausted pool borrows from the others. */
export const EXAM_POOLS = ['weak', 'due', 'random'] as const;

const WEAK_SHARE = 0.5;
const DUE_SHARE = 0.3;
const WEAK_SOURCE_FRACTION = 1 / 3;
const MAX_WEAK_SOURCE_COUNT = 5;
/** A larger pool is sampled, so that the cost of a draw does not grow with the library. */
const MAX_POOL_SIZE = 150;

export type ExamPool = (typeof EXAM_POOLS)[number];

export type ExamSource = {
  questionIds: string[];
  dueQuestionIds: string[];
  attemptCount: number;
  correctCount: number;
};

export type ExamPlan = {
  /** The pool that each question of the exam is drawn from, in the order asked. */
  poolSequence: ExamPool[];
  questionIdsByPool: Record<ExamPool, string[]>;
};

/** Fixes the shares and pools of an exam of `maxQuestionCount` questions, or of all there are. */
export function planExam(
  sources: readonly ExamSource[],
  maxQuestionCount: number,
  random: RandomSource,
): ExamPlan {
  const allIds = sources.flatMap((source) => source.questionIds);
  const questionCount = Math.min(maxQuestionCount, allIds.length);
  const weakCount = Math.round(questionCount * WEAK_SHARE);
  const dueCount = Math.round(questionCount * (WEAK_SHARE + DUE_SHARE)) - weakCount;
  const pools = range(questionCount).map((index): ExamPool => {
    if (index < weakCount) return 'weak';
    return index < weakCount + dueCount ? 'due' : 'random';
  });

  // Shuffling first breaks ties in accuracy at random.
  const weakIds = listWeakQuestionIds(shuffleItems(sources, random), weakCount);
  const dueIds = sources.flatMap((source) => source.dueQuestionIds);
  return {
    poolSequence: shuffleItems(pools, random),
    questionIdsByPool: {
      weak: sampleItems(weakIds, MAX_POOL_SIZE, random),
      due: sampleItems(dueIds, MAX_POOL_SIZE, random),
      random: sampleItems(allIds, MAX_POOL_SIZE, random),
    },
  };
}

/** Takes the least accurate sources, and the next ones until there are `minQuestionCount`. */
function listWeakQuestionIds(sources: readonly ExamSource[], minQuestionCount: number): string[] {
  const minSourceCount = Math.min(MAX_WEAK_SOURCE_COUNT, sources.length * WEAK_SOURCE_FRACTION);
  const questionIds: string[] = [];
  for (const [index, source] of sortBy(sources, [estimateAccuracy]).entries()) {
    if (index >= minSourceCount && questionIds.length >= minQuestionCount) break;
    questionIds.push(...source.questionIds);
  }
  return questionIds;
}

/** Laplace smoothing: an untried source counts as 50%, and a single miss does not count as 0%. */
function estimateAccuracy({ attemptCount, correctCount }: ExamSource): number {
  return (correctCount + 1) / (attemptCount + 2);
}
