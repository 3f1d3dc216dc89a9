import Store from 'lucide-react-native/icons/store';
import {useTranslation} from 'react-i18next';

import type {ContentResponse, ProductResponse, SellerShopResponse} from '../../api/generated';
import {zProductType} from '../../api/generated/zod.gen';
import {HobbyField} from '../../components/hobby/HobbyField';
import {FormScreen} from '../../components/layout/FormScreen';
import {PhotoField, PhotoPreview, usePhotoList} from '../../components/media/PhotoField';
import {ProjectField} from '../../components/project/ProjectField';
import {ListGroup} from '../../components/ui/ListRow';
import {SegmentedControl} from '../../components/ui/SegmentedControl';
import {SwitchRow} from '../../components/ui/SwitchRow';
import {TextField} from '../../components/ui/TextField';
import {
  MAX_PRODUCT_DESCRIPTION_GRAPHEMES,
  MAX_PRODUCT_TITLE_GRAPHEMES,
} from '../../config/commerceLimits';
import {useDefaultHobbyId} from '../../hooks/useAccount';
import {getFieldError, getHobbyFieldProps, getTextFieldProps} from '../../utils/forms';
import {PhysicalProductFields, TokenProductFields} from './ProductTypeFields';
import {getInitialValues, isProductListed, type ProductValues} from './productValues';
import {useProductForm} from './useProductForm';

interface ProductFormProps {
  shop: SellerShopResponse;
  /** Undefined for a new product. */
  product?: ProductResponse;
  contents?: ContentResponse[];
  hasBuyers?: boolean;
  suggestedValues?: Partial<ProductValues>;
}

export function ProductForm({
  shop,
  product,
  contents = [],
  hasBuyers = false,
  suggestedValues,
}: ProductFormProps) {
  const {t} = useTranslation();
  const defaultHobbyId = useDefaultHobbyId();
  const {form, uploadProgress} = useProductForm(
    product,
    {...getInitialValues(product, contents, defaultHobbyId), ...suggestedValues},
    shop.currency,
  );
  const {type, photos, hobbyId, projectId, shouldPublish} = form.values;
  const photoList = usePhotoList(photos, items => form.setFieldValue('photos', items));
  const isListed = isProductListed(product);

  return (
    <FormScreen
      title={t(product ? 'productEditor.edit' : 'productEditor.new')}
      submitLabel={t(shouldPublish && !isListed ? 'productEditor.publish' : 'common.save')}
      form={form}
      progress={
        uploadProgress && {
          label: t('contentEditor.uploading', {title: uploadProgress.title}),
          fraction: uploadProgress.fraction,
        }
      }
      disabled={photoList.isImporting}>
      {!product && (
        <SegmentedControl
          label={t('marketplace.type')}
          options={zProductType.options.map(value => ({
            value,
            label: t(`products.types.${value}`),
          }))}
          selectedValue={type}
          onSelect={value => !form.isSubmitting && form.setFieldValue('type', value)}
        />
      )}
      <PhotoField
        mediaList={photoList}
        Preview={PhotoPreview}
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
      {type === 'physical' ? (
        <PhysicalProductFields form={form} shop={shop} />
      ) : (
        <TokenProductFields form={form} hasBuyers={hasBuyers} />
      )}
      <HobbyField {...getHobbyFieldProps(form)}>
        <ProjectField
          projectId={projectId}
          hobbyId={hobbyId}
          disabled={form.isSubmitting}
          onChange={project => form.setFieldValue('projectId', project?.id ?? null)}
        />
      </HobbyField>
      <TextField
        {...getTextFieldProps(form, 'description')}
        label={t('productEditor.descriptionLabel')}
        placeholder={t(`productEditor.descriptionPlaceholders.${type}`)}
        maxGraphemes={MAX_PRODUCT_DESCRIPTION_GRAPHEMES}
        multiline
      />
      {!isListed && (
        <ListGroup>
          <SwitchRow
            icon={Store}
            label={t('productEditor.publishNow')}
            isOn={shouldPublish}
            disabled={form.isSubmitting}
            onChange={isOn => form.setFieldValue('shouldPublish', isOn)}
          />
        </ListGroup>
      )}
    </FormScreen>
  );
}
