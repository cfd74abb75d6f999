import { range } from 'es-toolkit';

import { parsePage } from '@/features/generation/analyze-notes';
import { splitIntoPassages } from '@/features/generation/on-device/model-passages';
import { planRequests } from '@/features/generation/on-device/plan-requests';

const PAGE_TEXT = 'The barometer measures air pressure. '.repeat(3);

function buildPassages(pageCount: number, text = PAGE_TEXT) {
  return range(pageCount).flatMap((pageIndex) => splitIntoPassages(parsePage({ pageIndex, text })));
}

it.each([
  { passageCount: 50, count: 5, expected: [2, 2, 1] },
  { passageCount: 3, count: 10, expected: [4, 4, 2] },
  { passageCount: 1, count: 30, expected: [5] },
  { passageCount: 0, count: 10, expected: [] },
])('spreads $count questions over $passageCount passages', ({ passageCount, count, expected }) => {
  const plan = planRequests(buildPassages(passageCount), { count, existingQuestions: [], seed: 1 });

  expect(plan.map(({ questionCount }) => questionCount)).toEqual(expected);
});

it('starts with the passage that has no questions yet', () => {
  const existingQuestions = [0, 1, 3].map((pageIndex) => ({ pageIndex, spanStart: 0, spanEnd: 9 }));

  const plan = planRequests(buildPassages(4), { count: 2, existingQuestions, seed: 1 });

  expect(plan.map(({ passage }) => passage.page.pageIndex)).toEqual([2]);
});

it('skips a page that holds only a title', () => {
  const passages = buildPassages(1, 'Lecture 3: Weather');

  expect(planRequests(passages, { count: 5, existingQuestions: [], seed: 1 })).toEqual([]);
});
