import {randomUUID} from 'node:crypto';

import {createGroup} from '../../src/api/generated';
import {createMember, createPost, followMember} from '../support/api';
import {
  chooseFiles,
  getButton,
  getGroupByText,
  PHOTO_PATHS,
  pressDialogButton,
  signInAs,
} from '../support/app';
import {createConversation, emitMessages, sendText} from '../support/messaging';
import {expect, test} from '../support/test';

async function createSockClub() {
  const [owner, member] = await Promise.all([createMember('Chess'), createMember('Chess')]);
  const {data: group} = await createGroup({
    client: owner.client,
    body: {idempotencyKey: randomUUID(), name: 'Sock club', memberIds: [member.account.id]},
  });
  return {owner, member, group};
}

test('a photo is sent from a member’s profile', async ({page}) => {
  const [sender, recipient] = await Promise.all([createMember('Chess'), createMember('Chess')]);
  await signInAs(page, sender, `/users/${recipient.account.id}`);

  await getButton(page, 'Message').click();
  await getButton(page, 'Add a photo').click();
  await chooseFiles(getButton(page, 'Choose a photo'), PHOTO_PATHS[0]);
  await getButton(page, 'Send').click();

  await expect(getButton(page, /Photo from/).locator('img[src*="signature="]')).toBeVisible();
});

test('a shared post appears as a card in the conversation', async ({page}) => {
  const {sender, recipient, path} = await createConversation();
  await followMember(sender, recipient);
  const post = await createPost(await createMember('Yoga'), 'Crow pose at last');
  await signInAs(page, sender, `/posts/${post.id}`);

  await getButton(page, 'Share').click();
  await getButton(page, `Send to ${recipient.account.displayName}`).click();
  await expect(page.getByText('Sent', {exact: true})).toBeVisible();

  await page.goto(path);
  await expect(getButton(page, /Crow pose at last/)).toBeVisible();
});

test('a long press deletes the member’s own message', async ({page}) => {
  const {sender, conversationId, path} = await createConversation();
  await emitMessages(sender, conversationId, ['Wrong chat']);
  await signInAs(page, sender, path);

  await getGroupByText(page, 'Wrong chat').click({delay: 1000});
  await pressDialogButton(page, 'Delete message');
  await pressDialogButton(page, 'Delete');

  await expect(page.getByRole('group')).toHaveText(['Message deleted']);
});

test('a member creates a group and writes in it', async ({page}) => {
  const [owner, member] = await Promise.all([createMember('Chess'), createMember('Chess')]);
  await signInAs(page, owner, '/inbox');

  await getButton(page, 'New message').click();
  await getButton(page, 'New group').click();
  await page.getByLabel('Group name').fill('Sock club');
  await page.getByRole('searchbox', {name: 'Search by name or handle'}).fill(member.account.handle);
  await page.getByRole('checkbox', {name: `@${member.account.handle}`}).click();
  await getButton(page, 'Create group').click();
  await sendText(page, 'One pair each');

  await getButton(page, 'Back').click();
  await expect(getButton(page, /Sock club.*You: One pair each/)).toBeVisible();
});

test('renaming and adding show in the group’s history', async ({page}) => {
  const {member, group} = await createSockClub();
  const addedMember = await createMember('Chess');
  await followMember(member, addedMember);
  await signInAs(page, member, `/conversations/${group.id}`);

  await getButton(page, /Sock club/).click();
  await getButton(page, 'Rename group').click();
  await page.getByLabel('Group name').fill('Hat club');
  await pressDialogButton(page, 'Save');
  await getButton(page, 'Add members').click();
  await page.getByRole('checkbox').click();
  await getButton(page, 'Add 1 member').click();
  await expect(page.getByRole('heading', {name: 'Group info'})).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByText('You renamed the group to “Hat club”')).toBeVisible();
  await expect(page.getByText(`You added ${addedMember.account.displayName}`)).toBeVisible();
});

test('leaving a group removes it from the inbox', async ({page}) => {
  const {member} = await createSockClub();
  await signInAs(page, member, '/inbox');

  await getButton(page, /created the group/).click();
  await getButton(page, /Sock club 2 members/).click();
  await getButton(page, 'Leave group').click();
  await pressDialogButton(page, 'Leave group');

  await expect(page.getByRole('heading', {name: 'No messages yet'})).toBeVisible();
});
