import type {Page} from '@playwright/test';

import {likePost} from '../../src/api/generated';
import {createComment, createMember, createPost} from '../support/api';
import {
  getArticleByText,
  getButton,
  getGroupByText,
  PHOTO_PATHS,
  pressDialogButton,
  signInAs,
} from '../support/app';
import {expect, test} from '../support/test';

async function createAuthorWithPost(mediaPaths: string[] = []) {
  const author = await createMember('Weaving');
  const {id: postId} = await createPost(author, 'Off the loom', mediaPaths);
  return {author, reader: await createMember('Chess'), postId, path: `/posts/${postId}`};
}

async function sendComment(page: Page, text: string) {
  await page.getByLabel('Your comment').fill(text);
  await getButton(page, 'Send').click();
}

test('a new comment shows and is counted', async ({page}) => {
  const {reader, path} = await createAuthorWithPost();
  await signInAs(page, reader, path);

  await sendComment(page, 'Lovely selvedge');

  await expect(getGroupByText(page, 'Lovely selvedge')).toBeVisible();
  await expect(page.getByRole('heading', {name: '1 comment'})).toBeVisible();
});

test('a reply starts with the handle and joins the earlier replies', async ({page}) => {
  const {author, reader, postId, path} = await createAuthorWithPost();
  const comment = await createComment(author, postId, 'Ask me anything');
  await createComment(author, postId, 'An earlier reply', comment.id);
  await signInAs(page, reader, path);

  await getButton(page, /^Reply to/).click();
  await page.keyboard.type('Which yarn?');
  await getButton(page, 'Send').click();

  await expect(page.getByRole('group')).toContainText([
    'Ask me anything',
    'An earlier reply',
    `@${author.account.handle} Which yarn?`,
  ]);
});

test('replies load a page at a time', async ({page}) => {
  const {author, postId, path} = await createAuthorWithPost();
  const comment = await createComment(author, postId, 'Progress notes');
  for (let index = 1; index <= 21; index += 1) {
    await createComment(author, postId, `Note ${index}.`, comment.id);
  }
  await signInAs(page, author, path);

  await getButton(page, 'View 21 replies').click();
  await getButton(page, 'View more replies').click();

  await expect(getGroupByText(page, 'Note 21.')).toBeVisible();
});

test('a suggested mention links to its profile', async ({page}) => {
  const {author, reader, path} = await createAuthorWithPost();
  const mention = `@${reader.account.handle}`;
  await signInAs(page, author, path);
  await page.getByLabel('Your comment').fill(mention.slice(0, -1));
  await getButton(page, mention).click();
  await getButton(page, 'Send').click();

  await page.getByRole('link', {name: mention}).click();

  await expect(page).toHaveURL(`/users/${reader.account.id}`);
});

test('a commenter edits their comment', async ({page}) => {
  const {reader, postId, path} = await createAuthorWithPost();
  await createComment(reader, postId, 'Lovley');
  await signInAs(page, reader, path);

  await getButton(page, 'Comment options').click();
  await pressDialogButton(page, 'Edit comment');
  await expect(page.getByLabel('Your comment')).toHaveValue('Lovley');
  await sendComment(page, 'Lovely');

  await expect(getGroupByText(page, 'Lovely')).toContainText('edited');
});

test('deleting a comment keeps the replies of others', async ({page}) => {
  const {author, reader, postId, path} = await createAuthorWithPost();
  const comment = await createComment(reader, postId, 'A question');
  await createComment(author, postId, 'An answer', comment.id);
  await signInAs(page, reader, path);

  await getButton(page, 'Comment options').click();
  await pressDialogButton(page, 'Delete comment');
  await pressDialogButton(page, 'Delete');

  await expect(page.getByText('This comment was deleted.')).toBeVisible();
  await expect(getButton(page, 'View 1 reply')).toBeVisible();
});

test('an author edits their caption', async ({page}) => {
  const {author, path} = await createAuthorWithPost();
  await signInAs(page, author, path);

  await getButton(page, 'Post options').click();
  await pressDialogButton(page, 'Edit post');
  await page.getByLabel('Caption', {exact: true}).fill('Washed and fringed');
  await getButton(page, 'Save').click();

  await expect(getArticleByText(page, 'Washed and fringed')).toContainText('edited');
});

test('the like count opens the likers', async ({page}) => {
  const {author, reader, postId, path} = await createAuthorWithPost();
  await likePost({client: reader.client, path: {postId}});
  await signInAs(page, author, path);

  await getButton(page, '1 like').click();

  await expect(page.getByText(`@${reader.account.handle}`)).toBeVisible();
});

test('a bookmarked post is in Saved', async ({page}) => {
  const {reader, path} = await createAuthorWithPost();
  await signInAs(page, reader, path);

  await getButton(page, 'Save post').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Your profile').click();
  await getButton(page, 'Saved').click();

  await expect(getArticleByText(page, 'Off the loom')).toBeVisible();
});

test('a tapped photo opens in a viewer that zooms with a pinch', async ({page, context}) => {
  const {reader, path} = await createAuthorWithPost(PHOTO_PATHS.slice(0, 1));
  await signInAs(page, reader, path);
  await page.getByRole('img', {name: /Shared by/}).click();
  const photo = page.locator('img[src$="large.webp"]');
  await expect(photo).toBeVisible();

  const browserSession = await context.newCDPSession(page);
  await browserSession.send('Input.synthesizePinchGesture', {
    x: 195,
    y: 422,
    scaleFactor: 3,
    gestureSourceType: 'touch',
  });

  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(500);
});
