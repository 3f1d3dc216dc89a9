import {randomUUID} from 'node:crypto';

import {API_BASE_URL, createMember, createPost} from './support/api';
import {getArticleByText, signInAs} from './support/app';
import {expect, test} from './support/test';

const POST_COUNT = 1000;
const PAGE_SIZE = 20;
const MAX_MOUNTED_CARD_COUNT = 40;
const MAX_HEAP_GROWTH_BYTES = 40 * 2 ** 20;

test('scrolling 1,000 posts keeps the mounted cards and the heap bounded', async ({page}) => {
  test.slow();
  const member = await createMember('Macramé');
  const post = await createPost(member, 'A template');
  await page.route(`${API_BASE_URL}/feed*`, route => {
    const startIndex = Number(new URL(route.request().url()).searchParams.get('cursor'));
    const endIndex = startIndex + PAGE_SIZE;
    const items = Array.from({length: PAGE_SIZE}, (_, index) => ({
      ...post,
      id: randomUUID(),
      caption: `Post ${startIndex + index + 1}`,
    }));
    return route.fulfill({
      json: {items, nextCursor: endIndex < POST_COUNT ? String(endIndex) : null},
    });
  });
  const devTools = await page.context().newCDPSession(page);
  async function measureHeapBytes() {
    await devTools.send('HeapProfiler.collectGarbage');
    return (await devTools.send('Runtime.getHeapUsage')).usedSize;
  }
  await signInAs(page, member);
  await page.getByRole('article').first().hover();
  const initialHeapBytes = await measureHeapBytes();

  while (!(await getArticleByText(page, `Post ${POST_COUNT}`).isVisible())) {
    await page.mouse.wheel(0, 2000);
  }

  expect(await page.getByRole('article').count()).toBeLessThan(MAX_MOUNTED_CARD_COUNT);
  expect((await measureHeapBytes()) - initialHeapBytes).toBeLessThan(MAX_HEAP_GROWTH_BYTES);
});
