import type { Page } from '@playwright/test';

/** Opens a fresh installation and skips the onboarding. */
export async function openApp(page: Page) {
  await page.goto('/');
  await pressButton(page, 'Skip');
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Covered screens stay in the document, so this matches visible text only. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** Runs one of the commands in `dev/commands.ts`. */
export function runDevCommand(page: Page, name: string, ...commandArguments: unknown[]) {
  return page.evaluate((command) => globalThis.dogear[command.name](...command.commandArguments), {
    name,
    commandArguments,
  });
}

/**
 * Keeps the app's images available offline, as a phone's bundle does. Call it well before going
 * offline, since an image request that is already in flight would still fail.
 */
export async function serveAssetsOffline(page: Page) {
  await page.route('/assets/**', async (route) => route.fulfill({ response: await route.fetch() }));
}
