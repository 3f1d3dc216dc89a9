import {randomUUID} from 'node:crypto';

import * as api from '../src/api/generated';
import {createMember, type Member} from './support/api';
import {chooseFiles, getButton, PHOTO_PATHS, pressDialogButton, signInAs} from './support/app';
import {expect, test} from './support/test';

async function createChannel(hobbyName = 'Chess') {
  const [owner, member] = await Promise.all([createMember(hobbyName), createMember(hobbyName)]);
  const {data: channel} = await api.createChannel({
    client: owner.client,
    body: {hobbyId: owner.account.hobbies[0].id, name: `Corner ${randomUUID()}`, description: ''},
  });
  return {owner, member, channel};
}

async function createThread({client}: Member, channelId: string, title: string) {
  await api.joinChannel({client, path: {channelId}});
  const body = {idempotencyKey: randomUUID(), title, body: ''};
  return (await api.createThread({client, path: {channelId}, body})).data;
}

test('a suggested channel joins the member’s list', async ({page}) => {
  const {owner, member, channel} = await createChannel('Weaving');
  await createThread(owner, channel.id, 'Warping alone');
  await signInAs(page, member);

  await page.getByRole('tab', {name: 'Channels'}).click();
  await getButton(page, `Join ${channel.name}`).click();

  await expect(getButton(page, /Warping alone/)).toBeVisible();
});

test('opening a channel clears its count of new threads', async ({page}) => {
  const {owner, member, channel} = await createChannel();
  await createThread(member, channel.id, 'Rook endings');
  await signInAs(page, owner, '/channels');

  await page.getByLabel('1 new thread').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /Rook endings \d+:\d\d/)).toBeVisible();
  await expect(page.getByLabel('1 new thread')).toBeHidden();
});

test('a member creates a channel and starts a thread with a photo', async ({page}) => {
  await signInAs(page, await createMember('Chess'), '/channels');

  await getButton(page, 'New channel').click();
  await page.getByLabel('Name').fill('Carved sets');

  await getButton(page, 'Create channel').click();
  await getButton(page, 'Start a thread').click();
  await page.getByLabel('Title').fill('My first knight');
  await chooseFiles(getButton(page, /Add photos/), PHOTO_PATHS[0]);
  await expect(getButton(page, 'Edit photo 1')).toBeVisible();
  await getButton(page, 'Post thread').click();

  await expect(page.getByRole('heading', {name: 'My first knight'})).toBeVisible();
  await expect(page.getByRole('img', {name: /Shared by/})).toBeVisible();
});

test('a nested reply reaches Activity and opens its thread', async ({page}) => {
  const {owner, member, channel} = await createChannel();
  const thread = await createThread(owner, channel.id, 'Best opening book?');
  await api.createThreadComment({
    client: member.client,
    path: {threadId: thread.id},
    body: {idempotencyKey: randomUUID(), body: 'Learn endings first'},
  });
  await signInAs(page, owner, '/inbox/activity');

  await getButton(page, /replied to your thread/).click();
  await getButton(page, `Reply to ${member.account.displayName}`).click();
  await page.getByLabel('Your reply').pressSequentially('Fair');
  await getButton(page, 'Send').click();

  await expect(page.getByRole('group')).toContainText(['Learn endings first', 'Fair']);
});

test('the owner pins an older thread above a newer one', async ({page}) => {
  const {owner, member, channel} = await createChannel();
  await createThread(member, channel.id, 'House rules');
  await createThread(member, channel.id, 'Blitz night');
  await signInAs(page, owner, `/channels/${channel.id}`);

  await getButton(page, /House rules/).click();
  await getButton(page, 'Thread options').click();
  await pressDialogButton(page, 'Pin to the top');
  await getButton(page, 'Back').click();

  const getButtonY = async (name: RegExp) => (await getButton(page, name).boundingBox()).y;
  await expect(async () =>
    expect(await getButtonY(/Pinned.*House rules/)).toBeLessThan(await getButtonY(/Blitz night/)),
  ).toPass();
});

test('the owner locks a thread', async ({page}) => {
  const {owner, member, channel} = await createChannel();
  await createThread(member, channel.id, 'House rules');
  await signInAs(page, owner, `/channels/${channel.id}`);

  await getButton(page, /House rules/).click();
  await getButton(page, 'Thread options').click();
  await pressDialogButton(page, 'Lock replies');

  await expect(page.getByText('This thread is closed to new replies.')).toBeVisible();
});

test('the owner removes another member’s thread', async ({page}) => {
  const {owner, member, channel} = await createChannel();
  await createThread(member, channel.id, 'Cheap watches');
  await signInAs(page, owner, `/channels/${channel.id}`);

  await getButton(page, /Cheap watches/).click();
  await getButton(page, 'Thread options').click();
  await pressDialogButton(page, 'Delete thread');
  await pressDialogButton(page, 'Delete');

  await expect(page.getByRole('heading', {name: 'No threads yet'})).toBeVisible();
});

test('a kept thread draft survives a restart', async ({page}) => {
  const {owner, channel} = await createChannel();
  await signInAs(page, owner, `/channels/${channel.id}/threads/new`);
  await page.getByLabel('Title', {exact: true}).fill('Crawling glaze');

  await getButton(page, 'Back').click();
  await pressDialogButton(page, 'Keep draft');
  await page.goto(`/channels/${channel.id}/threads/new`);

  await expect(page.getByLabel('Title', {exact: true})).toHaveValue('Crawling glaze');
});

test('the photo of a thread draft is posted after a restart', async ({page}) => {
  const {owner, channel} = await createChannel();
  await signInAs(page, owner, `/channels/${channel.id}/threads/new`);
  await page.getByLabel('Title', {exact: true}).fill('Crawling glaze');
  await chooseFiles(getButton(page, /Add photos/), PHOTO_PATHS[0]);
  await getButton(page, 'Edit photo 1').waitFor();

  await page.reload();
  await getButton(page, 'Post thread').click();

  await expect(page.getByRole('img', {name: /Shared by/})).toBeVisible();
});

test('a thread whose response was lost is not posted twice after a restart', async ({page}) => {
  const {owner, channel} = await createChannel();
  await signInAs(page, owner, `/channels/${channel.id}/threads/new`);
  await page.getByLabel('Title', {exact: true}).fill('Crawling glaze');
  await page.route('**/threads', route => route.fetch().then(() => route.abort()), {times: 1});
  await Promise.all([
    page.waitForEvent('requestfailed', request => request.method() === 'POST'),
    getButton(page, 'Post thread').click(),
  ]);

  await page.reload();
  await getButton(page, 'Post thread').click();
  await getButton(page, 'Thread options').waitFor();

  const {data: threads} = await api.listThreads({
    client: owner.client,
    path: {channelId: channel.id},
  });
  expect(threads.items).toHaveLength(1);
});
