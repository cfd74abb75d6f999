import {
  addQuestion,
  addQuestions,
  addSource,
  addSubject,
  answerQuestion,
  missQuestions,
} from '@test/builders';
import { createTestServices } from '@test/create-test-services';
import { START_TIME } from '@test/fakes/fake-clock';
import { setTier } from '@test/set-tier';

import { findReviewItem } from '@/features/review/review-repository';
import {
  saveQuickQuiz,
  saveQuickQuizToNewSubject,
  saveRemainingMisses,
} from '@/features/review/save-to-study-loop';
import { getSource } from '@/features/sources/source-repository';
import { listSubjects } from '@/features/subjects/subject-repository';

async function setUpQuickQuizWithMiss() {
  const services = createTestServices();
  const subject = await addSubject(services);
  const source = await addSource(services);
  const question = await addQuestion(services, { sourceId: source.id });
  await answerQuestion(services, question, { correct: false });

  function saveQuiz() {
    return saveQuickQuiz(services, { sourceIds: [source.id], subjectId: subject.id });
  }
  return { services, subject, source, question, saveQuiz };
}

async function fillReviewQuota(services, subjectId: string) {
  const source = await addSource(services, { subjectId });
  await missQuestions(services, await addQuestions(services, source.id, 30));
  return source;
}

describe('saveQuickQuiz', () => {
  it('times the review from the miss, not from the save', async () => {
    const { services, question, saveQuiz } = await setUpQuickQuizWithMiss();
    services.clock.advanceMinutes(4);
    await saveQuiz();
    expect(await findReviewItem(services.database, question.id)).toMatchObject({
      dueAt: START_TIME + 600_000,
    });
  });

  it('counts a miss from a retry', async () => {
    const { services, question, saveQuiz } = await setUpQuickQuizWithMiss();
    await answerQuestion(services, question, { correct: false });
    await saveQuiz();
    expect(await findReviewItem(services.database, question.id)).toMatchObject({ lapses: 2 });
  });

  it('refuses a fourth source on Free', async () => {
    const { services, subject, saveQuiz } = await setUpQuickQuizWithMiss();
    for (const title of ['One', 'Two', 'Three']) {
      await addSource(services, { subjectId: subject.id, title });
    }
    await expect(saveQuiz()).rejects.toMatchObject({ reason: 'sources' });
  });

  it('saves nothing when the misses exceed the Free limit', async () => {
    const { services, subject, source, saveQuiz } = await setUpQuickQuizWithMiss();
    await fillReviewQuota(services, subject.id);
    await expect(saveQuiz()).rejects.toMatchObject({ reason: 'reviewItems' });
    expect(await getSource(services.database, source.id)).toMatchObject({ isSaved: false });
  });
});

describe('saveQuickQuizToNewSubject', () => {
  it('creates no subject when the misses exceed the Free limit', async () => {
    const services = createTestServices();
    const source = await addSource(services);
    await missQuestions(services, await addQuestions(services, source.id, 31));

    const save = saveQuickQuizToNewSubject(services, {
      sourceIds: [source.id],
      name: 'History',
      color: '#000000',
    });

    await expect(save).rejects.toMatchObject({ reason: 'reviewItems' });
    expect(await listSubjects(services.database)).toEqual([]);
  });
});

describe('saveRemainingMisses', () => {
  it('schedules a miss that did not fit before an upgrade', async () => {
    const services = createTestServices();
    const source = await fillReviewQuota(services, (await addSubject(services)).id);
    const question = await addQuestion(services, { sourceId: source.id });
    const { sessionId } = await answerQuestion(services, question, { correct: false });
    await setTier(services, 'pro');

    await saveRemainingMisses(services, sessionId);

    expect(await findReviewItem(services.database, question.id)).toMatchObject({ lapses: 1 });
  });
});
