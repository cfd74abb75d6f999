import type { Page } from '@playwright/test';

import { runDevCommand } from './app';

/** Gives the learner a yearly subscription without going through the Paywall. */
export function grantPro(page: Page) {
  return runDevCommand(page, 'grantPro');
}
