import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useFormik} from 'formik';
import {t} from 'i18next';
import {useState} from 'react';

import {reloadOwnShop, reloadProducts} from '../../api/commerceCache';
import {getErrorCode} from '../../api/errors';
import {createProduct, getProduct, type ProductResponse, updateProduct} from '../../api/generated';
import {
  convertToFormPhoto,
  type FormPhoto,
  usePhotoSubmission,
} from '../../components/media/formPhotos';
import {
  MAX_PRODUCT_DESCRIPTION_GRAPHEMES,
  MAX_PRODUCT_TITLE_GRAPHEMES,
  STOCK_RANGE,
} from '../../config/commerceLimits';
import {useEditorExit} from '../../hooks/useEditorExit';
import {showToast} from '../../stores/toastStore';
import {requireValue, submitWith} from '../../utils/forms';
import {formatDecimal} from '../../utils/money';
import {parseWholeNumber} from '../../utils/numbers';
import {parsePrice, validatePrice} from '../../utils/priceInput';
import {
  omitValidFields,
  validateAltTexts,
  validateRequiredText,
  validateTextLength,
  validateWholeNumber,
} from '../../utils/validation';

interface ProductValues {
  photos: FormPhoto[];
  title: string;
  description: string;
  hobbyId: number | null;
  price: string;
  stock: string;
  shouldPublish: boolean;
}

export function isProductListed(product: ProductResponse | undefined): boolean {
  return product?.status === 'active' || product?.status === 'sold_out';
}

function getInitialValues(product: ProductResponse | undefined): ProductValues {
  return {
    photos: product?.media.map(convertToFormPhoto) ?? [],
    title: product?.title ?? '',
    description: product?.description ?? '',
    hobbyId: product?.hobby.id ?? null,
    price: product ? formatDecimal(product.priceMinor, product.currency) : '',
    stock: String(product?.stock ?? 1),
    shouldPublish: product === undefined || isProductListed(product),
  };
}

function validateProduct(values: ProductValues, currency: string) {
  const lacksPhoto = values.shouldPublish && values.photos.length === 0;
  return omitValidFields({
    photos: lacksPhoto ? t('errors.photo_required') : validateAltTexts(values.photos),
    title: validateRequiredText(
      values.title,
      MAX_PRODUCT_TITLE_GRAPHEMES,
      t('productEditor.titleRequired'),
    ),
    description: validateTextLength(values.description, MAX_PRODUCT_DESCRIPTION_GRAPHEMES),
    hobbyId: values.hobbyId === null ? t('composer.hobbyRequired') : undefined,
    price: validatePrice(values.price, currency, 1),
    stock: validateWholeNumber(values.stock, STOCK_RANGE),
  });
}

/** Edits `product`, or creates a product if it is undefined. */
export function useProductForm(product: ProductResponse | undefined, currency: string) {
  const queryClient = useQueryClient();
  const uploadPhotos = usePhotoSubmission();
  const [expectedStock, setExpectedStock] = useState(product?.stock ?? 0);

  async function saveProduct(values: ProductValues) {
    const {title, description, shouldPublish} = values;
    const {idempotencyKey, media} = await uploadPhotos(values);
    const hobbyId = requireValue(values.hobbyId);
    const priceMinor = requireValue(parsePrice(values.price, currency));
    const stock = requireValue(parseWholeNumber(values.stock));
    const details = {title, description, hobbyId, priceMinor, currency, media, shouldPublish};

    if (!product) {
      return createProduct({body: {...details, idempotencyKey, stock}});
    }
    const stockChange = stock === expectedStock ? null : {expectedStock, stock};
    return updateProduct({path: {productId: product.id}, body: {...details, stockChange}});
  }

  async function showCurrentStock(productId: string): Promise<void> {
    const {stock} = (await getProduct({path: {productId}})).data;
    setExpectedStock(stock);
    form.setFieldError('stock', t('productEditor.stockChanged', {stock}));
  }

  const saveMutation = useMutation({
    mutationFn: saveProduct,
    onSuccess: () => {
      reloadProducts(queryClient);
      showToast(t('productEditor.saved'));
    },
    onError: async error => {
      if (getErrorCode(error) === 'currency_changed') {
        reloadOwnShop(queryClient);
      } else if (product && getErrorCode(error) === 'stock_changed') {
        await showCurrentStock(product.id);
      }
    },
  });
  const form = useFormik<ProductValues>({
    initialValues: getInitialValues(product),
    validate: values => validateProduct(values, currency),
    onSubmit: submitWith(saveMutation),
  });

  useEditorExit({hasChanges: form.dirty, isSaved: saveMutation.isSuccess});
  return form;
}
