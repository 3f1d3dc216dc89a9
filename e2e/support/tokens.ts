/** Arranges balances, downloads and courses through the HTTP API. */
import {randomUUID} from 'node:crypto';

import * as api from '../../src/api/generated';
import {type Member, uploadFile} from './api';
import {PHOTO_PATHS, VIDEO_PATH} from './app';
import {waitUntilForSale} from './commerce';

export const DOCUMENT_PATH = 'LOOK.md';

export function buyHundredTokens({client, account}: Member) {
  const packId = 'tokens_100';
  return api.submitReceipt({
    client,
    body: {
      store: 'google_play',
      packId,
      transactionId: `sandbox.${packId}.${account.id}.${randomUUID()}`,
    },
  });
}

export function sendTokens({client}: Member, recipient: Member, tokenCount: number) {
  return api.sendTokens({
    client,
    body: {idempotencyKey: randomUUID(), recipientId: recipient.account.id, tokenCount, note: ''},
  });
}

/** It costs 100 tokens, and has one file or lesson. */
export async function createTokenProduct(seller: Member, type: 'digital' | 'course') {
  const {key: mediaKey} = await (type === 'course'
    ? uploadFile(seller, VIDEO_PATH, true)
    : uploadFile(seller, DOCUMENT_PATH));
  const {data: product} = await api.createTokenProduct({
    client: seller.client,
    body: {
      idempotencyKey: randomUUID(),
      type,
      hobbyId: seller.account.hobbies[0].id,
      title: 'Ash glazes',
      description: '',
      tokenPrice: 100,
      media: [await uploadFile(seller, PHOTO_PATHS[0])],
      contents: [{title: 'Sieving', isPreview: false, mediaKey}],
      shouldPublish: true,
    },
  });
  return waitUntilForSale(seller, product);
}

export async function buyAndUnlock(buyer: Member, product: api.ProductResponse) {
  await buyHundredTokens(buyer);
  const {data: order} = await api.unlockProducts({
    client: buyer.client,
    body: {idempotencyKey: randomUUID(), items: [{productId: product.id, tokenPrice: 100}]},
  });
  return order;
}
