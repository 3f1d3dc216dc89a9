import {useIsMutating, useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {reloadQueries} from '../api/cacheUpdates';
import {type CartItemResponse, deleteCartItem, setCartItem} from '../api/generated';
import {
  getCartOptions,
  getCartQueryKey,
  getProductQueryKey,
} from '../api/generated/@tanstack/react-query.gen';

const SCOPE_ID = 'cart';

export function useIsCartChanging(): boolean {
  return useIsMutating({mutationKey: [SCOPE_ID]}) > 0;
}

export function useCartItems(): CartItemResponse[] {
  return useQuery(getCartOptions()).data?.groups.flatMap(group => group.items) ?? [];
}

/** A mutation that takes a quantity. 0 removes the product. Requests are sent in order. */
export function useSetCartQuantity(productId: string) {
  const queryClient = useQueryClient();
  const path = {productId};

  return useMutation({
    mutationKey: [SCOPE_ID],
    scope: {id: SCOPE_ID},
    mutationFn: (qty: number) =>
      qty > 0 ? setCartItem({path, body: {qty}}) : deleteCartItem({path}),
    onSuccess: ({data}) => queryClient.setQueryData(getCartQueryKey(), data),
    onError: () => reloadQueries(queryClient, [getCartQueryKey(), getProductQueryKey({path})]),
  });
}
