import { getText, openApp, pressButton, runDevCommand } from '../support/app';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('onboarding and a first subject', async ({ page }) => {
  await page.goto('/');
  await getText(page, 'Skip').waitFor();
  await captureScreen(page, 'onboarding-import');
  await pressButton(page, 'Next');
  await captureScreen(page, 'onboarding-source');
  await pressButton(page, 'Next');
  await captureScreen(page, 'onboarding-review');
  await pressButton(page, 'Create first subject');
  await pressButton(page, 'Save');
  await captureScreen(page, 'subject-editor-error');
  await page.getByLabel('Name').fill('Introduction to Molecular and Cellular Biology, second year');
  await pressButton(page, 'Save');
  await captureScreen(page, 'subject-detail-empty');
});

test('home and a subject with sources', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'home-empty');
  await runDevCommand(page, 'loadSampleLibrary');
  await captureScreen(page, 'home', { includesTablet: true });
  await pressButton(page, /Cell Biology/);
  await captureScreen(page, 'subject-detail', { includesTablet: true });
  await pressButton(page, 'Edit subject');
  await captureScreen(page, 'subject-editor');
  await pressButton(page, 'Delete subject');
  await captureScreen(page, 'subject-delete');
});
