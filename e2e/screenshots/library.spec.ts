import type { Page } from '@playwright/test';

import { getButton, getText, openApp, openTab, pressButton, runDevCommand } from '../support/app';
import { grantPro } from '../support/billing';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

async function openSampleLibrary(page: Page) {
  await openApp(page);
  await grantPro(page);
  await runDevCommand(page, 'loadSampleLibrary');
  await openTab(page, 'Library');
}

function showQuestions(page: Page) {
  return page.getByRole('radio', { name: /^Questions/ }).click();
}

async function openFirstQuestion(page: Page, typeLabel: string) {
  await pressButton(page, /^Type:/);
  await page.getByRole('radio', { name: typeLabel }).click();
  await getButton(page, new RegExp(`^${typeLabel}`))
    .first()
    .click();
  await getButton(page, 'Delete question').waitFor();
}

test('the library', async ({ page }) => {
  await openSampleLibrary(page);
  await getText(page, 'Network devices').waitFor();
  await captureScreen(page, 'library-sources');
  await showQuestions(page);
  await page.getByLabel('Search your library').fill('chromosoms');
  await page.getByTestId('search-match').first().waitFor();
  await captureScreen(page, 'library-search', { includesTablet: true });
  await pressButton(page, /^Subject:/);
  await captureScreen(page, 'library-filter');
  await page.getByRole('radio', { name: 'Networking' }).click();
  await captureScreen(page, 'library-no-matches');
});

test('the library on Free', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Library');
  await getText(page, 'Your library is empty.').waitFor();
  await captureScreen(page, 'library-empty');
  await grantPro(page);
  await runDevCommand(page, 'loadSampleLibrary');
  await runDevCommand(page, 'refundPro');
  await getText(page, /^Unlock \d sources/).waitFor();
  await captureScreen(page, 'library-locked-sources');
  await showQuestions(page);
  await pressButton(page, /^Subject:/);
  await page.getByRole('radio', { name: 'Networking' }).click();
  await captureScreen(page, 'library-locked-questions');
  await openFirstQuestion(page, 'Multiple choice');
  await captureScreen(page, 'question-editor-locked');
});

test('the question editor', async ({ page }) => {
  test.slow();
  await openSampleLibrary(page);
  await openTab(page, 'Review');
  await getButton(page, /Missed/)
    .first()
    .click();
  await pressButton(page, 'Report bad question');
  await openTab(page, 'Library');
  await showQuestions(page);
  await openFirstQuestion(page, 'Multiple choice');
  await captureScreen(page, 'question-editor-choice', { includesTablet: true });
  await page.getByRole('textbox', { name: 'Option 1' }).fill('Nucleus');
  await page.getByRole('textbox', { name: 'Option 2' }).fill('the nucleus');
  await pressButton(page, 'Save');
  await captureScreen(page, 'question-editor-error');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await openFirstQuestion(page, 'Short answer');
  await pressButton(page, 'Accept another answer');
  await captureScreen(page, 'question-editor-short');
  await pressButton(page, 'Delete question');
  await captureScreen(page, 'question-editor-delete');
  await pressButton(page, 'Delete');
  await openFirstQuestion(page, 'True or false');
  await captureScreen(page, 'question-editor-true-false');
  await pressButton(page, 'Close');
  await pressButton(page, /^Type:/);
  await page.getByRole('radio', { name: 'All types' }).click();
  await page.getByRole('checkbox', { name: 'Reported' }).click();
  await captureScreen(page, 'library-reported');
  await pressButton(page, /Reported$/);
  await getButton(page, 'Restore question').waitFor();
  await captureScreen(page, 'question-editor-reported');
});
