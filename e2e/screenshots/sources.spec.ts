import { getButton, openApp, pressButton, runDevCommand } from '../support/app';
import { grantPro } from '../support/billing';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { getPageTextField, pickFixtures } from '../support/import';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await runDevCommand(page, 'loadSampleLibrary');
  await pressButton(page, /Cell Biology/);
});

test('a source with questions', async ({ page }) => {
  await pressButton(page, /Lecture 4/);
  await getButton(page, 'Edit text').waitFor();
  await captureScreen(page, 'source-detail', { includesTablet: true });
  await pressButton(page, 'Edit text');
  await getPageTextField(page).fill('Ribosomes assemble proteins from amino acids.');
  await captureScreen(page, 'source-editor');
  await pressButton(page, 'Done');
  await getButton(page, 'Apply edits').waitFor();
  await captureScreen(page, 'source-editor-warning');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Back');
  await getButton(page, 'Finish editing').waitFor();
  await captureScreen(page, 'source-detail-draft');
  await pressButton(page, 'Delete source');
  await captureScreen(page, 'source-delete');
});

test('a source without questions, at the Free limit', async ({ page }) => {
  await pressButton(page, 'Import');
  await pickFixtures(page, 'PDF file', ['lecture-1.pdf']);
  await getPageTextField(page).waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, /lecture.1/i);
  await getButton(page, 'Edit text').waitFor();
  await captureScreen(page, 'source-detail-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Import');
  await getButton(page, 'Paste text').waitFor();
  await captureScreen(page, 'import-at-limit');
});

test('a locked source', async ({ page }) => {
  await grantPro(page);
  await pressButton(page, 'Import');
  await pickFixtures(page, 'PDF file', ['lecture-1.pdf', 'lecture-2.pdf', 'lecture-3.pdf']);
  await getPageTextField(page).waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, /Lecture 4/);
  await getButton(page, 'Edit text').waitFor();
  await runDevCommand(page, 'refundPro');
  await getButton(page, 'Unlock with Pro').waitFor();
  await captureScreen(page, 'source-detail-locked');
});
