import {createMember} from './support/api';
import {chooseOption, disconnectApi, getButton, signInAs, waitForStoredText} from './support/app';
import {addToCart, createBuyer, createOrder, createProduct, createSeller} from './support/commerce';
import {expect, test} from './support/test';

test('a first-time buyer adds an address, is declined once, pays and returns to the order', async ({
  page,
}) => {
  const product = await createProduct(await createSeller(), {stock: 2});
  await signInAs(page, await createMember('Pottery'), `/products/${product.id}`);
  await getButton(page, 'Add to cart').click();
  await getButton(page, /In your cart/).click();
  await getButton(page, /^Increase/).click();
  await getButton(page, 'Checkout').click();

  await getButton(page, 'Add an address').click();
  await chooseOption(page, /^Country/, 'United Kingdom');
  await page.getByLabel('Full name').fill('Alex Rivers');
  await page.getByLabel('Street address').fill('4 Loom Lane');
  await page.getByLabel('Town or city').fill('Leeds');
  await page.getByLabel('Postcode').fill('ls1 4ap');
  await getButton(page, 'Save address').click();
  await getButton(page, 'Continue to payment').click();

  await getButton(page, 'Decline payment').click();
  await expect(page.getByRole('alert')).toContainText('That payment was declined');
  await getButton(page, 'Approve payment').click();

  await expect(page.getByRole('heading', {name: 'Being prepared'})).toBeVisible();
  await expect(page.getByText('€251.00')).toBeVisible();
});

test('the last unit is sold out for a second buyer who has reached Checkout', async ({page}) => {
  const product = await createProduct(await createSeller());
  const secondBuyer = await createBuyer();
  await addToCart(secondBuyer, product);
  await signInAs(page, secondBuyer, `/checkout/${product.shopId}`);
  await expect(getButton(page, 'Continue to payment')).toBeEnabled();

  await createOrder(await createBuyer(), product);
  await getButton(page, 'Continue to payment').click();

  await expect(page.getByText('it has sold out')).toBeVisible();
  await expect(getButton(page, 'Continue to payment')).toBeDisabled();
  await page.goto(`/products/${product.id}`);
  await expect(page.getByText('Sold out', {exact: true})).toBeVisible();
});

test('a product added on another device appears in the open cart', async ({page}) => {
  const product = await createProduct(await createSeller());
  const buyer = await createBuyer();
  await signInAs(page, buyer, '/cart');
  await expect(page.getByText('Your cart is empty')).toBeVisible();

  await addToCart(buyer, product);

  await expect(page.getByText('Moon jar')).toBeVisible();
});

test('offline, the cart shows from the cache and Checkout is disabled', async ({page}) => {
  const buyer = await createBuyer();
  await addToCart(buyer, await createProduct(await createSeller()));
  await signInAs(page, buyer, '/cart');
  await waitForStoredText(page, 'Moon jar');

  await disconnectApi(page);
  await page.reload();

  await expect(page.getByText('You’re offline. Connect to check out.')).toBeVisible();
  await expect(page.getByText('Moon jar')).toBeVisible();
  await expect(getButton(page, 'Checkout')).toBeDisabled();
});
