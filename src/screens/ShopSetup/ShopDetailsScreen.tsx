import {useTranslation} from 'react-i18next';

import {FormScreen} from '../../components/layout/FormScreen';
import {LoadingScreen} from '../../components/layout/LoadingScreen';
import {SelectField} from '../../components/ui/SelectField';
import {TextField} from '../../components/ui/TextField';
import {
  MAX_RETURN_POLICY_GRAPHEMES,
  MAX_SHOP_DESCRIPTION_GRAPHEMES,
  MAX_SHOP_NAME_GRAPHEMES,
} from '../../config/commerceLimits';
import {useOwnShopQuery} from '../../hooks/useOwnShop';
import {
  createCurrencyOption,
  useCountriesQuery,
  useCurrenciesQuery,
} from '../../hooks/useRegionQueries';
import {getFieldError, getTextFieldProps} from '../../utils/forms';
import {type ShopFormSources, useShopForm} from './useShopForm';

export function ShopDetailsScreen() {
  const {t} = useTranslation();
  const shopQuery = useOwnShopQuery();
  const countriesQuery = useCountriesQuery();
  const currenciesQuery = useCurrenciesQuery();

  if (!shopQuery.data || !countriesQuery.data || !currenciesQuery.data) {
    const missingQuery = [countriesQuery, currenciesQuery].find(query => !query.data) ?? shopQuery;
    return <LoadingScreen title={t('shopSetup.details')} query={missingQuery} />;
  }
  const {shop} = shopQuery.data;
  return (
    <ShopForm
      shop={shop}
      countries={countriesQuery.data.countries}
      currencies={currenciesQuery.data.currencies.filter(
        ({code, isChargeable}) => isChargeable || code === shop?.currency,
      )}
    />
  );
}

/** Returns "America/New_York" as "New York". */
function getTimeZoneCity(timeZone: string): string {
  return timeZone.replace(/^.*\//, '').replaceAll('_', ' ');
}

function ShopForm(sources: ShopFormSources) {
  const {t} = useTranslation();
  const {shop, countries, currencies} = sources;
  const {form, changeCountry} = useShopForm(sources);
  const {countryCode, timeZone, currency} = form.values;
  const timeZones = countries.find(({code}) => code === countryCode)?.timeZones ?? [];

  function getCurrencyHint() {
    if (shop?.isCurrencyFixed) {
      return t('errors.currency_fixed');
    }
    return t(
      shop && currency !== shop.currency
        ? 'shopSetup.currencyChangeHint'
        : 'shopSetup.currencyHint',
    );
  }

  return (
    <FormScreen
      title={t('shopSetup.details')}
      submitLabel={t(shop ? 'common.save' : 'shopSetup.create')}
      form={form}>
      <TextField
        {...getTextFieldProps(form, 'name')}
        label={t('shopSetup.nameLabel')}
        maxGraphemes={MAX_SHOP_NAME_GRAPHEMES}
        autoCapitalize="words"
      />
      <TextField
        {...getTextFieldProps(form, 'description')}
        label={t('shopSetup.descriptionLabel')}
        placeholder={t('shopSetup.descriptionPlaceholder')}
        maxGraphemes={MAX_SHOP_DESCRIPTION_GRAPHEMES}
        multiline
      />
      <SelectField
        label={t('shopSetup.countryLabel')}
        options={countries.map(({code, name}) => ({value: code, label: name}))}
        value={countryCode}
        error={getFieldError(form, 'countryCode')}
        onChange={changeCountry}
      />
      {timeZones.length > 1 && (
        <SelectField
          label={t('shopSetup.timeZoneLabel')}
          options={timeZones.map(value => ({value, label: getTimeZoneCity(value)}))}
          value={timeZone}
          error={getFieldError(form, 'timeZone')}
          onChange={form.handleChange('timeZone')}
        />
      )}
      <SelectField
        label={t('money.currency')}
        options={currencies.map(createCurrencyOption)}
        value={currency}
        hint={getCurrencyHint()}
        error={getFieldError(form, 'currency')}
        disabled={shop?.isCurrencyFixed}
        onChange={form.handleChange('currency')}
      />
      <TextField
        {...getTextFieldProps(form, 'processingDays')}
        label={t('shopSetup.processingDaysLabel')}
        hint={t('shopSetup.processingDaysHint')}
        inputMode="numeric"
      />
      <TextField
        {...getTextFieldProps(form, 'returnPolicy')}
        label={t('shopSetup.returnPolicyLabel')}
        placeholder={t('shopSetup.returnPolicyPlaceholder')}
        maxGraphemes={MAX_RETURN_POLICY_GRAPHEMES}
        multiline
      />
    </FormScreen>
  );
}
