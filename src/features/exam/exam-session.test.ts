import { addQuestions, addSource, addSubject, answerQuestion, missQuestions } from '@test/builders';
import { createTestServices, type TestServices } from '@test/create-test-services';
import { START_TIME } from '@test/fakes/fake-clock';
import { setTier } from '@test/set-tier';
import { intersectionBy, uniqBy } from 'es-toolkit';

import { TierLimitError } from '@/features/billing/tier-rules';
import { type ExamSettings, startExam } from '@/features/exam/start-exam';
import { setQuestionFlag } from '@/features/questions/set-question-flag';
import { advanceSession, endSession } from '@/features/quiz/advance-session';
import { submitAnswer } from '@/features/quiz/answer-actions';
import { listSessionAttempts } from '@/features/quiz/attempt-repository';
import { SessionEndedError } from '@/features/quiz/session-deadline';
import { getSession } from '@/features/quiz/session-repository';
import { countReviewItemsDueBy } from '@/features/review/review-queue-repository';
import type { Question } from '@/types/question';

let services: TestServices;
let subjectId: string;

beforeEach(async () => {
  services = createTestServices();
  await setTier(services, 'pro');
  subjectId = (await addSubject(services)).id;
});

async function addSourceQuestions(questionCount: number) {
  return addQuestions(services, (await addSource(services, { subjectId })).id, questionCount);
}

function startTimedExam(overrides: Partial<ExamSettings> = {}) {
  const settings = { subjectIds: [subjectId], questionCount: 10, timeLimitMinutes: 5 };
  return startExam(services, { ...settings, ...overrides });
}

function submitCorrectAnswer(sessionId: string, question: Question) {
  return submitAnswer(services, { sessionId, question, response: question.answer, durationMs: 1 });
}

/** Answers every question correctly and returns them in the order asked. */
async function completeExam(sessionId: string) {
  const questions: Question[] = [];
  let step = await advanceSession(services, sessionId);
  while (step !== null) {
    questions.push(step.question);
    await submitCorrectAnswer(sessionId, step.question);
    step = await advanceSession(services, sessionId);
  }
  return questions;
}

function countSharedQuestions(first: Question[], second: Question[]) {
  return intersectionBy(first, second, ({ id }) => id).length;
}

describe('startExam', () => {
  it('rejects on the Free tier', async () => {
    await setTier(services, 'free');
    await expect(startTimedExam()).rejects.toThrow(TierLimitError);
  });

  it('returns null without questions', async () => {
    expect(await startTimedExam()).toBeNull();
  });

  it.each([
    { questionCount: 9 },
    { questionCount: 51 },
    { timeLimitMinutes: 4 },
    { timeLimitMinutes: 121 },
  ])('rejects %o', async (settings) => {
    await expect(startTimedExam(settings)).rejects.toThrow(RangeError);
  });
});

describe('an exam', () => {
  it('asks no question twice', async () => {
    await addSourceQuestions(10);
    const askedQuestions = await completeExam(await startTimedExam());
    expect(uniqBy(askedQuestions, ({ id }) => id)).toHaveLength(10);
  });

  it('draws only on the chosen subjects', async () => {
    await addSourceQuestions(3);
    const otherSubject = await addSubject(services, { name: 'Physiology' });
    const otherSource = await addSource(services, { subjectId: otherSubject.id });
    await addQuestions(services, otherSource.id, 10);
    expect(await completeExam(await startTimedExam())).toHaveLength(3);
  });

  it('takes at least half of its questions from the weakest source', async () => {
    await addSourceQuestions(100);
    const weakQuestions = await addSourceQuestions(8);
    await missQuestions(services, weakQuestions);
    const askedQuestions = await completeExam(await startTimedExam());
    expect(countSharedQuestions(askedQuestions, weakQuestions)).toBeGreaterThanOrEqual(5);
  });

  it('includes the due questions of a strong source', async () => {
    await addSourceQuestions(20);
    const strongQuestions = await addSourceQuestions(100);
    const dueQuestions = strongQuestions.slice(0, 3);
    await missQuestions(services, dueQuestions);
    for (const question of strongQuestions.slice(3, 10)) {
      await answerQuestion(services, question, { correct: true });
    }
    services.clock.advanceMinutes(10);
    expect(countSharedQuestions(await completeExam(await startTimedExam()), dueQuestions)).toBe(3);
  });

  it('does not ask questions that were flagged after the start', async () => {
    const [keptQuestion, ...otherQuestions] = await addSourceQuestions(4);
    const sessionId = await startTimedExam();
    for (const { id } of otherQuestions) {
      await setQuestionFlag(services, { questionId: id, flagged: true });
    }
    expect(await completeExam(sessionId)).toMatchObject([{ id: keptQuestion.id }]);
  });

  it('repeats the open question until it is answered', async () => {
    await addSourceQuestions(10);
    const sessionId = await startTimedExam();
    expect(await advanceSession(services, sessionId)).toEqual(
      await advanceSession(services, sessionId),
    );
  });
});

describe('an exam past its deadline', () => {
  let sessionId: string;
  let openQuestion: Question;

  beforeEach(async () => {
    await addSourceQuestions(12);
    sessionId = await startTimedExam();
    await submitCorrectAnswer(sessionId, (await advanceSession(services, sessionId)).question);
    openQuestion = (await advanceSession(services, sessionId)).question;
    services.clock.advanceMinutes(5);
  });

  it('refuses an answer', async () => {
    await expect(submitCorrectAnswer(sessionId, openQuestion)).rejects.toThrow(SessionEndedError);
  });

  it.each([advanceSession, endSession])(
    'counts unanswered and undrawn questions in %p',
    async (action) => {
      await action(services, sessionId);
      expect(await getSession(services.database, sessionId)).toMatchObject({
        score: 1,
        questionCount: 10,
      });
    },
  );

  it('stores each miss once, however often it is advanced', async () => {
    await Promise.all([advanceSession(services, sessionId), advanceSession(services, sessionId)]);
    expect(await listSessionAttempts(services.database, sessionId)).toHaveLength(10);
  });

  it('ends at the deadline, however late it is opened', async () => {
    services.clock.advanceMinutes(600);
    await advanceSession(services, sessionId);
    expect(await getSession(services.database, sessionId)).toMatchObject({
      endedAt: START_TIME + 5 * 60_000,
    });
  });

  it('schedules its misses for review', async () => {
    await advanceSession(services, sessionId);
    services.clock.advanceMinutes(10);
    expect(await countReviewItemsDueBy(services.database, services.clock.getNow())).toBe(9);
  });
});
