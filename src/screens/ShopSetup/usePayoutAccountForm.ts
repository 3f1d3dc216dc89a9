import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useFormik} from 'formik';
import {t} from 'i18next';

import {getErrorFields, getErrorMessage} from '../../api/errors';
import {type PayoutAccountRequest, setPayoutAccount} from '../../api/generated';
import {MAX_HOLDER_NAME_GRAPHEMES} from '../../config/commerceLimits';
import {useEditorExit} from '../../hooks/useEditorExit';
import {setCachedOwnShop} from '../../hooks/useOwnShop';
import {showToast} from '../../stores/toastStore';
import {submitWith} from '../../utils/forms';
import {omitValidFields, validateRequiredText} from '../../utils/validation';

function validateAccount({holderName, accountNumber}: PayoutAccountRequest) {
  return omitValidFields({
    holderName: validateRequiredText(
      holderName,
      MAX_HOLDER_NAME_GRAPHEMES,
      t('payoutAccount.holderNameRequired'),
    ),
    accountNumber: accountNumber.trim() ? undefined : t('payoutAccount.accountNumberRequired'),
  });
}

/** The server checks the account number's format and check digits. */
export function usePayoutAccountForm(onSubmitted: () => void) {
  const queryClient = useQueryClient();

  function showError(error: unknown): void {
    const invalidField = (['accountNumber', 'bankCode'] as const).find(
      name => name in getErrorFields(error),
    );
    if (invalidField) {
      form.setFieldError(invalidField, t(`payoutAccount.${invalidField}Invalid`));
    } else {
      showToast(getErrorMessage(error));
    }
  }

  const saveMutation = useMutation({
    meta: {hasInlineError: true},
    mutationFn: (body: PayoutAccountRequest) => setPayoutAccount({body}),
    onSuccess: ({data: shop}): void => {
      setCachedOwnShop(queryClient, shop);
      // A rejected account's details stay, so that they can be corrected.
      if (shop.payoutStatus !== 'rejected') {
        form.resetForm();
      }
      if (shop.payoutStatus === 'verified') {
        showToast(t('payoutAccount.status.verified.title'));
      }
      onSubmitted();
    },
    onError: showError,
  });
  const form = useFormik<PayoutAccountRequest>({
    initialValues: {holderName: '', accountNumber: '', bankCode: ''},
    validate: validateAccount,
    onSubmit: submitWith(saveMutation),
  });

  useEditorExit({
    hasChanges: form.dirty,
    isSaved: saveMutation.data?.data.payoutStatus === 'verified',
  });
  return form;
}
