import {t} from 'i18next';

import type {ContentResponse, ProductResponse, ProductType} from '../../api/generated';
import {convertToFormPhoto, type FormPhoto} from '../../components/media/formPhotos';
import {
  MAX_PRODUCT_DESCRIPTION_GRAPHEMES,
  MAX_PRODUCT_TITLE_GRAPHEMES,
  STOCK_RANGE,
} from '../../config/commerceLimits';
import {formatPriceInput} from '../../utils/money';
import {validatePrice} from '../../utils/priceInput';
import {TOKEN_CURRENCY} from '../../utils/tokens';
import {
  omitValidFields,
  validateAltTexts,
  validateHobby,
  validateRequiredText,
  validateTextLength,
  validateWholeNumber,
} from '../../utils/validation';
import {
  type ContentType,
  convertToFormContent,
  type FormContent,
  validateContentTitle,
} from './formContents';

/** Each type has fields of its own, so that trying another type loses nothing. */
export interface ProductValues {
  type: ProductType;
  photos: FormPhoto[];
  title: string;
  description: string;
  hobbyId: number | null;
  projectId: string | null;
  price: string;
  stock: string;
  tokenPrice: string;
  contents: Record<ContentType, FormContent[]>;
  shouldPublish: boolean;
}

export function getContentType(type: ProductType): ContentType {
  return type === 'course' ? 'lesson' : 'file';
}

export function isProductListed(product: ProductResponse | undefined): boolean {
  return product?.status === 'active' || product?.status === 'sold_out';
}

export function getInitialValues(
  product: ProductResponse | undefined,
  contents: ContentResponse[],
  defaultHobbyId: number | null,
): ProductValues {
  const type = product?.type ?? 'physical';
  const price = product ? formatPriceInput(product.priceMinor, product.currency) : '';
  return {
    type,
    photos: product?.media.map(convertToFormPhoto) ?? [],
    title: product?.title ?? '',
    description: product?.description ?? '',
    hobbyId: product?.hobby.id ?? defaultHobbyId,
    projectId: product?.projectId ?? null,
    price,
    stock: String(product?.stock ?? 1),
    tokenPrice: price,
    contents: {file: [], lesson: [], [getContentType(type)]: contents.map(convertToFormContent)},
    shouldPublish: product === undefined || isProductListed(product),
  };
}

function validateTypeFields(values: ProductValues, currency: string) {
  if (values.type === 'physical') {
    return {
      price: validatePrice(values.price, currency, 1),
      stock: validateWholeNumber(values.stock, STOCK_RANGE),
    };
  }
  const contentType = getContentType(values.type);
  const contents = values.contents[contentType];
  const lacksContent = values.shouldPublish && contents.length === 0;
  return {
    tokenPrice: validatePrice(values.tokenPrice, TOKEN_CURRENCY, 0),
    contents: lacksContent
      ? t('errors.content_required')
      : contents.map(({title}) => validateContentTitle(contentType, title)).find(Boolean),
  };
}

export function validateProduct(values: ProductValues, currency: string) {
  const lacksPhoto = values.shouldPublish && values.photos.length === 0;
  return omitValidFields({
    photos: lacksPhoto ? t('errors.photo_required') : validateAltTexts(values.photos),
    title: validateRequiredText(
      values.title,
      MAX_PRODUCT_TITLE_GRAPHEMES,
      t('productEditor.titleRequired'),
    ),
    description: validateTextLength(values.description, MAX_PRODUCT_DESCRIPTION_GRAPHEMES),
    hobbyId: validateHobby(values.hobbyId),
    ...validateTypeFields(values, currency),
  });
}
