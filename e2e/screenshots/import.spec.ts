import { truncate, writeFile } from 'node:fs/promises';

import { getButton, getText, openApp, pressButton, runDevCommand } from '../support/app';
import { grantPro } from '../support/billing';
import { captureScreen } from '../support/capture';
import { injectDatabaseFault } from '../support/database-faults';
import { test } from '../support/fixtures';
import { generateQuiz, getPageTextField, pasteNotes, pickFixtures } from '../support/import';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Quick quiz');
});

test('pasted notes', async ({ page }) => {
  await getButton(page, 'Paste text').waitFor();
  await captureScreen(page, 'import', { includesTablet: true });
  await pressButton(page, 'Paste text');
  await getButton(page, 'Use sample notes').waitFor();
  await captureScreen(page, 'paste-empty');
  await pressButton(page, 'Use sample notes');
  await captureScreen(page, 'paste');
  await page.getByRole('textbox', { name: 'Your notes' }).fill('word '.repeat(21_000));
  await captureScreen(page, 'paste-too-long');
  await pressButton(page, 'Continue');
  await getPageTextField(page).waitFor();
  await captureScreen(page, 'extraction-pasted');
  await pressButton(page, 'Generate questions');
  await getButton(page, 'Start quiz').waitFor();
  await captureScreen(page, 'generation-settings', { includesTablet: true });
  await page.evaluate(injectDatabaseFault, { mode: 'stall', sqlFragment: 'INSERT' } as const);
  await pressButton(page, 'Start quiz');
  await getText(page, '10 of 10 questions ready').waitFor();
  await captureScreen(page, 'generation-progress');
});

test('notes that give fewer questions than requested', async ({ page }) => {
  await pasteNotes(page, 'Ribosomes assemble proteins. Lysosomes digest worn-out organelles.');
  await generateQuiz(page);
  await getText(page, /Generated \d of 10/).waitFor();
  await captureScreen(page, 'generation-shortfall');
});

test('notes that give no question', async ({ page }) => {
  await pasteNotes(page, 'remember to bring it along next time');
  await pressButton(page, 'Generate questions');
  await pressButton(page, 'Start quiz');
  await getText(page, 'No questions found.').waitFor();
  await captureScreen(page, 'generation-no-questions');
});

test('a photo', async ({ page }) => {
  await pickFixtures(page, 'Photo or screenshot', ['blank.png']);
  await getText(page, 'No readable text found.').waitFor();
  await captureScreen(page, 'extraction-no-text');
  await pickFixtures(page, 'Try another photo', ['printed-page.jpg']);
  await getPageTextField(page).waitFor();
  await captureScreen(page, 'extraction-photo', { includesTablet: true });
  await generateQuiz(page);
  await pressButton(page, 'I don’t know');
  await pressButton(page, 'Show source');
  await getButton(page, 'View page').waitFor();
  await captureScreen(page, 'excerpt-sheet-photo');
  await pressButton(page, 'View page');
  await captureScreen(page, 'page-viewer');
});

test('a scan of several pages', async ({ page }) => {
  await grantPro(page);
  await pickFixtures(page, 'Camera scan', ['printed-page.jpg']);
  await pickFixtures(page, 'Scan another page', ['blank.png']);
  await getButton(page, 'Read 2 pages').waitFor();
  await captureScreen(page, 'import-scan');
  await pressButton(page, 'Read 2 pages');
  await pressButton(page, 'Page 2, empty');
  await captureScreen(page, 'extraction-empty-page');
});

test('a scan that a restart interrupts', async ({ page }) => {
  await grantPro(page);
  await pickFixtures(page, 'Camera scan', ['printed-page.jpg']);
  await pickFixtures(page, 'Scan another page', ['printed-page.jpg']);
  await getButton(page, 'Read 2 pages').waitFor();
  await page.reload();
  await getButton(page, /Continue your scan/).waitFor();
  await captureScreen(page, 'home-scan-draft');
  await pressButton(page, /Continue your scan/);
  await getButton(page, 'Read 2 pages').waitFor();
  await captureScreen(page, 'import-scan-resumed');
  await pressButton(page, 'Discard scan');
  await captureScreen(page, 'import-scan-discard');
  await pressButton(page, 'Keep scan');
  await pressButton(page, 'Remove page 2');
  await runDevCommand(page, 'refundPro');
  await getText(page, /Pick up where you left off/).waitFor();
  await captureScreen(page, 'import-scan-resumed-free');
});

test('a batch of PDFs', async ({ page }) => {
  await grantPro(page);
  await pressButton(page, /Import up to 20/);
  await captureScreen(page, 'import-batch');
  await pickFixtures(page, /Several PDFs/, [
    'sixty-pages.pdf',
    'password-protected.pdf',
    'damaged.pdf',
  ]);
  await page.getByLabel('Last page').fill('55');
  await captureScreen(page, 'import-range-invalid');
  await page.getByLabel('First page').fill('48');
  await captureScreen(page, 'import-range');
  await pressButton(page, 'Read 8 pages');
  await getPageTextField(page).waitFor();
  await captureScreen(page, 'extraction-batch', { includesTablet: true });
  await page.getByRole('tab', { name: 'password' }).click();
  await captureScreen(page, 'extraction-password');
  await page.getByRole('tab', { name: 'damaged' }).click();
  await captureScreen(page, 'extraction-damaged');
});

test('an import that a restart cuts off', async ({ page }) => {
  // Without a response for the recognition worker, the import stays in progress.
  await page.context().route('**/worker.min.js', () => {});
  await pickFixtures(page, 'Photo or screenshot', ['printed-page.jpg']);
  await getText(page, 'Page 1 of 1').waitFor();
  await captureScreen(page, 'import-progress');
  await page.reload();
  await pressButton(page, /Continue with/);
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'extraction-interrupted');
});

test('too many files', async ({ page }) => {
  await grantPro(page);
  await pickFixtures(page, 'PDF file', Array(21).fill('lecture-1.pdf'));
  await getButton(page, 'Choose again').waitFor();
  await captureScreen(page, 'import-too-many');
});

test('a file that is too large', async ({ page }, testInfo) => {
  const filePath = testInfo.outputPath('Atlas of anatomy.pdf');
  await writeFile(filePath, '');
  await truncate(filePath, 201_000_000);
  await pickFixtures(page, 'PDF file', [filePath]);
  await getButton(page, 'Choose again').waitFor();
  await captureScreen(page, 'import-too-large');
});

test('a denied camera permission', async ({ page }) => {
  await runDevCommand(page, 'denyCamera');
  await pressButton(page, 'Camera scan');
  await getButton(page, 'Open settings').waitFor();
  await captureScreen(page, 'import-camera-denied');
});

test('a device without text recognition', async ({ page }) => {
  await page.route('**/tesseract.min.js', (route) =>
    route.fulfill({ contentType: 'text/javascript', body: '' }),
  );
  await pickFixtures(page, 'Photo or screenshot', ['printed-page.jpg']);
  await getButton(page, 'Import something else').waitFor();
  await captureScreen(page, 'extraction-unsupported');
});

test('a full disk', async ({ page }) => {
  await page.context().route('**/file.worker.js', (route) =>
    route.fulfill({
      contentType: 'text/javascript',
      body: `onmessage = ({ ports: [replyPort] }) =>
        replyPort.postMessage({ error: new DOMException('', 'QuotaExceededError') });`,
    }),
  );
  await pickFixtures(page, 'Photo or screenshot', ['printed-page.jpg']);
  await getButton(page, 'Type the text instead').waitFor();
  await captureScreen(page, 'extraction-disk-full');
});
