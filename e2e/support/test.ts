import {expect, test as baseTest} from '@playwright/test';

// Chromium logs every failed request, including those that a test causes on purpose.
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;

export const test = baseTest.extend<{failOnConsoleError: void}>({
  failOnConsoleError: [
    async ({context}, runTest) => {
      const errors: string[] = [];
      context.on('weberror', error => errors.push(String(error.error())));
      context.on('console', message => {
        if (message.type() === 'error' && !FAILED_REQUEST_PATTERN.test(message.text())) {
          errors.push(message.text());
        }
      });
      await runTest();
      expect(errors).toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};
