import type { Page } from '@playwright/test';

import { getButton, getText, pressButton, runDevCommand } from '../support/app';
import { chooseTimedExam, openExamSetup } from '../support/exam';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ page }) => {
  await openExamSetup(page);
  await chooseTimedExam(page);
  await pressButton(page, 'Start exam');
  await pressButton(page, 'I don’t know');
  await page.getByLabel('Question 2 of 10').waitFor();
});

async function expectExpiredResults(page: Page) {
  await expect(page.getByLabel('Score: 0 / 10')).toBeVisible();
  await expect(getText(page, /9 unanswered questions counted as missed/)).toBeVisible();
  await expect(page.getByTestId('excerpt-highlight').first()).toBeVisible();
  await pressButton(page, 'Show source of question 1');
  await expect(getButton(page, 'Report bad question')).toBeVisible();
}

test('acceptance 10: an expired timer ends the exam and reveals the excerpts', async ({ page }) => {
  await expect(getButton(page, /Show source/)).toBeHidden();
  // The last seconds pass in real time.
  await runDevCommand(page, 'advanceClock', 4.8);
  await expectExpiredResults(page);
});

test('acceptance 10: the timer survives a restart before the deadline', async ({ page }) => {
  await runDevCommand(page, 'advanceClock', 2);
  await page.reload();
  await pressButton(page, /Continue your exam/);
  await expect(page.getByRole('timer')).toContainText(/2:\d\d/);
  await runDevCommand(page, 'advanceClock', 3);
  await expectExpiredResults(page);
});
