import type { Page } from '@playwright/test';

import { pressButton } from './app';

/** Goes from Home to the new subject, or to the Paywall at the Free limit. */
export async function saveNewSubject(page: Page, name: string) {
  await pressButton(page, 'New subject');
  await page.getByLabel('Name').fill(name);
  await pressButton(page, 'Save');
}
