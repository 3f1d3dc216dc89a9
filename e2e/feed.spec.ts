import type {Page} from '@playwright/test';

import {createMember, createPost, listOwnPosts} from './support/api';
import {
  disconnectApi,
  getArticleByText,
  getButton,
  PHOTO_PATHS,
  pressDialogButton,
  signInAs,
  waitForStoredText,
} from './support/app';
import {expect, test} from './support/test';

const OFFLINE_BANNER = 'You’re offline. Showing saved posts.';

/** Opens the feed of a new member of `hobby`, in which another member has published `captions`. */
async function openFeed(page: Page, hobby: string, captions: string[], photoPaths: string[] = []) {
  const author = await createMember(hobby);
  for (const caption of captions) {
    await createPost(author, caption, photoPaths);
  }
  await signInAs(page, await createMember(hobby));
  await expect(
    page.getByRole('article').or(page.getByText('Follow hobbies or creators')).first(),
  ).toBeVisible();
  return author;
}

function generateCaptions(count: number) {
  return Array.from({length: count}, (_, index) => `Post number ${index + 1}.`);
}

async function scrollFeed(page: Page, distance: number) {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, distance);
}

test('a new Knitting post appears for a knitter after a refresh', async ({page}) => {
  const author = await openFeed(page, 'Knitting', []);
  await createPost(author, 'Yoke finished at last');

  await page.getByRole('tab', {name: 'Feed'}).click();

  await expect(getArticleByText(page, 'Yoke finished at last')).toBeVisible();
});

test('a new post is offered without moving the list', async ({page}) => {
  await page.clock.install();
  const author = await openFeed(page, 'Kites', ['First flight']);
  await createPost(author, 'Second flight');

  await page.clock.fastForward('02:00');
  await expect(getButton(page, 'New posts')).toBeVisible();
  await expect(getArticleByText(page, 'Second flight')).toBeHidden();
  await getButton(page, 'New posts').click();

  await expect(getArticleByText(page, 'Second flight')).toBeVisible();
});

test('a hobby tile shows only that hobby', async ({page}) => {
  await createPost(await createMember('Bonsai'), 'Repotted the juniper');
  await createPost(await createMember('Tea'), 'First flush');
  await signInAs(page, await createMember('Bonsai', 'Tea'));

  await page.getByRole('tab', {name: 'Tea'}).click();

  await expect(page.getByRole('article')).toHaveText([/First flush/]);
});

test('the empty feed leads to Trending', async ({page}) => {
  await openFeed(page, 'Darts', []);

  await getButton(page, 'See what’s trending').click();

  await expect(page.getByRole('heading', {name: 'Trending'})).toBeVisible();
});

test('scrolling loads the next page', async ({page}) => {
  await openFeed(page, 'Poetry', generateCaptions(25));

  await expect(async () => {
    await scrollFeed(page, 2000);
    await expect(getArticleByText(page, 'Post number 1.')).toBeInViewport({timeout: 500});
  }).toPass();
});

test('the bars leave with the scroll and return when it reverses', async ({page}) => {
  await openFeed(page, 'Zines', generateCaptions(15));

  await scrollFeed(page, 600);
  await expect(getButton(page, 'New post')).not.toBeInViewport();
  await scrollFeed(page, -100);

  await expect(getButton(page, 'New post')).toBeInViewport();
});

test('the reading position survives a visit to a post', async ({page}) => {
  await openFeed(page, 'Comics', generateCaptions(15));
  await scrollFeed(page, 1200);
  await getButton(getArticleByText(page, 'Post number 5.'), /^Comment/).click();

  await getButton(page, 'Back').click();

  await expect(getArticleByText(page, 'Post number 5.')).toBeInViewport();
});

test('a double tap likes a post', async ({page}) => {
  const author = await openFeed(page, 'Fossils', ['An ammonite'], PHOTO_PATHS.slice(0, 1));

  await page.getByRole('img', {name: /Shared by/}).dblclick({delay: 30});

  await expect(getButton(page, /^Unlike/)).toBeVisible();
  await expect.poll(async () => (await listOwnPosts(author))[0].likeCount).toBe(1);
});

test('the carousel counts its photos', async ({page}) => {
  await openFeed(page, 'Mosaics', ['Three stages'], PHOTO_PATHS.slice(0, 3));

  await page.getByRole('article').hover();
  await page.mouse.wheel(390, 0);

  await expect(page.getByText('2/3')).toBeVisible();
});

test('a long caption expands', async ({page}) => {
  await openFeed(page, 'Journaling', ['One\nTwo\nThree\nFour\n#five']);
  const lastLine = page.getByText('#five', {exact: true});
  await expect(lastLine).not.toBeInViewport();

  await getButton(page, 'Show the whole caption').click();

  await expect(lastLine).toBeInViewport();
});

test('an author deletes their post', async ({page}) => {
  const author = await createMember('Banjo');
  await createPost(author, 'Out of tune');
  await signInAs(page, author);

  await getButton(page, 'Post options').click();
  await pressDialogButton(page, 'Delete post');
  await pressDialogButton(page, 'Delete');

  await expect(page.getByText('Post deleted')).toBeVisible();
  await expect(getArticleByText(page, 'Out of tune')).toBeHidden();
});

test('cached posts show under the offline banner after a restart without a network', async ({
  page,
}) => {
  await openFeed(page, 'Kayaking', ['Flat water today']);
  await waitForStoredText(page, 'Flat water today');

  await disconnectApi(page);
  await page.reload();

  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(getArticleByText(page, 'Flat water today')).toBeVisible();
});

test('the offline banner follows airplane mode', async ({page, context}) => {
  await openFeed(page, 'Drones', []);

  await context.setOffline(true);
  await expect(page.getByText('You’re offline.')).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByText('You’re offline.')).toBeHidden();
});
