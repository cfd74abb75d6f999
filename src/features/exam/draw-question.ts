import { EXAM_POOLS, type ExamPool } from '@/features/exam/plan-exam';
import { pickWeightedItem, type RandomSource } from '@/lib/random';

/** The weight of a question whose source had two consecutive misses. Any other has weight 1. */
export const BOOSTED_WEIGHT = 3;

export type ExamCandidate = { questionId: string; sourceId: string };

export type ExamAnswer = { sourceId: string; correct: boolean };

export type DrawInput = {
  pool: ExamPool;
  candidatesByPool: Record<ExamPool, readonly ExamCandidate[]>;
  drawnQuestionIds: readonly string[];
  /** The answers of this exam so far, oldest first. */
  answers: readonly ExamAnswer[];
};

/** Draws an unused question from `pool`, or from another pool if it is exhausted. */
export function drawQuestion(
  { pool, candidatesByPool, drawnQuestionIds, answers }: DrawInput,
  random: RandomSource,
): ExamCandidate | undefined {
  const drawnIds = new Set(drawnQuestionIds);
  const boostedSourceIds = findBoostedSourceIds(answers);

  for (const fallbackPool of [pool, ...EXAM_POOLS]) {
    const candidate = pickWeightedItem(
      candidatesByPool[fallbackPool].filter(({ questionId }) => !drawnIds.has(questionId)),
      ({ sourceId }) => (boostedSourceIds.has(sourceId) ? BOOSTED_WEIGHT : 1),
      random,
    );
    if (candidate) return candidate;
  }
  return undefined;
}

/** Two misses on a source are consecutive unless a correct answer on it lies between them. */
function findBoostedSourceIds(answers: readonly ExamAnswer[]): Set<string> {
  const lastCorrectBySource = new Map<string, boolean>();
  const boostedSourceIds = new Set<string>();
  for (const { sourceId, correct } of answers) {
    if (!correct && lastCorrectBySource.get(sourceId) === false) boostedSourceIds.add(sourceId);
    lastCorrectBySource.set(sourceId, correct);
  }
  return boostedSourceIds;
}
