import {useQuery} from '@tanstack/react-query';
import Store from 'lucide-react-native/icons/store';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {ProductResponse, SellerShopResponse} from '../../api/generated';
import {getProductOptions} from '../../api/generated/@tanstack/react-query.gen';
import {HobbyField} from '../../components/hobby/HobbyField';
import {FormScreen} from '../../components/layout/FormScreen';
import {LoadingScreen} from '../../components/layout/LoadingScreen';
import {PhotoField, usePhotoList} from '../../components/media/PhotoField';
import {PriceField} from '../../components/product/PriceField';
import {ListGroup} from '../../components/ui/ListRow';
import {SwitchRow} from '../../components/ui/SwitchRow';
import {TextField} from '../../components/ui/TextField';
import {
  MAX_PRODUCT_DESCRIPTION_GRAPHEMES,
  MAX_PRODUCT_TITLE_GRAPHEMES,
} from '../../config/commerceLimits';
import type {RootScreenProps} from '../../navigation/types';
import {getFieldError, getTextFieldProps} from '../../utils/forms';
import {formatMoney} from '../../utils/money';
import {parsePrice} from '../../utils/priceInput';
import {OwnShopLoader} from '../ShopSetup/OwnShopLoader';
import {isProductListed, useProductForm} from './useProductForm';

export function NewProductScreen() {
  const {t} = useTranslation();
  return (
    <OwnShopLoader title={t('productEditor.new')}>
      {shop => <ProductForm shop={shop} />}
    </OwnShopLoader>
  );
}

export function EditProductScreen({route}: RootScreenProps<'EditProduct'>) {
  const {t} = useTranslation();
  const query = useQuery({...getProductOptions({path: route.params}), staleTime: 0});
  const [openedAt] = useState(Date.now);
  const title = t('productEditor.edit');
  // Saving a cached copy would undo the edits that were made since.
  const product = query.dataUpdatedAt >= openedAt ? query.data : undefined;

  return product ? (
    <OwnShopLoader title={title}>
      {shop => <ProductForm shop={shop} product={product} />}
    </OwnShopLoader>
  ) : (
    <LoadingScreen title={title} query={{...query, data: undefined}} />
  );
}

function ProductForm({shop, product}: {shop: SellerShopResponse; product?: ProductResponse}) {
  const {t} = useTranslation();
  const {currency, saleFeePercent} = shop;
  const form = useProductForm(product, currency);
  const {photos, price, hobbyId, shouldPublish} = form.values;
  const photoList = usePhotoList(photos, items => form.setFieldValue('photos', items));
  const priceMinor = parsePrice(price, currency);
  const isListed = isProductListed(product);

  return (
    <FormScreen
      title={t(product ? 'productEditor.edit' : 'productEditor.new')}
      submitLabel={t(shouldPublish && !isListed ? 'productEditor.publish' : 'common.save')}
      form={form}
      disabled={photoList.isImporting}>
      <PhotoField
        photoList={photoList}
        hint={t('productEditor.photosHint')}
        error={getFieldError(form, 'photos')}
        disabled={form.isSubmitting}
      />
      <TextField
        {...getTextFieldProps(form, 'title')}
        label={t('productEditor.titleLabel')}
        placeholder={t('productEditor.titlePlaceholder')}
        maxGraphemes={MAX_PRODUCT_TITLE_GRAPHEMES}
      />
      <PriceField
        {...getTextFieldProps(form, 'price')}
        label={t('productEditor.priceLabel')}
        currency={currency}
        hint={
          priceMinor
            ? t('productEditor.priceSummary', {
                price: formatMoney(priceMinor, currency),
                saleFeePercent,
              })
            : t('productEditor.priceHint', {saleFeePercent})
        }
      />
      <TextField
        {...getTextFieldProps(form, 'stock')}
        label={t('productEditor.stockLabel')}
        inputMode="numeric"
      />
      <HobbyField
        hobbyId={hobbyId}
        error={getFieldError(form, 'hobbyId')}
        disabled={form.isSubmitting}
        onChange={id => form.setFieldValue('hobbyId', id)}
      />
      <TextField
        {...getTextFieldProps(form, 'description')}
        label={t('productEditor.descriptionLabel')}
        placeholder={t('productEditor.descriptionPlaceholder')}
        maxGraphemes={MAX_PRODUCT_DESCRIPTION_GRAPHEMES}
        multiline
      />
      {!isListed && (
        <ListGroup>
          <SwitchRow
            icon={Store}
            label={t('productEditor.publishNow')}
            isOn={shouldPublish}
            onChange={isOn => form.setFieldValue('shouldPublish', isOn)}
          />
        </ListGroup>
      )}
    </FormScreen>
  );
}
