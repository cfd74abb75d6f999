import path from 'node:path';

import type { Page } from '@playwright/test';
import { difference } from 'es-toolkit';

import { QUESTION_TYPE_LABELS, QUESTION_TYPES } from '@/features/questions/question-format';
import type { QuestionType } from '@/types/question';

import { getButton, pressButton } from './app';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures');

/** Goes from Import to Extraction Review. Without `notes`, it uses the app's sample notes. */
export async function pasteNotes(page: Page, notes?: string) {
  await pressButton(page, 'Paste text');
  if (notes === undefined) await pressButton(page, 'Use sample notes');
  else await page.getByRole('textbox', { name: 'Your notes' }).fill(notes);
  await pressButton(page, 'Continue');
}

/** Presses a button that opens a picker, and picks files from `e2e/fixtures`. */
export async function pickFixtures(page: Page, buttonName: string | RegExp, fileNames: string[]) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(
    fileNames.map((fileName) => path.resolve(FIXTURE_DIRECTORY, fileName)),
  );
}

export function getPageTextField(page: Page) {
  return page.getByRole('textbox', { name: 'Page text' });
}

/** Goes from Extraction Review to the first question. */
export async function generateQuiz(
  page: Page,
  {
    types = QUESTION_TYPES,
    count = 10,
  }: { types?: readonly QuestionType[]; count?: 5 | 10 | 20 | 30 } = {},
) {
  await pressButton(page, 'Generate questions');
  await page.getByRole('radio', { name: String(count), exact: true }).click();
  for (const type of difference(QUESTION_TYPES, types)) {
    await page.getByRole('checkbox', { name: QUESTION_TYPE_LABELS[type] }).click();
  }
  await pressButton(page, 'Start quiz');
  await getButton(page, 'Submit').waitFor();
}
