import type { Page } from '@playwright/test';

import { getButton, openApp, pressButton, runDevCommand } from '../support/app';
import { grantPro } from '../support/billing';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { generateQuiz, pasteNotes } from '../support/import';

const FACTS = [
  { term: 'Mitochondria', role: 'make most of the ATP in a cell' },
  { term: 'Ribosomes', role: 'assemble proteins from amino acids' },
  { term: 'Lysosomes', role: 'digest worn-out parts of the cell' },
  { term: 'Peroxisomes', role: 'break down fatty acids' },
  { term: 'Chloroplasts', role: 'capture light energy in plant cells' },
];

const NOTES = `# Organelles\n\n${FACTS.map(({ term, role }) => `${term} ${role}.`).join(' ')}`;

async function findAnswer(page: Page) {
  await getButton(page, 'Submit').waitFor();
  const prompt = await page.getByTestId('question-prompt').innerText();
  return FACTS.find(({ role }) => prompt.includes(role))!.term;
}

async function submitText(page: Page, response: string) {
  await page.getByRole('textbox', { name: 'Your answer' }).fill(response);
  await pressButton(page, 'Submit');
}

test('a quick quiz and its retry', async ({ page }) => {
  test.slow();
  await openApp(page);
  await grantPro(page);
  await runDevCommand(page, 'loadSampleLibrary');
  await pressButton(page, 'Quick quiz');
  await pasteNotes(page, NOTES);
  await generateQuiz(page, { types: ['short'], count: 5 });
  await captureScreen(page, 'quiz-cloze');
  await submitText(page, (await findAnswer(page)).toLowerCase().replace('o', 'a'));
  await captureScreen(page, 'quiz-typo');
  await pressButton(page, 'Next');

  const missCount = FACTS.length - 1;
  for (let index = 0; index < missCount; index += 1) {
    await submitText(page, 'the nucleus');
    await pressButton(page, 'Next');
  }
  await captureScreen(page, 'results-low-score');
  await pressButton(page, 'Done');
  await captureScreen(page, 'results-discard');
  await pressButton(page, 'Stay here');

  await pressButton(page, 'Retry missed');
  for (let index = 0; index < missCount; index += 1) {
    await submitText(page, index === 0 ? 'the nucleus' : await findAnswer(page));
    await pressButton(page, 'Next');
  }
  await captureScreen(page, 'results-good-score');
  await pressButton(page, 'Save to study loop');
  await captureScreen(page, 'results-subject-picker');
  await pressButton(page, 'Cell Biology');
  await captureScreen(page, 'results-saved');
});
