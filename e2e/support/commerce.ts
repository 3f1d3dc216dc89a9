/** Arranges shops, products and orders through the HTTP API. */
import {randomUUID} from 'node:crypto';

import {expect} from '@playwright/test';
import axios from 'axios';

import * as api from '../../src/api/generated';
import {API_BASE_URL, createMember, type Member, uploadFile} from './api';
import {PHOTO_PATHS} from './app';

export const IBAN = 'ES91 2100 0418 4502 0005 1332';

export function generateShopName() {
  return `Kiln ${randomUUID().slice(0, 8)}`;
}

/** The shop is open, sells in euros and ships abroad for 9.00, plus 2.00 for each extra item. */
export async function createSeller(hobbyName = 'Pottery') {
  const seller = await createMember(hobbyName);
  const {client} = seller;
  await api.saveShop({
    client,
    body: {
      name: generateShopName(),
      description: '',
      currency: 'EUR',
      countryCode: 'ES',
      timeZone: 'Europe/Madrid',
      processingDays: 3,
      returnPolicy: '',
    },
  });
  await api.setPayoutAccount({
    client,
    body: {holderName: 'Mateo Ruiz', accountNumber: IBAN, bankCode: ''},
  });
  await api.createShippingOption({
    client,
    body: {
      name: 'Tracked',
      zone: 'international',
      currency: 'EUR',
      firstItemMinor: 900,
      additionalItemMinor: 200,
    },
  });
  return seller;
}

export async function createProduct(
  seller: Member,
  fields: Partial<api.CreateProductRequest> = {},
) {
  const {client, account} = seller;
  const {data: product} = await api.createProduct({
    client,
    body: {
      idempotencyKey: randomUUID(),
      hobbyId: account.hobbies[0].id,
      title: 'Moon jar',
      description: '',
      priceMinor: 12000,
      currency: 'EUR',
      stock: 1,
      media: [await uploadFile(seller, PHOTO_PATHS[0])],
      shouldPublish: true,
      ...fields,
    },
  });
  return waitUntilForSale(seller, product);
}

export async function waitUntilForSale({client}: Member, product: api.ProductResponse) {
  await expect
    .poll(
      async () => (await api.getProduct({client, path: {productId: product.id}})).data.isForSale,
    )
    .toBe(true);
  return product;
}

export async function createBuyer() {
  const buyer = await createMember('Pottery');
  await api.createAddress({
    client: buyer.client,
    body: {
      countryCode: 'US',
      name: 'Alex Rivers',
      streetAddress: '18 Alder Street',
      cityArea: '',
      city: 'Portland',
      countryArea: 'OR',
      postalCode: '97204',
    },
  });
  return buyer;
}

export function addToCart({client}: Member, {id: productId}: api.ProductResponse) {
  return api.setCartItem({client, path: {productId}, body: {qty: 1}});
}

export async function createOrder(buyer: Member, product: api.ProductResponse) {
  const {client} = buyer;
  const {shopId, currency} = product;
  await addToCart(buyer, product);
  const {address, shippingQuotes} = (await api.getCheckout({client, query: {shopId}})).data;
  const {data: order} = await api.createOrder({
    client,
    body: {
      idempotencyKey: randomUUID(),
      shopId,
      currency,
      addressId: address!.id,
      shippingOptionId: shippingQuotes[0].id,
      totalMinor: shippingQuotes[0].totalMinor,
      items: [{productId: product.id, qty: 1, unitMinor: product.priceMinor}],
    },
  });
  return order;
}

/** Submits the sandbox gateway's form. */
export function payOrder({id, totalMinor, currency, paymentUrl}: api.OrderResponse) {
  const fields = {
    order_id: id,
    amount_minor: String(totalMinor),
    currency,
    method: 'Card',
    decision: 'approve',
    return_url: paymentUrl!,
    declined_url: paymentUrl!,
  };
  return axios.post(`${API_BASE_URL}/dev/gateway/payments`, new URLSearchParams(fields));
}
