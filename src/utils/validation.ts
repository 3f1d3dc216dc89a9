import {t} from 'i18next';

import {MAX_ALT_TEXT_GRAPHEMES} from '../config/limits';
import {measureTextLength} from './graphemes';
import {parseWholeNumber} from './numbers';

/** Returns the field error for `text`, or undefined if it has at most `limit` graphemes. */
export function validateTextLength(text: string, limit: number): string | undefined {
  return measureTextLength(text) > limit ? t('common.textTooLong', {limit}) : undefined;
}

export function validateRequiredText(
  text: string,
  limit: number,
  requiredMessage: string,
): string | undefined {
  return text.trim() === '' ? requiredMessage : validateTextLength(text, limit);
}

export function validateWholeNumber(
  text: string,
  {minimum, maximum}: {minimum: number; maximum: number},
): string | undefined {
  const value = parseWholeNumber(text);
  return value === null || value < minimum || value > maximum
    ? t('common.numberOutOfRange', {minimum, maximum})
    : undefined;
}

export function validateHobby(hobbyId: number | null): string | undefined {
  return hobbyId === null ? t('composer.hobbyRequired') : undefined;
}

export function validateAltTexts(media: {altText: string}[]): string | undefined {
  const index = media.findIndex(item => validateTextLength(item.altText, MAX_ALT_TEXT_GRAPHEMES));
  return index >= 0 ? t('composer.altTextTooLong', {position: index + 1}) : undefined;
}

/** Formik treats every key of a validation result as an error, even if its value is undefined. */
export function omitValidFields(
  errors: Record<string, string | undefined>,
): Record<string, string | undefined> {
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message !== undefined));
}
