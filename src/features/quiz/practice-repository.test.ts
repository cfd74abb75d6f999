import { addQuestions, addSavedQuestion, answerQuestion } from '@test/builders';
import { createTestServices } from '@test/create-test-services';

import { listPracticeQuestionIds } from '@/features/quiz/practice-repository';

function listPracticeIds({ database, clock }, subjectId: string) {
  return listPracticeQuestionIds(database, { subjectId }, clock.getNow());
}

describe('listPracticeQuestionIds', () => {
  it('ranks due, then missed, then unseen, then the least recent', async () => {
    const services = createTestServices();
    const { subject, source, question: recent } = await addSavedQuestion(services);
    const [leastRecent, unseen, missed, due] = await addQuestions(services, source.id, 4);
    await answerQuestion(services, leastRecent, { correct: true });
    await answerQuestion(services, due, { correct: false });
    services.clock.advanceMinutes(10);
    await answerQuestion(services, missed, { correct: false });
    await answerQuestion(services, recent, { correct: true });

    expect(await listPracticeIds(services, subject.id)).toEqual(
      [due, missed, unseen, leastRecent, recent].map(({ id }) => id),
    );
  });

  it('returns at most 10 questions', async () => {
    const services = createTestServices();
    const { subject, source } = await addSavedQuestion(services);
    await addQuestions(services, source.id, 12);
    expect(await listPracticeIds(services, subject.id)).toHaveLength(10);
  });

  it('excludes a flagged question', async () => {
    const services = createTestServices();
    const { subject } = await addSavedQuestion(services, { flagged: true });
    expect(await listPracticeIds(services, subject.id)).toEqual([]);
  });
});
