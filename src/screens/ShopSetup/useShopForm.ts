import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useFormik} from 'formik';
import {t} from 'i18next';

import {
  type CountryResponse,
  type CurrencyResponse,
  saveShop,
  type SellerShopResponse,
  type ShopRequest,
} from '../../api/generated';
import {
  MAX_RETURN_POLICY_GRAPHEMES,
  MAX_SHOP_DESCRIPTION_GRAPHEMES,
  MAX_SHOP_NAME_GRAPHEMES,
  PROCESSING_DAYS_RANGE,
} from '../../config/commerceLimits';
import {useEditorExit} from '../../hooks/useEditorExit';
import {setCachedOwnShop} from '../../hooks/useOwnShop';
import {findDeviceCountry, getDeviceTimeZone} from '../../hooks/useRegionQueries';
import {requireValue, showSaveError, submitWith} from '../../utils/forms';
import {parseWholeNumber} from '../../utils/numbers';
import {
  omitValidFields,
  validateRequiredText,
  validateTextLength,
  validateWholeNumber,
} from '../../utils/validation';

const DEFAULT_PROCESSING_DAYS = 3;

type ShopValues = Record<keyof ShopRequest, string>;

export interface ShopFormSources {
  /** Null for a new shop. */
  shop: SellerShopResponse | null;
  countries: CountryResponse[];
  /** Those in which a shop can sell. */
  currencies: CurrencyResponse[];
}

/** Returns the values that follow from `country`. One that it does not determine is empty. */
function getRegionValues(country: CountryResponse | undefined, currencies: CurrencyResponse[]) {
  const timeZones = country?.timeZones ?? [];
  const deviceTimeZone = getDeviceTimeZone();
  return {
    countryCode: country?.code ?? '',
    timeZone: timeZones.find(zone => timeZones.length === 1 || zone === deviceTimeZone) ?? '',
    currency:
      currencies.find(({code}) => currencies.length === 1 || country?.currencies.includes(code))
        ?.code ?? '',
  };
}

function getInitialValues({shop, countries, currencies}: ShopFormSources): ShopValues {
  const {countryCode, timeZone, currency} =
    shop ?? getRegionValues(findDeviceCountry(countries), currencies);
  return {
    name: shop?.name ?? '',
    description: shop?.description ?? '',
    countryCode,
    timeZone,
    currency,
    processingDays: String(shop?.processingDays ?? DEFAULT_PROCESSING_DAYS),
    returnPolicy: shop?.returnPolicy ?? '',
  };
}

function validateShop(values: ShopValues) {
  return omitValidFields({
    name: validateRequiredText(values.name, MAX_SHOP_NAME_GRAPHEMES, t('shopSetup.nameRequired')),
    description: validateTextLength(values.description, MAX_SHOP_DESCRIPTION_GRAPHEMES),
    countryCode: values.countryCode ? undefined : t('addresses.countryRequired'),
    timeZone: values.timeZone ? undefined : t('shopSetup.timeZoneRequired'),
    currency: values.currency ? undefined : t('shopSetup.currencyRequired'),
    processingDays: validateWholeNumber(values.processingDays, PROCESSING_DAYS_RANGE),
    returnPolicy: validateTextLength(values.returnPolicy, MAX_RETURN_POLICY_GRAPHEMES),
  });
}

export function useShopForm(sources: ShopFormSources) {
  const queryClient = useQueryClient();
  const saveMutation = useMutation({
    meta: {hasInlineError: true},
    mutationFn: (values: ShopValues) =>
      saveShop({
        body: {...values, processingDays: requireValue(parseWholeNumber(values.processingDays))},
      }),
    onSuccess: ({data}) => setCachedOwnShop(queryClient, data),
    onError: (error): void => showSaveError(form, error),
  });
  const form = useFormik<ShopValues>({
    initialValues: getInitialValues(sources),
    validate: validateShop,
    onSubmit: submitWith(saveMutation),
  });
  useEditorExit({hasChanges: form.dirty, isSaved: saveMutation.isSuccess});

  /** An existing shop's currency changes only when the seller chooses another. */
  function changeCountry(countryCode: string) {
    const country = sources.countries.find(({code}) => code === countryCode);
    const region = getRegionValues(country, sources.currencies);
    form.setValues({
      ...form.values,
      ...region,
      currency: sources.shop ? form.values.currency : region.currency,
    });
  }

  return {form, changeCountry};
}
