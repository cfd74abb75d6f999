import { act, screen } from '@testing-library/react-native';
import { addSavedQuestion, missQuestions } from '@test/builders';
import { createTestServices, type TestServices } from '@test/create-test-services';
import { setConnected } from '@test/fakes/net-info';
import {
  pressButton,
  pressControl,
  reconnectNetwork,
  renderApp,
  restartApp,
} from '@test/render-app';
import { setTier } from '@test/set-tier';
import { minutesInDay } from 'date-fns/constants';

async function openSettings(services = createTestServices()) {
  renderApp(services);
  await pressButton('Settings');
  await screen.findByText('Restore purchases');
  return services;
}

async function createSubscriber() {
  const services = createTestServices();
  await setTier(services, 'pro', 'monthly');
  return services;
}

describe('the subscription status', () => {
  it('shows the usage of each Free quota', async () => {
    const services = createTestServices();
    await missQuestions(services, [(await addSavedQuestion(services)).question]);
    await openSettings(services);
    expect(screen.getAllByText(/^1 of (1|3|30)$/)).toHaveLength(3);
  });

  it('offers a subscriber no second subscription', async () => {
    await openSettings(await createSubscriber());
    expect(screen.queryByRole('button', { name: 'Get Dogear Pro' })).toBeNull();
  });

  it('links to the store', async () => {
    const { billing } = await openSettings(await createSubscriber());
    billing.openSubscriptionSettings = jest.fn(async () => {});
    await pressButton(/Manage subscription/);
    expect(billing.openSubscriptionSettings).toHaveBeenCalled();
  });

  it.each([
    ['offline', () => setConnected(false)],
    ['the store fails', ({ billing }: TestServices) => billing.setMode('fail')],
    ['the store stalls', ({ billing }: TestServices) => billing.setMode('stall')],
  ])('comes from the cache after a restart while %s', async (_title, startOutage) => {
    const services = await openSettings(await createSubscriber());
    startOutage(services);
    restartApp(services);
    await pressButton('Settings');
    expect(await screen.findByText('Monthly · until 8 Feb')).toBeOnTheScreen();
  });

  it('detects an existing purchase at launch', async () => {
    const services = createTestServices();
    services.billing.setOwnedProduct('lifetime');
    await openSettings(services);
    expect(await screen.findByText('Lifetime · yours to keep')).toBeOnTheScreen();
  });

  it('returns to Free after a refund', async () => {
    const { billing } = await openSettings(await createSubscriber());
    await act(async () => billing.setOwnedProduct(null));
    expect(await screen.findByText('Dogear Free')).toBeOnTheScreen();
  });

  it('returns to Free when the subscription expires with the app open', async () => {
    const services = await createSubscriber();
    const { expiresAt } = await services.billing.currentEntitlement();
    services.clock.getNow = () => expiresAt! - 200;
    await openSettings(services);
    // Unlike `advanceClock`, this sends no clock event, so only the timer can notice it.
    services.clock.getNow = () => expiresAt!;
    expect(await screen.findByText('Dogear Free')).toBeOnTheScreen();
  });

  it('detects an expiry when the connection returns', async () => {
    const services = await createSubscriber();
    setConnected(false);
    services.clock.advanceMinutes(32 * minutesInDay);
    await openSettings(services);
    await screen.findByText(/renewal not yet confirmed/);
    await reconnectNetwork();
    expect(await screen.findByText('Dogear Free')).toBeOnTheScreen();
  });
});

describe('a queued restore', () => {
  it.each([
    ['on reconnect', reconnectNetwork],
    ['at the next launch', restartApp],
  ])('runs by itself %s', async (_title, triggerRetry) => {
    const services = await openSettings(await createSubscriber());
    services.billing.setMode('fail');
    await pressButton(/Restore purchases/);
    await screen.findByText('Will retry when online.');
    services.billing.setMode('grant');
    await triggerRetry(services);
    expect(await screen.findByText('Dogear Pro is restored.')).toBeOnTheScreen();
  });
});

describe('Appearance', () => {
  it('shows the chosen option', async () => {
    await openSettings();
    await pressButton(/Appearance/);
    await pressControl('radio', /Dark/);
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Dark/);
  });
});

describe('About', () => {
  it('says that notes are excluded from backups', async () => {
    await openSettings();
    await pressButton(/About Dogear/);
    expect(await screen.findByText(/excluded from iCloud and Android backups/)).toBeOnTheScreen();
  });

  it('shows the licence text of a dependency', async () => {
    await openSettings();
    await pressButton(/About Dogear/);
    await pressButton(/Open-source licences/);
    await pressButton(/@expo-google-fonts\/nunito/);
    expect(await screen.findByText(/SIL Open Font License/)).toBeOnTheScreen();
  });
});
