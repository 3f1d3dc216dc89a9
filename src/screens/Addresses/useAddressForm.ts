import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useFormik} from 'formik';
import {t} from 'i18next';

import {getErrorFields, getErrorMessage} from '../../api/errors';
import {
  type AddressRequest,
  type AddressResponse,
  createAddress,
  updateAddress,
} from '../../api/generated';
import {useEditorExit} from '../../hooks/useEditorExit';
import {showToast} from '../../stores/toastStore';
import {submitWith} from '../../utils/forms';
import {reloadAddresses} from './addressCache';

/** Edits `address`, or creates one if it is undefined. The server applies the country's rules. */
export function useAddressForm(address: AddressResponse | undefined, defaultCountryCode: string) {
  const queryClient = useQueryClient();

  function showErrors(error: unknown): void {
    const causes = Object.entries(getErrorFields(error));
    for (const [name, cause] of causes) {
      form.setFieldError(
        name,
        t(cause === 'required' ? 'addresses.required' : 'addresses.invalid'),
      );
    }
    if (causes.length === 0) {
      showToast(getErrorMessage(error));
    }
  }

  const saveMutation = useMutation({
    meta: {hasInlineError: true},
    mutationFn: (body: AddressRequest) =>
      address ? updateAddress({path: {addressId: address.id}, body}) : createAddress({body}),
    onSuccess: () => reloadAddresses(queryClient),
    onError: showErrors,
  });
  const form = useFormik<AddressRequest>({
    initialValues: {
      countryCode: address?.countryCode ?? defaultCountryCode,
      name: address?.name ?? '',
      streetAddress: address?.streetAddress ?? '',
      cityArea: address?.cityArea ?? '',
      city: address?.city ?? '',
      countryArea: address?.countryArea ?? '',
      postalCode: address?.postalCode ?? '',
    },
    // Otherwise correcting one field would clear the server's errors for all of them.
    validateOnChange: false,
    validate: ({countryCode}) => (countryCode ? {} : {countryCode: t('addresses.countryRequired')}),
    onSubmit: submitWith(saveMutation),
  });

  useEditorExit({hasChanges: form.dirty, isSaved: saveMutation.isSuccess});
  return form;
}
