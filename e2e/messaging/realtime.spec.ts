import {blockUser} from '../../src/api/generated';
import {getButton, getGroupByText, signInAs} from '../support/app';
import {createConversation, emitMessages, interceptSocket, sendText} from '../support/messaging';
import {expect, test} from '../support/test';

test('two browsers exchange typing, messages and read marks', async ({page, otherPage}) => {
  const {sender, recipient, path} = await createConversation();
  await Promise.all([signInAs(page, sender, path), signInAs(otherPage, recipient, '/inbox')]);

  await sendText(page, 'Is it watertight?');
  await expect(getGroupByText(page, 'Is it watertight?').getByLabel('Sent')).toBeVisible();

  await getButton(otherPage, /Is it watertight\?/).click();
  await expect(getGroupByText(page, 'Is it watertight?').getByLabel('Read')).toBeVisible();

  await otherPage.getByLabel('Your message').fill('Yes');
  await expect(page.getByText('typing…')).toBeVisible();

  await sendText(otherPage, 'Yes, it is glazed inside');
  await expect(getGroupByText(page, 'Yes, it is glazed inside')).toBeVisible();
});

test('a conversation continues across a dropped connection', async ({page, otherPage}) => {
  const {sender, recipient, path} = await createConversation();
  const socket = await interceptSocket(page);
  await Promise.all([signInAs(page, recipient, path), signInAs(otherPage, sender, path)]);
  await sendText(page, 'Before');
  await expect(getGroupByText(otherPage, 'Before')).toBeVisible();

  await socket.dropConnection();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await page.getByLabel('Your message').fill('Typed while disconnected');
  await expect(getButton(page, 'Send')).toBeDisabled();
  for (const text of ['One', 'Two', 'Three']) {
    await sendText(otherPage, text);
  }
  socket.allowConnection();

  // The list is inverted, so the document has the newest message first.
  await expect(page.getByRole('group')).toHaveText([/Three/, /Two/, /One/, /Before/]);
  await expect(getGroupByText(otherPage, 'Three').getByLabel('Read')).toBeVisible();
  await expect(page.getByLabel('Your message')).toHaveValue('Typed while disconnected');
  await expect(getGroupByText(otherPage, 'Typed while disconnected')).toBeHidden();

  await otherPage.getByLabel('Your message').fill('Four');
  await expect(page.getByText('typing…')).toBeVisible();
});

test('reading on one device clears the badge on another', async ({page, otherPage}) => {
  const {sender, recipient, conversationId, path} = await createConversation();
  await emitMessages(sender, conversationId, ['One', 'Two']);
  await signInAs(page, recipient);
  await expect(getButton(page, 'Inbox, 2 new')).toBeVisible();

  await signInAs(otherPage, recipient, path);

  await expect(getButton(page, 'Inbox')).toBeVisible();
});

test('a blocked member’s message is refused', async ({page}) => {
  const {sender, recipient, path} = await createConversation();
  await signInAs(page, sender, path);
  await sendText(page, 'Before the block');
  await expect(page.getByLabel('Sent')).toBeVisible();
  await blockUser({client: recipient.client, path: {userId: sender.account.id}});

  await sendText(page, 'After the block');

  await expect(getGroupByText(page, 'After the block').getByLabel('Not sent')).toBeVisible();
  await expect(page.getByText('You can’t reply to this conversation.')).toBeVisible();
});

test('the reading position holds when a message arrives', async ({page}) => {
  const {sender, recipient, conversationId, path} = await createConversation();
  const texts = Array.from({length: 45}, (_, index) => `Row ${index + 1} done`);
  await emitMessages(sender, conversationId, texts);
  await signInAs(page, recipient, path);
  const firstBubble = getGroupByText(page, 'Row 1 done');
  await getGroupByText(page, 'Row 45 done').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1000);
    await expect(firstBubble).toBeInViewport({timeout: 300});
  }).toPass({intervals: [50]});
  const expectedBox = await firstBubble.boundingBox();

  await emitMessages(sender, conversationId, ['Cast off']);

  await expect(getButton(page, 'New messages')).toBeVisible();
  expect(await firstBubble.boundingBox()).toEqual(expectedBox);
  await getButton(page, 'New messages').click();
  await expect(getGroupByText(page, 'Cast off')).toBeInViewport();
});
