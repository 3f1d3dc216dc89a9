import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useFormik} from 'formik';
import {t} from 'i18next';
import {useState} from 'react';

import {reloadOwnShop} from '../../api/commerceCache';
import {getErrorCode} from '../../api/errors';
import {
  createProduct,
  createTokenProduct,
  getProduct,
  type ProductResponse,
  updateProduct,
  updateTokenProduct,
} from '../../api/generated';
import {usePhotoSubmission} from '../../components/media/formPhotos';
import {useEditorExit} from '../../hooks/useEditorExit';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {showToast} from '../../stores/toastStore';
import {requireValue, submitWith} from '../../utils/forms';
import {parseWholeNumber} from '../../utils/numbers';
import {parsePrice} from '../../utils/priceInput';
import {TOKEN_CURRENCY} from '../../utils/tokens';
import {useContentUploads} from './formContents';
import {getContentType, type ProductValues, validateProduct} from './productValues';

/** Edits `product`, or creates a product if it is undefined. */
export function useProductForm(
  product: ProductResponse | undefined,
  initialValues: ProductValues,
  currency: string,
) {
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const uploadPhotos = usePhotoSubmission();
  const {progress, uploadContents, discardUploads} = useContentUploads();
  const [expectedStock, setExpectedStock] = useState(product?.stock ?? 0);

  async function buildCommonFields(values: ProductValues) {
    const {title, description, projectId, shouldPublish} = values;
    return {
      title,
      description,
      projectId,
      shouldPublish,
      hobbyId: requireValue(values.hobbyId),
      ...(await uploadPhotos(values)),
    };
  }

  async function savePhysicalProduct(values: ProductValues) {
    const {idempotencyKey, ...commonFields} = await buildCommonFields(values);
    const details = {
      ...commonFields,
      currency,
      priceMinor: requireValue(parsePrice(values.price, currency)),
    };
    const stock = requireValue(parseWholeNumber(values.stock));
    const stockChange = stock === expectedStock ? null : {expectedStock, stock};
    return product
      ? updateProduct({path: {productId: product.id}, body: {...details, stockChange}})
      : createProduct({body: {...details, idempotencyKey, stock}});
  }

  async function saveTokenProduct(values: ProductValues, type: 'digital' | 'course') {
    const contentType = getContentType(type);
    const contents = await uploadContents(contentType, values.contents[contentType]);
    const {idempotencyKey, ...commonFields} = await buildCommonFields(values);
    const details = {
      ...commonFields,
      contents,
      tokenPrice: requireValue(parsePrice(values.tokenPrice, TOKEN_CURRENCY)),
    };
    return product
      ? updateTokenProduct({path: {productId: product.id}, body: details})
      : createTokenProduct({body: {...details, idempotencyKey, type}});
  }

  async function showCurrentStock(productId: string): Promise<void> {
    const stock = (await getProduct({path: {productId}})).data.stock ?? 0;
    setExpectedStock(stock);
    form.setFieldError('stock', t('productEditor.stockChanged', {stock}));
  }

  const saveMutation = useMutation({
    mutationFn: (values: ProductValues) =>
      values.type === 'physical'
        ? savePhysicalProduct(values)
        : saveTokenProduct(values, values.type),
    onSuccess: () => showToast(t('productEditor.saved')),
    onError: async error => {
      if (getErrorCode(error) === 'upload_not_found') {
        discardUploads();
      } else if (product && getErrorCode(error) === 'stock_changed') {
        await showCurrentStock(product.id);
      }
    },
    // After `currency_changed`, this loads the new currency.
    onSettled: () => reloadOwnShop(queryClient),
  });
  const form = useFormik<ProductValues>({
    initialValues,
    validate: values => validateProduct(values, currency),
    onSubmit: submitWith(saveMutation),
  });

  useEditorExit({
    hasChanges: form.dirty,
    isSaved: saveMutation.isSuccess,
    // The dashboard shows whether the product is on sale, and what the shop still lacks.
    openResult: product
      ? undefined
      : () => navigation.popTo('SellerDashboard', {segment: 'products'}),
  });
  return {form, uploadProgress: progress};
}
