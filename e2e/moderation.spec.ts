import * as api from '../src/api/generated';
import {createMember, createModerator, createPost} from './support/api';
import {getArticleByText, getButton, pressDialogButton, signInAs} from './support/app';
import {createBuyer, createOrder, createProduct, createSeller, payOrder} from './support/commerce';
import {expect, test} from './support/test';

async function reportPost(postId: string) {
  const {client} = await createMember('Knitting');
  await api.createReport({client, body: {targetType: 'post', targetId: postId, reason: 'spam'}});
}

test('the third report takes a post out of the feed and into the queue', async ({
  page,
  otherPage,
}) => {
  const [author, reader, moderator] = await Promise.all([
    createMember('Sewing'),
    createMember('Sewing'),
    createModerator(),
  ]);
  const post = await createPost(author, 'Ten thousand fans for a fiver');
  await Promise.all([reportPost(post.id), reportPost(post.id)]);
  await signInAs(page, reader);

  await getButton(getArticleByText(page, post.caption), 'Post options').click();
  await pressDialogButton(page, 'Report post');
  await page.getByRole('radio', {name: 'Spam'}).click();
  await pressDialogButton(page, 'Send report');
  await expect(page.getByText('A moderator will take a look')).toBeVisible();
  await page.reload();

  await expect(page.getByText('Follow hobbies or creators')).toBeVisible();
  await signInAs(otherPage, moderator, '/moderation');
  await expect(getArticleByText(otherPage, post.caption)).toContainText('3 reportsAuto-hidden');
});

test('a suspended member appeals and gets their account back', async ({page, otherPage}) => {
  const [author, moderator] = await Promise.all([createMember('Knitting'), createModerator()]);
  const post = await createPost(author, 'A misunderstood post');
  await reportPost(post.id);
  await signInAs(page, author);
  await signInAs(otherPage, moderator, '/moderation');

  await getButton(getArticleByText(otherPage, post.caption), 'Suspend').click();
  await pressDialogButton(otherPage, 'Suspend');
  await getButton(getArticleByText(page, 'Account suspended'), 'Appeal').click();
  await page.getByLabel('What did we get wrong?').fill('It was a joke');
  await pressDialogButton(page, 'Send appeal');
  await expect(page.getByText('Appeal under review')).toBeVisible();
  await otherPage.getByRole('radio', {name: 'Appeals'}).click();
  await getButton(getArticleByText(otherPage, 'It was a joke'), 'Lift suspension').click();
  await pressDialogButton(otherPage, 'Lift suspension');
  await expect(otherPage.getByText('Suspension lifted')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('tab', {name: 'For you'})).toBeVisible();
});

test('a moderator refunds an order with a reported problem', async ({page, otherPage}) => {
  const [buyer, seller, moderator] = await Promise.all([
    createBuyer(),
    createSeller(),
    createModerator(),
  ]);
  const order = await createOrder(buyer, await createProduct(seller));
  await payOrder(order);
  await signInAs(page, buyer, `/orders/${order.id}`);

  await getButton(page, 'Report a problem').click();
  await page.getByRole('radio', {name: 'It hasn’t arrived'}).click();
  await page.getByLabel('What happened?').fill('The seller stopped answering');
  await pressDialogButton(page, 'Send report');
  await signInAs(otherPage, moderator, '/moderation');
  await otherPage.getByRole('radio', {name: 'Disputes'}).click();
  await getButton(getArticleByText(otherPage, 'stopped answering'), 'Refund').click();
  await pressDialogButton(otherPage, 'Refund');

  await expect(page.getByText('Refunded by a moderator')).toBeVisible();
});
