import type {Page} from '@playwright/test';

import {likePost} from '../src/api/generated';
import {API_BASE_URL, createMember, createPost, listOwnPosts} from './support/api';
import {
  chooseFiles,
  getArticleByText,
  getButton,
  PHOTO_PATHS,
  pressDialogButton,
  signInAs,
} from './support/app';
import {expect, test} from './support/test';

const UPLOAD_URL_PATTERN = `${API_BASE_URL}/dev/storage/uploads/**`;

async function openComposer(page: Page, hobby = 'Whittling') {
  const author = await createMember(hobby);
  await signInAs(page, author);
  await getButton(page, 'New post').click();
  return author;
}

async function addPhotos(page: Page, count: number) {
  await chooseFiles(getButton(page, 'Open photo library'), PHOTO_PATHS.slice(0, count));
  await expect(getButton(page, 'Open photo library')).toBeEnabled();
}

async function writeDraft(page: Page, caption: string, photoCount: number) {
  await addPhotos(page, photoCount);
  await page.getByLabel('Caption', {exact: true}).fill(caption);
  await getButton(page, /^Hobby/).click();
  await page.getByRole('radio').first().click();
  await page.getByRole('dialog').waitFor({state: 'detached'});
}

async function submitAndLoseResponse(page: Page) {
  await page.route(
    `${API_BASE_URL}/posts`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await getButton(page, 'Post').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
}

test('published photos reach the feed of another member', async ({page}) => {
  await openComposer(page, 'Pottery');
  await writeDraft(page, 'Out of the kiln #moonjar', 2);

  await getButton(page, 'Post').click();
  await expect(getArticleByText(page, 'Out of the kiln')).toBeVisible();
  await signInAs(page, await createMember('Pottery'));

  const photo = getArticleByText(page, 'Out of the kiln')
    .locator('img[src$="medium.webp"]')
    .first();
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});

test('a new post shows first although another ranks higher', async ({page}) => {
  const otherAuthor = await createMember('Origami');
  const likedPost = await createPost(otherAuthor, 'Higher rank');
  await likePost({client: otherAuthor.client, path: {postId: likedPost.id}});
  await openComposer(page, 'Origami');
  await writeDraft(page, 'Just published', 1);

  await getButton(page, 'Post').click();

  await expect(async () => {
    const newCard = await getArticleByText(page, 'Just published').boundingBox();
    const likedCard = await getArticleByText(page, 'Higher rank').boundingBox();
    expect(newCard.y).toBeLessThan(likedCard.y);
  }).toPass();
});

test('of eleven chosen photos ten are kept, and one more is refused', async ({page}) => {
  await openComposer(page);
  const notice = page.getByText('A post can have up to 10 photos or one video.');
  await addPhotos(page, 11);
  await expect(notice).toBeVisible();
  await expect(notice).toBeHidden();

  await getButton(page, 'Open photo library').click();

  await expect(notice).toBeVisible();
  await expect(page.getByText('10 of 10 photos')).toBeVisible();
});

test('a moved photo keeps its description', async ({page}) => {
  const author = await openComposer(page);
  await writeDraft(page, 'Reordered', 2);

  await getButton(page, 'Edit photo 2').click();
  await page.getByLabel('Description').fill('A spoon');
  await pressDialogButton(page, 'Move earlier');
  await pressDialogButton(page, 'Done');
  await getButton(page, 'Post').click();

  await expect(getArticleByText(page, 'Reordered')).toBeVisible();
  const [post] = await listOwnPosts(author);
  expect(post.media.map(item => item.altText)).toEqual(['A spoon', '']);
});

test('a draft can be published after a restart', async ({page}) => {
  await openComposer(page);
  await writeDraft(page, 'Written before the restart', 2);

  await page.reload();
  await getButton(page, 'Post').click();

  await expect(getArticleByText(page, 'Written before the restart')).toContainText('1/2');
});

test('another account on the device does not see the draft', async ({page}) => {
  await openComposer(page);
  await writeDraft(page, 'Private draft', 1);

  await openComposer(page);

  await expect(page.getByLabel('Caption', {exact: true})).toHaveValue('');
});

test('a discarded draft is gone', async ({page}) => {
  await openComposer(page);
  await writeDraft(page, 'Never mind', 1);

  await getButton(page, 'Cancel').click();
  await pressDialogButton(page, 'Discard');
  await getButton(page, 'New post').click();

  await expect(page.getByText('0 of 10 photos')).toBeVisible();
});

test('Retry publishes after a failed upload', async ({page}) => {
  await openComposer(page);
  await writeDraft(page, 'Second attempt', 2);
  await page.route(UPLOAD_URL_PATTERN, route => route.abort(), {times: 1});
  await getButton(page, 'Post').click();

  await getButton(page, 'Retry').click();

  await expect(getArticleByText(page, 'Second attempt')).toContainText('1/2');
});

test('Retry after a lost response leaves one post', async ({page}) => {
  const author = await openComposer(page);
  await writeDraft(page, 'Only once', 1);
  await submitAndLoseResponse(page);

  await getButton(page, 'Retry').click();

  await expect(getArticleByText(page, 'Only once')).toBeVisible();
  expect(await listOwnPosts(author)).toHaveLength(1);
});

test('an edit after a lost response replaces the first post', async ({page}) => {
  const author = await openComposer(page);
  await writeDraft(page, 'With a typo', 1);
  await submitAndLoseResponse(page);

  await page.getByLabel('Caption', {exact: true}).fill('Corrected');
  await getButton(page, 'Retry').click();

  await expect(getArticleByText(page, 'Corrected')).toBeVisible();
  expect(await listOwnPosts(author)).toMatchObject([{caption: 'Corrected'}]);
});

test('a photo that the server cannot read keeps the draft', async ({page}) => {
  await openComposer(page);
  await writeDraft(page, 'Damaged in transit', 1);
  const uploadUrlRequest = page.waitForRequest(`${API_BASE_URL}/media/upload-url`);
  await page.route(UPLOAD_URL_PATTERN, async route => {
    const {byteSize} = (await uploadUrlRequest).postDataJSON();
    await route.fulfill({response: await route.fetch({postData: Buffer.alloc(byteSize)})});
  });

  await getButton(page, 'Post').click();

  await expect(page.getByRole('alert')).toContainText('Photo 1 didn’t work');
  await expect(page.getByLabel('Caption', {exact: true})).toHaveValue('Damaged in transit');
});
