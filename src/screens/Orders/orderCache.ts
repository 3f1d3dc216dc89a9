import type {QueryClient} from '@tanstack/react-query';

import {reloadOrders} from '../../api/commerceCache';
import type {OrderResponse} from '../../api/generated';
import {getOrderQueryKey} from '../../api/generated/@tanstack/react-query.gen';

export function setCachedOrder(queryClient: QueryClient, order: OrderResponse): void {
  queryClient.setQueryData(getOrderQueryKey({path: {orderId: order.id}}), order);
  reloadOrders(queryClient);
}
