import { addQuestions, addSavedQuestion } from '@test/builders';
import { createTestServices } from '@test/create-test-services';

import { deleteQuestion } from '@/features/library/question-actions';
import { setQuestionFlag } from '@/features/questions/set-question-flag';
import { advanceSession, endSession } from '@/features/quiz/advance-session';
import { overrideGrade, submitAnswer } from '@/features/quiz/answer-actions';
import { getSession } from '@/features/quiz/session-repository';
import { startRound } from '@/features/quiz/start-session';

async function setUpRound() {
  const services = createTestServices();
  const { source } = await addSavedQuestion(services);
  const questions = await addQuestions(services, source.id, 3);
  const sessionId = await startRound(services, { questionIds: questions.map(({ id }) => id) });
  return { services, questions, sessionId };
}

describe('advanceSession', () => {
  it('skips a question that was flagged after the start', async () => {
    const { services, questions, sessionId } = await setUpRound();
    await setQuestionFlag(services, { questionId: questions[0].id, flagged: true });
    expect(await advanceSession(services, sessionId)).toMatchObject({
      question: { id: questions[1].id },
      totalCount: 2,
    });
  });

  it('shuffles the options for each round', async () => {
    const { services, questions } = await setUpRound();
    const answerIndexes = new Set();
    for (let roundIndex = 0; roundIndex < 30; roundIndex += 1) {
      const sessionId = await startRound(services, { questionIds: [questions[0].id] });
      const step = await advanceSession(services, sessionId);
      answerIndexes.add(step?.question.options.indexOf('Mitochondria'));
    }
    expect(answerIndexes).toEqual(new Set([0, 1, 2, 3]));
  });
});

describe('endSession', () => {
  it('counts only the answered questions', async () => {
    const { services, questions, sessionId } = await setUpRound();
    await submitAnswer(services, {
      sessionId,
      question: questions[0],
      response: 'Mitochondria',
      durationMs: 1,
    });
    expect(await endSession(services, sessionId)).toMatchObject({ score: 1, questionCount: 1 });
  });
});

it('keeps the point of a deleted question when another grade is overridden', async () => {
  const { services, questions, sessionId } = await setUpRound();
  const submitResponse = (question, response) =>
    submitAnswer(services, { sessionId, question, response, durationMs: 1000 });
  await submitResponse(questions[0], questions[0].answer);
  const { attempt } = await submitResponse(questions[1], '');
  await endSession(services, sessionId);

  await deleteQuestion(services, questions[0].id);
  await overrideGrade(services, { attemptId: attempt.id, correct: true });
  expect(await getSession(services.database, sessionId)).toMatchObject({ score: 2 });
});
