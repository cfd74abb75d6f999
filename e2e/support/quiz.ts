import type { Page } from '@playwright/test';

import { getButton, pressButton } from './app';

/** Picks the first option or types a wrong answer, without submitting. */
export async function enterAnyResponse(page: Page) {
  const answerField = page.getByRole('textbox', { name: 'Your answer' });
  await getButton(page, 'Submit').waitFor();
  if (await answerField.isVisible()) await answerField.fill('a guess');
  else await page.getByRole('radio').first().click();
}

export async function missAndContinue(page: Page) {
  await pressButton(page, 'I don’t know');
  await pressButton(page, 'Next');
}

/** Answers until Results appears. */
export async function finishQuiz(page: Page) {
  const doneButton = getButton(page, 'Done');
  do {
    await enterAnyResponse(page);
    await pressButton(page, 'Submit');
    await pressButton(page, 'Next');
    await getButton(page, 'Submit').or(doneButton).waitFor();
  } while (!(await doneButton.isVisible()));
}
