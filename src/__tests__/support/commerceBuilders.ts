import {randomUUID} from 'node:crypto';

import type {OrderResponse, ProductCardResponse, SellerShopResponse} from '../../api/generated';
import {buildUser} from './builders';

export function buildShop(overrides: Partial<SellerShopResponse> = {}): SellerShopResponse {
  return {
    id: randomUUID(),
    name: 'Slow Kiln',
    owner: buildUser(),
    currency: 'EUR',
    isOpen: true,
    description: '',
    countryCode: 'ES',
    countryName: 'Spain',
    processingDays: 3,
    returnPolicy: '',
    shippingOptions: [],
    createdAt: '2027-01-01T12:00:00Z',
    timeZone: 'Europe/Madrid',
    isPaused: false,
    isCurrencyFixed: false,
    needsShippingOption: false,
    payoutStatus: 'verified',
    payoutAccountLastDigits: '1332',
    unshippedOrderCount: 0,
    saleFeePercent: 5,
    ...overrides,
  };
}

export function buildProductCard(
  overrides: Partial<ProductCardResponse> = {},
): ProductCardResponse {
  return {
    id: randomUUID(),
    shopId: randomUUID(),
    shopName: 'Slow Kiln',
    type: 'physical',
    title: 'Moon jar',
    priceMinor: 12000,
    currency: 'EUR',
    stock: 3,
    contentCount: 0,
    status: 'active',
    moderationState: 'visible',
    wasListed: true,
    cover: null,
    ratingCounts: [0, 0, 0, 0, 0],
    ...overrides,
  };
}

export function buildOrder(overrides: Partial<OrderResponse> = {}): OrderResponse {
  return {
    id: randomUUID(),
    number: '4821K-D7PQ2',
    status: 'pending_payment',
    role: 'buyer',
    counterpart: buildUser(),
    shopId: randomUUID(),
    shopName: 'Slow Kiln',
    items: [
      {
        productId: randomUUID(),
        title: 'Moon jar',
        qty: 1,
        unitMinor: 12000,
        thumbnailUrl: null,
        reviewRating: null,
      },
    ],
    subtotalMinor: 12000,
    shippingMinor: 900,
    totalMinor: 12900,
    feeMinor: null,
    currency: 'EUR',
    payMethod: 'gateway',
    shipByDate: null,
    isLate: false,
    disputeStatus: null,
    dispute: null,
    createdAt: '2027-01-01T12:00:00Z',
    shippingOptionName: 'Tracked',
    shippingAddress: '18 Alder Street',
    carrier: null,
    trackingNo: null,
    dueAt: '2027-01-02T12:00:00Z',
    events: [{action: 'place', createdAt: '2027-01-01T12:00:00Z'}],
    availableActions: ['cancel'],
    paymentUrl: 'https://bobbin.example/pay/token',
    isRefundSent: false,
    ...overrides,
  };
}

export function buildWallet(balance: number) {
  return {
    balance,
    payableBalance: 0,
    creatorSharePercent: 80,
    payoutCentsPerToken: 1,
    packs: [{id: 'tokens_100', tokenCount: 100, priceMinor: 149}],
    packCurrency: 'USD',
  };
}
