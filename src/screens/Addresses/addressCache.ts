import type {QueryClient} from '@tanstack/react-query';

import {getOperationKey, reloadQueries} from '../../api/cacheUpdates';

export function reloadAddresses(queryClient: QueryClient): void {
  reloadQueries(queryClient, [getOperationKey('listAddresses'), getOperationKey('getCheckout')]);
}
