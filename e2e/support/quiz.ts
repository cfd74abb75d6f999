import type { Page } from '@playwright/test';

import { getButton, pressButton } from './app';

/** Picks the first option or types a wrong answer, without submitting. */
export async function enterAnyResponse(page: Page) {
  const answerField = page.getByRole('textbox', { name: 'Your answer' });
  await getButton(page, 'Submit').waitFor();
  if (await answerField.isVisible()) await answerField.fill('a guess');
  else await page.getByRole('radio').first().click();
}

/** Answers until Results appears, and calls `onFeedback` while each verdict is shown. */
export async function finishQuiz(page: Page, onFeedback = async () => {}) {
  const doneButton = getButton(page, 'Done');
  do {
    await enterAnyResponse(page);
    await pressButton(page, 'Submit');
    await getButton(page, 'Next').waitFor();
    await onFeedback();
    await pressButton(page, 'Next');
    await getButton(page, 'Submit').or(doneButton).waitFor();
  } while (!(await doneButton.isVisible()));
}
