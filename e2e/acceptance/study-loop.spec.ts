import type { Page } from '@playwright/test';

import {
  getButton,
  getText,
  openApp,
  openTab,
  pressButton,
  runDevCommand,
  serveAssetsOffline,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import { generateQuiz, pasteNotes } from '../support/import';
import { finishQuiz, missAndContinue } from '../support/quiz';
import { saveNewSubject } from '../support/subjects';

async function openImportInNewSubject(page: Page) {
  await saveNewSubject(page, 'Astronomy');
  await pressButton(page, 'Import');
}

test('acceptance 1: a fresh install shows an empty Home', async ({ page }) => {
  await openApp(page);

  await expect(getText(page, 'Add a subject to start.')).toBeVisible();
  await expect(getText(page, 'Your subjects')).toHaveCount(0);
});

for (const { response, verdict } of [
  { response: 'the mitochondrion', verdict: 'Incorrect' },
  { response: 'mitochondra', verdict: 'Correct' },
]) {
  test(`acceptance 6: "${response}" for Mitochondria is graded ${verdict}`, async ({ page }) => {
    await openApp(page);
    await pressButton(page, 'Quick quiz');
    await pasteNotes(page, 'Mitochondria are the organelles that make most of the ATP in a cell.');
    await generateQuiz(page, { types: ['short'] });

    await page.getByRole('textbox', { name: 'Your answer' }).fill(response);
    await pressButton(page, 'Submit');

    await expect(page.getByRole('heading', { name: verdict, exact: true })).toBeVisible();
  });
}

test('acceptance 7: a miss is in the Review Queue 10 minutes later', async ({ page }) => {
  await openApp(page);
  await openImportInNewSubject(page);
  await pasteNotes(page);
  await generateQuiz(page);
  await missAndContinue(page);

  await page.reload();
  await openTab(page, 'Review');
  await getText(page, 'Nothing due.').waitFor();
  await runDevCommand(page, 'advanceClock', 10);

  await expect(getButton(page, /Missed once/)).toHaveCount(1);
});

test('acceptance 11: a quiz and a review complete in airplane mode', async ({ page }) => {
  await serveAssetsOffline(page);
  await openApp(page);
  await page.context().setOffline(true);

  await openImportInNewSubject(page);
  await pasteNotes(page);
  await generateQuiz(page, { count: 5 });
  await missAndContinue(page);
  await finishQuiz(page);
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await runDevCommand(page, 'advanceClock', 10);
  await openTab(page, 'Review');
  await pressButton(page, 'Start review');
  await finishQuiz(page);

  await expect(getText(page, 'Score')).toBeVisible();
  await expect(getText(page, /online|network|couldn’t/i)).toHaveCount(0);
});

test('a quiz resumes at its next question after a reload', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Quick quiz');
  await pasteNotes(page);
  await generateQuiz(page);
  await missAndContinue(page);

  await page.reload();
  await pressButton(page, /Continue your quiz/);

  await expect(getText(page, '2 / 10')).toBeVisible();
});
