import {t} from 'i18next';

import type {ContentResponse, ProductCardResponse} from '../../api/generated';
import {formatDuration} from '../../utils/dates';
import {formatByteSize} from '../../utils/numbers';

const LOW_STOCK_COUNT = 3;

/** Returns "Sold out", "Only 2 left" or "Course", and null for a physical product with more stock. */
export function getProductLabel({
  type,
  stock,
}: Pick<ProductCardResponse, 'type' | 'stock'>): string | null {
  if (stock === null) {
    return t(`products.types.${type}`);
  }
  if (stock === 0) {
    return t('products.status.sold_out');
  }
  return stock <= LOW_STOCK_COUNT ? t('products.lowStock', {stock}) : null;
}

/** Returns "9 lessons" or "2 files". */
export function formatContentCount({type, contentCount: count}: ProductCardResponse): string {
  return t(type === 'course' ? 'library.lessonCount' : 'library.fileCount', {count});
}

/** Returns a lesson's duration, or a file's size. */
export function formatContentSize({
  durationSec,
  byteSize,
}: Pick<ContentResponse, 'durationSec' | 'byteSize'>): string {
  if (durationSec) {
    return formatDuration(durationSec);
  }
  return byteSize ? formatByteSize(byteSize) : '';
}
