import {likePost} from '../src/api/generated';
import {createComment, createMember, createPost, followMember} from './support/api';
import {getButton, signInAs} from './support/app';
import {expect, test} from './support/test';

test('the badge updates over the socket', async ({page}) => {
  const member = await createMember('Chess');
  await page.route('**/dev/push/**', route => route.abort());
  const socket = page.waitForEvent('websocket');
  const handshake = socket.then(connection =>
    connection.waitForEvent('framereceived', ({payload}) => String(payload).startsWith('40')),
  );
  await signInAs(page, member);
  await handshake;

  await followMember(await createMember('Chess'), member);

  await expect(getButton(page, 'Inbox, 1 new')).toBeVisible();
});

test('opening Activity clears the badge', async ({page}) => {
  const member = await createMember('Chess');
  await followMember(await createMember('Chess'), member);
  await signInAs(page, member);

  await getButton(page, 'Inbox, 1 new').click();
  await expect(page.getByText('started following you')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Inbox')).toBeVisible();
});

test('likes of one post are one row', async ({page}) => {
  const author = await createMember('Yoga');
  const post = await createPost(author, 'Crow pose');
  for (let index = 0; index < 3; index += 1) {
    await likePost({client: (await createMember('Chess')).client, path: {postId: post.id}});
  }

  await signInAs(page, author, '/inbox/activity');

  await expect(getButton(page, /liked your post/)).toContainText('and 2 others');
});

test('a reply opens its post with the replies showing', async ({page}) => {
  const author = await createMember('Yoga');
  const commenter = await createMember('Chess');
  const post = await createPost(author, 'Headstand');
  const comment = await createComment(commenter, post.id, 'How long did it take?');
  await createComment(author, post.id, 'Two years', comment.id);
  await signInAs(page, commenter, '/inbox/activity');

  await getButton(page, /replied to your comment/).click();

  await expect(page.getByRole('group')).toContainText(['How long did it take?', 'Two years']);
});

test('Back returns from a row’s subject to Activity', async ({page}) => {
  const member = await createMember('Chess');
  await followMember(await createMember('Chess'), member);
  await signInAs(page, member, '/inbox/activity');
  await getButton(page, /started following you/).click();
  await expect(page.getByRole('heading', {name: 'Profile'})).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', {name: 'Inbox'})).toBeVisible();
});
