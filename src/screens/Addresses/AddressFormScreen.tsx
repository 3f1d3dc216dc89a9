import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import type {AddressResponse, CountryResponse} from '../../api/generated';
import {
  getAddressRulesOptions,
  listAddressesOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {FormScreen} from '../../components/layout/FormScreen';
import {LoadingScreen} from '../../components/layout/LoadingScreen';
import {FormSkeleton} from '../../components/states/FormSkeleton';
import {QueryView} from '../../components/states/QueryView';
import {SelectField} from '../../components/ui/SelectField';
import {findDeviceCountry, useCountriesQuery} from '../../hooks/useRegionQueries';
import type {RootScreenProps} from '../../navigation/types';
import {getFieldError} from '../../utils/forms';
import {AddressField} from './AddressField';
import {useAddressForm} from './useAddressForm';

export function AddressFormScreen({route}: RootScreenProps<'AddressForm'>) {
  const {t} = useTranslation();
  const addressId = route.params?.addressId;
  const countriesQuery = useCountriesQuery();
  const addressesQuery = useQuery(listAddressesOptions());
  const title = t(addressId ? 'addresses.edit' : 'addresses.new');

  if (!countriesQuery.data || !addressesQuery.data) {
    return (
      <LoadingScreen title={title} query={countriesQuery.data ? addressesQuery : countriesQuery} />
    );
  }
  return (
    <AddressForm
      title={title}
      countries={countriesQuery.data.countries}
      address={addressesQuery.data.items.find(({id}) => id === addressId)}
    />
  );
}

interface AddressFormProps {
  title: string;
  countries: CountryResponse[];
  address: AddressResponse | undefined;
}

function AddressForm({title, countries, address}: AddressFormProps) {
  const {t} = useTranslation();
  const form = useAddressForm(address, findDeviceCountry(countries)?.code ?? '');
  const {countryCode} = form.values;
  const rulesQuery = useQuery({
    ...getAddressRulesOptions({query: {countryCode}}),
    enabled: countryCode !== '',
    staleTime: Infinity,
  });

  function changeCountry(code: string) {
    if (code !== countryCode) {
      form.setValues({...form.values, countryCode: code, countryArea: ''});
      form.setErrors({});
    }
  }

  return (
    <FormScreen title={title} submitLabel={t('addresses.save')} form={form}>
      <SelectField
        label={t('addresses.country')}
        options={countries.map(({code, name}) => ({value: code, label: name}))}
        value={countryCode}
        error={getFieldError(form, 'countryCode')}
        onChange={changeCountry}
      />
      {countryCode !== '' && (
        <QueryView query={rulesQuery} skeleton={<FormSkeleton />}>
          {rules =>
            rules.fields.map(field => (
              <AddressField key={field.name} form={form} field={field} rules={rules} />
            ))
          }
        </QueryView>
      )}
    </FormScreen>
  );
}
