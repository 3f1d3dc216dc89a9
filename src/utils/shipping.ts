import {t} from 'i18next';

import type {ShippingOptionResponse} from '../api/generated';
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
