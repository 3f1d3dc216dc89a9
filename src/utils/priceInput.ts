import {t} from 'i18next';

import {MAX_PRICE_MINOR} from '../config/commerceLimits';
import {MAX_TOKEN_PRICE} from '../config/tokenLimits';
import {formatMoney, formatPriceInput, getCurrencyExponent} from './money';
import {convertDigitsToAscii} from './numbers';
import {TOKEN_CURRENCY} from './tokens';

const EXAMPLE_PRICE = 1250;

// A number pad has only the device's decimal separator, so both "." and "," are accepted.
const PLAIN_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
const SPACE_GROUPED_PATTERN = /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/;
// These require the decimals, because "4,500" alone could be a mistyped 4,50.
const COMMA_GROUPED_PATTERN = /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d*)$/;
const DOT_GROUPED_PATTERN = /^([1-9]\d{0,2}(?:\.\d{3})+),(\d*)$/;
const DECIMAL_PATTERNS = [
  PLAIN_PATTERN,
  SPACE_GROUPED_PATTERN,
  COMMA_GROUPED_PATTERN,
  DOT_GROUPED_PATTERN,
];
const INTEGER_PATTERNS = [PLAIN_PATTERN, /^([1-9]\d{0,2}(?:[.,\s]\d{3})+)$/];
const SURROUNDING_SYMBOLS_PATTERN = /^[\s\p{Sc}]+|(?:(?!¢)[\s\p{Sc}])+$/gu;

/** Returns the price in minor units, or null if `text` is not a price in `currency`. */
export function parsePrice(text: string, currency: string): number | null {
  const exponent = getCurrencyExponent(currency);
  const number = convertDigitsToAscii(text)
    .replace('\u066b', '.')
    .replace(SURROUNDING_SYMBOLS_PATTERN, '');

  for (const pattern of exponent === 0 ? INTEGER_PATTERNS : DECIMAL_PATTERNS) {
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
  const maxMinor = currency === TOKEN_CURRENCY ? MAX_TOKEN_PRICE : MAX_PRICE_MINOR;
  const priceMinor = parsePrice(text, currency);
  if (priceMinor === null) {
    return t('money.invalidPrice', {
      example: formatPriceInput(EXAMPLE_PRICE * 10 ** getCurrencyExponent(currency), currency),
    });
  }
  if (priceMinor < minMinor || priceMinor > maxMinor) {
    return t('money.priceOutOfRange', {
      min: formatMoney(minMinor, currency),
      max: formatMoney(maxMinor, currency),
    });
  }
  return undefined;
}
