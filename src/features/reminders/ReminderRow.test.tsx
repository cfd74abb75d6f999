import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addSavedQuestion, missQuestions } from '@test/builders';
import { createTestServices, type TestServices } from '@test/create-test-services';
import { startPracticeFromHome, submitOption } from '@test/quiz-steps';
import { advanceClock, pressButton, pressControl, renderApp } from '@test/render-app';

import { updateSettings } from '@/features/settings/settings-store';

let services: TestServices;

// One item is due, at 10:10 on 8 January.
beforeEach(async () => {
  services = createTestServices();
  const { question } = await addSavedQuestion(services);
  await missQuestions(services, [question]);
  services.clock.advanceMinutes(10);
});

async function switchReminderOn() {
  renderApp(services);
  await pressButton(/Settings/);
  await pressControl('switch', /Review reminder/);
}

async function renderWithReminder() {
  updateSettings({ reminder: { isEnabled: true, timeOfDay: { hours: 18, minutes: 0 } } });
  renderApp(services);
  await expectFirstReminder('2027-01-08T18:00');
}

function expectFirstReminder(localTime: string) {
  return waitFor(() =>
    expect(services.reminderScheduler.scheduledTimes[0]).toBe(new Date(localTime).getTime()),
  );
}

describe('The reminder switch', () => {
  it('is off at first', async () => {
    renderApp(services);
    await pressButton(/Settings/);
    expect(await screen.findByRole('switch', { name: /Review reminder/ })).not.toBeChecked();
  });

  it('schedules reminders at the picked time', async () => {
    await switchReminderOn();
    fireEvent(
      await screen.findByLabelText('Reminder time'),
      'valueChange',
      {},
      new Date('2027-01-08T20:15'),
    );
    await expectFirstReminder('2027-01-08T20:15');
  });

  it('cancels the reminders when it is switched off', async () => {
    await renderWithReminder();
    await pressButton(/Settings/);
    await pressControl('switch', /Review reminder/);
    await waitFor(() => expect(services.reminderScheduler.scheduledTimes).toEqual([]));
  });

  it('stays off when permission is denied', async () => {
    services.reminderScheduler.isGranted = false;
    await switchReminderOn();
    await pressButton('Not now');
    expect(screen.getByRole('switch', { name: /Review reminder/ })).not.toBeChecked();
  });

  it('schedules reminders once the system settings allow them', async () => {
    services.reminderScheduler.isGranted = false;
    await switchReminderOn();
    await pressButton('Open settings');
    services.reminderScheduler.isGranted = true;
    await advanceClock(services, 1);
    await expectFirstReminder('2027-01-08T18:00');
  });
});

describe('The reminder schedule', () => {
  it('skips today once nothing is left to review', async () => {
    await renderWithReminder();
    await startPracticeFromHome();
    await submitOption('Mitochondria');
    await expectFirstReminder('2027-01-09T18:00');
  });

  it('is not replaced after an answer that changes no reminder day', async () => {
    await renderWithReminder();
    const replaceSchedule = jest.spyOn(services.reminderScheduler, 'replaceSchedule');
    await startPracticeFromHome();
    await submitOption('Ribosomes');
    await pressButton('Next');
    expect(replaceSchedule).not.toHaveBeenCalled();
  });

  it('does not delay a verdict while the device is slow', async () => {
    await renderWithReminder();
    jest
      .spyOn(services.reminderScheduler, 'replaceSchedule')
      .mockReturnValue(new Promise(() => {}));
    await startPracticeFromHome();
    await submitOption('Mitochondria');
    expect(await screen.findByText('Correct')).toBeOnTheScreen();
  });
});

describe('A tapped reminder', () => {
  it('opens the Review Queue from a cold start', async () => {
    services.reminderScheduler.tapReminder();
    renderApp(services);
    expect(await screen.findByText('Missed once')).toBeOnTheScreen();
  });

  it('opens the Review Queue from another screen', async () => {
    renderApp(services);
    await pressButton(/Cell Biology/);
    act(services.reminderScheduler.tapReminder);
    expect(await screen.findByText('Missed once')).toBeOnTheScreen();
  });

  it('leaves a quiz open', async () => {
    renderApp(services);
    await startPracticeFromHome();
    await pressControl('radio', 'Ribosomes');
    act(services.reminderScheduler.tapReminder);
    await screen.findByText(/waiting in Review/);
    expect(screen.getByRole('radio', { name: 'Ribosomes' })).toBeChecked();
  });
});
