import { countBy, range, uniq } from 'es-toolkit';

import { planExam } from '@/features/exam/plan-exam';
import { createRandomSource } from '@/lib/random';

/** Question ids have the form "<name>/<index>". */
function buildSource(
  name: string,
  { questionCount = 30, attemptCount = 10, correctCount = 5 } = {},
) {
  const questionIds = range(questionCount).map((index) => `${name}/${index}`);
  return { questionIds, dueQuestionIds: [], attemptCount, correctCount };
}

function listWeakSourceNames(sources) {
  const { questionIdsByPool } = planExam(sources, 10, createRandomSource(1));
  return uniq(questionIdsByPool.weak.map((id) => id.split('/')[0])).sort();
}

describe('planExam', () => {
  it.each([
    [10, { weak: 5, due: 3, random: 2 }],
    [25, { weak: 13, due: 7, random: 5 }],
    [50, { weak: 25, due: 15, random: 10 }],
  ])('splits %i questions 50/30/20', (questionCount, expectedCounts) => {
    const sources = [buildSource('a', { questionCount: 60 })];
    const { poolSequence } = planExam(sources, questionCount, createRandomSource(1));
    expect(countBy(poolSequence, (pool) => pool)).toEqual(expectedCounts);
  });

  it('shortens the exam to the questions that exist', () => {
    const sources = [buildSource('a', { questionCount: 4 })];
    expect(planExam(sources, 10, createRandomSource(1)).poolSequence).toHaveLength(4);
  });

  it('fills the weak pool from the least accurate third of the sources', () => {
    const sources = [
      buildSource('high', { correctCount: 9 }),
      buildSource('low', { correctCount: 2 }),
      buildSource('medium', { correctCount: 6 }),
    ];
    expect(listWeakSourceNames(sources)).toEqual(['low']);
  });

  it('adds the next source when the weakest cannot fill the share', () => {
    const sources = [
      buildSource('high', { correctCount: 9 }),
      buildSource('low', { correctCount: 2, questionCount: 3 }),
      buildSource('medium', { correctCount: 6 }),
    ];
    expect(listWeakSourceNames(sources)).toEqual(['low', 'medium']);
  });

  it('ranks many misses as weaker than a single miss', () => {
    const sources = [
      buildSource('single', { attemptCount: 1, correctCount: 0 }),
      buildSource('many', { attemptCount: 20, correctCount: 3 }),
    ];
    expect(listWeakSourceNames(sources)).toEqual(['many']);
  });

  it('samples the pools of a large library', () => {
    const sources = [buildSource('a', { questionCount: 20_000 })];
    expect(planExam(sources, 50, createRandomSource(1)).questionIdsByPool.random).toHaveLength(150);
  });

  it('gives the same plan for the same seed', () => {
    const sources = [buildSource('a'), buildSource('b')];
    expect(planExam(sources, 20, createRandomSource(7))).toEqual(
      planExam(sources, 20, createRandomSource(7)),
    );
  });
});
