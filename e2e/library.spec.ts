import {readFile} from 'node:fs/promises';

import * as api from '../src/api/generated';
import {createMember} from './support/api';
import {
  chooseFiles,
  chooseOption,
  getButton,
  PHOTO_PATHS,
  pressDialogButton,
  readDownload,
  signInAs,
} from './support/app';
import {createSeller} from './support/commerce';
import {expect, test} from './support/test';
import {
  buyAndUnlock,
  buyHundredTokens,
  createTokenProduct,
  DOCUMENT_PATH,
  sendTokens,
} from './support/tokens';

test('50 tokens do not unlock a 100-token course; after the offered Wallet, it plays', async ({
  page,
}) => {
  const [seller, buyer] = await Promise.all([createSeller(), createMember('Pottery')]);
  const course = await createTokenProduct(seller, 'course');
  await buyHundredTokens(buyer);
  await sendTokens(buyer, seller, 50);
  await signInAs(page, buyer, `/products/${course.id}`);

  await getButton(page, 'Unlock for 100 tokens').click();
  await expect(page.getByText('You need 50 more tokens')).toBeVisible();
  await pressDialogButton(page, 'Open wallet');
  await getButton(page, 'Buy 100 tokens for $1.49').click();
  await pressDialogButton(page, 'Pay');

  await pressDialogButton(page, 'Unlock for 100 tokens');

  await getButton(page, 'Start the course').click();
  await expect(getButton(page, /Sieving.*Watched/)).toBeVisible();
  await expect
    .poll(async () => (await api.listLibrary({client: buyer.client})).data.items[0].completedCount)
    .toBe(1);
});

test('an unlocked course opens before it has been fetched again', async ({page}) => {
  const [seller, buyer] = await Promise.all([createSeller(), createMember('Pottery')]);
  const course = await createTokenProduct(seller, 'course');
  await buyHundredTokens(buyer);
  await signInAs(page, buyer, `/library/${course.id}`);
  await getButton(page, 'Unlock for 100 tokens').click();
  await page.route('**/contents', route => route.abort());

  await pressDialogButton(page, 'Unlock for 100 tokens');

  await expect(getButton(page, 'Start the course')).toBeVisible();
});

test('a file from the editor is unlocked through the cart and downloaded', async ({
  page,
  otherPage,
}) => {
  const [seller, buyer] = await Promise.all([createSeller(), createMember('Pottery')]);
  await buyHundredTokens(buyer);
  await signInAs(page, seller, '/seller');
  await getButton(page, 'New product').click();
  await page.getByRole('radio', {name: 'Download'}).click();
  await chooseFiles(getButton(page, /^Add photos/), PHOTO_PATHS[0]);
  await page.getByLabel('Title').fill('Glaze notes');
  await page.getByLabel('Price').fill('99');
  await expect(page.getByText('You earn 79 tokens')).toBeVisible();
  await chooseFiles(getButton(page, 'Add a file'), DOCUMENT_PATH);
  await chooseOption(page, /^Hobby/, /Pottery/);
  await getButton(page, 'Publish').click();
  await expect(page.getByText('On sale', {exact: true})).toBeVisible();

  const [product] = (await api.listOwnProducts({client: seller.client})).data.items;
  await signInAs(otherPage, buyer, `/products/${product.id}`);
  await getButton(otherPage, 'Add to cart').click();
  await getButton(otherPage, /In your cart/).click();
  await getButton(otherPage, 'Checkout').click();
  await pressDialogButton(otherPage, 'Unlock for 99 tokens');
  await expect(otherPage.getByRole('heading', {name: 'Library'})).toBeVisible();
  await getButton(otherPage, /Glaze notes/).click();

  expect(await readDownload(getButton(otherPage, /LOOK.md/))).toBe(
    await readFile(DOCUMENT_PATH, 'utf8'),
  );
});

test('a seller’s refund removes the product from the open Library', async ({page, otherPage}) => {
  const [seller, buyer] = await Promise.all([createSeller(), createMember('Pottery')]);
  const order = await buyAndUnlock(buyer, await createTokenProduct(seller, 'digital'));
  await signInAs(page, buyer, '/library');
  await expect(getButton(page, /Ash glazes/)).toBeVisible();
  await signInAs(otherPage, seller, `/orders/${order.id}`);

  await getButton(otherPage, 'Refund order').click();
  await pressDialogButton(otherPage, 'Refund order');

  await expect(page.getByText('Your library is empty')).toBeVisible();
});
