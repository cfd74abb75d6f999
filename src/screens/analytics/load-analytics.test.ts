import { addQuestion, addSavedQuestion, addSource, answerQuestion } from '@test/builders';
import { createTestServices } from '@test/create-test-services';
import { createFakeClock } from '@test/fakes/fake-clock';
import { setTier } from '@test/set-tier';

import type { TimeRange } from '@/features/analytics/periods';
import { setQuestionFlag } from '@/features/questions/set-question-flag';
import { loadAnalytics } from '@/screens/analytics/load-analytics';

async function createLearner() {
  const services = createTestServices();
  await setTier(services, 'pro');
  const saved = await addSavedQuestion(services);
  const getServicesAt = (localTime: string) => ({
    ...services,
    clock: createFakeClock(new Date(localTime).getTime()),
  });

  return {
    services,
    ...saved,
    answerAt: (localTime: string, correct: boolean, question = saved.question) =>
      answerQuestion(getServicesAt(localTime), question, { correct }),
    async loadAt(localTime: string, timeRange: TimeRange = '7d') {
      const data = await loadAnalytics(getServicesAt(localTime), timeRange);
      if (data.status !== 'ready') throw new Error(`status is ${data.status}, expected ready`);
      return data;
    },
  };
}

describe('accuracy', () => {
  it('has no point for a day without attempts', async () => {
    const { answerAt, loadAt } = await createLearner();
    await answerAt('2027-01-05T09:00', false);
    await answerAt('2027-01-05T21:00', true);
    await answerAt('2027-01-08T09:00', true);

    const { report } = await loadAt('2027-01-08T10:00');

    expect(report?.subjects[0]?.points).toEqual([
      { periodIndex: 3, accuracy: 0.5 },
      { periodIndex: 6, accuracy: 1 },
    ]);
  });

  it.each([
    ['start', '2027-03-27', '2027-03-28', '2027-03-29'],
    ['end', '2027-10-30', '2027-10-31', '2027-11-01'],
  ])(
    'splits days at local midnight across the %s of summer time',
    async (_case, dayBefore, day, dayAfter) => {
      const { answerAt, loadAt } = await createLearner();
      await answerAt(`${dayBefore}T23:59`, false);
      await answerAt(`${day}T00:00`, true);
      await answerAt(`${day}T23:59`, true);
      await answerAt(`${dayAfter}T00:00`, false);

      const { report } = await loadAt(`${dayAfter}T10:00`);

      expect(report?.overall.points.map((point) => point.accuracy)).toEqual([0, 1, 0]);
    },
  );

  it('compares the range with the one before it', async () => {
    const { answerAt, loadAt } = await createLearner();
    await answerAt('2027-01-01T09:00', false);
    await answerAt('2027-01-10T09:00', false);
    await answerAt('2027-01-11T09:00', true);
    await answerAt('2027-01-20T09:00', true);

    expect((await loadAt('2027-01-20T10:00')).report?.overall).toMatchObject({
      accuracy: 1,
      change: 50,
    });
  });

  it('has no report for a range without attempts', async () => {
    const { answerAt, loadAt } = await createLearner();
    await answerAt('2027-01-01T23:59', true);

    expect((await loadAt('2027-01-08T10:00')).report).toBeNull();
  });

  it('groups a long history by whole weeks, back to the first attempt', async () => {
    const { answerAt, loadAt } = await createLearner();
    await answerAt('2026-01-08T09:00', true);

    const { timeline, report } = await loadAt('2027-01-08T10:00', 'all');

    expect(timeline.daysPerPeriod).toBe(14);
    expect(report?.overall.points).toEqual([{ periodIndex: 0, accuracy: 1 }]);
  });

  it('ignores the attempts on a flagged question', async () => {
    const { services, source, answerAt, loadAt } = await createLearner();
    const badQuestion = await addQuestion(services, { sourceId: source.id });
    await answerAt('2027-01-08T09:00', true);
    await answerAt('2027-01-08T09:00', false, badQuestion);
    await setQuestionFlag(services, { questionId: badQuestion.id, flagged: true });

    expect((await loadAt('2027-01-08T10:00')).report?.overall.accuracy).toBe(1);
  });
});

describe('due items', () => {
  it('counts an overdue item as due today', async () => {
    const { answerAt, loadAt } = await createLearner();
    await answerAt('2027-01-01T09:00', false);

    expect((await loadAt('2027-01-08T10:00')).dueCounts).toEqual([1, ...Array(13).fill(0)]);
  });

  it('counts an item due just after midnight as due tomorrow', async () => {
    const { answerAt, loadAt } = await createLearner();
    await answerAt('2027-03-28T23:55', false);

    expect((await loadAt('2027-03-28T23:56')).dueCounts.slice(0, 3)).toEqual([0, 1, 0]);
  });
});

describe('weakest sources', () => {
  it('lists the lowest accuracy first', async () => {
    const { services, subject, answerAt, loadAt } = await createLearner();
    const source = await addSource(services, { subjectId: subject.id, title: 'Mitosis' });
    await answerAt('2027-01-08T09:00', true);
    await answerAt('2027-01-08T09:01', false);
    await answerAt('2027-01-08T09:02', false, await addQuestion(services, { sourceId: source.id }));

    expect((await loadAt('2027-01-08T10:00')).weakestSources).toMatchObject([
      { title: 'Mitosis', accuracy: 0 },
      { title: 'Organelles', accuracy: 0.5 },
    ]);
  });

  it('leaves out a source without a miss', async () => {
    const { answerAt, loadAt } = await createLearner();
    await answerAt('2027-01-08T09:00', true);

    expect((await loadAt('2027-01-08T10:00')).weakestSources).toEqual([]);
  });
});
