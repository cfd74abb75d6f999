import { getButton, getText, openApp, openTab, pressButton, runDevCommand } from '../support/app';
import { grantPro } from '../support/billing';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { generateQuiz, pasteNotes } from '../support/import';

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
  await getText(page, 'Your subjects').waitFor();
  await captureScreen(page, 'home-free');
  await pressButton(page, /Cell Biology/);
  await captureScreen(page, 'subject-detail', { includesTablet: true });
  await pressButton(page, 'Edit subject');
  await captureScreen(page, 'subject-editor');
  await pressButton(page, 'Delete subject');
  await captureScreen(page, 'subject-delete');
});

test('home with several subjects and an unfinished quiz', async ({ page }) => {
  await openApp(page);
  await grantPro(page);
  await runDevCommand(page, 'loadSampleLibrary');
  await getText(page, 'Modern History').waitFor();
  await captureScreen(page, 'home', { includesTablet: true });
  await pressButton(page, 'Quick quiz');
  await pasteNotes(page);
  await generateQuiz(page);
  await pressButton(page, 'I don’t know');
  await getButton(page, 'Next').waitFor();
  await page.reload();
  await getText(page, 'Continue your quiz').waitFor();
  await captureScreen(page, 'home-resume');
});

test('lists with many items', async ({ page }) => {
  await openApp(page);
  await runDevCommand(page, 'loadSyntheticLibrary');
  await getText(page, 'Your subjects').waitFor();
  await captureScreen(page, 'home-many');
  await pressButton(page, /Anatomy/);
  await getButton(page, 'Exam mode').waitFor();
  await captureScreen(page, 'subject-detail-many');
  await pressButton(page, 'Back');
  await openTab(page, 'Review');
  await getButton(page, 'Start review').waitFor();
  await captureScreen(page, 'review-many');
  await openTab(page, 'Library');
  await page.getByLabel('Search your library').waitFor();
  await captureScreen(page, 'library-many');
});
