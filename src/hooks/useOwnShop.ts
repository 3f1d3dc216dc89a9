import {type QueryClient, useQuery} from '@tanstack/react-query';

import {getOperationKey, reloadQueries} from '../api/cacheUpdates';
import {reloadProducts} from '../api/commerceCache';
import type {SellerShopResponse} from '../api/generated';
import {getOwnShopOptions} from '../api/generated/@tanstack/react-query.gen';

export function useOwnShopQuery() {
  return useQuery(getOwnShopOptions());
}

export function setCachedOwnShop(queryClient: QueryClient, shop: SellerShopResponse): void {
  queryClient.setQueryData(getOwnShopOptions().queryKey, {shop});
  reloadQueries(queryClient, [
    getOperationKey('getShop'),
    getOperationKey('getProfile'),
    getOperationKey('getNextPayout'),
  ]);
  reloadProducts(queryClient);
}
