import { screen } from '@testing-library/react-native';
import { addQuestions, addSavedQuestion, addSource, addSubject } from '@test/builders';
import { createTestServices, type TestServices } from '@test/create-test-services';
import { missAndContinue, submitOption } from '@test/quiz-steps';
import { fillField, pressButton, renderApp, restartApp } from '@test/render-app';
import { setTier } from '@test/set-tier';
import { Mutex } from 'es-toolkit';

import { submitAnswer } from '@/features/quiz/answer-actions';
import { startRound } from '@/features/quiz/start-session';
import { removeFromReview } from '@/features/review/review-actions';
import { getSource, listUnsavedSources } from '@/features/sources/source-repository';

/** Answers "Prompt 1" correctly and misses "Prompt 2". */
async function finishQuickQuiz(services: TestServices) {
  const source = await addSource(services);
  const questions = await addQuestions(services, source.id, 2);
  await startRound(services, { questionIds: questions.map(({ id }) => id) });
  renderApp(services);
  await pressButton(/Continue your quiz/);
  await submitOption('Mitochondria');
  await pressButton('Next');
  await missAndContinue();
  await screen.findByText('Missed questions');
  return source;
}

/** Queues every later query until the returned function is called. */
function blockDatabase({ database }: TestServices) {
  const mutex = new Mutex();
  void mutex.acquire();
  void database.runTransaction(() => mutex.acquire());
  return () => mutex.release();
}

describe('Results of a quick quiz', () => {
  it('retries only the missed question', async () => {
    await finishQuickQuiz(createTestServices());
    await pressButton('Retry missed');
    expect(await screen.findByLabelText('Question 1 of 1')).toBeOnTheScreen();
    expect(screen.getByText('Prompt 2')).toBeOnTheScreen();
  });

  it('says why a reported miss is not listed', async () => {
    await finishQuickQuiz(createTestServices());
    await pressButton(/Prompt 2/);
    await pressButton('Report bad question');
    expect(await screen.findByText(/1 reported question won’t be listed/)).toBeOnTheScreen();
  });

  it('saves to the only subject on Free without asking', async () => {
    const services = createTestServices();
    const subject = await addSubject(services);
    const source = await finishQuickQuiz(services);
    await pressButton('Save to study loop');
    await screen.findByText(/Saved to your study loop/);
    expect(await getSource(services.database, source.id)).toMatchObject({ subjectId: subject.id });
  });

  it('saves to a chosen subject on Pro', async () => {
    const services = createTestServices();
    await setTier(services, 'pro');
    await addSubject(services);
    const subject = await addSubject(services, { name: 'Physiology' });
    const source = await finishQuickQuiz(services);
    await pressButton('Save to study loop');
    await pressButton(/Physiology/);
    await screen.findByText(/Saved to your study loop/);
    expect(await getSource(services.database, source.id)).toMatchObject({ subjectId: subject.id });
  });

  it('saves to a new subject when there is none', async () => {
    await finishQuickQuiz(createTestServices());
    await pressButton('Save to study loop');
    await fillField('Name', 'Physiology');
    await pressButton('Save');
    await screen.findByText(/Saved to your study loop/);
    await pressButton('Done');
    expect(await screen.findByText('1 due today')).toBeOnTheScreen();
  });

  it('deletes the source when the learner leaves without saving', async () => {
    const services = createTestServices();
    await finishQuickQuiz(services);
    await pressButton('Done');
    await pressButton('Discard notes');
    await screen.findByText('Add a subject to start.');
    expect(await listUnsavedSources(services.database)).toEqual([]);
  });

  it('closes the discard dialog when a pending save completes', async () => {
    const services = createTestServices();
    await addSubject(services);
    await finishQuickQuiz(services);
    const unblockDatabase = blockDatabase(services);
    await pressButton('Save to study loop');
    await pressButton('Done');
    await screen.findByText('Leave without saving?');

    unblockDatabase();

    await screen.findByText(/Saved to your study loop/);
    expect(screen.queryByText('Leave without saving?')).not.toBeOnTheScreen();
  });

  it('is offered again after a restart', async () => {
    const services = createTestServices();
    await finishQuickQuiz(services);
    restartApp(services);
    await pressButton(/Continue with Organelles/);
    expect(await screen.findByRole('button', { name: 'Save to study loop' })).toBeOnTheScreen();
  });
});

it('offers to add a miss that was removed from review', async () => {
  const services = createTestServices();
  const { question } = await addSavedQuestion(services);
  const sessionId = await startRound(services, { questionIds: [question.id] });
  await submitAnswer(services, { sessionId, question, response: '', durationMs: 1000 });
  await removeFromReview(services, question.id);
  renderApp(services);
  await pressButton(/Continue your quiz/);
  expect(await screen.findByText('You can add 1 missed question to Review.')).toBeOnTheScreen();
});
