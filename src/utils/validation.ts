import {t} from 'i18next';

import {measureTextLength} from './graphemes';

/** Returns the field error for `text`, or undefined if it has at most `limit` graphemes. */
export function validateTextLength(text: string, limit: number): string | undefined {
  return measureTextLength(text) > limit ? t('common.textTooLong', {limit}) : undefined;
}

/** Formik treats every key of a validation result as an error, even if its value is undefined. */
export function omitValidFields(
  errors: Record<string, string | undefined>,
): Record<string, string | undefined> {
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message !== undefined));
}
