import type {FormikProps} from 'formik';
import {t} from 'i18next';

import {getErrorCode, getErrorFields, getErrorMessage} from '../api/errors';
import {showToast} from '../stores/toastStore';

/** For a query of a form's initial values. Saving a cached copy would undo the edits made since. */
export const FORM_QUERY_OPTIONS = {staleTime: Infinity, gcTime: 0, meta: {skipPersistence: true}};

type TextFieldName<Values> = {
  [Name in keyof Values & string]: Values[Name] extends string ? Name : never;
}[keyof Values & string];

/** The props that connect a TextField to `form`. Errors show from the first attempt to submit. */
export function getTextFieldProps<Values>(form: FormikProps<Values>, name: TextFieldName<Values>) {
  return {
    value: form.getFieldMeta<string>(name).value,
    error: getFieldError(form, name),
    readOnly: form.isSubmitting,
    onChangeText: (text: string) => form.setFieldValue(name, text),
  };
}

export function getHobbyFieldProps<Values extends {hobbyId: number | null}>(
  form: FormikProps<Values>,
) {
  return {
    hobbyId: form.values.hobbyId,
    error: getFieldError(form, 'hobbyId'),
    disabled: form.isSubmitting,
    onChange: (hobbyId: number) => form.setFieldValue('hobbyId', hobbyId),
  };
}

export function getFieldError<Values>(
  form: FormikProps<Values>,
  name: keyof Values & string,
): string | undefined {
  return form.submitCount > 0 ? form.getFieldMeta(name).error : undefined;
}

/** An `onSubmit` that keeps the form submitting until `mutation` settles. The mutation reports errors. */
export function submitWith<Values>(mutation: {mutateAsync: (values: Values) => Promise<unknown>}) {
  return (values: Values) => mutation.mutateAsync(values).catch(() => undefined);
}

/** Narrows a field that the form's validation has already found to be set. */
export function requireValue<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) {
    throw new Error(`Expected a validated form value, got ${value}`);
  }
  return value;
}

/** Returns the message for each field whose text the server has refused. */
function getRefusedFields(error: unknown): Record<string, string> {
  switch (getErrorCode(error)) {
    case 'name_taken':
      return {name: getErrorMessage(error)};
    case 'handle_taken':
      return {handle: getErrorMessage(error)};
    case 'text_not_allowed':
      return Object.fromEntries(
        Object.entries(getErrorFields(error)).map(([name, causes]) => [
          name,
          t('errors.text_not_allowed', {causes}),
        ]),
      );
    default:
      return {};
  }
}

/** Shows a refusal of a field's text beside that field, and any other error as a toast. */
export function showSaveError(form: Pick<FormikProps<unknown>, 'setErrors'>, error: unknown): void {
  const refusedFields = getRefusedFields(error);
  if (Object.keys(refusedFields).length > 0) {
    form.setErrors(refusedFields);
  } else {
    showToast(getErrorMessage(error));
  }
}
