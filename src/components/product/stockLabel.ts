import {t} from 'i18next';

const LOW_STOCK_COUNT = 3;

/** Returns "Sold out" or "Only 2 left", and null while there are plenty. */
export function getStockLabel(stock: number): string | null {
  if (stock === 0) {
    return t('products.status.sold_out');
  }
  return stock <= LOW_STOCK_COUNT ? t('products.lowStock', {stock}) : null;
}
