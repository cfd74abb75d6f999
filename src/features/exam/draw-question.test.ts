import { meanBy, range } from 'es-toolkit';

import {
  BOOSTED_WEIGHT,
  type DrawInput,
  drawQuestion,
  type ExamAnswer,
} from '@/features/exam/draw-question';
import { createRandomSource } from '@/lib/random';

const A1 = { questionId: 'a1', sourceId: 'a' };
const A2 = { questionId: 'a2', sourceId: 'a' };
const B1 = { questionId: 'b1', sourceId: 'b' };

const INPUT: DrawInput = {
  pool: 'random',
  candidatesByPool: { weak: [A1], due: [A2], random: [A1, B1] },
  drawnQuestionIds: [],
  answers: [],
};

const MISS_A = { sourceId: 'a', correct: false };
const CORRECT_A = { sourceId: 'a', correct: true };
const MISS_B = { sourceId: 'b', correct: false };

function drawOnce(overrides: Partial<DrawInput>) {
  return drawQuestion({ ...INPUT, ...overrides }, createRandomSource(1));
}

function measureShareOfSourceA(answers: ExamAnswer[]) {
  const random = createRandomSource(1);
  return meanBy(range(2000), () => Number(drawQuestion({ ...INPUT, answers }, random) === A1));
}

describe('drawQuestion', () => {
  it('draws from the given pool', () => {
    expect(drawOnce({ pool: 'due' })).toBe(A2);
  });

  it('skips a question that was drawn from another pool', () => {
    expect(drawOnce({ drawnQuestionIds: ['a1'] })).toBe(B1);
  });

  it('borrows from the weak pool when the due pool is exhausted', () => {
    expect(drawOnce({ pool: 'due', drawnQuestionIds: ['a2'] })).toBe(A1);
  });

  it('returns undefined when every pool is exhausted', () => {
    expect(drawOnce({ drawnQuestionIds: ['a1', 'a2', 'b1'] })).toBeUndefined();
  });

  it.each([
    ['two consecutive misses', [MISS_A, MISS_A]],
    ['two misses with another source between them', [MISS_A, MISS_B, MISS_A]],
    ['two consecutive misses and a correct answer', [MISS_A, MISS_A, CORRECT_A]],
  ])('raises the weight of a source after %s', (_title, answers) => {
    expect(measureShareOfSourceA(answers)).toBeCloseTo(BOOSTED_WEIGHT / (BOOSTED_WEIGHT + 1), 1);
  });

  it.each([
    ['one miss', [MISS_A]],
    ['two misses with a correct answer between them', [MISS_A, CORRECT_A, MISS_A]],
    ['one miss on each of two sources', [MISS_B, MISS_A]],
  ])('keeps the weights equal after %s', (_title, answers) => {
    expect(measureShareOfSourceA(answers)).toBeCloseTo(0.5, 1);
  });
});
