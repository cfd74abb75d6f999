import { minutesInDay } from 'date-fns/constants';

import { getText, openApp, openTab, runDevCommand } from '../support/app';
import { grantPro } from '../support/billing';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('analytics', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Analytics');
  await getText(page, 'Unlock with Pro').waitFor();
  await captureScreen(page, 'analytics-locked');
  await grantPro(page);
  await getText(page, 'No answers yet.').waitFor();
  await captureScreen(page, 'analytics-empty');
  await runDevCommand(page, 'loadSampleLibrary');
  await getText(page, 'Weakest sources').waitFor();
  await captureScreen(page, 'analytics', { includesTablet: true });
  await runDevCommand(page, 'advanceClock', 5 * minutesInDay);
  await page.getByLabel(/Cell Biology: \d+% overall\./).waitFor();
  await captureScreen(page, 'analytics-one-day');
  await runDevCommand(page, 'advanceClock', minutesInDay);
  await getText(page, 'No answers lately.').waitFor();
  await captureScreen(page, 'analytics-empty-range');
  await page.getByRole('radio', { name: '30 days' }).click();
  await page.getByLabel(/^Accuracy over time/).waitFor();
  await captureScreen(page, 'analytics-30-days');
});

test('analytics with twelve subjects', async ({ page }) => {
  await openApp(page);
  await runDevCommand(page, 'loadSyntheticLibrary');
  await openTab(page, 'Analytics');
  await page.getByRole('radio', { name: 'All time' }).click();
  await getText(page, 'Each point covers 7 days.').waitFor();
  await captureScreen(page, 'analytics-many-subjects');
  await page.getByRole('radio', { name: '30 days' }).click();
  await page.getByRole('checkbox', { name: 'Highlight Contract Law' }).click();
  await captureScreen(page, 'analytics-highlighted-subject');
});
