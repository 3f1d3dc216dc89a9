import type {Page} from '@playwright/test';

import * as api from '../src/api/generated';
import {getButton, pressDialogButton, signInAs} from './support/app';
import {createBuyer, createOrder, createProduct, createSeller, payOrder} from './support/commerce';
import {expect, test} from './support/test';

async function createUnpaidOrder() {
  const [seller, buyer] = await Promise.all([createSeller(), createBuyer()]);
  const product = await createProduct(seller);
  return {seller, buyer, product, order: await createOrder(buyer, product)};
}

async function createDeliveredOrder() {
  const {seller, buyer, product, order} = await createUnpaidOrder();
  const path = {orderId: order.id};
  await payOrder(order);
  await api.setOrderTracking({
    client: seller.client,
    path,
    body: {carrier: 'Correos', trackingNo: 'PK 4417'},
  });
  await api.performOrderAction({client: buyer.client, path, body: {action: 'confirm_delivery'}});
  return {seller, buyer, product, order};
}

async function confirmAction(page: Page, name: string) {
  await getButton(page, name).click();
  await pressDialogButton(page, name);
}

async function submitReview(page: Page) {
  await page.getByRole('radio', {name: '5 stars'}).click();
  await page.getByLabel('Your review').fill('Even deeper blue in person');
  await getButton(page, 'Post review').click();
}

test('the seller ships a paid order, and each side sees the other’s step live', async ({
  page,
  otherPage,
}) => {
  const {seller, buyer, order} = await createUnpaidOrder();
  await payOrder(order);
  await signInAs(page, buyer, `/orders/${order.id}`);
  await signInAs(otherPage, seller, `/orders/${order.id}`);

  await getButton(otherPage, 'Mark as shipped').click();
  await otherPage.getByLabel('Carrier').fill('Correos');
  await otherPage.getByLabel('Tracking number').fill('PK 4417 2290 ES');
  await pressDialogButton(otherPage, 'Mark as shipped');
  await expect(page.getByText('PK 4417 2290 ES')).toBeVisible();

  await confirmAction(page, 'It has arrived');
  await expect(otherPage.getByRole('heading', {name: 'Delivered'})).toBeVisible();
});

test('a delivered item gets only one review', async ({page}) => {
  const {buyer, product, order} = await createDeliveredOrder();
  await signInAs(page, buyer, `/orders/${order.id}`);

  await getButton(page, /^Write a review/).click();
  await submitReview(page);
  await expect(page.getByText('Thank you for your review')).toBeVisible();
  await page.goto(`/orders/${order.id}/review/${product.id}`);
  await submitReview(page);
  await expect(page.getByText('You’ve already reviewed this item.')).toBeVisible();
});

test('the seller’s reply shows under a verified review', async ({page, otherPage}) => {
  const {seller, buyer, product, order} = await createDeliveredOrder();
  await signInAs(page, buyer, `/orders/${order.id}/review/${product.id}`);
  await submitReview(page);
  await page.getByText('Thank you for your review').waitFor();

  await signInAs(otherPage, seller, '/seller?segment=reviews');
  await getButton(otherPage, 'Reply').click();
  await otherPage.getByLabel('Your reply').fill('My favourite of the firing');
  await getButton(otherPage, 'Post reply').click();
  await expect(getButton(otherPage, 'Edit reply')).toBeVisible();

  await page.goto(`/products/${product.id}`);
  await expect(page.getByText('Verified purchase')).toHaveCount(1);
  await expect(page.getByText('My favourite of the firing')).toBeVisible();
});

test('cancelling an unpaid order puts its item back on sale', async ({page}) => {
  const {buyer, order} = await createUnpaidOrder();
  await signInAs(page, buyer, `/orders/${order.id}`);

  await confirmAction(page, 'Cancel order');
  await expect(page.getByRole('heading', {name: 'Cancelled'})).toBeVisible();

  await getButton(page, /Moon jar/).click();
  await expect(getButton(page, 'Add to cart')).toBeEnabled();
});
