import type { Page } from '@playwright/test';

const SETTLE_DELAY_MS = 450;

const PHONE = { name: 'phone', width: 390, height: 844 };
const SMALL_PHONE = { name: 'small', width: 320, height: 568 };
const TABLET = { name: 'tablet', width: 820, height: 1180 };

/** Writes the current state to `screenshots/<size>-<scheme>/<name>.png`. */
export async function captureScreen(page: Page, name: string, { includesTablet = false } = {}) {
  // The page ends in its default state: phone size and the light scheme.
  for (const viewport of [...(includesTablet ? [TABLET] : []), SMALL_PHONE, PHONE]) {
    await page.setViewportSize({ width: viewport.width, height: viewport.height });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: `screenshots/${viewport.name}-${colorScheme}/${name}.png` });
    }
  }
}
