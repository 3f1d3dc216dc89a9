import type {FormikProps} from 'formik';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';

import type {AddressFieldResponse, AddressRequest, AddressRulesResponse} from '../../api/generated';
import {SelectField} from '../../components/ui/SelectField';
import {TextField} from '../../components/ui/TextField';
import {getTextFieldProps} from '../../utils/forms';

const INPUT_PROPS_BY_NAME = {
  name: {autoComplete: 'name'},
  streetAddress: {autoComplete: 'street-address', multiline: true},
  cityArea: {},
  city: {autoComplete: 'postal-address-locality', textContentType: 'addressCity'},
  countryArea: {autoComplete: 'postal-address-region', textContentType: 'addressState'},
  postalCode: {autoComplete: 'postal-code', autoCapitalize: 'characters'},
} as const satisfies Record<AddressFieldResponse['name'], TextInputProps>;

interface AddressFieldProps {
  form: FormikProps<AddressRequest>;
  field: AddressFieldResponse;
  rules: AddressRulesResponse;
}

export function AddressField({
  form,
  field: {name, localType, isRequired},
  rules,
}: AddressFieldProps) {
  const {t} = useTranslation();
  const localNames: Record<string, string> = t('addresses.localNames', {returnObjects: true});
  const fieldName = localNames[localType] ?? t(`addresses.fields.${name}`);
  const label = isRequired ? fieldName : t('common.optionalField', {name: fieldName});
  const {value, error, readOnly} = getTextFieldProps(form, name);
  const example = name === 'postalCode' && rules.postalCodeExample;

  function changeValue(text: string) {
    form.setFieldValue(name, text);
    form.setFieldError(name, undefined);
  }

  if (name === 'countryArea' && rules.countryAreas.length > 0) {
    return (
      <SelectField
        label={label}
        options={rules.countryAreas}
        value={value}
        error={error}
        onChange={changeValue}
      />
    );
  }
  return (
    <TextField
      label={label}
      value={value}
      error={error}
      readOnly={readOnly}
      placeholder={example ? t('addresses.example', {example}) : undefined}
      autoCapitalize="words"
      autoCorrect={false}
      onChangeText={changeValue}
      {...INPUT_PROPS_BY_NAME[name]}
    />
  );
}
