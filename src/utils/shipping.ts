import {t} from 'i18next';

import type {ShippingOptionResponse} from '../api/generated';
import {formatMoney} from './money';

export function formatShippingPrice(priceMinor: number, currency: string): string {
  return priceMinor === 0 ? t('money.free') : formatMoney(priceMinor, currency);
}

export function describeShippingPrices(option: ShippingOptionResponse, currency: string): string {
  const firstPrice = formatShippingPrice(option.firstItemMinor, currency);
  if (option.additionalItemMinor === 0) {
    return firstPrice;
  }
  return t('shop.shippingPrices', {
    firstPrice,
    additionalPrice: formatMoney(option.additionalItemMinor, currency),
  });
}
