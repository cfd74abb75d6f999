import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '@test/create-test-services';
import { setConnected } from '@test/fakes/net-info';
import { pressButton, pressControl, reconnectNetwork, renderApp } from '@test/render-app';
import { AccessibilityInfo } from 'react-native';

import { getEntitlement } from '@/features/billing/entitlement/entitlement-repository';
import { hasProAccess } from '@/features/billing/tier-checks';

import type { BillingMode } from '../../../dev/billing/fake-billing';

async function openPaywall(services = createTestServices()) {
  renderApp(services);
  await pressButton('Settings');
  await pressButton('Get Dogear Pro');
  await screen.findByRole('heading', { name: 'Dogear Pro' });
  return services;
}

async function purchaseInMode(mode: BillingMode) {
  const services = await openPaywall();
  await screen.findByText('$29.99');
  services.billing.setMode(mode);
  await pressButton('Continue with Yearly');
  return services;
}

/** Opens the Paywall for a store account whose purchase the app has not recorded. */
async function openPaywallAsUnknownSubscriber() {
  const services = createTestServices();
  services.billing.subscribe = () => () => {};
  await openPaywall(services);
  services.billing.setOwnedProduct('monthly');
  return services;
}

async function expectProInSettings() {
  expect(await screen.findByText('Manage subscription')).toBeOnTheScreen();
}

describe('Paywall', () => {
  it('shows the price and the saving from the store', async () => {
    await openPaywall();
    expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(
      /Yearly.*Save 49%.*\$29\.99/,
    );
  });

  it('shows the renewal terms of the selected plan', async () => {
    await openPaywall();
    await pressControl('radio', /Monthly/);
    expect(screen.getByText('Renews at $4.99 a month until you cancel.')).toBeOnTheScreen();
  });

  it.each([
    ['Terms', 'Payment and renewal'],
    ['Privacy', 'Your notes stay on this device'],
  ])('opens %s', async (label, heading) => {
    await openPaywall();
    await pressButton(label);
    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
  });

  it('closes while the prices are still loading', async () => {
    const services = createTestServices();
    services.billing.setMode('stall');
    await openPaywall(services);
    await screen.findByLabelText('Loading prices');
    await pressButton('Close');
    expect(await screen.findByText('Dogear Free')).toBeOnTheScreen();
  });

  it.each([
    ['"Try again"', () => pressButton('Try again')],
    ['a reconnect', reconnectNetwork],
  ])('loads failed prices after %s', async (_title, triggerRetry) => {
    const services = createTestServices();
    services.billing.setMode('fail');
    await openPaywall(services);
    await screen.findByText('Will retry when online.');
    services.billing.setMode('grant');
    await triggerRetry();
    expect(await screen.findByText('$29.99')).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it.each(['Monthly', 'Yearly', 'Lifetime'])('of %s grants that product', async (name) => {
    const { database } = await openPaywall();
    await pressControl('radio', new RegExp(name));
    await pressButton(`Continue with ${name}`);
    await screen.findByText('Welcome to Dogear Pro.');
    expect(await getEntitlement(database)).toMatchObject({
      tier: 'pro',
      product: name.toLowerCase(),
    });
  });

  it('shows no error when it is cancelled', async () => {
    await purchaseInMode('cancel');
    await screen.findByRole('button', { name: 'Continue with Yearly', disabled: false });
    expect(screen.queryByText(/Will retry/)).toBeNull();
  });

  it('stays on Free while it awaits approval', async () => {
    const { database } = await purchaseInMode('pending');
    await screen.findByText(/awaiting approval/);
    expect(await hasProAccess(database)).toBe(false);
  });

  it('tells screen readers once that it awaits approval', async () => {
    const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await purchaseInMode('pending');
    await screen.findByText(/awaiting approval/);
    expect(announceMessage.mock.calls).toEqual([[expect.stringContaining('awaiting approval')]]);
  });

  it('closes the Paywall when it is approved', async () => {
    const { billing } = await purchaseInMode('pending');
    await screen.findByText(/awaiting approval/);
    await act(async () => billing.setMode('grant'));
    await expectProInSettings();
  });

  it('shows progress while the store is slow', async () => {
    const { billing } = await purchaseInMode('stall');
    expect(await screen.findByRole('button', { name: 'Waiting for the store…' })).toBeBusy();
    // A mutation that never settles would keep Jest from exiting.
    await act(async () => billing.setMode('cancel'));
  });

  it('completes after the Paywall was closed on a slow store', async () => {
    const { billing } = await purchaseInMode('stall');
    await pressButton('Close');
    await screen.findByText('Dogear Free');
    await act(async () => billing.setMode('grant'));
    await expectProInSettings();
  });

  it('stays on Free when the store fails', async () => {
    const { database } = await purchaseInMode('fail');
    await screen.findByText(/Will retry when online\./);
    expect(await hasProAccess(database)).toBe(false);
  });

  it('is retried on reconnect while the Paywall is open', async () => {
    await openPaywall();
    setConnected(false);
    await pressButton('Continue with Yearly');
    await screen.findByText(/Will retry when online\./);
    await reconnectNetwork();
    await expectProInSettings();
  });

  it('sells no second subscription to a subscriber', async () => {
    const { database } = await openPaywallAsUnknownSubscriber();
    await pressButton('Continue with Yearly');
    await screen.findByText('Dogear Pro is restored.');
    expect(await getEntitlement(database)).toMatchObject({ product: 'monthly' });
  });
});

describe('a queued purchase after the Paywall has closed', () => {
  async function reconnectAfterClosing() {
    const services = await purchaseInMode('fail');
    await screen.findByText(/Will retry when online\./);
    await pressButton('Close');
    services.billing.setMode('grant');
    await reconnectNetwork();
    await screen.findByText(/Finish getting Pro Yearly\?/);
    return services;
  }

  it('is offered on reconnect without being charged', async () => {
    const { billing } = await reconnectAfterClosing();
    expect(await billing.currentEntitlement()).toMatchObject({ tier: 'free' });
  });

  it('completes from the notice', async () => {
    await reconnectAfterClosing();
    await pressButton('Continue');
    await expectProInSettings();
  });
});

describe('Restore', () => {
  it('closes the Paywall when it finds a purchase', async () => {
    await openPaywallAsUnknownSubscriber();
    await pressButton('Restore');
    await expectProInSettings();
  });

  it('says so when it finds none', async () => {
    await openPaywall();
    await pressButton('Restore');
    expect(await screen.findByText(/no active Dogear Pro purchase/)).toBeOnTheScreen();
  });
});
