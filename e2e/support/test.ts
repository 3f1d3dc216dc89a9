import {type BrowserContext, expect, type Page, test as baseTest} from '@playwright/test';

import {listSeriousViolations} from '../../scripts/accessibility';

// Chromium logs every failed request, including those that a test causes on purpose.
const FAILED_REQUEST_PATTERN = /^(Failed to load resource|WebSocket connection to .* failed)/;

function collectErrors(context: BrowserContext): string[] {
  const errors: string[] = [];
  context.on('weberror', error => errors.push(String(error.error())));
  context.on('console', message => {
    if (message.type() === 'error' && !FAILED_REQUEST_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });
  return errors;
}

/** `otherPage` is a second browser, with its own storage. */
export const test = baseTest.extend<{
  failOnConsoleError: void;
  failOnAccessibilityViolation: void;
  otherPage: Page;
}>({
  failOnConsoleError: [
    async ({context}, runTest) => {
      const errors = collectErrors(context);
      await runTest();
      expect(errors).toEqual([]);
    },
    {auto: true},
  ],
  failOnAccessibilityViolation: [
    async ({page}, runTest) => {
      await runTest();
      // A test can end during a fade. `npm run screenshots` checks the contrast.
      expect(await listSeriousViolations(page, ['color-contrast'])).toEqual([]);
    },
    {auto: true},
  ],
  otherPage: async ({browser}, runTest) => {
    const context = await browser.newContext();
    const errors = collectErrors(context);
    await runTest(await context.newPage());
    await context.close();
    expect(errors).toEqual([]);
  },
});

export {expect};
