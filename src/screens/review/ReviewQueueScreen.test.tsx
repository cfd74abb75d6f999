import { screen } from '@testing-library/react-native';
import { addSavedQuestion, answerQuestion } from '@test/builders';
import { createTestServices } from '@test/create-test-services';
import { setConnected } from '@test/fakes/net-info';
import { missAndContinue, startPracticeFromHome, submitOption } from '@test/quiz-steps';
import { advanceClock, pressButton, renderApp } from '@test/render-app';
import { millisecondsInMinute } from 'date-fns/constants';

async function createServicesWithMiss() {
  const services = createTestServices();
  const { question } = await addSavedQuestion(services);
  await answerQuestion(services, question, { correct: false });
  return services;
}

async function openQueueAfterMiss({ elapsedMinutes }: { elapsedMinutes: number }) {
  const services = await createServicesWithMiss();
  renderApp(services);
  await pressButton('Review');
  await screen.findByText(/Nothing due/);
  await advanceClock(services, elapsedMinutes);
}

describe('Review Queue', () => {
  it('omits the next review time when there are no items', async () => {
    renderApp(createTestServices());
    await pressButton('Review');
    expect(await screen.findByText('Nothing due.')).toBeOnTheScreen();
  });

  it('names the next review time while nothing is due', async () => {
    await openQueueAfterMiss({ elapsedMinutes: 9 });
    expect(await screen.findByText('Nothing due. Next review at 10:10 AM.')).toBeOnTheScreen();
  });

  it('acceptance 7: a miss appears after 10 minutes with one lapse', async () => {
    await openQueueAfterMiss({ elapsedMinutes: 10 });
    expect(await screen.findByText('Missed once')).toBeOnTheScreen();
  });

  it('shows an item when its due time passes without a clock event', async () => {
    const services = await createServicesWithMiss();
    const dueAt = services.clock.getNow() + 10 * millisecondsInMinute;
    const getNow = jest.spyOn(services.clock, 'getNow').mockReturnValue(dueAt - 200);
    renderApp(services);
    await pressButton('Review');
    await screen.findByText(/Nothing due/);
    getNow.mockReturnValue(dueAt);
    expect(await screen.findByText('Missed once')).toBeOnTheScreen();
  });

  it('moves a correctly reviewed item to the next day', async () => {
    await openQueueAfterMiss({ elapsedMinutes: 10 });
    await pressButton('Start review');
    await submitOption('Mitochondria');
    await pressButton('Next');
    await pressButton('Done');
    expect(await screen.findByText(/Next review at 10:10 AM tomorrow/)).toBeOnTheScreen();
  });

  it('acceptance 11: a quiz and a review complete in airplane mode', async () => {
    setConnected(false);
    const services = createTestServices();
    services.billing.setMode('fail');
    await addSavedQuestion(services);
    renderApp(services);
    await startPracticeFromHome();
    await missAndContinue();
    await pressButton('Done');
    await pressButton('Back');
    await advanceClock(services, 10);
    await pressButton(/Review due \(1\)/);
    await pressButton('Start review');
    await submitOption('Mitochondria');
    await pressButton('Next');

    expect(await screen.findByLabelText('Score: 1 / 1')).toBeOnTheScreen();
    expect(screen.queryByText(/online/)).toBeNull();
  });

  it.each(['Remove from review', 'Report bad question'])(
    'drops an item after "%s"',
    async (action) => {
      await openQueueAfterMiss({ elapsedMinutes: 10 });
      await pressButton(/Missed once/);
      await pressButton(action);
      expect(await screen.findByText('Nothing due.')).toBeOnTheScreen();
    },
  );
});
