import {createReport, listSuggestedChannels} from '../src/api/generated';
import {createMember, createModerator, createPost} from './support/api';
import {disconnectApi, getButton, signInAs, waitForStoredText} from './support/app';
import {addToCart, createBuyer, createOrder, createProduct, createSeller} from './support/commerce';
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

test('a loaded checkout opens offline, but cannot be confirmed', async ({page}) => {
  const [buyer, seller] = await Promise.all([createBuyer(), createSeller()]);
  const product = await createProduct(seller);
  await addToCart(buyer, product);
  await signInAs(page, buyer, `/checkout/${product.shopId}`);
  await waitForStoredText(page, 'shippingQuotes');

  await disconnectApi(page);
  await page.reload();

  await expect(page.getByRole('heading', {name: 'Deliver to'})).toBeVisible();
  await expect(getButton(page, 'Continue to payment')).toBeDisabled();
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

test('the text of an unfinished thread survives a restart', async ({page}) => {
  const member = await createMember('Pottery');
  const [channel] = (await listSuggestedChannels({client: member.client})).data.items;
  await signInAs(page, member, `/channels/${channel.id}/threads/new`);
  await page.getByLabel('Title', {exact: true}).fill('Crawling glaze');
  await waitForStoredText(page, 'Crawling glaze');

  await page.reload();

  await expect(page.getByLabel('Title', {exact: true})).toHaveValue('Crawling glaze');
});
