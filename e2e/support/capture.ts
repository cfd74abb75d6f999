import type { Page } from '@playwright/test';

const FRAME_INTERVAL_MS = 200;
const MAX_FRAME_COUNT = 10;

const PHONE = { name: 'phone', width: 390, height: 844 };
const SMALL_PHONE = { name: 'small', width: 320, height: 568 };
const TABLETS = [
  { name: 'landscape', width: 1280, height: 800 },
  { name: 'tablet', width: 820, height: 1180 },
];

/** Writes the current state to `screenshots/<size>-<scheme>/<name>.png`. */
export async function captureScreen(page: Page, name: string, { includesTablet = false } = {}) {
  // The page ends in its default state: phone size and the light scheme.
  for (const viewport of [...(includesTablet ? TABLETS : []), SMALL_PHONE, PHONE]) {
    await page.setViewportSize({ width: viewport.width, height: viewport.height });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await captureStableFrame(page, `screenshots/${viewport.name}-${colorScheme}/${name}.png`);
    }
  }
}

/** Captures until two consecutive frames are equal, which means that animations have ended. */
async function captureStableFrame(page: Page, path: string) {
  let previousFrame: Buffer | undefined;
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    await page.waitForFunction(() => [...document.images].every((image) => image.complete));
    const frame = await page.screenshot({ path, animations: 'disabled' });
    if (previousFrame?.equals(frame)) return;
    previousFrame = frame;
  }
}
