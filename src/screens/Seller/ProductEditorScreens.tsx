import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {getProduct, getProductContents} from '../../api/generated';
import {LoadingScreen} from '../../components/layout/LoadingScreen';
import type {RootScreenProps} from '../../navigation/types';
import {FORM_QUERY_OPTIONS} from '../../utils/forms';
import {OwnShopLoader} from '../ShopSetup/OwnShopLoader';
import {ProductForm} from './ProductForm';

export function NewProductScreen() {
  const {t} = useTranslation();
  return (
    <OwnShopLoader title={t('productEditor.new')}>
      {shop => <ProductForm shop={shop} />}
    </OwnShopLoader>
  );
}

async function loadEditedProduct(productId: string) {
  const path = {productId};
  const [{data: product}, {data: details}] = await Promise.all([
    getProduct({path}),
    getProductContents({path}),
  ]);
  return {product, contents: details.contents, hasBuyers: details.hasBuyers};
}

export function EditProductScreen({route}: RootScreenProps<'EditProduct'>) {
  const {t} = useTranslation();
  const {productId} = route.params;
  const title = t('productEditor.edit');
  const query = useQuery({
    queryKey: ['editedProduct', productId],
    queryFn: () => loadEditedProduct(productId),
    ...FORM_QUERY_OPTIONS,
  });

  return query.data ? (
    <OwnShopLoader title={title}>
      {shop => <ProductForm shop={shop} {...query.data} />}
    </OwnShopLoader>
  ) : (
    <LoadingScreen title={title} query={query} />
  );
}
