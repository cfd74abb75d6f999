import {
  addQuestion,
  addQuestions,
  addSavedQuestion,
  addSource,
  answerQuestion,
  missQuestions,
} from '@test/builders';
import { createTestServices, type TestServices } from '@test/create-test-services';

import { overrideGrade, submitAnswer } from '@/features/quiz/answer-actions';
import { listSessionAttempts } from '@/features/quiz/attempt-repository';
import { getSession } from '@/features/quiz/session-repository';
import { startRound } from '@/features/quiz/start-session';
import { findReviewItem } from '@/features/review/review-repository';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

describe('submitAnswer', () => {
  it('creates a review item for a miss on a saved source', async () => {
    const { question } = await addSavedQuestion(services);
    await answerQuestion(services, question, { correct: false });
    expect(await findReviewItem(services.database, question.id)).toMatchObject({
      lapses: 1,
      state: 'learning',
    });
  });

  it('creates no review item for a first correct answer', async () => {
    const { question } = await addSavedQuestion(services);
    await answerQuestion(services, question, { correct: true });
    expect(await findReviewItem(services.database, question.id)).toBeNull();
  });

  it('creates no review item in an unsaved quick quiz', async () => {
    const question = await addQuestion(services, { sourceId: (await addSource(services)).id });
    await answerQuestion(services, question, { correct: false });
    expect(await findReviewItem(services.database, question.id)).toBeNull();
  });

  it('creates no review item past the Free limit', async () => {
    const { source, question } = await addSavedQuestion(services);
    await missQuestions(services, [...(await addQuestions(services, source.id, 30)), question]);
    expect(await findReviewItem(services.database, question.id)).toBeNull();
  });

  it('updates an existing review item at the Free limit', async () => {
    const { source, question } = await addSavedQuestion(services);
    await missQuestions(services, [
      question,
      ...(await addQuestions(services, source.id, 29)),
      question,
    ]);
    expect(await findReviewItem(services.database, question.id)).toMatchObject({ lapses: 2 });
  });

  it('advances a due item after a correct answer', async () => {
    const { question } = await addSavedQuestion(services);
    await answerQuestion(services, question, { correct: false });
    services.clock.advanceMinutes(10);
    await answerQuestion(services, question, { correct: true });
    expect(await findReviewItem(services.database, question.id)).toMatchObject({
      intervalDays: 1,
      state: 'review',
    });
  });

  it('stores one attempt for two simultaneous submissions', async () => {
    const { question } = await addSavedQuestion(services);
    const sessionId = await startRound(services, { questionIds: [question.id] });
    const submission = { sessionId, question, response: '', durationMs: 1 };
    await Promise.all([submitAnswer(services, submission), submitAnswer(services, submission)]);
    expect(await listSessionAttempts(services.database, sessionId)).toHaveLength(1);
  });
});

describe('overrideGrade', () => {
  it('removes the review item when its only miss becomes correct', async () => {
    const { question } = await addSavedQuestion(services);
    const attempt = await answerQuestion(services, question, { correct: false });
    await overrideGrade(services, { attemptId: attempt.id, correct: true });
    expect(await findReviewItem(services.database, question.id)).toBeNull();
  });

  it('creates a review item when a correct answer becomes a miss', async () => {
    const { question } = await addSavedQuestion(services);
    const attempt = await answerQuestion(services, question, { correct: true });
    await overrideGrade(services, { attemptId: attempt.id, correct: false });
    expect(await findReviewItem(services.database, question.id)).toMatchObject({ lapses: 1 });
  });

  it('updates the session score', async () => {
    const { question } = await addSavedQuestion(services);
    const attempt = await answerQuestion(services, question, { correct: false });
    await overrideGrade(services, { attemptId: attempt.id, correct: true });
    expect(await getSession(services.database, attempt.sessionId)).toMatchObject({ score: 1 });
  });
});
