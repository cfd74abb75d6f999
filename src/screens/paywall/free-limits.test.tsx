import { act, screen } from '@testing-library/react-native';
import {
  addQuestions,
  addSavedQuestion,
  addSource,
  addSubject,
  missQuestions,
} from '@test/builders';
import { createTestServices } from '@test/create-test-services';
import { missAndContinue, startPracticeFromHome } from '@test/quiz-steps';
import { advanceClock, fillField, pressButton, renderApp } from '@test/render-app';
import { setTier } from '@test/set-tier';
import { minutesInDay } from 'date-fns/constants';

import { countQuotaUsage } from '@/features/billing/tier-checks';
import { startRound } from '@/features/quiz/start-session';
import { listSubjects } from '@/features/subjects/subject-repository';

describe('a second subject on Free', () => {
  async function saveSecondSubject() {
    const services = createTestServices();
    await addSubject(services);
    renderApp(services);
    await pressButton('New subject');
    await fillField('Name', 'Chemistry');
    await pressButton('Save');
    await screen.findByText(/Free includes 1 subject/);
    return services;
  }

  it('acceptance 2: opens the Paywall and is not created', async () => {
    const { database } = await saveSecondSubject();
    expect(await listSubjects(database)).toHaveLength(1);
  });

  it('keeps its typed name when the Paywall is dismissed', async () => {
    await saveSecondSubject();
    await pressButton('Close');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Chemistry');
  });

  it('is created with its typed name after a purchase', async () => {
    await saveSecondSubject();
    await pressButton('Continue with Yearly');
    expect(await screen.findByRole('heading', { name: 'Chemistry' })).toBeOnTheScreen();
  });
});

describe('saving a new miss with 30 review items on Free', () => {
  async function saveNewMiss() {
    const services = createTestServices();
    const { source } = await addSavedQuestion(services);
    await missQuestions(services, await addQuestions(services, source.id, 30));
    const [question] = await addQuestions(services, (await addSource(services)).id, 1);
    await startRound(services, { questionIds: [question!.id] });
    renderApp(services);
    await pressButton(/Continue your quiz/);
    await missAndContinue();
    await pressButton('Save to study loop');
    await screen.findByText(/Free holds 30 review items/);
    return services;
  }

  it('acceptance 8: opens the Paywall and leaves 30 items', async () => {
    const { database } = await saveNewMiss();
    expect(await countQuotaUsage(database, 'reviewItems')).toBe(30);
  });

  it('adds the item after a purchase', async () => {
    const { database } = await saveNewMiss();
    await pressButton('Continue with Yearly');
    await screen.findByText(/Saved to your study loop/);
    expect(await countQuotaUsage(database, 'reviewItems')).toBe(31);
  });
});

describe('after an expiry', () => {
  /** Leaves "History" active with 4 sources, and "Cell Biology" locked with one review item. */
  async function expireOnHome() {
    const services = createTestServices();
    await setTier(services, 'pro', 'monthly');
    await missQuestions(services, [(await addSavedQuestion(services)).question]);
    services.clock.advanceMinutes(1);
    const { id: subjectId } = await addSubject(services, { name: 'History' });
    for (const title of ['A', 'B', 'C']) await addSource(services, { subjectId, title });
    const source = await addSource(services, { subjectId });
    await missQuestions(services, await addQuestions(services, source.id, 1));
    renderApp(services);
    await screen.findByText('Your subjects');
    await advanceClock(services, 32 * minutesInDay);
    await screen.findByText('Review due (1)');
  }

  it('Home marks the locked subject', async () => {
    await expireOnHome();
    expect(screen.getByRole('button', { name: /Cell Biology/ })).toHaveTextContent(/Locked/);
  });

  it('Review accounts for the paused reviews', async () => {
    await expireOnHome();
    await pressButton('Review');
    await screen.findByRole('button', { name: 'Start review' });
    expect(screen.getByText('1 review paused on Free')).toBeOnTheScreen();
  });

  it('an upgrade from Home brings the paused reviews back', async () => {
    await expireOnHome();
    await pressButton(/1 review paused on Free/);
    await pressButton('Continue with Yearly');
    expect(await screen.findByText('Review due (2)')).toBeOnTheScreen();
  });

  it('an upgrade from a locked subject allows Practice again', async () => {
    await expireOnHome();
    await pressButton(/Cell Biology/);
    await pressButton('Unlock with Pro');
    await pressButton('Continue with Yearly');
    expect(await screen.findByRole('button', { name: 'Practice' })).toBeEnabled();
  });

  it('the active subject says how many of its sources are locked', async () => {
    await expireOnHome();
    await pressButton(/History/);
    expect(await screen.findByText('1 source locked on Free')).toBeOnTheScreen();
  });
});

describe('Results of a round whose source has become locked', () => {
  it('opens the Paywall on "Retry missed"', async () => {
    const services = createTestServices();
    await setTier(services, 'pro');
    const { subject } = await addSavedQuestion(services);
    for (const title of ['A', 'B', 'C'])
      await addSource(services, { subjectId: subject.id, title });
    renderApp(services);
    await startPracticeFromHome();
    await missAndContinue();
    await act(async () => services.billing.setOwnedProduct(null));
    await screen.findByText(/now locked on Free/);

    await pressButton('Retry missed');

    expect(await screen.findByRole('heading', { name: 'Dogear Pro' })).toBeOnTheScreen();
  });
});
