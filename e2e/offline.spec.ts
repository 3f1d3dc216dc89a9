import {createReport} from '../src/api/generated';
import {createMember, createModerator, createPost} from './support/api';
import {disconnectApi, getButton, signInAs, waitForStoredText} from './support/app';
import {createBuyer, createOrder, createProduct, createSeller} from './support/commerce';
import {expect, test} from './support/test';

test('after a restart without a network, loaded screens open and say what is unavailable', async ({
  page,
}) => {
  const [buyer, seller] = await Promise.all([createBuyer(), createSeller()]);
  const product = await createProduct(seller, {stock: 2, description: 'Wood-fired'});
  const order = await createOrder(buyer, product);
  await signInAs(page, buyer, `/orders/${order.id}`);
  await getButton(page, /Moon jar/).click();
  await waitForStoredText(page, 'Wood-fired');

  await disconnectApi(page);
  await page.goto(`/orders/${order.id}`);

  await expect(page.getByText('Connect to update this order.')).toBeVisible();
  await expect(getButton(page, 'Pay now')).toBeDisabled();
  await getButton(page, /Moon jar/).click();
  await expect(page.getByText('Wood-fired', {exact: true})).toBeVisible();
  await expect(getButton(page, 'Add to cart')).toBeDisabled();
});

test('the loaded Moderation Queue opens offline, without its decisions', async ({page}) => {
  const [moderator, author] = await Promise.all([createModerator(), createMember('Yoga')]);
  const post = await createPost(author, `Reported ${author.account.handle}`);
  await createReport({
    client: moderator.client,
    body: {targetType: 'post', targetId: post.id, reason: 'spam'},
  });
  await signInAs(page, moderator, '/moderation');
  await waitForStoredText(page, 'openReportCount');

  await disconnectApi(page);
  await page.reload();

  await expect(getButton(page, 'Dismiss').first()).toBeDisabled();
});
