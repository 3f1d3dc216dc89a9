import {useQuery} from '@tanstack/react-query';

import {getWalletOptions} from '../api/generated/@tanstack/react-query.gen';

export function useWalletQuery() {
  return useQuery(getWalletOptions());
}

/** How many tokens the member lacks for `price`. It is 0 until the balance has loaded. */
export function useTokenShortage(price: number): number {
  const balance = useWalletQuery().data?.balance ?? price;
  return price > 0 ? Math.max(0, price - balance) : 0;
}
