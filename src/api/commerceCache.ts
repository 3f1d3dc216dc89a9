import type {QueryClient} from '@tanstack/react-query';

import {getOperationKey, reloadQueries} from './cacheUpdates';
import {getProductContentsOptions} from './generated/@tanstack/react-query.gen';

const PRODUCT_OPERATIONS = [
  'getProduct',
  'listProducts',
  'listShopProducts',
  'listOwnProducts',
  'listBookmarkedProducts',
  'searchProducts',
  'getProductContents',
  'listLibrary',
  'getProject',
] as const;
// Orders change the stock of products, and reviews change their rating.
const ORDER_OPERATIONS = [
  'getOrder',
  'listOrders',
  'listSellerOrders',
  'getOwnShop',
  'getCheckout',
  'getAnalytics',
  'getNextPayout',
  ...PRODUCT_OPERATIONS,
] as const;
const REVIEW_OPERATIONS = [
  'listProductReviews',
  'listShopReviews',
  'getShopRating',
  ...PRODUCT_OPERATIONS,
] as const;
const WALLET_OPERATIONS = ['getWallet', 'listTokenEntries', 'getNextPayout'] as const;
const OWN_SHOP_OPERATIONS = [
  'getOwnShop',
  'getNextPayout',
  'listPayouts',
  ...PRODUCT_OPERATIONS,
] as const;

export function reloadProducts(queryClient: QueryClient): void {
  reloadQueries(queryClient, PRODUCT_OPERATIONS.map(getOperationKey));
}

export function reloadOrders(queryClient: QueryClient): void {
  reloadQueries(queryClient, ORDER_OPERATIONS.map(getOperationKey));
}

export function reloadReviews(queryClient: QueryClient): void {
  reloadQueries(queryClient, REVIEW_OPERATIONS.map(getOperationKey));
}

export function reloadCart(queryClient: QueryClient): void {
  reloadQueries(queryClient, [getOperationKey('getCart')]);
}

export function reloadOwnShop(queryClient: QueryClient): void {
  reloadQueries(queryClient, OWN_SHOP_OPERATIONS.map(getOperationKey));
}

export function reloadWallet(queryClient: QueryClient): void {
  reloadQueries(queryClient, WALLET_OPERATIONS.map(getOperationKey));
}

export function markContentsUnlocked(queryClient: QueryClient, productId: string): void {
  queryClient.setQueryData(
    getProductContentsOptions({path: {productId}}).queryKey,
    details => details && {...details, hasAccess: true},
  );
}
