import { minutesInDay } from 'date-fns/constants';

import { getButton, getText, openApp, openTab, pressButton, runDevCommand } from '../support/app';
import { grantPro } from '../support/billing';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('the Paywall in each state', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await runDevCommand(page, 'setBillingMode', 'stall');
  await pressButton(page, 'Get Dogear Pro');
  await captureScreen(page, 'paywall-loading');
  await runDevCommand(page, 'setBillingMode', 'fail');
  await captureScreen(page, 'paywall-no-prices');
  await runDevCommand(page, 'setBillingMode', 'grant');
  await pressButton(page, 'Try again');
  await captureScreen(page, 'paywall', { includesTablet: true });
  await runDevCommand(page, 'setBillingMode', 'stall');
  await pressButton(page, 'Continue with Yearly');
  await captureScreen(page, 'paywall-busy');
  await runDevCommand(page, 'setBillingMode', 'fail');
  await captureScreen(page, 'paywall-queued');
  await runDevCommand(page, 'setBillingMode', 'pending');
  await pressButton(page, 'Continue with Yearly');
  await getText(page, 'awaiting approval').waitFor();
  await captureScreen(page, 'paywall-pending');
});

test('Settings on Free and Pro', async ({ page }) => {
  await openApp(page);
  await runDevCommand(page, 'loadSampleLibrary');
  await openTab(page, 'Settings');
  await getText(page, 'Dogear Free').waitFor();
  await captureScreen(page, 'settings-free');
  await grantPro(page);
  await captureScreen(page, 'settings-pro', { includesTablet: true });
  await pressButton(page, 'Delete all data');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureScreen(page, 'settings-delete-all');
  await pressButton(page, 'Keep my data');
  await pressButton(page, /Appearance/);
  await captureScreen(page, 'settings-appearance');
});

test('About and its documents', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'About Dogear');
  await captureScreen(page, 'about');
  await pressButton(page, 'Privacy policy');
  await captureScreen(page, 'about-privacy');
  await pressButton(page, 'Back');
  await pressButton(page, 'Open-source licences');
  await captureScreen(page, 'about-licences');
  await pressButton(page, /nunito/);
  await captureScreen(page, 'about-licence-text');
});

test('locked material after an expiry', async ({ page }) => {
  await openApp(page);
  await runDevCommand(page, 'grantPro', 'monthly');
  await runDevCommand(page, 'loadSampleLibrary');
  await runDevCommand(page, 'advanceClock', 32 * minutesInDay);
  await getText(page, /paused on Free/).waitFor();
  await getText(page, /Dogear Pro has ended/).waitFor({ state: 'hidden' });
  await captureScreen(page, 'locked-home');
  await openTab(page, 'Review');
  await getButton(page, 'Start review').waitFor();
  await captureScreen(page, 'locked-review');
  await openTab(page, 'Home');
  await getButton(page, /Locked/)
    .first()
    .click();
  await captureScreen(page, 'locked-subject');
  await pressButton(page, 'Unlock with Pro');
  await captureScreen(page, 'locked-paywall');
});
