import {t} from 'i18next';

import {MAX_PRICE_MINOR} from '../config/commerceLimits';
import {formatDecimal, formatMoney, getCurrencyExponent} from './money';
import {convertDigitsToAscii} from './numbers';

const EXAMPLE_PRICE_MINOR = 1250;

// A number pad has only the device's decimal separator, so both "." and "," are accepted.
const PLAIN_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_PATTERNS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  // Without the comma, "12.500" could be a mistyped 12.50.
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d*)$/,
];

/** Returns the price in minor units, or null if `text` is not a price in `currency`. */
export function parsePrice(text: string, currency: string): number | null {
  const exponent = getCurrencyExponent(currency);
  const number = convertDigitsToAscii(text)
    .replace('\u066b', '.')
    .replace(/[\s\p{Sc}]/gu, '');

  for (const pattern of [PLAIN_PATTERN, ...GROUPED_PATTERNS]) {
    const [, whole = '', fraction = ''] = pattern.exec(number) ?? [];
    if (whole + fraction !== '' && fraction.length <= exponent) {
      return Number(whole.replace(/\D/g, '') + fraction.padEnd(exponent, '0'));
    }
  }
  return null;
}

export function validatePrice(
  text: string,
  currency: string,
  minMinor: number,
): string | undefined {
  const priceMinor = parsePrice(text, currency);
  if (priceMinor === null) {
    return t('money.invalidPrice', {example: formatDecimal(EXAMPLE_PRICE_MINOR, currency)});
  }
  if (priceMinor < minMinor || priceMinor > MAX_PRICE_MINOR) {
    return t('money.priceOutOfRange', {
      min: formatMoney(minMinor, currency),
      max: formatMoney(MAX_PRICE_MINOR, currency),
    });
  }
  return undefined;
}
