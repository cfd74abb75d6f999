import { screen } from '@testing-library/react-native';
import { addQuestions, addSavedQuestion, addSource, addSubject, SPAN_TEXT } from '@test/builders';
import { createTestServices, type TestServices } from '@test/create-test-services';
import { submitOption, submitText } from '@test/quiz-steps';
import { advanceClock, pressButton, pressControl, renderApp, restartApp } from '@test/render-app';
import { setTier } from '@test/set-tier';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

jest.mock('expo-haptics');

let services: TestServices;

beforeEach(async () => {
  services = createTestServices();
  await setTier(services, 'pro');
});

async function addLibrary(questionCount: number) {
  const { source } = await addSavedQuestion(services);
  await addQuestions(services, source.id, questionCount - 1);
}

async function openSetup() {
  renderApp(services);
  await pressButton(/Cell Biology/);
  await pressButton('Exam mode');
}

/** Starts a 5-minute exam of 10 questions and answers the first correctly. */
async function startTimedExam() {
  await addLibrary(10);
  await openSetup();
  await pressControl('switch', 'Timer');
  await pressControl('radio', '5');
  await pressButton('Start exam');
  await submitOption('Mitochondria');
  await screen.findByLabelText('Question 2 of 10');
}

describe('Exam setup', () => {
  it('offers an import when there are no questions', async () => {
    await addSubject(services);
    await openSetup();
    expect(await screen.findByRole('button', { name: 'Import notes' })).toBeOnTheScreen();
  });

  it('says how many questions there are when there are too few', async () => {
    await addLibrary(7);
    await openSetup();
    expect(await screen.findByText(/Only 7 questions/)).toBeOnTheScreen();
  });

  it('cannot start without a subject', async () => {
    await addLibrary(1);
    await openSetup();
    await pressControl('checkbox', /Cell Biology/);
    expect(screen.getByRole('button', { name: 'Start exam' })).toBeDisabled();
  });

  it('starts an exam of the chosen length across the chosen subjects', async () => {
    await addLibrary(9);
    const subject = await addSubject(services, { name: 'Physiology' });
    await addQuestions(services, (await addSource(services, { subjectId: subject.id })).id, 9);
    await openSetup();
    await pressControl('checkbox', /Physiology/);
    await pressButton('Fewer questions');
    await pressButton('Start exam');
    expect(await screen.findByLabelText('Question 1 of 15')).toBeOnTheScreen();
  });
});

describe('A running exam', () => {
  it('shows no verdict, explanation or source after an answer', async () => {
    await startTimedExam();
    expect(screen.queryByText(/Correct|Your notes say|Show source/)).not.toBeOnTheScreen();
  });

  it('gives no haptic verdict', async () => {
    await startTimedExam();
    expect(notificationAsync).not.toHaveBeenCalled();
  });

  it('announces its last minute', async () => {
    await startTimedExam();
    await advanceClock(services, 4.5);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Less than a minute left',
    );
  });

  it('says what closing it means', async () => {
    await startTimedExam();
    await pressButton('Close exam');
    expect(screen.getByText(/scored on the 1 question .* the other 9/)).toBeOnTheScreen();
  });

  it('keeps its deadline through a restart', async () => {
    await startTimedExam();
    await advanceClock(services, 2);
    restartApp(services);
    expect(await screen.findByText('1 of 10 answered · 3:00 left')).toBeOnTheScreen();
  });
});

describe('An exam with a 5-minute timer', () => {
  async function expectExpiredResults() {
    expect(await screen.findByLabelText('Score: 1 / 10')).toBeOnTheScreen();
    expect(screen.getByText(/9 unanswered questions counted as missed/)).toBeOnTheScreen();
    expect((await screen.findAllByTestId('excerpt-highlight'))[1]).toHaveTextContent(SPAN_TEXT);
  }

  it('acceptance 10: ends on Results when the timer expires', async () => {
    await startTimedExam();
    await advanceClock(services, 5);
    await expectExpiredResults();
  });

  it('acceptance 10: expires on time after a restart before the deadline', async () => {
    await startTimedExam();
    await advanceClock(services, 2);
    restartApp(services);
    await pressButton(/Continue your exam/);
    await screen.findByLabelText('Question 2 of 10');
    await advanceClock(services, 3);
    await expectExpiredResults();
  });

  it('acceptance 10: offers its results on Home after the deadline', async () => {
    await startTimedExam();
    restartApp(services);
    await advanceClock(services, 60);
    await pressButton(/See your exam results/);
    await expectExpiredResults();
  });

  it('puts its unanswered questions in Review if the deadline passed while the app was closed', async () => {
    await startTimedExam();
    screen.unmount();
    services.clock.advanceMinutes(60);
    renderApp(services);
    expect(await screen.findByText('Review due (9)')).toBeOnTheScreen();
  });

  it('is no longer offered on Home once its results have been opened', async () => {
    await startTimedExam();
    restartApp(services);
    await advanceClock(services, 60);
    await pressButton(/See your exam results/);
    await pressButton('Done');
    restartApp(services);
    await screen.findByText('Review due (9)');
    expect(screen.queryByText('See your exam results')).not.toBeOnTheScreen();
  });
});

describe('Results of an exam', () => {
  async function missShortAnswer() {
    await addSavedQuestion(services, { type: 'short', options: [] });
    await openSetup();
    await pressButton('Start exam');
    await submitText('powerhouse');
  }

  it('explains each question', async () => {
    await missShortAnswer();
    expect(await screen.findByText(/Your notes say/)).toBeOnTheScreen();
  });

  it('shows the score per source', async () => {
    await missShortAnswer();
    expect(await screen.findByLabelText('Organelles: 0 of 1 correct')).toBeOnTheScreen();
  });

  it('adds an overridden grade to the score', async () => {
    await missShortAnswer();
    await pressButton('I was right');
    expect(await screen.findByLabelText('Score: 1 / 1')).toBeOnTheScreen();
  });
});
