import {t} from 'i18next';

import type {CartItemResponse} from '../../api/generated';
import {LineItem} from '../../components/product/LineItem';

function getWarning({product, qty, requestedQty}: CartItemResponse): string | null {
  if (qty === 0) {
    return t(product.status === 'sold_out' ? 'products.status.sold_out' : 'cart.unavailable');
  }
  return qty < requestedQty ? t('cart.reduced', {qty, requestedQty}) : null;
}

export function CartLineItem({item, detail}: {item: CartItemResponse; detail?: string}) {
  const {title, cover, priceMinor, currency} = item.product;
  return (
    <LineItem
      title={title}
      thumbnailUrl={cover?.smallUrl}
      qty={item.qty}
      unitMinor={priceMinor}
      currency={currency}
      detail={detail}
      warning={getWarning(item)}
    />
  );
}
