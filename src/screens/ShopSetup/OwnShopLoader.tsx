import type {ReactNode} from 'react';

import type {SellerShopResponse} from '../../api/generated';
import {LoadingScreen} from '../../components/layout/LoadingScreen';
import {useOwnShopQuery} from '../../hooks/useOwnShop';

interface OwnShopLoaderProps {
  title: string;
  children: (shop: SellerShopResponse) => ReactNode;
}

/** Renders a screen that needs the member's shop, once that has loaded. */
export function OwnShopLoader({title, children}: OwnShopLoaderProps) {
  const query = useOwnShopQuery();
  return query.data?.shop ? (
    children(query.data.shop)
  ) : (
    <LoadingScreen title={title} query={query} />
  );
}
