import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { addQuestions, addSavedQuestion, addSource, addSubject, PAGE_TEXT } from '@test/builders';
import { createTestServices, type TestServices } from '@test/create-test-services';
import { pasteNotes } from '@test/import-steps';
import { submitOption } from '@test/quiz-steps';
import { advanceClock, fillField, pressButton, renderApp, restartApp } from '@test/render-app';
import { setTier } from '@test/set-tier';
import sql, { raw } from 'sql-template-tag';

import { startExam } from '@/features/exam/start-exam';

const EDITED_TEXT = 'Chloroplasts capture light.';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

/** Makes every statement that fires `triggerEvent` fail, until `allowWrites`. */
function rejectWrites(triggerEvent: string) {
  return services.database.runTransaction((transaction) =>
    transaction.run(sql`
      CREATE TRIGGER rejectWrite BEFORE ${raw(triggerEvent)}
      BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`),
  );
}

function allowWrites() {
  return services.database.runTransaction((transaction) =>
    transaction.run(sql`DROP TRIGGER rejectWrite`),
  );
}

describe('A page edit that could not be stored', () => {
  beforeEach(async () => {
    renderApp(services);
    await pressButton('Quick quiz');
    await pasteNotes(PAGE_TEXT);
    await rejectWrites('UPDATE ON SourcePage');
    await fillField('Page text', EDITED_TEXT);
    await screen.findByText(/couldn’t be saved/);
    await allowWrites();
  });

  it('is stored when the learner returns from freeing space', async () => {
    await advanceClock(services, 1);
    restartApp(services);
    await pressButton(/Continue with/);
    expect(await screen.findByLabelText('Page text')).toHaveDisplayValue(EDITED_TEXT);
  });

  it('is stored before questions are generated', async () => {
    await pressButton('Generate questions');
    await screen.findByText('How many questions?');
    expect(await screen.findByText(`1 page · ${EDITED_TEXT.length} characters`)).toBeOnTheScreen();
  });
});

describe('Deleting a source', () => {
  async function deleteSource() {
    const subject = await addSubject(services);
    await addSource(services, { subjectId: subject.id });
    renderApp(services);
    await pressButton(/Cell Biology/);
    await pressButton(/Organelles/);
    await pressButton('Delete source');
    await pressButton('Delete');
  }

  it('reports a failure to delete its rows', async () => {
    await rejectWrites('DELETE ON Source');
    await deleteSource();
    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  });

  it('succeeds although its images have to wait for the next launch', async () => {
    jest.spyOn(services.imageStore, 'deleteImages').mockRejectedValue(new Error('File is busy'));
    await deleteSource();
    expect(await screen.findByText('Add your first notes.')).toBeOnTheScreen();
  });
});

describe('An exam', () => {
  beforeEach(async () => {
    await setTier(services, 'pro');
    const { subject, source } = await addSavedQuestion(services);
    await addQuestions(services, source.id, 1);
    await startExam(services, { subjectIds: [subject.id], questionCount: 10, timeLimitMinutes: 5 });
  });

  it('does not reopen an answered question when the next cannot be drawn', async () => {
    renderApp(services);
    await pressButton(/Continue your exam/);
    await rejectWrites('UPDATE OF questionIds ON QuizSession');
    await submitOption('Mitochondria');
    await screen.findByText(/can’t save changes/);
    await allowWrites();
    await pressButton('Try again');
    expect(await screen.findByLabelText('Question 2 of 2')).toBeOnTheScreen();
  });

  it('still leads to its results after its expiry could not be stored', async () => {
    await rejectWrites('INSERT ON Attempt');
    services.clock.advanceMinutes(5);
    renderApp(services);
    await screen.findByText(/can’t save changes/);
    await allowWrites();
    await pressButton(/your exam/);
    expect(await screen.findByLabelText('Missed: 2')).toBeOnTheScreen();
  });
});

it('reports a setting that could not be stored', async () => {
  renderApp(services, { hasCompletedOnboarding: false });
  await screen.findByRole('button', { name: 'Skip' });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('No space left on device'));
  await pressButton('Skip');
  expect(await screen.findByText(/can’t save changes/)).toBeOnTheScreen();
});
