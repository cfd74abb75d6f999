import { getButton, getText, openApp, openTab } from '../support/app';
import { captureScreen } from '../support/capture';
import { injectDatabaseFault } from '../support/database-faults';
import { test } from '../support/fixtures';

test('a screen that is loading', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Quick quiz').waitFor();
  await page.evaluate(injectDatabaseFault, { mode: 'stall', sqlFragment: 'SELECT' } as const);
  await openTab(page, 'Review');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, 'loading');
});

test('a screen that fails to load', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Quick quiz').waitFor();
  await page.evaluate(injectDatabaseFault, { mode: 'fail', sqlFragment: 'SELECT' } as const);
  await openTab(page, 'Review');
  await getText(page, 'This didn’t load.').waitFor();
  await captureScreen(page, 'load-error');
});

test('a database that fails to open', async ({ page }) => {
  await page.addInitScript(injectDatabaseFault, { mode: 'fail', sqlFragment: 'PRAGMA' } as const);
  await page.goto('/');
  await getText(page, 'Your notes didn’t open.').waitFor();
  await captureScreen(page, 'startup-error');
});
