import { addQuestion, addQuestions, addSavedQuestion, answerQuestion } from '@test/builders';
import { createTestServices } from '@test/create-test-services';
import { createFakeClock } from '@test/fakes/fake-clock';

import { summarizeSubject } from '@/features/subjects/subject-summary';

function getSummary({ database, clock }, subject) {
  return summarizeSubject(database, subject, clock.getNow());
}

describe('summarizeSubject', () => {
  it('bases mastery on the latest attempt of each question', async () => {
    const services = createTestServices();
    const { subject, source, question } = await addSavedQuestion(services);
    const [masteredQuestion] = await addQuestions(services, source.id, 3);
    await answerQuestion(services, masteredQuestion, { correct: true });
    await answerQuestion(services, question, { correct: true });
    services.clock.advanceMinutes(1);
    await answerQuestion(services, question, { correct: false });
    expect(await getSummary(services, subject)).toMatchObject({ mastery: 0.25 });
  });

  it('leaves flagged questions out of mastery', async () => {
    const services = createTestServices();
    const { subject, source, question } = await addSavedQuestion(services);
    await addQuestion(services, { sourceId: source.id, flagged: true });
    await answerQuestion(services, question, { correct: true });
    expect(await getSummary(services, subject)).toMatchObject({ mastery: 1, questionCount: 1 });
  });

  it.each([
    [49, 1],
    [50, 0],
  ])('counts a miss at 23:%i as %i due today', async (minute, dueTodayCount) => {
    const services = createTestServices({
      clock: createFakeClock(new Date(2027, 2, 28, 23, minute).getTime()),
    });
    const { subject, question } = await addSavedQuestion(services);
    await answerQuestion(services, question, { correct: false });
    expect(await getSummary(services, subject)).toMatchObject({ dueTodayCount });
  });
});
