import type { Page } from '@playwright/test';

import { openApp, pressButton, runDevCommand } from './app';
import { grantPro } from './billing';

/** Opens Exam setup for a Pro learner with the sample library. */
export async function openExamSetup(page: Page) {
  await openApp(page);
  await grantPro(page);
  await runDevCommand(page, 'loadSampleLibrary');
  await pressButton(page, /Cell Biology/);
  await pressButton(page, 'Exam mode');
}

/** Chooses 10 questions from two subjects and a 5-minute timer. */
export async function chooseTimedExam(page: Page) {
  await page.getByRole('checkbox', { name: /Networking/ }).click();
  await pressButton(page, 'Fewer questions');
  await pressButton(page, 'Fewer questions');
  await page.getByRole('switch', { name: 'Timer' }).click();
  await page.getByRole('radio', { name: '5', exact: true }).click();
}
