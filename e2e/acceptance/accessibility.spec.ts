import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';

import { getButton, getText, openApp, openTab, pressButton, runDevCommand } from '../support/app';
import { grantPro } from '../support/billing';
import { expect, test } from '../support/fixtures';
import { generateQuiz, getPageTextField, pasteNotes } from '../support/import';
import { enterAnyResponse } from '../support/quiz';

/** Contrast is measured after the longest animation, since a fade blends the colours. */
const SETTLE_DELAY_MS = 300;

/** Waits for `readyLocator`, then scans its page in both colour schemes. */
async function expectNoSeriousViolations(readyLocator: Locator) {
  const page = readyLocator.page();
  await readyLocator.waitFor();
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    expect.soft(await listSeriousViolations(page), `${readyLocator} in ${colorScheme}`).toEqual([]);
  }
}

async function listSeriousViolations(page: Page) {
  // The app has no frames, so the scan needs no second page to collect its results in.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test('the screens of a first launch have no serious accessibility violation', async ({ page }) => {
  await page.goto('/');
  await expectNoSeriousViolations(getButton(page, 'Next'));
  await pressButton(page, 'Skip');
  await expectNoSeriousViolations(getText(page, 'Add a subject to start.'));
  await pressButton(page, 'Add a subject');
  await pressButton(page, 'Save');
  await expectNoSeriousViolations(getText(page, 'Give your subject a name.'));
});

test('Settings and the Paywall have no serious accessibility violation', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await expectNoSeriousViolations(getText(page, 'Dogear Free'));
  await pressButton(page, 'Delete all data');
  await expectNoSeriousViolations(page.getByRole('dialog'));
  await pressButton(page, 'Keep my data');
  await pressButton(page, 'Get Dogear Pro');
  await expectNoSeriousViolations(getButton(page, 'Continue with Yearly'));
});

test('the screens of a saved library have no serious accessibility violation', async ({ page }) => {
  await openApp(page);
  await runDevCommand(page, 'loadSampleLibrary');
  await grantPro(page);
  await expectNoSeriousViolations(getText(page, 'Your subjects'));
  await pressButton(page, /Cell Biology/);
  await expectNoSeriousViolations(getButton(page, 'Exam mode'));
  await pressButton(page, 'Exam mode');
  await expectNoSeriousViolations(getButton(page, 'Start exam'));
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Review');
  await expectNoSeriousViolations(getButton(page, 'Start review'));
  await openTab(page, 'Library');
  await expectNoSeriousViolations(page.getByLabel('Search your library'));
  await openTab(page, 'Analytics');
  await expectNoSeriousViolations(getText(page, 'Weakest sources'));
});

test('the screens of a quick quiz have no serious accessibility violation', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Quick quiz');
  await expectNoSeriousViolations(getButton(page, 'Paste text'));
  await pasteNotes(page);
  await expectNoSeriousViolations(getPageTextField(page));
  await pressButton(page, 'Generate questions');
  await expectNoSeriousViolations(getButton(page, 'Start quiz'));
  await pressButton(page, 'Back');
  await generateQuiz(page, { types: ['mcq'] });
  await enterAnyResponse(page);
  await expectNoSeriousViolations(getButton(page, 'Submit'));
  await pressButton(page, 'Submit');
  await expectNoSeriousViolations(getButton(page, 'Next'));
  await pressButton(page, 'Show source');
  await expectNoSeriousViolations(getButton(page, 'Report bad question'));
  await pressButton(page, 'Close sheet');
  await pressButton(page, 'Close quiz');
  await pressButton(page, 'End quiz');
  await expectNoSeriousViolations(getButton(page, 'Save to study loop'));
});
