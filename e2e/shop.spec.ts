import type {Page} from '@playwright/test';

import {createMember} from './support/api';
import {
  chooseFiles,
  chooseOption,
  getButton,
  PHOTO_PATHS,
  pressDialogButton,
  signInAs,
} from './support/app';
import {createProduct, createSeller, generateShopName, IBAN} from './support/commerce';
import {sendText} from './support/messaging';
import {expect, test} from './support/test';

async function submitPayoutAccount(page: Page, holderName: string) {
  await page.getByLabel('Name on the account').fill(holderName);
  await page.getByLabel('IBAN or account number').fill(IBAN);
  await getButton(page, 'Verify account').click();
}

test('a member opens a shop, after a first payout account is rejected', async ({page}) => {
  await signInAs(page, await createMember('Pottery'), '/seller');
  await getButton(page, 'Open your shop').click();
  await page.getByLabel('Shop name').fill(generateShopName());
  await chooseOption(page, /^Ships from/, 'Ireland');
  await getButton(page, 'Create shop').click();

  await getButton(page, /^Payout account/).click();
  await submitPayoutAccount(page, 'Rejected');
  await expect(page.getByText('We couldn’t verify that account')).toBeVisible();
  await submitPayoutAccount(page, 'Mateo Ruiz');
  await expect(getButton(page, /^Payout account.*Verified/)).toBeVisible();

  await getButton(page, /^Shipping/).click();
  await page.getByLabel('Name', {exact: true}).fill('Tracked');
  await page.getByLabel('First item').fill('4,50');
  await page.getByLabel('Each extra item').fill('1');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'New product')).toBeVisible();
  await expect(page.getByText('Nearly open')).toHaveCount(0);
});

test('a published product appears in the Marketplace', async ({page, otherPage}) => {
  await signInAs(page, await createSeller('Origami'), '/seller');
  await getButton(page, 'New product').click();
  await chooseFiles(getButton(page, /^Add photos/), PHOTO_PATHS[0]);
  await page.getByLabel('Title').fill('Paper crane mobile');
  await page.getByLabel('Price').fill('12,75');

  await getButton(page, 'Publish').click();
  await expect(page.getByText('On sale', {exact: true})).toBeVisible();

  await signInAs(otherPage, await createMember('Origami'), '/marketplace');
  await chooseOption(otherPage, /All hobbies/, 'My hobbies');
  await getButton(otherPage, /Paper crane mobile.*€12.75.*approx. \$14/).click();
  await expect(getButton(otherPage, 'Add to cart')).toBeEnabled();
});

test('an archived product is no longer available', async ({page, otherPage}) => {
  const seller = await createSeller();
  const product = await createProduct(seller);
  await signInAs(page, seller, '/seller?segment=products');

  await getButton(page, `Options for ${product.title}`).click();
  await pressDialogButton(page, 'Archive');
  await expect(page.getByText('Archive this product?')).toBeVisible();
  await pressDialogButton(page, 'Archive');
  await expect(page.getByText('Archived')).toBeVisible();

  await signInAs(otherPage, await createMember('Origami'), `/products/${product.id}`);
  await expect(otherPage.getByText('This has been removed or isn’t available.')).toBeVisible();
});

test('a question about a product reaches the seller with its card', async ({page, otherPage}) => {
  const seller = await createSeller();
  const product = await createProduct(seller);
  await signInAs(page, await createMember('Pottery'), `/products/${product.id}`);

  await getButton(page, 'Message').click();
  await sendText(page, 'Is it watertight?');

  await signInAs(otherPage, seller, '/inbox');
  await getButton(otherPage, /Is it watertight/).click();
  await expect(getButton(otherPage, /Moon jar.*€120.00/)).toBeVisible();
});
