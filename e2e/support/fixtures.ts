import { test as baseTest, expect } from '@playwright/test';

/** Fails a test that logs an error, throws in the page or sends a request beyond its own server. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
    });
    page.context().on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) {
        problems.push(`Outside request: ${request.url()}`);
      }
    });
    // Against a dev server, this keeps Fast Refresh from reloading the page during a test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});

    await runTest(page);

    expect(problems).toEqual([]);
    // A route handler that is still running would throw when the page closes.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});

export { expect };
