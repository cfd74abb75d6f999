import type { Page } from '@playwright/test';

import { getButton, getText, openApp, pressButton } from '../support/app';
import { grantPro } from '../support/billing';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { generateQuiz, pasteNotes } from '../support/import';
import { enterAnyResponse, finishQuiz } from '../support/quiz';

const NOTES = `# Organelles

A muscle cell gets most of its energy from **mitochondria** during exercise. Cells join amino acids into proteins on **ribosomes** in the cytoplasm. Animal cells send worn-out parts to **lysosomes** for digestion. Liver cells break down fatty acids inside **peroxisomes** using oxygen. Plant cells capture light energy with **chloroplasts** in their leaves.`;

const HEBREW_NOTES = `# אברוני התא

- מיטוכונדריה: האברון שמפיק את רוב האנרגיה של התא
- ריבוזום: האברון שבונה חלבונים מחומצות אמינו
- ליזוזום: האברון שמפרק חלקים בלויים של התא
- כלורופלסט: האברון שקולט את אנרגיית האור בצמחים`;

async function submitText(page: Page, response: string) {
  await page.getByRole('textbox', { name: 'Your answer' }).fill(response);
  await pressButton(page, 'Submit');
}

test('a quick quiz and its retry', async ({ page }) => {
  test.slow();
  await openApp(page);
  await grantPro(page);
  await pressButton(page, 'Add a subject');
  await page.getByRole('textbox', { name: 'Name' }).fill('Cell Biology');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await pressButton(page, 'Quick quiz');
  await pasteNotes(page, NOTES);
  await generateQuiz(page, { types: ['short'], count: 5 });

  while (!(await page.getByRole('heading', { name: 'blank' }).isVisible())) {
    await submitText(page, 'the nucleus');
    await pressButton(page, 'Next');
    await getButton(page, 'Submit').waitFor();
  }
  await captureScreen(page, 'quiz-cloze');
  await finishQuiz(page);
  await captureScreen(page, 'results-low-score');
  await pressButton(page, 'Done');
  await captureScreen(page, 'results-discard');
  await pressButton(page, 'Stay here');

  const [firstAnswer, ...otherAnswers] = await page.getByLabel('Correct answer').allInnerTexts();
  await pressButton(page, 'Retry missed');
  await submitText(page, firstAnswer.slice(0, 2) + firstAnswer.slice(3));
  await captureScreen(page, 'quiz-typo');
  await pressButton(page, 'Next');
  for (const answer of otherAnswers) {
    await submitText(page, answer);
    await pressButton(page, 'Next');
  }
  await captureScreen(page, 'results-good-score');
  await pressButton(page, 'Save to study loop');
  await captureScreen(page, 'results-subject-picker');
  await pressButton(page, 'Cell Biology');
  await getText(page, /Saved to your study loop/).waitFor();
  await captureScreen(page, 'results-saved');
});

test('a quiz on right-to-left notes', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Quick quiz');
  await pasteNotes(page, HEBREW_NOTES);
  await generateQuiz(page, { types: ['mcq'], count: 5 });
  await enterAnyResponse(page);
  await pressButton(page, 'Submit');
  await captureScreen(page, 'quiz-right-to-left');
  await pressButton(page, 'Show source');
  await getButton(page, 'Report bad question').hover();
  await captureScreen(page, 'excerpt-right-to-left');
});
