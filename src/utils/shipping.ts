import {t} from 'i18next';

import type {ShippingOptionResponse, ShopResponse} from '../api/generated';
import {formatMoney, formatPrice} from './money';

export function describeShippingPrices(option: ShippingOptionResponse, currency: string): string {
  const firstPrice = formatPrice(option.firstItemMinor, currency);
  if (option.additionalItemMinor === 0) {
    return firstPrice;
  }
  return t('shop.shippingPrices', {
    firstPrice,
    additionalPrice: formatMoney(option.additionalItemMinor, currency),
  });
}

/** Returns the range of what shipping one item costs, or null if the shop has no option. */
export function summarizeShipping({shippingOptions, currency}: ShopResponse): string | null {
  if (shippingOptions.length === 0) {
    return null;
  }
  const prices = shippingOptions.map(option => option.firstItemMinor);
  const minPriceMinor = Math.min(...prices);
  const maxPriceMinor = Math.max(...prices);
  return minPriceMinor === maxPriceMinor
    ? t('shop.shippingPrice', {price: formatPrice(minPriceMinor, currency)})
    : t('shop.shippingRange', {
        minimum: formatMoney(minPriceMinor, currency),
        maximum: formatMoney(maxPriceMinor, currency),
      });
}
