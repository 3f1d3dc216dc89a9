import type {Page, Request} from '@playwright/test';

import {pollUntil} from '../../src/utils/polling';

const MAX_ATTEMPT_COUNT = 200;
// An intercepted request that the app cancels can end without an event.
const REQUEST_TIMEOUT_MS = 3000;

/** Returns a function that captures `page` once it has loaded and two captures in a row are equal. */
export function createStableCapture(page: Page, waitsForResponses: boolean): () => Promise<Buffer> {
  const pendingRequests = new Set<Request>();
  page.on('request', request => {
    pendingRequests.add(request);
    setTimeout(() => pendingRequests.delete(request), REQUEST_TIMEOUT_MS);
  });
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));
  const loadingIndicators = page
    .getByRole('progressbar')
    .and(page.locator(':not([aria-valuemax])'));

  return async () => {
    let previousImage: Buffer | undefined;
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
      if (waitsForResponses) {
        await loadingIndicators.first().waitFor({state: 'hidden'});
        await pollUntil(
          async () => pendingRequests.size,
          requestCount => requestCount === 0,
          REQUEST_TIMEOUT_MS,
        );
      }
      const image = await page.screenshot({animations: 'disabled'});
      if (previousImage?.equals(image)) {
        return image;
      }
      previousImage = image;
    }
    throw new Error(`${page.url()} was still changing after ${MAX_ATTEMPT_COUNT} captures`);
  };
}
