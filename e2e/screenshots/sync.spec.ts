import type { Page } from '@playwright/test';

import versionOneFile from '../../test/fixtures/sync-file-version-1.json';
import { getText, openApp, openTab, pressButton, runDevCommand } from '../support/app';
import { grantPro } from '../support/billing';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

/** Replaces the fake cloud's content with one file from another device. */
function writeCloudFile(page: Page, fileName: string, content: unknown) {
  return page.evaluate(
    async (cloudJson) => {
      const directory = await navigator.storage.getDirectory();
      const handle = await directory.getFileHandle('dev-cloud.json', { create: true });
      const stream = await handle.createWritable();
      await stream.write(cloudJson);
      await stream.close();
    },
    JSON.stringify({ [fileName]: JSON.stringify(content) }),
  );
}

function pressSyncToggle(page: Page) {
  return page.getByRole('switch', { name: /Sync progress/ }).click();
}

/** A clock event stands for a return to the foreground. */
function triggerSync(page: Page) {
  return runDevCommand(page, 'advanceClock', 0);
}

async function expectAndCapture(page: Page, expectedText: string | RegExp, name: string) {
  await expect(getText(page, expectedText)).toBeVisible();
  await captureScreen(page, name);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await grantPro(page);
  await openTab(page, 'Settings');
});

test('sync states', async ({ page }) => {
  await expectAndCapture(page, 'Through your own iCloud', 'sync-off');

  await runDevCommand(page, 'setSyncMode', 'stalled');
  await pressSyncToggle(page);
  await expectAndCapture(page, 'Syncing…', 'sync-syncing');

  await runDevCommand(page, 'setSyncMode', 'failing');
  await expectAndCapture(page, 'Will retry when online.', 'sync-error');

  await runDevCommand(page, 'setSyncMode', 'unavailable');
  await pressButton(page, 'Try again');
  await expectAndCapture(page, 'Not signed in', 'sync-unavailable');

  await runDevCommand(page, 'setSyncMode', 'working');
  await pressButton(page, 'Try again');
  await expectAndCapture(page, /Last synced/, 'sync-idle');

  await runDevCommand(page, 'refundPro');
  await expect(getText(page, 'Dogear Free')).toBeVisible();
  await expectAndCapture(page, 'Paused without Pro', 'sync-paused');
});

test('files from another device', async ({ page }) => {
  await writeCloudFile(page, 'progress.tablet_1.8.json', versionOneFile);
  await pressSyncToggle(page);
  await expectAndCapture(page, /Progress on 2 questions/, 'sync-unmatched');

  await writeCloudFile(page, 'progress.tablet_1.9.json', 'damaged');
  await triggerSync(page);
  await expectAndCapture(page, /couldn’t be read/, 'sync-unreadable-file');

  await writeCloudFile(page, 'progress.tablet_1.9.json', { version: 2 });
  await triggerSync(page);
  await expectAndCapture(page, /newer Dogear/, 'sync-newer-version');

  await openTab(page, 'Home');
  await pressButton(page, /Biologie générale/);
  await pressButton(page, 'Edit subject');
  await pressButton(page, 'Delete subject');
  await expectAndCapture(page, /other devices too/, 'sync-delete-confirmation');
});
