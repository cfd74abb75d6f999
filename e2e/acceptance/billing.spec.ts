import type { Page } from '@playwright/test';
import { minutesInDay } from 'date-fns/constants';

import { SAMPLE_SUBJECTS } from '../../dev/sample-library/sample-subjects';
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
import { generateQuiz, getPageTextField, pasteNotes, pickFixtures } from '../support/import';
import { missAndContinue } from '../support/quiz';
import { saveNewSubject } from '../support/subjects';

async function saveSecondSubject(page: Page) {
  await saveNewSubject(page, 'Biology');
  await pressButton(page, 'Back');
  await saveNewSubject(page, 'Chemistry');
}

async function subscribeAndReload(page: Page) {
  await saveSecondSubject(page);
  await pressButton(page, 'Continue with Yearly');
  await page.getByRole('heading', { name: 'Chemistry' }).waitFor();
  await page.reload();
  await getButton(page, /Chemistry/).waitFor();
}

/** Goes from Import to Results. */
async function missWholeQuiz(page: Page, questionCount: 5 | 10 | 20, notes?: string) {
  await pasteNotes(page, notes);
  await generateQuiz(page, { count: questionCount });
  for (let index = 0; index < questionCount; index += 1) await missAndContinue(page);
}

function countImageFiles(page: Page) {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle('page-images', { create: true });
    let fileCount = 0;
    for await (const _fileName of directory.keys()) fileCount += 1;
    return fileCount;
  });
}

test.beforeEach(({ page }) => openApp(page));

test('acceptance 2: a second subject on Free opens the Paywall and is not created', async ({
  page,
}) => {
  await saveSecondSubject(page);

  await expect(page.getByRole('heading', { name: 'Dogear Pro' })).toBeVisible();
  await page.reload();
  await expect(getButton(page, /Biology/)).toBeVisible();
  await expect(getButton(page, /Chemistry/)).toBeHidden();
});

test('acceptance 8: saving a miss to a full Free loop opens the Paywall and leaves 30 items', async ({
  page,
}) => {
  test.slow();
  await saveNewSubject(page, 'Everything');
  await pressButton(page, 'Import');
  await missWholeQuiz(page, 20, SAMPLE_SUBJECTS.flatMap(({ notes }) => notes).join('\n\n'));
  await pressButton(page, 'Done');
  await pressButton(page, 'Import');
  await missWholeQuiz(page, 10);
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');

  await pressButton(page, 'Quick quiz');
  await missWholeQuiz(page, 5);
  await pressButton(page, 'Save to study loop');

  await expect(getText(page, 'Free holds 30 review items.')).toBeVisible();
  await page.reload();
  await openTab(page, 'Review');
  await expect(getText(page, '30 of 30 on Free')).toBeVisible();
});

test('acceptance 12: Delete all data empties Home and removes the image files', async ({
  page,
}) => {
  await saveNewSubject(page, 'Biology');
  await pressButton(page, 'Import');
  await pickFixtures(page, 'Photo or screenshot', ['printed-page.jpg']);
  await expect(getPageTextField(page)).not.toBeEmpty();
  await page.reload();
  await openTab(page, 'Settings');
  expect(await countImageFiles(page)).toBeGreaterThan(0);

  await pressButton(page, 'Delete all data');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete everything');

  await expect(getText(page, 'Add a subject to start.')).toBeVisible();
  expect(await countImageFiles(page)).toBe(0);
});

test('an offline purchase completes the blocked action when the connection returns', async ({
  page,
  context,
}) => {
  await serveAssetsOffline(page);
  await saveSecondSubject(page);
  await getText(page, 'Save 49%').waitFor();
  await context.setOffline(true);
  await pressButton(page, 'Continue with Yearly');
  await expect(getText(page, 'Will retry when online.')).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByRole('heading', { name: 'Chemistry' })).toBeVisible();
});

test('a subscription survives a reload', async ({ page }) => {
  await subscribeAndReload(page);

  await expect(getButton(page, /Locked/)).toHaveCount(0);
});

test('an expired subscription locks a subject', async ({ page }) => {
  await subscribeAndReload(page);

  await runDevCommand(page, 'advanceClock', 367 * minutesInDay);

  await expect(getButton(page, /Locked/)).toHaveCount(1);
});
