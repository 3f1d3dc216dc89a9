import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';

import {reloadOwnShop} from '../../api/commerceCache';
import {getErrorCode} from '../../api/errors';
import {
  createShippingOption,
  type SellerShopResponse,
  type ShippingZone,
  updateShippingOption,
} from '../../api/generated';
import {zShippingZone} from '../../api/generated/zod.gen';
import {FormScreen} from '../../components/layout/FormScreen';
import {PriceField} from '../../components/product/PriceField';
import {SegmentedControl} from '../../components/ui/SegmentedControl';
import {TextField} from '../../components/ui/TextField';
import {MAX_SHIPPING_NAME_GRAPHEMES} from '../../config/commerceLimits';
import {useEditorExit} from '../../hooks/useEditorExit';
import {setCachedOwnShop} from '../../hooks/useOwnShop';
import type {RootScreenProps} from '../../navigation/types';
import {getTextFieldProps, requireValue, submitWith} from '../../utils/forms';
import {formatPriceInput} from '../../utils/money';
import {parsePrice, validatePrice} from '../../utils/priceInput';
import {omitValidFields, validateRequiredText} from '../../utils/validation';
import {OwnShopLoader} from './OwnShopLoader';

interface OptionValues {
  name: string;
  zone: ShippingZone;
  firstPrice: string;
  additionalPrice: string;
}

export function ShippingOptionFormScreen({route}: RootScreenProps<'ShippingOptionForm'>) {
  const {t} = useTranslation();
  return (
    <OwnShopLoader title={t('shipping.option')}>
      {shop => <OptionForm shop={shop} optionId={route.params?.optionId} />}
    </OwnShopLoader>
  );
}

function OptionForm({shop, optionId}: {shop: SellerShopResponse; optionId: string | undefined}) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const {currency} = shop;
  const option = shop.shippingOptions.find(({id}) => id === optionId);

  const saveMutation = useMutation({
    mutationFn: ({name, zone, firstPrice, additionalPrice}: OptionValues) => {
      const firstItemMinor = requireValue(parsePrice(firstPrice, currency));
      const additionalItemMinor = requireValue(parsePrice(additionalPrice, currency));
      const body = {name, zone, firstItemMinor, additionalItemMinor, currency};
      return optionId
        ? updateShippingOption({path: {optionId}, body})
        : createShippingOption({body});
    },
    onSuccess: ({data}) => setCachedOwnShop(queryClient, data),
    onError: error => getErrorCode(error) === 'currency_changed' && reloadOwnShop(queryClient),
  });
  const form = useFormik<OptionValues>({
    initialValues: {
      name: option?.name ?? '',
      zone: option?.zone ?? 'domestic',
      firstPrice: option ? formatPriceInput(option.firstItemMinor, currency) : '',
      additionalPrice: formatPriceInput(option?.additionalItemMinor ?? 0, currency),
    },
    validate: ({name, firstPrice, additionalPrice}) =>
      omitValidFields({
        name: validateRequiredText(name, MAX_SHIPPING_NAME_GRAPHEMES, t('shipping.nameRequired')),
        firstPrice: validatePrice(firstPrice, currency, 0),
        additionalPrice: validatePrice(additionalPrice, currency, 0),
      }),
    onSubmit: submitWith(saveMutation),
  });
  useEditorExit({hasChanges: form.dirty, isSaved: saveMutation.isSuccess});

  return (
    <FormScreen title={t('shipping.option')} submitLabel={t('common.save')} form={form}>
      <SegmentedControl
        label={t('shipping.zoneLabel')}
        options={zShippingZone.options.map(value => ({
          value,
          label: t(`shop.zones.${value}`, {country: shop.countryName}),
        }))}
        selectedValue={form.values.zone}
        onSelect={zone => form.setFieldValue('zone', zone)}
      />
      <TextField
        {...getTextFieldProps(form, 'name')}
        label={t('shipping.nameLabel')}
        placeholder={t('shipping.namePlaceholder')}
        maxGraphemes={MAX_SHIPPING_NAME_GRAPHEMES}
      />
      <PriceField
        {...getTextFieldProps(form, 'firstPrice')}
        label={t('shipping.firstPriceLabel')}
        hint={t('shipping.firstPriceHint')}
        currency={currency}
      />
      <PriceField
        {...getTextFieldProps(form, 'additionalPrice')}
        label={t('shipping.additionalPriceLabel')}
        currency={currency}
      />
    </FormScreen>
  );
}
